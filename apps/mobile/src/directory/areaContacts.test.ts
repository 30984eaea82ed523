import { ANNAPURNA, createContact, createDataset, KASKI, POKHARA } from '../../test/datasetFixture';
import { openFixtureDirectory } from '../../test/directoryDatabase';
import type { ContactRecord } from '../sync/apiTypes';
import { findAreaContacts } from './areaContacts';
import type { Area } from './types';

async function findBest(area: Area, ...contacts: (Partial<ContactRecord> & { id: string })[]) {
  const database = await openFixtureDirectory(
    createDataset(contacts.map((fields) => createContact({ ...POKHARA, ...fields }))),
  );
  const matches = await findAreaContacts(database, area);
  await database.close();
  return matches.map(({ contact, level }) => `${contact.id} (${level})`);
}

test('the palika is preferred to a better contact elsewhere in the district', async () => {
  expect(
    await findBest(ANNAPURNA, { id: 'main', priority: 100 }, { id: 'local', ...ANNAPURNA }),
  ).toEqual(['local (palika)']);
});

test('the district answers when the palika has none', async () => {
  expect(await findBest(ANNAPURNA, { id: 'main' })).toEqual(['main (district)']);
});

test('a district without a chosen palika is labelled as the district', async () => {
  expect(await findBest(KASKI, { id: 'main' })).toEqual(['main (district)']);
});

test.each<[string, Partial<ContactRecord>]>([
  ['is outdated', { verificationStatus: 'outdated' }],
  ['has priority 300', { priority: 300 }],
  ['has no phone', { phones: [] }],
])('a contact that %s is left out', async (_name, fields) => {
  expect(await findBest(POKHARA, { id: 'excluded', ...fields })).toEqual([]);
});

test('priority decides before status', async () => {
  expect(
    await findBest(
      POKHARA,
      { id: 'a' },
      { id: 'b', priority: 100, verificationStatus: 'unverified' },
    ),
  ).toEqual(['b (palika)']);
});

test('status decides before name', async () => {
  expect(
    await findBest(POKHARA, { id: 'a', verificationStatus: 'unverified' }, { id: 'b' }),
  ).toEqual(['b (palika)']);
});

test('name decides last', async () => {
  expect(await findBest(POKHARA, { id: 'b' }, { id: 'a' })).toEqual(['a (palika)']);
});
