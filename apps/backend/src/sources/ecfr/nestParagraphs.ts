import type { Block } from '../../markup/blocks';
import { hasMark, wordsIn } from '../parsing/runs';
import { findDoubts, isFirstLabel } from './doubts';
import { inferDepths, type Marker } from './inferDepths';
import { openingMarker, splitLabels } from './splitLabels';

interface Entry {
  block: Block;
  marker?: Marker;
  isFlush: boolean;
}

export interface NestingOptions {
  /** An appendix, note or quotation. It follows no one order, so doubtful labels get no path. */
  isFreeForm: boolean;
  heading: string;
  /** Paragraphs that the source sets flush left. */
  flush: ReadonlySet<Block>;
}

const DEFINITIONS_HEADING = /\b(?:definitions?|defined|abbreviations|glossary|meanings?|terms)\b/i;
const ANNOUNCES_TERMS = /\b(?:definitions?|meanings?|as used in|purposes? of this)\b/i;
const SPEAKS_OF_THE_WHOLE = /^(?:This (?:section|appendix|SFAR)|In witness)\b/i;

const isNested = (block: Block) => !block.box && !block.apparatus;
const leadsIn = (block: Block) => block.kind === 'heading' || /[:—–]$/.test(wordsIn(block));
const isSubhead = ({ block, marker }: Entry) =>
  block.kind === 'heading' && !marker && isNested(block);

/** An appendix's long paragraphs speak of purposes and meanings without defining anything. */
const announcesTerms = (block: Block, { isFreeForm }: NestingOptions) =>
  ANNOUNCES_TERMS.test(wordsIn(block)) &&
  (!isFreeForm || leadsIn(block) || DEFINITIONS_HEADING.test(wordsIn(block).slice(0, 20)));

function markEntries(blocks: Block[], options: NestingOptions): Entry[] {
  const isAllTerms = DEFINITIONS_HEADING.test(options.heading);
  let isAnnounced = false;
  return blocks.flatMap((block): Entry[] => {
    const isFlush = options.flush.has(block);
    if (block.kind !== 'paragraph' || !isNested(block)) {
      const marker = options.isFreeForm && isNested(block) ? openingMarker(block) : undefined;
      return [{ block, marker, isFlush }];
    }
    const expectsTerms = !isFlush && (isAllTerms || isAnnounced);
    const parts = splitLabels(block, { allowsDotted: options.isFreeForm, expectsTerms });
    const isTerm = parts[0]?.marker?.form === 'term';
    const isListItem = isAnnounced && parts[0]?.marker?.label.match(/^(?:\d+|[ivx]+|[A-Z])$/);
    if (!isTerm && !isListItem) isAnnounced = announcesTerms(block, options);
    return parts.map((part) => ({ ...part, isFlush }));
  });
}

function markersInContext(entries: Entry[], { isFreeForm }: NestingOptions): Marker[] {
  let follows: Marker['follows'];
  return entries.flatMap((entry) => {
    const { block, marker } = entry;
    if (marker) {
      const placed = { ...marker, follows };
      follows = leadsIn(block) ? 'leadIn' : undefined;
      return placed;
    }
    // An appendix's lists run on under its subheads, which `nestAppendix` has seen to.
    if (isSubhead(entry)) follows = isFreeForm ? (follows ?? 'text') : 'heading';
    else if (follows !== 'heading') follows = wordsIn(block) && !block.box ? 'text' : undefined;
    return [];
  });
}

/** `(c) Horizontal extent.` in italics is only the title of the text after it. */
const isSubjectOnly = (block: Block) =>
  'runs' in block && (/\w$/.test(wordsIn(block)) || block.runs.every((run) => hasMark(run, 'i')));

/** How unlabelled text stands to the last item of a list, if it is no part of that item. */
function closingKind({ block, isFlush }: Entry, { block: item, marker }: Entry) {
  if (block.kind !== 'paragraph' || !isNested(block)) return undefined;
  if (!marker || leadsIn(item) || isSubjectOnly(item)) return undefined;
  const isSentence = wordsIn(item).endsWith('.') && /^[A-Z]/.test(wordsIn(block));
  if (!isSentence) return isFlush ? 'clause' : undefined;
  if (!isFlush && (marker.form === 'term' || isFirstLabel(marker.label))) return undefined;
  return SPEAKS_OF_THE_WHOLE.test(wordsIn(block)) ? 'conclusion' : 'sentence';
}

/**
 * Gives labelled paragraphs and definitions their depths and paths. Any other block stands at the
 * depth of the paragraph before it, except text that closes a list, which resumes the list's owner.
 */
export function nestParagraphs(blocks: Block[], options: NestingOptions): Block[] {
  const entries = markEntries(blocks, options);
  const markers = markersInContext(entries, options);
  const depths = inferDepths(markers);
  const items = markers.map((marker, index) => ({ ...marker, depth: depths[index] ?? 0 }));
  const doubts = options.isFreeForm ? findDoubts(items) : [];
  const path: string[] = [];
  let next = 0;
  let depth = 0;
  return entries.map((entry, index) => {
    const { block, marker } = entry;
    if (marker) {
      depth = depths[next] ?? 0;
      path.splice(depth, Infinity, `(${marker.label})`);
      return {
        ...block,
        depth,
        ...(doubts[next++] ? { closesList: true } : { path: path.join('') }),
      };
    }
    if (block.apparatus) return block;
    const before = entries[index - 1];
    const nextDepth = depths[next] ?? -1;
    if (isSubhead(entry) && before && next > 0 && !leadsIn(before.block)) {
      depth = Math.max(nextDepth, 0);
      return { ...block, depth, closesList: true };
    }
    const closing = before && nextDepth < depth && closingKind(entry, before);
    if (!closing) return { ...block, depth: depth + block.depth };
    // Where several lists end at once, only the outermost owner surely holds a new sentence.
    const owners = { clause: depth, sentence: Math.max(nextDepth, 0), conclusion: nextDepth };
    const owner = Math.min(owners[closing], depth - 1);
    depth = Math.max(owner, 0);
    return { ...block, depth, closesList: owner < 0 };
  });
}
