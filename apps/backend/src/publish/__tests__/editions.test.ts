import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { CONTENT_TABLES, deletionsOf, LISTING_TABLES } from '@avregs/edition/format';
import fc from 'fast-check';

import {
  bookDraft,
  group,
  publishDrafts,
  regulations,
  rule,
  scratchFolders,
  tryDrafts,
} from '../../../../../tests/support/drafts';
import { sha256 } from '../../hashing';
import { queryEdition } from '../readEdition';
import { publishedEditions, readManifest } from '../store';

const newFolder = scratchFolders();

const kites = (height, date = '2024-01-01') =>
  regulations(date, [
    rule('901.1', 'Kites.', `(a) No kite may rise above ${height} feet.`),
    rule('901.2', 'Strings.', 'Each string must be visible.'),
  ]);

const publish = async (store, draft, options = {}) =>
  (await publishDrafts(store, [draft], options))[0];
const rowsOf = (store, file, table) => [...queryEdition(store, file, `SELECT * FROM ${table}`)];
const bytesOf = (store, name) => readFileSync(path.join(store, name));

test('the same source gives the same bytes, which the manifest and the .gz sibling match', async () => {
  const [one, other] = [newFolder(), newFolder()];
  const entry = await publish(one, kites(100));
  await publish(other, kites(100));

  expect(bytesOf(other, 'manifest')).toEqual(bytesOf(one, 'manifest'));
  expect(readManifest(one).editions).toEqual([entry]);
  expect(entry.url).toBe(`editions/${entry.id}`);
  expect(sha256(bytesOf(other, entry.url))).toBe(entry.sha256);
  expect(bytesOf(one, entry.url)).toHaveLength(entry.size);
  for (const name of ['manifest', entry.url]) {
    expect(gunzipSync(bytesOf(one, `${name}.gz`)).equals(bytesOf(one, name))).toBe(true);
  }
});

test('a later issue in which no row differs publishes nothing but is confirmed current', async () => {
  const store = newFolder();
  const first = await publish(store, kites(100));
  const reissue = { ...kites(100, '2024-02-01'), currentThrough: '2024-02-05' };

  expect(await tryDrafts(store, [reissue])).toMatchObject([{ status: 'unchanged' }]);
  expect(readManifest(store).editions).toEqual([{ ...first, currentThrough: '2024-02-05' }]);
  expect(readdirSync(path.join(store, 'editions'))).toHaveLength(2);
});

test('text that returns to an earlier state is a higher revision with a delta to it', async () => {
  const store = newFolder();
  const first = await publish(store, kites(100));
  const second = await publish(store, kites(200));
  const third = await publish(store, kites(100));

  expect([first, second, third].map(({ revision }) => revision)).toEqual([1, 2, 3]);
  expect(third).toMatchObject({ id: first.id, deltas: [{ baseId: second.id }] });
  expect(rowsOf(store, third.deltas[0], 'body')).toMatchObject([
    { plain: '(a) No kite may rise above 100 feet.' },
  ]);
  expect(publishedEditions(store, 'REG').map(({ revision }) => revision)).toEqual([3, 2]);
});

test('an inserted section changes only the rows after it under the same parent', async () => {
  const book = (date, numbers) => {
    const rules = (list) => list.map((number) => rule(number, 'Kites.', `Rule ${number}.`));
    const subparts = [group('A', 'A', rules(numbers)), group('B', 'B', rules(['901.11']))];
    const parts = [group('901', '901', subparts, 901), group('902', '902', rules(['902.1']), 902)];
    return bookDraft('REG', date, parts);
  };
  const store = newFolder();
  await publish(store, book('2024-01-01', ['901.1', '901.3']));
  const entry = await publish(store, book('2024-02-01', ['901.1', '901.2', '901.3']));

  const changed = rowsOf(store, entry.deltas[0], 'section');
  expect(changed.map(({ id }) => id)).toEqual(['14CFR-901.2', '14CFR-901.3']);
  expect(rowsOf(store, entry.deltas[0], 'body')).toHaveLength(1);
  const inOrder = rowsOf(store, entry, 'section ORDER BY order_key');
  expect(inOrder.map(({ citation, division_id }) => `${citation} in ${division_id}`)).toEqual([
    '§ 901.1 in 901',
    '§ 901.2 in 901',
    '§ 901.3 in 901',
    '§ 901.11 in 901',
    '§ 902.1 in 902',
  ]);
});

test('a delta over its base gives exactly the rows of the full file', async () => {
  const numbers = ['901.1', '901.2', '901.3', '902.1', '902.2', '903.1'];
  const texts = fc.array(fc.constantFrom('Up.', 'Down.', 'See § 901.1.', 'See § 903.1.'), {
    minLength: numbers.length,
    maxLength: numbers.length,
  });
  const rules = fc
    .tuple(fc.subarray(numbers, { minLength: 1 }), texts)
    .map(([kept, bodies]) => kept.map((number, place) => rule(number, 'Kites.', bodies[place])));

  const property = fc.asyncProperty(rules, rules, async (before, after) => {
    const store = newFolder();
    const base = await publish(store, regulations('2024-01-01', before));
    const full = await publish(store, regulations('2024-02-01', after));
    fc.pre(full.id !== base.id);
    const [delta] = full.deltas;
    expect(rowsOf(store, delta, 'edition')).toMatchObject([{ id: full.id, base_id: base.id }]);

    const keyed = (file, { name, key }) =>
      rowsOf(store, file, name).map((row) => [key.map((column) => row[column]).join('|'), row]);
    for (const table of LISTING_TABLES) {
      const applied = new Map([...keyed(base, table), ...keyed(delta, table)]);
      for (const [key] of keyed(delta, deletionsOf(table))) applied.delete(key);
      expect(applied).toEqual(new Map(keyed(full, table)));
    }
    for (const table of CONTENT_TABLES) {
      const held = new Map(keyed(base, table));
      expect(keyed(delta, table)).toEqual(keyed(full, table).filter(([key]) => !held.has(key)));
    }
  });
  await fc.assert(property, { seed: 5, numRuns: 15 });
});

test('keeps eight editions with their deltas, and prunes older files and a killed build’s', async () => {
  const store = newFolder();
  const entries = [await publish(store, kites(0))];
  const leftover = `${entries[0].id}.12345`;
  for (const name of [leftover, 'notes.txt']) writeFileSync(path.join(store, 'editions', name), '');
  for (let height = 1; height <= 8; height++) entries.push(await publish(store, kites(height)));

  const names = readdirSync(path.join(store, 'editions'));
  expect(entries[8].deltas).toHaveLength(7);
  expect(names).not.toContain(entries[0].id);
  expect(names).not.toContain(leftover);
  const stillKept = [entries[1], ...entries[7].deltas].map(({ url }) => path.basename(url));
  expect(names).toEqual(expect.arrayContaining([...stillKept, 'notes.txt']));
});

test('building again repairs a damaged file', async () => {
  const store = newFolder();
  const entry = await publish(store, kites(100));
  writeFileSync(path.join(store, entry.url), 'damaged');
  await publish(store, kites(100));

  expect(sha256(bytesOf(store, entry.url))).toBe(entry.sha256);
});

test('two builds at once take turns, and neither is lost', async () => {
  const store = newFolder();
  await Promise.all([publish(store, kites(100)), publish(store, kites(200))]);

  expect(publishedEditions(store, 'REG').map(({ revision }) => revision)).toEqual([2, 1]);
});
