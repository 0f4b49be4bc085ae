import { findHits, findText } from '@avregs/edition/search';
import { useMemo, useState } from 'react';

/** `fromSearch` marks what the search matched. Once edited, the text is looked for as typed. */
interface Finding {
  text: string;
  fromSearch: boolean;
  /** The current hit is the first that ends after this offset. */
  near: number;
}

export function useFind(plainText: string, query: string | undefined, openedAt: number) {
  const [finding, setFinding] = useState<Finding | undefined>(
    query ? { text: query, fromSearch: true, near: openedAt } : undefined,
  );
  const { text = '', fromSearch = false, near = 0 } = finding ?? {};
  const hits = useMemo(
    () => (text ? (fromSearch ? findHits : findText)(plainText, text) : []),
    [plainText, text, fromSearch],
  );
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
    type: (typed: string, from: number) =>
      setFinding({ text: typed, fromSearch: false, near: from }),
    step(by: 1 | -1) {
      const hit = hits.at((index + by) % hits.length);
      if (hit) setFinding({ text, fromSearch, near: hit.start });
    },
    close: () => setFinding(undefined),
  };
}

export type Find = ReturnType<typeof useFind>;
