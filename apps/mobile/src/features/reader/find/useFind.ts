import { findHits, findText } from '@avregs/edition/search';
import { useMemo } from 'react';

import { useRouteState } from '../../../navigation/panes';

/** `fromSearch` holds until the text is edited. */
interface Finding {
  text: string;
  fromSearch: boolean;
  /** The current hit is the first that ends after this offset. */
  near: number;
}

/** A search's `query` is what is marked, and `typed` is what the user wrote for it. */
export function useFind(
  plainText: string,
  query: string | undefined,
  openedAt: number,
  typed = query,
) {
  const [finding, setFinding] = useRouteState<Finding | undefined>('finding', () =>
    typed ? { text: typed, fromSearch: true, near: openedAt } : undefined,
  );
  const { text = '', fromSearch = false, near = 0 } = finding ?? {};
  const searched = text.trim() === typed?.trim() ? query : undefined;
  const hits = useMemo(() => {
    if (searched) return findHits(plainText, searched);
    const asTyped = findText(plainText, text);
    // Words that never stand together are marked one by one, as a search marks them.
    return asTyped.length === 0 && /\S\s+\S/.test(text) ? findHits(plainText, text) : asTyped;
  }, [plainText, text, searched]);
  const index = Math.max(
    0,
    hits.findIndex((hit) => hit.end > near),
  );

  return {
    // A citation, or a match on index terms alone, has nothing to step through.
    isOpen: !!finding && (!fromSearch || hits.length > 0),
    text,
    fromSearch,
    hits,
    index,
    current: hits[index],
    type: (edited: string, from: number) =>
      setFinding({ text: edited, fromSearch: false, near: from }),
    step(by: 1 | -1) {
      const hit = hits.at((index + by) % hits.length);
      if (hit) setFinding({ text, fromSearch, near: hit.start });
    },
    close: () => setFinding(undefined),
  };
}

export type Find = ReturnType<typeof useFind>;
