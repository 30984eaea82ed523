import { reverseGeocodeAsync } from 'expo-location';

import type { Geocoder } from '../location/types';

/** Sends the coordinates to Apple or Google. The names come back in the device's language. */
export const geocoder: Geocoder = {
  async reverseGeocode({ latitude, longitude }) {
    const addresses = await reverseGeocodeAsync({ latitude, longitude });
    if (addresses.length === 0) return null;
    const { region, subregion, city, district } = addresses[0];
    return { region, subregion, city, district };
  },
};
