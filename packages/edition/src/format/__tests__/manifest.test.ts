import { EDITION_FORMAT, manifestSchema } from '..';

const entry = {
  id: 'aim-2024-01-01-0123456789abcdef',
  book: 'AIM',
  format: EDITION_FORMAT,
  effectiveDate: '2024-01-01',
  revision: 1,
  currentThrough: '2024-01-01',
  sourceId: 'test',
  url: 'editions/aim',
  size: 1,
  sha256: '0'.repeat(64),
  deltas: [],
};

test.each([
  { ...entry, book: 'CHARTS' },
  { book: 'CHARTS', format: 99 },
  { notice: 'Hello' },
  null,
])('an entry for no book of ours is passed over (%#)', (unknown) => {
  const manifest = { editions: [unknown, { ...entry, signature: 'x' }], mirrors: [] };
  expect(manifestSchema.parse(manifest)).toEqual({ editions: [entry] });
});

test('a later format of one book, whatever its shape, holds back no other and is noted', () => {
  const editions = [{ book: 'REG', format: EDITION_FORMAT + 1, parts: [] }, entry];
  expect(manifestSchema.parse({ editions })).toEqual({
    editions: [entry],
    laterFormats: [{ book: 'REG', format: EDITION_FORMAT + 1 }],
  });
});

test('a damaged entry never reads as "nothing new"', () => {
  expect(() => manifestSchema.parse({ editions: [{ ...entry, sha256: 'x' }] })).toThrow();
});
