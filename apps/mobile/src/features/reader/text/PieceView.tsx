import { memo } from 'react';
import { View } from 'react-native';

import { usePalette } from '../../../theme/palette';
import { BoxFrame } from './BoxFrame';
import type { Measure } from './measure';
import { Paragraph } from './Paragraph';
import type { Piece } from './pieces';
import { TableSliceView } from '../table/TableSliceView';

interface Props {
  piece: Piece;
  measure: Measure;
  /** Marks the paragraph that a link or citation led to. */
  isTarget?: boolean;
}

export const PieceView = memo(function PieceView({ piece, measure, isTarget }: Props) {
  const palette = usePalette();
  const { depth, frame } = piece;
  const continuesGrid =
    piece.type === 'table' && !piece.slice.isFirst && piece.slice.layout.columns;
  const gap = continuesGrid ? 0 : Math.round(measure.em * 0.6);
  const content =
    piece.type === 'table' ? (
      <TableSliceView slice={piece.slice} />
    ) : (
      <Paragraph passage={piece.passage} kind={piece.kind} measure={measure} />
    );

  // A line down the margin for each level above, so that depth can be seen at a glance.
  const rails = Array.from({ length: depth }, (_, level) => (
    <View
      key={level}
      style={{
        position: 'absolute',
        top: 0,
        bottom: 0,
        left: level * measure.step + 2,
        width: 1,
        backgroundColor: palette.line,
      }}
    />
  ));

  return (
    <View
      style={{ paddingLeft: depth * measure.step, paddingTop: frame?.opens === false ? 0 : gap }}
    >
      {isTarget && (
        <View className="absolute -inset-x-2 -bottom-1 top-1 rounded-lg border border-accentFill bg-surface" />
      )}
      {rails}
      {frame ? (
        <BoxFrame frame={frame} gap={gap / 2}>
          <View style={{ paddingLeft: piece.innerDepth * measure.step }}>{content}</View>
        </BoxFrame>
      ) : (
        content
      )}
    </View>
  );
});
