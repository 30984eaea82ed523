import * as fc from 'fast-check';

import { ANNAPURNA, createContact, createDataset, POKHARA } from '../../test/datasetFixture';
import { openFixtureDirectory } from '../../test/directoryDatabase';
import { createReleaseHistory } from '../../test/releaseHistory';
import { searchAreas } from '../search/searchAreas';
import { searchContacts } from '../search/searchContacts';
import type { Database } from '../storage/database';
import type { DatasetChanges } from '../sync/apiTypes';
import { applyChanges, ContactCountMismatchError } from './applyChanges';
import { getContact } from './contacts';
import { getDatasetMeta } from './datasetMeta';

const LAKESIDE = createContact({ id: 'lakeside', name: 'Lakeside Clinic', ...POKHARA });

const openDatabases: Database[] = [];

afterEach(() => Promise.all(openDatabases.splice(0).map((database) => database.close())));

async function openDirectory(dataset = createDataset([LAKESIDE])) {
  const database = await openFixtureDirectory(dataset);
  openDatabases.push(database);
  return database;
}

/** What the server sends to an app that has `before`, once `after` is published. */
function diffDatasets(before: DatasetChanges, after: DatasetChanges) {
  const history = createReleaseHistory();
  history.publish(before);
  history.publish(after);
  return history.getChanges(before.meta.publishedAt);
}

function syncTo(database: Database, after: DatasetChanges) {
  return applyChanges(database, diffDatasets(createDataset([LAKESIDE]), after));
}

function search(database: Database, text: string) {
  return searchContacts(database, { text, filter: {}, page: { limit: 500, offset: 0 } });
}

async function findIds(database: Database, text: string) {
  return (await search(database, text)).contacts.map(({ id }) => id);
}

describe('rows', () => {
  it('stores the version of the changes', async () => {
    const database = await openDirectory();
    const after = createDataset([LAKESIDE], 2);

    await syncTo(database, after);

    expect(await getDatasetMeta(database)).toEqual(after.meta);
  });

  it('removes the rows that a whole dataset lacks', async () => {
    const database = await openDirectory();

    await applyChanges(database, createDataset([], 2));

    expect(await getContact(database, 'lakeside')).toBeNull();
  });

  it('writes every batch of a large dataset', async () => {
    const contacts = Array.from({ length: 250 }, (_, index) =>
      createContact({ id: `clinic-${index}`, name: 'Clinic' }),
    );

    const database = await openDirectory(createDataset(contacts));

    expect(await findIds(database, 'clinic')).toHaveLength(250);
  });

  it('rejects changes that do not add up to the contact count', async () => {
    const database = await openDirectory();
    const after = createDataset([LAKESIDE], 2);
    after.meta.contactCount += 1;

    await expect(syncTo(database, after)).rejects.toThrow(ContactCountMismatchError);
  });

  it('rejects a dataset without a national number', async () => {
    const database = await openDirectory();
    const after = createDataset([LAKESIDE], 2);
    after.contacts = after.contacts.map((contact) => ({ ...contact, isNational: false }));

    await expect(syncTo(database, after)).rejects.toThrow('no national contact');
  });

  it('keeps the old rows and index when a reference is broken', async () => {
    const database = await openDirectory();
    const broken = createDataset([{ ...LAKESIDE, name: 'Damside Clinic', palikaId: 'missing' }], 2);

    await expect(applyChanges(database, broken)).rejects.toThrow('missing row of palikas');

    expect(await findIds(database, 'lakeside')).toEqual(['lakeside']);
  });
});

describe('search index', () => {
  it('finds a renamed contact by its new name only', async () => {
    const database = await openDirectory();

    await syncTo(database, createDataset([{ ...LAKESIDE, name: 'Bindabasini Clinic' }], 2));

    expect(await findIds(database, 'bindabasini')).toEqual(['lakeside']);
    expect(await findIds(database, 'lakeside')).toEqual([]);
  });

  it('finds an unchanged contact by a new alias of its category', async () => {
    const database = await openDirectory();
    const after = createDataset([LAKESIDE], 2);
    after.categories[3] = { ...after.categories[3], aliases: ['infirmary'] };

    await syncTo(database, after);

    expect(await findIds(database, 'lakeside infirmary')).toEqual(['lakeside']);
  });

  it('finds an unchanged contact and its palika by a new locality', async () => {
    const database = await openDirectory();
    const after = createDataset([LAKESIDE], 2);
    after.palikas[1].localities = ['Sarangkot'];

    await syncTo(database, after);

    expect(await findIds(database, 'sarangkot')).toEqual(['lakeside']);
    expect(
      await searchAreas(database, { text: 'sarangkot', levels: ['palika'], within: {} }),
    ).toMatchObject([{ area: POKHARA }]);
  });

  it('is the same after any series of changes as when built fresh', async () => {
    const WORDS = ['Fewa', 'Phewa', 'Begnas', 'Sarangkot', 'Rupa Tal', 'फेवा', 'बेगनास'];
    const word = fc.constantFrom(...WORDS);
    const words = fc.subarray(WORDS, { maxLength: 2 });
    const contact = fc.record({
      id: fc.constantFrom(...'abcdef'),
      name: word,
      nameNe: fc.option(word, { nil: undefined }),
      categoryId: fc.constantFrom('hospital', 'police'),
      area: fc.constantFrom(POKHARA, ANNAPURNA, {}),
    });
    const release = fc.record({
      contacts: fc.uniqueArray(contact, { selector: ({ id }) => id }),
      aliases: fc.tuple(words, words, words, words),
    });
    const readState = async (database: Database) => ({
      vocabulary: await database.getAll('SELECT * FROM search_words'),
      phrases: await database.getAll('SELECT * FROM search_phrases'),
      results: await Promise.all(
        [...WORDS, 'begnsa', 'rupatal', 'p', 'hospital fewa'].map((text) => search(database, text)),
      ),
    });

    await fc.assert(
      fc.asyncProperty(fc.array(release, { minLength: 2, maxLength: 4 }), async (releases) => {
        const datasets = releases.map(({ contacts, aliases }, index) => {
          const rows = contacts.map(({ area, ...fields }) => createContact({ ...fields, ...area }));
          const dataset = createDataset(rows, index + 1);
          dataset.provinces[0].aliases = aliases[0];
          dataset.districts[0].aliases = aliases[1];
          dataset.palikas[1].localities = aliases[2];
          dataset.categories[3].aliases = aliases[3];
          return dataset;
        });
        const synced = await openDirectory(datasets[0]);
        for (let index = 1; index < datasets.length; index++) {
          await applyChanges(synced, diffDatasets(datasets[index - 1], datasets[index]));
        }
        const fresh = await openDirectory(datasets[datasets.length - 1]);

        expect(await readState(synced)).toEqual(await readState(fresh));
      }),
      { seed: 2083, numRuns: 25 },
    );
  });
});
