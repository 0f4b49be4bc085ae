import { diffLines } from '@avregs/edition/changes';

import { changeRows } from '../changeRows';
import { diffRows, lineOf } from '../diffRows';

const textOf = (pair) => lineOf(pair).cells[0].text;
const shown = (before, after, unfolded = []) =>
  diffRows(diffLines(before, after), unfolded).map((row) => {
    if (row.type === 'fold') return row.count;
    return row.type === 'line' ? textOf(row.pair) : row.pairs.map(textOf);
  });

test('a changed paragraph is shown with its neighbours and the paragraph that it is under', () => {
  const body = (limit) =>
    [
      '<p>a</p>',
      '<p>b</p>',
      ...['1', '2', '3', `fly at ${limit}`, '5'].map((text) => `<p data-depth="1">${text}</p>`),
      '<p>c</p>',
    ].join('\n');
  expect(shown(body(1), body(2))).toEqual([1, 'b', 2, '3', 'fly at 2', '5', 1]);
  expect(shown(body(1), body(2), [2])).toEqual([1, 'b', '1', '2', '3', 'fly at 2', '5', 1]);
});

test('a changed row is shown with its column heads', () => {
  const table = (limit) =>
    `<table><thead><tr><th>Kind</th></tr></thead><tbody>${['a', 'b', 'c', `fly at ${limit}`].map((text) => `<tr><td>${text}</td></tr>`).join('')}</tbody></table>`;
  expect(shown(table(1), table(2))).toEqual([['Kind'], 2, ['c', 'fly at 2']]);
});

test('the user’s sections come first, then each part, and source notes are folded apart', () => {
  const change = (id, division, fields) => ({
    id,
    pairId: 1,
    kind: 'amended',
    extent: 'text',
    isMine: 0,
    division,
    ...fields,
  });
  const changes = [
    change(1, 'Part 1', { extent: 'notes' }),
    change(2, 'Part 1', { kind: 'added' }),
    change(3, 'Part 2', { isMine: 1 }),
    change(4, 'Part 2'),
  ];
  const listed = (open) =>
    changeRows([{ id: 1 }], changes, open).map((row) => row.counts ?? row.title ?? row.change.id);
  const folded = [
    '2 amended, 1 added',
    'Your saved and study sections',
    3,
    'Part 1',
    2,
    'Part 2',
    4,
    'Source notes only (1)',
  ];
  expect(listed([])).toEqual(folded);
  expect(listed(['1:notes'])).toEqual([...folded, 1]);
});
