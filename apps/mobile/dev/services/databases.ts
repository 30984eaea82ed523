import type { Database as WasmDatabase, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { Asset } from 'expo-asset';

import { createSerialQueue } from '../../src/async/serialQueue';
import type { Database, Databases, SqlExecutor, SqlValue } from '../../src/storage/database';
import { readControl } from '../controls';

/** The browser cache that stands in for the app's documents directory. */
const FILE_CACHE_NAME = 'files';

/** Metro cannot bundle SQLite's WebAssembly build, so it is served from `public/`. */
const SQLITE_MODULE_URL = '/sqlite/sqlite3.mjs';

let sqlitePromise: Promise<Sqlite3Static> | undefined;

async function loadSqlite(): Promise<Sqlite3Static> {
  const sqliteModule = (await import(/* @metro-ignore */ SQLITE_MODULE_URL)) as {
    default: () => Promise<Sqlite3Static>;
  };
  // The module warns that its OPFS storage is unavailable, which the preview does not use.
  Object.assign(globalThis, { sqlite3ApiConfig: { warn: console.debug } });
  return sqliteModule.default();
}

function openFileCache(): Promise<Cache> {
  if (readControl('fault') === 'storage') throw new Error('the "Storage fails" fault is set');
  return caches.open(FILE_CACHE_NAME);
}

function createExecutor(connection: WasmDatabase): SqlExecutor {
  function query<Row>(sql: string, parameters: SqlValue[] = []): Row[] {
    return connection.selectObjects(sql, parameters.length > 0 ? parameters : undefined) as Row[];
  }
  return {
    execute: async (sql) => void connection.exec(sql),
    run: async (sql, parameters) => void query(sql, parameters),
    getAll: async (sql, parameters) => query(sql, parameters),
  };
}

/** Works on a copy in memory, and writes the whole file back after each change. */
async function openDatabase(filePath: string): Promise<Database> {
  const storedFile = await (await openFileCache()).match(filePath);
  const { capi, oo1, wasm } = await (sqlitePromise ??= loadSqlite());
  const connection = new oo1.DB();
  if (storedFile) {
    const bytes = new Uint8Array(await storedFile.arrayBuffer());
    const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
    capi.sqlite3_deserialize(
      connection,
      'main',
      wasm.allocFromTypedArray(bytes),
      bytes.length,
      bytes.length,
      flags,
    );
  }
  const executor = createExecutor(connection);
  // With one connection, a statement must wait for an open transaction so as not to join it.
  const enqueue = createSerialQueue();

  function withTransaction(task: (transaction: SqlExecutor) => Promise<void>): Promise<void> {
    return enqueue(async () => {
      const fileCache = await openFileCache();
      connection.exec('BEGIN');
      try {
        await task(executor);
        connection.exec('COMMIT');
      } catch (error) {
        connection.exec('ROLLBACK');
        throw error;
      }
      await fileCache.put(
        filePath,
        new Response(new Uint8Array(capi.sqlite3_js_db_export(connection))),
      );
    });
  }

  return {
    withTransaction,
    execute: (sql) => withTransaction((transaction) => transaction.execute(sql)),
    run: (sql, parameters) => withTransaction((transaction) => transaction.run(sql, parameters)),
    getAll: (sql, parameters) => enqueue(() => executor.getAll(sql, parameters)),
    close: () => enqueue(async () => connection.close()),
  };
}

export const databases: Databases = {
  openDirectory: () => openDatabase('/directory.db'),
  openPersonal: () => openDatabase('/personal.db'),
  async installBundledDirectory() {
    const fileCache = await openFileCache();
    await fileCache.put(
      '/directory.db',
      await fetch(Asset.fromModule(require('../../assets/directory.db')).uri),
    );
  },
};
