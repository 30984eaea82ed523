import { withTimeout } from '../async/withTimeout';
import type { Network, NetworkState } from './network';

const NETWORK_STATE_TIMEOUT_MS = 2_000;

/**
 * Never rejects. An unknown state counts as mobile data, so a request is still attempted but the
 * Wi-Fi-only setting holds.
 */
export async function getNetworkState(network: Network): Promise<NetworkState> {
  try {
    return await withTimeout(network.getState(), NETWORK_STATE_TIMEOUT_MS);
  } catch {
    return { isOnline: true, isWifi: false };
  }
}
