import type { Stretch } from '../spans';

/** A place where a text says what an abbreviation stands for. The stretch is that of `meaning`. */
export interface Expansion extends Stretch {
  abbreviation: string;
  meaning: string;
}

const WORD = /[\p{L}\d'’]+/gu;
const SMALL_WORD = /^(?:a|an|and|at|by|for|in|of|on|or|the|to|with)$/i;
const MAX_MEANING = 120;
/** "Track to Fix (TF)" */
const AFTER_MEANING = / ?[([“]([a-z]?[A-Z][A-Za-z\d-]*[A-Z\d])s?[)\]”]/g;
/** "TF (track to fix)", "TF means…", "TF = …", "TF- …" and a table's row. */
const BEFORE_MEANING = /\b([A-Z][A-Z\d-]*[A-Z\d])(?: [([]| means | ?[=:-] |\t)/g;

const lettersOf = (abbreviation: string) => abbreviation.toLowerCase().replace(/[^a-z]/g, '');
const mainWordsOf = (text: string) =>
  (text.toLowerCase().match(WORD) ?? []).filter((word) => !SMALL_WORD.test(word));

/** Whether the abbreviation's letters stand in order in the name, the first at the start of a word. */
export const spells = (abbreviation: string, name: string) =>
  new RegExp(`\\b${[...lettersOf(abbreviation)].join('.*')}`, 'i').test(name);

/** The words, from the first on, whose initials are the letters. Small words may be passed over. */
function wordsWithInitials(letters: string[], words: RegExpExecArray[]): RegExpExecArray[] {
  const found: RegExpExecArray[] = [];
  for (const word of words) {
    if (found.length === letters.length) break;
    if (word[0].charAt(0).toLowerCase() === letters[found.length]) found.push(word);
    else if (!SMALL_WORD.test(word[0])) break;
  }
  return found.length === letters.length && found.length > 1 ? found : [];
}

/** The shortest run of last words that spells the abbreviation, as "Notice to Airmen" does NOTAM. */
function lastWordsSpelling(abbreviation: string, words: RegExpExecArray[]): RegExpExecArray[] {
  const counts = Array.from({ length: abbreviation.length + 1 }, (_, index) => index + 1);
  return (
    counts
      .map((count) => words.slice(-count))
      .find((last) => spells(abbreviation, last.join(' '))) ?? []
  );
}

export function expansionsIn(text: string): Expansion[] {
  const expansion = (abbreviation: string, from: number, words: RegExpExecArray[]) => {
    const start = from + Math.min(...words.map(({ index }) => index));
    const end = from + Math.max(...words.map((word) => word.index + word[0].length));
    const meaning = text.slice(start, end);
    return words.length > 0 && !meaning.includes(abbreviation)
      ? { abbreviation, meaning, start, end }
      : [];
  };
  const before = [...text.matchAll(AFTER_MEANING)].flatMap(({ index, 1: abbreviation = '' }) => {
    const clause =
      /[^.;:\n\t]*$/.exec(text.slice(Math.max(index - MAX_MEANING, 0), index))?.[0] ?? '';
    const words = [...clause.matchAll(WORD)];
    const exact = wordsWithInitials([...lettersOf(abbreviation)].reverse(), [...words].reverse());
    const meant = exact.length > 0 ? exact : lastWordsSpelling(abbreviation, words);
    return expansion(abbreviation, index - clause.length, meant);
  });
  const after = [...text.matchAll(BEFORE_MEANING)].flatMap((match) => {
    const [{ length }, abbreviation = ''] = match;
    const from = match.index + length;
    const clause = /^[^.;:\n\t)\]]*/.exec(text.slice(from, from + MAX_MEANING))?.[0] ?? '';
    const words = [...clause.matchAll(WORD)];
    const meant = match[0].endsWith(' means ')
      ? words
      : wordsWithInitials([...lettersOf(abbreviation)], words);
    return expansion(abbreviation, from, meant);
  });
  return [...before, ...after];
}

/** The books vary a name's wording, so most of the shorter one's words need only start alike. */
export function namesAgree(first: string, second: string): boolean {
  const [shorter = [], longer = []] = [first, second]
    .map((name) => mainWordsOf(name).map((word) => word.slice(0, 3)))
    .sort((a, b) => a.length - b.length);
  return shorter.filter((start) => longer.includes(start)).length > shorter.length / 2;
}
