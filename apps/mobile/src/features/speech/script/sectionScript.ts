import { BOOK_TRAITS } from '@avregs/edition/format';
import { readBlocks, toPlainText, type BodyBlock } from '@avregs/edition/markup';

import type { Section } from '../../../db/sectionRepository';
import { labelsIn, spokenLabel } from './citations';
import { toPieces } from './sentences';
import { footnotesOf } from './superscripts';
import { tableLines } from './tableLines';
import { markupToWords, textToWords } from './words';

type Readable = Pick<Section, 'book' | 'citation' | 'heading' | 'bodyHtml'>;

const LABEL = /<span class="label">(.*?)<\/span> /;
const SIMPLE_LABEL = /^\(?(\w+)[.)]$/;

/** An appendix can letter the paragraphs of a number, and then `(i)` follows an `(h)`. */
function followsLetter(path: string, paths: Set<string | undefined>): boolean {
  const [, parent, letter] = /^(.*)\(([a-z])\)$/.exec(path) ?? [];
  return !!letter && paths.has(`${parent}(${String.fromCharCode(letter.charCodeAt(0) - 1)})`);
}

function paragraphLine(
  { html, path = '', depth }: BodyBlock,
  paths: Set<string | undefined>,
  say: (html: string) => string,
) {
  const label = SIMPLE_LABEL.exec(toPlainText(LABEL.exec(html)?.[1] ?? ''))?.[1];
  if (!label) return say(html);
  const name = spokenLabel(label, followsLetter(path, paths) ? '' : labelsIn(path).at(-2));
  return `${depth === 0 ? 'Paragraph ' : ''}${name}: ${say(html.replace(LABEL, ''))}`;
}

function* linesOf({ book, citation, heading, bodyHtml }: Readable): Generator<string> {
  const footnotes = footnotesOf(bodyHtml);
  const say = (html: string) => markupToWords(html, footnotes);
  const paths = new Set<string | undefined>();
  let wasPending = false;

  yield textToWords(BOOK_TRAITS[book].isAlphabetical ? heading : `${citation}, ${heading}`);
  for (const block of readBlocks(bodyHtml)) {
    if (block.apparatus === 'source') continue;
    const isPending = block.apparatus === 'pending';
    if (isPending && !wasPending) yield 'The following text is not yet in force.';
    if (wasPending && !isPending) yield 'End of the text that is not yet in force.';
    wasPending = isPending;

    if (block.tag === 'table') yield* tableLines(block, say);
    else yield paragraphLine(block, paths, say);
    paths.add(block.path);
  }
}

/** What is said for a section, a sentence at a time. It is lazy, so a huge one starts at once. */
export function* sectionScript(section: Readable): Generator<string> {
  for (const line of linesOf(section)) yield* toPieces(line);
}
