import path from 'node:path';
import { parseArgs } from 'node:util';

import { ensureContent } from './ensureContent';
import { exportApp } from './exportApp';
import { fromUser, MOBILE, runScript, storeDir } from './workspace';

runScript(async () => {
  const { values, positionals } = parseArgs({
    options: { out: { type: 'string' } },
    allowPositionals: true,
  });
  const store = storeDir();
  await ensureContent(store);
  await exportApp({
    store,
    backendUrl: process.env.BACKEND_URL,
    platforms: positionals.length > 0 ? positionals : ['ios', 'android'],
    out: values.out ? fromUser(values.out) : path.join(MOBILE, 'dist/export'),
  });
});
