import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { TRACK_IDS } from '@avregs/edition/format';
import { stringify } from 'yaml';

import { scratchFolders } from '../../../../../tests/support/drafts';
import { describeWithCorpus, fixtureStore } from '../../../../../tests/support/shared';
import { queryEdition } from '../../publish/readEdition';
import { readManifest } from '../../publish/store';
import { readTracks } from '../trackData';
import { trackRows } from '../trackRows';

const newFolder = scratchFolders();

/** Every rating lists all the topics, in their order. */
function tracksOf(topics, { listed = Object.keys(topics), ratings = TRACK_IDS, more = {} } = {}) {
  const folder = newFolder();
  mkdirSync(path.join(folder, 'topics'), { recursive: true });
  writeFileSync(path.join(folder, 'topics/a.yaml'), stringify(topics));
  writeFileSync(path.join(folder, 'topics/b.yaml'), stringify(more));
  const tracks = Object.fromEntries(ratings.map((id) => [id, [...listed]]));
  writeFileSync(path.join(folder, 'tracks.yaml'), stringify(tracks));
  return readTracks(folder);
}

function privateRows(book, headings, topics, report = () => {}) {
  const sections = Object.entries(headings).map(([id, heading]) => ({ id, heading }));
  return trackRows(book, sections, report, tracksOf(topics))
    .filter((row) => row.track_id === 'PRIVATE')
    .map((row) => [row.section_id, row.topic, row.order_key]);
}

const RULES = { '14CFR-901.1': 'Kites.', '14CFR-901.3': 'Tails.', '14CFR-901.5': 'Strings.' };
const kites = { title: 'Kites', sections: { '14CFR-901.1': 'Kites', 'AIM-1-1-1': 'Launching' } };
const strings = {
  title: 'Strings',
  sections: { '14CFR-901.5': 'Strings', '14CFR-901.1': 'Kites' },
};

test('each book takes its own rows, in one order, and a section stands under its first topic', () => {
  expect(privateRows('REG', RULES, { kites, strings })).toEqual([
    ['14CFR-901.1', 'Kites', 0],
    ['14CFR-901.5', 'Strings', 1000],
  ]);
  expect(privateRows('AIM', { 'AIM-1-1-1': 'Launching' }, { kites, strings })).toEqual([
    ['AIM-1-1-1', 'Kites', 1],
  ]);
});

test('a new row leaves the keys of other topics alone', () => {
  const longer = { ...kites, sections: { '14CFR-901.3': 'Tails', ...kites.sections } };
  expect(privateRows('REG', RULES, { longer, strings }).at(-1)).toEqual(
    privateRows('REG', RULES, { kites, strings }).at(-1),
  );
});

test('a renumbered manual paragraph keeps its row, and the one that took its number gets none', () => {
  const manual = { 'AIM-1-1-1': 'Choosing a Field', 'AIM-1-1-2': 'Launching' };
  expect(privateRows('AIM', manual, { kites })).toEqual([['AIM-1-1-2', 'Kites', 1]]);
});

test('a rule is found under any of its listed headings', () => {
  const renamed = { title: 'Kites', sections: { '14CFR-901.1': ['Tethered sails', 'Kites'] } };
  expect(privateRows('REG', RULES, { renamed })).toHaveLength(1);
});

test('reserved and absent sections drop out and are reported in one line', () => {
  const report = jest.fn();
  const rules = { '14CFR-901.1': '[Reserved]' };
  expect(privateRows('REG', rules, { kites, strings }, report)).toEqual([]);
  expect(report.mock.calls).toEqual([[expect.stringMatching(/2 listed .*901\.1, 14CFR-901\.5$/)]]);
});

test.each([
  ['an unknown topic', { kites }, { listed: ['knots'] }, /tracks\.yaml.*No topic is named "knots"/],
  ['a missing rating', { kites }, { ratings: TRACK_IDS.slice(1) }, /SPORT/],
  ['a topic defined twice', { kites }, { more: { kites } }, /"kites" is defined twice/],
  ['a bare number', { kites: { title: 'Kites', sections: { 901.1: 'Kites' } } }, {}, /901\.1/],
  ['an empty topic', { kites: { title: 'Kites', sections: {} } }, {}, /a\.yaml.*1 to 1000/],
])('data with %s is refused', (_fault, topics, options, message) => {
  expect(() => tracksOf(topics, options)).toThrow(message);
});

test('no rating has two topics of one title, which the app would merge', () => {
  for (const topics of Object.values(readTracks())) {
    expect(new Set(topics.map(({ title }) => title)).size).toBe(topics.length);
  }
});

describeWithCorpus('the published tracks', () => {
  const rowsOf = (name) =>
    readManifest(fixtureStore(name)).editions.flatMap((edition) => [
      ...queryEdition(
        fixtureStore(name),
        edition,
        'SELECT t.*, s.heading FROM track_section t LEFT JOIN section s ON s.id = t.section_id',
      ),
    ]);

  test.each([
    ['SPORT', '61.315', '3-2-3'],
    ['PRIVATE', '61.109', '4-3-3'],
    ['INSTRUMENT', '61.65', '5-3-8'],
    ['COMMERCIAL', '119.1', '8-1-2'],
    ['CFI', '61.195', '7-4-6'],
    ['CFII', '91.175', '5-4-21'],
    ['ATP', '117.25', '4-6-5'],
    ['REMOTE', '107.51', '11-4-6'],
    ['FE', '63.35', '6-3-5'],
    ['IA', '65.95', '6-2-4'],
  ])('%s is a full list that has § %s and AIM %s', (trackId, rule, paragraph) => {
    const rows = rowsOf('newer').filter((row) => row.track_id === trackId);
    expect(rows.map((row) => row.section_id)).toEqual(
      expect.arrayContaining([`14CFR-${rule}`, `AIM-${paragraph}`]),
    );
    expect(rows.length).toBeGreaterThan(80);
    expect(new Set(rows.map((row) => row.order_key)).size).toBe(rows.length);
    expect(rows.filter((row) => !row.heading || /reserved/i.test(row.heading))).toEqual([]);
  });

  const PILOTS = ['SPORT', 'PRIVATE', 'INSTRUMENT', 'COMMERCIAL', 'CFI', 'CFII', 'ATP'];
  const ANY_FLIGHT = `61.3 61.23 61.53 61.56 61.57 91.3 91.7 91.13 91.17 91.103 91.107 91.113 91.117
    91.119 91.123 91.125 91.129 91.131 91.133 91.137 91.155 91.203 91.205 91.209 91.213 91.409`;

  test.each([
    ['the rules of any flight', PILOTS, '14CFR', ANY_FLIGHT],
    ['BasicMed', PILOTS.filter((id) => id !== 'ATP'), '14CFR', '61.113 68.3 68.5 68.7 68.9'],
    ['accident reports', [...PILOTS, 'REMOTE', 'FE'], '49CFR', '830.2 830.5 830.15'],
    ['what its ACS names', ['PRIVATE', 'COMMERCIAL'], 'AIM', '2-1-6 4-1-17 4-3-19 5-6-13 6-4-1'],
    ['what its ACS names', ['REMOTE'], 'AIM', '2-3-15 3-5-4 4-2-9 7-6-5 7-6-13'],
  ])('%s: %j', (_subject, trackIds, book, numbers) => {
    const listed = new Set(rowsOf('newer').map((row) => `${row.track_id} ${row.section_id}`));
    const needed = trackIds.flatMap((id) => numbers.split(/\s+/).map((n) => `${id} ${book}-${n}`));
    expect(needed.filter((row) => !listed.has(row))).toEqual([]);
  });

  test('rows follow the manual’s text where its numbers changed between editions', () => {
    const idOf = (name) => rowsOf(name).find((row) => row.heading === 'Interception Signals');
    expect(idOf('older').section_id).not.toBe(idOf('newer').section_id);
    expect(idOf('older').order_key).toBe(idOf('newer').order_key);
  });
});
