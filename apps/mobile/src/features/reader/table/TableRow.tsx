import type { GridCell, GridRow, HtmlSpan } from '@avregs/edition/markup';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePalette } from '../../../theme/palette';
import { cellPadding, sum, type Columns } from './columnWidths';
import { pairedLines } from './pairedLines';
import type { TableLayout } from './sliceTable';

interface Props {
  row: GridRow;
  layout: TableLayout;
  columns: Columns;
  /** The blanks before this column mean "as above", so no rule parts them from it. */
  carriedColumns?: number;
  draw(passage: HtmlSpan, isHeading: boolean): ReactNode;
}

/**
 * Every row draws every column at the same width, so no cell can drift from under its heading. A
 * cell that spans rows has its text in the first, and no rule above it in the others.
 */
export function TableRow({ row, layout, columns, carriedColumns = 0, draw }: Props) {
  const palette = usePalette();
  const { usedColumns, firstValueColumn } = layout.table;
  const padding = cellPadding(columns.isDense);
  const isHead = layout.head.includes(row);
  const isOwn = (cell?: GridCell): cell is GridCell => !!cell?.html && cell.start >= row.start;

  function slot(column: number, passage?: HtmlSpan) {
    const cell = row.columns[column];
    const isHeading = !!cell?.isHeader || isHead;
    const covers = (at: number) => (cell ? row.columns[at] === cell : at === column);
    const startsAbove = column < carriedColumns || (!!cell && cell.start < row.start);
    return (
      <View
        key={column}
        style={{
          width: sum(columns.widths.filter((_, at) => covers(at))),
          padding,
          paddingLeft: padding + (cell?.indent ?? 0) * layout.em * 0.8,
          backgroundColor: isHeading ? palette.raised : palette.surface,
          borderColor: palette.grid,
          borderLeftWidth: column === usedColumns[0] ? 1 : 0,
          borderRightWidth: 1,
          borderTopWidth: startsAbove ? 0 : 1,
        }}
      >
        {passage && draw(passage, isHeading)}
      </View>
    );
  }

  const starts = usedColumns.filter((column, index) => {
    const cell = row.columns[column];
    return !cell || cell !== row.columns[usedColumns[index - 1] ?? -1];
  });
  const slots: ReactNode[] = [];
  for (let index = 0; index < starts.length; index += 1) {
    const [column = 0, next = -1] = starts.slice(index, index + 2);
    const [cell, neighbour] = [row.columns[column], row.columns[next]];
    const pairs =
      !isHead &&
      isOwn(cell) &&
      isOwn(neighbour) &&
      pairedLines(cell, neighbour, column < firstValueColumn);
    if (!pairs) {
      slots.push(slot(column, isOwn(cell) ? cell : undefined));
      continue;
    }
    index += 1;
    slots.push(
      <View key={column}>
        {pairs.map(([key, meaning]) => (
          <View key={key.start} className="grow flex-row">
            {slot(column, key)}
            {slot(next, meaning)}
          </View>
        ))}
      </View>,
    );
  }
  return <View className="flex-row">{slots}</View>;
}
