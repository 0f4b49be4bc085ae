import { NOTE_REACH, PHRASE_CODE } from '../format';

/**
 * A full-text index of the JSON `list` in each row of `table`. A rowid says all that ranking needs
 * to know: the key of that row, then a passage, then a code.
 */
export interface SearchIndex {
  name: string;
  table: string;
  list: 'passages' | 'phrases';
  keyShift: number;
  passageShift: number;
  /** SQL for those three and for the text, given the row and `p`, an element of its list. */
  partsOf(row: string): Record<'key' | 'passage' | 'code' | 'text', string>;
}

/** The text of `passage`, an element of `body.passages`. */
export const passageText = (plain: string, passage: string) =>
  `CAST(substr(CAST(${plain} AS BLOB), (${passage} ->> 0) + 1, ${passage} ->> 1) AS TEXT)`;

/** Gives as `value` the first of a body's passages that is no editorial or source note. */
export const OPENING_PASSAGE = `FROM json_each(passages) WHERE value ->> 4 IS NOT ${NOTE_REACH} LIMIT 1`;

/** A passage's code is its reach. */
export const PASSAGE_INDEX: SearchIndex = {
  name: 'passage_index',
  table: 'body',
  list: 'passages',
  keyShift: 21,
  passageShift: 7,
  partsOf: (row) => ({
    key: `${row}.key`,
    passage: 'p.key',
    code: 'ifnull(p.value ->> 4, 0)',
    text: passageText(`${row}.plain`, 'p.value'),
  }),
};

/** A phrase's passage counts from 1, as 0 stands for the whole section. */
export const PHRASE_INDEX: SearchIndex = {
  name: 'phrase_index',
  table: 'search_entry_row',
  list: 'phrases',
  keyShift: 32,
  passageShift: PHRASE_CODE.bits,
  partsOf: (row) => ({
    key: `${row}.row_key`,
    passage: `1 + coalesce(p.value ->> '$[2][2]', p.value ->> 2, -1)`,
    code: 'p.value ->> 0',
    text: 'p.value ->> 1',
  }),
};

export const SEARCH_INDEXES = [PASSAGE_INDEX, PHRASE_INDEX];

/** How many passages of one section the rowids of an index can tell apart. */
export const passageLimit = ({ keyShift, passageShift }: SearchIndex) =>
  2 ** (keyShift - passageShift) - 1;

/** The rowid and the text that `p`, an element of the row's list, has in the index. */
export function indexedColumns(index: SearchIndex, row: string): string {
  const { key, passage, code, text } = index.partsOf(row);
  return `(${key} << ${index.keyShift}) + (${passage} << ${index.passageShift}) + (${code}), ${text}`;
}

/**
 * An index that stores no text, so a row is deleted by naming its words again. Rowids rise within a
 * batch, which keeps FTS5 from flushing at each one.
 */
function fullTextIndex(index: SearchIndex) {
  const { name, table, list } = index;
  const rows = (row: string) => `${indexedColumns(index, row)} FROM json_each(${row}.${list}) p`;
  return `
CREATE VIRTUAL TABLE ${name} USING fts5 (
  text, content = '', columnsize = 0, tokenize = 'porter unicode61 remove_diacritics 2'
);
CREATE TRIGGER ${name}_insert AFTER INSERT ON ${table} BEGIN
  INSERT INTO ${name} (rowid, text) SELECT ${rows('new')};
END;
CREATE TRIGGER ${name}_delete AFTER DELETE ON ${table} BEGIN
  INSERT INTO ${name} (${name}, rowid, text) SELECT 'delete', ${rows('old')};
END;`;
}

/** The full-text indexes, kept in step with the content tables by triggers. */
export const SEARCH_SCHEMA = [
  ...SEARCH_INDEXES.map(fullTextIndex),
  // Ranking goes from a passage to its section without reading a page of text.
  'CREATE INDEX body_hash_by_key ON body (key, hash);',
  'CREATE INDEX search_entry_by_body ON search_entry_row (body_hash);',
].join('\n');
