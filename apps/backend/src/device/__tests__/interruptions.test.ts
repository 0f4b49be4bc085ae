import { spawnSync } from 'node:child_process';
import { copyFileSync } from 'node:fs';
import path from 'node:path';

import { activateReadyEditions } from '@avregs/edition/install';
import { buildSync } from 'esbuild';

import { manualOf, TEXTS } from '../../../../../tests/support/inventedManual';
import {
  activeContent,
  highlight,
  saveSection,
  storeAndDevice,
  userData,
} from '../../../../../tests/support/device';
import { manual, scratchFolders, topic } from '../../../../../tests/support/drafts';
import { REPO_ROOT } from '../../../../../tests/support/shared';
import { installStore, openDevice } from '..';

const newFolder = scratchFolders();
let storeDir, pristine, oldState, newState;

const stateOf = async (db) => ({
  content: await activeContent(db),
  saved: await userData(db),
  changes: await db.all(
    `SELECT kind, current_id FROM change_record
     WHERE pair_id IN (SELECT id FROM edition_pair WHERE applied_at) ORDER BY 1, 2`,
  ),
});

function copyOfDevice() {
  const dbPath = path.join(newFolder(), 'device.db');
  copyFileSync(pristine, dbPath);
  return dbPath;
}

// The update moves, amends, adds and removes, and is the third, so that it purges too.
beforeAll(async () => {
  const device = await storeAndDevice(newFolder);
  await device.update(manualOf('2020-01-01', 'Rockets', 'Gliders', 'Balloons'));
  await device.update(manualOf('2020-01-02', 'Kites', 'Gliders', 'Balloons'));
  for (const id of ['AIM-1-1-1', 'AIM-1-1-2', 'AIM-1-1-3']) {
    await saveSection(device.db, id);
    await highlight(device.db, id, 'the');
  }
  await device.publish(
    manual('2020-01-03', [
      topic('1-1-1', 'Gliders', 'Read this first.', TEXTS.Gliders),
      topic('1-1-2', 'Kites', TEXTS.Kites),
      topic('1-1-3', 'Blimps', ...Array(300).fill(TEXTS.Blimps)),
    ]),
  );
  ({ storeDir, dbPath: pristine } = device);
  oldState = await stateOf(device.db);
  const updated = await openDevice(copyOfDevice());
  await installStore(updated, storeDir);
  newState = await stateOf(updated);
});

/** Opens the device as the app would, and says which whole edition it found. */
async function relaunch(dbPath) {
  const db = await openDevice(dbPath);
  expect(await db.all('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  const state = await stateOf(db);
  const isOld = state.changes.length === oldState.changes.length;
  expect(state).toEqual(isOld ? oldState : newState);

  await activateReadyEditions(db);
  await installStore(db, storeDir);
  expect(await stateOf(db)).toEqual(newState);
  await db.close();
  return isOld ? 'old' : 'new';
}

test('killed after any write, the device opens on a whole edition and can finish', async () => {
  // Bundled once, since the process starts dozens of times.
  const script = path.join(newFolder(), 'update.cjs');
  buildSync({
    entryPoints: [path.join(__dirname, 'updateUntilKilled.ts')],
    outfile: script,
    bundle: true,
    platform: 'node',
    external: ['better-sqlite3'],
  });
  const env = { NODE_PATH: path.join(REPO_ROOT, 'node_modules') };

  const found = [];
  for (let write = 1; ; write += 1) {
    const dbPath = copyOfDevice();
    const run = spawnSync(process.execPath, [script, dbPath, storeDir, String(write)], { env });
    expect(String(run.stderr)).toBe('');
    if (run.signal !== 'SIGKILL') break;
    found.push(await relaunch(dbPath));
  }
  expect(found.join()).toMatch(/^(old,){20,}(new,)+new$/);
}, 180_000);

test('a disk that fills at any point leaves a whole edition, and a retry finishes', async () => {
  const found = [];
  for (let sparePages = 0; found.at(-1) !== 'new'; sparePages += 1) {
    const dbPath = copyOfDevice();
    const db = await openDevice(dbPath);
    const { page_count: pages } = await db.get('PRAGMA page_count');
    await db.exec(`PRAGMA max_page_count = ${pages + sparePages}`);
    const error = await installStore(db, storeDir).catch((cause) => cause);
    await db.close();
    found.push(await relaunch(dbPath));
    expect(error?.kind).toBe(found.at(-1) === 'old' ? 'full' : undefined);
  }
  expect(found.length).toBeGreaterThan(10);
});
