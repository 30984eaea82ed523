import fs from 'node:fs';
import path from 'node:path';

import { createDirectoryFile } from '../scripts/directoryFile';
import { openNodeDatabase } from '../scripts/nodeDatabase';
import { DIRECTORY_ASSET_PATH } from '../scripts/paths';
import type { DatasetChanges } from '../src/sync/apiTypes';
import { createTemporaryDirectory } from './temporaryDirectory';

/** Opens a private copy of the bundled `directory.db`, which holds the real data. */
export function openBundledDirectory() {
  const filePath = path.join(createTemporaryDirectory(), 'directory.db');
  fs.copyFileSync(DIRECTORY_ASSET_PATH, filePath);
  return openNodeDatabase(filePath);
}

export function openFixtureDirectory(dataset: DatasetChanges) {
  return createDirectoryFile(path.join(createTemporaryDirectory(), 'directory.db'), dataset);
}
