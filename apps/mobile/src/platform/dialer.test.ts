import { Linking, Platform } from 'react-native';

import { dialer } from './dialer';

const openURL = jest.mocked(Linking.openURL);
const canOpenURL = jest.mocked(Linking.canOpenURL);

beforeEach(() => {
  openURL.mockReset().mockResolvedValue(true);
  canOpenURL.mockReset().mockResolvedValue(false);
});

test.each(['100', '+9779800000000'])('opens the dialer with %s unchanged', async (dialString) => {
  await dialer.dial(dialString);
  expect(openURL).toHaveBeenCalledWith(`tel:${dialString}`);
});

test('dials although canOpenURL is false, as on Android 11 and later', async () => {
  expect(await dialer.dial('100')).toBe('opened');
});

test('is unavailable when no app handles the tel scheme', async () => {
  openURL.mockRejectedValue(new Error('Unable to open URL: tel:100'));
  expect(await dialer.dial('100')).toBe('unavailable');
});

test('is unavailable when openURL resolves to false, as in the iOS Simulator', async () => {
  openURL.mockResolvedValue(false);
  expect(await dialer.dial('100')).toBe('unavailable');
});

test('is unavailable when canOpenURL also rejects', async () => {
  openURL.mockRejectedValue(new Error('Unable to open URL: tel:100'));
  canOpenURL.mockRejectedValue(new Error('Add tel to LSApplicationQueriesSchemes'));
  expect(await dialer.dial('100')).toBe('unavailable');
});

test('treats a rejection on a device with a phone app as a cancellation only on iOS', async () => {
  openURL.mockRejectedValue(new Error('Unable to open URL: tel:100'));
  canOpenURL.mockResolvedValue(true);
  expect(await dialer.dial('100')).toBe(Platform.OS === 'ios' ? 'cancelled' : 'unavailable');
});
