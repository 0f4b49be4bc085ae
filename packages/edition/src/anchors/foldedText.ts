import { foldPunctuation, SILENT } from '../changes/normalise';

export const fold = (text: string) => foldPunctuation(text).replace(SILENT, '');

export interface Span {
  start: number;
  end: number;
}

/** A place in `folded`, with the span of the original text that it stands for. */
export interface Occurrence extends Span {
  at: number;
}

/** A text that is searched without regard to white space or the kind of dash. */
export interface FoldedText {
  text: string;
  folded: string;
  /** The offset in `text` of each character of `folded`. */
  offsets: Int32Array;
}

export function foldText(text: string): FoldedText {
  const folded = fold(text);
  const offsets = new Int32Array(folded.length);
  let kept = 0;
  let offset = 0;
  const keepUpTo = (end: number) => {
    while (offset < end) offsets[kept++] = offset++;
  };
  for (const gap of text.matchAll(SILENT)) {
    keepUpTo(gap.index);
    offset += gap[0].length;
  }
  keepUpTo(text.length);
  return { text, folded, offsets };
}

export function occurrencesOf(quote: string, { folded, offsets }: FoldedText): Occurrence[] {
  const found: Occurrence[] = [];
  if (quote === '') return found;
  for (let at = folded.indexOf(quote); at >= 0; at = folded.indexOf(quote, at + 1)) {
    found.push({ at, start: offsets[at] ?? 0, end: (offsets[at + quote.length - 1] ?? 0) + 1 });
  }
  return found;
}
