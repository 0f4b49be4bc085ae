import type { Sql } from '../sql';
import { parseQuery } from './parseQuery';
import type { TextRange } from './ranges';
import { planWithRepairs } from './repair';
import type { SearchAnswer, SearchOptions } from './results';
import { searchText } from './searchText';
import { ASKING_WORDS } from './words';

export type Found = Pick<SearchAnswer, 'results' | 'divisions' | 'notices'>;

/** A longer question often cites one thing and is answered by another. */
export const FEW_WORDS = 5;

/** Stray labels, and words that ask to see what is cited: they name no subject within it. */
const SHOWING_WORD =
  /^(?:[a-z]|[ivx]+|according|covers?|exactly|explain|faa|find|full|go|look|means?|open|paragraph|per|read|require(?:s|ments?)?|says?|section|see|show|states?|tell|text|under|up|versus|vs)$/;

/** The query less some of its stretches, and how many of the words left name a subject. */
export function wordsBeside(query: string, stretches: TextRange[]) {
  const text = stretches.reduce(
    (left, { start, end }) => left.slice(0, start) + ' '.repeat(end - start) + left.slice(end),
    query,
  );
  const telling = parseQuery(text).words.filter(
    (word) => !word.stop && !ASKING_WORDS.has(word.text) && !SHOWING_WORD.test(word.text),
  );
  return { text: text.replace(/ +/g, ' '), count: telling.length };
}

export async function searchWords(sql: Sql, query: string, options: SearchOptions) {
  const { plan, notices } = await planWithRepairs(sql, query);
  const found = await searchText(sql, plan, options);
  return { ...found, plan, notices: [...notices, ...found.notices] };
}
