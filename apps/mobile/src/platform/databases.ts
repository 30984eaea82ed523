import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';

import type { Databases } from '../storage/database';
import { deleteIfExists } from './files';
import { openSqliteDatabase } from './sqliteDatabase';

const DIRECTORY_FILE_NAME = 'directory.db';
const PERSONAL_FILE_NAME = 'personal.db';

/** WAL lets the screens read while a sync writes. */
const DIRECTORY_PRAGMAS = 'PRAGMA journal_mode = WAL';
/** `secure_delete` zeroes a deleted contact. A write-ahead log would keep an older copy of it. */
const PERSONAL_PRAGMAS = 'PRAGMA journal_mode = DELETE; PRAGMA secure_delete = ON';

function getDatabaseFile(fileName: string): File {
  return new File(Paths.document, 'SQLite', fileName);
}

/** In a release build, `downloadAsync` reads the app package and makes no request. */
async function getBundledDirectoryFile(): Promise<File> {
  const asset = await Asset.fromModule(require('../../assets/directory.db')).downloadAsync();
  if (asset.localUri === null) throw new Error(`asset ${asset.uri} has no localUri`);
  return new File(asset.localUri);
}

/**
 * Copies under a temporary name, so that a kill or a full disk never leaves half a database.
 * expo-sqlite's own asset import copies in place and keeps the previous file's write-ahead log.
 */
async function installBundledDirectory(): Promise<void> {
  const bundledFile = await getBundledDirectoryFile();
  const temporaryFile = getDatabaseFile(`${DIRECTORY_FILE_NAME}.tmp`);
  temporaryFile.parentDirectory.create({ idempotent: true });
  await bundledFile.copy(temporaryFile, { overwrite: true });
  for (const suffix of ['', '-wal', '-shm', '-journal']) {
    deleteIfExists(getDatabaseFile(DIRECTORY_FILE_NAME + suffix));
  }
  await temporaryFile.move(getDatabaseFile(DIRECTORY_FILE_NAME));
}

export const databases: Databases = {
  openDirectory: () => openSqliteDatabase(getDatabaseFile(DIRECTORY_FILE_NAME), DIRECTORY_PRAGMAS),
  installBundledDirectory,
  openPersonal: () => openSqliteDatabase(getDatabaseFile(PERSONAL_FILE_NAME), PERSONAL_PRAGMAS),
};
