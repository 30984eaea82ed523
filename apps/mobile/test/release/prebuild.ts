import fs from 'node:fs';
import path from 'node:path';

import { APP_DIRECTORY, REPOSITORY_DIRECTORY } from '../../scripts/paths';
import { createTemporaryDirectory } from '../temporaryDirectory';
import { readToolOutput } from './runTool';

const PREBUILD_INPUTS = /^(app\.json|app\.config\..*|package\.json|assets|locales|plugins)$/;

/** Generates the native project from a temporary copy of the app, and returns its directory. */
export function runPrebuild(platform: 'android' | 'ios') {
  const projectDirectory = createTemporaryDirectory();
  for (const name of fs.readdirSync(APP_DIRECTORY).filter((name) => PREBUILD_INPUTS.test(name))) {
    fs.cpSync(path.join(APP_DIRECTORY, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(REPOSITORY_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  readToolOutput('expo', ['prebuild', '--no-install', '--platform', platform], {
    cwd: projectDirectory,
  });
  return path.join(projectDirectory, platform);
}
