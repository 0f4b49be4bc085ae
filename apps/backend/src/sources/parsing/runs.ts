import { isText, type Block, type RunStyle, type Run, type TextRun } from '../../markup/blocks';

/** A picture counts as one character, so that offsets into the text are offsets into the runs. */
const PICTURE = '\ufffc';

export const textOf = (runs: Run[]) =>
  runs.map((run) => (isText(run) ? run.text : PICTURE)).join('');

/** The text of a paragraph or heading, less its label. */
export const wordsIn = (block: Block) => ('runs' in block ? textOf(block.runs) : '');

export const hasMark = (run: Run | undefined, mark: RunStyle) =>
  run !== undefined && isText(run) && (run.marks?.includes(mark) ?? false);

export function sliceRuns<Kind extends Run>(runs: Kind[], start: number, end = Infinity): Kind[] {
  let offset = 0;
  return runs.flatMap((run) => {
    const from = offset;
    offset += isText(run) ? run.text.length : 1;
    if (offset <= start || from >= end) return [];
    if (!isText(run)) return run;
    return { ...run, text: run.text.slice(Math.max(start - from, 0), end - from) };
  });
}

export function trimRuns(runs: Run[]): Run[] {
  const text = textOf(runs);
  const start = text.length - text.trimStart().length;
  return start === text.length ? [] : sliceRuns(runs, start, text.trimEnd().length);
}

const sameStyle = (a: TextRun, b: TextRun) =>
  a.link === b.link && a.supplied === b.supplied && String(a.marks ?? '') === String(b.marks ?? '');

/** Joins neighbours of one style and leaves one space or one line break between words. */
export function tidyRuns(runs: Run[]): Run[] {
  const tidy: Run[] = [];
  let gap: TextRun | undefined;
  const append = (run: Run) => {
    const last = tidy.at(-1);
    if (last && isText(last) && isText(run) && sameStyle(last, run)) last.text += run.text;
    else tidy.push({ ...run });
  };
  const appendAfterGap = (run: Run) => {
    const last = tidy.at(-1);
    if (gap && last) {
      const isInsideStyle = isText(last) && isText(run) && sameStyle(last, run);
      append(isInsideStyle && sameStyle(gap, run) ? gap : { text: gap.text });
    }
    gap = undefined;
    append(run);
  };
  for (const run of runs) {
    if (!isText(run)) {
      appendAfterGap(run);
      continue;
    }
    run.text.split('\n').forEach((line, index) => {
      if (index > 0) gap = { ...run, text: '\n' };
      if (line.startsWith(' ')) gap ??= { ...run, text: ' ' };
      if (line.trim() === '') return;
      appendAfterGap({ ...run, text: line.trim() });
      if (line.endsWith(' ')) gap = { ...run, text: ' ' };
    });
  }
  return tidy;
}
