/** Far below Android's limit of 4,000, since play goes back to the start of a piece. */
export const LONGEST_PIECE = 400;

const SENTENCE_GAP = /(?<=[a-z\d)]{2}[.?!]["”)]?) (?=["“(]?[A-Z])/g;
const ABBREVIATION = /\b(?:Amdt|Doc|Dr|Ft|Lat|Long|Mrs?|Mt|Nos?|Pub|Secs?|St|vs)\.$/;

function* sentencesOf(text: string): Generator<string> {
  let start = 0;
  for (const { index } of text.matchAll(SENTENCE_GAP)) {
    if (ABBREVIATION.test(text.slice(Math.max(start, index - 6), index))) continue;
    yield text.slice(start, index);
    start = index + 1;
  }
  yield text.slice(start);
}

/** Where a speaker would take a breath in the second half of `text`. */
function breathIn(text: string): number {
  const gaps = ['; ', ', ', ' '].map((gap) => text.lastIndexOf(gap) + gap.length);
  return gaps.find((end) => end > text.length / 2) ?? text.length;
}

/** Cuts text into sentences, and long sentences into clauses. */
export function* toPieces(text: string): Generator<string> {
  for (const sentence of sentencesOf(text)) {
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
