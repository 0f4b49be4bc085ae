import { cpSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { startBackend } from '../../../../tests/support/backendProcess';
import { fixtureStore, REPO_ROOT } from '../../../../tests/support/shared';
import { phone } from './phone';

/** The sample a month later, with one sentence amended, behind the real server. */
export async function serveAmendedSample(whileServed) {
  const [source, store] = ['source', 'store'].map((name) => path.join(phone.disk.app, '..', name));
  const inApi = (file) => path.join(source, 'ecfr/api/versioner/v1', file);
  const edit = (file, from, to) =>
    writeFileSync(inApi(file), readFileSync(inApi(file), 'utf8').replaceAll(from, to));
  cpSync(path.join(REPO_ROOT, 'apps/backend/sample'), source, { recursive: true });
  cpSync(fixtureStore('sample'), store, { recursive: true });
  renameSync(inApi('full/2025-01-02'), inApi('full/2025-02-03'));
  edit('titles.json', '2025-01-02', '2025-02-03');
  edit('full/2025-02-03/title-14.xml', 'Tap a result', 'Press a result');
  const backend = await startBackend(store, source);
  try {
    await backend.checked();
    phone.build.backendUrl = `${backend.url}/`;
    await whileServed();
  } finally {
    await backend.stop();
  }
}
