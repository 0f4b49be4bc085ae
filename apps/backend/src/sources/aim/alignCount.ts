/** How far the true numbers may run ahead of the plain count, or behind it. */
const MAX_DRIFT = 12;
/** Ten times the longest series of the manual. */
const MAX_COUNTED = 500;

export interface Counted {
  /** The place of its paragraph in the book. */
  paragraph: number;
  /** The ordinal in its caption, where that can be believed. */
  stated?: number;
}

/** By each ordinal that the text mentions, the paragraphs to which its mentions link, if any do. */
export type Mentioned = ReadonlyMap<number, number[]>;

interface Reading {
  /** How many faults of the page it takes for granted. */
  faults: number;
  ordinals: (number | undefined)[];
}

/** What all the readings with the fewest faults have in common. */
function agreed(readings: Reading[]): Reading {
  const faults = Math.min(...readings.map((reading) => reading.faults));
  const [first, ...rivals] = readings.filter((reading) => reading.faults === faults);
  const ordinals = (first?.ordinals ?? []).map((ordinal, at) =>
    rivals.every((rival) => rival.ordinals[at] === ordinal) ? ordinal : undefined,
  );
  return { faults, ordinals };
}

/**
 * The ordinals of one section's figures, or of its tables. They count up from 1, but the page can
 * lack one, hold one too many, or mention one by a stale number. An ordinal is given only where no
 * mention contradicts it and every simplest explanation of the mentions leads to it.
 */
export function alignCount(exhibits: Counted[], mentioned: Mentioned): (number | undefined)[] {
  if (exhibits.length > MAX_COUNTED) return [];
  const known = new Map<string, Reading>();

  function isLinkedOutside(ordinal: number, from: number, to: number): boolean {
    const linked = mentioned.get(ordinal) ?? [];
    return linked.length > 0 && !linked.some((paragraph) => from <= paragraph && paragraph <= to);
  }

  function readingsFrom(at: number, ordinal: number): Reading[] {
    const exhibit = exhibits[at];
    if (!exhibit) {
      const unplaced = [...mentioned.keys()].filter((other) => other >= ordinal);
      return [{ faults: unplaced.length, ordinals: [] }];
    }
    const step = (faults: number, given: Reading['ordinals'], next: number): Reading[] => {
      if (Math.abs(next - 1 - at - given.length) > MAX_DRIFT) return [];
      const rest = bestFrom(at + given.length, next);
      return [{ faults: faults + rest.faults, ordinals: [...given, ...rest.ordinals] }];
    };
    const { paragraph, stated } = exhibit;
    const fits = stated ? stated === ordinal : !isLinkedOutside(ordinal, paragraph, paragraph);
    const isMisplacedGap = isLinkedOutside(ordinal, exhibits[at - 1]?.paragraph ?? 0, paragraph);
    // A caption that states its own number outweighs a gap before it.
    const misfit = stated ? MAX_DRIFT : 1;
    return [
      ...step(fits ? 0 : misfit, [fits ? ordinal : undefined], ordinal + 1),
      ...step(isMisplacedGap ? 2 : 1, [], ordinal + 1),
      ...step(misfit, [undefined], ordinal),
    ];
  }

  function bestFrom(at: number, ordinal: number): Reading {
    const key = `${at} ${ordinal}`;
    const reading = known.get(key) ?? agreed(readingsFrom(at, ordinal));
    known.set(key, reading);
    return reading;
  }

  return bestFrom(0, 1).ordinals;
}
