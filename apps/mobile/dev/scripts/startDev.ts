/** Runs the server, Expo for the phone and the browser preview, until one of the last two stops. */
import { execFileSync, spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { APP_DIRECTORY, DATA_DIRECTORY, REPOSITORY_DIRECTORY } from '../../scripts/paths';
import { buildGuhar } from './guharCommand';

const PHONE_PORT = '8081';
const PREVIEW_PORT = '8082';
const BUNDLED_DATA_NOTE = 'The app still runs, on its bundled data.';

const children: ChildProcess[] = [];

function stopAll(): void {
  for (const child of children) child.kill();
}

/** Each failing command has printed its own message, which names the fix. */
function startServer(): void {
  let guharPath: string;
  try {
    guharPath = buildGuhar();
  } catch {
    console.error(
      `\nThe server did not build. Install Go, then run "go -C backend mod download". ${BUNDLED_DATA_NOTE}\n`,
    );
    return;
  }
  try {
    execFileSync(guharPath, ['migrate', '--create-database'], { stdio: 'inherit' });
    execFileSync(guharPath, ['publish', DATA_DIRECTORY], { stdio: 'inherit' });
  } catch {
    console.error(`The server was not started. ${BUNDLED_DATA_NOTE}\n`);
    return;
  }
  children.push(spawn(guharPath, ['serve'], { stdio: ['ignore', 'inherit', 'inherit'] }));
}

function startExpo(projectDirectory: string, options: string[], stdio: StdioOptions): void {
  const child = spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start', ...options], {
    cwd: projectDirectory,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env },
    stdio,
  });
  child.on('exit', (exitCode) => {
    process.exitCode ||= exitCode ?? 0;
    stopAll();
  });
  children.push(child);
}

// A variable that is already set wins over both files, and `.env` wins over the example.
for (const fileName of ['.env', '.env.example']) {
  const filePath = path.join(REPOSITORY_DIRECTORY, fileName);
  if (fs.existsSync(filePath)) process.loadEnvFile(filePath);
}
process.on('SIGINT', stopAll);
process.on('SIGTERM', stopAll);

startServer();
console.log(`Browser preview: http://localhost:${PREVIEW_PORT}\n`);
startExpo(
  path.join(APP_DIRECTORY, 'dev'),
  ['--port', PREVIEW_PORT],
  ['ignore', 'ignore', 'inherit'],
);
// Expo prints its QR code only when it has the terminal.
startExpo(APP_DIRECTORY, ['--go', '--port', PHONE_PORT], 'inherit');
