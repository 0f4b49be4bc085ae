import type { Box } from '@avregs/edition/markup';
import type { AnyNode, Element } from 'domhandler';

import type { Block } from '../../markup/blocks';
import type { Dialect } from '../parsing/dialect';
import { classesOf, hasClass, isNamed, lineOf } from '../parsing/dom';
import { asHeadings, boxed, indented } from '../parsing/placement';
import { blocksOfRuns, readFlow } from '../parsing/readFlow';
import { readRuns } from '../parsing/readRuns';
import { readTable } from '../parsing/readTable';
import { labelOf } from './listLabels';

const BOXES: Box[] = ['caution', 'note', 'example', 'phraseology', 'reference'];

/** The box that opens with a title such as `NOTE-`. */
export const boxTitled = (text: string) =>
  BOXES.find((box) => new RegExp(`^${box}s? ?[-:\u2010-\u2015\u2212]`, 'i').test(text));

/** The title decides before the class does, because a caution is marked up as a note. */
const boxOf = (aside: Element) =>
  boxTitled(lineOf(aside)) ?? BOXES.find((box) => classesOf(aside).includes(`${box}-box`));

function readFigure(figure: Element, dialect: Dialect): Block[] {
  const isCaption = (node: AnyNode) => isNamed(node, 'figcaption');
  const caption = readRuns(figure.children.filter(isCaption), dialect);
  const content = figure.children.filter((node) => !isCaption(node));
  const blocks = readBlocks(content, dialect);
  const [first, ...rest] = blocks;
  if (first?.kind === 'figure' && first.caption.length === 0) {
    return [{ ...first, caption }, ...rest];
  }
  return [...blocksOfRuns(caption), ...blocks];
}

/** Everything in the item stands at its depth, and its own lists one deeper. */
function readItem(item: Element, dialect: Dialect): Block[] {
  const text = labelOf(item);
  const step = text === '•' ? undefined : text.replace('.', '');
  const blocks = readBlocks(item.children, dialect);
  const [first] = blocks;
  const opensWithText = first?.kind === 'paragraph' && !first.label && !first.box;
  const runs = opensWithText ? first.runs : [];
  const rest = blocks.slice(opensWithText ? 1 : 0).map((block) => ({
    ...block,
    path: block.path && step ? step + block.path : undefined,
  }));
  const label = [{ text, supplied: true }];
  return indented([{ kind: 'paragraph', depth: 0, path: step, label, runs }, ...rest], 1);
}

function readBlock(element: Element, dialect: Dialect): Block[] {
  if (element.name === 'table') return readTable(element, dialect);
  if (element.name === 'figure') return readFigure(element, dialect);
  if (element.name === 'li') return readItem(element, dialect);
  if (hasClass(element, 'block-title')) return blocksOfRuns(readRuns([element], dialect));
  const blocks = readBlocks(element.children, dialect);
  if (element.name === 'aside') return boxed(outdented(blocks), boxOf(element) ?? 'note');
  return /^h\d$/.test(element.name) ? asHeadings(blocks) : blocks;
}

/** The outermost list of a paragraph or a box is not indented, so what follows it is marked. */
export const outdented = (blocks: Block[]): Block[] =>
  blocks.map((block, index) => ({
    ...block,
    depth: Math.max(block.depth - 1, 0),
    closesList: block.depth === 0 && !!blocks[index - 1]?.depth && !(block.box && !block.opensBox),
  }));

/** Text has depth 0 and a list's items depth 1. Their paths are as in `c3(a)`. */
export function readBlocks(nodes: AnyNode[], dialect: Dialect): Block[] {
  return readFlow(nodes, dialect, (element) => readBlock(element, dialect));
}
