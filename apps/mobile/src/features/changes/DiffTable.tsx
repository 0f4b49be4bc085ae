import type { LinePair } from '@avregs/edition/changes';
import { ScrollView, View } from 'react-native';

import { readingType } from '../../theme/readingType';
import { useTextScale } from '../settings/preferences';
import { lineOf } from './diffRows';
import { MarkedText, piecesOf } from './MarkedText';

const NARROWEST_COLUMN = 112;
const TABLE_SCALE = 0.85;

/** Rows are marked inline at any width, so that old and new values stay under one column head. */
export function DiffTable({ pairs, width }: { pairs: LinePair[]; width: number }) {
  const scale = useTextScale();
  const columnsOf = (pair: LinePair) =>
    lineOf(pair)?.cells.reduce((sum, cell) => sum + cell.columns, 0) ?? 1;
  const columnWidth = Math.max(NARROWEST_COLUMN * scale, width / Math.max(...pairs.map(columnsOf)));

  return (
    <ScrollView horizontal focusable>
      <View role="table">
        {pairs.map((pair, row) => {
          const isHead = lineOf(pair)?.shape === 'headRow';
          return (
            <View key={row} role="row" className="flex-row">
              {lineOf(pair)?.cells.map(({ columns }, cell) => (
                <View
                  key={cell}
                  role={isHead ? 'columnheader' : 'cell'}
                  className={`flex-row border border-line p-2 ${isHead ? 'bg-raised' : 'bg-surface'}`}
                  style={{ width: columnWidth * columns }}
                >
                  <MarkedText
                    pieces={piecesOf(pair, cell)}
                    side="both"
                    style={{
                      ...readingType(scale * TABLE_SCALE),
                      fontWeight: isHead ? '600' : '400',
                    }}
                  />
                </View>
              ))}
            </View>
          );
        })}
      </View>
    </ScrollView>
  );
}
