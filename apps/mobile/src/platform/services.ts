import type { Geocoder, PositionProvider } from '../location/types';
import type { PhotoStore } from '../personal/photoStore';
import type { Databases } from '../storage/database';
import type { KeyValueStore } from '../storage/keyValueStore';
import type { Network } from '../sync/network';

export interface Dialer {
  /**
   * Opens the dialer with `dialString`, exactly as given. Resolves to `unavailable` when the device
   * cannot place calls, and to `cancelled` when the user declines the system's prompt.
   */
  dial(dialString: string): Promise<'opened' | 'cancelled' | 'unavailable'>;
}

export interface ExternalApps {
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  shareText(text: string): Promise<void>;
  copyText(text: string): Promise<void>;
}

export interface Device {
  appVersion: string;
  /** The user's preferred languages as ISO 639 codes, most preferred first. */
  getLanguageCodes(): string[];
  getFontScale(): number;
  createUuid(): string;
  hideSplashScreen(): void;
}

/** Everything that the app needs from outside JavaScript. The entry point hands it to `App`. */
export type Services = {
  /** The dataset server's base URL, without a trailing slash. */
  apiUrl: string;
  databases: Databases;
  settingsStore: KeyValueStore;
  dialer: Dialer;
  externalApps: ExternalApps;
  position: PositionProvider;
  geocoder: Geocoder;
  network: Network;
  photos: PhotoStore;
  device: Device;
};
