import * as Speech from 'expo-speech';

import { ENGLISH } from '../../device/installedVoices';
import type { Spoken } from './script/sentences';

/** The engine always holds the next piece too, so that nothing waits for JavaScript. */
const PIECES_IN_ENGINE = 3;

export interface Delivery {
  voice: string | undefined;
  rate: number;
}

export interface Recital {
  /** Goes on from the start of the piece that was cut short. */
  speak(delivery: Delivery): Promise<void>;
  /** Android's engine has no pause, so the engine is stopped and the place is kept here. */
  hush(): Promise<void>;
}

/** Feeds pieces to the engine. It uses no timer: Android stops those when the screen is locked. */
export function recite(
  pieces: IterableIterator<Spoken>,
  listener?: { onPiece(piece: Spoken): void; onEnd(): void; onError(): void },
): Recital {
  const unfinished: Spoken[] = [];
  // Engines report on stopped utterances, some as finished. Only the latest take's reports count.
  let take = 0;

  function hush() {
    take += 1;
    return Speech.stop();
  }

  async function speak(delivery: Delivery) {
    const stopped = hush();
    const thisTake = take;
    await stopped;
    if (take !== thisTake) return;

    const utter = ({ text }: Spoken) =>
      Speech.speak(text, {
        ...delivery,
        language: ENGLISH,
        onError: () => void (take === thisTake && listener?.onError()),
        onDone() {
          if (take !== thisTake) return;
          unfinished.shift();
          topUp();
        },
      });

    function topUp() {
      while (unfinished.length < PIECES_IN_ENGINE) {
        const next = pieces.next();
        if (next.done) break;
        unfinished.push(next.value);
        utter(next.value);
      }
      if (unfinished[0]) listener?.onPiece(unfinished[0]);
      else listener?.onEnd();
    }

    unfinished.forEach(utter);
    topUp();
  }

  return { speak, hush };
}
