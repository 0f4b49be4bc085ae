import type { Block } from '../../markup/blocks';
import { wordsIn } from '../parsing/runs';

const NUMBERED = /^(?:(?:sec(?:tion|\.) )?[a-z]?\d[\d.]* [a-z[]|(?:part|attachment) \w{1,4}\b)/i;
const LONGEST_ENTRY = 250;
const LETTERS_COMPARED = 12;

/** `A36.1 Introduction.` lists `Section A36.1 Introduction`. */
const keyOf = (line: string) =>
  line
    .toLowerCase()
    .replace(/^sec(?:tion|\.)|\W/g, '')
    .slice(0, LETTERS_COMPARED);

/**
 * How many blocks open an appendix with a list of its contents, whose numbers name no paragraphs.
 * The list ends where its first entry comes again, and most of its entries do come again.
 */
export function contentsLength(blocks: Block[]): number {
  const entries = blocks
    .map((block, index) => ({ index, line: wordsIn(block), key: keyOf(wordsIn(block)) }))
    .filter(({ line }) => NUMBERED.test(line));
  const again = entries.findIndex(({ key }, at) => at > 0 && key === entries[0]?.key);
  if (again < 2) return 0;
  const listed = entries.slice(0, again);
  const later = new Set(entries.slice(again).map(({ key }) => key));
  const end = (listed.at(-1)?.index ?? 0) + 1;
  const isList =
    blocks.slice(listed[0]?.index, end).every((block) => wordsIn(block).length <= LONGEST_ENTRY) &&
    listed.filter(({ key }) => later.has(key)).length > listed.length / 2;
  return isList ? end : 0;
}
