import { existsSync } from 'node:fs';
import path from 'node:path';
import { describeStorage } from '../config/settings.js';
import { OperatorError } from '../http/errors.js';
import { migrations } from '../migrations/index.js';
import { Kysely, Migrator, PostgresDialect } from './kysely.js';
import { isStorageOutage } from './outages.js';
import { dropSilentConnections, postgresPool } from './postgres.js';
import { sqliteDialect } from './sqlite.js';
import { postgresMetering } from './writeMeter.js';

export const sqliteFile = (settings) => path.join(settings.dataDir, 'planner.sqlite');

async function migrate(db) {
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db, provider, allowUnorderedMigrations: true }).migrateToLatest();
  if (error) throw error;
}

function explain(error) {
  if (isStorageOutage(error)) return `The database cannot be reached: ${error.message || error.code}`;
  if (error.message.startsWith('corrupted migrations')) return 'The database was last used by a newer release.';
  // A wrong password, a missing database, no rights in it, or a damaged file.
  if (/^(28|3D|42501|SQLITE_(NOTADB|CORRUPT))/.test(error.code)) return `The database cannot be used: ${error.message}`;
  return undefined;
}

const neverServed = (settings) =>
  new OperatorError(
    `No server has used ${describeStorage(settings)}. Give this command the server’s DATA_DIR and DATABASE_URL, or start the server first.`,
  );

/** Every server leaves its recurring jobs in the database, and nothing else writes them. */
async function wasServed(db) {
  if (!(await db.introspection.getTables()).some(({ name }) => name === 'jobs')) return false;
  return Boolean(await db.selectFrom('jobs').select('id').where('id', '=', 'tidy').executeTakeFirst());
}

/** With `servedOnly`, storage that no server has used is refused and left as it is. */
export async function openDatabase(settings, log, { longQueries, servedOnly } = {}) {
  if (servedOnly && !existsSync(settings.databaseUrl ? settings.dataDir : sqliteFile(settings)))
    throw neverServed(settings);
  const pool = settings.databaseUrl && (await postgresPool(settings.databaseUrl, log));
  let db;
  try {
    db = new Kysely({
      dialect: pool ? new PostgresDialect({ pool, ...postgresMetering }) : sqliteDialect(sqliteFile(settings)),
    });
    if (servedOnly && !(await wasServed(db))) throw neverServed(settings);
    await migrate(db);
  } catch (error) {
    await db?.destroy();
    throw explain(error) ? new OperatorError(explain(error)) : error;
  }
  // Only now, since a migration can rightly take long.
  if (pool && !longQueries) dropSilentConnections(pool);
  return db;
}
