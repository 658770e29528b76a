// Kysely's own SQLite driver prepares every statement anew and flushes the disk for each transaction.
// This one keeps statements, reads on a second connection, and lets concurrent transactions share a flush.
import { SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from './kysely.js';
import { backgroundCheckpoints } from './sqliteCheckpoints.js';
import { openSqliteHandle } from './sqliteHandle.js';
import { groupCommitter } from './sqliteWriter.js';
import { meterQuery } from './writeMeter.js';

class Adapter extends SqliteAdapter {
  // Makes the migrator use a transaction, so that a crash cannot leave half a migration.
  get supportsTransactionalDdl() {
    return true;
  }
}

class Compiler extends SqliteQueryCompiler {
  // SQLite plans a statement anew each time that a bare parameter is bound as its limit.
  visitLimit({ limit }) {
    if (Number.isInteger(limit.value)) return this.append(`limit ${limit.value}`);
    this.append('limit +');
    return this.visitNode(limit);
  }
}

function createDriver(file) {
  const writeHandle = openSqliteHandle(file);
  const readHandle = openSqliteHandle(file);
  const checkpoints = backgroundCheckpoints(file);
  const writer = groupCommitter(writeHandle, checkpoints.afterCommit);

  async function writeAlone(query) {
    await writer.begin();
    let result;
    try {
      result = writer.execute(query);
    } catch (error) {
      writer.rollback();
      throw error;
    }
    await writer.commit();
    return result;
  }

  const connect = () => ({
    inTransaction: false,
    meter: undefined,
    async executeQuery(query) {
      meterQuery(this, query);
      if (this.inTransaction) return writer.executeInTransaction(query);
      // A commit empties every other connection's page cache, so reads use the writer's own whenever it is free.
      const handle = writeHandle.database.inTransaction ? readHandle : writeHandle;
      return handle.onlyReads(query.sql) ? handle.execute(query) : writeAlone(query);
    },
  });

  return {
    init: async () => {},
    acquireConnection: async () => connect(),
    releaseConnection: async () => {},
    async beginTransaction(connection) {
      await writer.begin();
      connection.inTransaction = true;
    },
    async commitTransaction(connection) {
      connection.inTransaction = false;
      await writer.commit();
    },
    async rollbackTransaction(connection) {
      // Kysely also calls this after a failed begin or commit, when the turn is already over.
      if (connection.inTransaction) writer.rollback();
      connection.inTransaction = false;
    },
    async destroy() {
      await writer.finish();
      await checkpoints.stop();
      readHandle.close();
      writeHandle.close();
    },
  };
}

export const sqliteDialect = (file) => ({
  createDriver: () => createDriver(file),
  createAdapter: () => new Adapter(),
  createQueryCompiler: () => new Compiler(),
  createIntrospector: (db) => new SqliteIntrospector(db),
});
