import { screen, userEvent } from '@testing-library/react-native';

import { createDataset } from '../../../test/datasetFixture';
import { REAL_DATASET } from '../../../test/realData';
import { findButton, launchApp, press } from '../../../test/renderApp';

test.each([
  [
    'Official Sources',
    `The directory is compiled from these ${REAL_DATASET.sources.length} public sources`,
  ],
  ['Privacy Policy', 'Guhar collects nothing about you'],
  ['Terms of Use', 'By using it you accept these terms'],
  ['About', 'No number was test-called'],
  ['Disclaimer', 'It does not represent or act for any government body'],
])('acceptance 11: %s renders offline', async (title, expectedText) => {
  await launchApp();
  await press('Settings');
  await press(title);
  expect(await screen.findByText(new RegExp(expectedText))).toBeOnTheScreen();
});

test('About shows the app and dataset versions', async () => {
  await launchApp({ dataset: createDataset([], 900) });
  await press('Settings');
  await press('About');
  expect(await screen.findByText('9.8.7')).toBeOnTheScreen();
  expect(screen.getByText('900')).toBeOnTheScreen();
});

test("Official Sources gives a source's type, contact count, licence and link", async () => {
  const dataset = createDataset([], 900);
  Object.assign(dataset.sources[0], { url: 'https://example.org/list', license: 'CC BY 4.0' });
  const services = await launchApp({ dataset });
  await press('Settings');
  await press('Official Sources');
  await userEvent.press(await screen.findByRole('link', { name: 'Open source: Fixture source' }));
  expect(screen.getByText('Other · 3 contacts')).toBeOnTheScreen();
  expect(screen.getByText('Licence: CC BY 4.0')).toBeOnTheScreen();
  expect(services.externalApps.openUrl).toHaveBeenCalledWith('https://example.org/list');
});

test('the language switch changes the documents', async () => {
  await launchApp();
  await press('Settings');
  await userEvent.press(await screen.findByRole('radio', { name: 'नेपाली' }));
  expect(await findButton('गोपनीयता नीति')).toBeOnTheScreen();
});

test('a setting that cannot be stored is reported', async () => {
  const services = await launchApp();
  jest.spyOn(services.settingsStore, 'setItem').mockRejectedValue(new Error('disk full'));
  await press('Settings');
  await userEvent.press(await screen.findByRole('switch'));
  expect(await screen.findByText("Couldn't save that choice for next time")).toBeOnTheScreen();
});
