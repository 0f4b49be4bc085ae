import { findCitations, findOtherDocuments, writeOutDictation } from '../citations';
import type { Sql } from '../sql';
import { parseQuery } from './parseQuery';
import { plainLetters } from './plainLetters';
import type { TextRange } from './ranges';
import {
  MAX_QUERY_LENGTH,
  MAX_RESULTS,
  MIN_QUERY_LENGTH,
  type Notice,
  type SearchAnswer,
  type SearchOptions,
  type SearchResult,
} from './results';
import { searchCited } from './searchCited';
import { searchMentions } from './searchMentions';
import { FEW_WORDS, searchWords, wordsBeside, type Found } from './searchWords';
import { suggestTerms } from './suggestions';

const NOTHING: Found = { results: [], divisions: [], notices: [] };

const refusal = (message: string): SearchAnswer => ({ ...NOTHING, suggestions: [], message });

/** A citation inside a longer quoted phrase is only some of that phrase's words. */
function isInPhrase(query: string, { start, end }: TextRange): boolean {
  const { words } = parseQuery(query);
  const quoted = words.filter((word) => word.quoted);
  const isOwn = (word: TextRange) => start < word.end && word.start < end;
  return quoted.some(isOwn) && !quoted.every(isOwn);
}

function searchBooks(sql: Sql, query: string, options: SearchOptions): Promise<Found> {
  const citations = findCitations(query).filter((citation) => !isInPhrase(query, citation));
  return citations.length > 0
    ? searchCited(sql, query, citations, options)
    : searchWords(sql, query, options);
}

/** Says which of the documents named are not held, and finds where the books mention the first. */
async function searchAll(sql: Sql, query: string, options: SearchOptions): Promise<Found> {
  const others = findOtherDocuments(query).filter((other) => !isInPhrase(query, other));
  if (!others[0]) return searchBooks(sql, query, options);
  const words = wordsBeside(query, others);
  const mentions = await searchMentions(sql, others[0], options);
  const rest = words.count > 0 ? await searchBooks(sql, words.text, options) : NOTHING;
  const isMention = ({ id }: SearchResult) => mentions.results.some((one) => one.id === id);
  const ahead = words.count > FEW_WORDS ? rest.results : rest.results.filter(isMention);
  const notHeld = others.map(({ start, end, kind }): Notice => ({
    kind: 'notHeld',
    typed: query.slice(start, end),
    kindOfDocument: kind,
  }));
  return {
    results: [...ahead, ...mentions.results, ...rest.results],
    divisions: (words.count > 0 ? rest : mentions).divisions,
    notices: [...notHeld, ...rest.notices],
  };
}

function listed(results: SearchResult[]): SearchResult[] {
  return results
    .filter(({ id }, index) => results.findIndex((result) => result.id === id) === index)
    .slice(0, MAX_RESULTS)
    .map((result, index) => (index > 0 ? { ...result, runnerUp: undefined } : result));
}

/** Searches the active editions. A space at the end of `query` says that its last word is whole. */
export async function search(
  sql: Sql,
  query: string,
  options: SearchOptions = {},
): Promise<SearchAnswer> {
  const plain = plainLetters(query);
  const { length } = plain.trim();
  if (length < MIN_QUERY_LENGTH) return refusal(`Type at least ${MIN_QUERY_LENGTH} characters.`);
  if (length > MAX_QUERY_LENGTH) {
    return refusal(`That is too long to search. Use ${MAX_QUERY_LENGTH} characters or fewer.`);
  }

  const { results, divisions, notices } = await searchAll(sql, writeOutDictation(plain), options);
  const isExplained = results.length > 0 || notices.some(({ kind }) => kind === 'notHeld');
  const suggestions = isExplained ? [] : await suggestTerms(sql, plain);
  return { results: listed(results), divisions, notices, suggestions };
}
