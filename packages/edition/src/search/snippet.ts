import type { Passage } from '../format';
import { mergeRanges, type TextRange } from './ranges';
import type { Snippet } from './results';

const LENGTH = 180;
/** How much is shown before the first hit, unless its sentence starts sooner. */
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

function startBefore(text: string, hit: number, floor: number): number {
  const earliest = Math.max(floor, hit - LEAD);
  const line = text.lastIndexOf('\n', hit) + 1;
  if (line >= earliest || earliest === floor) return Math.min(hit, Math.max(line, floor));
  const lead = text.slice(earliest, hit);
  const sentence = lead.lastIndexOf('. ');
  return earliest + (sentence < 0 ? lead.indexOf(' ') + 1 : sentence + 2);
}

export function pathAt([, , , paragraphs]: Passage, offset: number): string | undefined {
  return paragraphs.filter(([start]) => start <= offset).at(-1)?.[1] || undefined;
}

/** Cuts the best part out of `text` from `floor` on, and says where its first hit is. */
export function cutSnippet(text: string, hits: Hit[], floor = 0): { snippet: Snippet; at: number } {
  const run = richestRun([...hits].sort((a, b) => a.start - b.start));
  const at = run[0]?.start ?? floor;
  const start = startBefore(text, at, floor);
  const limit = Math.max(start + LENGTH, run[0]?.end ?? 0);
  const space = text.slice(limit).search(/\s/);
  const end = space < 0 ? text.length : limit + space;

  const opening = start > floor && !/(?:\n|\. )$/.test(text.slice(0, start)) ? '…' : '';
  const shown = text.slice(start, end).replace(/\s/g, ' ').trimEnd();
  const shift = opening.length - start;
  const bold = mergeRanges(text, hits)
    .filter((hit) => hit.start >= start && hit.start < start + shown.length)
    .map((hit) => ({
      start: hit.start + shift,
      end: Math.min(hit.end, start + shown.length) + shift,
    }));
  const closing = text.slice(end).trim() === '' ? '' : '…';
  return { snippet: { text: opening + shown + closing, bold }, at };
}

/** The snippet as pieces to print in order. */
export function snippetRuns({ text, bold }: Snippet): { text: string; bold: boolean }[] {
  const cuts = [0, ...bold.flatMap(({ start, end }) => [start, end])];
  return cuts
    .map((cut, index) => ({ text: text.slice(cut, cuts[index + 1]), bold: index % 2 === 1 }))
    .filter((run) => run.text !== '');
}
