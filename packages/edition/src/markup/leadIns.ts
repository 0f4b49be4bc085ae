import type { BodyBlock } from './readBlocks';

const ANNOUNCES_MORE = /(?:[:—–-]|\b(?:following|follows|below)\b[^.]{0,200}\.)$/;

/** A paragraph of a list, or a definition. */
const isItem = ({ tag, path, html }: BodyBlock) =>
  tag === 'p' && (!!path || html.startsWith('<span class="label">', html.indexOf('>') + 1));

/** Text with no label that announces what follows, and so may stand at the depth of its own list. */
const isIntro = (block: BodyBlock) =>
  block.tag === 'p' && !isItem(block) && ANNOUNCES_MORE.test(block.text);

/** Those of the `open` blocks that still govern `block`. */
function governing(open: BodyBlock[], block: BodyBlock, before?: BodyBlock): BodyBlock[] {
  const outside = block.opensBox || !block.box ? open.filter((lead) => !lead.box) : open;
  const startsAnew = isItem(block) || !!block.closesList;
  const ended = outside.findIndex((lead, index) => {
    if (lead.depth > block.depth) return true;
    // A box stands at the depth of its paragraph, and nothing in it ends that paragraph.
    if (lead.depth < block.depth || (block.box && !lead.box)) return false;
    if (block.tag === 'h3') return true;
    if (isItem(lead)) return startsAnew;
    return lead.tag !== 'h3' && (!!block.closesList || (isIntro(block) && !outside[index + 1]));
  });
  if (ended < 0) return outside;
  const kept = outside.slice(0, ended);
  const isAnnounced = isItem(block) && before && before === outside.at(-1) && isIntro(before);
  if (!isAnnounced) return kept;
  return [...kept.filter((lead) => !isIntro(lead) || lead.depth < block.depth), before];
}

/**
 * For each block, the blocks that must be read before it makes sense, outermost first: the
 * subheading that it stands under, the sentence that opens its list, and the paragraphs above it.
 */
export function leadInsOf(blocks: readonly BodyBlock[]): BodyBlock[][] {
  let open: BodyBlock[] = [];
  return blocks.map((block, index) => {
    if (block.apparatus) return [];
    const leadIns = governing(open, block, blocks[index - 1]);
    const last = leadIns.at(-1);
    if (block.tag === 'h3' || isItem(block) || isIntro(block)) open = [...leadIns, block];
    // A list without labels ends with its sentence, or with the table that it announced.
    else if (
      last &&
      isIntro(last) &&
      !last.opensBox &&
      (block.tag !== 'p' || block.text.endsWith('.'))
    )
      open = leadIns.slice(0, -1);
    else open = leadIns;
    return leadIns;
  });
}
