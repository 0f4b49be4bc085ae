import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { disk } from './disk';
import { nativeModule } from './nativeModule';

/** The user's own storage, which outlives a phone: the share sheet fills it and the picker reads it. */
export const drive = { file: undefined };

export const sharingModule = () =>
  nativeModule({
    shareAsync: async (uri) => void (drive.file = readFileSync(fileURLToPath(uri))),
  });

export const documentPickerModule = () =>
  nativeModule({
    /** Both systems hand over a copy in the app's cache. */
    async getDocumentAsync() {
      if (!drive.file) return { canceled: true, assets: null };
      const copy = path.join(disk.cache, 'picked');
      writeFileSync(copy, drive.file);
      return { canceled: false, assets: [{ uri: pathToFileURL(copy).href }] };
    },
  });
