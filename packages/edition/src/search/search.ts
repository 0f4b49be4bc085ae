import { parseCitation } from '../citations';
import { foldDashes } from '../format';
import type { Sql } from '../sql';
import { citationResults } from './citationResults';
import { isBareNumber } from './intent';
import { planQuery } from './plan';
import { rankSections } from './rankSql';
import { replaceWords, respell } from './repair';
import {
  MAX_QUERY_LENGTH,
  MAX_RESULTS,
  MIN_QUERY_LENGTH,
  type SearchAnswer,
  type SearchFilter,
  type SearchResult,
} from './results';
import { suggestTerms } from './suggestions';
import { textResults } from './textResults';

const refusal = (message: string): SearchAnswer => ({ results: [], suggestions: [], message });

async function searchText(sql: Sql, query: string, filter: SearchFilter) {
  let plan = await planQuery(sql, query);
  const respellings = await respell(sql, query, [...plan.unknown, ...plan.doubtful]);
  const repaired = replaceWords(query, plan.unknown, respellings);
  if (respellings.size > 0) plan = await planQuery(sql, repaired, respellings);
  const rows = plan.terms.length > 0 ? await rankSections(sql, plan, filter) : [];
  return {
    results: textResults(rows, plan),
    isExact: rows[0]?.exact === 1,
    repairedQuery: repaired === query ? undefined : repaired.trim(),
  };
}

/** The sections whose text cites this one by its number. */
async function mentionsOf(sql: Sql, { citation }: SearchResult, filter: SearchFilter) {
  const number = /\d+\.\d+[a-z]?$|\d+-\d+-\d+$/.exec(citation)?.[0];
  if (!number) return [];
  const { results } = await searchText(sql, number, filter);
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
  filter: SearchFilter = 'ALL',
): Promise<SearchAnswer> {
  const { length } = query.trim();
  if (length < MIN_QUERY_LENGTH) return refusal(`Type at least ${MIN_QUERY_LENGTH} characters.`);
  if (length > MAX_QUERY_LENGTH) {
    return refusal(`That is too long to search. Use ${MAX_QUERY_LENGTH} characters or fewer.`);
  }

  const typed = query.replace(/\s+/g, ' ');
  const { named, near } = await citationResults(sql, parseCitation(typed), filter);
  const [first] = named;
  if (first && !isBareNumber(typed)) {
    const mentions = await mentionsOf(sql, first, filter);
    return { results: firstOfEach([first, ...near, ...mentions]), suggestions: [] };
  }

  const text = await searchText(sql, typed, filter);
  // 121.5 starts a citation and 1200 is a part, but to a pilot they are a frequency and a code.
  const slang = text.isExact ? text.results.slice(0, 3) : [];
  const results = firstOfEach([...slang.slice(0, 1), ...named, ...slang, ...near, ...text.results]);
  return {
    results,
    repairedQuery: named.length + near.length > 0 ? undefined : text.repairedQuery,
    suggestions: results.length > 0 ? [] : await suggestTerms(sql, typed),
  };
}
