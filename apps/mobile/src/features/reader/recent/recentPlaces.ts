import { BOOK_TRAITS } from '@avregs/edition/format';
import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';

import { queryCache } from '../../../db/queryCache';
import { listRecentPlaces, saveRecentPlace } from '../../../db/recentPlaceRepository';
import type { ReaderPlace } from '../place/readerPlace';
import { whenSettled } from '../place/whenSettled';
import { openingWordsOf } from '../sheets/outline';
import type { OpenSection } from '../useSection';

const queryKey = ['recentPlaces'];

export const useRecentPlaces = () =>
  useQuery({ queryKey, queryFn: listRecentPlaces, gcTime: 0 }).data;

/** Keeps one recent place for this reader, where the user last stood in it. A glossary entry gets none. */
export function useRecordPlace({ id, book, blocks }: OpenSection, place: ReaderPlace) {
  const recordedPath = useRef<string>(undefined);
  useFocusEffect(
    useCallback(() => {
      if (BOOK_TRAITS[book].isAlphabetical) return;
      return whenSettled(place, () => {
        const { path, offset } = place.getState();
        const openingWords = openingWordsOf(blocks.find((block) => block.path === path));
        saveRecentPlace({ id, path, offset, openingWords }, recordedPath.current).then(
          () => queryCache.invalidateQueries({ queryKey }),
          // On a full disk reading goes on; only the list is out of date.
          () => undefined,
        );
        recordedPath.current = path;
      });
    }, [id, book, blocks, place]),
  );
}
