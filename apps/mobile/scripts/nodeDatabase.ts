import Sqlite from 'better-sqlite3';

import type { Database, SqlExecutor, SqlValue } from '../src/storage/database';

/**
 * The `Database` of scripts, tests and benchmarks. It behaves as the phone's does: WAL mode, foreign
 * keys off, every statement prepared anew, and each transaction on a connection of its own.
 */
export function openNodeDatabase(filePath: string): Database {
  const connection = openConnection(filePath);
  return {
    ...createExecutor(connection),
    async withTransaction(task) {
      const transactionConnection = openConnection(filePath);
      try {
        transactionConnection.exec('BEGIN');
        await task(createExecutor(transactionConnection));
        transactionConnection.exec('COMMIT');
      } finally {
        // Closing rolls back a transaction that is still open.
        transactionConnection.close();
      }
    },
    async close() {
      connection.close();
    },
  };
}

function openConnection(filePath: string): Sqlite.Database {
  const connection = new Sqlite(filePath);
  connection.exec('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = OFF');
  return connection;
}

function createExecutor(connection: Sqlite.Database): SqlExecutor {
  return {
    async execute(sql) {
      connection.exec(sql);
    },
    async run(sql, parameters = []) {
      connection.prepare(sql).run(parameters);
    },
    async getAll<Row>(sql: string, parameters: SqlValue[] = []) {
      return connection.prepare<[SqlValue[]], Row>(sql).all(parameters);
    },
  };
}
