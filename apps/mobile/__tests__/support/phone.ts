import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import storage from '@react-native-async-storage/async-storage/jest/async-storage-mock';

import { fixtureStore } from '../../../../tests/support/shared';
import { audio } from './native/audio';
import { build, bundle } from './native/bundle';
import { disk } from './native/disk';
import { drive } from './native/documents';
import { speech } from './native/speech';
import { dropConnections } from './native/sqlite';
import { dropTimers } from './native/timers';

/** Everything that outlives the app's process. */
export const phone = {
  audio,
  build,
  disk,
  drive,
  speech,
  storage,
  wakeLocks: new Set(),

  /** Installs a build with this store's editions over the one that is there. */
  installBuild(store) {
    const manifest = path.join(store, 'manifest');
    bundle(store, existsSync(manifest) ? JSON.parse(readFileSync(manifest, 'utf8')).editions : []);
  },

  endProcess() {
    dropConnections();
    dropTimers();
    speech.queue = [];
    audio.reset();
  },

  /** A phone that has never opened the app, with a build of the sample. */
  async erase() {
    phone.endProcess();
    disk.format();
    speech.reset();
    Object.assign(build, {
      backendUrl: undefined,
      sentryDsn: undefined,
      privacyUrl: undefined,
      termsUrl: undefined,
    });
    phone.installBuild(fixtureStore('sample'));
    await storage.clear();
  },
};
