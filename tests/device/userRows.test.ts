import { highlight, saveSection, storeAndDevice, userData } from '../support/device';
import {
  glossary,
  manual,
  regulations,
  rule,
  scratchFolders,
  term,
  topic,
} from '../support/drafts';
import { activateReadyEditions } from '@avregs/edition/install';
import { manualOf, TEXTS } from '../support/inventedManual';

const newFolder = scratchFolders();

test('user rows follow paragraphs that trade places, also rows made just before the swap', async () => {
  const { db, update, publish, stage, bookmarks, shown, changes } = await storeAndDevice(newFolder);
  await update(manualOf('2020-01-01', 'Kites', 'Gliders'));
  await saveSection(db, 'AIM-1-1-1');
  await stage(await publish(manualOf('2020-01-02', 'Gliders', 'Kites')));
  await saveSection(db, 'AIM-1-1-2');
  await db.run(`UPDATE study_progress SET studied_at = 7 WHERE section_id = 'AIM-1-1-2'`);
  const mark = await highlight(db, 'AIM-1-1-2', 'picks a field');
  await activateReadyEditions(db);

  expect(await changes()).toEqual([
    'amended AIM-1-1-1 from AIM-1-1-2 (number)',
    'amended AIM-1-1-2 from AIM-1-1-1 (number)',
  ]);
  expect(await bookmarks()).toEqual({
    'AIM-1-1-1': 'AIM-1-1-2 Kites',
    'AIM-1-1-2': 'AIM-1-1-1 Gliders',
  });
  expect(await shown(mark)).toContain('pilot [picks a field] early');
  expect(await db.all('SELECT section_id FROM study_progress WHERE studied_at = 7')).toEqual([
    { section_id: 'AIM-1-1-1' },
  ]);
});

test('a bookmark on a removed paragraph never opens the one that takes its number', async () => {
  const { db, update, bookmarks, shown, changes } = await storeAndDevice(newFolder);
  await update(manualOf('2020-01-01', 'Kites', 'Gliders', 'Balloons'));
  await saveSection(db, 'AIM-1-1-2');
  const mark = await highlight(db, 'AIM-1-1-2', 'the');
  await update(manualOf('2020-01-02', 'Kites', 'Balloons'));
  expect(await changes()).toEqual([
    'amended AIM-1-1-2 from AIM-1-1-3 (number)',
    'removed AIM-1-1-2',
  ]);

  await update(manualOf('2020-01-03', 'Kites', 'Blimps'));
  await update(manualOf('2020-01-04', 'Kites', 'Rockets'));
  expect(await changes()).toEqual(['added AIM-1-1-2', 'removed AIM-1-1-2']);
  expect(await bookmarks()).toEqual({ 'AIM-1-1-2': 'removed: AIM 1-1-2 Gliders' });
  expect(await shown(mark)).toBe('orphaned: the');
  const record = await db.get(
    `SELECT old_html FROM bookmark b JOIN absent_section a ON a.id = b.section_id
     JOIN change_record c ON c.id = a.change_id`,
  );
  expect(record.old_html).toContain(TEXTS.Gliders);
});

test('a paragraph that is renumbered, retitled and reworded is still one paragraph', async () => {
  const { db, update, bookmarks } = await storeAndDevice(newFolder);
  await update(manualOf('2020-01-01', 'Kites'));
  await saveSection(db, 'AIM-1-1-1');
  await update(
    manual('2020-01-02', [
      topic('1-1-1', 'Blimps', TEXTS.Blimps),
      topic('1-1-2', 'Tethered Sails', TEXTS.Kites.replace('wires', 'cables')),
    ]),
  );
  expect(await bookmarks()).toEqual({ 'AIM-1-1-1': 'AIM-1-1-2 Tethered Sails' });
});

test('paragraphs of one title are told apart by their text', async () => {
  const { db, update, bookmarks } = await storeAndDevice(newFolder);
  const general = (date, ...names) =>
    manual(
      date,
      names.map((name, index) => topic(`1-${index + 1}-1`, 'General', TEXTS[name])),
    );
  await update(general('2020-01-01', 'Kites', 'Gliders'));
  await saveSection(db, 'AIM-1-2-1');
  await update(general('2020-01-02', 'Kites', 'Blimps', 'Gliders'));
  expect(await bookmarks()).toEqual({ 'AIM-1-2-1': 'AIM-1-3-1 General' });
});

test('a rule that keeps its number as [Reserved] is removed, and stays so when the number is reused', async () => {
  const { db, update, bookmarks, changes } = await storeAndDevice(newFolder);
  await update(regulations('2020-01-01', [rule('901.1', 'Kites.', TEXTS.Kites)]));
  await saveSection(db, '14CFR-901.1');
  await update(regulations('2020-01-02', [rule('901.1', '[Reserved]')]));
  expect(await changes()).toEqual(['removed 14CFR-901.1']);
  await update(regulations('2020-01-03', [rule('901.1', 'Blimps.', TEXTS.Blimps)]));
  expect(await changes()).toEqual(['added 14CFR-901.1']);
  expect(await bookmarks()).toEqual({ '14CFR-901.1': 'removed: § 901.1 Kites.' });
});

test('a redesignated rule takes its bookmark along', async () => {
  const { db, update, bookmarks } = await storeAndDevice(newFolder);
  await update(regulations('2020-01-01', [rule('901.1', 'Kites.', TEXTS.Kites)]));
  await saveSection(db, '14CFR-901.1');
  await update(
    regulations('2020-01-02', [
      rule('901.1', 'Blimps.', TEXTS.Blimps),
      rule('901.3', 'Kites.', TEXTS.Kites),
    ]),
  );
  expect(await bookmarks()).toEqual({ '14CFR-901.1': '14CFR-901.3 Kites.' });
});

describe('a highlight on the second of two equal phrases', () => {
  const PHRASE = 'in the last signal received';
  const first = `(a) By the route assigned ${PHRASE}; or`;
  const second = `(b) At the height assigned ${PHRASE}; or`;
  const edition = (day, ...body) =>
    regulations(`2020-01-0${day}`, [rule('901.1', 'Silence.', ...body)]);

  test('stays on it, is orphaned when it is reworded, and comes back with it', async () => {
    const { db, update, shown } = await storeAndDevice(newFolder);
    const onSecond = `(b) At the height assigned [${PHRASE}]; or`;
    await update(edition(1, first, second));
    const mark = await highlight(db, '14CFR-901.1', PHRASE, 1);

    await update(edition(2, 'A paragraph as long as the first one was, or so.', first, second));
    expect(await shown(mark)).toBe(onSecond);
    await update(edition(3, first, '(b) At the height assigned most recently; or'));
    expect(await shown(mark)).toBe(`orphaned: ${PHRASE}`);
    await update(edition(4, first));
    expect(await shown(mark)).toBe(`orphaned: ${PHRASE}`);
    await update(edition(5, first, second));
    expect(await shown(mark)).toBe(onSecond);
    expect((await userData(db)).highlight[0].note).toBe('My note');
  });
});

test('a reading place stays at its words', async () => {
  const { db, update } = await storeAndDevice(newFolder);
  const edition = (day, ...body) =>
    regulations(`2020-01-0${day}`, [rule('901.1', 'Air.', ...body)]);
  await update(edition(1, TEXTS.Kites, TEXTS.Gliders));
  await db.run(`INSERT INTO reading_place VALUES ('14CFR-901.1', ?, 1)`, [TEXTS.Kites.length + 1]);
  await update(edition(2, TEXTS.Blimps, TEXTS.Kites, TEXTS.Gliders));
  expect((await userData(db)).reading_place[0].text_offset).toBe(
    TEXTS.Blimps.length + TEXTS.Kites.length + 2,
  );
});

test('a better source replaces the sample with no change records, and keeps user rows', async () => {
  const { db, update, bookmarks, changes } = await storeAndDevice(newFolder);
  await update(manualOf('2020-01-01', 'Kites', 'Gliders'), { sourceId: 'sample' });
  for (const id of ['AIM-1-1-1', 'AIM-1-1-2']) await saveSection(db, id);
  await update(manualOf('2020-01-02', 'Blimps', 'Kites'));
  expect(await changes()).toEqual([]);
  expect(await bookmarks()).toEqual({
    'AIM-1-1-1': 'AIM-1-1-2 Kites',
    'AIM-1-1-2': 'absent: AIM 1-1-2 Gliders',
  });
});

test('a restored section gets its user rows back, also under a new number', async () => {
  const { db, update, bookmarks, shown } = await storeAndDevice(newFolder);
  await update(manualOf('2020-01-01', 'Kites', 'Gliders'));
  await saveSection(db, 'AIM-1-1-2');
  const mark = await highlight(db, 'AIM-1-1-2', 'picks a field');
  await update(manualOf('2020-01-02', 'Kites'));
  await update(manualOf('2020-01-03', 'Kites', 'Blimps'));
  await update(manualOf('2020-01-04', 'Kites', 'Blimps', 'Gliders'));
  expect(await bookmarks()).toEqual({ 'AIM-1-1-2': 'AIM-1-1-3 Gliders' });
  expect(await shown(mark)).toContain('pilot [picks a field] early');
  expect(await userData(db)).toMatchObject({
    study_progress: [{ section_id: 'AIM-1-1-3' }],
    highlight: [{ changed_in: null }],
  });
});

test('a rule comes back from [Reserved], but never to a twin that was there all along', async () => {
  const { db, update, bookmarks } = await storeAndDevice(newFolder);
  const edition = (day, first) =>
    regulations(`2020-01-0${day}`, [first, rule('902.1', 'Kites.', `${TEXTS.Kites} ${day}`)]);
  await update(edition(1, rule('901.1', 'Kites.', TEXTS.Kites)));
  await saveSection(db, '14CFR-901.1');
  await update(edition(2, rule('901.1', '[Reserved]')));
  await update(edition(3, rule('901.1', '[Reserved]')));
  expect(await bookmarks()).toEqual({ '14CFR-901.1': 'removed: § 901.1 Kites.' });
  await update(edition(4, rule('901.1', 'Kites.', TEXTS.Kites)));
  expect(await bookmarks()).toEqual({ '14CFR-901.1': '14CFR-901.1 Kites.' });
});

test.each([
  ['renamed', term('KITES', TEXTS.Kites), 'KITE', ['amended PCG:KITE from PCG:KITES']],
  ['only cut at another dash', term('KITE (K', `B)- ${TEXTS.Kites}`), 'KITE (K-B)', []],
])('a term that is %s takes its user rows along', async (_, before, name, listed) => {
  const { db, update, bookmarks, changes, shown } = await storeAndDevice(newFolder);
  await update(glossary('2020-01-01', [before]));
  await saveSection(db, before.id);
  const mark = await highlight(db, before.id, 'is flown');
  await update(glossary('2020-01-02', [term(name, TEXTS.Kites)]));
  expect(await changes()).toEqual(listed);
  expect(await bookmarks()).toEqual({ [before.id]: `PCG:${name} ${name}` });
  expect(await shown(mark)).toContain('A kite [is flown]');
  expect((await userData(db)).highlight).toMatchObject([{ changed_in: null }]);
});
