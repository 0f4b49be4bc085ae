import { owningPaths, readBlocks, toPlainText } from '@avregs/edition/markup';
import fc from 'fast-check';

import { toBodyHtml } from '../../../markup/toBodyHtml';
import { sectionsOf } from '../../draft';
import { readTitle } from '../readTitle';

const ADDRESS = 'https://www.ecfr.gov/title-14.xml';
const part = (inner) => `<DIV5 N="900" TYPE="PART"><HEAD>PART 900—IFR KITES</HEAD>${inner}</DIV5>`;
const read = (xml, report = (_line) => {}) => readTitle(ADDRESS, Buffer.from(xml), report);

function section(body, heading = 'Kites.') {
  const lines = [];
  const xml = part(`<DIV8 N="900.1" TYPE="SECTION"><HEAD>§ 900.1 ${heading}</HEAD>${body}</DIV8>`);
  const [draft] = sectionsOf(read(xml, (line) => lines.push(line)));
  const html = toBodyHtml(draft.blocks);
  const paths = draft.blocks.flatMap((block) => block.path ?? []);
  return { ...draft, html, text: toPlainText(html), paths, report: lines.join('\n') };
}

test('a label run in after a subject is a sibling of the next', () => {
  const { paths } = section('<P>(b) <I>Tails.</I> (1) Long.</P><P>(2) (i) Short, as in (a).</P>');
  expect(paths).toEqual(['(b)', '(b)(1)', '(b)(2)', '(b)(2)(i)']);
});

test('a definition is a step of the path and restarts its list', () => {
  const body = '<P>(a) Here—</P><P><I>Kite</I> means:</P><P>(1) A toy.</P><P>(b) Next.</P>';
  expect(section(body).paths).toEqual(['(a)', '(a)(Kite)', '(a)(Kite)(1)', '(b)']);
});

test('flush text after a list resumes the paragraph that opened it', () => {
  const { blocks } = section('<P>(a) If—</P><P>(1) wet; or</P><P>(2) dark,</P><FP>stay in.</FP>');
  expect(blocks.map(({ depth }) => depth)).toEqual([0, 1, 1, 0]);
});

test.each([
  '7<FR>1/2</FR>',
  '7\n<FR>1/2</FR>',
  '7<sup>1</sup>⁄<sub>2</sub>',
  '7 <sup>1/</sup><sub>2</sub>',
  '7<sup>1</sup><sub>/2</sub>',
])('%j is seven and a half', (written) => {
  expect(section(`<P>${written}</P>`).html).toBe('<p>7 <span class="fraction">1/2</span></p>');
});

test('a fraction leaves out the comma that its subscript took in, and a raised ring is a degree', () => {
  expect(section('<P><sup>3/</sup><sub>16,</sub> at 5<sup>∘</sup></P>').html).toBe(
    '<p><span class="fraction">3/16</span>, at 5°</p>',
  );
});

test('a fractional power stays raised, and typeface 0362 is a subscript', () => {
  expect(section('<P>W<sup>2/3</sup> V<E T="0362">S</E></P>').html).toBe(
    '<p>W<sup>2/3</sup> V<sub>S</sub></p>',
  );
});

test.each([
  ['<P>Never fly—</P><P>(a) Wet; or</P><P>(b) Cold.</P><FP>Here fly means soar.</FP>', ''],
  ['<P>(a) If—</P><P>(1) Wet; or</P><P>(2) Cold.</P><P>Such a kite is grounded.</P>', '(a)'],
  ['<P>(a) If—</P><P>(1) Wet; or</P><P>(2) Cold.</P><FP>This section is void.</FP>', ''],
  ['<P>(a) Box.</P><P>(b) <I>Sled.</I></P><P>A sled has no spars.</P>', '(b)'],
  ['<P>(a) Box.</P><P>(b) Say this:</P><FP>Stand clear.</FP>', '(b)'],
])('the last text of %s belongs to "%s"', (body, owner) => {
  expect(owningPaths(readBlocks(section(body).html)).at(-1)).toBe(owner);
});

test.each([
  ['a section', (inner) => `<DIV8 N="900.1"><HEAD>§ 900.1 A.</HEAD><P>Own.</P>${inner}</DIV8>`],
  ['an extract', (inner) => `<DIV8 N="900.1"><P>Own.</P><EXTRACT>${inner}</EXTRACT></DIV8>`],
  ['a subpart', (inner) => `<DIV6 N="A"><DIV8 N="900.1"><P>Own.</P></DIV8>${inner}</DIV6>`],
])('a part nested inside %s of the part before keeps its own place', (_, around) => {
  const nested = part('<DIV8 N="900.1"><P>Other.</P></DIV8>').replaceAll('900', '901');
  const lines = [];
  const root = read(`<ECFR>${part(around(nested))}</ECFR>`, (line) => lines.push(line));
  const contents = root.children.map((child) => [
    child.id,
    ...sectionsOf(child).map(({ id, blocks }) => `${id} ${toBodyHtml(blocks)}`),
  ]);
  expect(contents).toEqual([
    ['14CFR-Part-900', '14CFR-900.1 <p>Own.</p>'],
    ['14CFR-Part-901', '14CFR-901.1 <p>Other.</p>'],
  ]);
  expect(lines).toEqual([expect.stringContaining('901 stands inside 900')]);
});

test('subscripts and accents are kept', () => {
  const { html } = section('<P>V<E T="52">S1</E> and A\n<AC T="8"/></P>');
  expect(html).toBe('<p>V<sub>S1</sub> and A\u0304</p>');
});

test('a table keeps its empty cells and sub-rows, and is given no header', () => {
  const rows = '<TR><TD class="primary-indent-hanging-2">Day</TD><TD/><TD>5</TD></TR>';
  const { html, text } = section(`<DIV><TABLE>${rows}</TABLE></DIV>`);
  expect(text).toBe('Day\t\t5');
  expect(html).toContain('<table><tbody><tr><td data-indent="1">');
});

test('a section that is only an image is neither blank nor reserved', () => {
  const { text, reserved, blocks } = section('<img src="/graphics/kite.gif"/>');
  expect([text, reserved]).toEqual(['[Figure not available: kite.gif]', false]);
  expect(blocks[0].picture.url).toBe('https://www.ecfr.gov/graphics/kite.gif');
});

test('text that is not yet in force is never shown as the rule', () => {
  const future = '<REVTXT><HEAD>§ 900.1 New.</HEAD><P>(a) Future rule.</P></REVTXT>';
  const note = `<EFFDNOT><HED>Note:</HED><PSPACE>Changes soon.</PSPACE>${future}</EFFDNOT>`;
  const { text, report, blocks } = section(`<P>(a) Present rule.</P>${note}`);
  expect(text).not.toContain('Future');
  expect(blocks.map((block) => block.apparatus)).toEqual([undefined, 'pending', 'pending']);
  expect(report).toContain('not yet in force');
});

test('only a whole heading makes a section reserved', () => {
  expect(section('', '[RESERVED]').reserved).toBe(true);
  expect(section('<P>Kept.</P>', 'Reserved seats.')).toMatchObject({
    reserved: false,
    text: 'Kept.',
  });
});

test('a short last item looks like its siblings', () => {
  const { html } = section('<P>(a) A long first item; and</P><P>(b) Tails.</P>');
  expect(html).toContain('<p data-path="(b)"><span class="label">(b)</span> Tails.</p>');
});

test('unknown tags keep their text and are reported', () => {
  const { html, report } = section('<ODD>One <script>two</script></ODD><ODD>&lt;three</ODD>');
  expect(html).toBe('<p>One two</p>\n<p>&lt;three</p>');
  expect(report).toMatch(/<odd>[^]*<script>/);
});

test.each([
  ['DIV8', '900.2-900.9', '§§ 900.2-900.9 [Reserved]', '14CFR-900.2-900.9', '§§ 900.2-900.9'],
  ['DIV8', '1-1', 'Sec. 1-1 Books.', '14CFR-900-Sec1-1', 'Part 900, Section 1-1'],
  ['DIV9', 'x', 'Appendix D to Part 900—Maps', '14CFR-900-AppD', 'Part 900, Appendix D'],
  ['DIV9', 'x', 'Appendixes B—C [Reserved]', '14CFR-900-AppB-C', 'Part 900, Appendixes B-C'],
])('%s %s "%s" is named', (tag, n, head, id, citation) => {
  const root = read(part(`<${tag} N="${n}"><HEAD>${head}</HEAD></${tag}>`));
  expect(root.children).toMatchObject([
    { label: 'Part 900', title: 'IFR Kites', children: [{ id, citation }] },
  ]);
});

test.each([
  ['', 'empty'],
  [part('<DIV8 N="900.1"><P>Cut').slice(0, -7), 'cut off'],
  ['<!DOCTYPE html><html><body>Request access</body></html>', 'web page'],
  ['{"error":"No matching content found."}', 'not XML'],
  ['<rss/>', "not eCFR's"],
  ['<ECFR/>', 'no sections'],
  ['<P>'.repeat(500), 'nest'],
])('a bad file is refused, naming the file and the cause (%#)', (xml, cause) => {
  expect(() => read(xml)).toThrow(new RegExp(`title-14.xml: .*${cause}`));
});

test('well-formed markup in any arrangement passes the word check', () => {
  const words = ['(a)', '(1) ', '(i)', 'Kite means ', '7', '1/2', '. ', '—', ' ', '\n', 'A. '];
  const tags = 'P FP I B SU FR HD1 HED NOTE EXTRACT FTNT CITA TABLE TR TD THEAD TFOOT CAPTION ODD';
  const { content } = fc.letrec((tie) => ({
    content: fc.array(tie('node'), { maxLength: 4 }).map((nodes) => nodes.join('')),
    node: fc.oneof(
      { maxDepth: 4 },
      fc.constantFrom(...words, '<br/>', '<img src="a.gif"/>'),
      fc
        .tuple(fc.constantFrom(...tags.split(' ')), tie('content'))
        .map(([tag, inner]) => `<${tag}>${inner}</${tag}>`),
    ),
  }));
  const property = fc.property(content, (body) => {
    expect(() => section(body)).not.toThrow();
  });
  fc.assert(property, { seed: 1, numRuns: 1500 });
});
