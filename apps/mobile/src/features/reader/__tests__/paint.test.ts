import { escapeHtml, toPlainText, unescapeHtml } from '@avregs/edition/markup';
import fc from 'fast-check';

import { paintHtml } from '../html/paint';
import { afterWordPress } from '../selection/selection';

const passageOf = (html, start = 0) => ({ html, text: toPlainText(html), start });
const shown = (html) => unescapeHtml(html.replace(/<[^>]*>/g, ''));
const painted = (html) =>
  [...html.matchAll(/<mark[^>]*>(.*?)<\/mark>/g)].map(([, inner]) => shown(inner));

const words = fc.string({ unit: fc.constantFrom(...'ab &<"é'), minLength: 1 }).map(escapeHtml);
const markup = fc
  .array(
    fc.oneof(
      words,
      words.map((text) => `<i>${text}</i>`),
      words.map((text) => `<a href="/section/X#(a)"><b>${text}</b></a>`),
      fc.constantFrom('<br>', '<sup>12</sup>', '<sub>S1</sub>'),
    ),
    { minLength: 1 },
  )
  .map((parts) => parts.join(''));

it('paints exactly the marked range of plainText, through any markup', () => {
  fc.assert(
    fc.property(markup, fc.nat(), fc.nat(), fc.boolean(), (html, first, second, selecting) => {
      const passage = passageOf(html, 100);
      const [start, end] = [first, second]
        .map((n) => n % (passage.text.length + 1))
        .sort((a, b) => a - b);
      const mark = { start: start + 100, end: end + 100, paint: 'yellow' };
      const result = paintHtml(passage, [mark], selecting);
      const expected = passage.text.slice(start, end).replace(/[\n^]/g, '');
      expect(painted(result).join('').normalize('NFKC')).toBe(expected);
      expect(shown(result)).toBe(shown(paintHtml(passage, [], false)));
    }),
    { seed: 7, numRuns: 300 },
  );
});

it('shows the later of two overlapping marks, and keeps the highlight under a hit tappable', () => {
  const marks = [
    { start: 0, end: 9, paint: 'green', highlightId: 'h1' },
    { start: 4, end: 7, paint: 'hit' },
  ];
  expect(paintHtml(passageOf('one two three'), marks, false)).toBe(
    '<mark class="green" data-highlight="h1">one </mark><mark class="hit" data-highlight="h1">two</mark>' +
      '<mark class="green" data-highlight="h1"> t</mark>hree',
  );
});

it.each([
  ['1,000<sup>1</sup>', '1,000¹'],
  ['10<sup>-5</sup>', '10⁻⁵'],
  ['V<sub>1</sub>', 'V₁'],
  ['W<sup>2/3</sup>', 'W²⁄³'],
  ['d<sup>−1.03</sup>', 'd⁻¹˙⁰³'],
  ['179<sup>∘</sup>', '179°'],
  ['<sup>3/</sup><sub>16</sub>', '³⁄₁₆'],
  ['e<sup>π</sup>', 'e^(π)'],
  ['7 <span class="fraction">1/2</span>', '7\u00a01/2'],
])('shows %s as %s without vertical alignment', (html, expected) => {
  expect(shown(paintHtml(passageOf(html), [], false))).toBe(expected);
});

it('selects whole words across italics and paragraphs, in either order', () => {
  const html = 'Fly <i>slow</i>ly now.';
  const plainText = `${toPlainText(html)}\nThen land.`;
  const offsets = [...paintHtml(passageOf(html), [], true).matchAll(/data-at="(\d+)"/g)];
  const insideSlowly = Number(offsets[2][1]);

  const first = afterWordPress(plainText, { start: 0, end: 15 }, plainText.indexOf('Then'));
  const { start, end } = afterWordPress(plainText, first, insideSlowly);
  expect(plainText.slice(start, end)).toBe('slowly now.\nThen');
});
