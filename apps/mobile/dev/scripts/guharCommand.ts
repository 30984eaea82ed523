import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { REPOSITORY_DIRECTORY } from '../../scripts/paths';

const BACKEND_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'backend');

/** Builds the Go command into `backend/bin` and returns its path. */
export function buildGuhar(): string {
  const outputDirectory = path.join(BACKEND_DIRECTORY, 'bin');
  execFileSync('go', ['build', '-o', outputDirectory + path.sep, './cmd/guhar'], {
    cwd: BACKEND_DIRECTORY,
    stdio: 'inherit',
  });
  return path.join(outputDirectory, 'guhar');
}
