import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type Ref,
} from 'react';

import { useReadingColumn, type Measure } from './measure';
import { pieceIndexAt, type Piece } from './pieces';
import { PieceView } from './PieceView';
import { SectionFoot } from './SectionFoot';
import { SectionHead } from './SectionHead';
import { settleScroll } from '../place/settleScroll';
import type { OpenSection } from '../useSection';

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

  const stopSettling = useRef(() => {});
  useEffect(() => () => stopSettling.current(), []);

  const scrollTo = (offset: number) => {
    const index = pieceIndexAt(pieces, offset);
    const piece = pieces[index];
    const view = list.current;
    if (!piece || !view) return;
    stopSettling.current();
    stopSettling.current = settleScroll(view, () => {
      const { y = 0, height = 0 } = view.getLayout(index + 1) ?? {};
      // The heading stays in view above the first paragraph.
      const top = index === 0 ? 0 : y;
      const line = y + (height * (offset - piece.start)) / Math.max(1, piece.end - piece.start);
      const screen = view.getWindowSize().height;
      return line - top > screen * 0.5 ? line - screen * 0.3 : top;
    });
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
      testID="section-text"
      data={rows}
      renderItem={renderRow}
      keyExtractor={keyOf}
      getItemType={typeOf}
      initialScrollIndex={firstIndex > 0 ? firstIndex + 1 : undefined}
      onLoad={() => openedAt > 0 && scrollTo(openedAt)}
      onScrollBeginDrag={() => stopSettling.current()}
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
