/** Runs `npm run generate` and fails if that changes a committed file. */
import { execSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { REPOSITORY_DIRECTORY } from './paths';

const GENERATED_PATHS = [
  'apps/mobile/src/directory/bundled.generated.ts',
  'apps/mobile/src/sync/api.generated.ts',
  'backend/internal/httpapi/api.gen.go',
  'data/dataset.json',
];

function readFile(relativePath: string): string {
  return fs.readFileSync(path.join(REPOSITORY_DIRECTORY, relativePath), 'utf8');
}

const previousTexts = GENERATED_PATHS.map(readFile);
execSync('npm run -s generate', { cwd: REPOSITORY_DIRECTORY, stdio: 'inherit' });
const stalePaths = GENERATED_PATHS.filter(
  (filePath, index) => readFile(filePath) !== previousTexts[index],
);
if (stalePaths.length > 0) {
  console.error(`These files were out of date and have been regenerated: ${stalePaths.join(', ')}`);
  process.exitCode = 1;
}
