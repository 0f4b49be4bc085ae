import { foldDashes } from '@avregs/edition/format';

import type { Block } from '../../markup/blocks';
import { textOf } from '../parsing/runs';

const OPENING = /^([A-Z\d][^.,:;“#]{0,70}?)(?: \([\d:,]+\))?(?:\.? ?-(?: |$)|\.-|\. (?=\S))/;
const MAX_PLAIN_WORDS = 2;

/** The name that an item of an entry opens with: `Base Leg` in "Base Leg- A flight path…". */
function nameOf(text: string): string | undefined {
  const name = OPENING.exec(foldDashes(text))?.[1];
  return (name?.match(/ [a-z]/g)?.length ?? 0) <= MAX_PLAIN_WORDS ? name : undefined;
}

/** Gives each item that defines a name of its own that name as its path. Labels would not last. */
export function nameItems(blocks: Block[]): void {
  const taken = new Set<string | undefined>();
  for (const block of blocks) {
    if (block.kind !== 'paragraph' || !block.label) continue;
    const name = nameOf(textOf(block.runs));
    if (!taken.has(name)) block.path = name;
    taken.add(name);
  }
}
