import type { HtmlSpan } from '@avregs/edition/markup';
import type { TextRange } from '@avregs/edition/search';
import { createContext } from 'react';
import type { View } from 'react-native';

import type { TextLine } from '../../../device/textLines';

/** A passage that is on the page. */
export interface DrawnPassage {
  passage: HtmlSpan;
  repeated: boolean;
  linesIn(ancestor: View): TextLine[];
}

/** Collects the passages that are drawn below it. */
export const DrawnPassagesContext = createContext<Set<DrawnPassage> | undefined>(undefined);

export interface LineBox {
  top: number;
  bottom: number;
  /** The top of its paragraph or cell. */
  passageTop: number;
}

/** A line on the page, and the range of `plainText` that it shows. */
export interface DrawnLine extends LineBox, TextRange {
  repeated: boolean;
}

/** Drawing adds, drops or swaps only spaces and the marks of a superscript. */
const KEPT_CHARACTER = /[^\s\u200b^()⁽⁾]/g;

export function drawnLines({ passage, repeated, linesIn }: DrawnPassage, ancestor: View) {
  const { text } = passage;
  const kept = Array.from(text.matchAll(KEPT_CHARACTER), ({ index }) => index);
  const lines = linesIn(ancestor).filter((line) => line.text.trim() !== '');
  let counted = 0;
  let end = 0;
  return lines.map(({ text: shown, y, height }): DrawnLine => {
    const start = end;
    counted += shown.match(KEPT_CHARACTER)?.length ?? 0;
    end = kept[counted] ?? text.length;
    while (text[end - 1] === '(') end -= 1;
    return {
      start: passage.start + start,
      end: passage.start + end,
      top: y,
      bottom: y + height,
      passageTop: lines[0]?.y ?? y,
      repeated,
    };
  });
}
