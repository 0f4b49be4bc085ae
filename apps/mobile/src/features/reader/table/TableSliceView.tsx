import { useContext, useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '../../../ui/AppText';
import { TextInteractionContext } from '../html/textInteraction';
import { sum } from './columnWidths';
import type { TableSlice } from './sliceTable';
import { TableRow } from './TableRow';

/** How far to scroll for the column that holds `offset` to show, with a little of its neighbour. */
function leftEdgeOf({ rows, widths }: TableSlice, offset = -1): number {
  const cell = rows
    .flatMap((row) => row.columns)
    .find((cell) => cell && cell.start <= offset && offset < cell.start + cell.text.length);
  const before = sum(widths.slice(0, cell?.column ?? 0));
  return Math.max(0, before - 64);
}

function Sideways({ slice }: { slice: TableSlice }) {
  const scroller = useRef<ScrollView>(null);
  const { marks } = useContext(TextInteractionContext);
  const x = leftEdgeOf(slice, marks.find((mark) => mark.paint === 'currentHit')?.start);
  const reveal = () => scroller.current?.scrollTo({ x, animated: false });
  // The list reuses this view for other slices, which must not inherit its position.
  useEffect(reveal, [x, slice]);

  return (
    <View className="pt-1">
      <AppText kind="small" tone="muted" className="pb-1">
        {slice.isFirst ? 'Scroll sideways for more →' : 'Table continued →'}
      </AppText>
      <ScrollView
        ref={scroller}
        horizontal
        persistentScrollbar
        tabIndex={0}
        onContentSizeChange={reveal}
      >
        <View className="border-b border-grid">
          {[...slice.repeatedHead, ...slice.rows].map((row, index) => (
            <TableRow key={index} row={row} widths={slice.widths} />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

export function TableSliceView({ slice, isLast }: { slice: TableSlice; isLast: boolean }) {
  if (slice.scrolls) return <Sideways slice={slice} />;
  return (
    <View className={`border-grid ${isLast ? 'border-b' : 'border-b-0'}`}>
      {slice.rows.map((row, index) => (
        <TableRow key={index} row={row} widths={slice.widths} />
      ))}
    </View>
  );
}
