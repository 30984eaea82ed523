import fs from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory } from '../temporaryDirectory';
import { runTool } from './runTool';

const VALID_EXPORT = {
  sources: ['/apps/mobile/index.ts', '/node_modules/library/test/helper.js'],
  bytecodeSize: 1_000_000,
  assetSize: 2_000_000,
  assetExtension: 'db',
};

function runCheck(changes: Partial<typeof VALID_EXPORT>) {
  const { sources, bytecodeSize, assetSize, assetExtension } = { ...VALID_EXPORT, ...changes };
  const bundleFiles = { bundle: 'index.hbc', assets: [{ path: 'asset', ext: assetExtension }] };
  const contents = {
    'metadata.json': JSON.stringify({ fileMetadata: { android: bundleFiles, ios: bundleFiles } }),
    'index.hbc': Buffer.alloc(bytecodeSize),
    'index.hbc.map': JSON.stringify({ sources }),
    asset: Buffer.alloc(assetSize),
  };
  const exportDirectory = createTemporaryDirectory();
  for (const [fileName, content] of Object.entries(contents)) {
    fs.writeFileSync(path.join(exportDirectory, fileName), content);
  }
  return runTool('tsx', ['scripts/checkBundles.ts', exportDirectory]);
}

test('prints the sizes of a valid export', () => {
  expect(runCheck({})).toMatchObject({
    status: 0,
    stdout: expect.stringContaining('ios: bytecode 1.00 MB, assets 2.00 MB'),
  });
});

test.each([
  ['has /apps/mobile/dev/a.ts', { sources: [...VALID_EXPORT.sources, '/apps/mobile/dev/a.ts'] }],
  ['does not list /apps/mobile/index.ts', { sources: ['index.ts'] }],
  ['bytecode is not under 5.00 MB', { bytecodeSize: 5_000_000 }],
  ['assets are not under 9.00 MB', { assetSize: 9_000_000 }],
  ['lacks directory.db', { assetExtension: 'png' }],
])('fails with "%s"', (expectedMessage, changes) => {
  expect(runCheck(changes)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(expectedMessage),
  });
});
