import { sectionIds } from '@avregs/edition/format';

import type { Run } from '../markup/blocks';
import { textOf } from '../sources/parsing/runs';
import { coverOf, spansOf } from './spans';
import type { Targets } from './targets';

/** Kept plain and apart from the linker's grammar, so that it can catch that grammar's misses. */
const EXPLICIT_REFERENCE = /§\s{0,3}(\d+[a-z]?\.\d+[a-z]?)/g;

/** For each § reference whose target exists, whether it is linked. */
export function explicitReferences(runs: Run[], targets: Targets): boolean[] {
  const text = textOf(runs);
  if (!text.includes('§')) return [];
  const linkAt = coverOf(text.length, spansOf(runs));
  return Array.from(text.matchAll(EXPLICIT_REFERENCE))
    .filter(([, number = '']) => targets.section(sectionIds.rule(number)))
    .map((match) => linkAt[match.index + match[0].length - 1]?.link.kind === 'section');
}

export function coverageLine(linked: boolean[]): string {
  const count = linked.filter(Boolean).length;
  const percent = (Math.floor((1000 * count) / linked.length) / 10).toFixed(1);
  return `Linked ${count} of ${linked.length} explicit § references whose targets exist (${percent}%)`;
}
