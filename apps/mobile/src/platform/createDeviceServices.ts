import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';

import { resolveApiUrl } from '../config';
import { databases } from './databases';
import { device } from './device';
import { dialer } from './dialer';
import { externalApps } from './externalApps';
import { geocoder } from './geocoder';
import { network } from './network';
import { photos } from './photos';
import { position } from './position';
import type { Services } from './services';

/** Opens no file and asks for no permission, so it cannot fail before the first screen. */
export function createDeviceServices(): Services {
  return {
    apiUrl: resolveApiUrl({
      configuredUrl: process.env.EXPO_PUBLIC_API_URL,
      devServerAddress: Constants.expoConfig?.hostUri,
      isDevelopment: __DEV__,
    }),
    databases,
    settingsStore: AsyncStorage,
    dialer,
    externalApps,
    position,
    geocoder,
    network,
    photos,
    device,
  };
}
