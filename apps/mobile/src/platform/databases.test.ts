import fs from 'node:fs';
import path from 'node:path';

import { File, Paths, setAppContainer } from '../../test/nativeModules/expoFileSystem';
import { closeAllConnections } from '../../test/nativeModules/expoSqlite';
import { createTemporaryDirectory } from '../../test/temporaryDirectory';
import { databases } from './databases';

jest.mock('expo-asset', () => jest.requireActual('../../test/nativeModules/expoAsset'));
jest.mock('expo-file-system', () => jest.requireActual('../../test/nativeModules/expoFileSystem'));
jest.mock('expo-sqlite', () => jest.requireActual('../../test/nativeModules/expoSqlite'));

const CREATE_PEOPLE = "CREATE TABLE people (name); INSERT INTO people VALUES ('Sita (invented)')";

beforeEach(() => setAppContainer(createTemporaryDirectory()));
afterEach(() => {
  closeAllConnections();
  jest.restoreAllMocks();
});

function getPath(fileName = '') {
  return path.join(Paths.document.path, 'SQLite', fileName);
}

async function countProvinces() {
  const directory = await databases.openDirectory();
  return (await directory.getAll('SELECT id FROM provinces')).length;
}

describe('directory.db', () => {
  test('opens empty before the bundled copy is installed', async () => {
    const directory = await databases.openDirectory();
    expect(await directory.getAll('PRAGMA user_version')).toEqual([{ user_version: 0 }]);
  });

  test('opens in WAL mode', async () => {
    const directory = await databases.openDirectory();
    expect(await directory.getAll('PRAGMA journal_mode')).toEqual([{ journal_mode: 'wal' }]);
  });

  test('is installed on a first launch', async () => {
    await databases.installBundledDirectory();
    expect(await countProvinces()).toBe(7);
  });

  test.each(['directory.db', 'directory.db.tmp'])(
    'is installed over a corrupt %s',
    async (name) => {
      fs.mkdirSync(getPath());
      fs.writeFileSync(getPath(name), 'corrupt'.repeat(1000));
      await databases.installBundledDirectory();
      expect(await countProvinces()).toBe(7);
    },
  );

  test('does not replay the write-ahead log of the file that it replaces', async () => {
    await databases.installBundledDirectory();
    const directory = await databases.openDirectory();
    await directory.execute('DELETE FROM provinces');
    const logAtKill = fs.readFileSync(getPath('directory.db-wal'));
    await directory.close();
    fs.writeFileSync(getPath('directory.db-wal'), logAtKill);

    await databases.installBundledDirectory();

    expect(await countProvinces()).toBe(7);
  });

  test('is kept when copying its replacement fails', async () => {
    await databases.installBundledDirectory();
    jest.spyOn(File.prototype, 'copy').mockRejectedValue(new Error('No space left on device'));
    await expect(databases.installBundledDirectory()).rejects.toThrow('No space left on device');
    expect(await countProvinces()).toBe(7);
  });
});

describe('personal.db', () => {
  test('survives an install of the bundled directory', async () => {
    const personal = await databases.openPersonal();
    await personal.execute(CREATE_PEOPLE);
    await personal.close();

    await databases.installBundledDirectory();

    const reopened = await databases.openPersonal();
    expect(await reopened.getAll('SELECT name FROM people')).toEqual([{ name: 'Sita (invented)' }]);
  });

  test('keeps no bytes of a deleted row in any file', async () => {
    const personal = await databases.openPersonal();
    await personal.execute(CREATE_PEOPLE);

    await personal.withTransaction((transaction) =>
      transaction.run('DELETE FROM people WHERE rowid = 1'),
    );

    const filesWithName = fs
      .readdirSync(getPath())
      .filter((fileName) => fs.readFileSync(getPath(fileName)).includes('Sita'));
    expect(filesWithName).toEqual([]);
  });
});
