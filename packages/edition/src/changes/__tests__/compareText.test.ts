import fc from 'fast-check';

import { compareText } from '../compareText';

const compare = (before, after, book = 'REG') =>
  compareText({ heading: 'Kites.', html: before }, { heading: 'Kites.', html: after }, book);
const p = (html, attributes = '') => `<p${attributes}>${html}</p>`;
const source = (text) => p(text, ' data-apparatus="source"');
const row = (...cells) =>
  `<table><tbody><tr>${cells.map((cell) => `<td>${cell}</td>`).join('')}</tr></tbody></table>`;
const figure = (hash, origin) =>
  `<figure><img data-figure="${hash}" data-origin="${origin}"></figure>`;
const MISSING = '<figure><span class="aside">[Figure not available: a.png]</span></figure>';

test.each([
  ['the kind of dash', p('two-way'), p('two\u2010way')],
  ['the kind of quotation mark', p('&quot;kite&quot;'), p('\u201ckite\u201d')],
  ['white space', p('§ 901.1 applies'), p('§901.1\u00a0 applies')],
  ['markup', p('Fly low. Land.'), `${p('<i>Fly</i> low.', ' data-depth="1"')}\n${p('Land.')}`],
  ['a link', p('<a href="/section/a">See</a>'), p('<a href="/section/b">See</a>')],
  ['how a fraction is set', p('1 <sup>1/</sup><sub>2</sub>'), p('1 1/2')],
  ['a superscript', p('feet1'), p('feet<sup>1</sup>')],
  [
    'a pending flag',
    p('Fly.'),
    `${p('An amendment is due.', ' data-apparatus="pending"')}\n${p('Fly.')}`,
  ],
  ['how a figure is encoded', figure('a', 'x'), figure('b', 'x')],
  ['whether a figure could be had', MISSING, figure('a', 'x')],
  ['a spanning cell', row('a', 'b', ''), row('a', 'b')],
])('%s is no change', (_, before, after) => {
  expect(compare(before, after)).toBeUndefined();
});

test.each([
  ['a decimal point', p('1.5 miles'), p('15 miles')],
  ['a minus sign', p('at -5 degrees'), p('at 5 degrees')],
  ['a gap in a number', p('1 1/2 miles'), p('11/2 miles')],
  ['a word', p('may fly'), p('may not fly')],
  ['a figure', figure('a', 'x'), figure('b', 'y')],
  ['a dropped figure', `${p('Fly.')}\n${MISSING}`, p('Fly.')],
  ['a value that moves to another column', row('Day', 'X', ''), row('Day', '', 'X')],
  ['the rule along with its notes', `${p('a')}\n${source('1')}`, `${p('b')}\n${source('2')}`],
])('%s is a change', (_, before, after) => {
  expect(compare(before, after)).toBe('text');
});

test('a change to the source note alone is labelled so', () => {
  expect(compare(`${p('Fly.')}\n${source('No. 1')}`, `${p('Fly.')}\n${source('No. 2')}`)).toBe(
    'notes',
  );
});

const item = (label) => p(`<span class="label">${label}</span> Fly low.`);
const table = (caption, top) =>
  `<table><caption>${caption}</caption><tbody><tr><td>${top}</td><td>${top}</td></tr><tr><td>Day</td><td>1</td></tr></tbody></table>`;
const RESTORED = table(
  'Limits<br><span class="aside">[Ours.]</span>',
  '<span class="restored">Wind</span>',
);

test.each([
  ['a corrected label', item('a.'), item('b.')],
  [
    'a counted number',
    table('<b>TBL 9-1-4</b> Limits', ''),
    table('<b><span class="counted">TBL 9-1-1</span></b> Limits', ''),
  ],
  ['a withdrawn number', table('<b>TBL 9-1-4</b> Limits', ''), table('Limits', '')],
  ['a restored heading', table('Limits', ''), RESTORED],
  [
    'a heading restored for its picture',
    table('Limits', '<img data-figure="a" data-origin="x">'),
    RESTORED,
  ],
])('in the manual %s is ours, and no change', (_, before, after) => {
  expect(compare(before, after, 'AIM')).toBeUndefined();
});

test('labels in the code, and numbers that the FAA states, are the government’s', () => {
  expect(compare(item('(a)'), item('(b)'))).toBe('text');
  expect(compare(table('TBL 9-1-4 Limits', ''), table('TBL 9-1-5 Limits', ''), 'AIM')).toBe(
    'style',
  );
});

test('a new heading is a change', () => {
  expect(compareText({ heading: 'Kites.', html: '' }, { heading: 'Sails.', html: '' })).toBe(
    'text',
  );
});

test('one changed digit is a change wherever it stands', () => {
  const text = fc.stringMatching(/^[a-z0-9 .,-]{0,30}$/);
  const property = fc.property(text, text, fc.nat(8), (before, after, digit) => {
    expect(compare(p(before + digit + after), p(before + (digit + 1) + after))).toBe('text');
  });
  fc.assert(property, { seed: 1 });
});
