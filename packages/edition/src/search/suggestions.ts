import { distance } from 'fastest-levenshtein';

import type { Sql } from '../sql';
import { tokenize } from './words';

const MAX_SUGGESTIONS = 5;
const COMPARED_LETTERS = 40;
/** A term that differs in more than this share of its letters looks like no spelling of the query. */
const MAX_DIFFERENCE = 0.6;

/** The glossary terms that are spelled most like the query. */
export async function suggestTerms(sql: Sql, query: string): Promise<string[]> {
  const typed = tokenize(query).join(' ').slice(0, COMPARED_LETTERS);
  if (typed === '') return [];
  const row = await sql.get<{ terms: string | null }>(
    `SELECT group_concat(lower(heading), char(10)) AS terms FROM section WHERE book = 'GLOSSARY'`,
  );
  const terms = new Set(row?.terms?.replace(/ *[([].*/g, '').split('\n'));
  const difference = (text: string) => distance(typed, text) / Math.max(typed.length, text.length);
  return [...terms]
    .map((term) => ({
      term,
      difference: Math.min(difference(term), 0.1 + difference(term.slice(0, typed.length))),
    }))
    .filter((one) => one.difference <= MAX_DIFFERENCE)
    .sort((a, b) => a.difference - b.difference || (a.term < b.term ? -1 : 1))
    .slice(0, MAX_SUGGESTIONS)
    .map(({ term }) => term);
}
