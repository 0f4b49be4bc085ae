import { useMemo } from 'react';
import { Text, View, type TextProps } from 'react-native';

import { usePalette } from '../../../theme/palette';
import { AppIcon } from '../../../ui/AppIcon';
import { shownText } from '../html/shownText';
import { pinnedRoom, pinnedType, trail } from './pinnedText';
import { headingRowsOf, type TableLayout } from './sliceTable';
import { TableRow } from './TableRow';
import type { TopCell } from './topCell';

const ICON_ROOM = 24;

function PinnedText({
  em,
  isMuted,
  style,
  ...rest
}: TextProps & { em: number; isMuted?: boolean }) {
  const { ink, muted } = usePalette();
  const type = { ...pinnedType(em), color: isMuted ? muted : ink };
  // `em` already holds the system's text size.
  return <Text allowFontScaling={false} style={[type, style]} {...rest} />;
}

function ColumnHeadings({ layout }: { layout: TableLayout }) {
  const { columns, em } = layout;
  return (
    columns &&
    headingRowsOf(layout).map((row) => (
      <TableRow
        key={row.start}
        row={row}
        layout={layout}
        columns={columns}
        draw={(passage) => (
          <PinnedText em={em} style={{ fontWeight: '700' }}>
            {shownText(passage)}
          </PinnedText>
        )}
      />
    ))
  );
}

/** What the values at the top of the screen belong to, once their own labels have scrolled away. */
export function PinnedHeadings({ layout, steps, headings }: TopCell) {
  const { table, columns, width, em, indent } = layout;
  const { lineLength, lines } = useMemo(
    () => pinnedRoom(table, !columns, width - ICON_ROOM, em),
    [table, columns, width, em],
  );
  const columnHeadings = useMemo(() => <ColumnHeadings layout={layout} />, [layout]);
  const { lineHeight } = pinnedType(em);
  const namesColumn = !columns && headings.length > 0 && lines > 1;
  const labels = trail(steps, lineLength * (namesColumn ? lines - 1 : lines));
  const labelLines = namesColumn
    ? Math.min(Math.ceil(labels.length / lineLength), lines - 1)
    : lines;
  const headingLines = lines - labelLines;

  return (
    <View
      testID="pinned-headings"
      className="items-center border-b border-grid bg-raised"
      style={{ paddingLeft: indent }}
    >
      <View style={{ width }}>
        <View className="flex-row items-center gap-2" style={{ height: lines * lineHeight + 15 }}>
          <View className="flex-1">
            <PinnedText em={em} numberOfLines={labelLines}>
              {labels}
            </PinnedText>
            {namesColumn && (
              <PinnedText em={em} isMuted numberOfLines={headingLines}>
                {trail(headings, lineLength * headingLines)}
              </PinnedText>
            )}
          </View>
          <AppIcon name="chevron-down" size={16} tone="accent" />
        </View>
        {columnHeadings}
      </View>
    </View>
  );
}
