import { paragraph } from '../../../../../tests/support/drafts';
import { linked, ofRuns, withoutLinks } from './linked';

it.each([
  ['AIM-4-2-1', 'A {kite zone|PCG:KITE ZONE} is a kite zone.'],
  ['AIM-4-2-1', '{Kite zone markers|PCG:KITE ZONE MARKER} edge a {stopway|PCG:STOPWAY}.'],
  ['AIM-4-2-1', 'At night, speed and SPEED are words, as is CAT II.'],
  [
    'AIM-4-2-1',
    'A star, a {STAR|PCG:STANDARD TEST AND REVIEW (STAR)}, and so a standard test and review.',
  ],
  ['AIM-4-2-1', 'No vor, non-VOR or FLY VOR NOW, but two {VORs|PCG:VOR}.'],
  ['AIM-4-2-1', 'A kite, zone by zone, and its {flight time|PCG:FLIGHT TIME}.'],
  ['PCG:KITE ZONE', 'A kite zone has a {stopway|PCG:STOPWAY}.'],
  ['14CFR-91.3', '{Flight time|PCG:FLIGHT TIME#(Flight time)} at night.'],
  ['14CFR-91.3', '200 FT below {DH|#(Decision height (DH))}.'],
  ['14CFR-91.3', 'A {kite zone|PCG:KITE ZONE} and a {VOR|PCG:VOR}.'],
  ['14CFR-25.1', 'A kite zone in a design rule.'],
  ['14CFR-61.3', 'Flight time, which this part defines for itself.'],
  ['14CFR-1250.1', 'Flight time, outside the reach of part 1.'],
])('in %s: %s', (id, expected) => {
  expect(linked(id, withoutLinks(expected)).text).toBe(expected);
});

it('passes over headings and notes on the source, and links the first use in the text', () => {
  const { text } = linked(
    'AIM-4-2-1',
    { kind: 'heading', depth: 0, runs: [{ text: 'Stopway' }] },
    paragraph('Stopway', { apparatus: 'source' }),
    paragraph('Stopway', { box: 'reference' }),
    ofRuns({ text: 'Stopway.', marks: ['b'] }, { text: ' A stopway.' }),
    'Another stopway.',
  );
  expect(text.match(/\{.*\}/g)).toEqual(['{stopway|PCG:STOPWAY}']);
  expect(text).toContain('A {stopway');
});

it('does not link a term inside its own paragraph of § 1.1', () => {
  const { text } = linked(
    '14CFR-1.1',
    paragraph('Flight time is flight time.', { path: '(Flight time)' }),
    paragraph('Night adds to flight time.', { path: '(Night)' }),
  );
  expect(text).toMatch(/^Flight time is flight time.\nNight adds to \{flight time/);
});

it('puts off a fifth term in one paragraph until its next use', () => {
  const { text } = linked(
    'AIM-4-2-1',
    'A stopway, VOR, kite zone, flight time or STAR.',
    'A STAR.',
  );
  expect(text).toMatch(/ or STAR.\nA \{STAR/);
});

it.each([
  ['a qualifier in brackets is no abbreviation', 'A KZM is nobody.'],
  ['an expansion in the section wins', 'A grand slam (GS) is a GS.'],
  ['so does one that follows', 'GS (grand slam) again: GS.'],
  ['it picks between two senses', 'The {KT|PCG:KITE TOWER}, or kite tower (KT).'],
  ['as does a full name in the section', 'The {KT|PCG:KITE TAIL} is a kite tail.'],
  ['two senses and no clue give no link', 'Mind the KT.'],
  ['a code is no term', 'Enter the code VOR, or VOR/A1, in 25KT VOR BKN020.'],
  ['nor is part of an address', 'See https://example.org/stopway now.'],
  ['nor a piece of a longer name', 'Ask the Kite Zone Office or a stopway warning officer (SWO).'],
  ['a narrow term is no term outside its field', 'A later model aircraft.'],
  ['but is one inside it', 'Unmanned {model aircraft|PCG:MODEL AIRCRAFT}.'],
  ['a set phrase outranks the field', 'Unmanned, of one make and model aircraft.'],
  ['an entry that points nowhere is not offered', 'A lost kite.'],
])('%s', (_, expected) => {
  expect(linked('AIM-4-2-1', withoutLinks(expected)).text).toBe(expected);
});

it('names the item that a term means', () => {
  const [{ runs }] = linked('AIM-4-2-1', 'Class B airspace').blocks;
  expect(runs[0].link).toEqual({ kind: 'term', id: 'PCG:BUSY AIRSPACE', item: 'CLASS B' });
});

it("keeps the item that a glossary entry's pointer leads to", () => {
  const link = { kind: 'section', id: 'PCG:BUSY AIRSPACE', path: 'CLASS B' };
  expect(linked('PCG:CLASS B AIRSPACE', ofRuns({ text: 'BUSY AIRSPACE', link })).text).toBe(
    '[BUSY AIRSPACE|PCG:BUSY AIRSPACE#CLASS B]',
  );
});
