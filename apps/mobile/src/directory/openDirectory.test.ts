import fs from 'node:fs';
import path from 'node:path';

import { createDirectoryFile } from '../../scripts/directoryFile';
import { DIRECTORY_ASSET_PATH } from '../../scripts/paths';
import { createDataset } from '../../test/datasetFixture';
import { createFileDatabases } from '../../test/fakeServices';
import { createTemporaryDirectory } from '../../test/temporaryDirectory';
import { BUNDLED_VERSION } from './bundled.generated';
import { getDatasetMeta } from './datasetMeta';
import { openDirectory } from './openDirectory';

function createPhone() {
  const directory = createTemporaryDirectory();
  return {
    databases: createFileDatabases(directory),
    filePath: path.join(directory, 'directory.db'),
  };
}

async function storeVersion(filePath: string, version: number, sql = '') {
  const database = await createDirectoryFile(filePath, createDataset([], version));
  await database.execute(sql);
  await database.close();
}

async function getOpenedVersion({ databases }: ReturnType<typeof createPhone>) {
  const database = await openDirectory(databases);
  const { version } = await getDatasetMeta(database);
  await database.close();
  return version;
}

test('first launch copies the bundled file and inserts no row', async () => {
  const { databases } = createPhone();
  const database = await openDirectory(databases);
  expect(databases.installBundledDirectory).toHaveBeenCalledTimes(1);
  expect(await database.getAll('SELECT total_changes() AS changeCount')).toEqual([
    { changeCount: 0 },
  ]);
  await database.close();
});

test('a later launch does not copy the file again', async () => {
  const phone = createPhone();
  await getOpenedVersion(phone);
  await getOpenedVersion(phone);
  expect(phone.databases.installBundledDirectory).toHaveBeenCalledTimes(1);
});

test('synced data that is newer than the bundle is kept', async () => {
  const phone = createPhone();
  await storeVersion(phone.filePath, BUNDLED_VERSION + 1);
  expect(await getOpenedVersion(phone)).toBe(BUNDLED_VERSION + 1);
});

test('a newer bundle replaces the stored data', async () => {
  const phone = createPhone();
  await storeVersion(phone.filePath, BUNDLED_VERSION - 1);
  expect(await getOpenedVersion(phone)).toBe(BUNDLED_VERSION);
});

test('another schema version is replaced, however new its data', async () => {
  const phone = createPhone();
  await storeVersion(phone.filePath, BUNDLED_VERSION + 1, 'PRAGMA user_version = 999');
  expect(await getOpenedVersion(phone)).toBe(BUNDLED_VERSION);
});

test.each([
  ['a damaged header', (bytes: Buffer) => bytes.fill(1, 0, 100)],
  ['damaged pages', (bytes: Buffer) => bytes.fill(1, bytes.length / 2, bytes.length / 2 + 40_960)],
  ['its end cut off', (bytes: Buffer) => bytes.subarray(0, bytes.length / 2)],
])('a file with %s is restored from the bundle', async (_name, damageFile) => {
  const phone = createPhone();
  fs.writeFileSync(phone.filePath, damageFile(fs.readFileSync(DIRECTORY_ASSET_PATH)));
  expect(await getOpenedVersion(phone)).toBe(BUNDLED_VERSION);
  expect(phone.databases.installBundledDirectory).toHaveBeenCalledTimes(1);
});
