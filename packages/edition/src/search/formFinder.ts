import { canJoin } from './parseQuery';
import type { TextRange } from './ranges';
import { foldCase, stem, type Form } from './words';

const LETTERS = 'a-z0-9\\u00df-\\u00f6\\u00f8-\\u1fff\\u3040-\\ud7ff';
const LETTER = new RegExp(`[${LETTERS}]`);
const NEXT_TOKEN = new RegExp(`[^${LETTERS}]{0,8}([${LETTERS}]+)`, 'y');
const JOINER = /[ \u00a0&/\u2010-\u2013\u2212-]/;

/** Lower case without accents, at the same offsets. The finders below take text in this form. */
export function foldInPlace(text: string): string {
  return text.replace(/[\u00c0-\u024f]/g, (letter) => foldCase(letter).charAt(0)).toLowerCase();
}

function tokenFrom(folded: string, offset: number) {
  NEXT_TOKEN.lastIndex = offset;
  return { token: NEXT_TOKEN.exec(folded)?.[1] ?? '', end: NEXT_TOKEN.lastIndex };
}

/** Looks natively for words that start with `root`; `endOf` says where a hit there would end. */
function findFrom(folded: string, root: string, endOf: (start: number) => number | undefined) {
  const ranges: TextRange[] = [];
  if (root === '') return ranges;
  for (let at = folded.indexOf(root); at >= 0; at = folded.indexOf(root, at + 1)) {
    const end = LETTER.test(folded.charAt(at - 1)) ? undefined : endOf(at);
    if (end) ranges.push({ start: at, end });
  }
  return ranges;
}

/** Finds a form in any inflection, as the full-text index does. */
export function formFinder(form: Form): (folded: string) => TextRange[] {
  const words = form
    .split(' ')
    .map((word) => ({ stem: stem(word), same: new Map([[word, true]]) }));
  // The letters that start every inflection: `fil` for file, files and filing.
  const root = (words[0]?.stem ?? '').replace(/(..)[eiy]$/, '$1');
  return (folded) =>
    findFrom(folded, root, (start) => {
      let offset = start;
      for (const word of words) {
        const { token, end } = tokenFrom(folded, offset);
        if (!word.same.has(token)) word.same.set(token, stem(token) === word.stem);
        if (!word.same.get(token)) return undefined;
        offset = end;
      }
      return offset;
    });
}

/** Finds a word where the text writes it in two: `adsb` in `ADS-B`, `runup` in `run up`. */
export function findSplit(folded: string, word: string): TextRange[] {
  if (!/^[a-z]{3,30}$/.test(word)) return [];
  const stemmed = stem(word);
  return [...word.slice(1)].flatMap((_, index) => {
    const first = word.slice(0, index + 1);
    return findFrom(folded, first, (start) => {
      const joiner = folded.charAt(start + first.length);
      if (!JOINER.test(joiner)) return undefined;
      const { token, end } = tokenFrom(folded, start + first.length);
      const isPair = end === start + first.length + 1 + token.length;
      const joins = isPair && token !== 's' && (joiner !== ' ' || canJoin(first, token));
      return joins && stem(first + token) === stemmed ? end : undefined;
    });
  });
}

export function findPrefix(folded: string, prefix: string): TextRange[] {
  return findFrom(folded, prefix, (start) => tokenFrom(folded, start).end);
}
