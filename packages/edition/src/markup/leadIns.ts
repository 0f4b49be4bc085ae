import type { BodyBlock } from './readBlocks';

const ANNOUNCES_MORE = /(?:[:—–-]|\b(?:following|follows|below)\b[^.]{0,200}\.)$/;

/** A paragraph of a list, or a definition. */
const isItem = ({ tag, path, html }: BodyBlock) =>
  tag === 'p' && (!!path || html.startsWith('<span class="label">', html.indexOf('>') + 1));

const isProse = (block: BodyBlock) => block.tag === 'p' && !isItem(block);

const announces = (block: BodyBlock) => isProse(block) && ANNOUNCES_MORE.test(block.text);

/** Whether `lead` stops governing at `block`. */
function endsAt(lead: BodyBlock, block: BodyBlock, isInnermost: boolean): boolean {
  if (lead.depth !== block.depth) return lead.depth > block.depth;
  // A box stands at the depth of its paragraph, and nothing in it ends that paragraph.
  if (block.box && !lead.box) return false;
  const isHeading = block.tag === 'h3';
  if (lead.tag === 'h3') {
    return lead.path
      ? !!block.closesList || (!!block.path && (isHeading || isItem(block)))
      : isHeading;
  }
  if (isHeading || block.closesList) return true;
  return isItem(lead) ? isItem(block) : isInnermost && announces(block);
}

/** Those of the `open` blocks that still govern `block`. */
function governing(open: BodyBlock[], block: BodyBlock, before?: BodyBlock): BodyBlock[] {
  const outside = block.opensBox || !block.box ? open.filter((lead) => !lead.box) : open;
  const ended = outside.findIndex((lead) => endsAt(lead, block, lead === outside.at(-1)));
  const kept = ended < 0 ? outside : outside.slice(0, ended);
  // The sentence that opens a list may stand at the depth of its items.
  const follows = before && isItem(block) && isProse(before) && before.depth <= block.depth;
  if (!follows || before.apparatus || before.box !== block.box) return kept;
  if (ended >= 0 && !announces(before)) return kept;
  const isReplaced = (lead: BodyBlock) => isProse(lead) && lead.depth >= before.depth;
  return [...kept.filter((lead) => !isReplaced(lead)), before];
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
    // A list without labels ends with its sentence, or with the table that it announced.
    const endsList = block.tag !== 'p' || block.text.endsWith('.');
    if (block.tag === 'h3' || isItem(block) || announces(block)) open = [...leadIns, block];
    else if (endsList && last && isProse(last) && !last.opensBox) open = leadIns.slice(0, -1);
    else open = leadIns;
    return leadIns;
  });
}
