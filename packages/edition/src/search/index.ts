export { findHits } from './findHits';
export { findText } from './findText';
export type { TextRange } from './ranges';
export { canJoin } from './parseQuery';
export * from './words';
export { MAX_QUERY_LENGTH, MAX_RESULTS, MIN_QUERY_LENGTH } from './results';
export type { SearchAnswer, SearchFilter, SearchResult, Snippet } from './results';
export { search } from './search';
export { snippetRuns } from './snippet';
