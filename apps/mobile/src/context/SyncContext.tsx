import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import { DIRECTORY_QUERY_KEY } from '../hooks/useDirectoryQuery';
import { createDatasetSync, type SyncOutcome } from '../sync/datasetSync';
import { useDirectory } from './DirectoryContext';
import { useServices } from './ServicesContext';
import { useSettings } from './SettingsContext';
import { useRequiredContext } from './useRequiredContext';

const SYNC_STATE_QUERY_KEY = ['syncState'];

export type UpdateStatus = 'never' | 'checking' | Exclude<SyncOutcome, 'skipped'>;

type SyncValue = { status: UpdateStatus; lastSyncAt: string | null; checkForUpdates: () => void };

const SyncContext = createContext<SyncValue | null>(null);

const STORED_STATUSES = {
  never: 'never',
  ok: 'upToDate',
  failed: 'failed',
  in_progress: 'checking',
} as const;

/** Runs the launch check in the background, and the manual one on request. */
export function SyncProvider({ children }: PropsWithChildren): ReactElement {
  const { settingsStore, network, apiUrl } = useServices();
  const database = useDirectory();
  const queryClient = useQueryClient();
  const { settings } = useSettings();
  const [wifiOnlyAtLaunch] = useState(settings.wifiOnlyUpdates);
  const datasetSync = useMemo(
    () => createDatasetSync({ database, settingsStore, network, apiUrl }),
    [database, settingsStore, network, apiUrl],
  );
  const { data: state } = useQuery({
    queryKey: SYNC_STATE_QUERY_KEY,
    queryFn: () => datasetSync.getState(),
  });

  const {
    mutate,
    data: outcome,
    isPending,
  } = useMutation({
    mutationFn: async (trigger: 'launch' | 'manual'): Promise<SyncOutcome> => {
      if (trigger === 'manual') return datasetSync.syncNow();
      const launchOutcome = await datasetSync.syncIfDue({ wifiOnly: wifiOnlyAtLaunch });
      // Launching without a connection is normal, so only a manual check reports it.
      return launchOutcome === 'offline' ? 'skipped' : launchOutcome;
    },
    onSuccess: async (result) => {
      if (result === 'updated')
        await queryClient.invalidateQueries({ queryKey: [DIRECTORY_QUERY_KEY] });
      await queryClient.invalidateQueries({ queryKey: SYNC_STATE_QUERY_KEY });
    },
  });

  useEffect(() => mutate('launch'), [mutate]);

  function getStatus(): UpdateStatus {
    if (isPending) return 'checking';
    if (outcome && outcome !== 'skipped') return outcome;
    return STORED_STATUSES[state?.lastSyncStatus ?? 'never'];
  }

  return (
    <SyncContext
      value={{
        status: getStatus(),
        lastSyncAt: state?.lastSyncAt ?? null,
        checkForUpdates: () => mutate('manual'),
      }}
    >
      {children}
    </SyncContext>
  );
}

export function useSync(): SyncValue {
  return useRequiredContext(SyncContext, 'SyncProvider');
}
