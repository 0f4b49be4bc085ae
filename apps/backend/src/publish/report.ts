import { BOOK_TRAITS } from '@avregs/edition/format';

import type { BookOutcome } from './buildStore';

const EXAMPLES_SHOWN = 2;
const KINDS_SHOWN = 8;
const WORDS_OF_A_KIND = 4;

/** Lines of one kind share their plain words and differ in ids, names and file paths. */
const kindOf = (line: string) =>
  line
    .split(/[\s,:;]+/)
    .filter((word) => /^[a-z]+$/.test(word))
    .slice(0, WORDS_OF_A_KIND)
    .join(' ');

/** A few examples of each kind of line, the commonest kinds first. */
export function summarise(lines: string[]): string[] {
  const byKind = new Map<string, string[]>();
  for (const line of lines) {
    const like = byKind.get(kindOf(line)) ?? [];
    byKind.set(kindOf(line), like);
    like.push(line);
  }
  const kinds = [...byKind.values()].sort((a, b) => b.length - a.length);
  const shown = kinds.slice(0, KINDS_SHOWN).flatMap((like) => {
    const more = like.length - EXAMPLES_SHOWN;
    return more > 1 ? [...like.slice(0, EXAMPLES_SHOWN), `  and ${more} more like these`] : like;
  });
  const others = kinds.slice(KINDS_SHOWN).flat().length;
  return others > 0 ? [...shown, `and ${others} other notes`] : shown;
}

export function describeOutcome(outcome: BookOutcome): string {
  const name = BOOK_TRAITS[outcome.book].name;
  if (outcome.status === 'failed') return `${name}: FAILED, nothing published: ${outcome.error}`;
  const { id, revision, effectiveDate, size } = outcome.edition;
  const megabytes = `${(size / 1e6).toFixed(1)} MB`;
  return {
    published: `${name}: published ${id}, revision ${revision}, ${megabytes}`,
    withheld: `${name}: built ${id}, withheld until ${effectiveDate}`,
    unchanged: `${name}: unchanged since ${id}`,
  }[outcome.status];
}
