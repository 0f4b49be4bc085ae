import { foldPunctuation, SILENT } from '../changes/normalise';

export const fold = (text: string) => foldPunctuation(text).replace(SILENT, '');

/** What opens a line and only numbers it: `(a)(1)`, `3.`, `[a]`, `FIG 4-3-2`. */
export const LABELS = String.raw`^(?:(?:\((?:\d{1,3}|[A-Za-z]{1,2}|[ivxl]+)\))+(?!\S) ?|(?:\d\d?|[a-z])\. |\d\d?\.(?=[A-Z"])|\[\w\w?\] |(?:FIG|TBL) \d[\d-]*(?= [^a-z]|$) ?)+`;

/** Punctuation that is no part of a value, unlike that of `.5`, `-5` or `5'`. */
const PUNCTUATION = String.raw`[.,:/-](?!\d)|(?<!\d)["']|[;()]`;
const NOT_WORDS = new RegExp(`${LABELS}|${PUNCTUATION}|(?<=[Pp]ara)graph|${SILENT.source}`, 'gm');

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

export function foldText(text: string, skipped = SILENT): FoldedText {
  const plain = foldPunctuation(text);
  const folded = plain.replace(skipped, '');
  const offsets = new Int32Array(folded.length);
  let kept = 0;
  let offset = 0;
  const keepUpTo = (end: number) => {
    while (offset < end) offsets[kept++] = offset++;
  };
  for (const gap of plain.matchAll(skipped)) {
    keepUpTo(gap.index);
    offset += gap[0].length;
  }
  keepUpTo(text.length);
  return { text, folded, offsets };
}

/** The text as it is searched for its words alone, whatever their labels and style. */
export function foldToWords(text: string): FoldedText {
  const words = foldText(text, NOT_WORDS);
  return { ...words, folded: words.folded.replace(/[A-Z]+/g, (run) => run.toLowerCase()) };
}

/** How many of the rising `offsets` lie before `offset`. */
export function countBefore(offsets: ArrayLike<number>, offset: number): number {
  let [low, high] = [0, offsets.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((offsets[middle] ?? 0) < offset) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function occurrencesOf(quote: string, { folded, offsets }: FoldedText): Occurrence[] {
  const found: Occurrence[] = [];
  if (quote === '') return found;
  for (let at = folded.indexOf(quote); at >= 0; at = folded.indexOf(quote, at + 1)) {
    found.push({ at, start: offsets[at] ?? 0, end: (offsets[at + quote.length - 1] ?? 0) + 1 });
  }
  return found;
}
