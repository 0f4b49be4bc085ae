const WINDOW = 240;
const SENTENCE_BREAK = /(?<!,)\n|(?<!\b(?:[A-Z]|No|Vol|Doc|Pub|Para))\.\)? +(?=[A-Z(])/;

/** Other publishers' documents have parts, appendices and paragraphs too. */
export const OTHER_DOCUMENT =
  /\b(?:Orders?|JO|AC|Circulars?|Annex(?:es)?|AIP|RTCA|TSO|ASTM|SAE|IEC|ISO|ANSI|CAR|FMVSS|Doc|Handbook|FAA-H|PANS|Volume|USC|U\.S\.C|Act)\b/;

/** Matches a sticky pattern at an offset. */
export function matchAt(pattern: RegExp, text: string, offset: number): RegExpExecArray | null {
  pattern.lastIndex = offset;
  return pattern.exec(text);
}

/** What the same sentence says before an offset. Bounded, so that linking stays linear. */
export function sentenceBefore(text: string, offset: number): string {
  const window = text.slice(Math.max(0, offset - WINDOW), offset + 1);
  return (window.split(SENTENCE_BREAK).at(-1) ?? '').slice(0, -1);
}

export const textAfter = (text: string, offset: number) => text.slice(offset, offset + 80);

/** What stands between the items of a list or the ends of a range. */
export const LIST_JOINT = /(?:,? {1,2}(?:and\/or|and|or|nor|through|thru|to) {1,2}|, {0,2}| ?- ?)/y;
