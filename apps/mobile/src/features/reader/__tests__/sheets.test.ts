import { readBlocks } from '@avregs/edition/markup';
import fc from 'fast-check';

import { shortened } from '../html/shownText';
import { citedBlocks } from '../sheets/citedBlocks';
import { hasOutline, letterIndexOf, outlineOf } from '../sheets/outline';

function item(path, words) {
  const steps = path.match(/\(.*?\)/g);
  const label = `<span class="label">${steps.at(-1)}</span>`;
  return `<p data-depth="${steps.length - 1}" data-path="${path}">${label} ${words}</p>`;
}
const blocksOf = (...lines) => readBlocks(lines.join('\n'));
const linesOf = (entries) => entries.map(({ level, label, text }) => `${level} ${label} ${text}`);

const RULE = blocksOf(
  '<p>No one may fly a kite—</p>',
  item('(a)', '<i>By day.</i> Unless it has:'),
  item('(a)(1)', 'A tail of:'),
  item('(a)(1)(i)', 'Silk.'),
  item('(a)(2)', 'A line.'),
  '<table data-depth="1"><caption>Table 1—Lines</caption><tbody><tr><td>1</td></tr></tbody></table>',
  item('(b)', ''),
  item('(b)(1)', 'At night.'),
  '<p data-apparatus="source">[Source]</p>',
);

it('outlines two levels by their headings or first words, with captioned tables', () => {
  expect(linesOf(outlineOf(RULE, 0))).toEqual([
    '0 (a) By day.',
    '1 (1) A tail of:',
    '1 (2) A line.',
    '1  Table 1—Lines',
    '0 (b) At night.',
    '1 (1) At night.',
  ]);
});

it("names an appendix's division by its words, not by its number alone", () => {
  const blocks = blocksOf('<p data-path="(Section 3)"><i>Section 3.</i> Windy fields.</p>');
  expect(outlineOf(blocks, 0)).toEqual([
    { label: '', text: 'Section 3. Windy fields.', offset: 0, level: 0 },
  ]);
});

it('outlines a list of definitions by its terms, and indexes them by letter', () => {
  const terms = [...'ABCDEF'].flatMap((letter) => [`${letter}ail (main)`, `${letter}ether`]);
  const lines = terms.flatMap((term) => [
    `<p data-path="(${term})">${term} means:</p>`,
    item('(x)(1)', 'This.'),
  ]);
  const entries = outlineOf(blocksOf(...lines), 0);
  expect(entries.map(({ text }) => text)).toEqual(terms);
  expect(letterIndexOf(entries)[1]).toEqual(['B', entries[2]]);
});

it('indexes labelled definitions only where they are many and alphabetical', () => {
  const indexOf = (initials) => {
    const lines = [...initials].map((letter, at) =>
      item(`(${String.fromCharCode(97 + at)})`, `<i>${letter}ail</i> means this.`),
    );
    return letterIndexOf(outlineOf(blocksOf(...lines), 0));
  };
  expect(indexOf('AACDFEGHKMPT')[1]).toMatchObject(['C', { label: '(c)', text: 'Cail' }]);
  expect(indexOf('TACPFEMHKGAD')).toEqual([]);
  expect(indexOf('ACDEFG')).toEqual([]);
});

it('outlines a long alphabetical table by the first row of each letter', () => {
  const tableOf = (initials) => {
    const rows = [...initials].flatMap((letter) =>
      [...'ABCDEFGHIJ'].map(
        (next) => `<tr><td>${letter}${next}</td><td>Some kind of kite</td></tr>`,
      ),
    );
    return blocksOf(`<table><tbody>${rows.join('')}</tbody></table>`);
  };
  const blocks = tableOf('ABCDEFGHIJKL');
  expect(hasOutline(blocks)).toBe(true);
  expect(letterIndexOf(outlineOf(blocks, 0))[2]).toMatchObject([
    'C',
    { offset: blocks[0].text.indexOf('CA') },
  ]);
  const unordered = outlineOf(tableOf('123456789012'), 0);
  expect(unordered.length).toBeGreaterThan(4);
  expect(letterIndexOf(unordered)).toEqual([]);
});

it('gives a very long outline its second level only where the reader stands', () => {
  const numbers = Array.from({ length: 30 }, (_, index) => index + 1);
  const blocks = blocksOf(
    ...numbers.flatMap((top) => [
      item(`(${top})`, 'Top.'),
      ...numbers.map((sub) => item(`(${top})(${sub})`, `In ${top}.`)),
    ]),
  );
  const second = outlineOf(blocks, blocks[40].start).filter(({ level }) => level === 1);
  expect(second.map(({ text }) => text)).toEqual(Array(30).fill('In 2.'));
});

it('cuts text only between words, and marks the cut', () => {
  fc.assert(
    fc.property(fc.lorem({ maxCount: 20 }), fc.integer({ min: 20, max: 80 }), (text, length) => {
      const cut = shortened(text, length);
      expect(cut.length).toBeLessThanOrEqual(length);
      expect(`${text} `.startsWith(cut === text ? text : cut.replace(/…$/, ' '))).toBe(true);
      expect(cut.endsWith('…')).toBe(cut !== text);
    }),
    { seed: 13 },
  );
});

it('cites a paragraph with its lead-ins and all under it, and nothing beside it', () => {
  const { leadIns, own, isCut } = citedBlocks(RULE, '(a)(1)');
  expect([leadIns, own, isCut]).toEqual([RULE.slice(0, 2), RULE.slice(2, 4), false]);
  expect(citedBlocks(RULE).own).toEqual(RULE.slice(0, -1));
});

it('says so when a cited text is too long for the sheet', () => {
  const blocks = blocksOf(...Array(20).fill(`<p>${'word '.repeat(200)}</p>`));
  expect(citedBlocks(blocks)).toMatchObject({ own: blocks.slice(0, 6), isCut: true });
});
