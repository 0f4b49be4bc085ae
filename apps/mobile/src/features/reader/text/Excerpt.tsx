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
  onLink?(target: LinkTarget): void;
}

/** A short stretch of text in the page's column, drawn all at once. */
export function Excerpt({ bodyHtml, onLink }: Props) {
  const measure = useMeasure(usePageColumn().width);
  const pieces = useMemo(() => toPieces(readBlocks(bodyHtml), measure), [bodyHtml, measure]);
  const follow = useFollowLink();
  return (
    <TextInteractionContext value={{ marks: [], onLink: onLink ?? follow }}>
      <View>
        {pieces.map((piece, index) => (
          <PieceView key={index} piece={piece} measure={measure} />
        ))}
      </View>
    </TextInteractionContext>
  );
}
