import { copyFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import Sqlite from 'better-sqlite3';
import fc from 'fast-check';

import { openDevice } from '../../apps/backend/src/device';
import { activeContent, saveSection, storeAndDevice } from '../support/device';
import { regulations, rule, scratchFolders } from '../support/drafts';
import {
  activateReadyEditions,
  installEdition,
  listEditions,
  wantsEdition,
} from '@avregs/edition/install';

const newFolder = scratchFolders();
const kites = (day, feet) =>
  regulations(`2020-01-0${day}`, [
    rule('901.1', 'Kites.', `Stay under ${feet} feet.`),
    rule('901.2', 'Lines.', 'Use twine.'),
  ]);
const statuses = async (db) => (await listEditions(db)).map(({ status }) => status);

async function deviceWithUpdateWaiting() {
  const device = await storeAndDevice(newFolder);
  const first = await device.update(kites(1, 100));
  return { ...device, first, second: await device.publish(kites(2, 200)) };
}

test('a ready edition shows nothing until the swap', async () => {
  const { db, stage, second } = await deviceWithUpdateWaiting();
  const before = await activeContent(db);
  await stage(second);
  expect(await activeContent(db)).toEqual(before);
  expect(await statuses(db)).toEqual(['ready', 'active']);

  expect(await activateReadyEditions(db)).toEqual(['REG']);
  expect((await activeContent(db)).text[0].html).toContain('200 feet');
  expect(await statuses(db)).toEqual(['active', 'superseded']);
});

test('progress rises to 1', async () => {
  const { db, storeDir, second } = await deviceWithUpdateWaiting();
  const fractions = [];
  await installEdition(db, second, path.join(storeDir, second.url), (f) => fractions.push(f));
  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  expect(fractions.at(-1)).toBe(1);
});

test('two editions a book are kept, and a bookmark outlives the one it was made in', async () => {
  const { db, update, bookmarks } = await storeAndDevice(newFolder);
  await update(kites(1, 100));
  await saveSection(db, '14CFR-901.1');
  for (const day of [2, 3, 4]) await update(kites(day, day * 100));

  expect(await statuses(db)).toEqual(['active', 'superseded']);
  expect(await db.all(`SELECT plain FROM body WHERE plain LIKE 'Stay%' ORDER BY 1`)).toEqual([
    { plain: 'Stay under 300 feet.' },
    { plain: 'Stay under 400 feet.' },
  ]);
  expect(await bookmarks()).toEqual({ '14CFR-901.1': '14CFR-901.1 Kites.' });
  expect(await db.all('SELECT old_html FROM change_record')).toHaveLength(3);
});

test('two updates that arrive before a swap are compared with what the user has', async () => {
  const { db, stage, publish, second, changes } = await deviceWithUpdateWaiting();
  await stage(second);
  const third = await publish(
    regulations('2020-01-03', [rule('901.1', 'Kites.', 'Stay under 100 feet.')]),
  );
  await stage(third);
  await activateReadyEditions(db);

  expect(await changes()).toEqual(['removed 14CFR-901.2']);
  expect(await db.all('SELECT from_date, to_date FROM edition_pair')).toEqual([
    { from_date: '2020-01-01', to_date: '2020-01-03' },
  ]);
});

test('a bookmark saved during an install that fails is kept, and did not wait for it', async () => {
  const { db, stage, second } = await deviceWithUpdateWaiting();
  await db.exec(`CREATE TEMP TRIGGER fault BEFORE INSERT ON change_record
    BEGIN SELECT raise(ROLLBACK, 'broken'); END`);
  const order = [];
  await Promise.all([
    stage(second).catch((error) => order.push(error.message)),
    saveSection(db, '14CFR-901.1').then(() => order.push('saved')),
  ]);
  expect(order).toEqual(['saved', 'broken']);
  expect(await db.all('SELECT id FROM bookmark')).toHaveLength(1);
});

describe('a bad file leaves the active edition and marks the attempt failed', () => {
  const edit = (sql) => (file) => new Sqlite(file).exec(sql).close();
  test.each([
    ['an unknown format', edit('PRAGMA user_version = 99'), /unknown format 99/],
    ['another edition', edit(`UPDATE edition SET id = 'other'`), /not the edition/],
    ['another source', edit(`UPDATE edition SET source_id = 'official'`), /not the edition/],
    ['a delta from elsewhere', edit(`UPDATE edition SET base_id = 'x'`), /only to edition x/],
    ['missing text', edit('DELETE FROM body'), /lacks the text of 14CFR-901.1/],
    ['no sections', edit('DELETE FROM section'), /lacks every section/],
    ['a web page', (file) => writeFileSync(file, '<html>'.repeat(500)), /its file cannot be read/],
  ])('%s', async (_, spoil, message) => {
    const { db, storeDir, second, stage } = await deviceWithUpdateWaiting();
    const before = await activeContent(db);
    const file = path.join(newFolder(), 'spoilt');
    copyFileSync(path.join(storeDir, second.url), file);
    spoil(file);

    const error = await installEdition(db, second, file).catch((cause) => cause);
    expect(error.message).toMatch(message);
    expect(await activateReadyEditions(db)).toEqual([]);
    expect(await activeContent(db)).toEqual(before);
    expect(await statuses(db)).toEqual(['failed', 'active']);

    await stage(second);
    expect(await statuses(db)).toEqual(['ready', 'active']);
  });
});

test('text that returns to the superseded edition makes it active again', async () => {
  const { db, update, changes } = await storeAndDevice(newFolder);
  const first = await update(kites(1, 100));
  await update(kites(1, 200));
  await update(kites(1, 100));
  expect((await listEditions(db))[0]).toMatchObject({
    id: first.id,
    revision: 3,
    status: 'active',
  });
  expect((await activeContent(db)).text[0].html).toContain('100 feet');
  expect(await changes()).toEqual(['amended 14CFR-901.1']);
});

test('an older edition is refused', async () => {
  const { db, stage, first, second } = await deviceWithUpdateWaiting();
  await stage(second);
  await activateReadyEditions(db);
  await expect(stage(first)).rejects.toThrow(/older/);
});

test.each([
  ['a later date', {}, { effectiveDate: '2020-02-01' }, true],
  ['a later revision', {}, { revision: 3 }, true],
  ['an earlier date', {}, { effectiveDate: '2019-01-01', revision: 9 }, false],
  ['one older than the ready one', { status: 'ready' }, { revision: 1 }, false],
  ['one that failed before', { status: 'failed' }, { id: 'held' }, true],
  ['the same date in a newer format', { format: 1 }, { revision: 1, format: 2 }, true],
  [
    'an earlier date in a newer format',
    { format: 1 },
    { effectiveDate: '2019-01-01', format: 2 },
    false,
  ],
  ['an unknown format', {}, { revision: 3, format: 99 }, false],
  ['test content over official', { sourceId: 'official' }, { revision: 3 }, false],
  ['older official content', {}, { sourceId: 'official', effectiveDate: '2019-01-01' }, true],
  ['anything over the sample', { sourceId: 'sample' }, { effectiveDate: '2019-01-01' }, true],
  ['the sample over anything', {}, { sourceId: 'sample', revision: 3 }, false],
])('wanting %s', (_, held, offered, wanted) => {
  const base = { book: 'REG', effectiveDate: '2020-01-01', revision: 2, sourceId: 'test' };
  const editions = [{ ...base, id: 'held', status: 'active', ...held }];
  expect(wantsEdition({ ...base, id: 'new', format: 1, ...offered }, editions)).toBe(wanted);
});

test('any mix of deltas, full files and skipped swaps gives what a first install gives', async () => {
  const rules = fc.uniqueArray(fc.tuple(fc.integer({ min: 1, max: 8 }), fc.nat(2)), {
    minLength: 1,
    selector: ([number]) => number,
  });
  const step = fc.record({ rules, byDelta: fc.boolean(), swaps: fc.boolean() });
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 2, maxLength: 5 }),
    async (steps) => {
      const { db, storeDir, publish, stage } = await storeAndDevice(newFolder);
      let entry;
      for (const [index, { rules, byDelta, swaps }] of steps.entries()) {
        const toRule = ([number, text]) =>
          rule(`90${number % 2}.${number}`, 'Kites.', `Text ${text} on § 901.1.`);
        entry = await publish(regulations(`2020-01-0${index + 1}`, rules.map(toRule)));
        const active = (await listEditions(db)).find(({ status }) => status === 'active');
        await stage(
          entry,
          byDelta ? entry.deltas.find(({ baseId }) => baseId === active?.id) : entry,
        );
        if (swaps) await activateReadyEditions(db);
      }
      await activateReadyEditions(db);

      const fresh = await openDevice(':memory:');
      await installEdition(fresh, entry, path.join(storeDir, entry.url));
      await activateReadyEditions(fresh);
      expect(await activeContent(db)).toEqual(await activeContent(fresh));
    },
  );
  await fc.assert(property, { seed: 5, numRuns: 15 });
});
