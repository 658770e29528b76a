import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import pg from 'pg';

/** Set TEST_DATABASE_URL to run the same tests on PostgreSQL. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export async function runOnPostgres(statement) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  return client.query(statement).finally(() => client.end());
}

/** An empty data folder and database, as settings for a server. `template` is a PostgreSQL database to start from. */
export async function createSandbox(template = 'template1') {
  const env = {
    DATA_DIR: await mkdtemp(path.join(os.tmpdir(), 'planner-')),
    PORT: '0',
    RATE_LIMITS: 'off',
    LOG_LEVEL: 'error',
  };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  if (POSTGRES_URL) {
    await runOnPostgres(`create database ${name} template ${template}`);
    env.DATABASE_URL = Object.assign(new URL(POSTGRES_URL), { pathname: name }).href;
  }
  return {
    env,
    async remove() {
      if (POSTGRES_URL) await runOnPostgres(`drop database ${name} with (force)`);
      await rm(env.DATA_DIR, { recursive: true, force: true });
    },
  };
}
