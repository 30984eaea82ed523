export type NetworkState = { isOnline: boolean; isWifi: boolean };

export interface Network {
  getState(): Promise<NetworkState>;
}
