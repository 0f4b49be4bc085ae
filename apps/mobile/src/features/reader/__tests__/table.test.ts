import { readBlocks, readTable, toPlainText } from '@avregs/edition/markup';
import fc from 'fast-check';

import { quotedText } from '../selection/quotedText';
import { cardOf } from '../table/cardFields';
import { sum } from '../table/columnWidths';
import { pairedLines } from '../table/pairedLines';
import { trail } from '../table/pinnedText';
import { sliceTable } from '../table/sliceTable';
import { topCellOf } from '../table/topCell';

const cellsOf = (line) =>
  `<tr>${line
    .split('|')
    .map((text) => `<td>${text}</td>`)
    .join('')}</tr>`;
const table = (head, ...body) =>
  `<table><thead>${cellsOf(head).replaceAll('td>', 'th>')}</thead><tbody>${body.map(cellsOf).join('')}</tbody></table>`;
const slicesOf = (html, width, em = 14.5) =>
  sliceTable(readTable(readBlocks(html)[0]), { width, em, indent: 0 });
const span = (html, start = 0) => ({ html, text: toPlainText(html), start });

const KITES = table(
  'Kite|Flyer|Distance',
  'Box kites:||',
  'Small|Under 12|5 paces ahead',
  '||2 paces behind',
  '|Over 12|9 paces ahead',
  'Delta kites:||',
  'Small|Any age|7 paces ahead',
);

it('is a grid where its columns fit, and cards where they do not', () => {
  expect(sum(slicesOf(KITES, 361)[0].layout.columns.widths)).toBeCloseTo(361);
  expect(slicesOf(KITES, 288, 29)[0].layout.columns).toBeUndefined();
});

it('is cards where its headings are too tall to pin', () => {
  const html = table(`Kite|${'so long '.repeat(60)}`, 'Box|1');
  expect(slicesOf(html, 361)[0].layout.columns).toBeUndefined();
});

it('shows every cell once, in the slice that holds its offset, whatever the spans and the width', () => {
  const spans = fc.integer({ min: 1, max: 3 });
  const cell = fc
    .tuple(spans, spans, fc.oneof(fc.lorem({ maxCount: 9 }), fc.constant('')))
    .map(([across, down, text]) => `<td colspan="${across}" rowspan="${down}">${text}</td>`);
  const rows = fc.array(fc.array(cell, { maxLength: 5 }), { minLength: 1, maxLength: 20 });
  fc.assert(
    fc.property(rows, fc.integer({ min: 288, max: 900 }), (body, width) => {
      const html = table('A|B|C').replace(
        '<tbody>',
        `$&${body.map((row) => `<tr>${row.join('')}</tr>`).join('')}`,
      );
      const shown = slicesOf(html, width).flatMap(({ layout, records, start, end }) => {
        expect(sum(layout.columns?.widths ?? [])).toBeLessThan(width + 1);
        const own = records.flatMap((record) => {
          const { labels, fields } = cardOf(record, layout);
          const values = fields.filter((field) => field.cell && !field.isCarried);
          return [...labels.filter(({ cell }) => cell.start >= record[0].row.start), ...values];
        });
        return own.map(({ cell }) => cell.start).filter((at) => at >= start && at < end);
      });
      const written = readTable(readBlocks(html)[0]).cells.filter(
        (one) => one.text && !one.isHeader,
      );
      const { headRowCount } = slicesOf(html, width)[0].layout.table;
      expect(shown).toEqual(
        written.filter(({ row }) => row >= headRowCount).map(({ start }) => start),
      );
    }),
    { seed: 11, numRuns: 200 },
  );
});

it('marks a blank on a card, and gives an upper heading once', () => {
  const head =
    '<tr><th rowspan="2">Kite</th><th colspan="2">Wind</th></tr><tr><th>Low</th><th>High</th></tr>';
  const [{ records, layout }] = slicesOf(
    `<table><thead>${head}</thead><tbody>${cellsOf('Box||X')}</tbody></table>`,
    300,
  );
  const said = cardOf(records[0], layout).fields.map(({ over, headings, cell }) =>
    [...over, ...headings, cell].map((one) => one?.text),
  );
  expect(said).toEqual([
    ['Wind', 'Low', undefined],
    ['High', 'X'],
  ]);
});

it.each([
  ['A<br>B<br>C', 'Arch<br>Box<br>(square)<br>Cone', ['A=Arch', 'B=Box\n(square)', 'C=Cone']],
  [
    'East Time Mid Time<br>West Time<br>Far Time',
    '1<br>2<br>3<br>4',
    ['East Time=1', 'Mid Time=2', 'West Time=3', 'Far Time=4'],
  ],
  ['A<br>B<br>C', 'Arch<br>Box', undefined],
  ['Big Red<br>Box<br>Kite', 'Long<br>Silk<br>Line', undefined],
  ['<b>A<br>B</b><br>C', 'Arch<br>Box<br>Cone', undefined],
])('pairs the lines of %s with those of %s', (left, right, expected) => {
  const pairs = pairedLines(span(left), span(right), true);
  expect(pairs?.map((pair) => pair.map(({ text }) => text).join('='))).toEqual(expected);
  for (const [{ start, text }] of pairs ?? [])
    expect(toPlainText(left).substr(start, text.length)).toBe(text);
});

it('pins the line beside a packed value as its label', () => {
  const html = table('Code|Kite', 'A<br>B<br>C|Arch<br>Box<br>Cone');
  const { steps } = topCellOf(slicesOf(html, 300)[0], [toPlainText(html).indexOf('Box')]);
  expect(steps.map(({ text }) => text)).toEqual(['B']);
});

it('cuts the longest labels first, so that each keeps its start', () => {
  const steps = ['Zone G:', 'Lower than the tallest tree on the field', 'Night'].map((text) =>
    span(text),
  );
  expect(trail(steps, 36)).toBe('Zone G › Lower than the… › Night');
});

describe('a copy', () => {
  const html = `<p>Keep these:</p>\n${KITES}`;
  const plainText = toPlainText(html);
  const copy = (from, to) =>
    quotedText(readBlocks(html), {
      start: plainText.indexOf(from),
      end: plainText.indexOf(to) + to.length,
    });

  it('of a row has the labels that it inherits', () => {
    expect(copy('Over 12', '9 paces ahead')).toBe(
      'Box kites:\nKite: Small\nFlyer: Over 12\nDistance: 9 paces ahead',
    );
  });

  it('of some words in a cell has their labels and heading', () => {
    expect(copy('2 paces', '2 paces')).toBe(
      'Box kites:\nKite: Small\nFlyer: Under 12\nDistance: 2 paces',
    );
  });

  it('from a paragraph into a table names a continued value once', () => {
    expect(copy('these', 'behind')).toBe(
      'these:\nBox kites:\nKite: Small\nFlyer: Under 12\nDistance: 5 paces ahead\n2 paces behind',
    );
  });
});

describe('a copy of packed rows', () => {
  const html = table('Code|Kite', 'A<br>B<br>C|Arch<br>Box<br>(square)<br>Cone');
  const whole = { start: 0, end: 99 };

  it('gives a pair a line', () => {
    expect(quotedText(readBlocks(html), whole)).toBe(
      'Code: A; Kite: Arch\nCode: B; Kite: Box (square)\nCode: C; Kite: Cone',
    );
    expect(quotedText(readBlocks(html.replace(/<thead>.*<\/thead>/, '')), whole)).toBe(
      'A: Arch\nB: Box (square)\nC: Cone',
    );
  });

  it('gives one value only the line beside it', () => {
    const start = toPlainText(html).indexOf('Cone');
    expect(quotedText(readBlocks(html), { start, end: start + 4 })).toBe('Code: C; Kite: Cone');
  });
});
