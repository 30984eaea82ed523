import type { Database } from '../storage/database';

/**
 * Migration N takes `personal.db` from version N - 1 to N, which `PRAGMA user_version` records.
 * Append to this list; a released migration never changes.
 */
const MIGRATIONS = [
  `CREATE TABLE personal_contacts (
     id TEXT PRIMARY KEY,
     name TEXT NOT NULL,
     relation TEXT NOT NULL,
     phone TEXT NOT NULL,
     alt_phone TEXT NOT NULL,
     note TEXT NOT NULL,
     photo_file_name TEXT,
     sort_order INTEGER NOT NULL,
     created_at TEXT NOT NULL,
     updated_at TEXT NOT NULL
   )`,
];

export async function migratePersonalDatabase(database: Database): Promise<void> {
  const [{ user_version: version }] = await database.getAll<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (version > MIGRATIONS.length) {
    throw new Error(
      `personal.db has version ${version}; this build reads up to ${MIGRATIONS.length}`,
    );
  }
  if (version === MIGRATIONS.length) return;
  await database.withTransaction(async (transaction) => {
    for (const migration of MIGRATIONS.slice(version)) await transaction.execute(migration);
    await transaction.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
