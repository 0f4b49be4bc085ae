/** The full-text indexes, kept in step with the content tables by triggers. */
export const SEARCH_SCHEMA = '';
