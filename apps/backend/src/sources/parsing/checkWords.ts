import { toPlainText } from '@avregs/edition/markup';
import { isTag, isText as isTextNode, type AnyNode } from 'domhandler';

import { isText, picturesOf, type Block, type Run } from '../../markup/blocks';
import { toBodyHtml } from '../../markup/toBodyHtml';
import { SourceError } from '../source';
import { INVISIBLE, isNamed } from './dom';

/** A stretch of the parser's result: a section, or a group's own title and notes. */
export interface ParsedText {
  name: string;
  /** Text that the draft keeps outside the body: the number and heading. */
  lead: string;
  blocks: Block[];
}

const SEPARATES_WORDS = /^(?:p|fp.*|h\d|hd\d|hed|head|br|div|li|td|th|aside|(?:fig)?caption)$/;

/** A caption is shown above its table and the table's notes below, wherever they are written. */
const displayOrder = (node: AnyNode) =>
  isNamed(node, 'caption', 'figcaption') ? -1 : Number(isNamed(node, 'tfoot'));

/** Stands for an image on both sides, so that images are counted too. */
const IMAGE = '\ufffc';

/** The source's text by a walk of its own, which knows nothing of blocks, labels or styles. */
function sourceText(node: AnyNode): string {
  if (isTextNode(node)) return isNamed(node.next, 'ac') ? node.data.trimEnd() : node.data;
  if (!isTag(node) || node.name === 'revtxt') return '';
  if (node.name === 'img') return node.attribs.src?.trim() ? IMAGE : '';
  const children = isNamed(node, 'table', 'figure')
    ? node.children.toSorted((a, b) => displayOrder(a) - displayOrder(b))
    : node.children;
  const text = children.map(sourceText).join('');
  return SEPARATES_WORDS.test(node.name) ? ` ${text} ` : text;
}

const sourceRuns = (runs: Run[]) => runs.filter((run) => isText(run) && !run.supplied);

/** The block less what the parser added to it. */
function withoutAdditions(block: Block): Block {
  if (block.kind === 'heading') return { ...block, runs: sourceRuns(block.runs) };
  if (block.kind === 'figure')
    return { kind: 'heading', depth: 0, runs: sourceRuns(block.caption) };
  if (block.kind === 'paragraph') {
    const label = block.label?.filter((run) => !run.supplied);
    return { ...block, label, runs: sourceRuns(block.runs) };
  }
  const strip = (rows: typeof block.body) =>
    rows.map((row) => row.map((cell) => ({ ...cell, runs: sourceRuns(cell.runs) })));
  const [head, body, foot] = [strip(block.head), strip(block.body), strip(block.foot)];
  return { ...block, caption: sourceRuns(block.caption), head, body, foot };
}

/** Titles are recased, slashes, dashes and degree signs are folded, and `^` opens a superscript. */
function wordsOf(text: string): string[] {
  const folded = text
    .replace(INVISIBLE, '')
    .replace(/[\ufffc^]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replaceAll('⁄', '/')
    .replaceAll('∘', '°');
  return folded.toUpperCase().match(/\S+/g) ?? [];
}

/**
 * Fails the book unless the passages hold every character of `nodes`, once and in order, and as
 * many images. The parser may split a word, as it splits `(a)(1)`, but may never join two.
 */
export function checkWords(url: string, nodes: AnyNode[], passages: ParsedText[]): void {
  const source = nodes.map(sourceText).join('');
  const expected = wordsOf(source);
  let index = 0;
  let matched = 0;
  const fail = (name: string, cause: string) => {
    throw new SourceError(url, `${name} does not match its source: ${cause}`);
  };
  const nextWords = () =>
    `"${expected
      .slice(index, index + 8)
      .join(' ')
      .toLowerCase()}"`;

  for (const { name, lead, blocks } of passages) {
    const body = toPlainText(toBodyHtml(blocks.map(withoutAdditions)));
    for (const word of wordsOf(`${lead} ${body}`)) {
      const wanted = expected[index];
      if (wanted === undefined) return fail(name, `"${word.toLowerCase()}" was added`);
      if (!wanted.startsWith(word, matched)) return fail(name, `lost words at ${nextWords()}`);
      matched += word.length;
      if (matched === wanted.length) [index, matched] = [index + 1, 0];
    }
  }
  const name = passages.at(-1)?.name ?? 'the page';
  if (index < expected.length) fail(name, `lost words at ${nextWords()}`);
  const pictures = passages.flatMap(({ blocks }) => blocks.flatMap(picturesOf));
  if (pictures.length < source.split(IMAGE).length - 1) fail(name, 'an image was lost');
}
