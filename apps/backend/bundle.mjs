import { rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

import { build } from 'esbuild';

const { dependencies } = createRequire(import.meta.url)('./package.json');

rmSync(new URL('dist', import.meta.url), { recursive: true, force: true });

// The shared package is unpublished TypeScript, so it goes inside. Chunks keep commands lazy.
await build({
  absWorkingDir: fileURLToPath(new URL('.', import.meta.url)),
  entryPoints: ['src/cli.ts'],
  outdir: 'dist',
  bundle: true,
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: Object.keys(dependencies),
});
