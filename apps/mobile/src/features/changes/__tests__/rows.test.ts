import { diffSection } from '@avregs/edition/changes';

import { changeRows, nextChange } from '../changeRows';
import { diffRows } from '../diffRows';

const shown = (before, after, unfolded = []) =>
  diffRows(diffSection(before, after, 'AIM'), unfolded).map((row) =>
    row.type === 'fold' ? row.count : row.entry.cells[0].after.text,
  );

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

test('changes of style are folded, unless they are all that there is', () => {
  const body = (first, last) => [first, 'a', 'b', last].map((text) => `<p>${text}</p>`).join('\n');
  expect(shown(body('Part', 'fly at 1'), body('part', 'fly at 2'))).toEqual([2, 'b', 'fly at 2']);
  expect(shown(body('Part', 'fly at 1'), body('part', 'fly at 1'))).toEqual(['part', 'a', 2]);
});

test('each amended paragraph is a change to step to, and an added passage is one', () => {
  const body = (...texts) => texts.map((text) => `<p>${text}</p>`).join('\n');
  const entries = diffSection(
    body('fly at 1', 'land by 6'),
    body('fly at 2', 'land by 7', 'new', 'words'),
    'AIM',
  );
  expect(diffRows(entries, []).map((row) => row.opensChange)).toEqual([true, true, true, false]);
});

test('a changed row is shown with its table’s caption', () => {
  const table = (limit) =>
    `<table><caption>Limits</caption><tbody>${['a', 'b', 'c', `fly at ${limit}`].map((text) => `<tr><td>${text}</td></tr>`).join('')}</tbody></table>`;
  expect(shown(table(1), table(2))).toEqual(['Limits', 3, 'fly at 2']);
});

describe('the list', () => {
  const PAIRS = [
    { id: 2, book: 'AIM', appliedAt: 5 },
    { id: 1, book: 'REG', appliedAt: 4 },
  ];
  const CHANGES = [
    { division: 'Part 1', extent: 'notes', concern: 'saved' },
    { division: 'Part 1', kind: 'added' },
    { division: 'Part 2', concern: 'track' },
    { division: 'Part 2' },
    { division: 'Chapter 1', pairId: 2, book: 'AIM', concern: 'saved' },
    { division: 'Chapter 1', pairId: 2, book: 'AIM', extent: 'style' },
  ].map((fields, at) => ({
    id: at + 1,
    pairId: 1,
    book: 'REG',
    kind: 'amended',
    extent: 'text',
    concern: null,
    ...fields,
  }));
  const rows = (filter, isOpen = false) => changeRows(PAIRS, CHANGES, filter, () => isOpen);
  const listed = (...options) =>
    rows(...options).map((row) => row.counts ?? row.title ?? row.change.id);

  test('has the user’s sections of every book first, and editorial changes folded', () => {
    const folded = [
      '3 amended, 1 added',
      'Your bookmarks and highlights',
      5,
      'Your study track',
      3,
      'Part 1',
      2,
      'Part 2',
      4,
      'Editorial changes (2)',
    ];
    expect(listed({})).toEqual(folded);
    expect(listed({}, true)).toEqual([...folded, 1, 6]);
  });

  test('narrows by book and by part', () => {
    expect(listed({ book: 'AIM' }, true).filter(Number)).toEqual([5, 6]);
    expect(listed({ division: 'Part 2' }, true).filter(Number)).toEqual([3, 4]);
  });

  test('leads from each entry to the next, but not into a fold', () => {
    const next = (id) => nextChange(rows({}, true), id)?.id;
    expect([5, 3, 2, 4, 1].map(next)).toEqual([3, 2, 4, undefined, 6]);
  });
});
