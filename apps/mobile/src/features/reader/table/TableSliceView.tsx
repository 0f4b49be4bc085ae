import { filledCells, type GridRow, type HtmlSpan } from '@avregs/edition/markup';
import { View } from 'react-native';

import { RichText } from '../html/RichText';
import { Selectable } from '../html/Selectable';
import type { Columns } from './columnWidths';
import { headsRows, isCarried, rangeOf } from './records';
import type { TableSlice } from './sliceTable';
import { TableCard } from './TableCard';
import { TableRow } from './TableRow';

const KINDS = {
  roomy: { heading: 'headerCell', value: 'cell' },
  dense: { heading: 'denseHeaderCell', value: 'denseCell' },
} as const;

/** A group's own row goes across the table, or its blank cells would pass for missing values. */
function asBand(row: GridRow): GridRow {
  const last = filledCells(row).at(-1);
  if (!last) return row;
  const band = { ...last, isHeader: true };
  const columns = row.columns.map((cell, at) =>
    at >= last.column ? band : cell && { ...cell, isHeader: true },
  );
  return { ...row, columns };
}

function GridSlice({ slice, columns }: { slice: TableSlice; columns: Columns }) {
  const { layout, records, isFirst, isLast } = slice;
  const kinds = KINDS[columns.isDense ? 'dense' : 'roomy'];
  const draw = (passage: HtmlSpan, isHeading: boolean) => (
    <RichText passage={passage} kind={isHeading ? kinds.heading : kinds.value} />
  );
  const shared = { layout, columns, draw };
  return (
    <View className={`border-grid ${isLast ? 'border-b' : 'border-b-0'}`}>
      {isFirst &&
        layout.head.map((row) => (
          <Selectable key={row.start} range={row}>
            <TableRow row={row} {...shared} />
          </Selectable>
        ))}
      {records.map((record, place) => (
        <Selectable key={place} range={rangeOf(record)}>
          {record.map((labelled, index) => {
            const { row, labels } = labelled;
            const drawn = headsRows(labelled, layout.table) ? asBand(row) : row;
            const continues = labels[0] && isCarried(labels[0].cell, labelled);
            const carriedColumns = continues ? filledCells(row)[0]?.column : 0;
            return <TableRow key={index} row={drawn} carriedColumns={carriedColumns} {...shared} />;
          })}
        </Selectable>
      ))}
    </View>
  );
}

function CardSlice({ slice: { layout, records, isFirst } }: { slice: TableSlice }) {
  const { titles, headRowCount } = layout.table;
  return (
    <View className="gap-2">
      {isFirst &&
        titles.map((title) => <RichText key={title.start} passage={title} kind="headerCell" />)}
      {records.map((record, index) => {
        const [{ row }] = record;
        const showsHeadings =
          isFirst && index === records.length - 1 && headRowCount > titles.length;
        const isCard = showsHeadings || record.some(({ values }) => values.length > 0);
        return (
          <Selectable key={index} range={rangeOf(record)}>
            {isCard ? (
              <TableCard record={record} layout={layout} />
            ) : (
              filledCells(row).map((cell) => (
                <RichText
                  key={cell.column}
                  passage={cell}
                  kind={headsRows(record[0], layout.table) ? 'headerCell' : 'cell'}
                />
              ))
            )}
          </Selectable>
        );
      })}
    </View>
  );
}

export function TableSliceView({ slice }: { slice: TableSlice }) {
  const { columns } = slice.layout;
  return columns ? <GridSlice slice={slice} columns={columns} /> : <CardSlice slice={slice} />;
}
