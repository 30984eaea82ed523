/** Builds the bundled `directory.db` from `data/dataset.json`. */
import fs from 'node:fs';

import { createDirectoryFile, readSnapshot } from './directoryFile';
import { DIRECTORY_ASSET_PATH } from './paths';

async function buildDirectory(): Promise<void> {
  const dataset = readSnapshot();
  const temporaryPath = `${DIRECTORY_ASSET_PATH}.${process.pid}`;
  const database = await createDirectoryFile(temporaryPath, dataset);
  // The asset must be one self-contained file, without a write-ahead log beside it.
  await database.execute('PRAGMA journal_mode = DELETE; VACUUM');
  await database.close();
  fs.renameSync(temporaryPath, DIRECTORY_ASSET_PATH);
  const { version, contactCount } = dataset.meta;
  console.log(`Built directory.db: version ${version}, ${contactCount} contacts`);
}

void buildDirectory();
