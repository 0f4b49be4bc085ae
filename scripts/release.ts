import { BOOKS, OFFICIAL_SOURCE } from '@avregs/edition/format';

import { readManifest } from '../apps/backend/src/publish/store';
import { assertFitForStore } from '../apps/mobile/storeBuildCheck';
import { bundleContent } from './bundleContent';
import { runBackend, runExpo, runScript, storeDir } from './workspace';

runScript(async () => {
  const store = storeDir();
  const backendUrl = process.env.BACKEND_URL;
  const { editions } = readManifest(store);

  // Before the long download. Metro checks again when Xcode or Gradle bundles the app.
  assertFitForStore({ editions, backendUrl });
  if (editions.length < BOOKS.length) {
    await runBackend(['build', '--source', OFFICIAL_SOURCE, '--store', store]);
  }
  const build = bundleContent({ store, backendUrl, name: 'app' });
  await runExpo(['prebuild', '--clean', '--no-install']);

  for (const { id, currentThrough } of build.editions) {
    console.log(`Bundled ${id}, current through ${currentThrough}`);
  }
  console.log('Now build apps/mobile/ios and apps/mobile/android as docs/releasing.md says.');
});
