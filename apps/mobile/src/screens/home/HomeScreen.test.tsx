import { screen } from '@testing-library/react-native';

import {
  ANNAPURNA,
  createContact,
  createDataset,
  KASKI,
  POKHARA,
} from '../../../test/datasetFixture';
import { createPersonalContacts } from '../../../test/personalFixture';
import { REAL_DATASET } from '../../../test/realData';
import {
  fill,
  findButton,
  launchApp,
  press,
  queryButton,
  restartApp,
} from '../../../test/renderApp';

const { version } = REAL_DATASET.meta;

describe('the tiles', () => {
  test('are the national contacts, by priority', async () => {
    const contacts = [
      createContact({ id: 'Later', phones: ['1002'], isNational: true, priority: 9 }),
      createContact({ id: 'Earlier', phones: ['1001'], isNational: true, priority: 4 }),
      createContact({ id: 'Not national', priority: 5 }),
    ];
    await launchApp({ dataset: createDataset(contacts, version) });
    const tiles = await screen.findAllByRole('button', { name: /^Call / });
    expect(tiles.map((tile) => tile.props.accessibilityLabel)).toEqual([
      'Call Police, 1 0 0',
      'Call Fire, 1 0 1',
      'Call Ambulance, 1 0 2',
      'Call Earlier, 1 0 0 1',
      'Call Later, 1 0 0 2',
    ]);
  });

  test('draw a category and an icon that this build does not know', async () => {
    const dataset = createDataset(
      [createContact({ id: 'Rescue', categoryId: 'rescue', phones: ['1001'], isNational: true })],
      version,
    );
    dataset.categories.push({ ...dataset.categories[0], id: 'rescue', icon: 'no-such-icon' });
    await launchApp({ dataset });
    expect(await findButton('Call Rescue, 1 0 0 1')).toBeOnTheScreen();
  });

  test('offer the number to copy where the device cannot call', async () => {
    const services = await launchApp();
    services.dialer.dial.mockResolvedValue('unavailable');
    await press('Call Police, 1 0 0');
    await press('Copy number');
    await findButton('Copied');
    expect(services.externalApps.copyText).toHaveBeenCalledWith('100');
  });

  test("show no sheet when the user cancels the system's call prompt", async () => {
    const services = await launchApp();
    services.dialer.dial.mockResolvedValue('cancelled');
    await press('Call Police, 1 0 0');
    expect(queryButton('Copy number')).toBeNull();
  });
});

test('the footer gives the disclaimer, the version and its date', async () => {
  await launchApp({
    dataset: {
      ...createDataset(),
      meta: { version: 900, publishedAt: '2027-03-04T12:00:00Z', contactCount: 3 },
    },
  });
  expect(screen.getByText('Independent directory, not a government service')).toBeOnTheScreen();
  expect(screen.getByText(/^Version 900 · updated [45] Mar 2027$/)).toBeOnTheScreen();
});

test('the language switch is remembered, and numbers keep Latin digits', async () => {
  const services = await launchApp();
  await press('नेपाली');
  await restartApp(services);
  expect(await findButton('प्रहरीलाई फोन गर्नुहोस्, 1 0 0')).toHaveTextContent(/100/);
});

test('only the first four personal contacts are shown', async () => {
  await launchApp({ contacts: createPersonalContacts(5) });
  expect(await screen.findAllByRole('button', { name: /^Call Friend [1-4],/ })).toHaveLength(4);
  expect(queryButton(/^Call Friend 5/)).toBeNull();
});

describe('Your area', () => {
  const dataset = createDataset(
    [
      createContact({ id: 'City Hospital', ...POKHARA }),
      createContact({ id: 'District Ambulance', ...KASKI, categoryId: 'ambulance' }),
    ],
    version,
  );

  test('labels a contact of the palika and one of the district', async () => {
    await launchApp({ dataset, settings: { homeArea: POKHARA } });
    expect(await findButton('City Hospital, Hospital · in Pokhara')).toBeOnTheScreen();
    expect(await findButton('District Ambulance, Ambulance · in Kaski district')).toBeOnTheScreen();
  });

  test('dials a contact in one tap', async () => {
    const services = await launchApp({ dataset, settings: { homeArea: ANNAPURNA } });
    await press(/^Call City Hospital/);
    expect(services.dialer.dial).toHaveBeenCalledWith('010000000');
  });

  test('shows the national number as such where nothing local is left', async () => {
    await launchApp({ dataset, settings: { homeArea: POKHARA } });
    expect(await screen.findByText('Police, national number')).toBeOnTheScreen();
  });

  test('is chosen by the name of a village', async () => {
    await launchApp();
    await press('Choose area');
    await fill('District, palika or village', 'Ghandruk');
    await press('Annapurna, Kaski · includes Ghandruk');
    expect(await findButton('Change area: Annapurna')).toBeOnTheScreen();
  });

  test("outlives clearing Search's filters", async () => {
    const services = await launchApp({ settings: { homeArea: POKHARA, lastUsedFilters: POKHARA } });
    await press('Search contacts');
    await press('Remove filter: Gandaki');
    await restartApp(services);
    expect(await findButton('Change area: Pokhara')).toBeOnTheScreen();
  });
});
