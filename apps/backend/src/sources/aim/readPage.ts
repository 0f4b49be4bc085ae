import { foldDashes, sectionIds } from '@avregs/edition/format';
import { isTag, type AnyNode, type Element } from 'domhandler';
import { existsOne } from 'domutils';

import type { DraftSection } from '../draft';
import { outdented, readBlocks } from '../faa/readBlocks';
import { checkWords, type ParsedText } from '../parsing/checkWords';
import type { Dialect } from '../parsing/dialect';
import { hasClass, isNamed, lineOf } from '../parsing/dom';
import { withUniquePaths } from '../parsing/placement';
import { SourceError } from '../source';
import { continueRestartedLists } from './restartedLists';
import { returnSpilledItems } from './spilledItems';

export interface Page {
  /** Its `h1` and, on a section's page, the section's title. */
  titles: string[];
  /** What stands before the first numbered paragraph; all of an appendix. */
  opening: ParsedText['blocks'];
  paragraphs: DraftSection[];
}

const NUMBERED = /^(\d+) ?- ?(\d+) ?- ?(\d+)\.? ?/;

const isTitle = (node: AnyNode) => isNamed(node, 'h1') || hasClass(node, 'section-title');

/** The number in the heading's text is the one that readers see, so it outranks the `id`. */
function numberOf(node: AnyNode): string | undefined {
  if (!isTag(node) || !(node.name === 'h4' || hasClass(node, 'paragraph-title'))) return undefined;
  const match = NUMBERED.exec(foldDashes(lineOf(node))) ?? NUMBERED.exec(node.attribs.id ?? '');
  return match?.slice(1).join('-');
}

const isLandmark = (node: AnyNode) => isTitle(node) || numberOf(node) !== undefined;

/** Opens every wrapper round a title or a paragraph heading, so that these become siblings. */
function flatten(node: AnyNode): AnyNode[] {
  const isWrapper = isTag(node) && !isLandmark(node) && existsOne(isLandmark, node.children);
  return isWrapper ? node.children.flatMap(flatten) : [node];
}

/** A paragraph has no element of its own: it is everything up to the next heading. */
export function readPage(main: Element, dialect: Dialect): Page {
  // The word check reads the page as it was served.
  const repaired = main.cloneNode(true);
  returnSpilledItems(repaired);
  const nodes = repaired.children.flatMap(flatten);
  const titles: string[] = [];
  const opening: AnyNode[] = [];
  const numbered: { number: string; lead: string; nodes: AnyNode[] }[] = [];
  let hasText = false;
  for (const node of nodes) {
    const number = numberOf(node);
    if (number) numbered.push({ number, lead: lineOf(node), nodes: [] });
    else if (!hasText && isTitle(node)) titles.push(lineOf(node));
    else (numbered.at(-1)?.nodes ?? opening).push(node);
    hasText ||= !isTitle(node) && lineOf(node) !== '';
  }

  const read = (own: AnyNode[]) =>
    continueRestartedLists(withUniquePaths(outdented(readBlocks(own, dialect))));
  const start = { name: 'the opening text', lead: titles.join(' '), blocks: read(opening) };
  const passages = numbered.map(({ number, lead, nodes: own }) => ({
    number,
    name: `AIM ${number}`,
    lead,
    blocks: read(own),
  }));
  if (start.blocks.length + passages.length === 0) {
    throw new SourceError(dialect.url, 'the page has no text');
  }
  checkWords(dialect.url, [main], [start, ...passages]);

  const paragraphs = passages.map(({ number, name, lead, blocks }): DraftSection => {
    const heading = lead.slice(NUMBERED.exec(foldDashes(lead))?.[0].length) || name;
    const reserved = /^[[(]?reserved[\])]?$/i.test(heading);
    const id = sectionIds.manual(number);
    return { kind: 'section', id, citation: name, heading, reserved, blocks };
  });
  return { titles, opening: start.blocks, paragraphs };
}
