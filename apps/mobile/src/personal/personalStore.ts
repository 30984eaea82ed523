import { createSerialQueue } from '../async/serialQueue';
import type { Database, Databases } from '../storage/database';
import { deleteContactRow, selectContacts, swapWithNeighbor, upsertContact } from './contactRows';
import { migratePersonalDatabase } from './migrations';
import type { PersonalContact } from './personalContact';
import type { PhotoStore } from './photoStore';

export type PersonalStore = {
  listContacts(): Promise<PersonalContact[]>;
  saveContact(contact: PersonalContact): Promise<void>;
  deleteContact(contactId: string): Promise<void>;
  moveContact(contactId: string, offset: -1 | 1): Promise<void>;
  /** Deletes the photos that no contact refers to, such as those picked in an abandoned form. */
  deleteUnusedPhotos(): Promise<void>;
  close(): Promise<void>;
};

/**
 * A photo file lives exactly as long as a row refers to it. One sweep enforces that: at opening,
 * which covers a kill, after each write, and when a form closes.
 */
export function createPersonalStore(
  databases: Pick<Databases, 'openPersonal'>,
  photos: PhotoStore,
): PersonalStore {
  let openDatabase: Database | undefined;
  // One operation at a time, so that a sweep never sees a save half done.
  const enqueue = createSerialQueue();

  async function sweepPhotos(database: Database): Promise<void> {
    const usedFileNames = (await selectContacts(database)).map((contact) => contact.photoFileName);
    const unusedFileNames = (await photos.listFileNames()).filter(
      (name) => !usedFileNames.includes(name),
    );
    await Promise.all(unusedFileNames.map((name) => photos.deletePhoto(name)));
  }

  /** A failed sweep must not fail the write before it; the next sweep deletes the same files. */
  async function trySweepPhotos(database: Database): Promise<void> {
    await Promise.allSettled([sweepPhotos(database)]);
  }

  async function getDatabase(): Promise<Database> {
    if (openDatabase) return openDatabase;
    const database = await databases.openPersonal();
    try {
      await migratePersonalDatabase(database);
    } catch (error) {
      await database.close();
      throw error;
    }
    await trySweepPhotos(database);
    openDatabase = database;
    return database;
  }

  function enqueueWrite(write: (database: Database) => Promise<void>): Promise<void> {
    return enqueue(async () => {
      const database = await getDatabase();
      await write(database);
      await trySweepPhotos(database);
    });
  }

  return {
    listContacts: () => enqueue(async () => selectContacts(await getDatabase())),
    saveContact: (contact) => enqueueWrite((database) => upsertContact(database, contact)),
    deleteContact: (contactId) => enqueueWrite((database) => deleteContactRow(database, contactId)),
    moveContact: (contactId, offset) =>
      enqueue(async () => swapWithNeighbor(await getDatabase(), contactId, offset)),
    deleteUnusedPhotos: () =>
      enqueue(async () => {
        if (openDatabase) await trySweepPhotos(openDatabase);
      }),
    close: () =>
      enqueue(async () => {
        const database = openDatabase;
        openDatabase = undefined;
        await database?.close();
      }),
  };
}
