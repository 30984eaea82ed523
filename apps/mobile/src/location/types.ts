export type Coordinates = { latitude: number; longitude: number };

export type Position = Coordinates & {
  /** The radius of uncertainty, or null when the platform reports none. */
  accuracyMeters: number | null;
};

/** `blocked` means that the system no longer shows its prompt, so only its settings can grant. */
export type PermissionResult = 'granted' | 'denied' | 'blocked';

export interface PositionProvider {
  requestPermission(): Promise<PermissionResult>;
  /** Has no timeout of its own. Rejects when location services are off. */
  getPosition(): Promise<Position>;
}

export type GeocodedNames = {
  region: string | null;
  subregion: string | null;
  city: string | null;
  /** A neighbourhood, not one of Nepal's districts. */
  district: string | null;
};

export interface Geocoder {
  /** Has no timeout of its own. Resolves to null when the platform knows no address there. */
  reverseGeocode(coordinates: Coordinates): Promise<GeocodedNames | null>;
}
