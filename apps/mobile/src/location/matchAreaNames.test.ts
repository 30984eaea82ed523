import { readSnapshot } from '../../scripts/directoryFile';
import { openBundledDirectory } from '../../test/directoryDatabase';
import type { Area } from '../directory/types';
import { matchAreaNames } from './matchAreaNames';
import type { GeocodedNames } from './types';

const POKHARA = { provinceId: '4', districtId: '405', palikaId: '40504' };
const database = openBundledDirectory();

function matchNames(names: Partial<GeocodedNames>, gridArea: Area = {}) {
  const emptyNames = { region: null, subregion: null, city: null, district: null };
  return matchAreaNames(database, { ...emptyNames, ...names }, gridArea);
}

test.each([
  ['plain names', 'Gandaki', 'Kaski', 'Pokhara'],
  ['area types', 'Gandaki Province', 'Kaski District', 'Pokhara Metropolitan City'],
  ['Nepali names', 'गण्डकी प्रदेश', 'कास्की जिल्ला', 'पोखरा महानगरपालिका'],
  ['romanised area types', 'Gandaki Pradesh', 'Kaski Jilla', 'Pokhara Mahanagarpalika'],
  ['other case and diacritics', 'GANDAKI', 'kāskī', 'Pokharā'],
  ['aliases', 'Province 4', 'Kaski', 'Pokhara Lekhnath'],
  ['a ward number', 'Gandaki', 'Kaski', 'Pokhara-6'],
  ['a locality', 'Gandaki', 'Kaski', 'Sarangkot'],
  ['an abolished region', 'Western Development Region', 'Kaski', 'Pokhara'],
])('matches %s', async (_description, region, subregion, city) => {
  expect(await matchNames({ region, subregion, city })).toEqual(POKHARA);
});

test.each([
  ['Kaski', '40503'],
  ['Myagdi', '40401'],
])('matches the Annapurna of %s only inside that district', async (subregion, palikaId) => {
  expect(await matchNames({ subregion, city: 'Annapurna' })).toMatchObject({ palikaId });
});

test('matches no palika without a district', async () => {
  expect(await matchNames({ region: 'Gandaki', city: 'Pokhara' })).toEqual({ provinceId: '4' });
});

test("uses the grid's district when the names have none", async () => {
  expect(await matchNames({ city: 'Pokhara' }, { districtId: '405' })).toEqual(POKHARA);
});

test('prefers the neighbourhood to the city', async () => {
  const area = await matchNames({ subregion: 'Kathmandu', city: 'Kathmandu', district: 'Tokha' });

  expect(area.palikaId).toBe('30605');
});

test('does not match a district of another province', async () => {
  const names = { region: 'Gandaki', subregion: 'Nawalparasi' };

  expect(await matchNames(names, { districtId: '408' })).toMatchObject({ districtId: '408' });
});

test.each(['Unknown Village', 'Municipality', '', '33700'])(
  'fills only the district for the city %j',
  async (city) => {
    expect(await matchNames({ subregion: 'Kaski', city })).toEqual({
      provinceId: '4',
      districtId: '405',
    });
  },
);

test('never matches the name of a palika to another palika', async () => {
  const mismatchedNames: string[] = [];
  for (const { id, districtId, name, nameNe } of readSnapshot().palikas) {
    for (const city of [`${name} Municipality`, nameNe]) {
      const { palikaId } = await matchNames({ city }, { districtId });
      if (palikaId !== id) mismatchedNames.push(`${city} ${palikaId}`);
    }
  }

  expect(mismatchedNames).toEqual([]);
});
