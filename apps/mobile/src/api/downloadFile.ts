import { File, Paths } from 'expo-file-system';

import { toSqlitePath, type LocalFile } from '../device/localFile';

export interface Transfer {
  signal: AbortSignal;
  onBytes(received: number): void;
  /** Throws unless these are the bytes that were asked for. */
  verify(bytes: Uint8Array<ArrayBuffer>): Promise<void>;
}

/** One name serves every download, so a killed one leaves a single file for the next to replace. */
export async function downloadFile(url: string, transfer: Transfer): Promise<LocalFile> {
  const file = new File(Paths.cache, 'update.db');
  const release = async () => {
    if (file.exists) file.delete();
  };
  try {
    await File.downloadFileAsync(url, file, {
      idempotent: true,
      signal: transfer.signal,
      onProgress: ({ bytesWritten }) => transfer.onBytes(bytesWritten),
    });
    await transfer.verify(await file.bytes());
  } catch (error) {
    await release();
    throw error;
  }
  return { path: toSqlitePath(file.uri), release };
}

// iOS answers null when it cannot tell.
export const freeBytes = async (): Promise<number> => Paths.availableDiskSpace ?? Infinity;
