import { statSync } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';

import { MissingFileError, SourceError, type Source } from '../source';
import { pathInCopy } from './layout';
import { MAX_FILE_BYTES, TOO_LARGE } from './limits';

async function readWhole(file: URL): Promise<Uint8Array> {
  if ((await stat(file)).size > MAX_FILE_BYTES) throw new Error(TOO_LARGE);
  return readFile(file);
}

export function folderSource(id: string, folder: string): Source {
  if (!statSync(folder, { throwIfNoEntry: false })?.isDirectory()) {
    throw new SourceError(
      folder,
      'no such folder. A source is official, sample, a folder or a URL',
    );
  }
  const root = pathToFileURL(`${folder}/`);
  return {
    id,
    async read(url) {
      const file = pathInCopy(url);
      return readWhole(new URL(file, root)).catch((error: NodeJS.ErrnoException) => {
        if (error.code !== 'ENOENT') throw new SourceError(url, error.message);
        throw new MissingFileError(url, `missing (no ${file} in ${folder})`);
      });
    },
  };
}
