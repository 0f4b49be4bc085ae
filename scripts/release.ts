import { OFFICIAL_SOURCE } from '@avregs/edition/format';

import { readManifest } from '../apps/backend/src/publish/store';
import { assertFitForStore } from '../apps/mobile/storeBuildCheck';
import { buildSettings, bundleContent } from './bundleContent';
import { isBuilt } from './ensureContent';
import { runBackend, runExpo, runScript, storeDir } from './workspace';

runScript(async () => {
  const store = storeDir();
  const backendUrl = process.env.BACKEND_URL;
  const { editions } = readManifest(store);

  // Before the long download. Metro checks again when Xcode or Gradle bundles the app.
  assertFitForStore({ editions, backendUrl, ...buildSettings() });
  if (!isBuilt(store)) {
    await runBackend(['build', '--source', OFFICIAL_SOURCE, '--store', store]);
  }
  const build = bundleContent({ store, backendUrl, name: 'app' });
  await runExpo(['prebuild', '--clean', '--no-install']);

  for (const { id, currentThrough } of build.editions) {
    console.log(`Bundled ${id}, current through ${currentThrough}`);
  }
  console.log('Now build apps/mobile/ios and apps/mobile/android as docs/releasing.md says.');
});
