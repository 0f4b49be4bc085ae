import type { Block } from '../../markup/blocks';
import { wordsIn } from '../parsing/runs';
import { withBuriedLabelsFreed } from './buriedLabels';
import { contentsLength } from './contentsList';
import { divisionHeadOf, holds, isCoded, type DivisionHead } from './divisions';
import { isFirstLabel } from './doubts';
import { nestParagraphs, type NestingOptions } from './nestParagraphs';
import { openingMarker } from './splitLabels';

type Options = Omit<NestingOptions, 'isFreeForm'>;

const LONGEST_NAME = 60;

/** Cuts before each block that opens something. The first piece is what precedes them all. */
function cutBefore(blocks: Block[], opens: (block: Block) => boolean): Block[][] {
  const pieces: Block[][] = [[]];
  for (const block of blocks) {
    if (opens(block)) pieces.push([]);
    pieces.at(-1)?.push(block);
  }
  return pieces;
}

function under(opener: Block, path: string, depth: number, body: Block[]): Block[] {
  const inner = body.map((block) => ({
    ...block,
    depth: depth + 1 + block.depth,
    path: block.path && path + block.path,
  }));
  return [
    { ...opener, depth, path },
    ...inner.map((block) => (block.apparatus ? { ...block, depth: 0 } : block)),
  ];
}

/** Subheads under each of which the numbering starts again, so that only they tell its lists apart. */
function namingSubheads(blocks: Block[], isUnique: (subhead: Block) => boolean): Set<Block> {
  const [opening = [], ...pieces] = cutBefore(
    blocks.filter((block) => !block.box && !block.apparatus),
    (block) => block.kind === 'heading' && !openingMarker(block),
  );
  const lists = pieces.flatMap(([subhead, ...body]) => {
    const marker = body.map(openingMarker).find(Boolean);
    return subhead && marker ? { subhead, label: marker.label } : [];
  });
  const names = ({ subhead, label }: (typeof lists)[number]) =>
    isFirstLabel(label) && isUnique(subhead) && wordsIn(subhead).length <= LONGEST_NAME;
  const areNames = !opening.some(openingMarker) && lists.length > 1 && lists.every(names);
  return new Set(areNames ? lists.map(({ subhead }) => subhead) : []);
}

/**
 * Gives the paragraphs of an appendix or SFAR their depths and paths. Each division numbers its
 * paragraphs afresh and is a step of their paths: `(Section 3)(a)`.
 */
export function nestAppendix(blocks: Block[], options: Options): Block[] {
  const uses = new Map<string, number>();
  for (const words of blocks.filter(({ kind }) => kind === 'heading').map(wordsIn)) {
    uses.set(words, (uses.get(words) ?? 0) + 1);
  }
  const isUnique = (subhead: Block) => uses.get(wordsIn(subhead)) === 1;

  function nestBody(body: Block[], heading: string): Block[] {
    const nest = (piece: Block[]) =>
      nestParagraphs(piece, { ...options, heading, isFreeForm: true });
    const naming = namingSubheads(body, isUnique);
    const [opening = [], ...lists] = cutBefore(body, (block) => naming.has(block));
    const named = lists.flatMap(([subhead, ...list]) => {
      if (!subhead) return [];
      return under(subhead, `(${wordsIn(subhead).replace(/[()#]|[.:]$/g, '')})`, 0, nest(list));
    });
    return [...nest(opening), ...named];
  }

  const contents = blocks.slice(0, contentsLength(blocks));
  const [opening = [], ...divisions] = cutBefore(
    withBuriedLabelsFreed(blocks.slice(contents.length)),
    (block) => !!divisionHeadOf(block),
  );
  let open: DivisionHead[] = [];
  return [
    ...nestBody(contents, '').map((block) => ({ ...block, path: undefined })),
    ...nestBody(opening, options.heading),
    ...divisions.flatMap(([opener, ...body]) => {
      const head = opener && divisionHeadOf(opener);
      if (!head) return [];
      open = [...open.filter((outer) => holds(outer, head)), head];
      const steps = (isCoded(head) ? [head] : open).map(
        ({ kind, number }) => `(${kind} ${number})`,
      );
      const subject = wordsIn(opener).slice(head.length).split('.')[0] ?? '';
      return under(opener, steps.join(''), open.length - 1, nestBody(body, subject));
    }),
  ];
}
