import path from 'node:path';
import { CompiledQuery, Kysely, Migrator, PostgresDialect } from 'kysely';
import { importFolder } from '../config/discover.js';
import { OperatorError } from '../http/errors.js';
import { isStorageOutage } from './outages.js';
import { sqliteDialect } from './sqlite.js';

export const sqliteFile = (settings) => path.join(settings.dataDir, 'planner.sqlite');

// Every query here is short and indexed. PostgreSQL's defaults suit reports on spinning disks: they scan
// whole tables for a few hundred keys, and spend longer compiling or sharing out a query than running it.
const PLAN_FOR_SHORT_QUERIES = CompiledQuery.raw(
  'set random_page_cost = 1.1; set jit = off; set max_parallel_workers_per_gather = 0',
);

async function postgresDialect(connectionString, log) {
  const { default: pg } = await import('pg');
  const types = new pg.TypeOverrides();
  // Counts arrive as text by default.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, types, max: 16, connectionTimeoutMillis: 5000 });
  // Without listeners, a dropped connection would end the process. The query in flight fails by itself.
  pool.on('error', (error) => log.warn({ code: error.code }, 'database connection lost'));
  pool.on('connect', (client) => client.on('error', () => {}));
  return new PostgresDialect({
    pool,
    onCreateConnection: (connection) => connection.executeQuery(PLAN_FOR_SHORT_QUERIES),
  });
}

async function migrate(db) {
  const files = await importFolder(new URL('../migrations/', import.meta.url), '.js');
  const provider = { getMigrations: async () => Object.fromEntries(files.map(({ name, module }) => [name, module])) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}

export async function openDatabase(settings, log) {
  const dialect = settings.databaseUrl
    ? await postgresDialect(settings.databaseUrl, log)
    : sqliteDialect(sqliteFile(settings));
  const db = new Kysely({ dialect });
  try {
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw isStorageOutage(error)
      ? new OperatorError(`The database cannot be reached: ${error.message || error.code}`)
      : error;
  }
  return db;
}
