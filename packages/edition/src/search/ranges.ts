export interface TextRange {
  start: number;
  end: number;
}

/** Sorts ranges and joins those that overlap or have only a space or a hyphen between them. */
export function mergeRanges(text: string, ranges: TextRange[]): TextRange[] {
  const merged: TextRange[] = [];
  for (const { start, end } of [...ranges].sort((a, b) => a.start - b.start)) {
    const last = merged.at(-1);
    const touches =
      last &&
      (start <= last.end ||
        (start === last.end + 1 && /[ \u00a0\u2010\u2011-]/.test(text.charAt(last.end))));
    if (touches) last.end = Math.max(last.end, end);
    else merged.push({ start, end });
  }
  return merged;
}
