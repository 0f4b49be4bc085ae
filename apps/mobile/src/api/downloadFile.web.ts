import { proxy } from 'comlink';

import type { LocalFile } from '../device/localFile';
import { sqliteWorker } from '../device/web/sqliteWorker';
import type { Transfer } from './downloadFile';

const PATH = '/incoming/update';

export async function downloadFile(url: string, transfer: Transfer): Promise<LocalFile> {
  // The browser's cache would keep a second copy, and would answer a retry with the same bad file.
  const response = await fetch(url, { signal: transfer.signal, cache: 'no-store' });
  if (!response.ok || !response.body) throw new Error(`${url} answered ${response.status}.`);
  const reader = response.body.getReader();
  const chunks: Uint8Array<ArrayBuffer>[] = [];
  let received = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    chunks.push(chunk.value);
    transfer.onBytes((received += chunk.value.length));
  }
  const blob = new Blob(chunks);
  await transfer.verify(new Uint8Array(await blob.arrayBuffer()));

  const blobUrl = URL.createObjectURL(blob);
  await sqliteWorker
    .importUrl(
      PATH,
      blobUrl,
      proxy(() => {}),
    )
    .finally(() => URL.revokeObjectURL(blobUrl));
  return { path: PATH, release: () => sqliteWorker.removeFile(PATH) };
}

export async function freeBytes(): Promise<number> {
  const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
  return quota - usage;
}
