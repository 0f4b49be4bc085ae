import type { Block } from '../../markup/blocks';
import { textOf } from '../parsing/runs';
import { inferDepths, type Marker } from './inferDepths';
import { splitLabels } from './splitLabels';

interface Entry {
  block: Block;
  marker?: Marker;
  isFlush: boolean;
}

export interface NestingOptions {
  /** An appendix, note or quotation: its labels give depths, but no paths that could be cited. */
  isFreeForm: boolean;
  heading: string;
  /** Paragraphs that the source sets flush left. */
  flush: ReadonlySet<Block>;
}

const DEFINITIONS_HEADING = /\b(?:definitions?|defined|abbreviations|glossary|meanings?|terms)\b/i;
const ANNOUNCES_TERMS = /\b(?:definitions?|meanings?|as used in|purposes? of this)\b/i;
/** An appendix's own divisions, written as paragraphs: `Section 3.`, `A36.1.2`. */
const FREE_FORM_DIVISION = /^(?:(?:Section|SECTION|Sec\.) \w|[A-Za-z]?\d+\.\d)/;

const isNested = (block: Block) => !block.box && !block.apparatus;
const wordsIn = (block: Block) => (block.kind === 'paragraph' ? textOf(block.runs) : '');
const leadsIn = (block: Block) => /[:—–]$/.test(wordsIn(block));

function isDivision({ block, marker }: Entry, { isFreeForm }: NestingOptions): boolean {
  if (marker || !isNested(block)) return false;
  return block.kind === 'heading' || (isFreeForm && FREE_FORM_DIVISION.test(wordsIn(block)));
}

function markEntries(blocks: Block[], options: NestingOptions): Entry[] {
  const isAllTerms = DEFINITIONS_HEADING.test(options.heading);
  let isAnnounced = false;
  return blocks.flatMap((block): Entry[] => {
    const isFlush = options.flush.has(block);
    if (block.kind !== 'paragraph' || !isNested(block)) return [{ block, isFlush }];
    const isNumberedPart = options.isFreeForm && FREE_FORM_DIVISION.test(wordsIn(block));
    const expectsTerms = !isFlush && (isAllTerms || isAnnounced);
    const parts = isNumberedPart
      ? [{ block, marker: undefined }]
      : splitLabels(block, { allowsDotted: options.isFreeForm, expectsTerms });
    const isTerm = parts[0]?.marker?.form === 'term';
    const isListItem = isAnnounced && parts[0]?.marker?.label.match(/^(?:\d+|[ivx]+|[A-Z])$/);
    if (!isTerm && !isListItem) isAnnounced = ANNOUNCES_TERMS.test(wordsIn(block));
    return parts.map((part) => ({ ...part, isFlush }));
  });
}

function markersInContext(entries: Entry[], options: NestingOptions): Marker[] {
  let follows: Marker['follows'];
  return entries.flatMap((entry) => {
    const { block, marker } = entry;
    if (marker) {
      const placed = { ...marker, follows };
      follows = leadsIn(block) ? 'leadIn' : undefined;
      return placed;
    }
    if (isDivision(entry, options)) follows = 'heading';
    else if (follows !== 'heading') follows = wordsIn(block) && !block.box ? 'text' : undefined;
    return [];
  });
}

/**
 * Gives labelled paragraphs and definitions their depths and paths. Any other block stands at the
 * depth of the paragraph before it, except flush text after a list, which resumes the list's parent.
 */
export function nestParagraphs(blocks: Block[], options: NestingOptions): Block[] {
  const entries = markEntries(blocks, options);
  const depths = inferDepths(markersInContext(entries, options));
  const path: string[] = [];
  let next = 0;
  let depth = 0;
  return entries.map((entry, index) => {
    const { block, marker } = entry;
    if (marker) {
      depth = depths[next++] ?? 0;
      path.splice(depth, Infinity, `(${marker.label})`);
      return { ...block, depth, path: options.isFreeForm ? undefined : path.join('') };
    }
    if (block.apparatus) return block;
    const before = entries[index - 1];
    const endsList = before?.marker && !leadsIn(before.block) && (depths[next] ?? -1) < depth;
    if (isDivision(entry, options)) depth = 0;
    else if (entry.isFlush && endsList) depth = Math.max(depth - 1, 0);
    return { ...block, depth: depth + block.depth };
  });
}
