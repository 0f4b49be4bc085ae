import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';

import { KEYBOARD_DISMISS_MODE } from '../../../device/keyboardDismissMode';
import { ChangeBar } from '../../changes/ChangeBar';
import { markWithin, useChangeMarks } from '../../changes/useChangeMarks';
import { MeasuredRow } from '../place/MeasuredRow';
import { indexAt } from '../place/offsets';
import type { ReaderPlace } from '../place/readerPlace';
import { steerList } from '../place/steerList';
import { useScrollShift } from '../place/useScrollShift';
import type { OpenSection } from '../useSection';
import type { Measure } from './measure';
import type { Piece } from './pieces';
import { PieceView } from './PieceView';
import { SectionFoot } from './SectionFoot';
import { SectionHead } from './SectionHead';
import { useGrowingReach } from './useGrowingReach';

interface Props {
  section: OpenSection;
  pieces: Piece[];
  measure: Measure;
  margin: number;
  place: ReaderPlace;
  targetOffset?: number;
  onOutOfReach(): void;
}

type Row = Piece | 'head' | 'foot';

/** Opens at `place` and keeps in step with it. Its pieces must not change while it is mounted. */
export function PieceList(props: Props) {
  const { section, pieces, measure, margin, place, targetOffset, onOutOfReach } = props;
  const list = useRef<FlashListRef<Row>>(null);
  const rows = useMemo<Row[]>(() => ['head', ...pieces, 'foot'], [pieces]);
  const [opening] = useState(place.getState().wayBack);
  const openingPiece = indexAt(pieces, opening?.offset ?? 0);
  const openingRow = openingPiece > 0 ? openingPiece + 1 : 0;

  const { maxHeight, drawDistance } = useGrowingReach(!!opening);
  const { shift, listProps, scrollProps } = useScrollShift(list);
  const [isDrawn, setIsDrawn] = useState(openingRow === 0);
  const [isInView, setIsInView] = useState(!opening?.offset);
  const [steering] = useState(() =>
    steerList({
      list,
      rows: pieces,
      place,
      shift,
      onOutOfReach,
      onInView: () => setIsInView(true),
    }),
  );
  useLayoutEffect(() => steering.start(), [steering]);

  const changeMarks = useChangeMarks(section);
  const renderRow = useCallback(
    ({ item }: { item: Row }) => {
      if (item === 'head') return <SectionHead section={section} />;
      if (item === 'foot') return <SectionFoot section={section} />;
      const mark = markWithin(changeMarks, item);
      return (
        <MeasuredRow row={item} drawnRows={steering.drawnRows}>
          <PieceView piece={item} measure={measure} isTarget={item.start === targetOffset} />
          {mark && <ChangeBar stub={mark === 'follows removal'} />}
        </MeasuredRow>
      );
    },
    [section, measure, targetOffset, steering, changeMarks],
  );

  // As it opens, FlashList re-estimates the rows above from drawn ones of their type, and moves the
  // opening row but not those below, which leaves a gap or an overlap. So they get a type apart.
  const typeOf = (row: Row, index: number) =>
    typeof row === 'string' ? row : `${row.type} ${index < openingRow ? 'above' : 'below'}`;

  return (
    <FlashList
      {...listProps}
      ref={list}
      testID="section-text"
      data={rows}
      renderItem={renderRow}
      keyExtractor={keyOf}
      getItemType={typeOf}
      drawDistance={drawDistance}
      // While this is set, FlashList keeps scrolling back to the top of that row.
      initialScrollIndex={isDrawn ? undefined : openingRow}
      onCommitLayoutEffect={() => {
        setIsDrawn(true);
        steering.onLayout();
      }}
      onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) =>
        steering.onScroll(contentOffset.y, layoutMeasurement.height)
      }
      onScrollBeginDrag={steering.letGo}
      overrideProps={{ ...scrollProps, onWheel: steering.letGo }}
      keyboardDismissMode={KEYBOARD_DISMISS_MODE}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      // A fixed width keeps a rotation from moving the text, and so the place, under the old list.
      style={{ width: measure.width + 2 * margin, maxHeight, opacity: isInView ? 1 : 0 }}
      contentContainerStyle={{ paddingHorizontal: margin }}
    />
  );
}

const keyOf = (row: Row, index: number) => (typeof row === 'string' ? row : String(index));
