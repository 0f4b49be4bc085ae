import { copyFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { disk } from './disk';
import { isAndroid, nativeModule } from './nativeModule';

/** What `@bundled/build.json` holds. */
export const build = { editions: [], backendUrl: undefined, sentryDsn: undefined };

let store;

/** Puts a store's editions into the app, as installing a build made from that store would. */
export function bundle(folder, editions) {
  store = folder;
  build.editions = editions;
}

function unpack(id, target) {
  const entry = build.editions.find((edition) => edition.id === id);
  copyFileSync(path.join(store, entry.url), target);
  return pathToFileURL(target).href;
}

// jest-expo gives every ordinary asset the id 1.
const assets = [undefined, { name: 'asset', type: 'bin', hash: 'asset' }];

export const assetRegistry = {
  registerAsset: (asset) => assets.push(asset) - 1,
  getAssetByID: (id) => ({ httpServerLocation: '/assets', scales: [1], ...assets[id] }),
};

/** Like a real asset's hash, an edition's id changes with its content. */
export const registerBook = (name) =>
  assetRegistry.registerAsset({
    name,
    type: 'db',
    get hash() {
      return build.editions.find(({ book }) => book === name).id;
    },
  });

export const assetModule = () =>
  nativeModule({
    /** iOS answers with the file inside the app. Android copies it from the package to the cache. */
    async downloadAsync(uri, hash, type) {
      if (type !== 'db') return uri;
      const folder = isAndroid ? disk.cache : disk.app;
      return unpack(hash, path.join(folder, `ExponentAsset-${hash}.${type}`));
    },
  });
