import { NOTE_REACH, PHRASE_CODE } from '../format';

const INDEX_BITS = 14;
const REACH_BITS = 7;

/** A phrase's rowid counts passages from 1, as 0 stands for the whole section. */
export const MAX_PASSAGES = 2 ** INDEX_BITS - 1;

/**
 * A rowid says all that ranking needs to know of its row. A passage's has its body's key, its index
 * and its reach; a phrase's has its entry's key, its passage and its code.
 */
export const PASSAGE_ROWID = { keyShift: INDEX_BITS + REACH_BITS, indexShift: REACH_BITS };
export const PHRASE_ROWID = {
  keyShift: INDEX_BITS + PHRASE_CODE.bits,
  indexShift: PHRASE_CODE.bits,
};

/** The text of `passage`, an element of `body.passages`. */
export const passageText = (plain: string, passage: string) =>
  `CAST(substr(CAST(${plain} AS BLOB), (${passage} ->> 0) + 1, ${passage} ->> 1) AS TEXT)`;

/** Gives as `value` the first of a body's passages that is no editorial or source note. */
export const OPENING_PASSAGE = `FROM json_each(passages) WHERE value ->> 4 IS NOT ${NOTE_REACH} LIMIT 1`;

/**
 * An index that stores no text, so a row is deleted by naming its words again. Rowids say which row
 * of `table` they came from, and rise within a batch, which keeps FTS5 from flushing at each one.
 */
function fullTextIndex({ index, table, list, columns }: (typeof SEARCH_INDEXES)[number]) {
  const rows = (row: string) => `${columns(row)} FROM json_each(${row}.${list}) p`;
  return `
CREATE VIRTUAL TABLE ${index} USING fts5 (
  text, content = '', columnsize = 0, tokenize = 'porter unicode61 remove_diacritics 2'
);
CREATE TRIGGER ${index}_insert AFTER INSERT ON ${table} BEGIN
  INSERT INTO ${index} (rowid, text) SELECT ${rows('new')};
END;
CREATE TRIGGER ${index}_delete AFTER DELETE ON ${table} BEGIN
  INSERT INTO ${index} (${index}, rowid, text) SELECT 'delete', ${rows('old')};
END;`;
}

/** The full-text indexes, each with the rowids and texts that a row of its table gives. */
export const SEARCH_INDEXES = [
  {
    index: 'passage_index',
    table: 'body',
    list: 'passages',
    columns: (row: string) => `(${row}.key << ${PASSAGE_ROWID.keyShift})
      + (p.key << ${PASSAGE_ROWID.indexShift}) + ifnull(p.value ->> 4, 0),
      ${passageText(`${row}.plain`, 'p.value')}`,
  },
  {
    index: 'phrase_index',
    table: 'search_entry_row',
    list: 'phrases',
    columns: (row: string) => `(${row}.row_key << ${PHRASE_ROWID.keyShift})
      + (coalesce(p.value ->> '$[2][2]', p.value ->> 2, -1) + 1 << ${PHRASE_ROWID.indexShift})
      + (p.value ->> 0), p.value ->> 1`,
  },
];

/** Triggers keep the indexes in step with the content tables. */
export const SEARCH_SCHEMA = [
  ...SEARCH_INDEXES.map(fullTextIndex),
  // Ranking goes from a match to its section without reading a page of text or of phrases.
  'CREATE INDEX body_hash_by_key ON body (key, hash);',
  `CREATE INDEX search_entry_by_body ON search_entry_row (body_hash);`,
  `CREATE INDEX search_entry_standing
    ON search_entry_row (row_key, book, since, until, division_id, use, niche);`,
].join('\n');
