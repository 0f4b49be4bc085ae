import { owningPaths } from '@avregs/edition/markup';
import fc from 'fast-check';

import { sectionsOf } from '../../draft';
import { readTitle } from '../readTitle';

/** A line that starts with `#` is a subhead. */
function appendix(lines) {
  const body = lines.map((line) =>
    line[0] === '#' ? `<HD1>${line.slice(1)}</HD1>` : `<P>${line}</P>`,
  );
  const xml = `<DIV9 N="Appendix A to Part 900"><HEAD>Appendix A to Part 900—Kites</HEAD>${body.join('')}</DIV9>`;
  return sectionsOf(readTitle('https://www.ecfr.gov/', Buffer.from(xml), () => {}))[0].blocks;
}

test.each([
  ['plain labels', '(a) Kites:|(1) Box.|(2) Sled.|(b) Lines.', '(a)|(a)(1)|(a)(2)|(b)'],
  ['dotted labels', '1. Kites:|(a) Box.|(b) Sled.|2. Lines.', '(1)|(1)(a)|(1)(b)|(2)'],
  [
    'sections',
    'Section 1. Fields.|North field.|#Section 2. Hours|(a) Day.|(b) Dusk.',
    '(Section 1)|(Section 1)|(Section 2)|(Section 2)(a)|(Section 2)(b)',
  ],
  [
    'divisions inside divisions',
    '#Part I—Kites|#Section 1. Box|#PART II—LINES|#Section 1. Silk',
    '(Part I)|(Part I)(Section 1)|(Part II)|(Part II)(Section 1)',
  ],
  [
    'coded sections',
    '#part a—general|#a900.1 kites|A900.1.1 Tails:|(a) Long.|(b) Short.',
    '(Part A)|(Section A900.1)|(Section A900.1.1)|(Section A900.1.1)(a)|(Section A900.1.1)(b)',
  ],
  [
    'a sentence that opens like a division',
    'Section 1. Kites.|Section A900.2 applies too.|Part 3 Kites are large.',
    '(Section 1)|(Section 1)|(Section 1)',
  ],
  [
    'a list of contents',
    '1. Box kites.|2. Sled kites.|#1. Box kites|a. Red.|b. Blue.|#2. Sled kites',
    '||(1)|(1)(a)|(1)(b)|(2)',
  ],
  ['numbering that runs on under subheads', '#Kites|1. Box.|#Lines|2. Silk.', '|(1)||(2)'],
  [
    'numbering that restarts under subheads',
    '#Kites|1. Box.|#Lines|1. Silk.',
    '(Kites)|(Kites)(1)|(Lines)|(Lines)(1)',
  ],
  [
    'a first label inside a sentence',
    'Section 1. Fly only—(a) By day; and|(b) In wind.',
    '(Section 1)|(Section 1)(a)|(Section 1)(b)',
  ],
  ['a reference', '(a) See paragraph 3.(a)(1) here.|(b) Sled.', '(a)|(b)'],
  ['an unexplained restart', '(a) Box.|(b) Sled.|(a) Silk.|(b) Hemp.|(c) Wire.', '(a)|(b)|||'],
  [
    'a list that lacks its start',
    'Section 1. Kites.|(c) Box.|(d) Sled.',
    '(Section 1)|(Section 1)|(Section 1)',
  ],
  ['items whose parent is missing', '(a) Box.|(1) Red.|(2) Blue.|(c) Sled.', '(a)|(a)|(a)|(c)'],
])('each block is cited rightly with %s', (_, lines, owners) => {
  expect(owningPaths(appendix(lines.split('|'))).join('|')).toBe(owners);
});

test('a division indents what it holds', () => {
  const blocks = appendix([
    '#Part I—Kites',
    'Section 1. Box:',
    '(a) Red.',
    '(b) Blue.',
    '#Part II',
  ]);
  expect(blocks.map(({ depth }) => depth)).toEqual([0, 1, 2, 2, 0]);
});

test('any appendix keeps its words, and a labelled path ends in its own label', () => {
  const openings = '(a)|(b)|(1)|(2)|(i)|1.|2.|A.|Section 1.|A900.1|#Part I—|#1.|#|If: (a)|';
  const line = fc.constantFrom(...openings.split('|')).map((opening) => `${opening} Kites.`);
  const property = fc.property(fc.array(line, { maxLength: 25 }), (lines) => {
    for (const { label, path } of appendix(lines).filter((block) => block.label && block.path)) {
      expect(path.endsWith(`(${label[0].text.replace(/\W/g, '')})`)).toBe(true);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
