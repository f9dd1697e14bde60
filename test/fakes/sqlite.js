import nodeSqlite from "node-sqlite3-wasm";

/** Binds `undefined` as NULL, as expo-sqlite does. */
const normalizeParams = (params = []) => params.map((value) => value ?? null);

/**
 * Real SQLite behind the adapter's interface. Each connection starts with foreign keys off, as on
 * a phone. Opening again simulates an app restart: committed data remains, and the previous
 * connection is closed.
 * @param {{ filePath?: string }} [options] Without `filePath` the database is in memory.
 */
export function createFakeSqlite({ filePath } = {}) {
  let database = null;
  let activeConnection = null;

  function closeActiveConnection() {
    if (!activeConnection) return;
    activeConnection = null;
    if (database.inTransaction) database.exec("ROLLBACK");
    if (filePath) database.close();
  }

  function createConnection() {
    function getDatabase(sql) {
      if (activeConnection !== connection) throw new Error(`Connection is closed: ${sql}`);
      sqlite.beforeStatement?.(sql);
      return database;
    }

    const connection = {
      execAsync: async (sql) => getDatabase(sql).exec(sql),
      runAsync: async (sql, params) => getDatabase(sql).run(sql, normalizeParams(params)),
      getAllAsync: async (sql, params) => getDatabase(sql).all(sql, normalizeParams(params)),
      getFirstAsync: async (sql, params) => getDatabase(sql).get(sql, normalizeParams(params)),
      async closeAsync() {
        if (activeConnection === connection) closeActiveConnection();
      },
    };
    return connection;
  }

  const sqlite = {
    /** When set, `openDatabase` rejects with this error. */
    openError: null,
    /** When set, receives each statement's SQL before it runs; throw from it to inject a failure. */
    beforeStatement: null,

    async openDatabase() {
      if (sqlite.openError) throw sqlite.openError;
      closeActiveConnection();
      if (!database?.isOpen) database = new nodeSqlite.Database(filePath);
      database.exec("PRAGMA foreign_keys = OFF");
      activeConnection = createConnection();
      return activeConnection;
    },
  };
  return sqlite;
}
