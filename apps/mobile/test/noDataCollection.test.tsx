import { screen } from '@testing-library/react-native';
import fs from 'node:fs';
import path from 'node:path';

import { createOnlinePhone } from './onlinePhone';
import { createNextRelease, REAL_DATASET } from './realData';
import { fill, findButton, launchApp, press, searchFor } from './renderApp';

/** A misspelling that finds Dhulikhel Hospital and occurs nowhere in the dataset. */
const SEARCH_TEXT = 'dhluikhel';
const COORDINATE_TEXTS = ['28.2096', '83.9856'];
const CONSOLE_METHODS = ['debug', 'error', 'info', 'log', 'warn'] as const;

async function runFullJourney() {
  const { server, services } = await createOnlinePhone(
    REAL_DATASET,
    createNextRelease(REAL_DATASET.contacts.slice(0, -1)),
  );
  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  const consoleSpies = CONSOLE_METHODS.map((method) => jest.spyOn(console, method));
  await launchApp({ services });

  await press('Add someone to call in an emergency');
  await fill('Name', 'Sita (invented)');
  await fill('Phone', '9800000000');
  await press('Add a photo');
  await press('Take a photo');
  await findButton('Change photo');
  await press('Save');
  await press(/^Call Sita/);

  await searchFor(`${SEARCH_TEXT} hospital`);
  await press(/^Call Dhulikhel Hospital,/);
  await press('Use my location');
  await findButton('Palika: Pokhara');
  await press('Back');

  await press('Browse');
  await press('Use my location');
  await press(/^Hospital, \d+ contacts/);
  await press(/^Call Western Regional Hospital/);
  await press('Back');
  await press('Back');

  await press('Settings');
  await press('Check for updates');
  await screen.findByText(/just updated$/);

  const journey = {
    requests: server.requests,
    serverUrl: server.url,
    fetchCalls: [...fetchSpy.mock.calls],
    logText: JSON.stringify(consoleSpies.map((spy) => spy.mock.calls.map(String))),
    // Read while the app is open, so that write-ahead logs are included.
    storedFiles: readFiles(services.directory),
  };
  for (const spy of [fetchSpy, ...consoleSpies]) spy.mockRestore();
  return journey;
}

function readFiles(directory: string) {
  return fs
    .readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => ({
      name: entry.name,
      bytes: fs.readFileSync(path.join(entry.parentPath, entry.name)),
    }));
}

function toSqliteReal(value: number) {
  const bytes = Buffer.alloc(8);
  bytes.writeDoubleBE(value);
  return bytes;
}

let journey: Awaited<ReturnType<typeof runFullJourney>>;

beforeAll(async () => {
  journey = await runFullJourney();
}, 180_000);

test("a full journey makes only the spec's two requests, without credentials", () => {
  const since = encodeURIComponent(REAL_DATASET.meta.publishedAt);
  expect(journey.fetchCalls.map(([url, options]) => [url, options?.credentials])).toEqual([
    [`${journey.serverUrl}/dataset/meta`, 'omit'],
    [`${journey.serverUrl}/dataset/changes?since=${since}`, 'omit'],
  ]);
});

test('each request is a GET with no body', () => {
  expect(journey.requests.map(({ method, body }) => [method, body])).toEqual([
    ['GET', ''],
    ['GET', ''],
  ]);
});

test('no request carries a cookie or a header that the app added', () => {
  const transportHeaders = [
    'accept',
    'accept-encoding',
    'accept-language',
    'connection',
    'host',
    'sec-fetch-mode',
    'user-agent',
  ];
  const headerNames = journey.requests.flatMap(({ headers }) => Object.keys(headers));
  expect(headerNames.filter((name) => !transportHeaders.includes(name))).toEqual([]);
  expect(journey.fetchCalls.map(([, options]) => options?.headers)).toEqual([undefined, undefined]);
});

test('no stored file holds the search text or the coordinates', () => {
  const findFilesWith = (value: string | Buffer) =>
    journey.storedFiles.filter(({ bytes }) => bytes.includes(value)).map(({ name }) => name);
  // The scan does find what the journey stored on purpose.
  expect(findFilesWith('Sita (invented)')).not.toEqual([]);
  const secrets = [
    SEARCH_TEXT,
    ...COORDINATE_TEXTS,
    toSqliteReal(28.20961),
    toSqliteReal(83.98563),
  ];
  expect(secrets.flatMap(findFilesWith)).toEqual([]);
});

test('no log holds the search text or the coordinates', () => {
  expect(
    [SEARCH_TEXT, ...COORDINATE_TEXTS].filter((text) => journey.logText.includes(text)),
  ).toEqual([]);
});
