import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import type { Dialer } from './services';

/**
 * iOS rejects `openURL` with the same error when the user declines its call prompt and when the
 * device has no phone app. `canOpenURL` separates the two. Android shows no prompt.
 */
async function isCallPromptAvailable(url: string): Promise<boolean> {
  if (Platform.OS !== 'ios') return false;
  // It rejects in a host app, such as Expo Go, whose Info.plist may not list the `tel` scheme.
  return Linking.canOpenURL(url).catch(() => false);
}

export const dialer: Dialer = {
  async dial(dialString) {
    const url = `tel:${dialString}`;
    try {
      // Never check `canOpenURL` first: it is false on Android 11 and later although dialing works.
      // Despite its type, `openURL` resolves to false in the iOS Simulator.
      const isOpened: boolean = await Linking.openURL(url);
      return isOpened ? 'opened' : 'unavailable';
    } catch {
      return (await isCallPromptAvailable(url)) ? 'cancelled' : 'unavailable';
    }
  },
};
