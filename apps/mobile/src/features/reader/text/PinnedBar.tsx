import { Pressable } from 'react-native';
import { useStore } from 'zustand';

import type { ReaderPlace } from '../place/readerPlace';
import { PinnedHeadings } from '../table/PinnedHeadings';
import type { TopCell } from '../table/topCell';

/** Lies over the top of the list while a table passes under it, and leaves with the table's end. */
export function PinnedBar({ place, onPress }: { place: ReaderPlace; onPress(top: TopCell): void }) {
  const passing = useStore(place, (state) => state.passingTable);
  const heights = useStore(place, (state) => state.pinnedHeights);
  if (!passing) return null;

  const { top, bottom } = passing;
  const { table, width, em } = top.layout;
  const height = heights.get(top.layout) ?? 0;
  return (
    <Pressable
      // Each layout is measured, also where it is as tall as the one before.
      key={[table.rows[0]?.row.start, width, em].join()}
      role="button"
      aria-label="Show this row with its headings"
      onPress={() => onPress(top)}
      onLayout={({ nativeEvent: { layout } }) =>
        place.setState({ pinnedHeights: new Map(heights).set(top.layout, layout.height) })
      }
      className="absolute inset-x-0 top-0 active:opacity-80"
      style={{ transform: [{ translateY: Math.min(0, bottom - height) }] }}
    >
      <PinnedHeadings {...top} />
    </Pressable>
  );
}
