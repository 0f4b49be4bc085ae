import { looksOverwritten } from '@avregs/edition/errors';
import { search, type SearchAnswer, type SearchScope } from '@avregs/edition/search';
import type { SqlValue } from '@avregs/edition/sql';

import { checkBodyOf } from './bodyRepository';
import { assertIntact } from './damage';
import { database } from './database';

const KEPT = 10;

/** Excerpts are cut from texts too many to hash at each key press, so they get the quick check. */
function assertReadable(row: unknown) {
  const texts = Object.values(row as object).filter((value) => typeof value === 'string');
  assertIntact(!texts.some(looksOverwritten));
}

/** Once `signal` is aborted the search stops at its next step, so that it delays no newer one. */
export async function searchBooks(
  query: string,
  scope: SearchScope,
  signal: AbortSignal,
): Promise<SearchAnswer> {
  async function all<Row>(sql: string, params?: readonly SqlValue[]) {
    if (signal.aborted) throw new Error('A newer search took its place.');
    const rows = await database.all<Row>(sql, params);
    rows.forEach(assertReadable);
    return rows;
  }
  const get = async <Row>(sql: string, params?: readonly SqlValue[]) =>
    (await all<Row>(sql, params))[0];
  const answer = await search({ ...database, all, get }, query, scope);
  if (answer.results[0]) await checkBodyOf(answer.results[0].id);
  return answer;
}

export async function listRecentSearches(): Promise<string[]> {
  const rows = await database.all<{ query: string }>(
    'SELECT query FROM recent_search ORDER BY searched_at DESC',
  );
  return rows.map(({ query }) => query);
}

export function saveRecentSearch(query: string): Promise<void> {
  return database.transaction(async (tx) => {
    await tx.run(`DELETE FROM recent_search WHERE query = ? COLLATE NOCASE`, [query]);
    await tx.run('INSERT INTO recent_search VALUES (?, ?)', [query, Date.now()]);
    await tx.run(
      `DELETE FROM recent_search WHERE query IN
         (SELECT query FROM recent_search ORDER BY searched_at DESC LIMIT -1 OFFSET ${KEPT})`,
    );
  });
}

export const clearRecentSearches = () => database.run('DELETE FROM recent_search');
