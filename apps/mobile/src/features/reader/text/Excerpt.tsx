import { readBlocks, type LinkTarget } from '@avregs/edition/markup';
import { useMemo } from 'react';
import { View } from 'react-native';

import { usePageColumn } from '../../../ui/pageColumn';
import { TextInteractionContext } from '../html/textInteraction';
import { useMeasure } from './measure';
import { toPieces } from './pieces';
import { PieceView } from './PieceView';
import { useFollowLink } from '../useFollowLink';

interface Props {
  bodyHtml: string;
  /** The paragraph that the rest leads to. */
  markedPath?: string;
  onMarkedTop?(y: number): void;
  onLink?(target: LinkTarget): void;
}

/** A short stretch of text in the page's column, drawn all at once. */
export function Excerpt({ bodyHtml, markedPath, onMarkedTop, onLink }: Props) {
  const measure = useMeasure(usePageColumn().width);
  const blocks = useMemo(() => readBlocks(bodyHtml), [bodyHtml]);
  // Nothing here pins a grid's headings, and cards carry their own.
  const pieces = useMemo(
    () => toPieces(blocks, { ...measure, onlyCards: true }),
    [blocks, measure],
  );
  const marked = markedPath ? blocks.find(({ path }) => path === markedPath) : undefined;
  const follow = useFollowLink();
  return (
    <TextInteractionContext value={{ marks: [], onLink: onLink ?? follow }}>
      <View>
        {pieces.map((piece, index) =>
          piece.start === marked?.start ? (
            <View key={index} onLayout={({ nativeEvent }) => onMarkedTop?.(nativeEvent.layout.y)}>
              <PieceView piece={piece} measure={measure} isTarget />
            </View>
          ) : (
            <PieceView key={index} piece={piece} measure={measure} />
          ),
        )}
      </View>
    </TextInteractionContext>
  );
}
