import type { LinkTarget } from '@avregs/edition/markup';
import type { TextRange } from '@avregs/edition/search';
import { useDeferredValue, useMemo, useState } from 'react';

import { useRouteState } from '../../navigation/panes';
import type { HighlightSubject } from '../saved/HighlightSheet';
import { useSectionHighlights } from '../saved/useSectionHighlights';
import { opensInSheet } from './sheets/citedTexts';
import type { Mark } from './html/paint';
import type { TextInteraction } from './html/textInteraction';
import { afterWordPress, type Selection } from './selection/selection';
import { useFollowLink } from './useFollowLink';
import type { OpenSection } from './useSection';

export type Overlay =
  | { kind: 'cited'; target: LinkTarget }
  | { kind: 'highlight'; subject: HighlightSubject }
  | { kind: 'outline' | 'display' | 'places' };

/** What is painted on a section, what is selected in it, and which sheet a touch has opened. */
export function useTextInteraction(section: OpenSection, found: TextRange[], chosen?: TextRange) {
  // One letter has hundreds of hits on a screen, and typing must not wait for them to be painted.
  const hits = useDeferredValue(found);
  const current = useDeferredValue(chosen);
  const [selection, setSelection] = useRouteState<Selection | undefined>(
    'selection',
    () => undefined,
  );
  const [overlay, setOverlay] = useState<Overlay>();
  const highlights = useSectionHighlights(section.id);
  const follow = useFollowLink();
  const { id, plainText } = section;

  const interaction = useMemo<TextInteraction>(() => {
    const marks: Mark[] = [
      ...highlights.map(({ id, start, end, color }) => ({
        start,
        end,
        paint: color,
        highlightId: id,
      })),
      ...hits.map((hit): Mark => ({ ...hit, paint: hit === current ? 'currentHit' : 'hit' })),
    ];
    if (selection) marks.push({ ...selection, paint: 'selection' });
    return {
      marks,
      onLink: (target) =>
        opensInSheet(target, id) ? setOverlay({ kind: 'cited', target }) : follow(target),
      onHighlight: (highlightId) => setOverlay({ kind: 'highlight', subject: { highlightId } }),
      onSelect: ({ start, end }) =>
        plainText.slice(start, end).trim() && setSelection({ start, end }),
      onWord: selection && ((offset) => setSelection(afterWordPress(plainText, selection, offset))),
    };
  }, [highlights, hits, current, selection, setSelection, id, plainText, follow]);

  return {
    interaction,
    selection,
    endSelection: () => setSelection(undefined),
    overlay,
    setOverlay,
  };
}
