import { exportApp } from '../../../scripts/exportApp';
import { runScript } from '../../../scripts/workspace';
import { fixtureStore, hasCorpus } from '../../support/shared';
import { hasChromium } from './browser';
import { BACKEND_PATH, webBuild } from './builds';

runScript(async () => {
  if (!hasChromium) return;
  const named = process.argv.slice(2);
  const available = hasCorpus ? ['sample', 'newer', 'older'] : ['sample'];
  for (const name of named.length > 0 ? named : available) {
    await exportApp({
      store: fixtureStore(name),
      out: webBuild(name),
      platforms: ['web'],
      backendUrl: BACKEND_PATH,
    });
  }
});
