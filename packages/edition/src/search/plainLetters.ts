/**
 * Text pasted from a PDF, in ordinary letters: no ligatures, full-width forms or invisible
 * characters. A fraction or a raised figure is kept apart from the number before it.
 */
export const plainLetters = (typed: string) =>
  typed
    .replace(/[\u00ad\u200b-\u200f\u2060\ufeff]/g, '')
    .replace(/\p{No}/gu, ' $&')
    .normalize('NFKC')
    .replaceAll('\u2044', '/')
    .replace(/\s+/g, ' ');
