import { PHRASE_CODE } from '../format';

/** A passage's rowid is its body's key followed by this many bits of its own index. */
export const PASSAGE_BITS = 16;

/** The text of `passage`, an element of `body.passages`. */
export const passageText = (plain: string, passage: string) =>
  `CAST(substr(CAST(${plain} AS BLOB), (${passage} ->> 0) + 1, ${passage} ->> 1) AS TEXT)`;

/**
 * An index that stores no text, so a row is deleted by naming its words again. Rowids say which row
 * of `table` they came from, and rise within a batch, which keeps FTS5 from flushing at each one.
 */
function fullTextIndex(index: string, table: string, rows: (row: 'new' | 'old') => string) {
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

/** The full-text indexes, kept in step with the content tables by triggers. */
export const SEARCH_SCHEMA = [
  fullTextIndex(
    'passage_index',
    'body',
    (row) => `(${row}.key << ${PASSAGE_BITS}) + p.key, ${passageText(`${row}.plain`, 'p.value')}
      FROM json_each(${row}.passages) p`,
  ),
  fullTextIndex(
    'phrase_index',
    'search_entry_row',
    (row) => `(${row}.row_key << ${PHRASE_CODE.bits}) + (p.value ->> 0), p.value ->> 1
      FROM json_each(${row}.phrases) p`,
  ),
  // Ranking goes from a passage to its section without reading a page of text.
  'CREATE INDEX body_hash_by_key ON body (key, hash);',
  'CREATE INDEX search_entry_by_body ON search_entry_row (body_hash);',
].join('\n');
