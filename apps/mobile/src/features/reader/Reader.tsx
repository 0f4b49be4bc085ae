import { useEffect, useMemo, useRef } from 'react';

import type { ReaderParams } from '../../navigation/routes';
import { BottomDock } from '../../ui/BottomDock';
import { ToolButton } from '../../ui/ToolButton';
import { Page } from '../../ui/Page';
import { TopBar } from '../../ui/TopBar';
import { useProGate } from '../pro/useProGate';
import { BookmarkButton } from '../saved/BookmarkButton';
import { ReadAloudBar } from '../speech/ReadAloudBar';
import { StudiedButton } from '../study/StudiedButton';
import { FindBar } from './find/FindBar';
import { TextInteractionContext } from './html/textInteraction';
import { useMeasure, useReadingColumn } from './text/measure';
import { outlineOf } from './sheets/outline';
import { pieceIndexAt, toPieces } from './text/pieces';
import { ReaderControls } from './bars/ReaderControls';
import { ReaderOverlay } from './sheets/ReaderOverlay';
import { ReaderTitle } from './bars/ReaderTitle';
import { SectionText, type SectionTextHandle } from './text/SectionText';
import { SelectionBar } from './selection/SelectionBar';
import { useFind } from './find/useFind';
import { useReadingPlace } from './place/useReadingPlace';
import type { OpenSection } from './useSection';
import { useTextInteraction } from './useTextInteraction';

interface Props {
  section: OpenSection;
  params: ReaderParams;
  onTurn(sectionId: string): void;
}

export function Reader({ section, params, onTurn }: Props) {
  const { id, blocks, plainText } = section;
  const measure = useMeasure(useReadingColumn().width);
  const pieces = useMemo(() => toPieces(blocks, measure), [blocks, measure]);
  const outline = useMemo(() => outlineOf(blocks), [blocks]);
  const text = useRef<SectionTextHandle>(null);
  const passesGate = useProGate();

  const target = params.path ? blocks.find((block) => block.path === params.path) : undefined;
  const asked = params.offset || target?.start || 0;
  const find = useFind(plainText, params.query, asked);
  const { interaction, selection, endSelection, overlay, setOverlay } = useTextInteraction(
    section,
    find.hits,
    find.current,
  );

  const hitOffset = find.current?.start;
  // Search names the best passage, which may match by its index terms and hold no hit itself.
  const hitLeads = params.offset === undefined && !target;
  const openedAt = hitLeads ? (hitOffset ?? 0) : asked;
  const firstIndex = pieceIndexAt(pieces, openedAt);
  const place = useReadingPlace(id, openedAt, (firstIndex > 0 && pieces[firstIndex]?.path) || '');

  const shownHit = useRef(hitOffset);
  useEffect(() => {
    if (hitOffset !== undefined && hitOffset !== shownHit.current)
      text.current?.scrollTo(hitOffset);
    shownHit.current = hitOffset;
  }, [hitOffset]);

  const findFromHere = (typed: string) => find.type(typed, place.getState().offset);
  const highlight = () => {
    if (!selection || !passesGate('highlights')) return;
    const { start, end } = selection;
    setOverlay({ kind: 'highlight', subject: { sectionId: id, plainText, start, end } });
    endSelection();
  };

  return (
    <Page>
      <TopBar title={<ReaderTitle section={section} place={place} />}>
        <ToolButton
          icon="search"
          label="Find in section"
          active={find.isOpen}
          onPress={find.isOpen ? find.close : () => findFromHere('')}
        />
        <BookmarkButton sectionId={id} />
      </TopBar>
      {find.isOpen && <FindBar find={find} onType={findFromHere} />}
      <TextInteractionContext value={interaction}>
        <SectionText
          // A new text size or width changes every height, so the list starts again at its place.
          key={`${measure.em}/${measure.width}`}
          ref={text}
          section={section}
          pieces={pieces}
          measure={measure}
          initialOffset={() => place.getState().offset}
          targetOffset={find.fromSearch && find.isOpen ? undefined : target?.start}
          onPlace={(offset, piece) => place.setState({ offset, path: piece?.path ?? '' })}
        />
      </TextInteractionContext>
      <BottomDock>
        <ReadAloudBar />
        {!selection && <StudiedButton sectionId={id} />}
        {selection ? (
          <SelectionBar
            section={section}
            pieces={pieces}
            selection={selection}
            onHighlight={highlight}
            onDone={endSelection}
          />
        ) : (
          <ReaderControls
            section={section}
            onTurn={onTurn}
            onOutline={outline.length > 0 ? () => setOverlay({ kind: 'outline' }) : undefined}
            onDisplay={() => setOverlay({ kind: 'display' })}
          />
        )}
      </BottomDock>
      {overlay && (
        <ReaderOverlay
          overlay={overlay}
          outline={outline}
          onJump={(offset) => text.current?.scrollTo(offset)}
          onClose={() => setOverlay(undefined)}
        />
      )}
    </Page>
  );
}
