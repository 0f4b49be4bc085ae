import { BOOK_TRAITS } from '@avregs/edition/format';
import type { Loss, Setback } from '@avregs/edition/repair';
import type { KeptTable } from '@avregs/edition/schema';

import { formatDay } from '../../ui/formatDay';

const NOUNS: Record<KeptTable, [one: string, many: string]> = {
  bookmark: ['bookmark', 'bookmarks'],
  highlight: ['highlight', 'highlights'],
  study_progress: ['studied mark', 'studied marks'],
  reading_place: ['reading place', 'reading places'],
  recent_place: ['recent place', 'recent places'],
  recent_search: ['recent search', 'recent searches'],
  edition_pair: ['update in What changed', 'updates in What changed'],
  change_record: ['entry of What changed', 'entries of What changed'],
  absent_section: ['name of a removed section', 'names of removed sections'],
  edition_outline: ['record of section numbers', 'records of section numbers'],
};

export function describeLoss({ table, rows }: Loss): string {
  const [one, many] = NOUNS[table];
  if (rows === undefined) return `Some ${many} may be missing.`;
  return `${rows} ${rows === 1 ? one : many} could not be saved.`;
}

export function describeSetback({ book, fromDate, toDate }: Setback): string {
  const now = `${BOOK_TRAITS[book].name}: you now have the edition of ${formatDay(toDate)}`;
  if (fromDate === undefined) return `${now}, which may be older than the one you had.`;
  const had = fromDate === toDate ? 'a later revision of it' : `that of ${formatDay(fromDate)}`;
  return `${now}. You had ${had}, which the next update brings back.`;
}
