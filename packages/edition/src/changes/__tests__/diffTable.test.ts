import fc from 'fast-check';

import { diffSection } from '..';

const cells = (tag, row) =>
  `<tr>${row
    .split('|')
    .map((text) => `<${tag}>${text}</${tag}>`)
    .join('')}</tr>`;
const table = (head, ...rows) =>
  `<table>${head && `<thead>${cells('th', head)}</thead>`}<tbody>${rows.map((row) => cells('td', row)).join('')}</tbody></table>`;

/** Each changed row as its labels and its changed cells. */
const changes = (before, after) =>
  diffSection(before, after, 'AIM')
    .filter(({ weight }) => weight === 'major')
    .map((row) =>
      row.cells
        .filter(({ isLabel, weight }) => isLabel || weight === 'major')
        .map(({ heading, weight, before: old, after: now }) =>
          weight === 'none' ? now.text : `${heading} [${old?.text ?? ''}>${now?.text ?? ''}]`,
        )
        .join(', '),
    );

const LIMITS = table('Time|Height|Range', 'Day|100|1 mile', 'Dusk||2 miles', 'Night|50|3 miles');

test.each([
  [
    'a value',
    ['Time|Height|Range', 'Day|100|1 mile', 'Dusk||2 miles', 'Night|50|5 miles'],
    ['Night, Range [3 miles>5 miles]'],
  ],
  [
    'every value of a row',
    ['Time|Height|Range', 'Day|7|9 feet', 'Dusk||2 miles', 'Night|50|3 miles'],
    ['Day, Height [100>7], Range [1 mile>9 feet]'],
  ],
  [
    'a value that moves aside',
    ['Time|Height|Range', 'Day|100|1 mile', 'Dusk|2 miles|', 'Night|50|3 miles'],
    ['Dusk, Height [>2 miles], Range [2 miles>]'],
  ],
  [
    'a new column',
    ['Time|Lamp|Height|Range', 'Day||100|1 mile', 'Dusk|||2 miles', 'Night|1|50|3 miles'],
    ['Column added [>Lamp]', 'Night, Lamp [>1]'],
  ],
  [
    'a dropped column',
    ['Time|Range', 'Day|1 mile', 'Dusk|2 miles', 'Night|3 miles'],
    ['Column removed [Height>]'],
  ],
  [
    'a renamed column',
    ['Time|Height|Reach', 'Day|100|1 mile', 'Dusk||2 miles', 'Night|50|3 miles'],
    ['Column heading [Range>Reach]'],
  ],
  [
    'another order',
    ['Time|Range|Height', 'Night|3 miles|50', 'Day|1 mile|100', 'Dusk|2 miles|'],
    [],
  ],
  [
    'spacers and repeated headings',
    [
      'Time|Height|Range|',
      'Day|100|1 mile|',
      '|||',
      'Dusk||2 miles|',
      'Time|Height|Range|',
      'Night|50|3 miles|',
    ],
    [],
  ],
  [
    'headings that lose their markup',
    ['', 'Time|Height|Range', 'Day|100|1 mile', 'Dusk||2 miles', 'Night|50|3 miles'],
    [],
  ],
])('%s', (_, after, expected) => {
  expect(changes(LIMITS, table(...after))).toEqual(expected);
});

test('a row is shown with the label that spans it', () => {
  const spanned = (limit) =>
    `<table><tbody><tr><td rowspan="2">Kite</td><td>under 5</td></tr><tr><td>over ${limit}</td></tr></tbody></table>`;
  expect(changes(spanned(6), spanned(7))).toEqual(['Kite,  [over 6>over 7]']);
});

test('rows that are only stacked into one are unchanged', () => {
  expect(changes(table('', 'Day|1', 'Night|3'), table('', 'Day<br>Night|1<br>3'))).toEqual([]);
  expect(changes(table('', 'Day|1', 'Night|3'), table('', 'Day<br>Night|3<br>1'))).not.toEqual([]);
});

test('any one changed cell is found, alone, under its own label and heading', () => {
  const grids = fc.array(fc.array(fc.constantFrom('', 'X', '5'), { minLength: 3, maxLength: 3 }), {
    minLength: 1,
    maxLength: 8,
  });
  const property = fc.property(grids, fc.nat(), fc.nat(2), (grid, pick, column) => {
    const html = () =>
      table('Kind|Col0|Col1|Col2', ...grid.map((row, at) => [`Row${at}`, ...row].join('|')));
    const [before, row] = [html(), pick % grid.length];
    const old = grid[row][column];
    grid[row][column] = old === 'X' ? '' : 'X';
    expect(changes(before, html())).toEqual([
      `Row${row}, Col${column} [${old}>${grid[row][column]}]`,
    ]);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
