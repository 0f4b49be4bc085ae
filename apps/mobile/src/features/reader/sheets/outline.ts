import { leadInsOf, stepsOf, type BodyBlock } from '@avregs/edition/markup';

import { shortened, shownText } from '../html/shownText';
import {
  FEWEST_INDEXED_TERMS,
  initialOf,
  isLongTable,
  labelledTerms,
  runsOfRows,
} from './alphabetical';

export interface OutlineEntry {
  /** A paragraph's own label, such as "(b)". */
  label: string;
  text: string;
  offset: number;
  level: 0 | 1;
  /** Set on a defined term, or on a table's rows that start alike: the first letter. */
  letter?: string;
}

const SHORTEST_WITH_OUTLINE = 2000;
const LONGEST_TEXT = 72;
/** The sheet draws them all at once. */
const MOST_ENTRIES = 400;

const LABELLED = /^<span class="label">(.*?)<\/span> ?/;
const RUN_IN_HEADING = /^<([bi])>(?:(?!<\/\1>).){4,}?(?:[.:—]<\/\1>|<\/\1>[.:—])/;
/** "Begin Information" and its like fence text in and name nothing. */
const FENCE = /^(?:Begin|End) (?!of )/i;
const CAPTION = /<(figcaption|caption)>.*?(?=<\/\1>|<br><span class="aside">)/;
/** "Section 3" or "Part I": a number, and no name. */
const DIVISION = /^(?:[A-Z][a-z]+ )?(?:[A-Z]?\d[\d.]*|[IVX]+|[A-Z])\.?$/;
const QUOTED_TERM = /^<i>([^<]+?)\.?<\/i>./;

const innerOf = ({ html }: BodyBlock) => html.slice(html.indexOf('>') + 1, html.lastIndexOf('<'));
const shown = (html = '') => shownText({ html, text: '', start: 0 }).trim();

/** A block's caption or run-in heading, or else its first words. */
export function openingWordsOf(block?: BodyBlock): string {
  const rest = (block ? innerOf(block) : '').replace(LABELLED, '');
  const name = shown((CAPTION.exec(rest) ?? RUN_IN_HEADING.exec(rest))?.[0]);
  return shortened(name && !DIVISION.test(name) ? name : shown(rest), LONGEST_TEXT);
}

function isLandmark(block: BodyBlock): boolean {
  if (block.box === 'extract') return !!termOf(block);
  if (block.box || block.apparatus) return false;
  if (block.tag === 'p') return !!block.path || LABELLED.test(innerOf(block));
  return block.tag === 'h3' ? !FENCE.test(block.text) : CAPTION.test(block.html);
}

/** A defined term's paragraph has no label, and its path ends in the term. An extract has no paths. */
function termOf(block: BodyBlock): string | undefined {
  if (block.tag !== 'p' || LABELLED.test(innerOf(block))) return undefined;
  if (block.box) return QUOTED_TERM.exec(innerOf(block))?.[1];
  const name = stepsOf(block.path ?? '')
    .at(-1)
    ?.match(/^\((.*)\)$/)?.[1];
  return DIVISION.test(name ?? '') ? undefined : name;
}

function entryOf(block: BodyBlock, next: BodyBlock | undefined, level: 0 | 1): OutlineEntry {
  const offset = block.start;
  const term = termOf(block);
  if (term) return { label: '', text: term, offset, level, letter: initialOf(term) };
  const inner = innerOf(block);
  // A label with no words of its own is followed at once by its first item.
  const text = openingWordsOf(block) || openingWordsOf(next);
  return { label: shown(LABELLED.exec(inner)?.[1]), text, offset, level };
}

const rowEntries = (block: BodyBlock, level: 0 | 1): OutlineEntry[] =>
  runsOfRows(block).map(({ letter, labels }) => ({
    label: letter ?? '',
    text: shortened(labels.map(({ html }) => shown(html)).join(', '), LONGEST_TEXT),
    offset: labels[0].start,
    level,
    letter,
  }));

export function hasOutline(blocks: BodyBlock[]): boolean {
  const last = blocks.at(-1);
  const isLong = !!last && last.start + last.text.length >= SHORTEST_WITH_OUTLINE;
  return isLong && (blocks.filter(isLandmark).length > 1 || blocks.some(isLongTable));
}

/**
 * The top two levels, with every defined term, figure and table. Where those are too many, the
 * second level is given only around `offset`.
 */
export function outlineOf(blocks: BodyBlock[], offset: number): OutlineEntry[] {
  const leadIns = leadInsOf(blocks);
  const terms = labelledTerms(blocks);
  const entries = blocks.flatMap((block, index) => {
    const above = leadIns[index]?.filter(isLandmark) ?? [];
    const level = above.length === 0 ? 0 : 1;
    if (!isLandmark(block)) return rowEntries(block, level);
    const term = terms.get(block);
    const isNamed = block.tag !== 'p' || !!(term ?? termOf(block));
    if (!isNamed && (above.length > 1 || above.some(termOf))) return [];
    const entry = entryOf(block, blocks[index + 1], level);
    if (term) return { ...entry, text: term, letter: initialOf(term) };
    return [entry, ...rowEntries(block, 1)];
  });
  if (entries.length <= MOST_ENTRIES) return entries;

  const tops = entries.filter(({ level }) => level === 0).map((entry) => entry.offset);
  const from = tops.filter((start) => start <= offset).at(-1) ?? 0;
  const to = tops.find((start) => start > offset) ?? Infinity;
  return entries.filter((entry) => entry.level === 0 || (entry.offset > from && entry.offset < to));
}

/** The first term of each letter. A few terms need no index. */
export function letterIndexOf(entries: OutlineEntry[]): [string, OutlineEntry][] {
  const terms = entries.filter(({ letter }) => letter);
  const firsts = new Map(terms.reverse().map((entry) => [entry.letter ?? '', entry]));
  return terms.length < FEWEST_INDEXED_TERMS
    ? []
    : [...firsts].sort(([a], [b]) => (a < b ? -1 : 1));
}
