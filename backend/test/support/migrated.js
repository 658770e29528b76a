// Running every migration is most of a short test's time, so tests start from a copy of a database that has had them.
// It is made once for each set of migrations, and shared by the test processes.
import { existsSync } from 'node:fs';
import { copyFile, rename } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { fingerprint } from '../../../scripts/stamps.js';
import { readSettings } from '../../src/config/settings.js';
import { sqliteFile } from '../../src/db/open.js';
import { openServer } from '../../src/runtime.js';
import { createSandbox, POSTGRES_URL, runOnPostgres } from './sandbox.js';

const TEMPLATE = `planner_${fingerprint([fileURLToPath(new URL('../../src/migrations', import.meta.url))])}`;
const TEMPLATE_FILE = path.join(os.tmpdir(), `${TEMPLATE}.sqlite`);

const hasTemplate = async () =>
  POSTGRES_URL
    ? (await runOnPostgres(`select 1 from pg_database where datname = '${TEMPLATE}'`)).rowCount > 0
    : existsSync(TEMPLATE_FILE);

async function makeTemplate() {
  if (await hasTemplate()) return;
  const sandbox = await createSandbox();
  const settings = readSettings(sandbox.env);
  await (await openServer(settings)).close();
  if (POSTGRES_URL) {
    const name = new URL(settings.databaseUrl).pathname.slice(1);
    // Another process may have made it meanwhile.
    await runOnPostgres(`create database ${TEMPLATE} template ${name}`).catch(async (error) => {
      if (!(await hasTemplate())) throw error;
    });
  } else await rename(sqliteFile(settings), TEMPLATE_FILE);
  await sandbox.remove();
}

let made;

export async function createMigratedSandbox() {
  await (made ??= makeTemplate());
  const sandbox = await createSandbox(TEMPLATE);
  if (!POSTGRES_URL) await copyFile(TEMPLATE_FILE, sqliteFile(readSettings(sandbox.env)));
  return sandbox;
}
