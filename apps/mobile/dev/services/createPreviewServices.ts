import appConfig from '../../app.json';
import type { Services } from '../../src/platform/services';
import { getStorageKey, readControl, readSampleLocation, type OutputName } from '../controls';
import { getFontScale } from '../textScale';
import { databases } from './databases';
import { photos } from './photos';

const DEFAULT_API_URL = process.env.EXPO_PUBLIC_API_URL || `http://${location.hostname}:8080`;

async function recordOutput(name: OutputName, value: string): Promise<void> {
  localStorage.setItem(getStorageKey(name), value);
}

export function createPreviewServices(): Services {
  return {
    apiUrl: localStorage.getItem(getStorageKey('apiUrl')) ?? DEFAULT_API_URL,
    databases,
    photos,
    settingsStore: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
    },
    dialer: {
      async dial(dialString) {
        if (readControl('calls') === 'unavailable') return 'unavailable';
        await recordOutput('dialled', dialString);
        return 'opened';
      },
    },
    externalApps: {
      openUrl: (url) => recordOutput('opened', url),
      openSystemSettings: () => recordOutput('opened', "The phone's settings"),
      shareText: (text) => recordOutput('shared', text),
      copyText: (text) => recordOutput('copied', text),
    },
    position: {
      requestPermission: async () => readControl('locationPermission'),
      async getPosition() {
        const { position } = readSampleLocation();
        if (position === 'failure') throw new Error('the "No fix" position is set');
        return position === 'pending' ? new Promise(() => {}) : position;
      },
    },
    geocoder: {
      async reverseGeocode() {
        const { names } = readSampleLocation();
        return names
          ? { region: null, subregion: null, city: null, district: null, ...names }
          : null;
      },
    },
    network: {
      async getState() {
        const network = readControl('network');
        return { isOnline: network !== 'offline', isWifi: network === 'wifi' };
      },
    },
    device: {
      appVersion: appConfig.expo.version,
      getLanguageCodes: () => navigator.languages.map((tag) => new Intl.Locale(tag).language),
      getFontScale,
      createUuid() {
        if (readControl('fault') === 'render')
          throw new Error('the "contact form crashes" fault is set');
        return crypto.randomUUID();
      },
      // A browser has no splash screen.
      hideSplashScreen() {},
    },
  };
}
