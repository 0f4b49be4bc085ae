import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const sha256 = (data: string | Uint8Array) =>
  createHash('sha256').update(data).digest('hex');

/** Covers the name and bytes of every file under the folders, tests aside. */
export function hashFolders(folders: string[]): string {
  const lines = folders.flatMap((folder) =>
    readdirSync(folder, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => path.relative(folder, path.join(entry.parentPath, entry.name)))
      .filter((name) => !name.includes('__tests__'))
      .sort()
      .map((name) => `${name} ${sha256(readFileSync(path.join(folder, name)))}`),
  );
  return sha256(lines.join('\n'));
}
