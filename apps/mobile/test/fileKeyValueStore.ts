import fs from 'node:fs';
import path from 'node:path';

import type { KeyValueStore } from '../src/storage/keyValueStore';

/** Keeps one file per key in `directory`, so its values outlive the process. */
export function createFileKeyValueStore(directory: string): KeyValueStore {
  return {
    async getItem(key) {
      const filePath = path.join(directory, key);
      return fs.existsSync(filePath) ? fs.readFileSync(filePath, 'utf8') : null;
    },
    async setItem(key, value) {
      fs.writeFileSync(path.join(directory, key), value);
    },
  };
}
