import type { Book } from '@avregs/edition/format';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { create } from 'zustand';

import {
  findChange,
  findRecentChange,
  listChanges,
  listPairs,
  markSeen,
  type ListedChange,
} from '../../db/changesRepository';
import { queryCache } from '../../db/queryCache';
import { usePreferences } from '../settings/preferences';

export interface ChangeFilter {
  book?: Book;
  division?: string;
}

/** A diff goes on to the next section of the list, as the user has narrowed that. */
export const useChangeFilter = create<ChangeFilter>(() => ({}));

export const setChangeFilter = (filter: ChangeFilter) => useChangeFilter.setState(filter, true);

export const usePairs = () => useQuery({ queryKey: ['pairs'], queryFn: listPairs }).data;

const CHANGES_KEY = ['changes'];

// Read afresh on each visit, since the order depends on what the user has saved.
export const useChanges = () =>
  useQuery({
    queryKey: CHANGES_KEY,
    queryFn: () => listChanges(usePreferences.getState().activeTrackId),
    gcTime: 0,
  }).data;

/** Null if there is no such record. */
export const useChange = (id: number) =>
  useQuery({
    queryKey: ['change', id],
    queryFn: async () => (await findChange(id)) ?? null,
    gcTime: 0,
  }).data;

export function useMarkSeen(id: number): void {
  useEffect(() => {
    const showSeen = () =>
      queryCache.setQueryData<ListedChange[]>(CHANGES_KEY, (changes) =>
        changes?.map((change) => (change.id === id ? { ...change, seen: 1 } : change)),
      );
    // If the mark cannot be written, the list goes on showing the entry as unseen.
    markSeen(id).then(showSeen, () => undefined);
  }, [id]);
}

export const useRecentChange = (sectionId: string) =>
  useQuery({
    queryKey: ['recentChange', sectionId],
    queryFn: async () => (await findRecentChange(sectionId)) ?? null,
  }).data;
