import { foldCase, stem, STOP_WORDS, tokenize, type Form } from './words';

export interface QueryWord {
  /** Lower case, without a possessive or thousands separators: `pilot`, `14500`, `29 92`. */
  text: Form;
  start: number;
  end: number;
  quoted: boolean;
  stop: boolean;
}

export interface ParsedQuery {
  words: QueryWord[];
  /** Each quoted phrase, in the ways that the text may write it. */
  phrases: Form[][];
  /** The last word, unless a space or punctuation shows that it is finished. */
  openWord?: QueryWord;
}

/** A number with its punctuation, a name like `ADS-B` (no plural of `AD`), or a plain word. */
const WORD =
  /\d+(?:[.,:/\u2010-\u2015-]\d+)+|[a-z]{3,4}[\u2010-\u2015-][a-z]\b|[\p{L}\p{N}\p{M}]+(?:['’][a-z]{1,2}\b)?/giu;
const QUOTED = /["“”„«»]([^"“”„«»]*)["“”„«»]/g;
const SENTENCE_STOP_WORDS = 2;
const GROUPED_NUMBER = /\b\d{1,3}(?:,\d{3})+\b/g;
/** After these, `a` and `i` are names and not words. */
const TAKES_A_LETTER =
  /^(?:class|appendix|category|cat|subpart|mode|type|group|level|stage|ads|[ft]is)$/;

const ungroup = (text: string) => text.replace(GROUPED_NUMBER, (n) => n.replaceAll(',', ''));
const group = (text: string) =>
  text.replace(/\b\d{4,9}\b/g, (n) => n.replace(/\B(?=(?:\d{3})+$)/g, ','));
const toForm = (text: string): Form => tokenize(text).join(' ');

/** The ways that the text may write these words: `14500` as `14,500`, `fl180` as `FL 180`. */
export function spellings(text: string): Form[] {
  const spaced = text.replace(/([a-z])(?=\d)|(\d)(?=[a-z])/gi, '$1$2 ');
  return [...new Set([text, ungroup(text), group(text), spaced].map(toForm))].filter(Boolean);
}

/** Within a sentence, quotes only report what somebody said, and demand no phrase of the text. */
export function quotesIn(query: string) {
  const quotes = [...query.matchAll(QUOTED)].filter(([quote]) => toForm(quote) !== '');
  const around = quotes.length > 0 ? tokenize(query.replace(QUOTED, ' ')) : [];
  return around.filter((word) => STOP_WORDS.has(word)).length < SENTENCE_STOP_WORDS ? quotes : [];
}

export const withoutQuotes = (query: string) => query.replace(QUOTED, ' $1 ');

export function parseQuery(query: string): ParsedQuery {
  const quotes = quotesIn(query);
  const words: QueryWord[] = [];
  for (const { 0: typed, index: start } of query.matchAll(WORD)) {
    const text = toForm(ungroup(foldCase(typed)).replace(/['’].*/, ''));
    if (text === '') continue;
    const end = start + typed.length;
    const isName =
      text.length === 1 &&
      (TAKES_A_LETTER.test(words.at(-1)?.text ?? '') || /[&/-]/.test(query.charAt(end)));
    const quoted = quotes.some(({ 0: quote, index }) => index < end && end < index + quote.length);
    const isJustBegun = end === query.length && query[start - 1] === ' ' && /^[a-z]$/.test(text);
    const stop = (STOP_WORDS.has(text) || isJustBegun) && !isName;
    words.push({ text, start, end, quoted, stop });
  }
  const last = words.at(-1);
  return {
    words,
    phrases: quotes.map((quote) => spellings(quote[1] ?? '')),
    openWord: last?.end === query.length && /^\w*[a-z]$/.test(last.text) ? last : undefined,
  };
}

/** The unquoted words that carry the query. With nothing else to go on, stop words do. */
export function keyWords({ words, phrases }: ParsedQuery): QueryWord[] {
  const loose = words.filter((word) => !word.quoted);
  const meaningful = loose.filter((word) => !word.stop);
  return meaningful.length > 0 || phrases.length > 0 ? meaningful : loose;
}

/** The forms in which a word stands by itself. A lone letter counts only beside its neighbour. */
export function ownForms(word: QueryWord, words: QueryWord[]): Form[] {
  if (/^[a-z]+ [a-z]$/.test(word.text)) return [word.text, word.text.replace(' ', '')];
  if (!/^[a-z]$/.test(word.text) || words.length === 1) return spellings(word.text);
  return pairsAround(word, words).map((pair) => pair.join(' '));
}

/** The word with the one before it, and with the one after it. */
function pairsAround(word: QueryWord, words: QueryWord[]): [Form, Form][] {
  const index = words.indexOf(word);
  const [before, after] = [words[index - 1], words[index + 1]];
  const pairs: [Form, Form][] = [];
  if (before) pairs.push([before.text, word.text]);
  if (after) pairs.push([word.text, after.text]);
  return pairs;
}

/** `take off` as `takeoff`, but not `in formation` as `information`, nor `class e` as `class`. */
export function joinedForms(word: QueryWord, words: QueryWord[]): Form[] {
  return pairsAround(word, words)
    .filter(([first, second]) => /^[a-z]+$/.test(first + second) && canJoin(first, second))
    .filter(([first, second]) => stem(first + second) !== stem(first))
    .map((pair) => pair.join(''));
}

export function canJoin(first: string, second: string): boolean {
  const hasStopWord = STOP_WORDS.has(first) || STOP_WORDS.has(second);
  return !hasStopWord || /^(?:inflight|inbound|onboard|checkin)$/.test(first + second);
}
