import type { TableSpec } from './tableSpec';

/** Columns that `body` carries for the search index. `passages` is a JSON list of `Passage`. */
export const SEARCH_BODY_COLUMNS = { passages: 'TEXT' } as const;

/**
 * A paragraph of `plain`, a few sentences of a long one, or a table's row, indexed as one row. In
 * format 1 it is several paragraphs. SQLite cuts it out by bytes, since counting characters would
 * read the text from its start each time.
 */
export type Passage = [
  firstByte: number,
  bytes: number,
  start: number,
  /** Where each paragraph starts within the passage. The first may have begun before it. */
  paragraphs: [offset: number, path: string][],
  /** To how many of the passages after it this one is a lead-in, or `NOTE_REACH`. */
  reach?: number,
];

/** Marks an editorial or source note, which is searched but never shown. No reach is as long. */
export const NOTE_REACH = 127;

export const PHRASE_KINDS = {
  heading: 0,
  indexTerm: 1,
  /** A paragraph's own subject, a caption, or one half of a long heading. */
  subject: 2,
  definedTerm: 3,
  /** The last two say whom and what a section is for, and never find it by themselves. */
  audience: 4,
  context: 5,
} as const;

/** How a phrase's code packs its place in the entry, its kind, and the weight of its words. */
export const PHRASE_CODE = { slotShift: 9, kindShift: 6, maxMass: 63, bits: 20 } as const;

/** `passage` is the index of the one that it stands for. Format 1 has a list, with that index third. */
export type Phrase = [code: number, text: string, passage?: number];

/** The short phrases by which one section is found. Reserved sections have none. */
const SEARCH_ENTRY = {
  name: 'search_entry',
  columns: {
    section_id: 'TEXT',
    body_hash: 'TEXT',
    division_id: 'TEXT',
    /** How much the section is consulted, from 0 to 3. */
    use: 'REAL',
    /** From 0 to 1: how far it is only for people who would say so, such as drone pilots. */
    niche: 'REAL',
    /** A JSON list of `Phrase`. */
    phrases: 'TEXT',
  },
  key: ['section_id'],
} as const satisfies TableSpec;

/** One book's vocabulary. Counts are rounded, so that a small amendment changes few rows. */
const SEARCH_WORD = {
  name: 'search_word',
  columns: {
    stem: 'TEXT',
    /** Separated by spaces, the shortest first. */
    words: 'TEXT',
    /** In how many index terms it is, in all books. A phrase's weight comes from this. */
    indexings: 'INTEGER',
    entries: 'INTEGER',
    passages: 'INTEGER',
    /** How the book also writes it apart: `ads b` for `adsb`. */
    split: 'TEXT',
  },
  key: ['stem'],
} as const satisfies TableSpec;

/** `source` is an abbreviation or a run of stems; `forms` are separated by commas. */
const SEARCH_EQUIVALENT = {
  name: 'search_equivalent',
  columns: { source: 'TEXT', forms: 'TEXT' },
  key: ['source'],
} as const satisfies TableSpec;

/** Everyday English by its first two letters, so that a real word is never taken for a typo. */
const SEARCH_ENGLISH = {
  name: 'search_english',
  columns: { initials: 'TEXT', words: 'TEXT' },
  key: ['initials'],
} as const satisfies TableSpec;

/** Listings that exist only for search. */
export const SEARCH_LISTINGS = [
  SEARCH_ENTRY,
  SEARCH_WORD,
  SEARCH_EQUIVALENT,
  SEARCH_ENGLISH,
] as const;
