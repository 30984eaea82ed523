/** expo-sqlite over better-sqlite3, without its connection cache. */
import Sqlite from 'better-sqlite3';
import type { SQLiteOpenOptions } from 'expo-sqlite';
import fs from 'node:fs';
import path from 'node:path';

import { convertUriToPath } from './expoFileSystem';

export const openConnections = new Set<{ options: SQLiteOpenOptions; sqlite: Sqlite.Database }>();

export function closeAllConnections() {
  for (const { sqlite } of openConnections) sqlite.close();
  openConnections.clear();
}

/** better-sqlite3's error class belongs to the first test file's realm, which Jest does not match. */
async function callNative<Result>(operation: () => Result) {
  try {
    return operation();
  } catch (error) {
    throw new Error((error as Error).message);
  }
}

export async function openDatabaseAsync(
  name: string,
  options: SQLiteOpenOptions,
  directoryUri: string,
) {
  const directoryPath = convertUriToPath(directoryUri);
  fs.mkdirSync(directoryPath, { recursive: true });
  // expo-sqlite keeps SQLite's defaults, which better-sqlite3 changes.
  const sqlite = new Sqlite(path.join(directoryPath, name), { timeout: 0 });
  sqlite.exec('PRAGMA foreign_keys = OFF');
  const connection = { options, sqlite };
  openConnections.add(connection);
  return {
    execAsync: (sql: string) => callNative(() => void sqlite.exec(sql)),
    runAsync: (sql: string, values: unknown[]) => callNative(() => sqlite.prepare(sql).run(values)),
    getAllAsync: (sql: string, values: unknown[]) =>
      callNative(() => sqlite.prepare(sql).all(values)),
    isInTransactionAsync: async () => sqlite.inTransaction,
    async closeAsync() {
      sqlite.close();
      openConnections.delete(connection);
    },
  };
}
