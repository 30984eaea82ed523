import { getNetworkStateAsync, NetworkStateType } from 'expo-network';

import { network } from './network';

jest.mock('expo-network', () => ({
  ...jest.requireActual('expo-network'),
  getNetworkStateAsync: jest.fn(),
}));

const { WIFI, CELLULAR, NONE } = NetworkStateType;

test.each([
  ['Wi-Fi', WIFI, true, { isOnline: true, isWifi: true }],
  ['mobile data', CELLULAR, true, { isOnline: true, isWifi: false }],
  ['a captive portal', WIFI, false, { isOnline: false, isWifi: true }],
  ['airplane mode', NONE, false, { isOnline: false, isWifi: false }],
])('reports the state of %s', async (_name, type, isInternetReachable, expected) => {
  const state = { type, isConnected: type !== NONE, isInternetReachable };
  jest.mocked(getNetworkStateAsync).mockResolvedValue(state);
  expect(await network.getState()).toEqual(expected);
});
