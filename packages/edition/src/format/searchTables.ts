import type { TableSpec } from './tableSpec';

/** Columns that `body` carries for the search index. */
export const SEARCH_BODY_COLUMNS = {} as const;

/** Listings that exist only for search. */
export const SEARCH_LISTINGS = [] as const satisfies readonly TableSpec[];
