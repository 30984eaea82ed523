import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';

import { device, keepSplashScreenVisible } from './device';

jest.mock('expo-constants', () => ({ expoConfig: { version: '2.3.4' } }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

test('reports the version of the app config', () => {
  expect(device.appVersion).toBe('2.3.4');
});

test('lists language codes in order and skips a locale without one', () => {
  const locales = [{ languageCode: 'ne' }, { languageCode: null }, { languageCode: 'en' }];
  jest.mocked(getLocales).mockReturnValue(locales as never);
  expect(device.getLanguageCodes()).toEqual(['ne', 'en']);
});

test('keeps the splash screen until it is hidden', () => {
  keepSplashScreenVisible();
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  expect(SplashScreen.hide).not.toHaveBeenCalled();

  device.hideSplashScreen();
  expect(SplashScreen.hide).toHaveBeenCalled();
});
