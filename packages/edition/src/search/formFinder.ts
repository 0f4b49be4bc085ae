import { canJoin } from './parseQuery';
import type { TextRange } from './ranges';
import { stem, tokenize, type Form } from './words';

export type Finder = (text: string) => TextRange[];

const LETTER = 'a-z0-9\\u00c0-\\u00d6\\u00d8-\\u00f6\\u00f8-\\u024f';
const BETWEEN_WORDS = `[^${LETTER}]{1,8}`;
const INSIDE_WORD = '[ \\u00a0&/\\u2010-\\u2013\\u2212-]?';
const ACCENTED: Record<string, string> = {
  a: '[aà-å]',
  c: '[cç]',
  e: '[eè-ë]',
  i: '[iì-ï]',
  n: '[nñ]',
  o: '[oò-ö]',
  u: '[uù-ü]',
};

/** The letters that start every word with this word's stem: `fil` for file, files and filing. */
function rootOf(word: string): string {
  const stemmed = stem(word);
  return stemmed.length > 2 && /^[a-z]+$/.test(word) ? stemmed.replace(/[eiy]$/, '') : stemmed;
}

const lettersOf = (root: string, between: string) =>
  [...root].map((letter) => ACCENTED[letter] ?? letter).join(between);

/** The pattern finds likely places natively, so that only those are stemmed. */
function finder(pattern: string, accepts: (tokens: string[]) => boolean): Finder {
  const places = new RegExp(`(?<![${LETTER}])${pattern}`, 'gi');
  const verdicts = new Map<string, boolean>();
  return (text) => {
    const ranges: TextRange[] = [];
    places.lastIndex = 0;
    for (let found = places.exec(text); found; found = places.exec(text)) {
      const accepted = verdicts.get(found[0]) ?? accepts(tokenize(found[0]));
      verdicts.set(found[0], accepted);
      if (accepted) ranges.push({ start: found.index, end: places.lastIndex });
      else places.lastIndex = found.index + 1;
    }
    return ranges;
  };
}

function phraseFinder(words: string[]): Finder {
  const stems = words.map(stem).join(' ');
  const patterns = words.map((word) => `${lettersOf(rootOf(word), '')}[${LETTER}]*`);
  return finder(patterns.join(BETWEEN_WORDS), (tokens) => tokens.map(stem).join(' ') === stems);
}

/** Also finds the word where the text splits it: `adsb` in `ADS-B`, `runup` in `run up`. */
function wordFinder(word: string): Finder {
  if (/\d/.test(word)) return phraseFinder([word]);
  const stemmed = stem(word);
  return finder(`${lettersOf(rootOf(word), INSIDE_WORD)}[${LETTER}]*`, (tokens) => {
    const [first = '', second] = tokens;
    if (second === undefined) return stem(first) === stemmed;
    const whole = tokens.join('');
    return whole === word ? canJoin(first, second) || word.length === 2 : isLongMatch(whole);
  });

  function isLongMatch(whole: string) {
    return word.length > 4 && stem(whole) === stemmed;
  }
}

/** Finds a form in any inflection, as the full-text index does. */
export function formFinder(form: Form): Finder {
  return form.includes(' ') ? phraseFinder(form.split(' ')) : wordFinder(form);
}

export function prefixFinder(prefix: string): Finder {
  return finder(`${lettersOf(prefix, '')}[${LETTER}]*`, () => true);
}
