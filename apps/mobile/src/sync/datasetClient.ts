import { withTimeout } from '../async/withTimeout';
import type { DatasetChanges, DatasetMeta } from './apiTypes';
import { parseDatasetChanges, parseDatasetMeta } from './datasetSchemas';

const REQUEST_TIMEOUT_MS = 15_000;

/** Each method rejects on a network error, a timeout, a non-2xx status or an invalid payload. */
export type DatasetClient = {
  getMeta(): Promise<DatasetMeta>;
  /** The rows updated after `since`, a release's `publishedAt`. Without it, the whole dataset. */
  getChanges(since?: string): Promise<DatasetChanges>;
};

export function createDatasetClient(apiUrl: string, timeoutMs = REQUEST_TIMEOUT_MS): DatasetClient {
  async function getJson(path: string): Promise<unknown> {
    const controller = new AbortController();
    try {
      // An abort alone is not enough: on Android, reading the body may never settle after one.
      return await withTimeout(fetchJson(`${apiUrl}${path}`, controller.signal), timeoutMs);
    } catch (error) {
      controller.abort();
      throw error;
    }
  }

  return {
    async getMeta() {
      return parseDatasetMeta(await getJson('/dataset/meta'));
    },
    async getChanges(since) {
      const query = since === undefined ? '' : `?since=${encodeURIComponent(since)}`;
      return parseDatasetChanges(await getJson(`/dataset/changes${query}`));
    },
  };
}

async function fetchJson(url: string, signal: AbortSignal): Promise<unknown> {
  const response = await fetch(url, { credentials: 'omit', signal });
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
  return response.json();
}
