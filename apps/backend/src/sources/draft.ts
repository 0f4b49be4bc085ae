import type { Book } from '@avregs/edition/format';

import type { Block } from '../markup/blocks';

export interface DraftSection {
  kind: 'section';
  id: string;
  /** `§ 91.103`, `Part 91, Appendix A`, `AIM 5-1-1`, `P/CG`. */
  citation: string;
  /** Without the number. */
  heading: string;
  reserved: boolean;
  blocks: Block[];
}

export interface DraftGroup {
  kind: 'group';
  id: string;
  /** `Part 91`; empty where the source gives only a title. */
  label: string;
  title: string;
  /**
   * Set on a division (a part, an AIM chapter, a glossary letter). It rises in reading order and
   * comes from the division's own number, so that adding one renumbers no other.
   */
  rank?: number;
  notes: Block[];
  children: (DraftGroup | DraftSection)[];
}

/** What a source says of a book before the text is downloaded. Dates are `YYYY-MM-DD`. */
export interface Issue {
  effectiveDate: string;
  /** Where the source states it; the FAA's pages don't. */
  currentThrough?: string;
  /** The titles of the CFR are issued one by one. The book's date is the latest of theirs. */
  titleDates?: Record<string, string>;
}

/** Takes a line for the build's report: something odd that lost no text. */
export type Reporter = (line: string) => void;

export interface BookDraft extends Issue {
  book: Book;
  root: DraftGroup;
}

export function sectionsOf(group: DraftGroup): DraftSection[] {
  return group.children.flatMap((child) => (child.kind === 'section' ? child : sectionsOf(child)));
}

export function groupsOf(group: DraftGroup): DraftGroup[] {
  const nested = group.children.flatMap((child) => (child.kind === 'group' ? groupsOf(child) : []));
  return [group, ...nested];
}
