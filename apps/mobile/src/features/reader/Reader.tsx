import { useEffect, useRef } from 'react';

import { useRouteState } from '../../navigation/panes';
import type { ReaderParams } from '../../navigation/routes';
import { holdTaps } from '../../ui/TapShield';
import { useProGate } from '../pro/useProGate';
import { BookmarkButton } from '../saved/BookmarkButton';
import { OutdatedStrip } from '../updates/ReaderCurrency';
import { FindBar } from './find/FindBar';
import { useScrollWithVoice } from './followVoice';
import { TextInteractionContext } from './html/textInteraction';
import { openingGoal } from './place/openingGoal';
import { createReaderPlace } from './place/readerPlace';
import { ResumeButton } from './place/ResumeButton';
import { useRecordPlace } from './recent/recentPlaces';
import { FindButton } from './bars/FindButton';
import { ReaderControls } from './bars/ReaderControls';
import { ReaderFrame } from './bars/ReaderFrame';
import { ReaderOverlay } from './sheets/ReaderOverlay';
import { ReaderTitle } from './bars/ReaderTitle';
import { LeadInBar } from './text/LeadInBar';
import { SectionText } from './text/SectionText';
import { SelectionBar } from './selection/SelectionBar';
import { useFind } from './find/useFind';
import { useReadingPlace } from './place/useReadingPlace';
import { useIsBuried } from './useIsBuried';
import type { OpenSection } from './useSection';
import { useTextInteraction } from './useTextInteraction';

interface Props {
  section: OpenSection;
  params: ReaderParams;
  onTurn(to: ReaderParams): void;
  /** Tells whether the user is selecting or has a sheet open, so that the page must stay. */
  onHold(isHeld: boolean): void;
}

export function Reader({ section, params, onTurn, onHold }: Props) {
  const { id, blocks, plainText } = section;
  const isBuried = useIsBuried();
  const withPro = useProGate();

  const target = params.path ? blocks.find((block) => block.path === params.path) : undefined;
  const asked = params.offset || (target?.start ?? params.offset);
  const find = useFind(plainText, params.query, asked ?? 0, params.typed);
  const { interaction, selection, endSelection, overlay, setOverlay } = useTextInteraction(
    section,
    find.hits,
    find.current,
  );

  const [place] = useRouteState('place', () =>
    createReaderPlace(blocks, openingGoal(blocks, asked, find.current)),
  );
  const leftOffAt = useReadingPlace(id, place);
  useRecordPlace(section, place);

  const isHeld = !!(selection || overlay);
  useEffect(() => onHold(isHeld), [isHeld, onHold]);
  useScrollWithVoice(id, isHeld, place);

  const hitOffset = find.current?.start;
  const shownHit = useRef(hitOffset);
  useEffect(() => {
    if (hitOffset !== undefined && hitOffset !== shownHit.current) place.reveal(hitOffset);
    shownHit.current = hitOffset;
  }, [hitOffset, place]);

  const findFromHere = (typed: string) => find.type(typed, place.getState().offset);
  const closeSelectionBar = () => {
    holdTaps();
    endSelection();
  };
  const highlight = () => {
    if (!selection) return;
    const { start, end } = selection;
    setOverlay({ kind: 'highlight', subject: { sectionId: id, plainText, start, end } });
    closeSelectionBar();
  };

  // After many links, a rotation or a new text size would otherwise redraw every reader.
  if (isBuried) return null;
  return (
    <ReaderFrame
      section={section}
      title={
        <ReaderTitle
          section={section}
          place={place}
          onOutline={() => setOverlay({ kind: 'outline' })}
        />
      }
      tools={
        <>
          <FindButton
            active={find.isOpen}
            onPress={find.isOpen ? find.close : () => findFromHere('')}
          />
          <BookmarkButton section={section} />
        </>
      }
      controls={
        <ReaderControls
          place={place}
          section={section}
          onTurn={onTurn}
          onSheet={(kind) => setOverlay({ kind })}
        />
      }
      selectionBar={
        selection && (
          <SelectionBar
            section={section}
            selection={selection}
            onHighlight={() => withPro('highlights', highlight)}
            onDone={closeSelectionBar}
          />
        )
      }
    >
      <OutdatedStrip book={section.book} />
      {find.isOpen && <FindBar find={find} onType={findFromHere} />}
      <TextInteractionContext value={interaction}>
        <SectionText
          section={section}
          place={place}
          targetOffset={find.fromSearch && find.isOpen ? undefined : target?.start}
        >
          <LeadInBar section={section} place={place} />
          <ResumeButton place={place} offset={leftOffAt} />
        </SectionText>
      </TextInteractionContext>
      {overlay && (
        <ReaderOverlay
          overlay={overlay}
          section={section}
          place={place}
          onTurn={onTurn}
          onClose={() => setOverlay(undefined)}
        />
      )}
    </ReaderFrame>
  );
}
