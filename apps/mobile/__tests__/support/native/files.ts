import { createHash, randomUUID } from 'node:crypto';
import {
  createWriteStream,
  existsSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { disk } from './disk';
import { nativeModule } from './nativeModule';

class FileSystemPath {
  constructor(uri) {
    this.uri = uri;
  }

  validatePath() {
    if (!this.uri.startsWith('file:/')) throw new Error(`URI is not absolute: ${this.uri}`);
  }

  get exists() {
    return existsSync(fileURLToPath(this.uri));
  }

  get size() {
    return statSync(fileURLToPath(this.uri)).size;
  }

  listAsRecords() {
    const folder = fileURLToPath(this.uri);
    return readdirSync(folder, { withFileTypes: true }).map((entry) => ({
      isDirectory: entry.isDirectory(),
      uri: pathToFileURL(path.join(folder, entry.name)).href,
    }));
  }

  async bytes() {
    return new Uint8Array(readFileSync(fileURLToPath(this.uri)));
  }

  write(text) {
    writeFileSync(fileURLToPath(this.uri), text);
  }

  delete() {
    const file = fileURLToPath(this.uri);
    if (file.startsWith(disk.app)) throw new Error('Missing permission: the app is read-only');
    rmSync(file);
  }
}

export function fileSystemModule() {
  const downloads = new Map();
  const module = nativeModule({
    FileSystemFile: FileSystemPath,
    FileSystemDirectory: FileSystemPath,
    cacheDirectory: `${pathToFileURL(disk.cache).href}/`,

    /** Writes straight to the destination as Android does, so a failure leaves part of a file. */
    async downloadFileAsync(url, to, options, uuid) {
      downloads.set(uuid, new AbortController());
      const { signal } = downloads.get(uuid);
      const response = await fetch(url, { signal });
      if (!response.ok) throw new Error(`response has status ${response.status}`);
      if (to.exists && !options?.idempotent) throw new Error('Destination already exists');
      async function* reported() {
        let bytesWritten = 0;
        for await (const chunk of response.body) {
          yield chunk;
          bytesWritten += chunk.length;
          module.emit('downloadProgress', { uuid, data: { bytesWritten, totalBytes: -1 } });
        }
      }
      await pipeline(reported(), createWriteStream(fileURLToPath(to.uri)), { signal });
      return to.uri;
    },

    cancelDownloadAsync: (uuid) => downloads.get(uuid).abort(),
  });
  return Object.defineProperty(module, 'availableDiskSpace', { get: () => disk.freeBytes });
}

export const cryptoModule = () =>
  nativeModule({
    randomUUID,
    digestStringAsync: async (algorithm, text, { encoding }) =>
      createHash(algorithm).update(text).digest(encoding),
    digest(algorithm, output, data) {
      if (!ArrayBuffer.isView(data)) throw new Error('The data must be a typed array');
      output.set(createHash(algorithm).update(data).digest());
    },
  });
