import type { Coordinates, GeocodedNames, Geocoder } from '../src/location/types';

export type FakeGeocoder = Geocoder & { requests: Coordinates[] };

/** Answers every request with the same names; with null, as if it knew no address; or not at all. */
export function createFakeGeocoder(
  answer: Partial<GeocodedNames> | null | 'reject' | 'hang' = null,
): FakeGeocoder {
  const requests: Coordinates[] = [];
  return {
    requests,
    async reverseGeocode(coordinates) {
      requests.push(coordinates);
      if (answer === 'reject') throw new Error('the geocoder is unavailable');
      if (answer === 'hang') return new Promise(() => {});
      return answer && { region: null, subregion: null, city: null, district: null, ...answer };
    },
  };
}
