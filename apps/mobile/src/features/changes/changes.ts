import type { Book } from '@avregs/edition/format';
import { useQuery } from '@tanstack/react-query';

import {
  findChange,
  findRecentChange,
  listChanges,
  listPairs,
  type ChangeSummary,
  type EditionPair,
} from '../../db/changesRepository';
import { formatDay } from '../../ui/formatDay';
import { usePreferences } from '../settings/preferences';

export const usePairs = () => useQuery({ queryKey: ['pairs'], queryFn: listPairs }).data;

// Read afresh on each visit, since the order depends on what the user has saved.
export const useChanges = (book: Book) =>
  useQuery({
    queryKey: ['changes', book],
    queryFn: () => listChanges(book, usePreferences.getState().activeTrackId),
    gcTime: 0,
  }).data;

/** Null if there is no such record. */
export const useChange = (id: number) =>
  useQuery({
    queryKey: ['change', id],
    queryFn: async () => (await findChange(id)) ?? null,
    gcTime: 0,
  }).data;

export const useRecentChange = (sectionId: string) =>
  useQuery({
    queryKey: ['recentChange', sectionId],
    queryFn: async () => (await findRecentChange(sectionId)) ?? null,
  }).data;

export function describeDates({ fromDate, toDate }: Pick<EditionPair, 'fromDate' | 'toDate'>) {
  return fromDate === toDate
    ? `Revision of ${formatDay(toDate)}`
    : `${formatDay(fromDate)} to ${formatDay(toDate)}`;
}

export function tagOf({ kind, extent }: ChangeSummary) {
  if (kind === 'added') return { text: 'Added', tone: 'success' } as const;
  if (kind === 'removed') return { text: 'Removed', tone: 'danger' } as const;
  if (extent === 'notes') return { text: 'Source notes only', tone: 'muted' } as const;
  if (extent === 'number') return { text: 'Renumbered', tone: 'muted' } as const;
  return { text: 'Amended', tone: 'accent' } as const;
}
