import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useImperativeHandle, useMemo, useRef, useState, type Ref } from 'react';

import { useReadingColumn, type Measure } from './measure';
import { pieceIndexAt, type Piece } from './pieces';
import { PieceView } from './PieceView';
import { SectionFoot } from './SectionFoot';
import { SectionHead } from './SectionHead';
import type { OpenSection } from './useSection';

export interface SectionTextHandle {
  /** Brings the paragraph that holds `offset` to the top, or in a tall one, the line itself. */
  scrollTo(offset: number): void;
}

interface Props {
  ref: Ref<SectionTextHandle>;
  section: OpenSection;
  pieces: Piece[];
  measure: Measure;
  /** Read once, when the list mounts. */
  initialOffset(): number;
  targetOffset?: number;
  /** `piece` is at the top of the screen, at `offset`; it is unset while the heading is. */
  onPlace(offset: number, piece?: Piece): void;
}

type Row = Piece | 'head' | 'foot';

/** A paragraph with less than this still showing no longer counts as the one at the top. */
const SLIVER = 14;

export function SectionText(props: Props) {
  const { ref, section, pieces, measure, initialOffset, targetOffset, onPlace } = props;
  const list = useRef<FlashListRef<Row>>(null);
  const { margin } = useReadingColumn();
  const rows = useMemo<Row[]>(() => ['head', ...pieces, 'foot'], [pieces]);
  const [openedAt] = useState(initialOffset);

  const scrollTo = async (offset: number) => {
    const index = pieceIndexAt(pieces, offset);
    const piece = pieces[index];
    if (!piece || !list.current) return;
    const depthInto = () => {
      const height = list.current?.getLayout(index + 1)?.height ?? 0;
      const screen = list.current?.getWindowSize().height ?? 0;
      const y = (height * (offset - piece.start)) / Math.max(1, piece.end - piece.start);
      return y > screen * 0.4 ? y - screen * 0.25 : 0;
    };
    if (index === 0 && depthInto() === 0) return list.current.scrollToTop({ animated: false });
    // Until it has been drawn, a row's height is only an estimate.
    const estimate = depthInto();
    await list.current.scrollToIndex({ index: index + 1, viewOffset: estimate });
    if (depthInto() !== estimate) {
      await list.current?.scrollToIndex({ index: index + 1, viewOffset: depthInto() });
    }
  };
  useImperativeHandle(ref, () => ({ scrollTo }));

  const reportPlace = (scrolled: number) => {
    if (!list.current) return;
    let index = Math.max(0, list.current.getFirstVisibleIndex());
    const top = list.current.getLayout(index);
    if (top && top.y + top.height - scrolled < SLIVER) index += 1;
    const piece = pieces[Math.min(index, pieces.length) - 1];
    onPlace(piece?.start ?? 0, piece);
  };

  const renderRow = useCallback(
    ({ item }: { item: Row }) => {
      if (item === 'head') return <SectionHead section={section} />;
      if (item === 'foot') return <SectionFoot section={section} />;
      return <PieceView piece={item} measure={measure} isTarget={item.start === targetOffset} />;
    },
    [section, measure, targetOffset],
  );

  const firstIndex = pieceIndexAt(pieces, openedAt);
  return (
    <FlashList
      ref={list}
      data={rows}
      renderItem={renderRow}
      keyExtractor={keyOf}
      getItemType={typeOf}
      initialScrollIndex={firstIndex > 0 ? firstIndex + 1 : undefined}
      onLoad={() => openedAt > 0 && void scrollTo(openedAt)}
      onScroll={({ nativeEvent }) => reportPlace(nativeEvent.contentOffset.y)}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={{ paddingHorizontal: margin }}
    />
  );
}

const keyOf = (row: Row, index: number) => (typeof row === 'string' ? row : String(index));
const typeOf = (row: Row) => (typeof row === 'string' ? row : row.type);
