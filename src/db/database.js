import { createSerialQueue } from "@/utils/createSerialQueue";

import { applyMigrations } from "./migrations";

// None of these is SQLite's default. secure_delete overwrites the text of deleted rows.
const CONNECTION_PRAGMAS = `
  PRAGMA foreign_keys = ON;
  PRAGMA journal_mode = WAL;
  PRAGMA secure_delete = ON;
`;

/**
 * What repositories take as their first parameter: the database or one of its transactions.
 * @typedef {object} Executor
 * @property {(sql: string) => Promise<void>} exec
 * @property {(sql: string, params?: Array) => Promise<{ changes: number }>} run
 * @property {(sql: string, params?: Array) => Promise<object[]>} getAll
 * @property {(sql: string, params?: Array) => Promise<object | null>} getFirst
 */

/** @returns {Executor} */
function createExecutor(withConnection) {
  return {
    exec: (sql) => withConnection((connection) => connection.execAsync(sql)),
    run: (sql, params = []) => withConnection((connection) => connection.runAsync(sql, params)),
    getAll: (sql, params = []) =>
      withConnection((connection) => connection.getAllAsync(sql, params)),
    getFirst: (sql, params = []) =>
      withConnection((connection) => connection.getFirstAsync(sql, params)),
  };
}

async function runInTransaction(connection, work) {
  await connection.execAsync("BEGIN IMMEDIATE");
  try {
    const result = await work(createExecutor((operation) => operation(connection)));
    await connection.execAsync("COMMIT");
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and ROLLBACK fails; `error` is the cause.
    await Promise.allSettled([connection.execAsync("ROLLBACK")]);
    throw error;
  }
}

/**
 * Creates the app's one connection. Every statement and transaction waits in one queue, because
 * a statement sent during another caller's transaction would become part of it.
 * The connection opens on first use; after a failure the next use tries again.
 */
export function createDatabase(sqlite) {
  let openConnection = null;
  const enqueueOperation = createSerialQueue();

  async function connect() {
    const connection = await sqlite.openDatabase();
    try {
      await connection.execAsync(CONNECTION_PRAGMAS);
      await applyMigrations((work) => runInTransaction(connection, work));
      return connection;
    } catch (error) {
      await connection.closeAsync();
      throw error;
    }
  }

  function withConnection(operation) {
    return enqueueOperation(async () => {
      openConnection ??= await connect();
      return operation(openConnection);
    });
  }

  return {
    ...createExecutor(withConnection),

    /** Resolves when the database is open and migrated, and every earlier operation has ended. */
    waitUntilReady: () => withConnection(() => undefined),

    /**
     * Runs `work` atomically. Inside it use only its parameter: the queue is blocked until it ends.
     * @param {(transaction: Executor) => Promise<*>} work
     */
    transaction: (work) => withConnection((connection) => runInTransaction(connection, work)),
  };
}
