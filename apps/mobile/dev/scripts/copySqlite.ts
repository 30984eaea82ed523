/** Copies SQLite's WebAssembly build to where the preview serves it from. */
import fs from 'node:fs';
import path from 'node:path';

const sourceDirectory = path.dirname(require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm'));
const outputDirectory = path.resolve(__dirname, '../public/sqlite');

for (const fileName of ['sqlite3.mjs', 'sqlite3.wasm']) {
  fs.cpSync(path.join(sourceDirectory, fileName), path.join(outputDirectory, fileName));
}
