import fs from 'node:fs';
import path from 'node:path';

import { applyChanges } from '../src/directory/applyChanges';
import { DIRECTORY_SCHEMA } from '../src/directory/schema';
import type { Database } from '../src/storage/database';
import type { DatasetChanges } from '../src/sync/apiTypes';
import { openNodeDatabase } from './nodeDatabase';
import { DATA_DIRECTORY } from './paths';

export function readSnapshot(): DatasetChanges {
  return JSON.parse(
    fs.readFileSync(path.join(DATA_DIRECTORY, 'dataset.json'), 'utf8'),
  ) as DatasetChanges;
}

/** Creates a directory database at `filePath`, which must not exist, and leaves it open. */
export async function createDirectoryFile(
  filePath: string,
  dataset: DatasetChanges,
): Promise<Database> {
  const database = openNodeDatabase(filePath);
  await database.execute(DIRECTORY_SCHEMA);
  await applyChanges(database, dataset);
  return database;
}
