// Each function writes one consistent copy of the database to `outFile`, and gives what that very copy holds.
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import Database from 'better-sqlite3';
import { sqliteFile } from '../db/open.js';
import { OperatorError } from '../http/errors.js';

const CONTENTS = {
  counts: `select (select count(*) from users) as accounts, (select count(*) from trips) as trips`,
  photos: `select "tripId", "remoteKey" from photos`,
  reels: `select "tripId", "mediaKey" from reels where state = 'ready'`,
};

async function readContents(rowsOf) {
  const [counts] = await rowsOf(CONTENTS.counts);
  return { ...counts, photos: await rowsOf(CONTENTS.photos), reels: await rowsOf(CONTENTS.reels) };
}

async function withSqlite(file, use) {
  const database = new Database(file, { readonly: true });
  try {
    return await use(database);
  } finally {
    database.close();
  }
}

export async function snapshotSqlite(settings, outFile) {
  await withSqlite(sqliteFile(settings), (live) => live.prepare('vacuum into ?').run(outFile));
  return withSqlite(outFile, (copy) => readContents((query) => copy.prepare(query).all()));
}

async function dump(databaseUrl, options) {
  // Other users of the machine can read a command's arguments, but not its environment.
  const url = new URL(databaseUrl);
  const env = { ...process.env, ...(url.password && { PGPASSWORD: decodeURIComponent(url.password) }) };
  url.password = '';
  const args = ['--format=custom', '--no-password', ...options, `--dbname=${url}`];
  await promisify(execFile)('pg_dump', args, { env }).catch((error) => {
    throw new OperatorError(
      error.code === 'ENOENT'
        ? 'Backing up PostgreSQL needs pg_dump. Install PostgreSQL’s client programs.'
        : `pg_dump failed: ${error.stderr.trim()}`,
    );
  });
}

/** pg_dump shares this connection's snapshot. It is not one of the pool's, which are dropped when they sit silent. */
export async function snapshotPostgres({ databaseUrl }, outFile) {
  const { default: pg } = await import('pg');
  const client = new pg.Client(databaseUrl);
  // Without a listener, a dropped connection would end the process. The next query fails by itself.
  client.on('error', () => {});
  await client.connect();
  try {
    const rowsOf = async (query) => (await client.query(query)).rows;
    await client.query('begin isolation level repeatable read read only');
    const [{ id }] = await rowsOf('select pg_export_snapshot() as id');
    await dump(databaseUrl, [`--snapshot=${id}`, `--file=${outFile}`]);
    return await readContents(rowsOf);
  } finally {
    await client.end();
  }
}
