import { search } from '@avregs/edition/search';
import { storeAndDevice } from '../../support/device';
import { glossary, paragraph, regulations, rule, scratchFolders, term } from '../../support/drafts';

const newFolder = scratchFolders();
const ids = async (db, query, filter) =>
  (await search(db, query, { filter })).results.map(({ id }) => id);
const many = (part, text) =>
  Array.from({ length: 60 }, (_, i) => rule(`${part}.${i + 1}`, `${text} ${i}.`, `${text} ${i}.`));

it('sees the active edition alone, whatever is staged or superseded', async () => {
  const { db, update, publish, stage } = await storeAndDevice(newFolder);
  await update(regulations('2024-01-01', many(901, 'Kite zeppelin')));
  await update(regulations('2024-02-01', [rule('902.1', 'Lines.', '(a) Hold the kite.')]));
  await stage(await publish(regulations('2024-03-01', many(903, 'Kite dirigible'))));

  expect(await ids(db, 'kite')).toEqual(['14CFR-902.1']);
  for (const query of ['zeppelin', 'zepelin', 'zepp', 'dirigible', 'dirigibel', '901.1', '903.']) {
    expect(await search(db, query)).toMatchObject({ results: [], suggestions: [] });
  }
});

it('takes purged text out of both indexes', async () => {
  const { db, update } = await storeAndDevice(newFolder);
  for (const [month, word] of ['zeppelin', 'blimp', 'balloon', 'glider'].entries()) {
    await update(
      regulations(`2024-0${month + 1}-01`, [rule('901.1', word, `(a) A ${word} é 😀.`)]),
    );
  }
  for (const index of ['passage_index', 'phrase_index']) {
    expect(await db.all(`SELECT rowid FROM ${index}('zeppelin')`)).toEqual([]);
    expect(await db.all(`SELECT rowid FROM ${index}('glider')`)).toHaveLength(1);
  }
});

it('fills a filter from its own book, however many better matches the others have', async () => {
  const { db, update } = await storeAndDevice(newFolder);
  await update(regulations('2024-01-01', many(901, 'Kite')));
  await update(glossary('2024-01-01', [term('BRIDLE', 'The lines that hold a kite.')]));

  expect(await ids(db, 'kite')).not.toContain('PCG:BRIDLE');
  expect(await ids(db, 'kite', 'GLOSSARY')).toEqual(['PCG:BRIDLE']);
  expect(await ids(db, '901.1', 'GLOSSARY')).toEqual([]);
});

it('ranks a heading above a body, and requires a quoted phrase', async () => {
  const { db, update } = await storeAndDevice(newFolder);
  await update(
    regulations('2024-01-01', [
      rule('901.1', 'Reels.', '(a) A box kite needs a reel.', '(b) Stow the box kite dry.'),
      rule('901.2', 'Box kites.', '(a) They lift well.'),
      rule('901.3', 'Storage.', '(a) Keep the kite in a box.'),
    ]),
  );
  expect(await ids(db, 'box kite')).toEqual(['14CFR-901.2', '14CFR-901.1', '14CFR-901.3']);
  expect(await ids(db, '“box kite”')).toEqual(['14CFR-901.2', '14CFR-901.1']);
  expect(await ids(db, '"box kite" "reel"')).toEqual(['14CFR-901.1']);
});

it('narrows to a part, however many better matches the others have', async () => {
  const { db, update } = await storeAndDevice(newFolder);
  await update(
    regulations('2024-01-01', [...many(901, 'Kite'), rule('902.1', 'Reels.', 'Kite reels.')]),
  );

  const { results } = await search(db, 'kite', { divisionId: '14CFR-Part-902' });
  expect(results.map(({ id }) => id)).toEqual(['14CFR-902.1']);
  const { divisions } = await search(db, 'kite reel');
  expect(divisions.map(({ label }) => label)).toEqual(['Part 902', 'Part 901']);
});

it('falls back to the words of a phrase that is not found, and says so', async () => {
  const { db, update } = await storeAndDevice(newFolder);
  await update(regulations('2024-01-01', [rule('901.1', 'Storage.', 'Keep the kite in a box.')]));
  expect(await search(db, '"box kite"')).toMatchObject({
    results: [{ id: '14CFR-901.1' }],
    notices: [{ kind: 'phraseNotFound', phrase: 'box kite' }],
  });
});

it('tells like paragraphs apart by their lead-ins, and offers a close second', async () => {
  const { db, update } = await storeAndDevice(newFolder);
  const limits = (label, who, metres) => [
    `${label} ${who} must keep to:`,
    paragraph(`(1) A height of ${metres} metres.`, { depth: 1, path: `${label}(1)` }),
  ];
  const body = [...limits('(a)', 'Children', 30), ...limits('(b)', 'Adults', 60)];
  await update(regulations('2024-01-01', [rule('901.1', 'Kites.', ...body)]));

  const firstFor = async (query) => (await search(db, query)).results[0];
  expect(await firstFor('adult height')).toMatchObject({ path: '(b)(1)' });
  expect(await firstFor('height')).toMatchObject({ path: '(a)(1)', runnerUp: { path: '(b)(1)' } });
});

it.each(['ADS-B', 'adsb', 'ads b'])(
  'finds %s in text written with a typographic hyphen',
  async (query) => {
    const { db, update } = await storeAndDevice(newFolder);
    await update(
      regulations('2024-01-01', [rule('901.1', 'Kites.', 'ADS\u2010B on. ADS\u2010B off.')]),
    );
    const { results } = await search(db, query);
    expect(results[0].snippet.bold[0]).toEqual({ start: 0, end: 5 });
  },
);
