import { copyFileSync } from 'node:fs';
import path from 'node:path';

import { build } from 'esbuild';

import { MOBILE } from './workspace';

/** Expo serves and exports `public/` as it is. */
export async function buildSqliteWorker(): Promise<void> {
  const folder = path.join(MOBILE, 'public/sqlite');
  await build({
    entryPoints: [path.join(MOBILE, 'src/device/web/workerMain.ts')],
    outfile: path.join(folder, 'worker.mjs'),
    bundle: true,
    minify: true,
    format: 'esm',
    logLevel: 'error',
  });
  const wasm = require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm');
  copyFileSync(wasm, path.join(folder, 'sqlite3.wasm'));
}
