import { getDatasetMeta } from '../directory/datasetMeta';
import type { Database } from '../storage/database';
import type { KeyValueStore } from '../storage/keyValueStore';
import { createDatasetClient } from './datasetClient';
import { getNetworkState } from './getNetworkState';
import type { Network } from './network';
import { syncDataset } from './syncDataset';
import { isSyncDue, loadSyncState, saveSyncState } from './syncState';
import type { StoredSyncState, SyncState } from './syncState';

export type SyncOutcome = 'updated' | 'upToDate' | 'offline' | 'skipped' | 'failed';

/** No method rejects. Calls that overlap share one run. */
export type DatasetSync = {
  getState(): Promise<SyncState>;
  /** The manual check. It ignores the 24-hour limit and never resolves to `skipped`. */
  syncNow(): Promise<SyncOutcome>;
  /** The check at launch. */
  syncIfDue(options: { wifiOnly: boolean }): Promise<SyncOutcome>;
};

type Options = {
  database: Database;
  settingsStore: KeyValueStore;
  network: Network;
  apiUrl: string;
  /** The limit for each request, body included. */
  timeoutMs?: number;
  getNow?: () => Date;
};

/** Create one per open directory: the instance holds the current state and the active run. */
export function createDatasetSync({
  database,
  settingsStore,
  network,
  apiUrl,
  timeoutMs,
  getNow = () => new Date(),
}: Options): DatasetSync {
  const client = createDatasetClient(apiUrl, timeoutMs);
  let currentState: Promise<StoredSyncState> | undefined;
  let activeRun: Promise<SyncOutcome> | undefined;

  function readState(): Promise<StoredSyncState> {
    currentState ??= loadSyncState(settingsStore);
    return currentState;
  }

  async function updateState(changedFields: Partial<StoredSyncState>): Promise<void> {
    const state = { ...(await readState()), ...changedFields };
    currentState = Promise.resolve(state);
    try {
      await saveSyncState(settingsStore, state);
    } catch {
      // The rows and their version are in SQLite, so a lost state only shifts the next check.
    }
  }

  async function runSync(): Promise<SyncOutcome> {
    if (!(await getNetworkState(network)).isOnline) return 'offline';
    await updateState({ lastSyncStatus: 'in_progress' });
    try {
      const outcome = await syncDataset(database, client);
      await updateState({
        lastSyncStatus: 'ok',
        lastSyncAt: getNow().toISOString(),
        syncedVersion: (await getDatasetMeta(database)).version,
      });
      return outcome;
    } catch {
      await updateState({ lastSyncStatus: 'failed' });
      return 'failed';
    }
  }

  function syncNow(): Promise<SyncOutcome> {
    activeRun ??= runSync().finally(() => {
      activeRun = undefined;
    });
    return activeRun;
  }

  async function syncIfDue({ wifiOnly }: { wifiOnly: boolean }): Promise<SyncOutcome> {
    if (activeRun) return activeRun;
    try {
      const { isOnline, isWifi } = await getNetworkState(network);
      const { version } = await getDatasetMeta(database);
      if (!isSyncDue(await readState(), version, getNow())) return 'skipped';
      if (!isOnline) return 'offline';
      return wifiOnly && !isWifi ? 'skipped' : syncNow();
    } catch {
      await updateState({ lastSyncStatus: 'failed' });
      return 'failed';
    }
  }

  async function getState(): Promise<SyncState> {
    const { lastSyncAt, lastSyncStatus } = await readState();
    return { lastSyncAt, lastSyncStatus };
  }

  return { getState, syncNow, syncIfDue };
}
