import path from 'node:path';
import { importFolder } from '../config/discover.js';
import { OperatorError } from '../http/errors.js';
import { Kysely, Migrator, PostgresDialect } from './kysely.js';
import { isStorageOutage } from './outages.js';
import { dropSilentConnections, postgresPool } from './postgres.js';
import { sqliteDialect } from './sqlite.js';

export const sqliteFile = (settings) => path.join(settings.dataDir, 'planner.sqlite');

async function migrate(db) {
  const files = await importFolder(new URL('../migrations/', import.meta.url), '.js');
  const provider = { getMigrations: async () => Object.fromEntries(files.map(({ name, module }) => [name, module])) };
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

export async function openDatabase(settings, log, { longQueries } = {}) {
  const pool = settings.databaseUrl && (await postgresPool(settings.databaseUrl, log));
  let db;
  try {
    db = new Kysely({ dialect: pool ? new PostgresDialect({ pool }) : sqliteDialect(sqliteFile(settings)) });
    await migrate(db);
  } catch (error) {
    await db?.destroy();
    throw explain(error) ? new OperatorError(explain(error)) : error;
  }
  // Only now, since a migration can rightly take long.
  if (pool && !longQueries) dropSilentConnections(pool);
  return db;
}
