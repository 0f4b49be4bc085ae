import type { Citation } from '../citations';
import { foldDashes } from '../format';
import type { Sql } from '../sql';
import { resolve, sectionsNear, type Resolved } from './citationResults';
import { isBareNumber } from './intent';
import type { Plan } from './plan';
import type { Notice, SearchOptions, SearchResult, SearchScope } from './results';
import { searchText } from './searchText';
import { FEW_WORDS, searchWords, wordsBeside, type Found } from './searchWords';

const MAX_CITATIONS = 4;

const quotationOf = ({ path, offset, snippet, hitQuery }: SearchResult) => ({
  path,
  offset,
  snippet,
  hitQuery,
});

/** A section is listed once, so a second paragraph cited from it goes with the first. */
function namedBy(cited: Resolved[]): SearchResult[] {
  const all = cited.flatMap(({ named }) => named ?? []);
  return all.map((named) => {
    const other = all.find(({ id, path }) => id === named.id && path && path !== named.path);
    return other ? { ...named, runnerUp: quotationOf(other) } : named;
  });
}

/** The sections whose text cites this one by its number. */
async function mentionsOf(sql: Sql, { citation }: SearchResult, scope: SearchScope) {
  const number = /\d+\.\d+[a-z]?$|\d+-\d+-\d+$/.exec(citation)?.[0];
  if (!number) return [];
  const { results } = await searchWords(sql, number, scope);
  return results.filter(({ snippet }) => foldDashes(snippet.text).includes(number));
}

/** Outside a filter, a thing is only hidden. A bare number may have been no citation at all. */
function notFound(query: string, cited: Resolved[], scope: SearchScope): Notice[] {
  if ((scope.filter ?? 'ALL') !== 'ALL' || scope.divisionId) return [];
  return cited.flatMap(({ start, end, named, isMarked, isExact }): Notice[] => {
    const typed = query.slice(start, end);
    return !isExact && (named ? typed.endsWith(')') : isMarked)
      ? [{ kind: 'notFound', typed }]
      : [];
  });
}

async function citedAlone(
  sql: Sql,
  query: string,
  cited: Resolved[],
  options: SearchOptions,
): Promise<Found> {
  const named = namedBy(cited);
  const last = cited.at(-1);
  const near = last ? await sectionsNear(sql, last, options) : [];
  const notices = notFound(query, near.length > 0 ? cited.slice(0, -1) : cited, options);
  if (named[0] && !isBareNumber(query)) {
    const mentions = await mentionsOf(sql, named[0], options);
    return { results: [...named, ...near, ...mentions], divisions: [], notices };
  }
  const text = await searchWords(sql, query, options);
  // 121.5 starts a citation and 1200 is a part, but to a pilot they are a frequency and a code.
  const slang = text.isExact && !last?.isMarked ? text.results.slice(0, 3) : [];
  return {
    results: [...slang.slice(0, 1), ...named, ...slang, ...near, ...text.results],
    divisions: text.divisions,
    notices: named.length + near.length > 0 ? notices : [...notices, ...text.notices],
  };
}

/** A cited paragraph stays, and one that suits the words better comes second. */
async function quotedFor(sql: Sql, plan: Plan, named: SearchResult): Promise<SearchResult> {
  const { results } = await searchText(sql, plan, {
    within: { sectionId: named.id, path: named.path },
  });
  const [best] = results;
  if (!best || !named.path) return best ?? named;
  if (named.runnerUp) return named;
  return best.path === named.path ? best : { ...named, runnerUp: quotationOf(best) };
}

/** Answers a query that holds citations, with or without words around them. */
export async function searchCited(
  sql: Sql,
  query: string,
  citations: Citation[],
  options: SearchOptions,
): Promise<Found> {
  const cited: Resolved[] = [];
  for (const one of citations.slice(0, MAX_CITATIONS)) cited.push(await resolve(sql, one, options));
  if (wordsBeside(query, citations).count === 0) return citedAlone(sql, query, cited, options);

  // A part among words only steers the ranking.
  const sections = cited.filter(({ named }) => named?.kind === 'section');
  const words = wordsBeside(query, sections);
  const leads = words.count <= FEW_WORDS;
  const { plan, results, divisions, notices } = await searchWords(
    sql,
    leads ? words.text : query,
    options,
  );
  const quotes: SearchResult[] = [];
  for (const named of namedBy(sections)) quotes.push(await quotedFor(sql, plan, named));
  const ahead = results.slice(0, leads || quotes.some(({ id }) => id === results[0]?.id) ? 0 : 1);
  return {
    results: [...ahead, ...quotes, ...results],
    divisions,
    notices: [...notFound(query, cited, options), ...notices],
  };
}
