import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { APP_DIRECTORY, REPOSITORY_DIRECTORY } from '../../scripts/paths';

type ToolOptions = { cwd?: string; env?: Record<string, string>; input?: string };

/** Runs an executable of `node_modules/.bin` to completion, with Expo's network use turned off. */
export function runTool(name: string, args: string[], options: ToolOptions = {}) {
  return spawnSync(path.join(REPOSITORY_DIRECTORY, 'node_modules/.bin', name), args, {
    cwd: APP_DIRECTORY,
    ...options,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...options.env },
    encoding: 'utf8',
  });
}

/** Returns the standard output, or throws with the standard error if the exit status is not 0. */
export function readToolOutput(name: string, args: string[], options: ToolOptions = {}) {
  const { status, stdout, stderr } = runTool(name, args, options);
  if (status !== 0) throw new Error(`${name} ${args.join(' ')} exited with ${status}: ${stderr}`);
  return stdout;
}
