import { CFR_TITLES, cfrTitleOf, tocIds, type CfrTitle } from '@avregs/edition/format';

import { OTHER_DOCUMENT, sentenceBefore, textAfter } from '../context';
import type { Place } from '../spans';
import { partOf, type Targets } from '../targets';
import type { Clause, ClauseItem } from './clauses';
import { isPiece, type Scoped } from './scopes';

/** NASA's chapter cites the acquisition and grant rules as plain "part 31" or "FAR 31.205". */
const FIRST_NASA_PART = 1200;
/** Standards number their pieces "Part 3" and "section 2.1" too. */
const FIRST_UNMISTAKABLE_PART = 11;
const SECTION_OR_APPENDIX = /§|\b(?:[Ss]ections?|[Aa]ppendix|[Aa]ttachment|SFAR) [\dA-Z]/;
const PART_NAMED = /(?:\b[Pp]arts?|[Ss]ections?(?! \d{1,2}\b(?!\.\d))|§|CFR) ?(\d+[a-z]?)/g;

export interface Citing extends Place {
  text: string;
  targets: Targets;
  /** Parts that this section has cited under another title, and may cite again without it. */
  foreignParts: Set<string>;
}

export const partNumberOf = ({ number }: ClauseItem) => number.split('.')[0] ?? '';

/** Title 14 has no part 830, so there a `part 830` is Title 49's, even when called `14 CFR`. */
export function titleHolding(
  part: string,
  { namedTitle }: Scoped,
  { id, targets }: Citing,
): CfrTitle {
  const stated = namedTitle ?? cfrTitleOf(id) ?? 14;
  if (stated !== 14) return stated;
  return CFR_TITLES.find((title) => targets.toc(tocIds.part(part, title))) ?? stated;
}

export function isOurs(item: ClauseItem, clause: Scoped, citing: Citing): boolean {
  const { within } = clause;
  if (within !== 'unsaid') return within !== 'elsewhere';
  const part = partNumberOf(item);
  const homePart = partOf(citing.id);
  if (part === homePart && clause.keyword.startsWith('§')) return true;
  if (citing.foreignParts.has(part)) return false;
  const isNasas = cfrTitleOf(citing.id) === 14 && parseInt(homePart ?? '') >= FIRST_NASA_PART;
  if (isNasas) return parseInt(part) >= FIRST_NASA_PART;
  return clause.keyword.startsWith('§') || parseInt(part) >= FIRST_UNMISTAKABLE_PART;
}

/** With no owner named, a reference means what is at hand, unless its sentence is about another. */
export function meansWhatIsAtHand(clause: Clause, { id, text }: Citing): boolean {
  if (/^,? (?:above|below|of this)/.test(textAfter(text, clause.end))) return true;
  const before = sentenceBefore(text, clause.start);
  if (/\b[Tt]his $/.test(before)) return true;
  if (OTHER_DOCUMENT.test(before)) return false;
  // Tables have sections of their own.
  if (clause.kind === 'division' && /\bTable\b/.test(before + textAfter(text, clause.end)))
    return false;
  if (isPiece(clause)) return !SECTION_OR_APPENDIX.test(before);
  const named = Array.from(before.matchAll(PART_NAMED), (match) => match[1]);
  return named.every((part) => part === partOf(id));
}

/** The part that holds a subpart, appendix or table. */
export function holdingPart(clause: Scoped, citing: Citing): string | undefined {
  const { within, outer } = clause;
  if (outer?.kind === 'part') {
    const [only, ...others] = outer.items;
    const isSure = only && others.length === 0 && isOurs(only, outer, citing);
    return isSure ? only.number : undefined;
  }
  if (outer) return outer.kind === 'subpart' ? holdingPart(outer, citing) : undefined;
  const isHome = within === 'part' || (within === 'unsaid' && meansWhatIsAtHand(clause, citing));
  return isHome ? partOf(citing.id) : undefined;
}
