import { BOOK_TRAITS, bookOf, type Book } from '@avregs/edition/format';
import { readBlocks } from '@avregs/edition/markup';
import { tokenize } from '@avregs/edition/search';

import type { Reporter } from '../sources/draft';
import { sectionTexts, type BookRows } from './bookText';
import { englishRows } from './englishRows';
import { glossaryEntries, textEntries } from './entries';
import { countIndexed, entryRows } from './entryRows';
import { equivalentRows } from './equivalentRows';
import { passagesOf } from './passages';
import { readEquivalents, readIndexTerms } from './searchData';
import { wordRows } from './wordRows';

/** The values of `SEARCH_BODY_COLUMNS` for one body. */
export function searchBodyColumns(bodyHtml: string) {
  return { passages: JSON.stringify(passagesOf(readBlocks(bodyHtml))) };
}

/** The rows of `SEARCH_LISTINGS` for one book. The glossary carries what belongs to no book. */
export function searchListings(book: Book, rows: BookRows, report: Reporter) {
  const isGlossary = BOOK_TRAITS[book].isAlphabetical;
  const sections = sectionTexts(rows);
  const written = readIndexTerms();
  const own = written.filter(({ id }) => bookOf(id) === book);
  const entries = isGlossary
    ? glossaryEntries(sections, own, report)
    : textEntries(sections, rows.toc, own, report);
  const general = isGlossary ? readEquivalents() : [];
  const counts = countIndexed(written);
  const extraWords = tokenize(general.map(([source]) => source).join(' '));
  return {
    search_entry: entryRows(entries, counts),
    search_word: wordRows(entries, extraWords, counts),
    search_equivalent: equivalentRows(book, sections, general),
    search_english: isGlossary ? englishRows() : [],
  };
}
