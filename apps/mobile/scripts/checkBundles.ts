/** Checks the output of `expo export --source-maps`: no tooling in a bundle, and sizes in budget. */
import fs from 'node:fs';
import path from 'node:path';

import { APP_DIRECTORY } from './paths';

const BYTES_PER_MEGABYTE = 1_000_000;
const BYTECODE_LIMIT_BYTES = 5 * BYTES_PER_MEGABYTE;
const ASSET_LIMIT_BYTES = 9 * BYTES_PER_MEGABYTE;

/** Source maps name each module by its path from the repository root. */
const ENTRY_SOURCE = '/apps/mobile/index.ts';
const TOOLING_SOURCE = /^\/apps\/mobile\/((dev|test|e2e|bench|scripts)\/|.*\.test\.tsx?$)/;

type BundleFiles = { bundle: string; assets: { path: string; ext: string }[] };
type ExportMetadata = { fileMetadata: Record<'android' | 'ios', BundleFiles> };

const exportDirectory = process.argv[2] ?? path.join(APP_DIRECTORY, 'dist');

function readJson<Value>(relativePath: string): Value {
  return JSON.parse(fs.readFileSync(path.join(exportDirectory, relativePath), 'utf8')) as Value;
}

function getFileSize(relativePath: string): number {
  return fs.statSync(path.join(exportDirectory, relativePath)).size;
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(2)} MB`;
}

function findSourceProblems(files: BundleFiles): string[] {
  const { sources } = readJson<{ sources: string[] }>(`${files.bundle}.map`);
  // Without this, a change in the map's path format would make the next check pass vacuously.
  if (!sources.includes(ENTRY_SOURCE)) return [`source map does not list ${ENTRY_SOURCE}`];
  return sources.filter((source) => TOOLING_SOURCE.test(source)).map((source) => `has ${source}`);
}

function checkBundle(platform: string, files: BundleFiles): void {
  const bytecodeSize = getFileSize(files.bundle);
  const assetSize = files.assets.reduce((total, asset) => total + getFileSize(asset.path), 0);
  console.log(
    `${platform}: bytecode ${formatMegabytes(bytecodeSize)}, assets ${formatMegabytes(assetSize)}`,
  );

  const problems = findSourceProblems(files);
  if (bytecodeSize >= BYTECODE_LIMIT_BYTES) {
    problems.push(`bytecode is not under ${formatMegabytes(BYTECODE_LIMIT_BYTES)}`);
  }
  if (assetSize >= ASSET_LIMIT_BYTES) {
    problems.push(`assets are not under ${formatMegabytes(ASSET_LIMIT_BYTES)}`);
  }
  if (!files.assets.some((asset) => asset.ext === 'db')) problems.push('lacks directory.db');

  for (const problem of problems) console.error(`${platform} bundle: ${problem}`);
  if (problems.length > 0) process.exitCode = 1;
}

const { fileMetadata } = readJson<ExportMetadata>('metadata.json');
checkBundle('android', fileMetadata.android);
checkBundle('ios', fileMetadata.ios);
