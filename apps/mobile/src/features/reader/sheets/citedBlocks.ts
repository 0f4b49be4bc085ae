import { leadInsOf, type BodyBlock } from '@avregs/edition/markup';

export interface CitedBlocks {
  leadIns: BodyBlock[];
  own: BodyBlock[];
  /** Whether the cited text goes on after `own`. */
  isCut: boolean;
}

/** A sheet draws all its text at once. */
const MOST_CHARACTERS = 6000;

function paragraphAt(blocks: BodyBlock[], opener: BodyBlock) {
  const leadIns = leadInsOf(blocks);
  return {
    leadIns: leadIns[blocks.indexOf(opener)] ?? [],
    whole: blocks.filter((block, index) => block === opener || leadIns[index]?.includes(opener)),
  };
}

/** The paragraph at `path` with all that stands under it, or without one, the whole section. */
export function citedBlocks(blocks: BodyBlock[], path?: string): CitedBlocks {
  const opener = path ? blocks.find((block) => block.path === path) : undefined;
  const { leadIns, whole } = opener
    ? paragraphAt(blocks, opener)
    : { leadIns: [], whole: blocks.filter((block) => block.apparatus !== 'source') };
  const limit = (whole[0]?.start ?? 0) + MOST_CHARACTERS;
  const own = whole.filter(
    ({ tag, start, text }) => (tag === 'table' ? start + text.length : start) < limit,
  );
  return { leadIns, own, isCut: own.length < whole.length };
}
