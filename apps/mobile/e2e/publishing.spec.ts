import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import net, { type AddressInfo } from 'node:net';
import path from 'node:path';

import { buildGuhar } from '../dev/scripts/guharCommand';
import { DATA_DIRECTORY } from '../scripts/paths';
import { findContact, REAL_DATASET } from '../test/realData';
import { expect, test } from './support/fixtures';

const SERVER_DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://localhost:5432/guhar?sslmode=disable';
const DATABASE_NAME = `guhar_e2e_${process.pid}`;

function getDatabaseUrl(databaseName: string) {
  return Object.assign(new URL(SERVER_DATABASE_URL), { pathname: databaseName }).href;
}

async function findFreePort() {
  const listener = net.createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

async function waitForVersion(apiUrl: string, version: number) {
  await expect(async () => {
    expect(await (await fetch(`${apiUrl}/dataset/meta`)).json()).toMatchObject({ version });
  }).toPass({ timeout: 20_000 });
}

let serverProcess: ChildProcess | undefined;

test.afterEach(() => {
  serverProcess?.kill();
  execFileSync('psql', [
    '--quiet',
    '--command',
    `DROP DATABASE IF EXISTS ${DATABASE_NAME} WITH (FORCE)`,
    getDatabaseUrl('postgres'),
  ]);
});

test('acceptance 8: an edited CSV reaches the app through PostgreSQL and the server', async ({
  app,
}, testInfo) => {
  test.slow();
  const guharPath = buildGuhar();
  const address = `127.0.0.1:${await findFreePort()}`;
  const env = { ...process.env, DATABASE_URL: getDatabaseUrl(DATABASE_NAME), HTTP_ADDR: address };
  const runGuhar = (...args: string[]) => execFileSync(guharPath, args, { env });
  const { version } = REAL_DATASET.meta;

  const dataDirectory = testInfo.outputPath('data');
  fs.cpSync(DATA_DIRECTORY, dataDirectory, { recursive: true });
  runGuhar('migrate', '--create-database');
  runGuhar('publish', dataDirectory);
  serverProcess = spawn(guharPath, ['serve'], { env, stdio: 'ignore' });
  await waitForVersion(`http://${address}`, version);

  const changedContact = findContact(
    ({ categoryId, phones }) => categoryId === 'hospital' && phones.length === 1,
  );
  const removedContact = findContact(({ categoryId }) => categoryId === 'blood_bank');
  const contactsPath = path.join(dataDirectory, 'contacts.csv');
  const editedLines = fs
    .readFileSync(contactsPath, 'utf8')
    .split('\n')
    .filter((line) => !line.startsWith(removedContact.id))
    .map((line) =>
      line.startsWith(changedContact.id)
        ? line.replace(changedContact.phones[0], '9800000000')
        : line,
    );
  fs.writeFileSync(contactsPath, editedLines.join('\n'));
  runGuhar('release', dataDirectory);
  runGuhar('publish', dataDirectory);
  await waitForVersion(`http://${address}`, version + 1);

  await app.launch({ controls: { network: 'cellular' }, apiUrl: `http://${address}` });
  await app.press('Settings');
  await app.press('Check for updates');
  await expect(app.getText(`Version ${version + 1} · just updated`)).toBeVisible();
  await app.press('Back');
  await app.search(changedContact.name);
  await expect(app.getRow(changedContact.name)).toContainText('9800000000');
  await app.fill('Search contacts', removedContact.name);
  await expect(app.getRow(changedContact.name)).toHaveCount(0);
  await expect(app.getRow(removedContact.name)).toHaveCount(0);
});
