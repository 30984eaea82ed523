import { setStringAsync } from 'expo-clipboard';
import { Linking, Share } from 'react-native';

import { externalApps } from './externalApps';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

test('hands a URL to the system', async () => {
  await externalApps.openUrl('https://example.org');
  expect(Linking.openURL).toHaveBeenCalledWith('https://example.org');
});

test('rejects when no app handles the URL', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No Activity found'));
  await expect(externalApps.openUrl('mailto:a@example.org')).rejects.toThrow('No Activity found');
});

test("opens the app's page in the system settings", async () => {
  await externalApps.openSystemSettings();
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('shares text as the message, the only field that both platforms send', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await externalApps.shareText('Police: 100');
  expect(share).toHaveBeenCalledWith({ message: 'Police: 100' });
});

test('copies text to the clipboard', async () => {
  await externalApps.copyText('100');
  expect(setStringAsync).toHaveBeenCalledWith('100');
});
