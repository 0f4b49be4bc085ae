import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePalette, type ColorRole } from '../../../theme/palette';
import { AppText } from '../../../ui/AppText';
import { BOX_PADDING } from './measure';
import type { Frame, Piece } from './pieces';

const LOOKS: Record<Frame, { edge: ColorRole; fill: ColorRole }> = {
  note: { edge: 'info', fill: 'infoSoft' },
  example: { edge: 'success', fill: 'successSoft' },
  phraseology: { edge: 'accentFill', fill: 'accentSoft' },
  reference: { edge: 'grid', fill: 'raised' },
  caution: { edge: 'danger', fill: 'dangerSoft' },
  pending: { edge: 'warning', fill: 'warningSoft' },
  extract: { edge: 'grid', fill: 'surface' },
  footnote: { edge: 'line', fill: 'surface' },
};

const RADIUS = 10;

interface Props {
  frame: NonNullable<Piece['frame']>;
  /** Space above the content when the box goes on from the piece before. */
  gap: number;
  children: ReactNode;
}

/** One piece's share of a box that may run over several. */
export function BoxFrame({ frame: { kind, opens, closes }, gap, children }: Props) {
  const palette = usePalette();
  return (
    <View
      style={{
        backgroundColor: palette[LOOKS[kind].fill],
        borderLeftColor: palette[LOOKS[kind].edge],
        borderLeftWidth: 3,
        borderTopRightRadius: opens ? RADIUS : 0,
        borderBottomRightRadius: closes ? RADIUS : 0,
        paddingHorizontal: BOX_PADDING,
        paddingTop: opens ? 10 : gap,
        paddingBottom: closes ? 10 : 0,
      }}
    >
      {kind === 'pending' && opens && (
        <AppText kind="overline" tone="warning" className="pb-1">
          Pending amendment
        </AppText>
      )}
      {children}
    </View>
  );
}
