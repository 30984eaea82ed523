import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen, userEvent } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import fs from 'node:fs';
import path from 'node:path';
import { Linking } from 'react-native';

import { App } from '../../App';
import { Paths, setAppContainer } from '../../test/nativeModules/expoFileSystem';
import { closeAllConnections } from '../../test/nativeModules/expoSqlite';
import { createTemporaryDirectory } from '../../test/temporaryDirectory';
import { createDeviceServices } from './createDeviceServices';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-asset', () => jest.requireActual('../../test/nativeModules/expoAsset'));
jest.mock('expo-file-system', () => jest.requireActual('../../test/nativeModules/expoFileSystem'));
jest.mock('expo-sqlite', () => jest.requireActual('../../test/nativeModules/expoSqlite'));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));
jest.mock('expo-network', () => ({
  ...jest.requireActual('expo-network'),
  getNetworkStateAsync: async () => ({
    type: 'NONE',
    isConnected: false,
    isInternetReachable: false,
  }),
}));

const WAIT_OPTIONS = { timeout: 30_000 };

beforeEach(async () => {
  jest.clearAllMocks();
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  setAppContainer(createTemporaryDirectory());
  await AsyncStorage.clear();
});
afterAll(closeAllConnections);

/** Launches the app in airplane mode and waits for a tile that only `directory.db` can supply. */
async function launchToHome() {
  render(<App services={createDeviceServices()} />);
  await userEvent.press(await screen.findByRole('button', { name: 'I understand' }, WAIT_OPTIONS));
  await screen.findByRole('button', { name: /^Call .*, 1 0 9 8$/ }, WAIT_OPTIONS);
}

test('dials the police on a first launch in airplane mode', async () => {
  await launchToHome();
  await userEvent.press(screen.getByRole('button', { name: 'Call Police, 1 0 0' }));
  expect(Linking.openURL).toHaveBeenCalledWith('tel:100');
});

test('hides the splash screen', async () => {
  await launchToHome();
  expect(SplashScreen.hide).toHaveBeenCalled();
});

test('replaces a corrupt directory.db at launch', async () => {
  const filePath = path.join(Paths.document.path, 'SQLite/directory.db');
  fs.mkdirSync(path.dirname(filePath));
  fs.writeFileSync(filePath, 'corrupt'.repeat(1000));
  await launchToHome();
  expect(fs.readFileSync(filePath, 'latin1').slice(0, 15)).toBe('SQLite format 3');
});
