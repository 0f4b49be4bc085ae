import { tokenize } from '@avregs/edition/search';

import type { ContentsRow } from './contents';

/** `§`, `FAR` and a paragraph's path belong to a citation, but are in no row. */
const AROUND_A_NUMBER = /^\s*(?:\d+\s*cfr|far|sec(?:tion)?)(?=[\s.§]*\d)|(?<=\d)\s*\(.*/gi;

const spaced = (text: string) => ` ${tokenize(text).join(' ')}`;

/**
 * The rows in whose number or heading a word starts with each typed word, under their headings.
 * `91.2` is one word, so it finds § 91.205 and not a heading that says "Stage 2".
 */
export function narrowRows(rows: ContentsRow[], typed: string): ContentsRow[] {
  const words = typed.replace(AROUND_A_NUMBER, '').split(/\s+/).map(spaced);
  const parentsOfKept = new Set<string>();
  const kept = [...rows].reverse().filter(({ id, parentId, label, title }) => {
    const name = spaced(`${label} ${title}`);
    const isKept = parentsOfKept.has(id) || words.every((word) => name.includes(word));
    if (isKept) parentsOfKept.add(parentId);
    return isKept;
  });
  return kept.reverse();
}
