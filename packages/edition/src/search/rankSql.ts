import { PHRASE_CODE, type Book } from '../format';
import type { Sql } from '../sql';
import { holds, passageMatches, phraseMatches } from './matchSql';
import type { Plan } from './plan';
import { inFilter, MAX_RESULTS, type SearchFilter } from './results';
import { PASSAGE_BITS, passageText } from './schema';
import { sentenceStrength, signalsOf } from './signals';
import { WEIGHTS } from './weights';

export interface RankedRow {
  id: string;
  book: Book;
  citation: string;
  heading: string;
  /** 1 when one of the section's own phrases holds the whole query. */
  exact: number;
  /** 1 for a glossary entry found by its name. Its passage is then the first. */
  named: number;
  /** JSON: the `Passage` to show, and the `PhrasePlace` in it that the matching phrase names. */
  passage: string | null;
  place: string | null;
  text: string | null;
}

/** Every matching section of the active editions, as `SELECT columns`, and the tables it needs. */
function candidatesSql(plan: Plan, filter: SearchFilter, columns: string) {
  const [phrases, passages] = [phraseMatches(plan), passageMatches(plan, filter !== 'ALL')];
  // Grouping a union joins the two kinds of match without relying on an automatic index.
  const names = Object.keys({ ...phrases.columns, ...passages.columns });
  const side = (values: Record<string, string>, from: string) =>
    `SELECT row_key, ${names.map((name) => `${values[name] ?? 0} AS ${name}`).join(', ')} FROM ${from}`;
  const required = plan.terms.flatMap((term, i) =>
    term.required ? `AND ${holds('(text_mask | iif(heading_fit, entry_mask, 0))', i)}` : [],
  );
  const steered = JSON.stringify([...plan.intent.divisionIds, ...plan.intent.sectionIds]);
  return {
    tables: `steered AS (SELECT value FROM json_each(?)), ${passages.table}`,
    select: `SELECT ${columns} FROM (
        SELECT row_key, ${names.map((name) => `max(${name}) AS ${name}`).join(', ')} FROM (
          ${side(phrases.columns, phrases.from)}
          UNION ALL ${side(passages.columns, passages.from)}
          UNION ALL ${side({}, 'search_entry_row WHERE section_id IN steered')})
        GROUP BY row_key)
      CROSS JOIN search_entry s USING (row_key)
      WHERE ${inFilter('s', filter)} ${required.join(' ')}`,
    params: [steered, ...passages.params, ...phrases.params],
  };
}

/** Scores, picks and cuts out the passages in one statement, so a phone makes one round trip. */
export function rankSections(sql: Sql, plan: Plan, filter: SearchFilter): Promise<RankedRow[]> {
  const signals = Object.entries(signalsOf(plan)) as [keyof typeof WEIGHTS, string][];
  const score = signals.map(([name, signal]) => `${WEIGHTS[name]} * (${signal})`).join(' + ');
  const { tables, select, params } = candidatesSql(
    plan,
    filter,
    `${score} AS score, s.section_id, row_key, phrase_id, passage_id, phrase_cover > 0.99 AS exact,
     s.book = 'GLOSSARY' AND heading_fit > 0.3 AS named,
     phrase_cover + 0.2 > passage_cover + passage_typed * ${sentenceStrength(plan)}
       AND (heading_fit < 0.5 OR phrase_fit > 0.85) AS by_phrase`,
  );
  const slot = `(phrase_id & ${2 ** PHRASE_CODE.bits - 1}) >> ${PHRASE_CODE.slotShift}`;
  const indexIn = (id: string) => `${id} & ${2 ** PASSAGE_BITS - 1}`;
  // The passage shown is the best within the phrase's own paragraph, or else the best of all.
  return sql.all<RankedRow>(
    `WITH ${tables},
     best AS MATERIALIZED (
       SELECT top.*, b.key, iif(by_phrase, r.phrases -> (${slot}) -> 2, NULL) AS place
       FROM (${select} ORDER BY score DESC, s.section_id LIMIT ${MAX_RESULTS}) top
       CROSS JOIN search_entry_row r USING (row_key) CROSS JOIN body b ON b.hash = r.body_hash),
     near AS MATERIALIZED (
       SELECT id >> ${PASSAGE_BITS} AS key, ${indexIn('id')} AS at, fit FROM passage
       WHERE id >> ${PASSAGE_BITS} IN (SELECT key FROM best WHERE place ->> 2 < place ->> 3)),
     shown AS MATERIALIZED (
       SELECT best.*, b.passages -> iif(place ISNULL, iif(named, 0, ${indexIn('passage_id')}), ifnull((
         SELECT at FROM near WHERE near.key = best.key AND at BETWEEN place ->> 2 AND place ->> 3
         ORDER BY fit DESC, at), place ->> 2)) AS passage
       FROM best CROSS JOIN body b USING (key))
     SELECT s.id, s.book, s.citation, s.heading, exact, named, passage, place,
       ${passageText('b.plain', 'passage')} AS text
     FROM shown CROSS JOIN section s ON s.id = section_id CROSS JOIN body b USING (key)
     ORDER BY score DESC, s.id`,
    params,
  );
}
