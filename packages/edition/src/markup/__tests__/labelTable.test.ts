import fc from 'fast-check';

import { labelTable, readBlocks, readTable, rowLines } from '..';

/** A line a row and `|` between cells. `>` indents a cell, `*` makes it bold, `{3}` and `{/2}` span. */
function table(head: string, body: string) {
  const cell = (tag: string) => (source: string) => {
    const [, indent, bold, text, columns, rows] =
      /^(>*)(\*?)(.*?)(?:\{(\d)?(?:\/(\d))?\})?$/.exec(source) ?? [];
    const attributes =
      (indent ? ` data-indent="${indent.length}"` : '') +
      (columns ? ` colspan="${columns}"` : '') +
      (rows ? ` rowspan="${rows}"` : '');
    return `<${tag}${attributes}>${bold ? `<b>${text}</b>` : text}</${tag}>`;
  };
  const rows = (lines: string, tag: string) =>
    lines
      .trim()
      .split('\n')
      .map((line) => `<tr>${line.trim().split('|').map(cell(tag)).join('')}</tr>`)
      .join('');
  const thead = head && `<thead>${rows(head, 'th')}</thead>`;
  const [block] = readBlocks(`<table>${thead}<tbody>${rows(body, 'td')}</tbody></table>`);
  return labelTable(readTable(block!));
}

const said = (head: string, body: string) =>
  table(head, body)
    .rows.filter((row) => row.values.length > 0)
    .map((row) => rowLines(row).join(' / '));

test('a value has every level of its heading, but not the title over the table', () => {
  expect(said('Limits{3}\nKite{/2}|Wind{2}\nLeast|Most:', 'Box|5|20')).toEqual([
    'Kite: Box / Wind, Least: 5 / Wind, Most: 20',
  ]);
});

test('merged cells, leading blanks and dittos are carried down, and other blanks are not', () => {
  expect(said('A|B|C|D', 'Box{/2}|Day|1|x\nNight|Do.|\nDelta|Day|2|\n||3|')).toEqual([
    'A: Box / B: Day / C: 1 / D: x',
    'A: Box / B: Night / C: 1',
    'A: Delta / B: Day / C: 2',
    'A: Delta / B: Day / C: 3',
  ]);
});

test('a subheading, a sum and one of two things side by side inherit nothing', () => {
  expect(said('A|B', 'AZ|Azure\n|*B')[1]).toBe('B: B');
  expect(said('A|B|C', '50|1|2\n|Average|2')[1]).toBe('B: Average / C: 2');
  expect(said('*Sent|*Sense|*Heard', '*AB|Begin|*BA\n|Repeat|*RP')[1]).toBe(
    'Sense: Repeat / Heard: RP',
  );
});

const HEIGHTS = [
  'Zone E / Zone: High / Line: 5',
  'Zone G / Low / For box kites: / Zone: Day / Line: 1',
  'Zone G / Low / For deltas: / Zone: Day / Line: 2',
  'Zone G / Middle / Zone: Day / Line: 3',
  'Zone G / Zone: Top / Line: 4',
];

test('a group that follows an empty one stands under it, whatever its indent', () => {
  const body = `Zone E:|\n>High|5\nZone G:|\n>Low|\nFor box kites:|\n>Day|1\nFor deltas:|\n>Day|2
    >Middle|\n>>Day|3\n>Top|4`;
  expect(said('Zone|Line', body).map((line) => line.replace(/^(Zone .):/, '$1'))).toEqual(HEIGHTS);
});

test('without indents, a group holds only the rows that need it', () => {
  const body = `Zone D|7\nZone E<br>Deep|6\nHigh|5\nZone G<br>Low|\nFor box kites:|\nDay|1
    For deltas:|\nDay|2\nMiddle|\nDay|3\nTop|4`;
  expect(said('Zone|Line', body).slice(2)).toEqual(HEIGHTS);
});

test('a row across the table and an entry number head rows, and a remark does not', () => {
  const body = `These tasks are optional.{3}\n0.|Unpack|X\n*1. Launch{3}\n1.a.|Running|
    1.a.1.|Uphill|X\n1.b.|Standing|X\n*2. Landing{3}\n2.a.|Soft|X`;
  expect(said('No.|Task|A', body)).toEqual([
    'No.: 0. / Task: Unpack / A: X',
    '1. Launch / Running / No.: 1.a.1. / Task: Uphill / A: X',
    '1. Launch / No.: 1.b. / Task: Standing / A: X',
    '2. Landing / No.: 2.a. / Task: Soft / A: X',
  ]);
});

test('headings left in the body are found, and a list of names and values is given none', () => {
  expect(said('Meaning{3}', '*Flag|*Ashore|*Aloft\nGreen|Go|Land')).toEqual([
    'Flag: Green / Ashore: Go / Aloft: Land',
  ]);
  expect(said('', 'Lamp|Rest|Step{2}\n||3 clicks|5 clicks\nEdge|Off|Low|High')).toEqual([
    'Lamp: Edge / Rest: Off / Step, 3 clicks: Low / Step, 5 clicks: High',
  ]);
  expect(said('', 'Mishaps{2}\n*Snag{2}\n*Flyer will:|*Helper will:\nWait|Climb').at(-1)).toBe(
    'Snag / Flyer will: Wait / Helper will: Climb',
  );
  expect(said('', 'Type A|Silk\nType B|Paper')).toEqual(['Type A / Silk', 'Type B / Paper']);
});

test('a second column is a label where the first is shared or only counts', () => {
  const labelColumns = (body: string) => table('A|B|C', body).firstValueColumn;
  expect(labelColumns('Box|Under 40|60th\n|Over 40|24th')).toBe(2);
  expect(labelColumns('1.|Tower|Call\n2.|Field|Wave')).toBe(2);
  expect(labelColumns('Box|Under 40|60th\nDelta|Under 40|24th')).toBe(1);
});

test('every cell with words is a title, a heading or in its own row, in any table', () => {
  const cell = fc.constantFrom(
    '',
    'Day',
    '>Day',
    '*Bold',
    'Group:',
    '1.',
    '7',
    'Wide{2}',
    'Tall{/2}',
  );
  const row = fc.array(cell, { minLength: 1, maxLength: 4 }).map((cells) => cells.join('|'));
  const rows = (maxLength: number) => fc.array(row, { maxLength }).map((all) => all.join('\n'));
  fc.assert(
    fc.property(rows(2), rows(8), (head, body) => {
      const { titles, headings, rows } = table(head, body);
      const inRows = rows.flatMap((row) => [...row.labels, ...row.values].map(({ cell }) => cell));
      const written = `${head}|${body}`.split(/[|\n]/).filter(Boolean);
      expect(new Set([...titles, ...headings.flat(), ...inRows]).size).toBe(written.length);
    }),
    { seed: 27, numRuns: 500 },
  );
});

test('where the headings repeat side by side, each half of a row has its own label', () => {
  const head = 'Limits{6}\nKite{/2}|Wind{2}|Kite{/2}|Wind{2}\nLeast|Most|Least|Most';
  const body = '|||Delta|3|4\nBox|1|2|Sled|5|6\nIn knots.{6}';
  expect(said(head, body)).toEqual([
    'Kite: Delta / Wind, Least: 3 / Wind, Most: 4',
    'Kite: Box / Wind, Least: 1 / Wind, Most: 2',
    'Kite: Sled / Wind, Least: 5 / Wind, Most: 6',
  ]);
  for (const { row, labels } of table(head, body).rows)
    expect(labels.map(({ cell }) => cell.start)).toEqual([row.start]);
});

test('repeated headings that are left in the body are given once', () => {
  const body = 'Over|Up to|Paces|Over|Up to|Paces\n1|2|10|3|4|20';
  expect(said('Wind{2}|Line|Wind{2}|Line', body)).toEqual([
    'Wind, Over: 1 / Wind, Up to: 2 / Line, Paces: 10',
    'Wind, Over: 3 / Wind, Up to: 4 / Line, Paces: 20',
  ]);
});

test('a ditto never takes its value from the other half', () => {
  expect(said('A|B|A|B', 'Box|1|Sled|2\nCone|Do.|Star|3')[1]).toMatch(/^A: Cone \/ B: 1/);
});
