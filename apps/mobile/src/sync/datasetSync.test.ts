import { addHours, addMilliseconds } from 'date-fns';

import { openFixtureDirectory } from '../../test/directoryDatabase';
import { createSyncFixture, RELEASE_1, RELEASE_2 } from '../../test/syncFixture';
import type { SyncState } from './syncState';

const NOW = new Date('2027-02-01T08:00:00Z');
const ANY_NETWORK = { wifiOnly: false };
const WIFI_ONLY = { wifiOnly: true };
const rejectCall = () => Promise.reject(new Error('unavailable'));

async function createFixtureSyncedAt(syncTime: Date) {
  const fixture = await createSyncFixture();
  await fixture.launchSync({ getNow: () => syncTime }).syncNow();
  return fixture;
}

describe('getState', () => {
  test('is never before the first check', async () => {
    const { launchSync } = await createSyncFixture();

    expect(await launchSync().getState()).toEqual({ lastSyncAt: null, lastSyncStatus: 'never' });
  });

  test('keeps a successful check across launches', async () => {
    const { launchSync } = await createFixtureSyncedAt(NOW);

    expect(await launchSync().getState()).toEqual({
      lastSyncAt: NOW.toISOString(),
      lastSyncStatus: 'ok',
    });
  });

  test('records a check that finds no update', async () => {
    const { launchSync } = await createSyncFixture({ bundled: RELEASE_2 });
    const sync = launchSync({ getNow: () => NOW });

    await sync.syncNow();

    expect(await sync.getState()).toEqual({ lastSyncAt: NOW.toISOString(), lastSyncStatus: 'ok' });
  });

  test('keeps the time of the last success after a failure', async () => {
    const { launchSync, server } = await createFixtureSyncedAt(NOW);
    server.setBehavior('serverError');
    const sync = launchSync({ getNow: () => addHours(NOW, 1) });

    await sync.syncNow();

    expect(await sync.getState()).toEqual({
      lastSyncAt: NOW.toISOString(),
      lastSyncStatus: 'failed',
    });
  });

  test('is in_progress during a run', async () => {
    const { launchSync, database } = await createSyncFixture();
    let stateDuringRun: SyncState | undefined;
    const sync = launchSync({
      database: {
        ...database,
        async withTransaction(task) {
          stateDuringRun = await sync.getState();
          await database.withTransaction(task);
        },
      },
    });

    await sync.syncNow();

    expect(stateDuringRun?.lastSyncStatus).toBe('in_progress');
  });

  test.each(['{', 'null', '{"lastSyncStatus":"ok","lastSyncAt":"yesterday","syncedVersion":1}'])(
    'reads the corrupt value %s as never',
    async (json) => {
      const { launchSync, settingsStore } = await createSyncFixture();
      const sync = launchSync({ settingsStore: { ...settingsStore, getItem: async () => json } });

      expect((await sync.getState()).lastSyncStatus).toBe('never');
    },
  );
});

describe('syncNow', () => {
  test('ignores the 24-hour limit', async () => {
    const { launchSync } = await createFixtureSyncedAt(NOW);

    expect(await launchSync({ getNow: () => NOW }).syncNow()).toBe('upToDate');
  });

  test('offline, makes no request and records no failure', async () => {
    const { launchSync, networkState, server } = await createSyncFixture();
    networkState.isOnline = false;
    const sync = launchSync();

    expect(await sync.syncNow()).toBe('offline');
    expect(server.requests).toEqual([]);
    expect((await sync.getState()).lastSyncStatus).toBe('never');
  });

  test('runs again after a failed run', async () => {
    const { launchSync, server } = await createSyncFixture();
    const sync = launchSync();
    server.setBehavior('refuse');
    await sync.syncNow();
    server.setBehavior('normal');

    expect(await sync.syncNow()).toBe('updated');
  });

  test('updates although the settings store fails', async () => {
    const { launchSync } = await createSyncFixture();
    const sync = launchSync({ settingsStore: { getItem: rejectCall, setItem: rejectCall } });

    expect(await sync.syncNow()).toBe('updated');
  });

  test('updates although the network state is unknown', async () => {
    const { launchSync } = await createSyncFixture();

    expect(await launchSync({ network: { getState: rejectCall } }).syncNow()).toBe('updated');
  });
});

describe('syncIfDue', () => {
  test('checks at the first launch', async () => {
    const { launchSync } = await createSyncFixture();

    expect(await launchSync().syncIfDue(WIFI_ONLY)).toBe('updated');
  });

  test.each([
    ['just under 24 hours after a check', addMilliseconds(addHours(NOW, 24), -1), 'skipped'],
    ['24 hours after a check', addHours(NOW, 24), 'upToDate'],
    ['with the clock set back', addHours(NOW, -1), 'upToDate'],
  ])('%s', async (_description, launchTime, expectedOutcome) => {
    const { launchSync } = await createFixtureSyncedAt(NOW);

    expect(await launchSync({ getNow: () => launchTime }).syncIfDue(ANY_NETWORK)).toBe(
      expectedOutcome,
    );
  });

  test('retries a failed check at the next launch', async () => {
    const { launchSync, server } = await createFixtureSyncedAt(NOW);
    server.setBehavior('serverError');
    await launchSync({ getNow: () => NOW }).syncNow();
    server.setBehavior('normal');

    expect(await launchSync({ getNow: () => NOW }).syncIfDue(ANY_NETWORK)).toBe('upToDate');
  });

  test('checks again after an older bundled copy was put back', async () => {
    const { launchSync } = await createFixtureSyncedAt(NOW);
    const sync = launchSync({ database: await openFixtureDirectory(RELEASE_1), getNow: () => NOW });

    expect(await sync.syncIfDue(ANY_NETWORK)).toBe('updated');
  });

  test('uses mobile data by default', async () => {
    const { launchSync, networkState } = await createSyncFixture();
    networkState.isWifi = false;

    expect(await launchSync().syncIfDue(ANY_NETWORK)).toBe('updated');
  });

  test('makes no request on mobile data with wifiOnly', async () => {
    const { launchSync, networkState, server } = await createSyncFixture();
    networkState.isWifi = false;

    expect(await launchSync().syncIfDue(WIFI_ONLY)).toBe('skipped');
    expect(server.requests).toEqual([]);
  });

  test('is skipped with wifiOnly when the network state is unknown', async () => {
    const { launchSync } = await createSyncFixture();
    const sync = launchSync({ network: { getState: rejectCall } });

    expect(await sync.syncIfDue(WIFI_ONLY)).toBe('skipped');
  });

  test('reports being offline', async () => {
    const { launchSync, networkState } = await createSyncFixture();
    Object.assign(networkState, { isOnline: false, isWifi: false });

    expect(await launchSync().syncIfDue(WIFI_ONLY)).toBe('offline');
  });

  test('fails without rejecting when the database cannot be read', async () => {
    const { launchSync, database } = await createSyncFixture();
    await database.close();

    expect(await launchSync().syncIfDue(ANY_NETWORK)).toBe('failed');
  });
});

describe('overlapping calls', () => {
  test('two manual checks share one run', async () => {
    const { launchSync, server } = await createSyncFixture();
    const sync = launchSync();

    expect(await Promise.all([sync.syncNow(), sync.syncNow()])).toEqual(['updated', 'updated']);
    expect(server.requests).toHaveLength(2);
  });

  test('a launch check and a manual check share one run', async () => {
    const { launchSync, server } = await createSyncFixture();
    const sync = launchSync();

    const outcomes = await Promise.all([sync.syncIfDue(ANY_NETWORK), sync.syncNow()]);

    expect(outcomes).toEqual(['updated', 'updated']);
    expect(server.requests).toHaveLength(2);
  });

  test('a manual check runs although the launch check is skipped', async () => {
    const { launchSync, networkState } = await createSyncFixture();
    networkState.isWifi = false;
    const sync = launchSync();

    const outcomes = await Promise.all([sync.syncIfDue(WIFI_ONLY), sync.syncNow()]);

    expect(outcomes).toEqual(['skipped', 'updated']);
  });
});
