import { memo, useReducer, type ReactNode } from 'react';
import { View } from 'react-native';

import { readingWidth } from '../../../theme/readingType';
import { columnWithin } from '../../../ui/pageColumn';
import { useOwnWidth } from '../../../ui/useOwnWidth';
import { useTextScale } from '../../settings/preferences';
import type { ReaderPlace } from '../place/readerPlace';
import type { OpenSection } from '../useSection';
import { useMeasure } from './measure';
import { PieceList } from './PieceList';
import { usePieces } from './usePieces';

interface Props {
  section: OpenSection;
  place: ReaderPlace;
  /** The start of the paragraph that a link or citation led to. */
  targetOffset?: number;
}

const Column = memo(function Column({ available, ...props }: Props & { available: number }) {
  const { width, margin } = columnWithin(available, readingWidth(useTextScale()));
  const measure = useMeasure(width);
  const pieces = usePieces(props.section.blocks, measure);
  const [leaps, leap] = useReducer((count) => count + 1, 0);
  if (!pieces) return null;
  return (
    <PieceList
      // The list starts again at its place after a far jump, as it does with new pieces.
      key={leaps}
      {...props}
      pieces={pieces}
      measure={measure}
      margin={margin}
      onOutOfReach={leap}
    />
  );
});

/** The text of a section, as wide as its container allows. `children` lie over it. */
export function SectionText({ children, ...props }: Props & { children: ReactNode }) {
  const { width, ...container } = useOwnWidth();
  return (
    <View {...container} className="flex-1 overflow-hidden">
      {width > 0 && <Column available={width} {...props} />}
      {children}
    </View>
  );
}
