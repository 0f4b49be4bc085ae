import { escapeHtml, toPlainText } from '@avregs/edition/markup';
import fc from 'fast-check';

import { sectionScript } from '../script/sectionScript';
import { LONGEST_PIECE } from '../script/sentences';

const sectionOf = (...blocks) => ({
  book: 'REG',
  citation: '§ 901.1',
  heading: 'Kites.',
  bodyHtml: blocks.join('\n'),
});
const textsOf = (section, from) => [...sectionScript(section, from)].map(({ text }) => text);
const script = (...blocks) => textsOf(sectionOf(...blocks));
const said = (...blocks) => script(...blocks).slice(1);
const labelled = (path, depth, label) =>
  `<p data-depth="${depth}" data-path="${path}"><span class="label">${label}</span> Text.</p>`;
const row = (tag, ...cells) =>
  `<tr>${cells.map((cell) => `<${tag}>${cell}</${tag}>`).join('')}</tr>`;

test('a section opens with its citation and heading', () => {
  expect(script()).toEqual(['section 901 point 1, Kites.']);
});

test('a section of Title 49 names its title', () => {
  const section = { book: 'REG', citation: '49 CFR § 830.5', heading: 'Kites.', bodyHtml: '' };
  expect(textsOf(section)).toEqual(['49 CFR section 830 point 5, Kites.']);
});

test('an (i) under a number is a letter once there has been an (h)', () => {
  const lines = said(labelled('(4)(h)', 1, '(h)'), labelled('(4)(i)', 1, '(i)'));
  expect(lines.at(-1)).toBe('I: Text.');
});

test.each([
  ['See § 91.103.', 'See section 91 point 103.'],
  ['See <a href="/section/x">§§ 91.3</a> and 91.7.', 'See sections 91 point 3 and 91 point 7.'],
  ['§§ 91.3-91.7', 'sections 91 point 3 through 91 point 7'],
  ['14 CFR 61.57(c)(1)(ii) says', '14 CFR 61 point 57 C, 1, Roman 2 says'],
  ['paragraphs (h)(2)(i) and (i)', 'paragraphs H, 2, Roman 1 and I'],
  ['the person(s) on 121.5 MHz', 'the person(s) on 121.5 MHz'],
  ['Paragraph 5‐1‐1 and TBL 3-1-1', 'Paragraph 5 dash 1 dash 1 and Table 3 dash 1 dash 1'],
  ['7 <span class="fraction">1/2</span> miles', '7 and a half miles'],
  ['<span class="fraction">3/4</span> mile', '3 quarters mile'],
  ['<span class="fraction">9/32</span> inch', '9 over 32 inch'],
  ['1½ or ¼ or 1/8 NM', '1 and a half or one quarter or one eighth NM'],
  ['1<sup>3</sup>/<sub>8</sub>SM at 180<sup>∘</sup>', '1 and 3 eighths SM at 180 degrees'],
  ['1 <sup>1/</sup><sub>2,</sub> 2', '1 and a half, 2'],
  ['20/40 vision in CAT 2/3', '20/40 vision in CAT 2/3'],
  ['<i>V</i><sub><i>S1</i></sub>.', 'V sub S1.'],
  ['1,000<sup>1</sup> feet', '1,000 (footnote 1) feet'],
  ['a kite[2] and its tail<sup>3 18</sup>', 'a kite (footnote 2) and its tail (footnote 3 and 18)'],
  ['20 ft<sup>2</sup> on the 1<sup>st</sup>', '20 ft squared on the 1st'],
  ['1 × 10<sup>−6</sup>', '1 times 10 to the power of minus 6'],
  ['−10 °C ±2°', 'minus 10 degrees Celsius plus or minus 2 degrees'],
  ['47°41′30″ N', '47 degrees 41 minutes 30 seconds N'],
  ['&lt;5% of $1,500.', 'less than 5 percent of 1,500 dollars.'],
  ['ADS−B', 'ADS-B'],
  ['29.92″ Hg', '29.92 inches of mercury'],
  ["5′2″ at 750' AGL", '5 feet 2 inches at 750 feet AGL'],
  ["160°00'00''W", '160 degrees 00 minutes 00 seconds W'],
  ['+/- 5 at -25C', 'plus or minus 5 at minus 25 degrees Celsius'],
  ['+3,500 and -3,000 feet', 'plus 3,500 and minus 3,000 feet'],
  ['Kite behind kite -3 miles', 'Kite behind kite dash 3 miles'],
  ['airspeed−10 kt, 10−7', 'airspeed minus 10 kt, 10 to the power of minus 7'],
  ['the letter I (●●)', 'the letter I (dot dot)'],
  ['code (- ● ●●● -)', 'code (dash, dot, dot dot dot, dash)'],
  ['− −×−', 'dash dash dash'],
  ['— ● ●', 'dash dot dot'],
  ['—', 'dash'],
  ['• ◆ or ✬', 'diamond or star'],
  ['in 91.215(a), 121.345(c)', 'in 91 point 215 A, 121 point 345 C'],
  ['14 CFR SECTION 91.155', '14 CFR SECTION 91 point 155'],
  ['§§ 25.341 (a) and (b), 25.349', 'sections 25 point 341 A and B, 25 point 349'],
  ['see <a href="/section/14CFR-29.60">29.60</a>', 'see 29 point 60'],
  ['(b)(3)(i) through (v)', 'B, 3, Roman 1 through Roman 5'],
  ['between (i) and (ii)', 'between Roman 1 and Roman 2'],
  ['paragraphs (i) and (l)', 'paragraphs I and L'],
  ['x = <img data-figure="f" alt="">', 'x equals (see the figure)'],
])('%s is said in one piece as "%s"', (html, words) => {
  expect(said(`<p>${html}</p>`)).toEqual([words]);
});

test('a raised number that the section explains is a footnote and not a power', () => {
  const text = '<p>Speed (knots)<sup>2</sup></p>';
  expect(said(text)).toEqual(['Speed (knots) squared']);
  expect(said(text, '<p><sup>2</sup> Calibrated.</p>')[0]).toBe('Speed (knots) (footnote 2)');
});

test('a label is a letter or a numeral according to its place', () => {
  const blocks = [
    labelled('(h)(1)(i)', 2, '(i)'),
    labelled('(i)', 0, '(i)'),
    labelled('c3', 1, '3.'),
  ];
  expect(said(...blocks)).toEqual(['Roman 1: Text.', 'Paragraph I: Text.', '3: Text.']);
});

test.each([
  ['i ii', ['Roman 1', 'Roman 2']],
  ['iv v', ['Roman 4', 'Roman 5']],
  ['u v', ['U', 'V']],
  ['hh ii jj', ['H H', 'I I', 'J J']],
])('the list %s is said as %s', (list, names) => {
  const blocks = list.split(' ').map((label) => labelled(`(Kite)(${label})`, 1, `(${label})`));
  expect(said(...blocks)).toEqual(names.map((name) => `${name}: Text.`));
});

test('a reading starts with the paragraph or row that holds its place, and keeps its warnings', () => {
  const section = sectionOf(
    '<p>Now.</p>',
    '<p data-apparatus="pending">Soon.</p>',
    '<p data-apparatus="pending">Later on.</p>',
    `<table><thead>${row('th', 'Kite', 'Wind')}</thead><tbody>${row('td', 'Box', '5')}${row('td', 'Sled', '9')}</tbody></table>`,
  );
  const from = (word) => textsOf(section, toPlainText(section.bodyHtml).indexOf(word));
  expect(from(' on').slice(0, 2)).toEqual(['The following text is not yet in force.', 'Later on.']);
  expect(from('Sled')).toEqual([
    'Table.',
    'Columns: Kite; Wind.',
    'Kite: Sled; Wind: 9.',
    'End of table.',
  ]);
});

test('headings that stand in a table’s body name its cells, and a title above them names none', () => {
  const body =
    row('td', '<b>Flag</b>', '<b>Aground</b>', '<b>Aloft</b>') + row('td', 'Red', 'Wait', 'Land');
  expect(
    said(
      `<table><thead><tr><th colspan="3">Meaning</th></tr></thead><tbody>${body}</tbody></table>`,
    ),
  ).toContain('Flag: Red; Aground: Wait; Aloft: Land.');
});

test('sentences are pieces, and abbreviations end none', () => {
  expect(said('<p>Fly in the U.S. Navy kite No. A4. Then land.</p>')).toEqual([
    'Fly in the U.S. Navy kite No. A4. Then land.',
  ]);
  expect(said('<p>Fly at Mt. Tabor. Then land.</p>')).toEqual(['Fly at Mt. Tabor.', 'Then land.']);
});

test('source notes are skipped, and text that is not in force is announced as such', () => {
  expect(
    said(
      '<p data-apparatus="pending">Soon.</p>',
      '<p>Now.</p>',
      '<p data-apparatus="source">[Doc. 1]</p>',
    ),
  ).toEqual([
    'The following text is not yet in force.',
    'Soon.',
    'End of the text that is not yet in force.',
    'Now.',
  ]);
});

test('each cell is said under its own heading, past empty and merged cells', () => {
  const head = `<tr><th rowspan="2">Kite</th><th colspan="2">Wind</th></tr>${row('th', 'Least', 'Most')}`;
  const body = [
    '<tr><td rowspan="2">Box</td><td>5</td><td>20.</td></tr>',
    row('td', '', '25'),
    '<tr><td colspan="3">Indoors</td></tr>',
  ];
  expect(said(`<table><thead>${head}</thead><tbody>${body.join('')}</tbody></table>`)).toEqual([
    'Table.',
    'Columns: Kite; Wind; Least; Most.',
    'Kite: Box; Wind, Least: 5; Wind, Most: 20.',
    'Kite: Box; Wind, Most: 25.',
    'Indoors.',
    'End of table.',
  ]);
});

test('a table with no header row is given none', () => {
  expect(said(`<table><tbody>${row('td', 'Box', '5')}</tbody></table>`)).toContain('Box; 5.');
});

test('no word or number is ever dropped or reordered, and no piece is too long', () => {
  const word = fc.stringMatching(/^(?:[A-Z]?w[a-z]{2,9}|[5-9]\d\d)$/);
  const gap = fc.constantFrom(' ', ' ', '. ', '; ', ' § ', '° ', ' (a)(1) ', '—', ' & ', '<', '−');
  const tag = fc.constantFrom('', '', '', 'b', 'i', 'sub', 'sup');
  const run = fc.array(fc.tuple(word, tag, gap), { minLength: 1, maxLength: 90, size: 'max' });
  const inline = (parts) =>
    parts
      .map(
        ([text, name, after]) => (name ? `<${name}>${text}</${name}>` : text) + escapeHtml(after),
      )
      .join('');
  const wrap = fc.constantFrom(
    (html) => `<p>${html}</p>`,
    (html) => `<h3>${html}</h3>`,
    (html) => `<p data-box="note"><span class="label">(b)</span> ${html}</p>`,
    (html) => `<figure><figcaption>${html}</figcaption><img alt=""></figure>`,
    (html) => `<table><thead>${row('th', html)}</thead></table>`,
    (html) => `<table><tbody>${row('td', '', html)}</tbody></table>`,
  );
  const property = fc.property(fc.array(fc.tuple(wrap, run), { maxLength: 4 }), (blocks) => {
    const pieces = said(...blocks.map(([toBlock, parts]) => toBlock(inline(parts))));
    const written = blocks.flatMap(([, parts]) => parts.map(([text]) => text));
    expect(pieces.join(' ').match(/\b(?:[A-Z]?w[a-z]+|\d{3})\b/g) ?? []).toEqual(written);
    expect(pieces.filter((piece) => piece.length > LONGEST_PIECE)).toEqual([]);
  });
  fc.assert(property, { seed: 1, numRuns: 150 });
});

test('text with no space in it is cut to fit', () => {
  expect(said(`<p>${'x'.repeat(9000)}</p>`).join('')).toHaveLength(9000);
});
