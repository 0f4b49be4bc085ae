import type { GridCell } from '@avregs/edition/markup';
import { Text, View } from 'react-native';

import { RichText } from '../html/RichText';
import { useTextStyles } from '../html/textStyles';
import { cardOf, type CardField } from './cardFields';
import { trail } from './pinnedText';
import { isCarried, type TableRecord } from './records';
import type { TableLayout } from './sliceTable';

const LONGEST_BOLD_LABEL = 120;
const GROUP_LENGTH = 75;

/** A narrow column's line breaks and weight mean nothing on a card. */
function Headings({ cells, isUpper }: { cells: GridCell[]; isUpper?: boolean }) {
  return cells.map((cell) => {
    const html = cell.html.replaceAll('<br>', ' ').replace(/<\/?b>/g, '');
    const passage = { ...cell, html: isUpper ? `<b>${html}</b>` : html };
    return <RichText key={cell.start} repeated passage={passage} kind="quiet" />;
  });
}

function FieldValue({ field: { cell, pairs, isCarried } }: { field: CardField }) {
  const { quiet } = useTextStyles();
  if (pairs) {
    return pairs.map(([key, meaning], index) => (
      <View
        key={key.start}
        className={`flex-row flex-wrap gap-x-3 border-line py-1.5 ${index > 0 ? 'border-t' : 'border-t-0'}`}
      >
        <RichText passage={key} kind="headerCell" repeated={isCarried} />
        <RichText passage={meaning} kind="cell" repeated={isCarried} />
      </View>
    ));
  }
  if (cell) return <RichText passage={cell} kind="cell" repeated={isCarried} />;
  return (
    <Text style={quiet} aria-label="Blank">
      —
    </Text>
  );
}

function Field({ field }: { field: CardField }) {
  const { over, headings, cell, isShort, standsApart } = field;
  if (headings.length === 0) {
    return (
      <View className={`px-3 pb-2 ${standsApart ? '-mt-1' : 'pt-2'}`}>
        <FieldValue field={field} />
      </View>
    );
  }
  return (
    <View className={`gap-1 border-t px-3 py-2 ${standsApart ? 'border-grid' : 'border-line'}`}>
      <Headings cells={over} isUpper />
      <View className={isShort || !cell ? 'flex-row items-start justify-between gap-3' : ''}>
        <View className="shrink flex-row flex-wrap gap-x-3">
          <Headings cells={headings} />
        </View>
        <View>
          <FieldValue field={field} />
        </View>
      </View>
    </View>
  );
}

/** A row of a table too wide for the screen: its labels, then each heading with its value. */
export function TableCard({ record, layout }: { record: TableRecord; layout: TableLayout }) {
  const { quiet } = useTextStyles();
  const [row] = record;
  const { groups } = row;
  const { labels, fields } = cardOf(record, layout);
  return (
    <View testID="table-card" className="overflow-hidden rounded-xl border border-grid bg-surface">
      {groups.length + labels.length > 0 && (
        <View className="gap-1 bg-raised px-3 py-2">
          {groups.length > 0 && (
            <Text style={quiet}>{trail(groups, groups.length * GROUP_LENGTH)}</Text>
          )}
          {labels.map(({ cell, headings }) => (
            <View key={cell.column}>
              <Headings cells={headings} />
              <RichText
                passage={cell}
                kind={cell.text.length > LONGEST_BOLD_LABEL ? 'cell' : 'headerCell'}
                repeated={isCarried(cell, row)}
              />
            </View>
          ))}
        </View>
      )}
      {fields.map((field, index) => (
        <Field key={index} field={field} />
      ))}
    </View>
  );
}
