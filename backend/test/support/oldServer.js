// The storage that release 0.1.0 left, on the database that the tests run on. Its README says what it holds.
import { readFileSync } from 'node:fs';
import { cp, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import Database from 'better-sqlite3';
import pg from 'pg';
import { startApi } from './api.js';
import { apiClient } from './client.js';
import { createSandbox, POSTGRES_URL } from './sandbox.js';

const FOLDER = new URL(`../fixtures/0.1.0-full/${POSTGRES_URL ? 'postgres' : 'sqlite'}/`, import.meta.url);
const read = (name) => readFileSync(new URL(name, FOLDER));
const sqliteFile = (env) => path.join(env.DATA_DIR, 'planner.sqlite');

export const readRecord = (name) => JSON.parse(read(`${name}.json`));

/** Gives `work` a way to run SQL that is not the server's, since opening a server migrates its database. */
async function withSql(env, work) {
  if (!POSTGRES_URL) {
    const db = new Database(sqliteFile(env));
    return work(async (text) => db.prepare(text).all()).finally(() => db.close());
  }
  const client = new pg.Client(env.DATABASE_URL);
  await client.connect();
  return work(async (text) => (await client.query(text)).rows).finally(() => client.end());
}

const TABLES = POSTGRES_URL
  ? `select tablename as name from pg_tables where schemaname = 'public'`
  : `select name from sqlite_schema where type = 'table' and name not like 'sqlite%'`;

/** Every row, by table. */
export const readTables = (env) =>
  withSql(env, async (run) => {
    const tables = {};
    for (const { name } of await run(TABLES)) tables[name] = await run(`select * from "${name}"`);
    return tables;
  });

/** Today's server on that storage, with each person's old session, and the rows as they were `before` it started. */
export async function startUpgradedApi(t) {
  const { env, remove } = await createSandbox();
  await cp(new URL('data', FOLDER), env.DATA_DIR, { recursive: true });
  if (POSTGRES_URL) await withSql(env, (run) => run(gunzipSync(read('planner.sql.gz')).toString()));
  else await writeFile(sqliteFile(env), gunzipSync(read('planner.sqlite.gz')));
  const before = await readTables(env);

  const { at, people, ids } = readRecord('made');
  const api = await startApi(t, { env, startsAt: at }).finally(() => t.after(remove));
  const clients = Object.entries(people).map(([name, { id, token }]) => [name, { ...apiClient(api.url, token), id }]);
  return { api, before, ids, ...Object.fromEntries(clients) };
}
