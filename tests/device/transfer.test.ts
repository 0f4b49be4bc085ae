import fc from 'fast-check';

import { highlight, saveSection, storeAndDevice, userData } from '../support/device';
import { regulations, rule, scratchFolders } from '../support/drafts';
import { manualOf } from '../support/inventedManual';
import { assertFileFits, gatherSaved, importSaved, readSavedFile } from '@avregs/edition/saved';

const newFolder = scratchFolders();
const NOTHING_NEW = { bookmarks: 0, highlights: 0, studied: 0 };

async function deviceWith(...drafts) {
  const device = await storeAndDevice(newFolder);
  for (const draft of drafts) await device.update(draft);
  return device;
}

const fileOf = async ({ db }) => JSON.stringify(await gatherSaved(db));
const importTo = ({ db }, text) => importSaved(db, readSavedFile(text));
const notesOf = async ({ db }) =>
  (await db.all('SELECT note FROM highlight ORDER BY rowid')).map(({ note }) => note);

test('rows land on their own text under its new number, and a second import adds nothing', async () => {
  const old = await deviceWith(manualOf('2020-01-01', 'Kites', 'Gliders'));
  await saveSection(old.db, 'AIM-1-1-2');
  const mark = await highlight(old.db, 'AIM-1-1-2', 'picks a field');
  const now = await deviceWith(manualOf('2020-01-02', 'Gliders', 'Kites'));
  await saveSection(now.db, 'AIM-1-1-2');

  const file = await fileOf(old);
  expect(await importTo(now, file)).toEqual({ bookmarks: 1, highlights: 1, studied: 1, absent: 0 });
  expect(Object.values(await now.bookmarks()).sort()).toEqual([
    'AIM-1-1-1 Gliders',
    'AIM-1-1-2 Kites',
  ]);
  expect(await now.shown(mark)).toContain('pilot [picks a field] early');

  const rows = await userData(now.db);
  expect(await importTo(now, file)).toMatchObject(NOTHING_NEW);
  expect(await userData(now.db)).toEqual(rows);
});

test('a rule is found under a new heading, but not once it is reserved', async () => {
  const old = await deviceWith(
    regulations('2020-01-01', [
      rule('901.1', 'Kites.', '(a) Hold the line with both hands in a strong wind.', '(b) Land.'),
      rule('901.3', 'Tails.', 'Tie one on.'),
    ]),
  );
  await saveSection(old.db, '14CFR-901.3');
  const kept = await highlight(old.db, '14CFR-901.1', 'both hands');
  const lost = await highlight(old.db, '14CFR-901.1', 'Land');
  const now = await deviceWith(
    regulations('2020-01-02', [
      rule(
        '901.1',
        'Sails.',
        '(a) Look up.',
        '(b) Hold the line with both hands in a strong wind.',
      ),
      rule('901.3', '[Reserved]'),
    ]),
  );
  await importTo(now, await fileOf(old));
  expect(await now.shown(kept)).toBe('(b) Hold the line with [both hands] in a strong wind.');
  expect(await now.shown(lost)).toBe('orphaned: Land');
  expect(Object.values(await now.bookmarks())).toEqual(['absent: § 901.3 Tails.']);
});

test('rows on a paragraph that the device lacks wait for the update that brings it', async () => {
  const ahead = await deviceWith(manualOf('2020-01-02', 'Gliders', 'Kites'));
  await saveSection(ahead.db, 'AIM-1-1-1');
  const mark = await highlight(ahead.db, 'AIM-1-1-1', 'picks a field');
  const behind = await deviceWith(manualOf('2020-01-01', 'Kites', 'Balloons'));
  expect(await importTo(behind, await fileOf(ahead))).toMatchObject({ absent: 1 });
  expect(Object.values(await behind.bookmarks())).toEqual(['absent: AIM 1-1-1 Gliders']);
  expect(await importTo(ahead, await fileOf(behind))).toMatchObject(NOTHING_NEW);

  await behind.update(manualOf('2020-01-03', 'Kites', 'Balloons', 'Gliders'));
  expect(Object.values(await behind.bookmarks())).toEqual(['AIM-1-1-3 Gliders']);
  expect(await behind.shown(mark)).toContain('pilot [picks a field] early');
});

test('a removed paragraph is never doubled, and never becomes the one that took its number', async () => {
  const later = manualOf('2020-01-02', 'Kites', 'Balloons');
  const old = await deviceWith(manualOf('2020-01-01', 'Kites', 'Gliders', 'Balloons'));
  await saveSection(old.db, 'AIM-1-1-2');
  await highlight(old.db, 'AIM-1-1-2', 'picks a field');
  const before = await fileOf(old);
  await old.update(later);
  const after = await fileOf(old);

  const now = await deviceWith(later);
  await importTo(now, after);
  for (const device of [old, now]) {
    for (const file of [before, after]) {
      expect(await importTo(device, file)).toMatchObject(NOTHING_NEW);
    }
  }
  expect(Object.values(await now.bookmarks())).toEqual(['absent: AIM 1-1-2 Gliders']);
});

describe('with one highlight', () => {
  let device, file;
  beforeEach(async () => {
    device = await deviceWith(manualOf('2020-01-01', 'Gliders'));
    await saveSection(device.db, 'AIM-1-1-1');
    await highlight(device.db, 'AIM-1-1-1', 'picks a field');
    file = await fileOf(device);
  });

  test.each([
    ['', ['My note']],
    ['My note, and more', ['My note, and more']],
    ['Another', ['Another\nMy note']],
    ['n'.repeat(500), ['n'.repeat(500), 'My note']],
  ])('two notes on the same words are both kept, once (%#)', async (note, notes) => {
    await device.db.run(`UPDATE highlight SET id = 'made here', note = ?`, [note]);
    await importTo(device, file);
    await importTo(device, file);
    expect(await notesOf(device)).toEqual(notes);
  });

  test('any note comes back as it was typed', async () => {
    const typed = fc.string({ unit: 'grapheme', maxLength: 40 });
    const property = fc.asyncProperty(typed, async (note) => {
      await device.db.run('UPDATE highlight SET note = ?', [`"${note}'\n`]);
      const text = await fileOf(device);
      await device.db.run('DELETE FROM highlight');
      await importTo(device, `\ufeff${text}\r\n`);
      expect(await notesOf(device)).toEqual([`"${note}'\n`]);
    });
    await fc.assert(property, { seed: 1, numRuns: 30 });
  });

  test('a highlight whose offset is off is found by its words', async () => {
    const { id } = await device.db.get('DELETE FROM highlight RETURNING id');
    await importTo(device, file.replace(/"start":\d+/, '"start":9999'));
    expect(await device.shown(id)).toContain('pilot [picks a field] early');
  });

  test('a file that is cut off anywhere is refused as such', () => {
    for (let length = 1; length < file.length; length += 1) {
      expect(() => readSavedFile(file.slice(0, length))).toThrow('cut off');
    }
  });

  test.each([
    [() => ' ', 'is empty'],
    [() => '%PDF-1.7', 'not an export'],
    [() => '{"version":1,"editions":[]}', 'not an export'],
    [() => file.replace('"version":1', '"version":2'), 'newer version'],
    [() => file.replace('yellow', 'plaid'), 'damaged at editions.0.sections.0.highlights.0.color'],
    [() => file.replace('"AIM-1-1-1"', '"Kites"'), 'damaged at editions.0'],
  ])('a wrong file is refused with its fault (%#)', (text, message) => {
    expect(() => readSavedFile(text())).toThrow(message);
  });

  test('an import that fails at its last row changes nothing', async () => {
    await device.db.exec(`DELETE FROM bookmark; DELETE FROM highlight;
      CREATE TRIGGER full BEFORE INSERT ON highlight BEGIN SELECT raise(FAIL, 'No room'); END`);
    await expect(importTo(device, file)).rejects.toMatchObject({ message: 'No room' });
    expect(await device.bookmarks()).toEqual({});
  });
});

test('a huge file is refused by its size', () => {
  expect(() => assertFileFits(50e6 + 1)).toThrow('50 MB');
});
