import { isTag, isText as isTextNode, type AnyNode, type Element } from 'domhandler';
import { filter } from 'domutils';

import { isText, type Block } from '../../markup/blocks';
import { itemsOf, levelOf } from '../faa/listLabels';
import { findAll, findOne } from '../faa/loadPage';
import { boxTitled, outdented, readBlocks } from '../faa/readBlocks';
import { checkWords } from '../parsing/checkWords';
import type { Dialect } from '../parsing/dialect';
import { hasClass, isNamed, lineOf } from '../parsing/dom';
import { boxed, indented } from '../parsing/placement';
import { blocksOfRuns } from '../parsing/readFlow';
import { readRuns } from '../parsing/readRuns';
import { sliceRuns, textOf, tidyRuns, trimRuns } from '../parsing/runs';
import { SourceError } from '../source';
import { splitTerm } from './splitTerm';

export interface GlossaryEntry {
  term: string;
  /** The term and its dash, as written. */
  lead: string;
  blocks: Block[];
}

const SUB_ITEM = /^\((?:[a-z]|\d\d?)\)(?= )/;
const ICONS = /[📖↗]\ufe0f?/gu;

const ours = (text: string) => ({ text, supplied: true });

function removeIcons(article: Element): void {
  for (const pointer of findAll('.cross-ref', article)) {
    for (const node of filter(isTextNode, pointer).filter(isTextNode)) {
      node.data = node.data.replace(ICONS, '');
    }
  }
}

function openEntry(node: AnyNode, dialect: Dialect): GlossaryEntry | undefined {
  if (!isTag(node) || node.name !== 'p' || hasClass(node, 'glossary-cross-reference')) return;
  const dfn = findOne('dfn', node);
  // A few entries have lost their class, but still open with capitals and a dash.
  const looksLikeEntry = hasClass(node, 'CLASS_21') && /^[A-Z]{2}/.test(lineOf(node));
  if (!dfn && !hasClass(node, 'glossary-term-entry') && !looksLikeEntry) return;
  const runs = readRuns(node.children, dialect);
  const text = textOf(runs).replaceAll('\n', ' ');
  const marked = dfn ? lineOf(dfn) : '';
  const split = splitTerm(text, text.startsWith(marked) ? marked.length : 0);
  if (!split) return;
  const blocks = blocksOfRuns(trimRuns(sliceRuns(runs, split.definitionStart)));
  return { term: split.term, lead: text.slice(0, split.definitionStart), blocks };
}

/** The site draws a pointer as a chip; the printed glossary writes "(See TERM.)". */
function readPointer(pointer: Element, dialect: Dialect): Block[] {
  const runs = readRuns(pointer.children, dialect);
  const text = textOf(runs);
  if (text === '' || text.startsWith('(')) return blocksOfRuns(runs);
  return blocksOfRuns(tidyRuns([ours('('), ...runs, ours(text.endsWith('.') ? ')' : '.)')]));
}

function readParagraph(paragraph: Element, dialect: Dialect, listDepth: number): Block[] {
  if (hasClass(paragraph, 'glossary-cross-reference')) return readPointer(paragraph, dialect);
  const runs = readRuns(paragraph.children, dialect);
  const box = boxTitled(textOf(runs));
  if (box) return boxed(blocksOfRuns(runs), box);
  const end = SUB_ITEM.exec(textOf(runs))?.[0].length;
  if (!end) return blocksOfRuns(runs);
  const label = sliceRuns(runs, 0, end).filter(isText);
  return [{ kind: 'paragraph', depth: listDepth + 1, label, runs: trimRuns(sliceRuns(runs, end)) }];
}

const isAside = (node: AnyNode) =>
  isNamed(node, 'aside') ||
  boxTitled(lineOf(node)) !== undefined ||
  SUB_ITEM.test(lineOf(node)) ||
  /^(?:\(?(?:See|Refer to)\b|$)/.test(lineOf(node));

/**
 * The site flattens nested lists, and restarts a list wherever a pointer, a note or a nested list
 * interrupts it. Here such a list counts on, and a numbered list stands under the lettered one
 * before it.
 */
function readDefinition(nodes: AnyNode[], dialect: Dialect): Block[] {
  let interrupted: (Element | undefined)[] = [];
  let hasLetters = false;
  let listDepth = 0;
  return nodes.flatMap((node) => {
    if (isTag(node) && node.name === 'ol') {
      const earlier = interrupted[levelOf(node)];
      if (earlier) {
        node.attribs.start ??= String(Number(earlier.attribs.start ?? 1) + itemsOf(earlier).length);
      }
      interrupted.length = levelOf(node);
      interrupted.push(node);
      hasLetters ||= levelOf(node) === 0;
      listDepth = hasLetters ? levelOf(node) : 0;
      const items = indented(outdented(readBlocks([node], dialect)), listDepth);
      return items.map((item) => ({ ...item, path: undefined }));
    }
    if (!isAside(node)) interrupted = [];
    if (isTag(node) && node.name === 'p') return readParagraph(node, dialect, listDepth);
    return readBlocks([node], dialect);
  });
}

/** An entry owns everything up to the next. `notes` is any text before the first. */
export function readLetter(article: Element, dialect: Dialect) {
  removeIcons(article);
  const heading = article.children.find((node) => lineOf(node) !== '');
  const letter = heading && /^[A-Z]$/.test(lineOf(heading)) ? heading : undefined;
  const start = { term: 'the opening text', lead: lineOf(letter ?? []), blocks: [] };
  const pieces: { entry: GlossaryEntry; nodes: AnyNode[] }[] = [{ entry: start, nodes: [] }];
  for (const node of article.children.filter((child) => child !== letter)) {
    const entry = openEntry(node, dialect);
    if (entry) pieces.push({ entry, nodes: [] });
    else pieces.at(-1)?.nodes.push(node);
  }
  const passages = pieces.map(({ entry, nodes }) => ({
    ...entry,
    name: entry.term,
    blocks: [...entry.blocks, ...readDefinition(nodes, dialect)],
  }));
  checkWords(dialect.url, [article], passages);
  const [opening, ...entries] = passages;
  if (entries.length === 0) throw new SourceError(dialect.url, 'the page has no glossary entries');
  return { notes: opening?.blocks ?? [], entries };
}
