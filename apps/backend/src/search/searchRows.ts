import type { Book, EditionRows } from '@avregs/edition/format';

import type { Reporter } from '../sources/draft';

/** The values of `SEARCH_BODY_COLUMNS` for one body. */
export function searchBodyColumns(_bodyHtml: string) {
  return {};
}

/** The rows of `SEARCH_LISTINGS` for one book. */
export function searchListings(
  _book: Book,
  _rows: Pick<EditionRows, 'section' | 'toc' | 'body'>,
  _report: Reporter,
) {
  return {};
}
