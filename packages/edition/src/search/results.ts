import type { Book } from '../format';
import type { TextRange } from './ranges';

export type SearchFilter = Book | 'ALL';

export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 200;
export const MAX_RESULTS = 30;

export interface Snippet {
  text: string;
  bold: TextRange[];
}

export interface SearchResult {
  /** A toc node is a whole part, subpart, chapter or section of the manual. */
  kind: 'section' | 'toc';
  id: string;
  book: Book;
  citation: string;
  heading: string;
  /** The paragraph that the snippet comes from. */
  path?: string;
  /** Where to open the section, in its `plainText`. Unset to open it at the top. */
  offset?: number;
  snippet: Snippet;
  /** What `findHits` needs to mark the snippet's bold words, equivalents and repairs included. */
  hitQuery?: string;
}

export interface SearchAnswer {
  results: SearchResult[];
  /** The query that was run, where it differs from the one typed by more than case. */
  repairedQuery?: string;
  /** Glossary terms to try, when nothing matched. */
  suggestions: string[];
  /** Why the query was not run. */
  message?: string;
}

/** A condition on a row that has a `book`. The filter is one of our constants, never typed text. */
export const inFilter = (row: string, filter: SearchFilter) =>
  filter === 'ALL' ? '1' : `+${row}.book = '${filter}'`;
