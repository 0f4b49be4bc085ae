import type { Stretch } from '../spans';
import type { DefinedTerm } from './dictionary';

export interface TermNames {
  phrases: Map<string, DefinedTerm>;
  /** Every run of words that a phrase starts with. */
  openings: Set<string>;
  abbreviation(written: string): DefinedTerm | undefined;
}

export interface TermMention extends Stretch {
  term: DefinedTerm;
  isAbbreviation: boolean;
}

/** `ADS-B` and `non-radar` are one word each, so that no term is found in half of one. */
const WORD = /[\p{L}\d]+(?:-[\p{L}\d]+)*/gu;
const HAS_CAPITALS = /[A-Z].*[A-Z]/;
const LONGEST_SMALL_WORD = 3;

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
  { phrases, openings, abbreviation }: TermNames,
): TermMention[] {
  const words = Array.from(text.matchAll(WORD), ({ index, 0: written }) => ({
    start: index,
    end: index + written.length,
    key: written.toLowerCase().replaceAll('-', ' '),
  }));
  const abbreviationAt = (start: number, end: number): TermMention | undefined => {
    const term = abbreviation(text.slice(start, end).replace(/s$/, ''));
    return term && { start, end, term, isAbbreviation: true };
  };
  const phraseNamed = (key: string) =>
    phrases.get(key) ??
    (key.endsWith('s') ? phrases.get(key.replace(/(?<=ch|x)es$|s$/, '')) : undefined);

  /** The last word may belong with the next, as in "IFR flight plan" or "contact approach control". */
  const runsOn = (key: string, last: number) => {
    const [word, next] = [words[last], words[last + 1]];
    if (!word || !next || word.key === key || next.key.length <= LONGEST_SMALL_WORD) return false;
    const gap = text.slice(word.end, next.start);
    return [key, word.key]
      .map((first) => first + gap + next.key)
      .some((joined) => openings.has(joined) || phraseNamed(joined));
  };

  const mentions: TermMention[] = [];
  for (const [first, { start, end }] of words.entries()) {
    if (start < (mentions.at(-1)?.end ?? 0)) continue;
    // "ADS-B Out" is an abbreviation of its own.
    let longest = HAS_CAPITALS.test(text.slice(start, end))
      ? (abbreviationAt(start, words[first + 1]?.end ?? end) ?? abbreviationAt(start, end))
      : undefined;
    let key = '';
    for (let at = first, word = words[at]; word; word = words[++at]) {
      key += word.key;
      const term = phraseNamed(key);
      if (term && !runsOn(key, at)) longest = { start, end: word.end, term, isAbbreviation: false };
      if (!openings.has(key)) break;
      key += text.slice(word.end, words[at + 1]?.start);
    }
    if (longest) mentions.push(longest);
  }
  return mentions;
}
