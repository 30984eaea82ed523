import fs from 'node:fs';
import path from 'node:path';

import { applyChanges } from '../src/directory/applyChanges';
import { DIRECTORY_SCHEMA } from '../src/directory/schema';
import { BOUNDARY_SCHEMA, insertBoundaryGrid } from '../src/location/boundaryGrid';
import type { BoundaryGrid } from '../src/location/boundaryGrid';
import type { Database } from '../src/storage/database';
import type { DatasetChanges } from '../src/sync/apiTypes';
import { openNodeDatabase } from './nodeDatabase';
import { DATA_DIRECTORY } from './paths';

export function readSnapshot(): DatasetChanges {
  return readDataFile('dataset.json') as DatasetChanges;
}

export function readBoundaryGrid(): BoundaryGrid {
  return readDataFile('boundaries.json') as BoundaryGrid;
}

/**
 * Creates a directory database at `filePath`, which must not exist, and leaves it open. Only
 * location lookups need `boundaryGrid`.
 */
export async function createDirectoryFile(
  filePath: string,
  dataset: DatasetChanges,
  boundaryGrid?: BoundaryGrid,
): Promise<Database> {
  const database = openNodeDatabase(filePath);
  await database.execute(DIRECTORY_SCHEMA + BOUNDARY_SCHEMA);
  if (boundaryGrid) await insertBoundaryGrid(database, boundaryGrid);
  await applyChanges(database, dataset);
  return database;
}

function readDataFile(fileName: string): unknown {
  return JSON.parse(fs.readFileSync(path.join(DATA_DIRECTORY, fileName), 'utf8'));
}
