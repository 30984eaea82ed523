import type { File } from 'expo-file-system';
import { openDatabaseAsync, type SQLiteDatabase, type SQLiteOpenOptions } from 'expo-sqlite';

import type { Database, SqlExecutor, SqlValue } from '../storage/database';

const BUSY_TIMEOUT_MS = 5000;

const OPEN_OPTIONS: SQLiteOpenOptions = {
  // A cached connection would keep reading a file that has since been replaced.
  useNewConnection: true,
  // The default also finalizes FTS5's internal statements, which FTS5 then frees a second time.
  finalizeUnusedStatementsBeforeClosing: false,
};

/**
 * Opens `file` and runs `pragmas` on each connection to it.
 *
 * A transaction gets its own connection, as in expo-sqlite's `withExclusiveTransactionAsync`. That
 * method is not used, because it skips the pragmas and its deferred `BEGIN` makes a transaction
 * that reads first fail at once, without the busy timeout, when another connection writes.
 */
export async function openSqliteDatabase(file: File, pragmas: string): Promise<Database> {
  const connection = await openConnection(file, pragmas);
  return {
    ...createExecutor(connection),
    async withTransaction(task) {
      const transactionConnection = await openConnection(file, pragmas);
      try {
        await runTransaction(transactionConnection, task);
      } finally {
        await transactionConnection.closeAsync();
      }
    },
    close: () => connection.closeAsync(),
  };
}

async function openConnection(file: File, pragmas: string): Promise<SQLiteDatabase> {
  const connection = await openDatabaseAsync(file.name, OPEN_OPTIONS, file.parentDirectory.uri);
  try {
    // SQLite opens a corrupt file without an error and reports it here, on the first read.
    await connection.execAsync(`PRAGMA busy_timeout = ${BUSY_TIMEOUT_MS}; ${pragmas}`);
    return connection;
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
}

async function runTransaction(
  connection: SQLiteDatabase,
  task: (transaction: SqlExecutor) => Promise<void>,
): Promise<void> {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    await task(createExecutor(connection));
    await connection.execAsync('COMMIT');
  } catch (error) {
    // After a full disk SQLite has already rolled back, and a second ROLLBACK would mask `error`.
    if (await connection.isInTransactionAsync()) await connection.execAsync('ROLLBACK');
    throw error;
  }
}

function createExecutor(connection: SQLiteDatabase): SqlExecutor {
  return {
    execute: (sql) => connection.execAsync(sql),
    async run(sql, parameters = []) {
      await connection.runAsync(sql, parameters);
    },
    getAll: <Row>(sql: string, parameters: SqlValue[] = []) =>
      connection.getAllAsync<Row>(sql, parameters),
  };
}
