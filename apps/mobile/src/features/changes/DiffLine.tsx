import type { LinePair } from '@avregs/edition/changes';
import { useMemo } from 'react';
import { View } from 'react-native';

import { readingType } from '../../theme/readingType';
import { useTextScale } from '../settings/preferences';
import { lineOf } from './diffRows';
import { MarkedText, piecesOf, type Side } from './MarkedText';

const INDENT = 10;

/** A paragraph, heading or figure. A bar in the margin marks it as changed. */
export function DiffLine({ pair, sides }: { pair: LinePair; sides: readonly Side[] }) {
  const type = readingType(useTextScale());
  const pieces = useMemo(() => piecesOf(pair, 0), [pair]);
  return (
    <View className="flex-row gap-6">
      {sides.map((side) => {
        const line = side === 'both' ? lineOf(pair) : pair[side];
        const bar = pair.changed && line ? 'border-accentFill' : 'border-transparent';
        return (
          <View key={side} className={`flex-1 flex-row border-l-2 pl-2 ${bar}`}>
            {line && (
              <MarkedText
                pieces={pieces}
                side={side}
                style={{
                  ...type,
                  marginLeft: line.depth * INDENT,
                  fontWeight: line.shape === 'heading' ? '700' : '400',
                }}
              />
            )}
          </View>
        );
      })}
    </View>
  );
}
