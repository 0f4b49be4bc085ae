import { closeSync, openSync, writeSync } from 'node:fs';

import { installStore, openDevice } from '../../../../../apps/backend/src/device';
import {
  activeContent,
  highlight,
  saveSection,
  storeAndDevice,
  userData,
} from '../../../../../tests/support/device';
import { scratchFolders } from '../../../../../tests/support/drafts';
import { activateReadyEditions, clearContent, listEditions } from '..';
import { manualOf } from './texts';

const newFolder = scratchFolders();

/** The user's rows were made in the second edition, which renumbered, added and removed. */
async function updatedDevice() {
  const device = await storeAndDevice(newFolder);
  const bundled = await device.update(manualOf('2020-01-01', 'Kites', 'Gliders', 'Balloons'));
  await device.db.run(`INSERT INTO bookmark VALUES ('early', 'AIM-1-1-3', 1)`);
  await device.update(manualOf('2020-01-02', 'Blimps', 'Kites', 'Gliders'));
  for (const id of ['AIM-1-1-1', 'AIM-1-1-2']) await saveSection(device.db, id);
  const marks = [
    await highlight(device.db, 'AIM-1-1-1', 'the'),
    await highlight(device.db, 'AIM-1-1-2', 'the'),
  ];
  const repair = async () => {
    await clearContent(device.db);
    await device.stage(bundled);
    await activateReadyEditions(device.db);
  };
  return { ...device, marks, repair };
}

test('content tables and indexes with damaged pages are rebuilt, and user data is kept', async () => {
  const { db, dbPath, storeDir } = await updatedDevice();
  const [content, saved] = [await activeContent(db), await userData(db)];
  const records = await db.all('SELECT * FROM change_record');
  const roots = await db.all(
    `SELECT rootpage, (SELECT * FROM pragma_page_size) AS size FROM sqlite_schema
     WHERE rootpage > 0 AND rowid >= (SELECT rowid FROM sqlite_schema WHERE name = 'body')`,
  );
  await db.close();
  const file = openSync(dbPath, 'r+');
  for (const { rootpage, size } of roots)
    writeSync(file, Buffer.alloc(size, 0xff), 0, size, (rootpage - 1) * size);
  closeSync(file);

  const reopened = await openDevice(dbPath);
  await expect(activeContent(reopened)).rejects.toMatchObject({ code: 'SQLITE_CORRUPT' });
  await clearContent(reopened);
  expect(await listEditions(reopened)).toEqual([]);
  await installStore(reopened, storeDir);

  expect(await reopened.all('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  expect(await activeContent(reopened)).toEqual(content);
  expect(await userData(reopened)).toEqual(saved);
  expect(await reopened.all('SELECT * FROM change_record')).toEqual(records);
});

test('on older bundled content each row is on its own text or marked absent', async () => {
  const { repair, bookmarks, shown, marks } = await updatedDevice();
  await repair();
  expect(await bookmarks()).toEqual({
    early: 'AIM-1-1-3 Balloons',
    'AIM-1-1-1': 'absent: AIM 1-1-1 Blimps',
    'AIM-1-1-2': 'AIM-1-1-1 Kites',
  });
  expect(await shown(marks[0])).toBe('orphaned: the');
  expect(await shown(marks[1])).toContain('from [the] ground');
});

test('updating again restores every row and lists the changes once', async () => {
  const { db, storeDir, repair, bookmarks } = await updatedDevice();
  const [saved, opened] = [await userData(db), await bookmarks()];
  await repair();
  await repair();
  await installStore(db, storeDir);
  expect(await userData(db)).toEqual(saved);
  expect(await bookmarks()).toEqual(opened);
  expect(await db.all('SELECT id FROM edition_pair')).toHaveLength(1);
});

test('absent rows come back in an edition later than the one they were made in', async () => {
  const { repair, update, bookmarks, shown, marks } = await updatedDevice();
  await repair();
  await update(manualOf('2020-01-03', 'Rockets', 'Kites', 'Blimps'));
  expect(await bookmarks()).toEqual({
    early: 'removed: AIM 1-1-3 Balloons',
    'AIM-1-1-1': 'AIM-1-1-3 Blimps',
    'AIM-1-1-2': 'AIM-1-1-2 Kites',
  });
  expect(await shown(marks[0])).toContain('after [the] gusts');
});

test.each(['body', 'section_row'])(
  'a device that has lost the table %s is repaired',
  async (table) => {
    const { db, dbPath, storeDir } = await updatedDevice();
    const content = await activeContent(db);
    await db.exec(`DROP TABLE ${table}`);
    await db.close();

    const reopened = await openDevice(dbPath);
    await clearContent(reopened);
    await installStore(reopened, storeDir);
    expect(await activeContent(reopened)).toEqual(content);
  },
);
