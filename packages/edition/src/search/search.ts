import { parseCitation } from '../citations';
import { foldDashes } from '../format';
import type { Sql } from '../sql';
import { citationResults } from './citationResults';
import { isBareNumber } from './intent';
import { planWithRepairs } from './repair';
import {
  MAX_QUERY_LENGTH,
  MAX_RESULTS,
  MIN_QUERY_LENGTH,
  type SearchAnswer,
  type SearchOptions,
  type SearchResult,
  type SearchScope,
} from './results';
import { searchText } from './searchText';
import { suggestTerms } from './suggestions';

const refusal = (message: string): SearchAnswer => ({
  results: [],
  divisions: [],
  notices: [],
  suggestions: [],
  message,
});

async function searchWords(sql: Sql, query: string, options: SearchOptions) {
  const { plan, notices } = await planWithRepairs(sql, query);
  const found = await searchText(sql, plan, options);
  return { ...found, notices: [...notices, ...found.notices] };
}

/** The sections whose text cites this one by its number. */
async function mentionsOf(sql: Sql, { citation }: SearchResult, scope: SearchScope) {
  const number = /\d+\.\d+[a-z]?$|\d+-\d+-\d+$/.exec(citation)?.[0];
  if (!number) return [];
  const { results } = await searchWords(sql, number, scope);
  return results.filter(({ snippet }) => foldDashes(snippet.text).includes(number));
}

function firstOfEach(results: SearchResult[]): SearchResult[] {
  const isFirst = ({ id }: SearchResult, index: number) =>
    results.findIndex((result) => result.id === id) === index;
  return results.filter(isFirst).slice(0, MAX_RESULTS);
}

/** Searches the active editions. A space at the end of `query` says that its last word is whole. */
export async function search(
  sql: Sql,
  query: string,
  options: SearchOptions = {},
): Promise<SearchAnswer> {
  const { length } = query.trim();
  if (length < MIN_QUERY_LENGTH) return refusal(`Type at least ${MIN_QUERY_LENGTH} characters.`);
  if (length > MAX_QUERY_LENGTH) {
    return refusal(`That is too long to search. Use ${MAX_QUERY_LENGTH} characters or fewer.`);
  }

  const typed = query.replace(/\s+/g, ' ');
  const { named, near } = await citationResults(sql, parseCitation(typed), options);
  const [first] = named;
  if (first && !isBareNumber(typed)) {
    const mentions = await mentionsOf(sql, first, options);
    return {
      results: firstOfEach([first, ...near, ...mentions]),
      divisions: [],
      notices: [],
      suggestions: [],
    };
  }

  const text = await searchWords(sql, typed, options);
  // 121.5 starts a citation and 1200 is a part, but to a pilot they are a frequency and a code.
  const slang = text.isExact ? text.results.slice(0, 3) : [];
  const results = firstOfEach([...slang.slice(0, 1), ...named, ...slang, ...near, ...text.results]);
  return {
    results,
    divisions: text.divisions,
    notices: named.length + near.length > 0 ? [] : text.notices,
    suggestions: results.length > 0 ? [] : await suggestTerms(sql, typed),
  };
}
