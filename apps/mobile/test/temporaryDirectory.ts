import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const createdDirectories: string[] = [];

afterAll(() => {
  for (const directory of createdDirectories)
    fs.rmSync(directory, { recursive: true, force: true });
});

/** Creates an empty directory that is removed after the test file has run. */
export function createTemporaryDirectory() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'guhar-test-'));
  createdDirectories.push(directory);
  return directory;
}
