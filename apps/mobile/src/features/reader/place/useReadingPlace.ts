import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useId } from 'react';

import { queryCache } from '../../../db/queryCache';
import { findReadingOffset, saveReadingPlace } from '../../../db/readingPlaceRepository';
import { RECENTLY_READ_KEY } from '../../library/RecentlyRead';
import type { ReaderPlace } from './readerPlace';
import { whenSettled } from './whenSettled';

/**
 * Stores where the user is in a section, and returns where they had left off, which stands until
 * they read on. Only the reader in front stores anything, since a link can open a section twice.
 */
export function useReadingPlace(sectionId: string, place: ReaderPlace): number {
  const { data: leftOffAt } = useQuery({
    queryKey: ['leftOffAt', sectionId, useId()],
    queryFn: () => findReadingOffset(sectionId),
    gcTime: 0,
  });

  useFocusEffect(
    useCallback(() => {
      if (leftOffAt === undefined) return;
      return whenSettled(place, () => {
        const { offset, hasReadOn } = place.getState();
        saveReadingPlace(sectionId, hasReadOn ? offset : leftOffAt || offset).then(
          () => queryCache.invalidateQueries({ queryKey: RECENTLY_READ_KEY }),
          // On a full disk reading goes on; only the Library's shortcut is out of date.
          () => undefined,
        );
      });
    }, [sectionId, place, leftOffAt]),
  );

  return leftOffAt ?? 0;
}
