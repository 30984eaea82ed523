import * as Location from 'expo-location';

import type { PositionProvider } from '../location/types';

export const position: PositionProvider = {
  async requestPermission() {
    // Requesting again would prompt an Android user who chose "Approximate" to upgrade each time.
    if ((await Location.getForegroundPermissionsAsync()).granted) return 'granted';
    const { granted, canAskAgain } = await Location.requestForegroundPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'denied' : 'blocked';
  },

  async getPosition() {
    const isLocationEnabled = await Location.hasServicesEnabledAsync();
    const { coords } = await Location.getCurrentPositionAsync({
      // Lower accuracies use only Wi-Fi and cell towers on Android, which need the internet.
      accuracy: Location.Accuracy.High,
      // Android's dialog turns location on in one tap. With GPS already on it only asks for Google
      // Location Accuracy, and declining that would reject a request that GPS can answer.
      mayShowUserSettingsDialog: !isLocationEnabled,
    });
    return {
      latitude: coords.latitude,
      longitude: coords.longitude,
      // Android reports an unknown accuracy as 0, and iOS as a negative number.
      accuracyMeters: coords.accuracy !== null && coords.accuracy > 0 ? coords.accuracy : null,
    };
  },
};
