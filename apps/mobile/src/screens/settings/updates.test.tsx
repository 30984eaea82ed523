import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { createContact, createDataset } from '../../../test/datasetFixture';
import { createOnlinePhone } from '../../../test/onlinePhone';
import { createPersonalContact } from '../../../test/personalFixture';
import {
  findButton,
  launchApp,
  press,
  queryButton,
  restartApp,
  searchFor,
} from '../../../test/renderApp';

// Far above any bundled version, so that the stored fixture is not replaced at launch.
const OLD_RELEASE = createDataset(
  [createContact({ id: 'Changed Clinic' }), createContact({ id: 'Removed Clinic' })],
  900,
);
const NEW_RELEASE = createDataset(
  [createContact({ id: 'Changed Clinic', phones: ['061-000000'] })],
  901,
);

async function launchOutdatedPhone(options: Parameters<typeof launchApp>[0] = {}) {
  const phone = await createOnlinePhone(OLD_RELEASE, NEW_RELEASE);
  await launchApp({ services: phone.services, dataset: OLD_RELEASE, ...options });
  return phone;
}

async function checkForUpdates() {
  await press('Settings');
  await press('Check for updates');
}

test('acceptance 8: an update raises the version, changes one contact and removes another', async () => {
  await launchOutdatedPhone();
  await checkForUpdates();
  await screen.findByText('Version 901 · just updated');
  await press('Back');
  await searchFor('clinic');
  expect(await findButton(/^Changed Clinic/)).toHaveTextContent(/061-000000/);
  expect(queryButton(/^Removed Clinic/)).toBeNull();
});

test('acceptance 9: a connection that drops mid-sync keeps the old data and shows the failure', async () => {
  const { server } = await launchOutdatedPhone();
  server.setBehavior('cutOff', '/dataset/changes');
  await checkForUpdates();
  await screen.findByText('Version 900 · update failed');
  expect(screen.getByText("Couldn't update, showing saved data")).toBeOnTheScreen();
  await press('Back');
  await searchFor('clinic');
  expect(await findButton(/^Changed Clinic/)).toHaveTextContent(/01-0000000/);
  expect(await findButton(/^Removed Clinic/)).toBeOnTheScreen();
});

test('a manual check while offline says so', async () => {
  await launchApp();
  await checkForUpdates();
  expect(await screen.findByText('No internet connection')).toBeOnTheScreen();
});

test('a check that finds nothing new gives its time', async () => {
  const { services } = await createOnlinePhone(OLD_RELEASE);
  await launchApp({ services, dataset: OLD_RELEASE });
  await checkForUpdates();
  await screen.findByText('Version 900 · up to date');
  expect(screen.getByText(/^Last checked today, \d\d:\d\d$/)).toBeOnTheScreen();
});

test('two taps run one sync', async () => {
  const { server } = await launchOutdatedPhone();
  await press('Settings');
  const checkButton = await findButton('Check for updates');
  fireEvent.press(checkButton);
  fireEvent.press(checkButton);
  await screen.findByText('Version 901 · just updated');
  expect(server.requests).toHaveLength(2);
});

test('the launch check uses mobile data only after Wi-Fi only is turned off', async () => {
  const { server, services } = await launchOutdatedPhone();
  await press('Settings');
  await userEvent.press(
    await screen.findByRole('switch', { name: 'Auto-update on Wi-Fi only', checked: true }),
  );
  expect(server.requests).toEqual([]);
  await restartApp(services);
  expect(await screen.findByText(/^Version 901/)).toBeOnTheScreen();
});

test('a launch check that hangs does not delay Home', async () => {
  const { server, services } = await createOnlinePhone(OLD_RELEASE, NEW_RELEASE);
  server.setBehavior('stalledBody');
  await launchApp({ services, dataset: OLD_RELEASE, settings: { wifiOnlyUpdates: false } });
  await press('Settings');
  expect(await screen.findByText('Version 900 · checking…')).toBeOnTheScreen();
});

test('a failed launch check shows on Home', async () => {
  const { server, services } = await createOnlinePhone(OLD_RELEASE);
  server.setBehavior('serverError');
  await launchApp({ services, dataset: OLD_RELEASE, settings: { wifiOnlyUpdates: false } });
  expect(await screen.findByText("Couldn't update, showing saved data")).toBeOnTheScreen();
});

test('an update leaves personal contacts untouched', async () => {
  const { services } = await launchOutdatedPhone({ contacts: [createPersonalContact('Aama')] });
  await checkForUpdates();
  await screen.findByText('Version 901 · just updated');
  await restartApp(services);
  expect(await findButton('Call Aama, 9 8 0 0 0 0 0 0 0 0')).toBeOnTheScreen();
});
