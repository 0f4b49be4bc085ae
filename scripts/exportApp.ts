import { createHash } from 'node:crypto';
import { rmSync } from 'node:fs';
import path from 'node:path';

import { buildSqliteWorker } from './buildSqliteWorker';
import { bundleContent, bundledDir, type BundleOptions } from './bundleContent';
import { MOBILE, runExpo } from './workspace';

interface ExportOptions extends Omit<BundleOptions, 'name'> {
  out: string;
  platforms: string[];
}

/** Makes a production export with the store's editions inside. */
export async function exportApp({ out, platforms, ...content }: ExportOptions): Promise<void> {
  const name = createHash('sha256').update(out).digest('hex').slice(0, 8);
  bundleContent({ ...content, name });
  await buildSqliteWorker();
  const args = platforms.flatMap((platform) => ['--platform', platform]);
  // Hermes ships no compiler for Linux on Arm.
  if (process.platform === 'linux' && process.arch !== 'x64') args.push('--no-bytecode');
  try {
    await runExpo(['export', ...args, '--output-dir', path.relative(MOBILE, out)], {
      BUNDLED_CONTENT: name,
    });
  } finally {
    rmSync(bundledDir(name), { recursive: true });
  }
}
