import type { TextRange } from '@avregs/edition/search';

export interface Selection extends TextRange {
  /** True once a first word has been pressed and before a last one has. */
  awaitsLastWord?: boolean;
}

/** The whole word around `offset`, even where a change of style runs through it. */
function wordAt(plainText: string, offset: number): TextRange {
  let start = offset;
  let end = offset;
  while (/\S/.test(plainText.charAt(start - 1))) start -= 1;
  while (/\S/.test(plainText.charAt(end))) end += 1;
  return { start, end };
}

export function afterWordPress(plainText: string, selection: Selection, offset: number): Selection {
  const word = wordAt(plainText, offset);
  if (word.start === word.end) return selection;
  if (!selection.awaitsLastWord) return { ...word, awaitsLastWord: true };
  return { start: Math.min(selection.start, word.start), end: Math.max(selection.end, word.end) };
}
