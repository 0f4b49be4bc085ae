import type { Sql } from '../sql';
import { stem, type Form } from './words';

/** What the active editions, taken together, hold of one stem. */
export interface Usage {
  words: string[];
  indexings: number;
  entries: number;
  passages: number;
  split: Form;
}

export type Vocabulary = (word: string) => Usage | undefined;

type UsageRow = Omit<Usage, 'words'> & { stem: string; words: string };

const USAGE = `SELECT stem, group_concat(words, ' ') AS words, sum(entries) AS entries,
  sum(passages) AS passages, max(indexings) AS indexings, max(split) AS split FROM search_word`;
const LISTED = 'IN (SELECT value FROM json_each(?))';
const MAX_COMPLETIONS = 6;

/** Bounds for the strings that start with `prefix`. */
export const startingWith = (prefix: string) => [prefix, `${prefix}\uffff`];

export async function lookUpWords(sql: Sql, words: string[]): Promise<Vocabulary> {
  const stems = JSON.stringify([...new Set(words)].map(stem));
  const rows = await sql.all<UsageRow>(`${USAGE} WHERE stem ${LISTED} GROUP BY stem`, [stems]);
  const usages = new Map(rows.map((row) => [row.stem, { ...row, words: row.words.split(' ') }]));
  return (word) => usages.get(stem(word));
}

/** The most used words that start with `prefix`, one for each stem. */
export async function completionsOf(sql: Sql, prefix: string): Promise<string[]> {
  // A stem may be shorter than what was typed, but keeps the word's first letters.
  const initials = prefix.slice(0, prefix.length > 5 ? 3 : 2);
  const rows = await sql.all<UsageRow>(
    `${USAGE} WHERE stem BETWEEN ? AND ? AND instr(' ' || words, ?) GROUP BY stem
     ORDER BY sum(entries) DESC, sum(passages) DESC, stem LIMIT ${MAX_COMPLETIONS}`,
    [...startingWith(initials), ` ${prefix}`],
  );
  return rows.flatMap((row) => row.words.split(' ').find((word) => word.startsWith(prefix)) ?? []);
}

export async function equivalentsOf(sql: Sql, sources: string[]): Promise<Map<string, Form[]>> {
  const rows = await sql.all<{ source: string; forms: string }>(
    `SELECT source, group_concat(forms, ',') AS forms FROM search_equivalent
     WHERE source ${LISTED} GROUP BY source`,
    [JSON.stringify(sources)],
  );
  return new Map(rows.map(({ source, forms }) => [source, forms.split(',')]));
}

export async function wordsStartingWith(sql: Sql, letter: string): Promise<string[]> {
  const row = await sql.get<{ words: string | null }>(
    `SELECT group_concat(words, ' ') AS words FROM search_word WHERE stem BETWEEN ? AND ?`,
    startingWith(letter),
  );
  return row?.words?.split(' ') ?? [];
}

export async function isEnglish(sql: Sql, word: string): Promise<boolean> {
  const row = await sql.get(
    `SELECT 1 FROM search_english WHERE initials = ? AND instr(' ' || words || ' ', ?)`,
    [word.slice(0, 2), ` ${word} `],
  );
  return row !== undefined;
}
