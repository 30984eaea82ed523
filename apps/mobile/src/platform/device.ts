import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { PixelRatio } from 'react-native';

import type { Device } from './services';

/** Must run before the first render. The splash screen then stays until `hideSplashScreen`. */
export function keepSplashScreenVisible(): void {
  void SplashScreen.preventAutoHideAsync();
}

export const device: Device = {
  appVersion: Constants.expoConfig?.version ?? '',
  getLanguageCodes: () => getLocales().flatMap((locale) => locale.languageCode ?? []),
  getFontScale: () => PixelRatio.getFontScale(),
  createUuid: () => randomUUID(),
  hideSplashScreen: () => SplashScreen.hide(),
};
