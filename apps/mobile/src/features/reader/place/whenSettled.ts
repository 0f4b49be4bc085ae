import type { ReaderPlace } from './readerPlace';

const SETTLED_AFTER_MS = 600;

/** Calls `save` whenever the place has come to rest, and a last time from the function it returns. */
export function whenSettled(place: ReaderPlace, save: () => void): () => void {
  let timer = setTimeout(save, SETTLED_AFTER_MS);
  const unsubscribe = place.subscribe(() => {
    clearTimeout(timer);
    timer = setTimeout(save, SETTLED_AFTER_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
    save();
  };
}
