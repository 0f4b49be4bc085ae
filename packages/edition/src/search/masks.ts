import { MAX_TERMS } from './plan';
import { TUNING } from './tuning';

// A mask says what of the query a row holds. Each term has one bit for any of its forms and one for
// an exact form, and the last bit is for the whole query, word for word.
export const anyFormBit = (term: number) => 1 << term;
export const exactBit = (term: number) => 1 << (MAX_TERMS + term);
export const SENTENCE_BIT = 1 << (2 * MAX_TERMS);

/** The mask that a row would have if each of its equivalents were the word itself. */
export const asExact = (mask: number) => mask | ((mask % exactBit(0)) << MAX_TERMS);

/** Adds up `values`, one for each term, over the terms of a mask. Many rows have the same mask. */
export function maskSummer(values: number[]): (mask: number) => number {
  const sums = new Map<number, number>();
  return (mask) => {
    let sum = sums.get(mask);
    if (sum !== undefined) return sum;
    sum = 0;
    for (let term = 0; term < values.length; term++) {
      if (!((mask >> term) & 1)) continue;
      sum += (values[term] as number) * (mask & exactBit(term) ? 1 : TUNING.looseMatch);
    }
    sums.set(mask, sum);
    return sum;
  };
}

/** For each term, how many of the rows hold it. An equivalent counts half. */
export function termCounts(rows: { mask: number }[]): number[] {
  const counts = new Array<number>(MAX_TERMS).fill(0);
  for (const { mask } of rows) {
    for (let rest = mask & (SENTENCE_BIT - 1); rest; rest &= rest - 1) {
      const term = (31 - Math.clz32(rest & -rest)) % MAX_TERMS;
      counts[term] = (counts[term] as number) + 0.5;
    }
  }
  return counts;
}
