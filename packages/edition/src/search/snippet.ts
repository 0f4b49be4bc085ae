import type { Passage } from '../format';
import { mergeRanges, type TextRange } from './ranges';
import type { Snippet } from './results';

const LENGTH = 180;
/** How much is shown on either side of the hits, at the least. */
const LEAD = 45;

export interface Hit extends TextRange {
  /** Hits of one term share a number. */
  term: number;
  weight: number;
}

/** The run of hits that fits a snippet and holds the most of the query; the earliest of equals. */
function richestRun(hits: Hit[]): Hit[] {
  let best = { run: [] as Hit[], worth: 0 };
  hits.forEach((first, from) => {
    const run: Hit[] = [];
    const weights = new Map<number, number>();
    for (let to = from, hit = hits[to]; hit; hit = hits[++to]) {
      if (to > from && hit.end - first.start > LENGTH - LEAD) break;
      run.push(hit);
      weights.set(hit.term, Math.max(hit.weight, weights.get(hit.term) ?? 0));
    }
    let worth = 0;
    for (const weight of weights.values()) worth += weight;
    if (worth > best.worth + 1e-9) best = { run, worth };
  });
  return best.run;
}

/** The start of the run's line or sentence if the run still fits after it, or else of a word. */
function startBefore(text: string, run: TextRange, floor: number): number {
  const earliest = Math.min(run.start - LEAD, run.end + LEAD - LENGTH);
  const line = Math.max(floor, text.slice(0, run.start).lastIndexOf('\n') + 1);
  if (line >= earliest) return line;
  const sentence = text.slice(0, run.start).lastIndexOf('. ') + 2;
  if (sentence > Math.max(1, earliest)) return sentence;
  return run.start - LEAD + text.slice(run.start - LEAD, run.start).indexOf(' ') + 1;
}

export function pathAt([, , , paragraphs]: Passage, offset: number): string | undefined {
  return paragraphs.filter(([start]) => start <= offset).at(-1)?.[1] || undefined;
}

/** About a snippet's length from `start`, and on at least to `through`, ending with a word. */
function snippetFrom(text: string, hits: TextRange[], start: number, through: number): Snippet {
  const limit = Math.max(start + LENGTH, through);
  const space = text.slice(limit).search(/\s/);
  const end = space < 0 ? text.length : limit + space;
  const opening = /(?:^|\n|\. )$/.test(text.slice(Math.max(0, start - 3), start)) ? '' : '…';
  // Tabs stay, so that the cells of a table can be shown apart.
  const shown = text
    .slice(start, end)
    .replace(/[^\S\t]/g, ' ')
    .trimEnd();
  const shift = opening.length - start;
  const bold = mergeRanges(text, hits)
    .filter((hit) => hit.start >= start && hit.start < start + shown.length)
    .map((hit) => ({
      start: hit.start + shift,
      end: Math.min(hit.end, start + shown.length) + shift,
    }));
  const closing = text.slice(end).trim() === '' ? '' : '…';
  return { text: opening + shown + closing, bold };
}

export const openingSnippet = (text: string, hits: TextRange[] = []) =>
  snippetFrom(text, hits, 0, 0);

/** Cuts the best part out of `text` from `floor` on, and says where its first hit is. */
export function cutSnippet(text: string, hits: Hit[], floor: number) {
  const run = richestRun([...hits].sort((a, b) => a.start - b.start));
  const at = run[0]?.start ?? floor;
  const end = run.at(-1)?.end ?? at;
  return {
    snippet: snippetFrom(text, hits, startBefore(text, { start: at, end }, floor), end),
    at,
  };
}

/** The snippet as pieces to print in order. */
export function snippetRuns({ text, bold }: Snippet): { text: string; bold: boolean }[] {
  const cuts = [0, ...bold.flatMap(({ start, end }) => [start, end])];
  return cuts
    .map((cut, index) => ({ text: text.slice(cut, cuts[index + 1]), bold: index % 2 === 1 }))
    .filter((run) => run.text !== '');
}
