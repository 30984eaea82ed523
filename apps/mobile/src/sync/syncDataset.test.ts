import { createContact, createDataset } from '../../test/datasetFixture';
import type { DatasetServer } from '../../test/datasetServer';
import { openBundledDirectory } from '../../test/directoryDatabase';
import { readDirectoryRows } from '../../test/directoryRows';
import {
  createSyncFixture,
  readSnapshotRows,
  RELEASE_1,
  RELEASE_2,
  startServerWith,
} from '../../test/syncFixture';
import { getDatasetMeta } from '../directory/datasetMeta';
import { searchContacts } from '../search/searchContacts';
import type { Database } from '../storage/database';
import { createDatasetClient } from './datasetClient';
import { syncDataset } from './syncDataset';

const RELEASE_3 = createDataset([createContact({ id: 'removed' })], 3);
const META_URL = '/dataset/meta';
const CHANGES_URL = expect.stringMatching(/^\/dataset\/changes\?since=/);
const WHOLE_DATASET_URL = '/dataset/changes';

function runSync({ database, server }: { database: Database; server: DatasetServer }) {
  return syncDataset(database, createDatasetClient(server.url));
}

function listRequestUrls(server: DatasetServer) {
  return server.requests.map(({ url }) => url);
}

test('a newer release edits, adds and removes contacts and advances the version', async () => {
  const fixture = await createSyncFixture();

  expect(await runSync(fixture)).toBe('updated');
  expect(await readDirectoryRows(fixture.database)).toEqual(await readSnapshotRows(RELEASE_2));
});

test('search finds an added contact at once, and no longer a removed one', async () => {
  const fixture = await createSyncFixture();
  const page = { limit: 5, offset: 0 };
  const findIds = async (text: string) =>
    (await searchContacts(fixture.database, { text, filter: {}, page })).contacts.map(
      ({ id }) => id,
    );
  expect([await findIds('added'), await findIds('removed')]).toEqual([[], ['removed']]);

  await runSync(fixture);

  expect([await findIds('added'), await findIds('removed')]).toEqual([['added'], []]);
});

test('an update downloads only the changes since the local publishedAt', async () => {
  const fixture = await createSyncFixture();

  await runSync(fixture);

  expect(listRequestUrls(fixture.server)).toEqual([
    META_URL,
    '/dataset/changes?since=2027-01-01T00%3A00%3A00Z',
  ]);
});

test.each([
  ['as new as', RELEASE_2],
  ['newer than', RELEASE_3],
])('a phone %s the server downloads no rows', async (_description, bundled) => {
  const fixture = await createSyncFixture({ bundled });

  expect(await runSync(fixture)).toBe('upToDate');
  expect(listRequestUrls(fixture.server)).toEqual([META_URL]);
});

test('a bundled release that was never published is replaced by the whole dataset', async () => {
  const fixture = await createSyncFixture({
    bundled: RELEASE_2,
    published: [RELEASE_1, RELEASE_3],
  });

  await runSync(fixture);

  expect(listRequestUrls(fixture.server)).toEqual([META_URL, CHANGES_URL, WHOLE_DATASET_URL]);
  expect(await readDirectoryRows(fixture.database)).toEqual(await readSnapshotRows(RELEASE_3));
});

test('a phone older than every published release downloads the whole dataset once', async () => {
  const fixture = await createSyncFixture({ published: [RELEASE_2] });

  await runSync(fixture);

  expect(listRequestUrls(fixture.server)).toEqual([META_URL, CHANGES_URL]);
  expect(await readDirectoryRows(fixture.database)).toEqual(await readSnapshotRows(RELEASE_2));
});

test('a wrong contact count after the changes is repaired by the whole dataset', async () => {
  const driftedContacts = ['edited', 'removed'].map((id) => createContact({ id }));
  const fixture = await createSyncFixture({ bundled: createDataset(driftedContacts, 1) });

  await runSync(fixture);

  expect(await readDirectoryRows(fixture.database)).toEqual(await readSnapshotRows(RELEASE_2));
});

test('a publish between the two requests leaves the newer release', async () => {
  const { database, server } = await createSyncFixture({ published: [RELEASE_1, RELEASE_3] });
  server.setBehavior({ payload: RELEASE_2.meta }, '/dataset/meta');

  await runSync({ database, server });

  expect(await getDatasetMeta(database)).toEqual(RELEASE_3.meta);
});

test('cached changes from an older release never lower the version', async () => {
  const fixture = await createSyncFixture({ bundled: RELEASE_2, published: [RELEASE_3] });
  fixture.server.setBehavior({ payload: RELEASE_1 }, '/dataset/changes');

  await expect(runSync(fixture)).rejects.toThrow('version 1; expected more than 2');
  expect(await getDatasetMeta(fixture.database)).toEqual(RELEASE_2.meta);
});

test('a cached whole dataset from an older release never lowers the version', async () => {
  const { database } = await createSyncFixture({ bundled: RELEASE_2 });
  const client = {
    getMeta: async () => RELEASE_3.meta,
    getChanges: async (since?: string) => (since ? { ...RELEASE_3, baseVersion: 1 } : RELEASE_1),
  };

  await expect(syncDataset(database, client)).rejects.toThrow('version 1; expected more than 2');
});

test('changes to another base version are never applied as the whole dataset', async () => {
  const fixture = await createSyncFixture();
  fixture.server.setBehavior({ payload: { ...RELEASE_3, baseVersion: 2 } }, '/dataset/changes');

  await expect(runSync(fixture)).rejects.toThrow('baseVersion 2; expected 0');
});

test('replacing the whole dataset leaves the boundary grid', async () => {
  const database = openBundledDirectory();
  const readGrid = () => database.getAll('SELECT * FROM boundary_grid, boundary_rows');
  const gridBefore = await readGrid();
  const server = await startServerWith([createDataset([], 10_000)]);

  expect(await runSync({ database, server })).toBe('updated');
  expect(gridBefore).not.toEqual([]);
  expect(await readGrid()).toEqual(gridBefore);
});
