import type { Book } from '../format';
import type { TextRange } from './ranges';

export type SearchFilter = Book | 'ALL';

export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 1000;
export const MAX_RESULTS = 30;

/** Where to search. Both are applied before any limit. */
export interface SearchScope {
  filter?: SearchFilter;
  /** The toc id of a part or a chapter. */
  divisionId?: string;
}

export interface SearchOptions extends SearchScope {
  /** Looks only for the best passage of this section, or of one of its paragraphs. */
  within?: { sectionId: string; path?: string };
  /** Gives each ranked result its `shares`. */
  explain?: boolean;
}

export interface Snippet {
  /** Official text, to be shown whole. Newlines part paragraphs, tabs cells, and `…` marks a cut. */
  text: string;
  bold: TextRange[];
}

export interface Quotation {
  /** The paragraph that the snippet comes from. */
  path?: string;
  /** Where to open the section, in its `plainText`. Unset to open it at the top. */
  offset?: number;
  snippet: Snippet;
  /** What `findHits` needs to mark the snippet's bold words, equivalents and repairs included. */
  hitQuery?: string;
}

export interface SearchResult extends Quotation {
  /** A toc node is a whole part, subpart, chapter or section of the manual. */
  kind: 'section' | 'toc';
  id: string;
  book: Book;
  citation: string;
  heading: string;
  /** On the first result: another paragraph of its section that answers nearly as well. */
  runnerUp?: Quotation;
  /** What each signal added to the score. */
  shares?: Record<string, number>;
}

/** How the query that was run differs from the one typed, or what it names that isn't here. */
export type Notice =
  | { kind: 'repaired'; typed: string; word: string }
  | { kind: 'leftOut'; word: string }
  /** A word that the books barely use was kept, and its likely repair was sought too. */
  | { kind: 'added'; word: string }
  | { kind: 'shortened'; words: number }
  | { kind: 'phraseNotFound'; phrase: string }
  | { kind: 'notFound'; typed: string }
  | { kind: 'notHeld'; typed: string; kindOfDocument: string };

export interface Division {
  id: string;
  label: string;
  title: string;
}

export interface SearchAnswer {
  results: SearchResult[];
  /** The parts and chapters that the results can be narrowed to, the best first. */
  divisions: Division[];
  notices: Notice[];
  /** Glossary terms to try, when nothing matched. */
  suggestions: string[];
  /** Why the query was not run. */
  message?: string;
}

const literal = (text: string) => `'${text.replaceAll("'", "''")}'`;

/** A condition on a row that has a `book` and, if the scope names one, a `division_id`. */
export function inScope(row: string, { filter = 'ALL', divisionId }: SearchScope): string {
  const inBook = filter === 'ALL' ? '1' : `+${row}.book = ${literal(filter)}`;
  return divisionId ? `${inBook} AND +${row}.division_id = ${literal(divisionId)}` : inBook;
}
