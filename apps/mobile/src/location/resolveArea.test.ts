import { openBundledDirectory } from '../../test/directoryDatabase';
import { createFakeGeocoder } from '../../test/fakeGeocoder';
import type { Area } from '../directory/types';
import { resolveArea } from './resolveArea';
import type { AreaLimitation } from './resolveArea';
import type { Coordinates } from './types';

const LAKESIDE = { latitude: 28.2096, longitude: 83.9591 };
const CENTRAL_TOKHA = { latitude: 27.77, longitude: 85.329 };
const CHITWAN_NATIONAL_PARK = { latitude: 27.5, longitude: 84.35 };
const TOKHA_BESIDE_KATHMANDU = { latitude: 27.7365, longitude: 85.3211 };
const TOKHA_BESIDE_BUDHANILKANTHA = { latitude: 27.7611, longitude: 85.3355 };
const KATHMANDU_BESIDE_TOKHA = { latitude: 27.7355, longitude: 85.3211 };
const SURYABINAYAK_BESIDE_BHAKTAPUR = { latitude: 27.6655, longitude: 85.4291 };
const ANNAPURNA_BESIDE_POKHARA = { latitude: 28.2595, longitude: 83.8811 };
const BIRGUNJ_BESIDE_INDIA = { latitude: 26.9885, longitude: 84.8611 };
const ONE_CELL_SOUTH_OF_BIRGUNJ = { latitude: 26.9875, longitude: 84.8611 };
const RAXAUL_INDIA = { latitude: 26.98, longitude: 84.8511 };

const POKHARA = { provinceId: '4', districtId: '405', palikaId: '40504' };
const TOKHA = { provinceId: '3', districtId: '306', palikaId: '30605' };

const bundledDatabase = openBundledDirectory();

function resolvePoint(
  coordinates: Coordinates,
  {
    accuracyMeters = 10 as number | null,
    geocoder = createFakeGeocoder(),
    isOnline = true,
    database = bundledDatabase,
  } = {},
) {
  const network = { getState: async () => ({ isOnline, isWifi: false }) };
  return resolveArea({ database, geocoder, network }, { ...coordinates, accuracyMeters });
}

function createResolution(area: Area, limitation: AreaLimitation = null, isOffline = false) {
  return { status: 'resolved', area, limitation, isOffline };
}

afterEach(() => jest.useRealTimers());

describe('a precise position', () => {
  test('fills every level', async () => {
    const geocoder = createFakeGeocoder({ subregion: 'Kaski', city: 'Pokhara' });

    expect(await resolvePoint(LAKESIDE, { geocoder })).toEqual(createResolution(POKHARA));
  });

  test('offline, fills every level without the geocoder', async () => {
    const geocoder = createFakeGeocoder();

    const resolution = await resolvePoint(LAKESIDE, { geocoder, isOnline: false });

    expect(resolution).toEqual(createResolution(POKHARA, null, true));
    expect(geocoder.requests).toEqual([]);
  });

  test.each([10, 100, null])(
    'with accuracy %j on a border gives its palika',
    async (accuracyMeters) => {
      expect(await resolvePoint(TOKHA_BESIDE_KATHMANDU, { accuracyMeters })).toEqual(
        createResolution(TOKHA),
      );
    },
  );

  test.each([BIRGUNJ_BESIDE_INDIA, ONE_CELL_SOUTH_OF_BIRGUNJ])(
    "on the grid's national border gives the palika: %j",
    async (coordinates) => {
      expect(await resolvePoint(coordinates)).toMatchObject({ area: { palikaId: '20807' } });
    },
  );

  test('in a protected area fills the district', async () => {
    expect(await resolvePoint(CHITWAN_NATIONAL_PARK)).toEqual(
      createResolution({ provinceId: '3', districtId: '313' }, 'protectedArea'),
    );
  });

  test.each([
    RAXAUL_INDIA,
    { latitude: 0, longitude: 0 },
    { latitude: 90, longitude: 85 },
    { latitude: -33.9, longitude: -180 },
  ])('outside Nepal fills nothing and is not geocoded: %j', async (coordinates) => {
    const geocoder = createFakeGeocoder({ subregion: 'Parsa', city: 'Birgunj' });

    expect(await resolvePoint(coordinates, { geocoder })).toEqual({ status: 'outsideNepal' });
    expect(geocoder.requests).toEqual([]);
  });
});

describe('an approximate position', () => {
  test('fills the palika when the whole circle is in it', async () => {
    expect(await resolvePoint(LAKESIDE, { accuracyMeters: 3_000 })).toEqual(
      createResolution(POKHARA),
    );
  });

  test.each([
    [300, TOKHA_BESIDE_KATHMANDU, { provinceId: '3', districtId: '306' }],
    [3_000, CENTRAL_TOKHA, { provinceId: '3', districtId: '306' }],
    [3_000, CHITWAN_NATIONAL_PARK, { provinceId: '3', districtId: '313' }],
    [8_000, CENTRAL_TOKHA, { provinceId: '3' }],
    [500, BIRGUNJ_BESIDE_INDIA, {}],
    [3_000, RAXAUL_INDIA, {}],
    [Infinity, LAKESIDE, {}],
  ])('of %d m at %j fills only %j', async (accuracyMeters, coordinates, expectedArea) => {
    expect(await resolvePoint(coordinates, { accuracyMeters })).toEqual(
      createResolution(expectedArea, 'approximatePosition'),
    );
  });

  test('is not narrowed by a geocoded name', async () => {
    const geocoder = createFakeGeocoder({ subregion: 'Kathmandu', city: 'Tokha' });

    expect(await resolvePoint(CENTRAL_TOKHA, { accuracyMeters: 3_000, geocoder })).toEqual(
      createResolution({ provinceId: '3', districtId: '306' }, 'approximatePosition'),
    );
  });
});

describe('a geocoded name', () => {
  test.each([
    ['Budhanilkantha', TOKHA_BESIDE_BUDHANILKANTHA, '30604'],
    ['Tokha', KATHMANDU_BESIDE_TOKHA, '30605'],
  ])('decides a border cell for %s', async (city, coordinates, palikaId) => {
    const geocoder = createFakeGeocoder({ city });

    expect(await resolvePoint(coordinates, { geocoder })).toMatchObject({ area: { palikaId } });
  });

  test.each([
    ['Kathmandu', CENTRAL_TOKHA, '30605'],
    ['Kathmandu', TOKHA_BESIDE_KATHMANDU, '30605'],
    ['Pokhara', ANNAPURNA_BESIDE_POKHARA, '40503'],
    ['Bhaktapur', SURYABINAYAK_BESIDE_BHAKTAPUR, '30704'],
  ])('of the city %s does not replace its neighbour at %j', async (city, coordinates, palikaId) => {
    const geocoder = createFakeGeocoder({ city });

    expect(await resolvePoint(coordinates, { geocoder })).toMatchObject({ area: { palikaId } });
  });

  test.each([
    { subregion: 'Kathmandu', city: 'Kirtipur' },
    { region: 'Gandaki', subregion: 'Kaski', city: 'Annapurna' },
    { region: 'Bihar', city: 'Patna' },
  ])('far from the point is overruled: %j', async (names) => {
    expect(await resolvePoint(CENTRAL_TOKHA, { geocoder: createFakeGeocoder(names) })).toEqual(
      createResolution(TOKHA),
    );
  });

  test('gives no palika deep inside a protected area', async () => {
    const geocoder = createFakeGeocoder({ subregion: 'Chitwan', city: 'Bharatpur' });

    expect(await resolvePoint(CHITWAN_NATIONAL_PARK, { geocoder })).toMatchObject({
      limitation: 'protectedArea',
    });
  });
});

describe('the grid answers alone', () => {
  test('when the geocoder rejects', async () => {
    const geocoder = createFakeGeocoder('reject');

    expect(await resolvePoint(LAKESIDE, { geocoder })).toEqual(createResolution(POKHARA));
  });

  test('when the geocoder hangs for 3 seconds', async () => {
    jest.useFakeTimers();
    const resolution = resolvePoint(LAKESIDE, { geocoder: createFakeGeocoder('hang') });

    await jest.advanceTimersByTimeAsync(3_000);

    expect(await resolution).toEqual(createResolution(POKHARA));
  });
});

describe("after a sync has removed the grid's palika", () => {
  async function openDirectoryWithoutTokha() {
    const database = openBundledDirectory();
    await database.run('DELETE FROM palikas WHERE id = ?', [TOKHA.palikaId]);
    return database;
  }

  test('only the district is filled', async () => {
    const database = await openDirectoryWithoutTokha();

    expect(await resolvePoint(CENTRAL_TOKHA, { database })).toEqual(
      createResolution({ provinceId: '3', districtId: '306' }, 'unmatchedName'),
    );
  });

  test('the name of an adjoining palika fills the level', async () => {
    const database = await openDirectoryWithoutTokha();
    const geocoder = createFakeGeocoder({ city: 'Kathmandu' });

    expect(await resolvePoint(TOKHA_BESIDE_KATHMANDU, { database, geocoder })).toEqual(
      createResolution({ ...TOKHA, palikaId: '30608' }),
    );
  });
});
