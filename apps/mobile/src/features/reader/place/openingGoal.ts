import type { TextRange } from '@avregs/edition/search';

import type { Goal } from './readerPlace';

/** In characters: about the length of a result's snippet. */
const NEARBY = 200;

/** Search names the best passage, which may match by its index terms and hold no hit itself. */
export function openingGoal(asked: number | undefined, hit?: TextRange): Goal | undefined {
  if (hit && (asked === undefined || (asked < hit.end && hit.start < asked + NEARBY))) {
    return { offset: hit.start, gently: true };
  }
  return asked === undefined ? undefined : { offset: asked };
}
