import { PHRASE_CODE, PHRASE_KINDS, type Book } from '../format';
import type { Sql } from '../sql';
import { matchesOf, runProbes, type Match, type Postings } from './matches';
import type { Plan } from './plan';
import { anyOf, probesOf } from './probes';
import { inScope, type SearchOptions } from './results';
import { PASSAGE_INDEX, PHRASE_INDEX, type SearchIndex } from './schema';
import { BUDGET } from './tuning';

interface Shortlisted {
  id: string;
  entryKey: number;
  bodyKey: number;
  book: Book;
  divisionId: string;
  use: number;
  niche: number;
  phraseBytes: number;
  textBytes: number;
}

export interface Candidate extends Shortlisted {
  phrases: Match[];
  passages: Match[];
}

/** Every key that is matched, the likeliest first. Each further row with a term adds less. */
function keysByPull({ keyShift }: SearchIndex, postings: Postings[]): number[] {
  const keySize = 2 ** keyShift;
  const pulls = new Map<number, number>();
  for (const { rowids, pull, fills } of postings) {
    for (let from = 0, to = 0; from < rowids.length; from = to) {
      const key = Math.floor((rowids[from] as number) / keySize);
      let filled = 0;
      for (const end = (key + 1) * keySize; (rowids[to] ?? end) < end; to++) {
        if (fills && ((rowids[to] as number) & PHRASE_CODE.maxMass) <= fills) filled = 1;
      }
      pulls.set(key, (pulls.get(key) ?? 0) + pull * (filled + (to - from) / (to - from + 1)));
    }
  }
  return [...pulls].sort((a, b) => b[1] - a[1]).map((entry) => entry[0]);
}

const HOLDS_QUOTED_PHRASE = `
  AND (+body_hash IN (
      SELECT hash FROM passage_index(?) found CROSS JOIN body INDEXED BY body_hash_by_key
      ON key = found.rowid >> ${PASSAGE_INDEX.keyShift})
    OR +row_key IN (
      SELECT rowid >> ${PHRASE_INDEX.keyShift} FROM phrase_index(?)
      WHERE rowid >> ${PHRASE_CODE.kindShift} & 7 = ${PHRASE_KINDS.heading}))`;

/** The first of each list of keys that are in an active edition and in scope, and those cited. */
function shortlist(
  sql: Sql,
  plan: Plan,
  scope: SearchOptions,
  keys: [entries: number[], bodies: number[]],
) {
  const quoted = plan.terms.filter(({ required }) => required).map(({ exact }) => anyOf(exact));
  const lists = scope.within
    ? [[], [], [scope.within.sectionId]]
    : [...keys, plan.intent.sectionIds];
  return sql.all<Shortlisted>(
    `WITH
      eligible AS NOT MATERIALIZED (
        SELECT * FROM search_entry e
        WHERE ${inScope('e', scope)} ${HOLDS_QUOTED_PHRASE.repeat(quoted.length)}),
      by_phrases AS (
        SELECT row_key FROM json_each(?) CROSS JOIN eligible ON row_key = value
        LIMIT ${BUDGET.byPhrases}),
      by_text AS (
        SELECT row_key FROM json_each(?) listed
        CROSS JOIN body b INDEXED BY body_hash_by_key ON b.key = listed.value
        CROSS JOIN eligible ON body_hash = hash),
      cited AS (SELECT row_key FROM json_each(?) CROSS JOIN eligible ON section_id = value),
      shortlist AS (
        SELECT DISTINCT row_key FROM (
          SELECT * FROM cited UNION ALL SELECT * FROM by_phrases UNION ALL SELECT * FROM by_text)
        LIMIT ${BUDGET.shortlist})
    SELECT section_id AS id, row_key AS entryKey, key AS bodyKey, book, division_id AS divisionId,
      use, niche, octet_length(phrases) AS phraseBytes, octet_length(plain) AS textBytes
    FROM shortlist CROSS JOIN search_entry_row USING (row_key) CROSS JOIN body ON hash = body_hash`,
    [...quoted.flatMap((phrase) => [phrase, phrase]), ...lists.map((list) => JSON.stringify(list))],
  );
}

/** The rare words of the query pick the sections; the common ones are then sought in those alone. */
export async function findCandidates(sql: Sql, plan: Plan, scope: SearchOptions) {
  const isScoped = (scope.filter ?? 'ALL') !== 'ALL' || !!scope.divisionId || !!scope.within;
  async function probe(index: SearchIndex) {
    const probes = probesOf(plan, index.list, isScoped);
    const rare = await runProbes(
      sql,
      index,
      probes.filter(({ pull }) => pull > 0),
    );
    const matchesIn = async (keys: number[]) => {
      const common = await runProbes(
        sql,
        index,
        probes.filter(({ pull }) => pull === 0),
        keys,
      );
      return keys.map((key) => matchesOf(index, [...rare, ...common], key));
    };
    return { keys: keysByPull(index, rare), matchesIn };
  }
  const [inPhrases, inText] = [await probe(PHRASE_INDEX), await probe(PASSAGE_INDEX)];
  const sections = await shortlist(sql, plan, scope, [inPhrases.keys, inText.keys]);
  const phrases = await inPhrases.matchesIn(sections.map(({ entryKey }) => entryKey));
  const passages = await inText.matchesIn(sections.map(({ bodyKey }) => bodyKey));
  return sections.map((section, i): Candidate => ({
    ...section,
    phrases: phrases[i] ?? [],
    passages: passages[i] ?? [],
  }));
}
