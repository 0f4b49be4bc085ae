import fc from 'fast-check';

import { escapeHtml, fromHref, toHref, toPlainText, unescapeHtml } from '..';

test('escaping can be undone', () => {
  const text = fc.string({ unit: fc.constantFrom('&', 'amp;', 'lt;', '<', '>', '"', 'a') });
  const property = fc.property(text, (value) => unescapeHtml(escapeHtml(value)) === value);
  fc.assert(property, { seed: 1 });
});

test('a footnote mark never joins its number', () => {
  expect(toPlainText('<p>1,000<sup>1</sup></p>')).toBe('1,000^1');
});

test.each([
  { kind: 'section', id: 'PCG:A/B (C) [ICAO]' },
  { kind: 'section', id: '14CFR-900.1', path: '(a)(1)' },
  { kind: 'toc', id: 'AIM-Chapter-90' },
  { kind: 'term', path: '(Kite)' },
])('a link to %j survives its address', (target) => {
  expect(fromHref(toHref(target))).toEqual(target);
});
