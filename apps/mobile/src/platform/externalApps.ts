import * as Clipboard from 'expo-clipboard';
import * as Linking from 'expo-linking';
import { Share } from 'react-native';

import type { ExternalApps } from './services';

export const externalApps: ExternalApps = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openSystemSettings: () => Linking.openSettings(),
  async shareText(text) {
    await Share.share({ message: text });
  },
  async copyText(text) {
    await Clipboard.setStringAsync(text);
  },
};
