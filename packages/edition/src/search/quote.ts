import { exhibitName, leadInsOf, owningPaths, type BodyBlock } from '../markup';
import { CUT_MARK, cutLeadIn, cutToSentences, lengthOf } from './cuts';
import { tableLines } from './quoteTable';
import type { Quotation } from './results';

/** Lead-ins are cut, and lists broken off, to keep a quotation near this length. */
const LENGTH = 500;
/** No more blocks than this can follow the quoted one within that length. */
const MOST_BLOCKS = 100;
/** The items of a longer list have little to do with their neighbours. */
const SHORT_LIST = 16;

const addsMeaning = ({ box, text }: BodyBlock) => box !== 'reference' && text !== '';

const isLabelled = ({ html }: BodyBlock) => /^<p[^>]*><span class="label">/.test(html);

/** The manual sets some numbered tables and figures after a paragraph on another subject. */
const standsApart = ({ path = '' }: BodyBlock, host?: BodyBlock) =>
  exhibitName(path) &&
  host &&
  host.text.length > 100 &&
  !/:$|\b(?:TBL|FIG|table|figure|following|below)/i.test(host.text);

/** The block from the sentence or row at `offset` on. A paragraph that fits is whole. */
function blockText(block: BodyBlock, offset: number, room: number): string {
  if (block.tag === 'table') return tableLines(block, offset, room).join('\n');
  if (block.text.length <= room) return block.text;
  const start = Math.max(0, offset - block.start);
  return cutToSentences(block.text, { start, end: start + room });
}

/** The nearest lead-in has first call on the room. */
function leadInTexts(leadIns: BodyBlock[], room: number): string[] {
  const nearest = leadIns.length - 1;
  const texts = leadIns.map(({ text }, index) => cutLeadIn(text, index === nearest, 0));
  for (const [index, { text }] of [...leadIns.entries()].reverse()) {
    const spare = room - lengthOf(texts);
    if (spare <= 0) break;
    const fits = text.length - (texts[index]?.length ?? 0) <= spare;
    texts[index] = fits ? text : cutLeadIn(text, index === nearest, spare);
  }
  return texts;
}

/** What is shown of each block, in order, with a mark wherever blocks are passed over. */
function joined(blocks: BodyBlock[], shown: Map<BodyBlock, string>, breaksOff: boolean): string {
  let [text, isCut] = ['', false];
  const marked = () => (text === '' || text.endsWith(CUT_MARK) ? text : `${text} ${CUT_MARK}`);
  for (const block of blocks) {
    const line = shown.get(block);
    if (line) text = `${isCut && !line.startsWith(CUT_MARK) ? marked() : text}\n${line}`;
    if (block.text !== '') isCut = !line;
  }
  return (breaksOff ? marked() : text).slice(1);
}

/**
 * The paragraph, sentences or table row at `offset`, after its lead-ins, with what it opens and as
 * much of its own list as fits. Editorial and source notes are passed over.
 */
export function quoteAt(allBlocks: BodyBlock[], offset: number): Quotation {
  const quotable = allBlocks.filter(({ apparatus, text }) => !apparatus && text !== '');
  const block = quotable.filter(({ start }) => start <= offset).at(-1) ?? quotable[0];
  if (!block) return { snippet: { text: '', bold: [] } };
  const at = allBlocks.indexOf(block);
  const from =
    offset < block.start + block.text.length ? Math.max(offset, block.start) : block.start;
  const blocks = allBlocks.slice(0, at + MOST_BLOCKS);
  const allLeadIns = leadInsOf(blocks);
  const above = allLeadIns[at] ?? [];
  const leadIns = standsApart(block, above.at(-1)) ? [] : above;
  const under = (leadIn: BodyBlock) =>
    blocks.filter((one, index) => allLeadIns[index]?.includes(leadIn) && addsMeaning(one));

  const room = Math.max(LENGTH / 2, LENGTH - lengthOf(leadInTexts(leadIns, 0)));
  // Further rows of a table matter less than the whole of what leads into it.
  const forRows = LENGTH - lengthOf(leadIns.map(({ text }) => text));
  const shown = new Map([[block, blockText(block, from, block.tag === 'table' ? forRows : room)]]);
  const used = () => lengthOf([...shown.values()]);
  const opened = under(block);
  for (const next of opened) if (used() < room) shown.set(next, blockText(next, 0, room - used()));
  leadInTexts(leadIns, LENGTH - used()).forEach((text, i) => shown.set(leadIns[i] ?? block, text));

  const list = isLabelled(block) ? under(leadIns.at(-1) ?? block) : opened;
  const later = list.filter((one) => one.start > block.start && !shown.has(one));
  const earlier = list.filter((one) => one.start < block.start).reverse();
  for (const side of list.length <= SHORT_LIST ? [later, earlier] : []) {
    for (const item of side) {
      if (item.tag === 'table' || used() + item.text.length > LENGTH) break;
      shown.set(item, item.text);
    }
  }
  const text = joined(
    blocks,
    shown,
    later.some((one) => !shown.has(one)),
  );
  return { path: owningPaths(blocks)[at] || undefined, offset: from, snippet: { text, bold: [] } };
}
