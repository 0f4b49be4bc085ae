import { narrowRows } from '../narrowRows';

const ROWS = [
  ['A', 'part', 'Subpart A', 'Kites'],
  ['1', 'A', '§ 999.1', 'Stage 2 kites.'],
  ['21', 'A', '§ 999.21', 'A flyer’s duties.'],
  ['B', 'part', 'Subpart B', 'Paper Planes'],
  ['folds', 'B', '', 'Folding'],
  ['205', 'folds', '§ 999.205', 'ADS‐B and creases.'],
].map(([id, parentId, label, title]) => ({ id, parentId, label, title }));

it.each([
  ['205', 'B folds 205'],
  ['999.2', 'A 21 B folds 205'],
  ['§999.205(b)(1)', 'B folds 205'],
  ['14 CFR § 999.205', 'B folds 205'],
  ['far 999 205', 'B folds 205'],
  ['ads-b', 'B folds 205'],
  ["  DUT flyer's ", 'A 21'],
  ['paper', 'B'],
  ['ease', ''],
  ['"*', 'A 1 21 B folds 205'],
])('narrows a list by %j to its rows under their headings', (typed, ids) => {
  const kept = narrowRows(ROWS, typed).map(({ id }) => id);
  expect(kept.join(' ')).toBe(ids);
});
