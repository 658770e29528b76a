import Database from 'better-sqlite3';
import { LRUCache } from 'lru-cache';
import { rowReader } from './sqliteRows.js';

const CACHED_STATEMENT_TEXT = 200_000;

const toParameter = (value) => (typeof value === 'boolean' ? Number(value) : value);

/** One SQLite connection that takes and returns booleans as PostgreSQL does. */
export function openSqliteHandle(file) {
  const database = new Database(file);
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  // Savepoints would otherwise journal to a temporary file.
  database.pragma('temp_store = MEMORY');
  // Edits rewrite the same few pages, so rarer checkpoints copy far less. The log stays near 16 MB.
  database.pragma('wal_autocheckpoint = 4000');

  const statements = new LRUCache({
    max: 500,
    maxSize: CACHED_STATEMENT_TEXT,
    sizeCalculation: (_entry, sql) => sql.length,
    memoMethod(sql) {
      const statement = database.prepare(sql);
      return { statement, readRows: statement.reader && rowReader(statement) };
    },
  });

  return {
    database,
    onlyReads: (sql) => statements.memo(sql).statement.readonly,
    execute({ sql, parameters = [] }) {
      const { statement, readRows } = statements.memo(sql);
      const values = parameters.map(toParameter);
      if (readRows) return { rows: readRows(values) };
      return { rows: [], numAffectedRows: BigInt(statement.run(values).changes) };
    },
    close: () => database.close(),
  };
}
