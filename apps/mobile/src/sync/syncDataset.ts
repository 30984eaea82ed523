import { applyChanges, ContactCountMismatchError } from '../directory/applyChanges';
import { getDatasetMeta } from '../directory/datasetMeta';
import type { Database } from '../storage/database';
import type { DatasetChanges } from './apiTypes';
import type { DatasetClient } from './datasetClient';

const WHOLE_DATASET_BASE_VERSION = 0;

/** Brings the directory to the server's release. Rejects, with the old rows intact, on any failure. */
export async function syncDataset(
  database: Database,
  client: DatasetClient,
): Promise<'updated' | 'upToDate'> {
  const localMeta = await getDatasetMeta(database);
  const remoteMeta = await client.getMeta();
  if (remoteMeta.version <= localMeta.version) return 'upToDate';

  let changes = await client.getChanges(localMeta.publishedAt);
  assertNewerVersion(changes, localMeta.version);
  if (changes.baseVersion === localMeta.version && (await tryApplyChanges(database, changes))) {
    return 'updated';
  }

  if (changes.baseVersion !== WHOLE_DATASET_BASE_VERSION) {
    changes = await client.getChanges();
    assertNewerVersion(changes, localMeta.version);
    assertWholeDataset(changes);
  }
  await applyChanges(database, changes);
  return 'updated';
}

/** Resolves to false if the stored rows have drifted, so that only the whole dataset repairs them. */
async function tryApplyChanges(database: Database, changes: DatasetChanges): Promise<boolean> {
  try {
    await applyChanges(database, changes);
    return true;
  } catch (error) {
    if (error instanceof ContactCountMismatchError) return false;
    throw error;
  }
}

/** A cache may serve `/dataset/changes` from an older release than `/dataset/meta`. */
function assertNewerVersion({ meta }: DatasetChanges, localVersion: number): void {
  if (meta.version <= localVersion) {
    throw new Error(`changes have version ${meta.version}; expected more than ${localVersion}`);
  }
}

function assertWholeDataset({ baseVersion }: DatasetChanges): void {
  if (baseVersion !== WHOLE_DATASET_BASE_VERSION) {
    throw new Error(`the whole dataset has baseVersion ${baseVersion}; expected 0`);
  }
}
