import { proxy } from 'comlink';
import { Asset } from 'expo-asset';

import type { LocalFile } from './localFile';
import { sqliteWorker } from './web/sqliteWorker';

export async function openBundledFile(
  assetId: number,
  onBytes: (bytes: number) => void,
): Promise<LocalFile> {
  const { name, uri } = Asset.fromModule(assetId);
  const path = `/incoming/bundled-${name}`;
  await sqliteWorker.importUrl(path, new URL(uri, location.href).href, proxy(onBytes));
  return { path, release: () => sqliteWorker.removeFile(path) };
}
