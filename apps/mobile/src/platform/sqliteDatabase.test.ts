import { File, Paths } from 'expo-file-system';
import fs from 'node:fs';

import { convertUriToPath, setAppContainer } from '../../test/nativeModules/expoFileSystem';
import { closeAllConnections, openConnections } from '../../test/nativeModules/expoSqlite';
import { createTemporaryDirectory } from '../../test/temporaryDirectory';
import { openSqliteDatabase } from './sqliteDatabase';

jest.mock('expo-file-system', () => jest.requireActual('../../test/nativeModules/expoFileSystem'));
jest.mock('expo-sqlite', () => jest.requireActual('../../test/nativeModules/expoSqlite'));

const INSERT_NOTE = 'INSERT INTO notes VALUES (?)';
const SELECT_NOTES = 'SELECT text FROM notes';

beforeEach(() => setAppContainer(createTemporaryDirectory()));
afterEach(closeAllConnections);

function getFile() {
  return new File(Paths.document, 'notes.db');
}

async function openNotes() {
  const database = await openSqliteDatabase(getFile(), 'PRAGMA journal_mode = WAL');
  await database.execute('CREATE TABLE notes (text TEXT UNIQUE)');
  return database;
}

test('commits a transaction whose task resolves', async () => {
  const database = await openNotes();
  await database.withTransaction((transaction) => transaction.run(INSERT_NOTE, ['kept']));
  expect(await database.getAll(SELECT_NOTES)).toEqual([{ text: 'kept' }]);
});

test('rolls back a transaction whose task rejects', async () => {
  const database = await openNotes();
  const result = database.withTransaction(async (transaction) => {
    await transaction.run(INSERT_NOTE, ['lost']);
    throw new Error('task failed');
  });
  await expect(result).rejects.toThrow('task failed');
  expect(await database.getAll(SELECT_NOTES)).toEqual([]);
});

test('reports the original error when SQLite has already rolled back', async () => {
  const database = await openNotes();
  const result = database.withTransaction((transaction) =>
    transaction.execute("INSERT OR ROLLBACK INTO notes VALUES ('same'), ('same')"),
  );
  await expect(result).rejects.toThrow('UNIQUE constraint failed');
});

test('hides uncommitted rows from other readers', async () => {
  const database = await openNotes();
  await database.withTransaction(async (transaction) => {
    await transaction.run(INSERT_NOTE, ['pending']);
    expect(await database.getAll(SELECT_NOTES)).toEqual([]);
  });
});

test('takes the write lock before the first statement of a transaction', async () => {
  const database = await openNotes();
  await database.execute('PRAGMA busy_timeout = 0');
  await database.withTransaction(async () => {
    await expect(database.run(INSERT_NOTE, ['late'])).rejects.toThrow('database is locked');
  });
});

test('sets a busy timeout on the connection of a transaction', async () => {
  const database = await openNotes();
  await database.withTransaction(async (transaction) => {
    expect(await transaction.getAll('PRAGMA busy_timeout')).toEqual([{ timeout: 5000 }]);
  });
});

test('opens every connection uncached and safe to close after FTS5 use', async () => {
  const database = await openNotes();
  const expectedOptions = { useNewConnection: true, finalizeUnusedStatementsBeforeClosing: false };
  await database.withTransaction(async () => {
    const options = [...openConnections].map((connection) => connection.options);
    expect(options).toEqual([expectedOptions, expectedOptions]);
  });
});

test('leaves no connection open after a failed transaction and a close', async () => {
  const database = await openNotes();
  await expect(database.withTransaction((transaction) => transaction.run('?'))).rejects.toThrow();
  await database.close();
  expect(openConnections.size).toBe(0);
});

test('leaves no connection open when the file is corrupt', async () => {
  fs.writeFileSync(convertUriToPath(getFile().uri), 'corrupt'.repeat(1000));
  await expect(openNotes()).rejects.toThrow('file is not a database');
  expect(openConnections.size).toBe(0);
});
