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
const SHOUTED = /^[A-Z]{2,}$/;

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
    written,
    key: written.toLowerCase().replaceAll('-', ' '),
  }));
  const mentions: Mention[] = [];
  for (const [first, { start, end, written }] of words.entries()) {
    if (start < (mentions.at(-1)?.end ?? 0)) continue;
    // Amid other capitals, as in a weather report or a placard, a word is no abbreviation.
    const isAmidCapitals = [first - 1, first + 1].every((at) =>
      SHOUTED.test(words[at]?.written ?? ''),
    );
    const short = isAmidCapitals ? undefined : abbreviation(written.replace(/s$/, ''));
    let longest = short && { start, end, term: short, isAbbreviation: true };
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
