import getPort from 'get-port';
import ky from 'ky';

import { buildSqliteWorker } from './buildSqliteWorker';
import { bundleContent } from './bundleContent';
import { ensureContent } from './ensureContent';
import { runBackend, runExpo, runScript, storeDir } from './workspace';

/** Asks for the bundle first, so that the address works as soon as it is printed. */
async function announceWhenBundled(address: string) {
  const patient = { timeout: false, retry: { limit: 120, delay: () => 1000 } } as const;
  const page = await ky(address, patient).text();
  const bundle = /<script src="([^"]+)"/.exec(page)?.[1] ?? '';
  await ky(new URL(bundle, address), { timeout: false }).arrayBuffer();
  console.log(`\nOpen ${address}\n`);
}

runScript(async () => {
  const store = storeDir();
  const port = process.env.PORT || String(await getPort({ port: 8081 }));
  const backendPort = String(await getPort({ port: 8787, exclude: [Number(port)] }));

  await ensureContent(store);
  await buildSqliteWorker();
  const backendUrl = process.env.BACKEND_URL || `http://localhost:${backendPort}`;
  bundleContent({ store, backendUrl, name: 'app' });

  await Promise.all([
    runBackend(['serve', '--store', store, '--port', backendPort]),
    runExpo(['start', '--port', port]).then(() => process.exit()),
    announceWhenBundled(`http://localhost:${port}`),
  ]);
});
