import path from 'node:path';

import { createDirectoryFile } from '../scripts/directoryFile';
import type { DatasetChanges } from '../src/sync/apiTypes';
import { createDatasetSync } from '../src/sync/datasetSync';
import { createContact, createDataset } from './datasetFixture';
import { startDatasetServer } from './datasetServer';
import type { DatasetServer } from './datasetServer';
import { openFixtureDirectory } from './directoryDatabase';
import { readDirectoryRows } from './directoryRows';
import { createFileKeyValueStore } from './fileKeyValueStore';
import { createTemporaryDirectory } from './temporaryDirectory';

type SyncOptions = Parameters<typeof createDatasetSync>[0];

export const RELEASE_1 = createDataset(
  ['unchanged', 'edited', 'removed'].map((id) => createContact({ id })),
  1,
);

export const RELEASE_2 = createDataset(
  [
    createContact({ id: 'unchanged' }),
    createContact({ id: 'edited', phones: ['061-000000'] }),
    createContact({ id: 'added' }),
  ],
  2,
);

const openServers: DatasetServer[] = [];

afterEach(async () => {
  await Promise.all(openServers.splice(0).map((server) => server.close()));
});

/** Starts a server with `releases` published. It is closed after the test. */
export async function startServerWith(releases: DatasetChanges[]) {
  const server = await startDatasetServer();
  openServers.push(server);
  releases.forEach(server.publish);
  return server;
}

/** A phone on Wi-Fi that holds `bundled`, and a server that has `published`. */
export async function createSyncFixture({
  bundled = RELEASE_1,
  published = [RELEASE_1, RELEASE_2],
} = {}) {
  const server = await startServerWith(published);
  const directory = createTemporaryDirectory();
  const database = await createDirectoryFile(path.join(directory, 'directory.db'), bundled);
  const settingsStore = createFileKeyValueStore(directory);
  const networkState = { isOnline: true, isWifi: true };
  const network = { getState: async () => ({ ...networkState }) };

  /** Each call is a new launch of the app, on the same files. */
  function launchSync(overrides: Partial<SyncOptions> = {}) {
    return createDatasetSync({
      database,
      settingsStore,
      network,
      apiUrl: server.url,
      ...overrides,
    });
  }

  return { server, directory, database, settingsStore, networkState, launchSync };
}

/** The rows of a directory that is built directly from `dataset`. */
export async function readSnapshotRows(dataset: DatasetChanges) {
  const database = await openFixtureDirectory(dataset);
  const rows = await readDirectoryRows(database);
  await database.close();
  return rows;
}
