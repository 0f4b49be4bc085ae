import type { Stretch } from '../spans';
import type { DefinedTerm } from './dictionary';

export interface Vocabulary {
  phrases: Map<string, DefinedTerm>;
  /** Every run of words that a phrase starts with. */
  openings: Set<string>;
  abbreviation(written: string): DefinedTerm | undefined;
}

export interface Mention extends Stretch {
  term: DefinedTerm;
  isAbbreviation: boolean;
}

/** `ADS-B` and `non-radar` are one word each, so that no term is found in half of one. */
const WORD = /[\p{L}\d]+(?:-[\p{L}\d]+)*/gu;

export function openingsOf(phrases: Map<string, DefinedTerm>): Set<string> {
  return new Set(
    [...phrases.keys()].flatMap((key) =>
      Array.from(key.matchAll(/[ /]/g), ({ index }) => key.slice(0, index)),
    ),
  );
}

/** The longest term at each place in a text, left to right. */
export function matchTerms(
  text: string,
  { phrases, openings, abbreviation }: Vocabulary,
): Mention[] {
  const words = Array.from(text.matchAll(WORD), ({ index, 0: written }) => ({
    start: index,
    end: index + written.length,
    key: written.toLowerCase().replaceAll('-', ' '),
  }));
  const mentions: Mention[] = [];
  for (const [first, { start, end }] of words.entries()) {
    if (start < (mentions.at(-1)?.end ?? 0)) continue;
    // "ADS-B Out" is an abbreviation of its own.
    let longest = [words[first + 1]?.end ?? end, end].flatMap((to): Mention[] => {
      const term = abbreviation(text.slice(start, to).replace(/s$/, ''));
      return term ? [{ start, end: to, term, isAbbreviation: true }] : [];
    })[0];
    let key = '';
    for (let at = first, word = words[at]; word; word = words[++at]) {
      key += word.key;
      const term =
        phrases.get(key) ?? (key.endsWith('s') ? phrases.get(key.slice(0, -1)) : undefined);
      if (term) longest = { start, end: word.end, term, isAbbreviation: false };
      if (!openings.has(key)) break;
      key += text.slice(word.end, words[at + 1]?.start);
    }
    if (longest) mentions.push(longest);
  }
  return mentions;
}
