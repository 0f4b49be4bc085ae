import type { Sql } from '../sql';
import { findCandidates } from './candidates';
import { withoutQuotes } from './parseQuery';
import { planQuery, type Plan } from './plan';
import { rankCandidates } from './rank';
import { MAX_RESULTS, type Notice, type SearchOptions } from './results';
import { textResults } from './textResults';

/** Ranks the sections by the planned words. Quoted phrases that are not found become words too. */
export async function searchText(sql: Sql, asked: Plan, options: SearchOptions) {
  let plan = asked;
  let candidates = await findCandidates(sql, plan, options);
  const missing = candidates.length === 0 ? plan.quoted : [];
  if (missing.length > 0) {
    plan = await planQuery(sql, withoutQuotes(plan.typed));
    candidates = await findCandidates(sql, plan, options);
  }
  const ranked = rankCandidates(plan, candidates).slice(0, MAX_RESULTS);
  return {
    ...(await textResults(sql, ranked, plan, options)),
    notices: missing.map((phrase): Notice => ({ kind: 'phraseNotFound', phrase })),
    /** One of the first section's own phrases holds the whole query. */
    isExact: ranked[0]?.isExact ?? false,
  };
}
