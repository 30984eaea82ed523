import { fork } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';

import { openNodeDatabase } from '../../scripts/nodeDatabase';
import { APP_DIRECTORY } from '../../scripts/paths';
import { createContact, createDataset } from '../../test/datasetFixture';
import type { Route, ServerBehavior } from '../../test/datasetServer';
import { readDirectoryRows } from '../../test/directoryRows';
import { createSyncFixture, readSnapshotRows, RELEASE_1, RELEASE_2 } from '../../test/syncFixture';
import type { DatasetChanges } from './apiTypes';

type SyncFixture = Awaited<ReturnType<typeof createSyncFixture>>;

async function expectFailureWithOldRows({ database, launchSync }: SyncFixture, timeoutMs?: number) {
  const sync = launchSync({ timeoutMs });

  expect(await sync.syncNow()).toBe('failed');
  expect(await sync.getState()).toEqual({ lastSyncAt: null, lastSyncStatus: 'failed' });
  expect(await readDirectoryRows(database)).toEqual(await readSnapshotRows(RELEASE_1));
}

describe.each<Route>(['/dataset/meta', '/dataset/changes'])('on %s, old data is whole', (route) => {
  test.each<ServerBehavior>([
    'refuse',
    'serverError',
    'captivePortal',
    'truncatedJson',
    'cutOff',
    { payload: null },
    { payload: { error: 'blocked by proxy' } },
  ])('after %j', async (behavior) => {
    const fixture = await createSyncFixture();
    fixture.server.setBehavior(behavior, route);

    await expectFailureWithOldRows(fixture);
  });

  test.each<ServerBehavior>(['stalledBody', { delayMs: 60_000 }])(
    'after %j times out',
    async (behavior) => {
      const fixture = await createSyncFixture();
      fixture.server.setBehavior(behavior, route);

      await expectFailureWithOldRows(fixture, 300);
    },
  );
});

test.each<[string, DatasetChanges]>([
  ['a broken reference', createDataset([createContact({ id: 'new', palikaId: '99999' })], 2)],
  ['a removed category that is still in use', { ...RELEASE_2, categories: [] }],
  ['a wrong contact count', { ...RELEASE_2, meta: { ...RELEASE_2.meta, contactCount: 99 } }],
  [
    'no national number',
    { ...RELEASE_2, contacts: RELEASE_2.contacts.map((row) => ({ ...row, isNational: false })) },
  ],
  [
    'a link that is not http(s)',
    createDataset([createContact({ id: 'new', website: 'tel:0' })], 2),
  ],
  ['a phone with a dial code', createDataset([createContact({ id: 'new', phones: ['*0#'] })], 2)],
])('old data is whole after a release with %s', async (_description, release) => {
  await expectFailureWithOldRows(await createSyncFixture({ published: [RELEASE_1, release] }));
});

test('old data is whole after a write error halfway', async () => {
  const fixture = await createSyncFixture();
  // The edited contact is written before this one.
  await fixture.database.execute(
    `CREATE TRIGGER fail_write BEFORE INSERT ON contacts WHEN NEW.id = 'added'
     BEGIN SELECT RAISE(FAIL, 'database or disk is full'); END`,
  );

  await expectFailureWithOldRows(fixture);
});

describe('after the process is killed inside the transaction', () => {
  const largeRelease = createDataset(
    Array.from({ length: 500 }, (_value, index) => createContact({ id: `contact-${index}` })),
    2,
  );

  async function killSyncAndRelaunch() {
    const fixture = await createSyncFixture({ published: [RELEASE_1, largeRelease] });
    await fixture.database.close();
    const child = fork(
      path.join(APP_DIRECTORY, 'test/syncUntilKilled.ts'),
      [fixture.directory, fixture.server.url],
      { execArgv: ['--import', 'tsx'], cwd: APP_DIRECTORY },
    );
    const exit = once(child, 'exit');
    child.once('message', () => child.kill('SIGKILL'));
    expect(await exit).toEqual([null, 'SIGKILL']);

    const filePath = path.join(fixture.directory, 'directory.db');
    const logByteCount = fs.statSync(`${filePath}-wal`).size;
    const database = openNodeDatabase(filePath);
    return { database, logByteCount, sync: fixture.launchSync({ database }) };
  }

  test('old data is whole, although new rows had reached the disk', async () => {
    const { database, logByteCount } = await killSyncAndRelaunch();

    expect(logByteCount).toBeGreaterThan(0);
    expect(await readDirectoryRows(database)).toEqual(await readSnapshotRows(RELEASE_1));
  });

  test('the status reads failed', async () => {
    const { sync } = await killSyncAndRelaunch();

    expect((await sync.getState()).lastSyncStatus).toBe('failed');
  });

  test('the next launch completes the update', async () => {
    const { database, sync } = await killSyncAndRelaunch();

    expect(await sync.syncIfDue({ wifiOnly: false })).toBe('updated');
    expect(await readDirectoryRows(database)).toEqual(await readSnapshotRows(largeRelease));
  });
});
