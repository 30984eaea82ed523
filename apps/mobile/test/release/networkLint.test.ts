import path from 'node:path';

import { APP_DIRECTORY, REPOSITORY_DIRECTORY } from '../../scripts/paths';
import { runTool } from './runTool';

const NETWORK_RULES = ['no-restricted-globals', 'no-restricted-syntax'];
const FETCH_CALL = "void fetch('https://example.org');";

/** Lints `source` as the content of `relativePath`, and returns the lines that break a network rule. */
function findRejectedLines(relativePath: string, source: string) {
  const filePath = path.join(APP_DIRECTORY, relativePath);
  const { stdout } = runTool('eslint', ['--format=json', '--stdin', '--stdin-filename', filePath], {
    cwd: REPOSITORY_DIRECTORY,
    input: source,
  });
  const messages: { ruleId: string; line: number; fatal?: true }[] = JSON.parse(stdout)[0].messages;
  if (messages.some(({ fatal }) => fatal))
    throw new Error(`cannot lint ${relativePath}: ${stdout}`);
  return messages
    .filter(({ ruleId }) => NETWORK_RULES.includes(ruleId))
    .map(({ line }) => source.split('\n')[line - 1]);
}

test.each(['src/platform/network.ts', 'src/sync/network.ts'])(
  'rejects every network API in %s',
  (relativePath) => {
    const lines = [
      "import { fetch as expoFetch } from 'expo/fetch';",
      FETCH_CALL,
      "void globalThis.fetch('https://example.org');",
      'new XMLHttpRequest();',
      "new WebSocket('wss://example.org');",
    ];
    expect(findRejectedLines(relativePath, lines.join('\n'))).toEqual(lines);
  },
  180_000,
);

test('allows fetch in the dataset client', () => {
  expect(findRejectedLines('src/sync/datasetClient.ts', FETCH_CALL)).toEqual([]);
}, 180_000);
