import { screen } from '@testing-library/react-native';
import fs from 'node:fs';
import path from 'node:path';

import { POKHARA } from '../../../test/datasetFixture';
import { createFakeServices } from '../../../test/fakeServices';
import {
  createDeferred,
  findButton,
  launchApp,
  press,
  queryButton,
  renderApp,
  restartApp,
} from '../../../test/renderApp';
import { saveSettings } from '../../settings/settings';

describe('the first-run notice', () => {
  test('acceptance 1: a fresh install in airplane mode dials the police from Home', async () => {
    const services = createFakeServices();
    renderApp(services);
    await press('I understand');
    await findButton('Call Child Helpline, 1 0 9 8');
    await press('Call Police, 1 0 0');
    expect(services.dialer.dial.mock.calls).toEqual([['100']]);
  });

  test('dials before it is accepted', async () => {
    const services = createFakeServices();
    renderApp(services);
    await press('Call Ambulance, 1 0 2');
    expect(services.dialer.dial).toHaveBeenCalledWith('102');
  });

  test('is shown only once', async () => {
    const services = createFakeServices();
    renderApp(services);
    await press('I understand');
    await restartApp(services);
    expect(queryButton('I understand')).toBeNull();
  });

  test("follows the phone's language", async () => {
    const services = createFakeServices();
    services.device.getLanguageCodes.mockReturnValue(['hi', 'ne', 'en']);
    renderApp(services);
    expect(await findButton('मैले बुझेँ')).toBeOnTheScreen();
  });
});

test('a directory that is slow to open does not delay the emergency numbers', async () => {
  const services = createFakeServices();
  const installation = createDeferred<void>();
  services.databases.installBundledDirectory.mockReturnValue(installation.promise);
  renderApp(services);
  await press('Call Police, 1 0 0');
  expect(services.dialer.dial).toHaveBeenCalledWith('100');
  await installation.resolve();
});

test('settings that are slow to load are not overwritten by the defaults', async () => {
  const services = createFakeServices();
  await saveSettings(services.settingsStore, { homeArea: POKHARA });
  const slowRead = createDeferred<string | null>();
  jest.spyOn(services.settingsStore, 'getItem').mockReturnValueOnce(slowRead.promise);
  renderApp(services);
  await press('I understand');
  await restartApp(services);
  expect(await findButton('Change area: Pokhara')).toBeOnTheScreen();
});

describe('a failure', () => {
  // React logs each error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterEach(() => jest.mocked(console.error).mockRestore());

  test('of storage leaves the emergency numbers dialling', async () => {
    const services = createFakeServices();
    services.databases.installBundledDirectory.mockRejectedValue(new Error('disk full'));
    renderApp(services);
    await screen.findByText("Couldn't open the directory");
    await press('Call Fire, 1 0 1');
    expect(services.dialer.dial).toHaveBeenCalledWith('101');
  });

  test('of storage hides the splash screen', async () => {
    const services = createFakeServices();
    services.databases.installBundledDirectory.mockRejectedValue(new Error('disk full'));
    renderApp(services);
    await screen.findByText("Couldn't open the directory");
    expect(services.device.hideSplashScreen).toHaveBeenCalled();
  });

  test('of storage ends when trying again succeeds', async () => {
    const services = createFakeServices();
    services.databases.installBundledDirectory.mockRejectedValueOnce(new Error('disk full'));
    renderApp(services);
    await press('Try again');
    expect(await findButton('I understand')).toBeOnTheScreen();
  });

  test('of rendering leaves the emergency numbers dialling', async () => {
    const services = await launchApp();
    services.device.createUuid.mockImplementation(() => {
      throw new Error('no random source');
    });
    await press('Add someone to call in an emergency');
    await screen.findByText('Something went wrong');
    await press('Call Police, 1 0 0');
    expect(services.dialer.dial).toHaveBeenCalledWith('100');
  });
});

describe('damaged files', () => {
  test('unreadable settings fall back on the defaults', async () => {
    const services = createFakeServices();
    await services.settingsStore.setItem('settings', '{"disclaimer');
    renderApp(services);
    expect(await findButton('I understand')).toBeOnTheScreen();
  });

  test('an unreadable personal.db is reported and leaves Home working', async () => {
    const services = createFakeServices();
    fs.writeFileSync(path.join(services.directory, 'personal.db'), 'corrupt'.repeat(1000));
    renderApp(services);
    await press('I understand');
    await screen.findByText("Couldn't open your contacts");
    expect(await findButton('Call Tourist Police, 1 1 4 4')).toBeOnTheScreen();
  });
});
