import { rename, rm, writeFile } from 'node:fs/promises';

/**
 * Readers see the old file or the whole new one. (write-file-atomic takes a short write, which is
 * how a disk fills up, for a whole one.)
 */
export async function replaceFile(file: string, data: string | Uint8Array): Promise<void> {
  const unfinished = `${file}.${process.pid}`;
  try {
    await writeFile(unfinished, data, { flush: true });
    await rename(unfinished, file);
  } finally {
    await rm(unfinished, { force: true });
  }
}
