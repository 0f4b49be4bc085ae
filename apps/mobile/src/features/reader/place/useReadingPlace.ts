import { useEffect, useState } from 'react';
import { createStore } from 'zustand';

import { queryCache } from '../../../db/queryCache';
import { saveReadingPlace } from '../../../db/readingPlaceRepository';
import { RECENTLY_READ_KEY } from '../../library/RecentlyRead';

const SETTLE_MS = 600;

/** Where the top of the screen is. It lives outside React, so that scrolling redraws only the title. */
export function useReadingPlace(sectionId: string, offset: number, path: string) {
  const [place] = useState(() => createStore(() => ({ offset, path })));

  useEffect(() => {
    const save = () =>
      saveReadingPlace(sectionId, place.getState().offset).then(
        () => queryCache.invalidateQueries({ queryKey: RECENTLY_READ_KEY }),
        // On a full disk reading goes on; only the Library's shortcut is out of date.
        () => undefined,
      );
    let timer = setTimeout(save, SETTLE_MS);
    const unsubscribe = place.subscribe(() => {
      clearTimeout(timer);
      timer = setTimeout(save, SETTLE_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
      void save();
    };
  }, [sectionId, place]);

  return place;
}

export type ReadingPlace = ReturnType<typeof useReadingPlace>;
