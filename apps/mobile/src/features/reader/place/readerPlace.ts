import { leadInsOf, owningPaths, type BodyBlock } from '@avregs/edition/markup';
import type { TextRange } from '@avregs/edition/search';
import { createStore } from 'zustand';

import type { TableLayout } from '../table/sliceTable';
import type { TopCell } from '../table/topCell';
import { indexAt } from './offsets';

/** A place in `plainText` to bring on screen. */
export interface Goal {
  offset: number;
  /** Whether to move as little as possible, rather than put it at the top. */
  gently?: boolean;
  /** How far below the top of the list its line belongs, to return to the very spot. */
  y?: number;
}

interface PlaceState {
  /** Where the reader stands: at the goal, or once the user has scrolled, at the top line. */
  offset: number;
  /** The paragraph there. */
  path: string;
  /** Held on screen until the user scrolls. */
  goal?: Goal;
  /** How a list that is drawn anew gets back here. Unset at the very top. */
  wayBack?: Goal;
  /** The text on screen, from its top line. Unset until it is drawn. */
  shown?: TextRange;
  /** The table under the list's top edge. `bottom` is how far down it ends, once that is near. */
  passingTable?: { top: TopCell; bottom: number };
  /** How much of the list each table's pinned headings cover, once they have been drawn. */
  pinnedHeights: Map<TableLayout, number>;
  /** Whether the user has gone on from where the section opened. */
  hasReadOn: boolean;
}

/**
 * The one handle for going somewhere in a section and for asking where the reader is. It lives
 * outside React, so that scrolling redraws only what subscribes to it.
 */
export function createReaderPlace(blocks: BodyBlock[], opening?: Goal) {
  const paths = owningPaths(blocks);
  const leadIns = leadInsOf(blocks);
  const pathAt = (offset: number) => paths[indexAt(blocks, offset)] ?? '';
  const aimedAt = (goal: Goal) => ({
    offset: goal.offset,
    path: pathAt(goal.offset),
    goal,
    wayBack: goal,
  });
  const store = createStore<PlaceState>(() => ({
    ...(opening ? aimedAt(opening) : { offset: 0, path: '' }),
    pinnedHeights: new Map(),
    hasReadOn: false,
  }));

  return {
    ...store,
    pathAt,
    leadInsAt: (offset: number) => leadIns[indexAt(blocks, offset)] ?? [],
    /** Puts the paragraph or table row that holds `offset` at the top; in a tall one, its line. */
    goTo: (offset: number) => store.setState({ ...aimedAt({ offset }), hasReadOn: true }),
    /** Brings `offset` into the upper half of the screen, and leaves the page still if it is there. */
    reveal: (offset: number) => store.setState(aimedAt({ offset, gently: true })),
  };
}

export type ReaderPlace = ReturnType<typeof createReaderPlace>;
