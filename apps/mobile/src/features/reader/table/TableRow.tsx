import type { GridRow } from '@avregs/edition/markup';
import { View } from 'react-native';

import { usePalette } from '../../../theme/palette';
import { RichText } from '../html/RichText';
import { Selectable } from '../html/Selectable';
import { useTextStyles } from '../html/textStyles';
import { CELL_PADDING, sum } from './columnWidths';

/**
 * Every row draws every column at the same width, so no cell can drift from under its heading. A
 * cell that spans rows has its text in the first, and no rule above it in the others.
 */
export function TableRow({ row, widths }: { row: GridRow; widths: number[] }) {
  const palette = usePalette();
  const em = useTextStyles().cell.fontSize;

  // Blank cells at the start of a row mean "as above", so no rule parts them from it.
  const leadingBlanks =
    row.group === 'tbody' && row.columns[0]?.row
      ? row.columns.findIndex((cell) => !!cell?.html)
      : 0;

  const slots = widths.map((ownWidth, column) => {
    const cell = row.columns[column];
    if (cell && cell === row.columns[column - 1]) return null;
    const covered = widths.filter((_, index) => cell && row.columns[index] === cell);
    const startsAbove = !!cell && cell.start < row.start;
    return (
      <View
        key={column}
        style={{
          width: cell ? sum(covered) : ownWidth,
          padding: CELL_PADDING,
          paddingLeft: CELL_PADDING + (cell?.indent ?? 0) * em,
          backgroundColor: cell?.isHeader ? palette.raised : palette.surface,
          borderColor: palette.grid,
          borderLeftWidth: column === 0 ? 1 : 0,
          borderRightWidth: 1,
          borderTopWidth: startsAbove || column < leadingBlanks ? 0 : 1,
        }}
      >
        {cell && !startsAbove && cell.html !== '' && (
          <RichText passage={cell} kind={cell.isHeader ? 'headerCell' : 'cell'} />
        )}
      </View>
    );
  });

  return (
    <Selectable range={row} direction="row">
      {slots}
    </Selectable>
  );
}
