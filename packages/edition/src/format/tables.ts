import { SEARCH_BODY_COLUMNS, SEARCH_LISTINGS } from './searchTables';
import { columnDefinitions, type RowOf, type TableSpec } from './tableSpec';

/** Stated in each file's `PRAGMA user_version` and in the manifest. Earlier ones still install. */
export const EDITION_FORMAT = 2;

/** `hash` covers every other column. */
export const BODY = {
  name: 'body',
  columns: { hash: 'TEXT', ...SEARCH_BODY_COLUMNS, plain: 'TEXT', html: 'TEXT' },
  key: ['hash'],
} as const satisfies TableSpec;

export const FIGURE = {
  name: 'figure',
  columns: { hash: 'TEXT', mime: 'TEXT', bytes: 'BLOB' },
  key: ['hash'],
} as const satisfies TableSpec;

/** A section, appendix, AIM paragraph or glossary term. */
export const SECTION = {
  name: 'section',
  columns: {
    id: 'TEXT',
    parent_id: 'TEXT',
    /** Place among the toc nodes and sections that share `parent_id`. */
    position: 'INTEGER',
    /** The part, AIM chapter or glossary letter that holds it. */
    division_id: 'TEXT',
    /** Reading order within the book. Sparse, so that an insertion changes few rows. */
    order_key: 'INTEGER',
    citation: 'TEXT',
    heading: 'TEXT',
    reserved: 'INTEGER',
    body_hash: 'TEXT',
  },
  key: ['id'],
} as const satisfies TableSpec;

export const TOC = {
  name: 'toc',
  columns: {
    id: 'TEXT',
    /** Empty on the book's root. */
    parent_id: 'TEXT',
    position: 'INTEGER',
    /** `Part 91`; empty on a subject group. */
    label: 'TEXT',
    title: 'TEXT',
    /** Authority, source and editorial notes of the node itself, as `bodyHtml`. */
    notes_html: 'TEXT',
  },
  key: ['id'],
} as const satisfies TableSpec;

/** `from_id` is in this book; `to_id` is a section of any book. */
export const REFERENCE = {
  name: 'reference',
  columns: { to_id: 'TEXT', from_id: 'TEXT' },
  key: ['to_id', 'from_id'],
} as const satisfies TableSpec;

export const FIGURE_USE = {
  name: 'figure_use',
  columns: { figure_hash: 'TEXT' },
  key: ['figure_hash'],
} as const satisfies TableSpec;

/** Each book carries its own rows of a track; `order_key` runs across the books. */
export const TRACK_SECTION = {
  name: 'track_section',
  columns: { track_id: 'TEXT', section_id: 'TEXT', topic: 'TEXT', order_key: 'INTEGER' },
  key: ['track_id', 'section_id'],
} as const satisfies TableSpec;

/** Stored once by hash and shared between editions. */
export const CONTENT_TABLES = [BODY, FIGURE] as const;

/** What an edition consists of. A delta holds upserts and deletions for each. */
export const LISTING_TABLES = [
  SECTION,
  TOC,
  REFERENCE,
  FIGURE_USE,
  TRACK_SECTION,
  ...SEARCH_LISTINGS,
] as const;

type EditionTable = (typeof CONTENT_TABLES | typeof LISTING_TABLES)[number];

export type EditionRows = { [Table in EditionTable as Table['name']]: RowOf<Table>[] };

/** The one row of a file's `edition` table. */
export interface EditionHeader {
  id: string;
  book: string;
  effective_date: string;
  source_id: string;
  /** The edition that a delta applies to; empty in a full file. */
  base_id: string;
}

/** The keys that a delta removes from a listing. Empty in a full file. */
export function deletionsOf(listing: TableSpec): TableSpec {
  const keyColumns = Object.entries(listing.columns).filter(([name]) => listing.key.includes(name));
  return { ...listing, name: `${listing.name}_deleted`, columns: Object.fromEntries(keyColumns) };
}

function createTable(table: TableSpec, options = ''): string {
  const key = `PRIMARY KEY (${table.key.join(', ')})`;
  return `CREATE TABLE ${table.name} (${columnDefinitions(table)}, ${key}) ${options};`;
}

export const EDITION_FILE_SCHEMA = [
  `PRAGMA user_version = ${EDITION_FORMAT};`,
  'CREATE TABLE edition (id TEXT, book TEXT, effective_date TEXT, source_id TEXT, base_id TEXT);',
  ...CONTENT_TABLES.map((table) => createTable(table)),
  ...LISTING_TABLES.flatMap((listing) => [listing, deletionsOf(listing)]).map((table) =>
    createTable(table, 'WITHOUT ROWID'),
  ),
].join('\n');
