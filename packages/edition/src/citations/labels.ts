import { SMALL_NUMBERS } from './dictation';

const SPELLED_LETTERS = `alpha alfa bravo charlie delta echo foxtrot golf hotel india juliet juliett
  kilo lima mike november oscar papa quebec romeo sierra tango uniform victor whiskey xray yankee
  zulu`.split(/\s+/);

export const SPELLED_LETTER = SPELLED_LETTERS.join('|');

const LABEL = `(?:(?:${SPELLED_LETTER}|${SMALL_NUMBERS.join('|')}|[ivx]{2,5}|[a-z])(?![a-z'’]|\\.[eg]\\.)|\\d{1,2}(?!\\d|[.,]\\d))`;
/** The last bracket may be still to come, or stand at the end of a range. */
const BRACKETED = `[([] ?${LABEL}(?: ?[)\\]]|(?= ?$|[([,-]))`;
/** Before another word, a lone `a`, `I` or number is part of the sentence. */
const IN_SENTENCE = `(?:[ai]|\\d+|${SMALL_NUMBERS.join('|')})[ -](?!(?:${LABEL}|says?|means?|states?|requires?|apply|of|and|or|is)\\b)[a-z]`;

/** `(c)(1)(ii)` */
export const BRACKETED_LABELS = `${BRACKETED}(?: ?${BRACKETED})*`;
/** Also `c1ii`, `.c.1`, ` c 1` and ` charlie one`. */
export const LABELS = `(?: ?${BRACKETED}|(?:\\.|(?<![([]\\w+)-| (?!${IN_SENTENCE}))?${LABEL}\\)?)*`;

/** A label as it is printed: `bravo` is `b`, and `two` is `2`. */
export function printedLabel(said: string): string {
  if (SMALL_NUMBERS.includes(said)) return String(SMALL_NUMBERS.indexOf(said));
  return SPELLED_LETTERS.includes(said) ? said.charAt(0) : said;
}

export const labelsOf = (text = ''): string[] =>
  (text.toLowerCase().match(/[a-z]+|\d+/g) ?? []).map(printedLabel);

const kindOf = (label = '') => [/^\d/, /^[ivx]+$/].findIndex((kind) => kind.test(label));

/** What `(2)` stands for in "(c)(1) and (2)". */
export function siblingLabels(earlier: string, later: string): string {
  const [whole, ending] = [labelsOf(earlier), labelsOf(later)];
  const shared = whole.findIndex((label) => kindOf(label) === kindOf(ending[0]));
  return `(${[...whole.slice(0, Math.max(shared, 0)), ...ending].join(')(')})`;
}
