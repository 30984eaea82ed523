/**
 * A child process that syncs `directory.db` in a directory and stops just before the commit, with
 * its writes on disk. It then tells its parent, which kills it. Arguments: the directory, the API URL.
 */
import path from 'node:path';

import { openNodeDatabase } from '../scripts/nodeDatabase';
import type { Database } from '../src/storage/database';
import { createDatasetSync } from '../src/sync/datasetSync';
import { createFileKeyValueStore } from './fileKeyValueStore';

const [directory, apiUrl] = process.argv.slice(2);
const fileDatabase = openNodeDatabase(path.join(directory, 'directory.db'));

const database: Database = {
  ...fileDatabase,
  withTransaction: (task) =>
    fileDatabase.withTransaction(async (transaction) => {
      // A one-page cache makes SQLite write uncommitted pages to the write-ahead log.
      await transaction.execute('PRAGMA cache_size = 1');
      await task(transaction);
      process.send?.('beforeCommit');
      await new Promise(() => process.on('disconnect', () => process.exit(1)));
    }),
};

void createDatasetSync({
  database,
  apiUrl,
  settingsStore: createFileKeyValueStore(directory),
  network: { getState: async () => ({ isOnline: true, isWifi: true }) },
}).syncNow();
