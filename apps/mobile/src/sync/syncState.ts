import * as z from 'zod/mini';

import type { KeyValueStore } from '../storage/keyValueStore';

export type SyncState = {
  /** The time of the last successful check, whether or not it found an update. */
  lastSyncAt: string | null;
  lastSyncStatus: 'never' | 'ok' | 'failed' | 'in_progress';
};

export type StoredSyncState = SyncState & {
  /** The directory's version at `lastSyncAt`, or 0 before the first successful check. */
  syncedVersion: number;
};

const STORAGE_KEY = 'syncState';
const CHECK_INTERVAL_MS = 24 * 60 * 60 * 1000;
const INITIAL_STATE: StoredSyncState = {
  lastSyncAt: null,
  lastSyncStatus: 'never',
  syncedVersion: 0,
};

const storedStateSchema: z.ZodMiniType<StoredSyncState> = z.object({
  lastSyncAt: z.nullable(z.iso.datetime()),
  lastSyncStatus: z.enum(['never', 'ok', 'failed', 'in_progress']),
  syncedVersion: z.int(),
});

/**
 * Reads the state that the previous process left, so `in_progress` means that it was killed. A
 * missing or unreadable value reads as `never`.
 */
export async function loadSyncState(store: KeyValueStore): Promise<StoredSyncState> {
  try {
    const json = await store.getItem(STORAGE_KEY);
    if (json === null) return INITIAL_STATE;
    const state = storedStateSchema.parse(JSON.parse(json));
    return state.lastSyncStatus === 'in_progress' ? { ...state, lastSyncStatus: 'failed' } : state;
  } catch {
    return INITIAL_STATE;
  }
}

export function saveSyncState(store: KeyValueStore, state: StoredSyncState): Promise<void> {
  return store.setItem(STORAGE_KEY, JSON.stringify(state));
}

export function isSyncDue(state: StoredSyncState, localVersion: number, now: Date): boolean {
  if (state.lastSyncStatus !== 'ok' || state.lastSyncAt === null) return true;
  const wasBundleRestored = localVersion < state.syncedVersion;
  const elapsedMs = now.getTime() - Date.parse(state.lastSyncAt);
  const wasClockSetBack = elapsedMs < 0;
  return wasBundleRestored || wasClockSetBack || elapsedMs >= CHECK_INTERVAL_MS;
}
