import { readBlocks, readTable, toPlainText } from '@avregs/edition/markup';
import fc from 'fast-check';

import { commonPath, fullCitation } from '../citation';
import { pathAt } from '../place/offsets';
import { DEEPEST_INDENT, measureOf } from '../text/measure';
import { outlineOf } from '../sheets/outline';
import { toPieces } from '../text/pieces';

const PHONE = measureOf(358, 17);
const table = (rows, head = '') =>
  `<table>${head}<tbody>${rows.map((row) => `<tr>${row}</tr>`).join('')}</tbody></table>`;
const gridOf = (html) =>
  readTable(readBlocks(html)[0]).rows.map((row) => Array.from(row.columns, (cell) => cell?.text));

it('keeps each cell in its column beside blank and merged cells', () => {
  const html = table([
    '<td>a</td><td rowspan="2">b</td><td>c</td>',
    '<td></td><td>d</td>',
    '<td colspan="2">e</td><td>f</td>',
  ]);
  expect(gridOf(html)).toEqual([
    ['a', 'b', 'c'],
    ['', 'b', 'd'],
    ['e', 'e', 'f'],
  ]);
});

it('draws every cell once, at its place in plainText, whatever the spans and the width', () => {
  const cell = fc
    .tuple(
      fc.integer({ min: 1, max: 3 }),
      fc.integer({ min: 1, max: 3 }),
      fc.lorem({ maxCount: 9 }),
    )
    .map(([across, down, text]) => `<td colspan="${across}" rowspan="${down}">${text}<br>x</td>`);
  const rows = fc.array(
    fc.array(cell, { maxLength: 6 }).map((cells) => cells.join('')),
    { minLength: 1, maxLength: 30 },
  );
  fc.assert(
    fc.property(rows, fc.integer({ min: 288, max: 900 }), (body, width) => {
      const html = `<p>Intro</p>\n${table(body, '<caption>Title</caption><thead><tr><th>H</th></tr></thead>')}`;
      const plainText = toPlainText(html);
      const drawn = toPieces(readBlocks(html), measureOf(width, 17))
        .flatMap((piece) => piece.slice?.rows ?? [])
        .flatMap((row) => [...new Set(row.columns)].filter((one) => one?.start >= row.start));
      expect(drawn).toHaveLength(html.match(/<t[dh][ >]/g).length);
      for (const { start, text } of drawn) expect(plainText.substr(start, text.length)).toBe(text);
    }),
    { seed: 11, numRuns: 150 },
  );
});

it('repeats the headings above each slice of a table that scrolls sideways', () => {
  const head = `<thead><tr>${'<th>Heading</th>'.repeat(8)}</tr></thead>`;
  const rows = Array(40).fill('<td>Unbreakable</td>'.repeat(8));
  const [first, ...rest] = toPieces(readBlocks(table(rows, head)), PHONE).map(({ slice }) => slice);
  expect(first).toMatchObject({ scrolls: true, repeatedHead: [] });
  expect(rest.length).toBeGreaterThan(1);
  for (const slice of rest) expect(slice.repeatedHead).toEqual([first.rows[0]]);
});

it('names the paragraph that flush text belongs to, and none for a source note', () => {
  const html = [
    '<p data-path="(a)">a</p>',
    '<p data-depth="1" data-path="(a)(1)">1</p>',
    '<p>flush</p>',
    '<p data-apparatus="source">note</p>',
  ].join('\n');
  const blocks = readBlocks(html);
  const paths = blocks.map(({ start }) => pathAt(blocks, start));
  expect(paths).toEqual(['(a)', '(a)(1)', '(a)', '']);
});

it('leaves the deepest level seven ems of a 320 pt screen at 200%', () => {
  const { width, step, em, hangs } = measureOf(288, 34);
  expect(hangs).toBe(false);
  expect((width - DEEPEST_INDENT * step) / em).toBeGreaterThan(7);
});

it('outlines a list of definitions by its terms', () => {
  const terms = ['Kite', 'Sail (main)', 'Tail', 'Tether', 'Wind'];
  const html = terms
    .map((term) => `<p data-path="(${term})">${'means '.repeat(90)}</p>`)
    .join('\n');
  expect(outlineOf(readBlocks(html)).map(({ text }) => text)).toEqual(terms);
});

it.each([
  ['REG', '§ 901.1', '(c)(1)(i)', '(c)(1)(ii)', '14 CFR § 901.1(c)(1)'],
  ['REG', '§ 901.1', '(a)', '(b)', '14 CFR § 901.1'],
  ['AIM', 'AIM 90-1-1', 'c3(a)', 'c3(a)', 'AIM 90-1-1c3(a)'],
  ['AIM', 'AIM 90-1-1', 'c1', 'c12', 'AIM 90-1-1c'],
])('cites a selection in %s %s from %s to %s as %s', (book, citation, first, last, expected) => {
  expect(fullCitation({ book, citation, heading: '' }, commonPath(first, last))).toBe(expected);
});
