import type { Database, Databases } from '../storage/database';
import { BUNDLED_VERSION } from './bundled.generated';
import { getDatasetMeta } from './datasetMeta';
import { DIRECTORY_SCHEMA_VERSION } from './schema';

/**
 * Opens `directory.db`, first putting the bundled copy in its place if it is missing, corrupt, of
 * another schema version or older than the bundle. Newer synced data is kept.
 */
export async function openDirectory(databases: Databases): Promise<Database> {
  const stored = await openStoredDirectory(databases);
  if (stored) return stored;
  await databases.installBundledDirectory();
  return databases.openDirectory();
}

async function openStoredDirectory(databases: Databases): Promise<Database | null> {
  let database: Database | undefined;
  try {
    database = await databases.openDirectory();
    if (await isUsable(database)) return database;
  } catch {
    // SQLite rejects on a corrupt file. If the storage itself has failed, the install rejects too.
  }
  await database?.close();
  return null;
}

async function isUsable(database: Database): Promise<boolean> {
  const [schema] = await database.getAll<{ user_version: number }>('PRAGMA user_version');
  if (schema.user_version !== DIRECTORY_SCHEMA_VERSION) return false;
  const { version } = await getDatasetMeta(database);
  if (version < BUNDLED_VERSION) return false;
  const [integrity] = await database.getAll<{ quick_check: string }>('PRAGMA quick_check(1)');
  return integrity.quick_check === 'ok';
}
