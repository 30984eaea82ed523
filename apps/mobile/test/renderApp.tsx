import {
  act,
  fireEvent,
  render,
  screen,
  userEvent,
  waitFor,
  within,
} from '@testing-library/react-native';
import path from 'node:path';
import { Modal } from 'react-native';

import { App } from '../App';
import { createDirectoryFile } from '../scripts/directoryFile';
import type { PersonalContact } from '../src/personal/personalContact';
import { createPersonalStore } from '../src/personal/personalStore';
import { saveSettings, type Settings } from '../src/settings/settings';
import type { DatasetChanges } from '../src/sync/apiTypes';
import { createFakeServices, type FakeServices } from './fakeServices';

type Options = {
  services?: FakeServices;
  settings?: Partial<Settings>;
  /** Stored as if a sync had brought it. Without it, the app installs the real bundled data. */
  dataset?: DatasetChanges;
  contacts?: PersonalContact[];
};

/** Starts the whole app, with its real navigator and real SQLite, and waits for Home. */
export async function launchApp({
  services = createFakeServices(),
  settings,
  dataset,
  contacts = [],
}: Options = {}) {
  await saveSettings(services.settingsStore, {
    disclaimerAccepted: true,
    ...settings,
  });
  if (dataset) {
    await (
      await createDirectoryFile(path.join(services.directory, 'directory.db'), dataset)
    ).close();
  }
  const store = createPersonalStore(services.databases, {
    ...services.photos,
    listFileNames: async () => [],
  });
  for (const contact of contacts) await store.saveContact(contact);
  await store.close();
  await renderHome(services);
  return services;
}

export function renderApp(services: FakeServices) {
  render(<App services={services} />);
}

async function renderHome(services: FakeServices) {
  renderApp(services);
  await screen.findByText(/^(Version|संस्करण) /);
}

/** Closes the app and starts it again on the same files. */
export async function restartApp(services: FakeServices) {
  screen.unmount();
  await renderHome(services);
}

/** An open sheet covers the screen, as it does on a phone. */
function getTopLayer() {
  const sheet = screen.UNSAFE_queryByType(Modal);
  return sheet ? within(sheet) : screen;
}

export function findButton(name: string | RegExp) {
  return waitFor(() => getTopLayer().getByRole('button', { name }));
}

export function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}

export async function press(name: string | RegExp) {
  await userEvent.press(await findButton(name));
}

export async function fill(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function searchFor(text: string) {
  await press('Search contacts');
  fireEvent.changeText(await screen.findByRole('searchbox'), text);
}

/** A promise that the test resolves, to hold a service's answer back. */
export function createDeferred<Value>() {
  let resolvePromise: (value: Value) => void;
  const promise = new Promise<Value>((resolve) => (resolvePromise = resolve));
  return {
    promise,
    /** Also waits until the app has had time to react to `value`. */
    resolve: (value: Value) =>
      act(async () => {
        resolvePromise(value);
        await new Promise((resolve) => setTimeout(resolve, 300));
      }),
  };
}
