import { BOOK_TRAITS } from '@avregs/edition/format';
import { readBlocks, type BodyBlock } from '@avregs/edition/markup';

import type { Section } from '../../../db/sectionRepository';
import { LABEL_SPAN, spokenBlockLabel } from './labels';
import { toPieces, type Spoken } from './sentences';
import { footnotesOf } from './superscripts';
import { tableLines } from './tableLines';
import { markupToWords, textToWords } from './words';

type Readable = Pick<Section, 'book' | 'citation' | 'heading' | 'bodyHtml'>;

function paragraphLine(
  { html, depth }: BodyBlock,
  label: string | undefined,
  say: (html: string) => string,
) {
  if (!label) return say(html);
  return `${depth === 0 ? 'Paragraph ' : ''}${label}: ${say(html.replace(LABEL_SPAN, ''))}`;
}

function* linesOf(
  { book, citation, heading, bodyHtml }: Readable,
  from: number,
): Generator<Spoken> {
  const footnotes = footnotesOf(bodyHtml);
  const say = (html: string) => markupToWords(html, footnotes);
  const blocks = readBlocks(bodyHtml);
  let wasPending = false;

  const title = BOOK_TRAITS[book].isAlphabetical ? heading : `${citation}, ${heading}`;
  if (from === 0) yield { offset: 0, text: textToWords(title) };
  for (const [index, block] of blocks.entries()) {
    const offset = block.start;
    if (block.apparatus === 'source' || offset + block.text.length < from) continue;
    const isPending = block.apparatus === 'pending';
    if (isPending && !wasPending) yield { offset, text: 'The following text is not yet in force.' };
    if (wasPending && !isPending)
      yield { offset, text: 'End of the text that is not yet in force.' };
    wasPending = isPending;

    if (block.tag === 'table') yield* tableLines(block, say, from);
    else yield { offset, text: paragraphLine(block, spokenBlockLabel(blocks, index), say) };
  }
}

/**
 * What is said for a section, a sentence at a time, starting with the paragraph that holds `from`.
 * It is lazy, so a huge one starts at once.
 */
export function* sectionScript(section: Readable, from = 0): Generator<Spoken> {
  for (const { offset, text: line } of linesOf(section, from)) {
    for (const text of toPieces(line)) yield { offset, text };
  }
}
