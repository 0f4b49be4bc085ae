import { existsSync } from 'node:fs';
import path from 'node:path';

import { OFFICIAL_SOURCE } from '@avregs/edition/format';

import { SAMPLE_DIR, SHARED_CORPUS_DIR } from '../paths';
import type { Source } from './source';
import { folderSource } from './transport/folderSource';
import { mirrorSource, officialSource } from './transport/webSources';

/**
 * Opens `official`, `sample`, or a folder or URL that holds `ecfr/` and `faa/`. Open it anew for
 * each run, since a run gets past the FAA's caches by a nonce of its own.
 */
export function openSource(name: string | undefined): Source {
  if (!name) return openSource(existsSync(SHARED_CORPUS_DIR) ? SHARED_CORPUS_DIR : OFFICIAL_SOURCE);
  if (name === OFFICIAL_SOURCE) return officialSource();
  if (name === 'sample') return folderSource('sample', SAMPLE_DIR);
  if (/^https?:\/\//i.test(name)) return mirrorSource(name);
  // npm runs scripts in the package's folder and keeps the user's own in INIT_CWD.
  return folderSource('folder', path.resolve(process.env.INIT_CWD ?? '', name));
}
