import type { Passage } from '../format';
import { sentencesOf } from '../markup';
import { CUT_MARK, cutTo } from './cuts';
import type { TextRange } from './ranges';
import type { Snippet } from './results';
import type { Form } from './words';

const LENGTH = 180;
/** How much is shown on either side of the hits, at the least. */
const LEAD = 45;

export interface Hit extends TextRange {
  form: Form;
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

export function pathAt([, , , paragraphs]: Passage, offset: number): string | undefined {
  return paragraphs.filter(([start]) => start <= offset).at(-1)?.[1] || undefined;
}

/** A row's first cell and the one at `at`. Its other values would mislead without their headings. */
function cellsAround(rows: string, at: number): string {
  const upToHit = rows.slice(0, at).split('\t');
  const cells = rows.split('\t');
  const kept = [cells.findIndex(Boolean), upToHit.length - 1];
  const shown = cells.flatMap((cell, index) => {
    const start = index === kept[1] ? Math.max(0, (upToHit.at(-1)?.length ?? 0) - LEAD) : 0;
    if (cell === '') return [];
    return kept.includes(index) ? cutTo(cell, [{ start, end: start + LENGTH / 2 }]) : CUT_MARK;
  });
  return shown.join(' ').replace(/…(?: …)+/g, CUT_MARK);
}

/** About a snippet's length of `text` around its best hits, and where the first of those is. */
export function excerptOf(text: string, hits: Hit[] = []) {
  const run = richestRun([...hits].sort((a, b) => a.start - b.start));
  const [at = 0, through = 0] = [run[0]?.start, run.at(-1)?.end];
  if (text.includes('\t')) return { text: cellsAround(text, at), at };
  if (text.length <= LENGTH + 2 * LEAD) return { text, at };
  const sentence = sentencesOf(text).find(({ end }) => at < end)?.start ?? 0;
  const start = through + LEAD - sentence > LENGTH ? Math.max(sentence, at - LEAD) : sentence;
  return { text: cutTo(text, [{ start, end: Math.max(start + LENGTH, through) }]), at };
}

/** The snippet as pieces to print in order. */
export function snippetRuns({ text, bold }: Snippet): { text: string; bold: boolean }[] {
  const cuts = [0, ...bold.flatMap(({ start, end }) => [start, end])];
  return cuts
    .map((cut, index) => ({ text: text.slice(cut, cuts[index + 1]), bold: index % 2 === 1 }))
    .filter((run) => run.text !== '');
}
