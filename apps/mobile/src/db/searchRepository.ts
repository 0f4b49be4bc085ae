import { search, type SearchAnswer, type SearchScope } from '@avregs/edition/search';

import { database } from './database';

const KEPT = 10;

/** Once `signal` is aborted the search stops at its next step, so that it delays no newer one. */
export function searchBooks(
  query: string,
  scope: SearchScope,
  signal: AbortSignal,
): Promise<SearchAnswer> {
  const stopped = () => Promise.reject(new Error('A newer search took its place.'));
  const reads = {
    all: (sql, params) => (signal.aborted ? stopped() : database.all(sql, params)),
    get: (sql, params) => (signal.aborted ? stopped() : database.get(sql, params)),
  } satisfies Partial<typeof database>;
  return search({ ...database, ...reads }, query, scope);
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
