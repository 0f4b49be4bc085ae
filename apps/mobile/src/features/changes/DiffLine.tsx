import type { DiffEntry } from '@avregs/edition/changes';
import { View } from 'react-native';

import { readingType } from '../../theme/readingType';
import { useTextScale } from '../settings/preferences';
import { DiffWording } from './DiffWording';
import type { Side } from './MarkedText';

const INDENT = 10;

/** A paragraph, heading, caption or figure. */
export function DiffLine({ entry, sides }: { entry: DiffEntry; sides: readonly Side[] }) {
  const type = readingType(useTextScale());
  const [cell] = entry.cells;
  const isText = entry.shape === 'text';
  return (
    <View className="flex-row gap-6">
      {sides.map((side) => (
        <View
          key={side}
          className="flex-1"
          style={{ paddingLeft: isText ? entry.depth * INDENT : 0 }}
        >
          {cell && (side === 'both' || cell[side]) && (
            <DiffWording
              cell={cell}
              side={side}
              style={{ ...type, fontWeight: isText ? '400' : '700' }}
            />
          )}
        </View>
      ))}
    </View>
  );
}
