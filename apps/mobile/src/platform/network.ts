import { getNetworkStateAsync, NetworkStateType } from 'expo-network';

import type { Network } from '../sync/network';

export const network: Network = {
  async getState() {
    const { type, isInternetReachable } = await getNetworkStateAsync();
    return {
      // Android means a connection that the system has validated; iOS means any connection.
      isOnline: isInternetReachable === true,
      isWifi: type === NetworkStateType.WIFI,
    };
  },
};
