import { reverseGeocodeAsync } from 'expo-location';

import { geocoder } from './geocoder';

jest.mock('expo-location', () => ({ reverseGeocodeAsync: jest.fn() }));

const POKHARA = { latitude: 28.2, longitude: 83.98 };

test('returns the area names of the first address and drops its street', async () => {
  const names = { region: 'Gandaki', subregion: 'Kaski', city: 'Pokhara', district: null };
  const addresses = [{ ...names, street: 'Lakeside Road' }, { city: 'Lekhnath' }];
  jest.mocked(reverseGeocodeAsync).mockResolvedValue(addresses as never);
  expect(await geocoder.reverseGeocode(POKHARA)).toEqual(names);
});

test('resolves to null when the platform knows no address', async () => {
  jest.mocked(reverseGeocodeAsync).mockResolvedValue([]);
  expect(await geocoder.reverseGeocode(POKHARA)).toBeNull();
});

test('rejects when the platform geocoder fails', async () => {
  jest.mocked(reverseGeocodeAsync).mockRejectedValue(new Error('grpc failed'));
  await expect(geocoder.reverseGeocode(POKHARA)).rejects.toThrow('grpc failed');
});
