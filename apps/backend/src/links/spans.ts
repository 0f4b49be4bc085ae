import { foldDashes } from '@avregs/edition/format';
import type { LinkTarget } from '@avregs/edition/markup';

import { isText, type RunStyle, type Run } from '../markup/blocks';
import { textOf } from '../sources/parsing/runs';

export interface Stretch {
  start: number;
  end: number;
}

export interface LinkSpan extends Stretch {
  link: LinkTarget;
}

/** Where the text that is being linked stands. */
export interface Place {
  /** Of the section, or of the toc node whose notes these are. */
  id: string;
  /** Of the paragraph, or of the last one before it. */
  path: string;
}

const MASK = '\ufffc';
/** Footnote 1 after § 91.3 must not read as § 91.31. */
const MASKED_MARKS: readonly RunStyle[] = ['sup', 'sub', 'fraction', 'aside'];

export const lengthOf = (run: Run) => textOf([run]).length;

/** The text to match against: one kind of space and of dash, with every offset kept. */
export function matchableText(runs: Run[]): string {
  const pieces = runs.map((run) =>
    isText(run) && !run.marks?.some((mark) => MASKED_MARKS.includes(mark))
      ? run.text
      : MASK.repeat(lengthOf(run)),
  );
  return foldDashes(pieces.join('')).replace(/[^\S\n]/g, ' ');
}

export function spansOf(runs: Run[]): LinkSpan[] {
  const spans: LinkSpan[] = [];
  let end = 0;
  for (const run of runs) {
    const start = end;
    end += lengthOf(run);
    if (!isText(run) || !run.link) continue;
    const last = spans.at(-1);
    if (last?.end === start && last.link === run.link) last.end = end;
    else spans.push({ start, end, link: run.link });
  }
  return spans;
}

/** For each character of a text, the span that covers it. The first span to claim one keeps it. */
export function coverOf(length: number, spans: LinkSpan[]): (LinkSpan | undefined)[] {
  const cover = new Array<LinkSpan | undefined>(length).fill(undefined);
  for (const span of spans) {
    if (!cover.slice(span.start, span.end).some(Boolean)) cover.fill(span, span.start, span.end);
  }
  return cover;
}

/** Rewrites the runs in place so that these are their only links. Text and marks stay. */
export function setLinks(runs: Run[], spans: LinkSpan[]): void {
  const cover = coverOf(textOf(runs).length, spans);
  let offset = 0;
  for (const run of runs.splice(0)) {
    if (isText(run)) {
      let from = 0;
      for (let to = 1; to <= run.text.length; to++) {
        const span = cover[offset + from];
        if (to < run.text.length && cover[offset + to] === span) continue;
        runs.push({ ...run, text: run.text.slice(from, to), link: span?.link });
        from = to;
      }
    } else {
      runs.push(run);
    }
    offset += lengthOf(run);
  }
}
