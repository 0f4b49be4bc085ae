import { PHRASE_KINDS, type EditionRows } from '@avregs/edition/format';
import { canJoin, foldCase, stem, tokenize } from '@avregs/edition/search';

import type { SearchEntry } from './entries';

interface Tally {
  words: string[];
  entries: number;
  passages: number;
  split: string;
}

const HYPHENATED = /\b([a-z]+)[-\u2010\u2011\u2212&/]([a-z]+)\b/g;
/** Numbers are looked up only for their weight, and a rare one weighs the same as an unknown one. */
const COMMON_NUMBER = 16;
/** A pair that is written apart only once is a slip or a coincidence. */
const LEAST_USES = 2;

/** Rounds to a power of 1.5 above a floor, below which differences say nothing. */
const rounded = (count: number, floor: number) =>
  count &&
  Math.round(floor * 1.5 ** Math.round(Math.log(Math.max(1, count / floor)) / Math.log(1.5)));

function tallyWords(entries: SearchEntry[], extraWords: string[]): Map<string, Tally> {
  const byStem = new Map<string, Tally>();
  const byWord = new Map<string, Tally>();
  const tallyOf = (word: string) => {
    const seen = byWord.get(word);
    if (seen) return seen;
    const tally = byStem.get(stem(word)) ?? { words: [], entries: 0, passages: 0, split: '' };
    tally.words.push(word);
    byStem.set(stem(word), tally);
    byWord.set(word, tally);
    return tally;
  };
  const count = (text: string, field: 'entries' | 'passages') => {
    for (const tally of new Set(tokenize(text).map(tallyOf))) tally[field]++;
  };

  const texts: string[] = [];
  for (const { section, phrases } of entries) {
    const own = phrases.filter(({ kind }) => kind < PHRASE_KINDS.audience).map(({ text }) => text);
    count(own.join(' '), 'entries');
    section.passages.forEach(([, , start], index) => {
      count(section.plain.slice(start, section.passages[index + 1]?.[2]), 'passages');
    });
    texts.push(section.plain, ...own);
  }
  extraWords.forEach(tallyOf);

  for (const [split, uses] of splitForms(texts, byWord)) {
    const tally = tallyOf(split.replace(' ', ''));
    tally.split = split;
    tally.passages = Math.max(tally.passages, uses);
  }
  return byStem;
}

/** Pairs that are hyphenated, or that the book also writes as one word; the most used last. */
function splitForms(texts: string[], known: Map<string, unknown>): [split: string, uses: number][] {
  const uses = new Map<string, number>();
  const add = (split: string) => uses.set(split, (uses.get(split) ?? 0) + 1);
  for (const text of texts) {
    for (const [, first = '', second = ''] of foldCase(text).matchAll(HYPHENATED)) {
      const isName = Math.min(first.length, second.length) === 1 && !known.has(first + second);
      if (isName || canJoin(first, second)) add(`${first} ${second}`);
    }
    tokenize(text).forEach((second, index, tokens) => {
      const first = tokens[index - 1] ?? '';
      const isPair = known.has(first + second) && /^\D{2,} \D{2,}$/.test(`${first} ${second}`);
      if (isPair && canJoin(first, second)) add(`${first} ${second}`);
    });
  }
  return [...uses].filter(([, count]) => count >= LEAST_USES).sort((a, b) => a[1] - b[1]);
}

/** `extraWords` are in no text, but can be completed and repaired to, as they have equivalents. */
export function wordRows(
  entries: SearchEntry[],
  extraWords: string[],
  counts: Map<string, number>,
): EditionRows['search_word'] {
  return [...tallyWords(entries, extraWords)]
    .filter(([key, tally]) => !/\d/.test(key) || tally.entries || tally.passages >= COMMON_NUMBER)
    .map(([key, tally]) => ({
      stem: key,
      words: tally.words.sort((a, b) => a.length - b.length || (a < b ? -1 : 1)).join(' '),
      indexings: counts.get(key) ?? 0,
      entries: rounded(tally.entries, 1),
      passages: rounded(tally.passages, 4),
      split: tally.split,
    }));
}
