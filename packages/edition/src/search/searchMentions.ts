import type { OtherDocument } from '../citations';
import type { Sql } from '../sql';
import { planQuery } from './plan';
import type { SearchOptions } from './results';
import { searchText } from './searchText';
import { tokenize } from './words';

/** The sections that mention a document which the app doesn't hold, in any of its revisions. */
export async function searchMentions(
  sql: Sql,
  { mentions }: OtherDocument,
  options: SearchOptions,
) {
  const exact = mentions.map((mention) => tokenize(mention).join(' '));
  const plan = await planQuery(sql, `"${exact[0]}"`);
  const terms = plan.terms.map((term) => ({ ...term, exact }));
  // Unquoted, the number of AC 61-65 would find § 61.65.
  return searchText(sql, { ...plan, terms, quoted: [], sentence: [] }, options);
}
