import fs from 'node:fs';
import path from 'node:path';

import { eventually } from '../../../../../tests/support/backendProcess';
import { glossary, publishDrafts, scratchFolders, term } from '../../../../../tests/support/drafts';
import { healthOf } from '../../http/health';
import { keepChecking } from '../upkeep';

const newFolder = scratchFolders();
const kite = (meaning) => [glossary('2024-01-01', [term('KITE', meaning)])];
const glossaryHealth = (store, faults) => healthOf(store, faults).sources[2];

afterEach(() => jest.restoreAllMocks());

test('when writes fail, health says so and no file is left behind', async () => {
  const store = newFolder();
  const [entry] = await publishDrafts(store, kite('A sail.'));
  const files = fs.readdirSync(store, { recursive: true });
  fs.writeFileSync(path.join(store, 'ledger.json.123'), 'of a killed build');
  jest.spyOn(console, 'error').mockImplementation();
  const { writeFile } = fs.promises;
  jest.spyOn(fs.promises, 'writeFile').mockImplementation(async (file, data) => {
    if (!file.includes('ledger')) return writeFile(file, data);
    await writeFile(file, data.slice(0, 9));
    throw new Error('ENOSPC: no space left on device');
  });

  const faults = {};
  const stopping = new AbortController();
  const checking = keepChecking(
    store,
    () => publishDrafts(store, kite('A toy.')),
    stopping.signal,
    faults,
  );
  await eventually(() => faults.check);
  stopping.abort();
  await expect(checking).rejects.toMatchObject({ name: 'AbortError' });

  const error = expect.stringContaining('no space left');
  expect(glossaryHealth(store, faults)).toMatchObject({ ok: false, error, edition: entry.id });
  expect(fs.readdirSync(store, { recursive: true })).toEqual(files);
});

test('health says that the disk is full before a build fails for it', async () => {
  const store = newFolder();
  await publishDrafts(store, kite('A sail.'));
  expect(glossaryHealth(store, {}).ok).toBe(true);
  jest.spyOn(fs, 'statfsSync').mockReturnValue({ bavail: 1, bsize: 4096 });
  expect(glossaryHealth(store, {})).toMatchObject({
    ok: false,
    error: expect.stringMatching(/no room/),
  });
});
