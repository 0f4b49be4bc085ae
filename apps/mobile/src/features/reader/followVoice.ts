import { useEffect, useEffectEvent } from 'react';

import { useIsUnder } from '../../navigation/panes';
import type { ReaderParams } from '../../navigation/routes';
import { usePlayer } from '../speech/player';
import type { ReaderPlace } from './place/readerPlace';

/** Turns the page as the voice leaves its section, unless the page is covered or `isHeld`. */
export function useTurnWithVoice(id: string, isHeld: boolean, onTurn: (to: ReaderParams) => void) {
  const isCovered = useIsUnder(1);
  const turn = useEffectEvent(onTurn);
  useEffect(() => {
    if (isCovered || isHeld) return;
    // Behind a locked screen the voice may move on again before anything is drawn.
    let shownId = id;
    return usePlayer.subscribe(({ section }, before) => {
      if (!section || section.id === shownId || before.section?.id !== shownId) return;
      shownId = section.id;
      turn({ id: section.id, track: section.track });
    });
  }, [id, isCovered, isHeld]);
}

/** Whether the reader stands at `from`, or shows any of the text between it and `to`. */
export function isInView(place: ReaderPlace, from: number, to = from): boolean {
  const { offset, shown } = place.getState();
  return offset === from || (!!shown && shown.start <= to && from <= shown.end);
}

/** Keeps the spoken paragraph on screen, unless the user has scrolled away from it. */
export function useScrollWithVoice(id: string, isHeld: boolean, place: ReaderPlace) {
  const isCovered = useIsUnder(1);
  useEffect(() => {
    if (isCovered || isHeld) return;
    return usePlayer.subscribe(({ section, offset }, before) => {
      const hasMovedOn = section?.id === id && section === before.section && offset > before.offset;
      if (hasMovedOn && isInView(place, before.offset, offset)) place.reveal(offset);
    });
  }, [id, isCovered, isHeld, place]);
}
