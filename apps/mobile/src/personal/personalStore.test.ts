import fs from 'node:fs';
import path from 'node:path';

import { createFileDatabases, createFilePhotoStore } from '../../test/fakeServices';
import { createPersonalContact, createPersonalContacts } from '../../test/personalFixture';
import { createTemporaryDirectory } from '../../test/temporaryDirectory';
import { openDirectory } from '../directory/openDirectory';
import { createPersonalStore } from './personalStore';

const VERSION_1_FIXTURE_PATH = path.join(__dirname, '../../test/fixtures/personal-v1.db');

function openPhone(directory = createTemporaryDirectory()) {
  const databases = createFileDatabases(directory);
  const photos = createFilePhotoStore(directory);
  const store = createPersonalStore(databases, photos);
  return {
    directory,
    databases,
    photos,
    store,
    listNames: async () => (await store.listContacts()).map(({ name }) => name),
    async pickPhoto() {
      // The app opens the store at launch, before any form can pick.
      await store.listContacts();
      const result = await photos.pickPhoto('library');
      return result.status === 'picked' ? result.fileName : null;
    },
  };
}

test('a version 1 personal.db opens whole', async () => {
  const { directory, store } = openPhone();
  fs.copyFileSync(VERSION_1_FIXTURE_PATH, path.join(directory, 'personal.db'));
  expect(await store.listContacts()).toEqual([
    {
      id: '00000000-0000-4000-8000-000000000001',
      name: 'सीता (invented)',
      relation: 'Sister',
      phone: '+9779800000000',
      altPhone: '010000000',
      note: 'Has a spare key 🔑',
      photoFileName: 'sita.jpg',
    },
    createPersonalContact('Aama', { id: '00000000-0000-4000-8000-000000000002' }),
  ]);
});

test('a personal.db from a later release is refused, and its photos are kept', async () => {
  const { databases, photos, store } = openPhone();
  await photos.pickPhoto('camera');
  await (await databases.openPersonal()).execute('PRAGMA user_version = 99');
  await expect(store.listContacts()).rejects.toThrow('version 99');
  expect(await photos.listFileNames()).toHaveLength(1);
});

test('an edit keeps the contact in its position', async () => {
  const { store, listNames } = openPhone();
  const [first, second] = createPersonalContacts(2);
  await store.saveContact(first);
  await store.saveContact(second);
  await store.saveContact({ ...first, name: 'Renamed' });
  expect(await listNames()).toEqual(['Renamed', 'Friend 2']);
});

test('the first contact cannot move further up', async () => {
  const { store, listNames } = openPhone();
  for (const contact of createPersonalContacts(2)) await store.saveContact(contact);
  await store.moveContact('id-Friend 1', -1);
  expect(await listNames()).toEqual(['Friend 1', 'Friend 2']);
});

test('a contact added after a reorder comes last', async () => {
  const { store, listNames } = openPhone();
  for (const contact of createPersonalContacts(2)) await store.saveContact(contact);
  await store.moveContact('id-Friend 1', 1);
  await store.saveContact(createPersonalContact('Newest'));
  expect(await listNames()).toEqual(['Friend 2', 'Friend 1', 'Newest']);
});

describe('with 50 contacts', () => {
  async function openFullStore() {
    const phone = openPhone();
    for (const contact of createPersonalContacts(50)) await phone.store.saveContact(contact);
    return phone;
  }

  test('another is refused', async () => {
    const { store } = await openFullStore();
    await expect(store.saveContact(createPersonalContact('Extra'))).rejects.toThrow(
      'maximum of 50',
    );
  });

  test('one can still be edited', async () => {
    const { store, listNames } = await openFullStore();
    await store.saveContact(createPersonalContact('Friend 1', { name: 'Renamed' }));
    expect(await listNames()).toContain('Renamed');
  });
});

describe('a photo file', () => {
  test('is deleted when another replaces it', async () => {
    const { store, photos, pickPhoto } = openPhone();
    await store.saveContact(createPersonalContact('Sita', { photoFileName: await pickPhoto() }));
    const photoFileName = await pickPhoto();
    await store.saveContact(createPersonalContact('Sita', { photoFileName }));
    expect(await photos.listFileNames()).toEqual([photoFileName]);
  });

  test('left by a kill is deleted at the next launch', async () => {
    const { directory, pickPhoto } = openPhone();
    await pickPhoto();
    const relaunched = openPhone(directory);
    await relaunched.store.listContacts();
    expect(await relaunched.photos.listFileNames()).toEqual([]);
  });

  test('outlives a sweep that starts during its save', async () => {
    const { store, photos, pickPhoto } = openPhone();
    const photoFileName = await pickPhoto();
    await Promise.all([
      store.saveContact(createPersonalContact('Sita', { photoFileName })),
      store.deleteUnusedPhotos(),
    ]);
    expect(await photos.listFileNames()).toEqual([photoFileName]);
  });

  test('is found after an update moves the container', async () => {
    const { directory, store, pickPhoto } = openPhone();
    await store.saveContact(createPersonalContact('Sita', { photoFileName: await pickPhoto() }));
    await store.close();
    const movedDirectory = path.join(createTemporaryDirectory(), 'moved');
    fs.renameSync(directory, movedDirectory);
    const updated = openPhone(movedDirectory);
    const [{ photoFileName }] = await updated.store.listContacts();
    expect(fs.existsSync(new URL(updated.photos.getUri(photoFileName!)).pathname)).toBe(true);
  });

  test('that cannot be deleted does not fail the deletion of its contact', async () => {
    const { store, photos, pickPhoto, listNames } = openPhone();
    await store.saveContact(createPersonalContact('Sita', { photoFileName: await pickPhoto() }));
    jest.spyOn(photos, 'deletePhoto').mockRejectedValue(new Error('file is busy'));
    await store.deleteContact('id-Sita');
    expect(await listNames()).toEqual([]);
  });
});

test('restoring a corrupt directory leaves personal contacts untouched', async () => {
  const { directory, databases, store } = openPhone();
  await store.saveContact(createPersonalContact('Sita'));
  await store.close();
  fs.writeFileSync(path.join(directory, 'directory.db'), 'corrupt'.repeat(1000));
  await (await openDirectory(databases)).close();
  expect(await openPhone(directory).listNames()).toEqual(['Sita']);
});
