import type { DiffEntry } from '@avregs/edition/changes';
import { View } from 'react-native';

import { readingType } from '../../theme/readingType';
import { AppText } from '../../ui/AppText';
import { useTextScale } from '../settings/preferences';
import { DiffWording } from './DiffWording';

const CELL_SCALE = 0.9;
const HEADING_SCALE = 0.77;

/** A card that reads without its table: the row's labels, then each changed cell under its heading. */
export function DiffTableRow({ entry: { cells, groups = [], weight } }: { entry: DiffEntry }) {
  const scale = useTextScale();
  const headingType = readingType(scale * HEADING_SCALE);
  const labels = cells.filter(({ isLabel }) => isLabel);
  const values = cells.filter(
    (cell) => !cell.isLabel && (weight === 'none' || cell.weight !== 'none'),
  );
  const draw = (shown: typeof cells) =>
    shown.map((cell, at) => (
      <View key={at}>
        {!!cell.heading && (
          <AppText tone="muted" style={headingType}>
            {cell.heading}
          </AppText>
        )}
        <DiffWording
          cell={cell}
          side="both"
          style={{ ...readingType(scale * CELL_SCALE), fontWeight: cell.isLabel ? '600' : '400' }}
        />
      </View>
    ));

  return (
    <View testID="diff-row" className="overflow-hidden rounded-xl border border-line bg-surface">
      {groups.length + labels.length > 0 && (
        <View className="gap-1 bg-raised px-3 py-2">
          {groups.length > 0 && (
            <AppText tone="muted" style={{ ...headingType, fontWeight: '600' }}>
              {groups.join(' › ')}
            </AppText>
          )}
          {draw(labels)}
        </View>
      )}
      {values.length > 0 && <View className="gap-2 px-3 py-2">{draw(values)}</View>}
    </View>
  );
}
