import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

// Real paths have spaces ("Application Support"), which file URIs escape.
const root = mkdtempSync(path.join(tmpdir(), 'a phone-'));

export const disk = {
  app: path.join(root, 'app'),
  cache: path.join(root, 'cache'),
  databases: path.join(root, 'SQLite'),
  freeBytes: 0,

  format() {
    disk.remove();
    for (const folder of [disk.app, disk.cache]) mkdirSync(folder, { recursive: true });
    disk.freeBytes = 10e9;
  },

  remove: () => rmSync(root, { recursive: true, force: true }),
};

disk.format();
