import { createContact, createDataset, POKHARA } from '../../test/datasetFixture';
import { openBundledDirectory, openFixtureDirectory } from '../../test/directoryDatabase';
import { REAL_DATASET } from '../../test/realData';
import { getAreaPath, listDistricts, listPalikas, listProvinces, toArea } from './areas';
import { listCategories } from './categories';
import { countContacts, listContacts } from './contacts';
import { listSources } from './sources';
import type { ContactFilter } from './types';

const PAGE_SIZE = 30;

const database = openBundledDirectory();
afterAll(() => database.close());

/** Every list of categories that Browse can open, with the count on the row that opens it. */
async function listBrowsableAreas() {
  const nationwide = { isNationwide: true };
  const areas: { filter: ContactFilter; contactCount: number }[] = [
    { filter: nationwide, contactCount: await countContacts(database, nationwide) },
  ];
  for (const { id: provinceId, contactCount } of await listProvinces(database)) {
    areas.push({ filter: { provinceId }, contactCount });
    for (const district of await listDistricts(database, provinceId)) {
      const filter = { provinceId, districtId: district.id };
      areas.push({ filter, contactCount: district.contactCount });
      for (const palika of await listPalikas(database, district.id)) {
        areas.push({
          filter: { ...filter, palikaId: palika.id },
          contactCount: palika.contactCount,
        });
      }
    }
  }
  return areas;
}

/** Opens each category of an area and pages through as many contacts as its tile counts. */
async function listAreaContactIds(filter: ContactFilter) {
  const ids: string[] = [];
  for (const { id: categoryId, contactCount } of await listCategories(database, filter)) {
    for (let offset = 0; offset < contactCount; offset += PAGE_SIZE) {
      const page = await listContacts(
        database,
        { ...filter, categoryId },
        { limit: PAGE_SIZE, offset },
      );
      ids.push(...page.map(({ id }) => id));
    }
  }
  return ids;
}

test('walking Browse over the real data reaches every contact', async () => {
  const reachedIds = new Set<string>();
  for (const { filter } of await listBrowsableAreas()) {
    for (const id of await listAreaContactIds(filter)) reachedIds.add(id);
  }
  expect([...reachedIds].sort()).toEqual(REAL_DATASET.contacts.map(({ id }) => id).sort());
});

test("each area's count is the number of distinct contacts behind it", async () => {
  for (const { filter, contactCount } of await listBrowsableAreas()) {
    const ids = await listAreaContactIds(filter);
    expect([filter, ids.length, new Set(ids).size]).toEqual([filter, contactCount, contactCount]);
  }
});

test('Nationwide and the provinces add up to the whole directory', async () => {
  const topAreas = (await listBrowsableAreas()).filter(({ filter }) => !filter.districtId);
  expect(topAreas.reduce((sum, { contactCount }) => sum + contactCount, 0)).toBe(
    REAL_DATASET.meta.contactCount,
  );
});

test('a palika id alone resolves to its district and province', async () => {
  expect(toArea(await getAreaPath(database, { palikaId: POKHARA.palikaId }))).toEqual(POKHARA);
});

test('a list puts lower priorities first and outdated contacts last', async () => {
  const fixture = await openFixtureDirectory(
    createDataset([
      createContact({ id: 'A outdated', priority: 100, verificationStatus: 'outdated' }),
      createContact({ id: 'B general' }),
      createContact({ id: 'C main', priority: 100 }),
    ]),
  );
  const contacts = await listContacts(fixture, { categoryId: 'hospital' }, { limit: 9, offset: 0 });
  expect(contacts.map(({ id }) => id)).toEqual(['C main', 'B general', 'A outdated']);
});

test('the source index is complete, with official indexes first', async () => {
  const flags = (await listSources(database)).map(({ isOfficialIndex }) => isOfficialIndex);
  expect(flags).toEqual(
    REAL_DATASET.sources
      .map(({ isOfficialIndex }) => isOfficialIndex)
      .sort()
      .reverse(),
  );
});
