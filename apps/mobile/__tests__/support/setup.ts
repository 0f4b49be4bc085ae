// Stands in for native code only: each library's own JavaScript runs as it does on a phone.
import { BOOKS } from '@avregs/edition/format';

import { audioModule } from './native/audio';
import { assetModule, assetRegistry, registerBook } from './native/bundle';
import { documentPickerModule, sharingModule } from './native/documents';
import { cryptoModule, fileSystemModule } from './native/files';
import { speechModule } from './native/speech';
import { sqliteModule } from './native/sqlite';
import { phone } from './phone';

const NATIVE_MODULES = {
  ExpoAsset: assetModule,
  ExpoAudio: audioModule,
  ExpoCrypto: cryptoModule,
  ExpoDocumentPicker: documentPickerModule,
  ExpoSharing: sharingModule,
  ExpoKeepAwake: () => ({
    activate: async (tag) => phone.wakeLocks.add(tag),
    deactivate: async (tag) => phone.wakeLocks.delete(tag),
  }),
  ExpoSpeech: speechModule,
  ExpoSQLite: sqliteModule,
  FileSystem: fileSystemModule,
};

const core = require('expo-modules-core');
jest.doMock('expo-modules-core', () => ({
  ...core,
  requireNativeModule: (name) => NATIVE_MODULES[name]?.() ?? core.requireNativeModule(name),
}));

jest.doMock('@react-native/assets-registry/registry', () => assetRegistry);
jest.doMock('@bundled/build.json', () => phone.build, { virtual: true });
for (const book of BOOKS) {
  const id = registerBook(book);
  jest.doMock(`@bundled/${book}.db`, () => id, { virtual: true });
}

jest.doMock('@react-native-async-storage/async-storage', () => phone.storage);
jest.doMock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.doMock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 0 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 40 }),
}));
jest.doMock('../../src/ui/useOwnWidth', () => ({ useOwnWidth: () => ({ width: 390 }) }));
jest.doMock('../../global.css', () => ({}));
// These want a development server.
jest.doMock('expo/devtools', () => ({ getDevToolsPluginClientAsync: () => new Promise(() => {}) }));

// Expo's fetch is native. Node's own, which it replaced, takes its place.
globalThis.fetch = globalThis.originalfetch;
const nodeFetch = { fetch };
jest.doMock('expo/src/winter/fetch', () => nodeFetch);

// The same phone serves every launch of the app.
jest.doMock('./phone', () => ({ phone }));
jest.resetModules();

void phone.erase();
afterAll(() => {
  phone.endProcess();
  phone.disk.remove();
});
