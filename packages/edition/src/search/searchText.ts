import type { Sql } from '../sql';
import { findCandidates } from './candidates';
import { withoutQuotes } from './parseQuery';
import { planQuery, type Plan } from './plan';
import { rankCandidates, type Ranked } from './rank';
import { MAX_RESULTS, type Notice, type SearchOptions } from './results';
import { textResults } from './textResults';

const ALWAYS_LISTED = 5;
/** Below this share of what the first result's passage holds of the query, a match is an accident. */
const LEAST_COVER = 0.6;

function worthListing(ranked: Ranked[]): Ranked[] {
  const least = LEAST_COVER * (ranked[0]?.signals.passage ?? 0);
  return ranked
    .filter(
      ({ signals }, place) =>
        place < ALWAYS_LISTED || signals.anywhere > 0.99 || signals.passage >= least,
    )
    .slice(0, MAX_RESULTS);
}

/** Ranks the sections by the planned words. Quoted phrases that are not found become words too. */
export async function searchText(sql: Sql, asked: Plan, options: SearchOptions) {
  let plan = asked;
  let candidates = await findCandidates(sql, plan, options);
  const missing = candidates.length === 0 ? plan.quoted : [];
  if (missing.length > 0) {
    plan = await planQuery(sql, withoutQuotes(plan.typed));
    candidates = await findCandidates(sql, plan, options);
  }
  const ranked = worthListing(rankCandidates(plan, candidates));
  return {
    ...(await textResults(sql, ranked, plan, options)),
    notices: missing.map((phrase): Notice => ({ kind: 'phraseNotFound', phrase })),
    isExact: ranked[0]?.isExact ?? false,
  };
}
