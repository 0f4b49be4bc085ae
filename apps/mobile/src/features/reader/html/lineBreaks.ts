/** After a section sign, and between a whole number and its fraction. */
const UNBREAKABLE_SPACE = /(§(?= )|\d(?= <span class="fraction">)) /g;

/** Keeps the length of the text, and so every offset. */
export const withUnbreakableSpaces = (html: string) => html.replace(UNBREAKABLE_SPACE, '$1\u00a0');

/** Between two long words, as in taxiway/runway, which would otherwise widen a table's column. */
export const breaksAfterSlash = (text: string, index: number) =>
  /^[a-z]{5}\/[a-z]{5}$/i.test(text.slice(Math.max(0, index - 5), index + 6));

export const withBreakableSlashes = (text: string) =>
  text.replace(/\//g, (slash, index: number) =>
    breaksAfterSlash(text, index) ? '/\u200b' : slash,
  );
