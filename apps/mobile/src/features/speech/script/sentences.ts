import { sentencesOf } from '@avregs/edition/markup';

/** Words to say, with the place in `plainText` of their paragraph or table row. */
export interface Spoken {
  text: string;
  offset: number;
}

/** Far below Android's limit of 4,000, since play goes back to the start of a piece. */
export const LONGEST_PIECE = 400;

/** Where a speaker would take a breath in the second half of `text`. */
function breathIn(text: string): number {
  const gaps = ['; ', ', ', ' '].map((gap) => text.lastIndexOf(gap) + gap.length);
  return gaps.find((end) => end > text.length / 2) ?? text.length;
}

/** Cuts text into sentences, and long sentences into clauses. */
export function* toPieces(text: string): Generator<string> {
  for (const sentence of sentencesOf(text).map(({ start, end }) => text.slice(start, end))) {
    for (let start = 0; start < sentence.length;) {
      const rest = sentence.slice(start, start + LONGEST_PIECE);
      const length = start + rest.length < sentence.length ? breathIn(rest) : rest.length;
      const piece = rest.slice(0, length).trim();
      // An engine may never report the end of an utterance that has no sound.
      if (/[\p{L}\d]/u.test(piece)) yield piece;
      start += length;
    }
  }
}
