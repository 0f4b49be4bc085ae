import fc from 'fast-check';

import { toPlainText } from '@avregs/edition/markup';

import { group, paragraph } from '../../../../../tests/support/drafts';
import { toBodyHtml } from '../../markup/toBodyHtml';
import { link, linked, ofRuns, withoutLinks } from './linked';

const RULE = '14CFR-91.3';
const TOPIC = 'AIM-4-2-1';

const linksAsWritten = (id, placement) => (expected) =>
  expect(linked(id, ofText(withoutLinks(expected), placement)).text).toBe(expected);
const ofText = (text, placement) => ({ ...ofRuns({ text }), ...placement });

describe('in a rule', () => {
  it.each([
    'See [§ 61.3(h)(1)(ii)|61.3#(h)(1)(ii)].',
    'See [§ 61.3(a)(9)|61.3#(a)] and [§ 61.5(z)|61.5].',
    '[§§ 61.3(a)|61.3#(a)] and [(b)|61.3#(b)], [61.5|61.5], or [121.1|121.1] of this chapter',
    '[§§ 61.3|61.3] through [61.5|61.5] and [§§ 61.3|61.3]–[61.5|61.5]',
    '[§\u200961.3 (a) (1)|61.3#(a)(1)] and [(2)|61.3#(a)(2)]',
    '[§ 61.3(h)(1)(ii)|61.3#(h)(1)(ii)] and [(i)|61.3#(i)]',
    '[§ 61.3(h)(1)(i)|61.3#(h)(1)(i)] or [(ii)|61.3#(h)(1)(ii)]',
    'either (1) under [§ 61.3(a)|61.3#(a)], or (2) otherwise',
    '[Section 61.5|61.5] or 91.5 percent, and [§ 61.3|61.3] to 61.5 feet',
    '[§ 91.50|91.27-91.99], § 91.100 and [§ 1250.103-1|1250.103-1]',
    '[§ 61.3(a)|61.3] of this chapter in effect on May 1, 1970',
    '[paragraphs (a)(1)|91.3#(a)(1)] and [(2)|91.3#(a)(2)] of this section',
    '[paragraph (b)|91.3#(b)] above, but not paragraph (z) of this section',
    '[paragraph (a)|61.3#(a)] or [paragraph (b)|61.3#(b)] of [§ 61.3|61.3]',
    '[§ 61.3|61.3] (except [paragraph (b)|61.3#(b)])',
    '[§ 61.3|61.3] applies, other than paragraph (b) of that section',
    'paragraph (a) of [appendix A|91-AppA] of this part',
    '[part 61|Part-61] or [121|Part-121], 91 days later, but not part 999',
    '[subparts B|Part-91-B] and [C|Part-91-C] of this part',
    '[subpart B|Part-121-B] of [part 121|Part-121] of this chapter',
    '[14 CFR part 121|Part-121], [appendix A|121-AppA]',
    '[Special Federal Aviation Regulation No. 50-2|91-SFAR50-2] and [SFAR 50-2|91-SFAR50-2]',
    '49 CFR part 61 and [part 61|Part-61] of this chapter',
  ])('links %s', linksAsWritten(RULE));

  it.each([
    '49 CFR 61.3 and § 61.5',
    '49 CFR § 61.3(a)',
    '§§ 61.3 and 61.5 of title 49',
    '§ 61.3 of the regulations of the Secretary of Labor',
    'section 44709 of title 49',
    'part 61 of 49 CFR',
    '40 CFR part 91, subpart B',
    'subpart B of 40 CFR part 91',
    'subpart B of FAA Order 7400.11',
    'ICAO Annex 16, Appendix A',
    'CAR Part 61',
    'section 3.1 and Part 3',
    'under 40 CFR part 61. Any part 61 permit',
    'paragraph 5-4-5',
  ])('leaves %s plain', linksAsWritten(RULE));

  it('finds a paragraph of the definition at hand', () => {
    linksAsWritten(RULE, { path: '(c)(Kite)' })(
      '[paragraph (1)|91.3#(c)(Kite)(1)] of this definition',
    );
  });

  it("leaves plain a paragraph that its appendix lacks, and NASA's acquisition rules", () => {
    linksAsWritten('14CFR-91-AppA')('paragraph (a) of this section');
    linksAsWritten('14CFR-1250.103-1')('FAR 61.3 and part 61, unlike [14 CFR 61.3|61.3]');
  });

  it('links across runs, and never reads a footnote mark as a digit', () => {
    const runs = [{ text: '§ 61.3(' }, { text: 'a', marks: ['i'] }, { text: ') and § 61.5' }];
    expect(linked(RULE, ofRuns(...runs, { text: '1', marks: ['sup'] })).text).toBe(
      '[§ 61.3(|61.3#(a)][a|61.3#(a)][)|61.3#(a)] and [§ 61.5|61.5]1',
    );
  });
});

describe('into an appendix', () => {
  it.each([
    '[appendix D|91-AppD#(Section 3)], [section 3|91-AppD#(Section 3)] of this part',
    '[paragraph (c)|91-AppB#(c)] of [appendix B|91-AppB#(c)], or [appendix B(c)(11)|91-AppB#(c)(11)]',
    'that meet [section 3|91-AppD#(Section 3)] of [appendix D|91-AppD#(Section 3)], or those',
    '[section 34|121-AppA#(34)] of [appendix A|121-AppA#(34)] of [part 121|Part-121]',
    '[appendix A|121-AppA#(4)(d)(1)] of [part 121|Part-121], [paragraph 4.(d)(1)|121-AppA#(4)(d)(1)]',
    '[appendix F|121-AppF#(Part II)(a)], [part II|121-AppF#(Part II)(a)], [paragraph (a)|121-AppF#(Part II)(a)], of [part 121|Part-121]',
    '[sections 3(a)|91-AppD#(Section 3)(a)] and [(b)|91-AppD#(Section 3)(b)] of [appendix D|91-AppD#(Section 3)(a)]',
    'under [section E121.3(f)|121-AppE#(Section E121.3)(f)]',
    'section 9 of [appendix D|91-AppD], and section 3 of the Act',
    'section 3 of [appendix D|91-AppD] to this part in effect on May 1, 1970',
    'ICAO Annex 16, Appendix D, section 3',
  ])('links %s', linksAsWritten(RULE));

  it.each([
    ['91-AppD', '(Section 3)(b)', '[paragraph (a)|91-AppD#(Section 3)(a)] of this section'],
    ['91-AppD', '(Section 3)(b)', '[section 1|91-AppD#(Section 1)] of this appendix'],
    ['91-AppD', '(Section 1)(a)', 'paragraph (b) of this section'],
    ['91-AppD', '(Section 3)', 'Section 3. Fields.'],
    ['91-AppD', '(Section 3)', 'Table 2, section 1'],
    ['121-AppF', '(Part I)(b)', '[paragraph (a)|121-AppF#(Part I)(a)] of this appendix'],
    ['121-AppF', '(Part I)(b)', 'part II, paragraph (a), of appendix Z'],
  ])('in %s at %s links %s', (name, path, expected) => {
    linksAsWritten(`14CFR-${name}`, { path })(expected);
  });
});

describe('Title 49', () => {
  it.each([
    '[49 CFR 830.5(a)(4)|49CFR-830.5#(a)(4)] and [§ 830.6|49CFR-830.6]',
    '[49 CFR part 830|49CFR-Part-830], [subpart B|49CFR-Part-830-B]. Under [part 830|49CFR-Part-830].',
    'the National Transportation Safety Board under [part 830|49CFR-Part-830] of its regulations',
    'the Coast Guard under part 830 of its regulations, and 10 CFR part 830',
    '[14 CFR part 830|49CFR-Part-830], but not 49 CFR parts 61 through 121',
  ])('is reached from %s', linksAsWritten(RULE));

  it.each([
    '[§ 830.5(a)|49CFR-830.5#(a)] and [subpart B|49CFR-Part-830-B] of this part',
    '§ 61.3 of this chapter, § 91.3 and part 121',
    '[14 CFR part 61|Part-61] and [14 CFR 91.3|91.3]',
  ])('means itself unless it names Title 14: %s', linksAsWritten('49CFR-830.6'));
});

describe('in the manual', () => {
  it.each([
    '[14\u00a0CFR section 61.3(a)|61.3#(a)]',
    '[14 CFR sections 61.3|61.3], [61.5|61.5], and [91.3|91.3]',
    '[14 CFR parts 61|Part-61], [14 CFR part 91.3|91.3]',
    '[paragraph 5‐4‐5|5-4-5] and [Para 5–4–5a7(b)|5-4-5#a7(b)], not paragraph 9-9-9',
    '[subparagraph b2|4-2-1#b2], or [subparagraphs a|4-2-1#a] and [c|4-2-1#c] above',
    '[subparagraph (b)|4-2-1#b2(b)] and [subparagraph 1|4-2-1#b1]',
    '[paragraph 5-4-5|5-4-5], Charts, [subparagraph a7|5-4-5#a7]',
    'FAA Order JO 7110.65, Para 5-4-5, Charts, Subpara a.\nAIM, [Para 5-4-5|5-4-5].',
    'FAA Order JO 7110.65, paragraph 5-4-5, Charts. Paragraph 5-4-5 says more.',
    'paragraph 5-4-5 of the handbook',
    'as in [5-4-5|5-4-5], not FIG 5-4-5 or TBL 4-2-1 and 5-4-5, or 1-5-4-5',
    'in this paragraph a pilot',
    '[Chapter 5, Procedures, Section 4|Section-5-4]. Annex 10, Chapter 5.',
    'b. [5-4-5|5-4-5]. CHARTS',
  ])('links %s', linksAsWritten(TOPIC, { path: 'b2(a)' }));

  it.each([
    ['5-4-5', 'AIM-5-4-5', 'a7', 'paragraph [5-4-5a7|5-4-5#a7]'],
    ['5-4-5', 'AIM-9-9-9', '', 'paragraph [5-4-5|5-4-5]'],
    ['9-9-9', 'AIM-9-9-9', '', 'paragraph 9-9-9'],
    ['5-4-4', 'AIM-5-4-5', '', 'paragraph [5-4-4|5-4-5]'],
    ['FIG 4-2-9', 'AIM-5-4-5', '', 'paragraph FIG 4-2-9'],
  ])("checks the FAA's own link on %s to %s", (text, id, rest, expected) => {
    const block = ofRuns(
      { text: 'paragraph ' },
      { text, link: { kind: 'section', id } },
      { text: rest },
    );
    const [, target] = /\|(.*)\]/.exec(expected) ?? [];
    const shown = linked(TOPIC, block).text;
    expect(withoutLinks(shown)).toBe(withoutLinks(expected));
    expect([...new Set(shown.match(/(?<=\|)[^\]]*/g))]).toEqual(target ? [target] : []);
  });
});

it('says once who cites what, leaving out the section itself, terms and source notes', () => {
  const { rows, report, text } = linked(
    RULE,
    'Flight time under §§ 61.3 and 61.3(a), § 91.3, part 121 and § 9.9, not 49 CFR § 61.5.',
    paragraph('Moved from § 121.1.', { apparatus: 'source' }),
  );
  expect(rows).toEqual([{ to_id: '14CFR-61.3', from_id: RULE }]);
  expect(text).toContain('Moved from § 121.1.');
  expect(report).toEqual(['Linked 2 of 3 explicit § references whose targets exist (66.6%)']);
});

it("links a part's notes", () => {
  const root = { ...group('14CFR-Part-91', 'Part 91', []), notes: [paragraph('See subpart B.')] };
  link({ root }, () => {});
  expect(toBodyHtml(root.notes)).toContain('<a href="/toc/14CFR-Part-91-B">subpart B</a>');
});

it('never changes the text, and links only to what exists', () => {
  const words = `§ |§§ |61.3|91.3|(a)|(1)|, | and | of |this section|paragraph |part |91|subpart B|14 CFR |5-4-5|b2|flight time|VOR|\n|–|&<`;
  const run = fc.record({
    text: fc
      .array(fc.constantFrom(...words.split('|')), { minLength: 1 })
      .map((some) => some.join('')),
    marks: fc.constantFrom([], [], ['i'], ['sup']),
  });
  fc.assert(
    fc.property(fc.constantFrom(RULE, TOPIC), fc.array(run), (id, runs) => {
      const before = toPlainText(toBodyHtml([ofRuns(...runs)]));
      const { blocks, rows } = linked(id, ofRuns(...runs));
      expect(toPlainText(toBodyHtml(blocks))).toBe(before);
      for (const { to_id } of rows) expect(to_id).toMatch(/-(61\.3|91\.3|91\.27-91\.99|5-4-5)$/);
    }),
    { seed: 1, numRuns: 500 },
  );
});
