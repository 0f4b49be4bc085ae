import { commonPath, fullCitation } from '@avregs/edition/citations';
import { readBlocks, readTable } from '@avregs/edition/markup';

import { pathAt } from '../place/offsets';
import { DEEPEST_INDENT, measureOf } from '../text/measure';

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

it.each([
  ['REG', '§ 901.1', '(c)(1)(i)', '(c)(1)(ii)', '14 CFR § 901.1(c)(1)'],
  ['REG', '§ 901.1', '(a)', '(b)', '14 CFR § 901.1'],
  ['AIM', 'AIM 90-1-1', 'c3(a)', 'c3(a)', 'AIM 90-1-1c3(a)'],
  ['AIM', 'AIM 90-1-1', 'c1', 'c12', 'AIM 90-1-1c'],
])('cites a selection in %s %s from %s to %s as %s', (book, citation, first, last, expected) => {
  expect(fullCitation({ book, citation, heading: '' }, commonPath(first, last))).toBe(expected);
});
