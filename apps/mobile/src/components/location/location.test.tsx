import { screen } from '@testing-library/react-native';

import { POKHARA_POSITION } from '../../../test/fakeServices';
import { createDeferred, findButton, launchApp, press, queryButton } from '../../../test/renderApp';
import type { Position } from '../../location/types';

async function openBrowse() {
  const services = await launchApp();
  await press('Browse');
  await findButton(/^Gandaki/);
  return services;
}

async function locateAt(position: Position) {
  const services = await openBrowse();
  services.position.getPosition.mockResolvedValue(position);
  await press('Use my location');
  return services;
}

async function startSlowLookup() {
  const services = await openBrowse();
  const position = createDeferred<Position>();
  services.position.getPosition.mockReturnValue(position.promise);
  await press('Use my location');
  return position;
}

test.each(['Browse', 'Search contacts'])(
  'acceptance 10: a denied permission in %s leaves the filters unset',
  async (screenButton) => {
    const services = await launchApp();
    services.position.requestPermission.mockResolvedValue('denied');
    await press(screenButton);
    await press('Use my location');
    expect(await screen.findByText('Location off; choose your area')).toBeOnTheScreen();
    expect(queryButton(/^Province: /)).toBeNull();
  },
);

test('permission is not asked before the tap', async () => {
  const services = await openBrowse();
  expect(services.position.requestPermission).not.toHaveBeenCalled();
});

test("a permission denied for good offers the phone's settings", async () => {
  const services = await openBrowse();
  services.position.requestPermission.mockResolvedValue('blocked');
  await press('Use my location');
  await press('Open settings');
  expect(services.externalApps.openSystemSettings).toHaveBeenCalled();
});

test.each(['Browse', 'Search contacts'])(
  'a lookup in %s fills the three levels',
  async (screenButton) => {
    await launchApp();
    await press(screenButton);
    await press('Use my location');
    await findButton('Palika: Pokhara');
    expect(
      screen.getAllByRole('button', { name: /^(Province: Gandaki|District: Kaski)$/ }),
    ).toHaveLength(2);
  },
);

test("a lookup from Home's area picker sets Your area", async () => {
  await launchApp({ settings: { homeArea: { provinceId: '1' } } });
  await press('Change area: Koshi');
  await press('Use my location');
  expect(await findButton('Change area: Pokhara')).toBeOnTheScreen();
});

test('an offline lookup says that the saved boundaries answered', async () => {
  await locateAt(POKHARA_POSITION);
  expect(await screen.findByText('Location lookup needs internet')).toBeOnTheScreen();
  expect(screen.getByText(/from the saved boundaries/)).toBeOnTheScreen();
});

test('an approximate position fills only the levels that it supports, and says so', async () => {
  await locateAt({ latitude: 27.735, longitude: 85.32, accuracyMeters: 3000 });
  await findButton('District: Kathmandu');
  expect(screen.getByText(/only approximate/)).toBeOnTheScreen();
  expect(queryButton(/^Palika: /)).toBeNull();
});

test('a position outside Nepal fills nothing, and says so', async () => {
  await locateAt({ latitude: 28.6139, longitude: 77.209, accuracyMeters: 10 });
  await screen.findByText('You seem to be outside Nepal');
  expect(queryButton(/^Province: /)).toBeNull();
});

test('a result that arrives after Cancel is ignored', async () => {
  const position = await startSlowLookup();
  await press('Cancel');
  await position.resolve(POKHARA_POSITION);
  expect(queryButton(/^Province: /)).toBeNull();
});

test('a result that arrives after a manual choice in Browse is ignored', async () => {
  const position = await startSlowLookup();
  await press(/^Koshi/);
  await position.resolve(POKHARA_POSITION);
  await press('Back');
  await findButton(/^Nationwide/);
  expect(queryButton(/^Province: /)).toBeNull();
});

test('a result that arrives after a manual choice in Search is ignored', async () => {
  const services = await launchApp();
  const position = createDeferred<Position>();
  services.position.getPosition.mockReturnValue(position.promise);
  await press('Search contacts');
  await press('Use my location');
  await press('Province');
  await press(/^Koshi, /);
  await position.resolve(POKHARA_POSITION);
  expect(await findButton('Province: Koshi')).toBeOnTheScreen();
});

test("the operator's card copies the palika, district and coordinates", async () => {
  const services = await locateAt(POKHARA_POSITION);
  await screen.findByText('Pokhara, Kaski district');
  await press('Copy my location');
  expect(services.externalApps.copyText).toHaveBeenCalledWith(
    'Pokhara, Kaski district\n28.20961, 83.98563\nWithin about 12 m',
  );
});

test("the operator's card is gone when its screen is opened again", async () => {
  await launchApp();
  await press('Search contacts');
  await press('Use my location');
  await screen.findByText('28.20961, 83.98563');
  await press('Back');
  await press('Search contacts');
  await findButton('Palika: Pokhara');
  expect(screen.queryByText('28.20961, 83.98563')).toBeNull();
});
