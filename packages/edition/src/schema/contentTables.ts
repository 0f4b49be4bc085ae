import {
  columnDefinitions,
  columnNames,
  CONTENT_TABLES,
  LISTING_TABLES,
  type TableSpec,
} from '../format';
import { SEARCH_SCHEMA } from '../search/schema';

/** The `until` of a row that no later edition has replaced. */
export const STILL_CURRENT = 2 ** 31 - 1;

export const rowsOf = (listing: TableSpec) => `${listing.name}_row`;

function contentTable(table: TableSpec): string {
  return `CREATE TABLE ${table.name} (key INTEGER PRIMARY KEY, ${columnDefinitions(table)}, UNIQUE (hash));`;
}

/**
 * A row belongs to its book's generations from `since` up to, and not including, `until`, so two
 * editions cost only their difference. The view, named like the listing, shows the active ones.
 */
function listingTable(listing: TableSpec): string {
  const columns = columnNames(listing).map((name) => `r.${name}`);
  return `
CREATE TABLE ${rowsOf(listing)} (
  row_key INTEGER PRIMARY KEY, book TEXT NOT NULL, since INTEGER NOT NULL, until INTEGER NOT NULL,
  ${columnDefinitions(listing)}
);
CREATE INDEX ${listing.name}_by_key ON ${rowsOf(listing)} (${listing.key.join(', ')});
CREATE VIEW ${listing.name} AS
  SELECT r.row_key, r.book, ${columns.join(', ')} FROM ${rowsOf(listing)} r
  WHERE EXISTS (
    SELECT 1 FROM edition e WHERE e.book = r.book AND e.status = 'active'
      AND r.since <= e.generation AND e.generation < r.until
  );`;
}

/** Everything that can be installed again from edition files. */
export const CONTENT_SCHEMA = [
  ...CONTENT_TABLES.map(contentTable),
  ...LISTING_TABLES.map(listingTable),
  'CREATE INDEX section_by_parent ON section_row (parent_id);',
  'CREATE INDEX section_by_order ON section_row (book, order_key);',
  'CREATE INDEX section_by_body ON section_row (body_hash);',
  'CREATE INDEX toc_by_parent ON toc_row (parent_id);',
  SEARCH_SCHEMA,
].join('\n');
