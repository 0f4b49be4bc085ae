import { MIN_QUERY_LENGTH, type SearchAnswer, type SearchFilter } from '@avregs/edition/search';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { searchBooks } from '../../db/searchRepository';

const KEEP_ANSWERS_MS = 30_000;

export interface AnsweredSearch extends SearchAnswer {
  query: string;
  filter: SearchFilter;
  divisionId?: string;
}

/**
 * The answer to the query, or to the one before it until that comes; null while there is too little
 * to search for. Answers are kept by query, so a late one can never stand in for a newer one.
 */
export function useSearch(
  query: string,
  filter: SearchFilter,
  divisionId?: string,
): AnsweredSearch | null {
  const isTooShort = query.trim().length < MIN_QUERY_LENGTH;
  const scope = { filter, divisionId };
  const { data } = useQuery({
    queryKey: ['search', query, scope],
    queryFn: async ({ signal }) =>
      isTooShort ? null : { ...(await searchBooks(query, scope, signal)), query, ...scope },
    placeholderData: keepPreviousData,
    gcTime: KEEP_ANSWERS_MS,
  });
  return isTooShort ? null : (data ?? null);
}
