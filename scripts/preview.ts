import path from 'node:path';

import { ensureContent } from './ensureContent';
import { exportApp } from './exportApp';
import { serveWebExport } from './serveWebExport';
import { MOBILE, runScript, storeDir } from './workspace';

runScript(async () => {
  const store = storeDir();
  const out = path.join(MOBILE, 'dist/preview');
  await ensureContent(store);
  await exportApp({ store, out, platforms: ['web'], backendUrl: process.env.BACKEND_URL });
  const { url } = await serveWebExport(out, Number(process.env.PORT || 8081));
  console.log(`\nOpen ${url}`);
});
