import { PHRASE_CODE, type Book } from '../format';
import type { Sql } from '../sql';
import { MAX_TERMS, type Plan } from './plan';
import { anyOf, probesOf } from './probes';
import { inScope, type SearchScope } from './results';
import { MAX_PASSAGES, PASSAGE_ROWID, PHRASE_ROWID } from './schema';
import { BUDGET } from './weights';

/**
 * A row of an index, and the masks of the probes that it matches. The `code` of a passage is its
 * reach. That of a phrase is its kind and mass, and its `passage` counts from 1.
 */
export type Match = [passage: number, code: number, words: number, runs: number];

export interface Candidate {
  id: string;
  book: Book;
  divisionId: string;
  use: number;
  niche: number;
  phraseBytes: number;
  textBytes: number;
  phrases: Match[];
  passages: Match[];
}

const probeList = `SELECT value ->> 'match' AS query, value ->> 'words' AS words,
  value ->> 'runs' AS runs, value ->> 'pull' AS pull FROM json_each(?)`;

/** By key: each rare term's pull, which grows ever more slowly with the rows that hold it. */
const pulls = (kind: string, { keyShift }: typeof PASSAGE_ROWID) => `
  SELECT found.rowid >> ${keyShift} AS key, pull * count(*) / (count(*) + ${BUDGET.half}) AS pull
  FROM ${kind}_probe CROSS JOIN ${kind}_index(query) found
  WHERE pull > 0 GROUP BY 1, words & ${2 ** MAX_TERMS - 1}`;

/** By key: a JSON list of `Match`, for the shortlist alone. */
const matches = (
  kind: string,
  { keyShift, indexShift }: typeof PASSAGE_ROWID,
  codeBits: number,
) => `
  SELECT id >> ${keyShift} AS ${kind}_key, '[' || group_concat(format('[%d,%d,%d,%d]',
    id >> ${indexShift} & ${MAX_PASSAGES}, id & ${2 ** codeBits - 1}, words, runs)) || ']' AS ${kind}s
  FROM (
    SELECT found.rowid AS id, sum(words) AS words, sum(runs) AS runs
    FROM ${kind}_probe CROSS JOIN ${kind}_index(query) found
    WHERE found.rowid >> ${keyShift} IN (SELECT ${kind}_key FROM shortlist) GROUP BY 1)
  GROUP BY 1`;

const HOLDS_PHRASE = `AND (
  e.body_hash IN (SELECT hash FROM passage_index(?) found
    CROSS JOIN body INDEXED BY body_hash_by_key ON key = found.rowid >> ${PASSAGE_ROWID.keyShift})
  OR +e.row_key IN (SELECT rowid >> ${PHRASE_ROWID.keyShift} FROM phrase_index(?)
    WHERE rowid >> ${PHRASE_CODE.kindShift} & 7 = 0))`;

/** The likeliest sections of the active editions, with all their matches, in one statement. */
export async function findCandidates(sql: Sql, plan: Plan, scope: SearchScope) {
  const quoted = plan.terms.filter(({ required }) => required).map(({ exact }) => anyOf(exact));
  const rows = await sql.all<
    Omit<Candidate, 'phrases' | 'passages'> & Record<'phrases' | 'passages', string | null>
  >(
    `WITH
      phrase_probe AS MATERIALIZED (${probeList}),
      passage_probe AS MATERIALIZED (${probeList}),
      named AS (SELECT value FROM json_each(?)),
      phrase_pull AS (${pulls('phrase', PHRASE_ROWID)}),
      passage_pull AS (SELECT key, sum(pull) AS pull FROM (${pulls('passage', PASSAGE_ROWID)}) GROUP BY key),
      entry_pull AS (
        SELECT key AS row_key, sum(pull) AS pull FROM (
          SELECT key, pull FROM phrase_pull
          UNION ALL
          SELECT row_key, pull * ${BUDGET.textPull} FROM passage_pull
          CROSS JOIN body INDEXED BY body_hash_by_key USING (key)
          CROSS JOIN search_entry_row ON body_hash = hash
          UNION ALL
          SELECT row_key, 2 FROM search_entry_row WHERE section_id IN named)
        GROUP BY 1),
      likeliest AS (
        SELECT row_key FROM entry_pull CROSS JOIN search_entry e USING (row_key)
        WHERE ${inScope('e', scope)} ${quoted.map(() => HOLDS_PHRASE).join(' ')}
        ORDER BY pull + ${BUDGET.use} * use + iif(division_id IN named, ${BUDGET.steer}, -${BUDGET.niche} * niche) DESC
        LIMIT ${BUDGET.shortlist}),
      shortlist AS MATERIALIZED (
        SELECT row_key AS phrase_key, key AS passage_key, section_id AS id, book,
          division_id AS divisionId, use, niche,
          octet_length(phrases) AS phraseBytes, octet_length(plain) AS textBytes
        FROM likeliest CROSS JOIN search_entry_row USING (row_key) CROSS JOIN body ON hash = body_hash),
      phrase_match AS (${matches('phrase', PHRASE_ROWID, PHRASE_CODE.slotShift)}),
      passage_match AS (${matches('passage', PASSAGE_ROWID, PASSAGE_ROWID.indexShift)})
    SELECT * FROM shortlist LEFT JOIN phrase_match USING (phrase_key) LEFT JOIN passage_match USING (passage_key)`,
    [
      JSON.stringify(probesOf(plan, 'phrases')),
      JSON.stringify(probesOf(plan, 'passages')),
      JSON.stringify([...plan.intent.divisionIds, ...plan.intent.sectionIds]),
      ...quoted.flatMap((phrase) => [phrase, phrase]),
    ],
  );
  const parsed = (list: string | null) => JSON.parse(list ?? '[]') as Match[];
  return rows.map((row): Candidate => ({
    ...row,
    phrases: parsed(row.phrases),
    passages: parsed(row.passages),
  }));
}
