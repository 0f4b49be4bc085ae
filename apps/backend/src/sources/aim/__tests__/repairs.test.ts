import fc from 'fast-check';

import { alignCount } from '../alignCount';
import { labelsOf, published } from './published';

const one = async (html) => (await published({ '90-1-1': html }))['90-1-1'];

const figure = (number, title, file = title) =>
  `<figure><figcaption><span class="fig-number">FIG ${number}</span><span class="fig-title">${title}</span></figcaption><img src="${file}.svg"></figure>`;
const mention = (number, to) =>
  `<p>See <a href="chap90_section_1.html#${to}">FIG ${number}</a>.</p>`;
const captionsOf = (sections) =>
  Object.values(sections).flatMap(({ blocks }) =>
    blocks.filter(({ tag }) => tag === 'figure').map(({ text }) => text),
  );

describe('numbers', () => {
  test('count on past a figure that the page lacks, which leaves its neighbour in doubt', async () => {
    const sections = await published({
      '90-1-5': mention('90-1-1', '90-1-5') + figure('90-1-5', 'Box'),
      '90-1-6':
        mention('90-1-2', '90-1-6') + mention('90-1-3', '90-1-6') + figure('90-1-6', 'Sled'),
      '90-1-7': mention('90-1-4', '90-1-7') + figure('90-1-7', 'Delta'),
      '90-1-8': figure('90-1-8', 'Foil'),
    });
    expect(captionsOf(sections)).toEqual([
      'FIG 90-1-1 Box',
      'Sled',
      'FIG 90-1-4 Delta',
      'FIG 90-1-5 Foil',
    ]);
    expect(sections['90-1-6'].html).not.toContain('href');
    expect(sections['90-1-6'].report).toContainEqual(expect.stringMatching(/"Sled" has no number/));
  });

  test('are never false while the text mentions every figure, whichever the page lacks', () => {
    const figures = fc.array(
      fc.record({ step: fc.nat(2), isLost: fc.nat(9).map((n) => n === 9) }),
      { maxLength: 20 },
    );
    const property = fc.property(figures, (steps) => {
      let paragraph = 0;
      const all = steps.map(({ step, isLost }, at) => ({
        paragraph: (paragraph += step),
        ordinal: at + 1,
        isLost,
      }));
      const kept = all.filter(({ isLost }) => !isLost);
      const ordinals = alignCount(
        kept,
        new Map(all.map((each) => [each.ordinal, [each.paragraph]])),
      );
      const mayDoubt = kept.length < all.length;
      return kept.every(
        ({ ordinal }, at) => ordinals[at] === ordinal || (mayDoubt && !ordinals[at]),
      );
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });

  test.each([
    ['FIG 90‐1‐2', 1],
    ['Figures 90-1-1 and 90-1-2', 2],
    ['FIG 90-1-1 through FIG 90-1-2', 2],
    ['FAA Order JO 7110.65, FIG 90-1-1', 0],
    ['FIG 90-1-1 of the Kite Handbook', 0],
    ['TBL 90-1-1 or FIG 90-1-12', 0],
  ])('"%s" makes %i links, and a caption none', async (words, count) => {
    const { html } = await one(
      `<p>See ${words}.</p>${figure('90-1-1', 'Box')}${figure('90-1-1', 'Sled')}`,
    );
    expect(html.match(/href="[^"]*"/g) ?? []).toEqual(
      Array(count).fill(expect.stringContaining('#FIG-90-1-')),
    );
  });
});

test('a figure that another paragraph reprints under the same title is shown in both', async () => {
  const sections = await published({
    '90-1-1': figure('90-1-1', 'Box'),
    '90-1-2': figure('90-1-2', 'Box'),
  });
  expect(captionsOf(sections)).toEqual(['FIG 90-1-1 Box', 'FIG 90-1-2 Box']);
});

describe('headings', () => {
  const table = (title, ...rows) =>
    `<table><caption>${title}</caption>${rows.map((row) => `<tr><td>${row.replaceAll('|', '</td><td>')}</td></tr>`).join('')}</table>`;

  test('that are partly there keep the page’s words', async () => {
    const { html } = await one(table('Radio control system', 'KEY MIKE|', 'Twice|Off'));
    expect(html).toContain(
      '<thead><tr><th>KEY MIKE</th><th><span class="restored">Function</span></th>',
    );
  });

  test.each([
    ['another title', table('Kite Sizes', '|', 'Box|Large')],
    ['another shape', table('Radio Control System', '||', 'Twice|Off|Dim')],
    [
      'a title that two tables share',
      table('Intercepting Signals', '||||', '9|Wave|Hello|Nod|Yes'),
    ],
  ])('are not guessed for %s, and the table says so', async (_, html) => {
    const { text, report } = await one(html);
    expect(text).toContain("[The FAA's page gives no headings for this table.]");
    expect(report).toContainEqual(expect.stringMatching(/^AIM 90-1-1: the page gives no headings/));
  });

  test('never replace a row of values', async () => {
    const { text } = await one(table('Radio Control System', 'Twice|', 'Once|On'));
    expect(text).toBe('Radio Control System\nTwice\t\nOnce\tOn');
  });
});

describe('lists', () => {
  const list = (level, ...items) =>
    `<ol class="level-${level}"><li>${items.join('</li><li>')}</li></ol>`;
  const box = (title, html) => `<aside><p class="block-title">${title}-</p>${html}</aside>`;
  const numbered = (title, ...items) => box(title, list('two', ...items));
  const note = numbered('NOTE', 'Wind.');

  test.each([
    [
      'two whole lists stay apart',
      numbered('NOTE', 'A.', 'B.').repeat(2),
      'note 1., note 2., note 1., note 2.',
    ],
    [
      'a lone item runs on into a longer list',
      note + box('REFERENCE', 'X') + numbered('NOTE', 'B.', 'C.'),
      'note 1., note 2., note 3.',
    ],
    [
      'each paragraph counts for itself',
      list('one', `A${note}${note}`, `B${note}${note}`),
      'a, note 1., note 2., b, note 1., note 2.',
    ],
    [
      'a note gives back the next example',
      numbered('EXAMPLE', 'Up.') + box('NOTE', `<p>It rises.</p>${list('two', 'Down.')}`),
      'example 1., example 2.',
    ],
    [
      'a spilled item leaves its boxes after the note',
      list('two', `A${note}`, `<em>Rain</em>.${numbered('EXAMPLE', 'X', 'Y')}`, 'B'),
      '1, note 1., note 2., example 1., example 2., 2',
    ],
    [
      'an italic heading after a note stays',
      list('two', `A${note}`, '<strong><em>Rain.</em></strong>'),
      '1, note 1., 2',
    ],
    [
      'an italic item after a plain note stays',
      list('two', `A${box('NOTE', 'Wind.')}`, '<em>Rain.</em>'),
      '1, 2',
    ],
  ])('%s', async (_, html, labels) => {
    expect(labelsOf(await one(html))).toBe(labels);
  });

  test('no repair loses a word or moves one past another', async () => {
    const { flow } = fc.letrec((tie) => ({
      flow: fc.array(tie('piece'), { minLength: 1, maxLength: 3 }).map((pieces) => pieces.join('')),
      items: fc.array(tie('flow'), { minLength: 1, maxLength: 3 }),
      piece: fc.oneof(
        { maxDepth: 3 },
        fc.constantFrom(' # ', '<em> # </em>', '<p>#</p>', numbered('NOTE', '#')),
        fc
          .tuple(fc.constantFrom('two', 'three'), tie('items'))
          .map(([level, items]) => list(level, ...items)),
        tie('items').map((items) =>
          list(
            'two',
            `#${numbered('NOTE', '#')}`,
            ...items.map((item) => `<em> # </em>${item}`),
            '#',
          ),
        ),
      ),
    }));
    const property = fc.asyncProperty(flow, async (pattern) => {
      let words = 0;
      const html = pattern.replaceAll('#', () => `w${words++}`);
      expect((await one(html)).text.match(/w\d+/g)).toEqual(html.match(/w\d+/g));
    });
    await fc.assert(property, { seed: 1, numRuns: 20 });
  });
});
