export function foldDashes(text: string): string {
  return text.replace(/[\u2010-\u2015\u2212]/g, '-');
}

/** The Regulations book holds all of the first and some parts of the second. */
export const CFR_TITLES = [14, 49] as const;
export type CfrTitle = (typeof CFR_TITLES)[number];

/** The title that holds a section or toc node; undefined outside the regulations. */
export const cfrTitleOf = (id: string) => CFR_TITLES.find((title) => id.startsWith(`${title}CFR`));

export const sectionIds = {
  /** `91.103`, or a reserved range such as `91.27-91.99`. */
  rule: (number: string, title: CfrTitle = 14) => `${title}CFR-${number}`,
  /** Anything numbered only within its part: `AppA`, `SFAR50-2`, `TableB`, part 241's `Sec1-1`. */
  inPart: (part: string, name: string, title: CfrTitle = 14) => `${title}CFR-${part}-${name}`,
  /** `5-1-1`, `App3` or `Changes`. */
  manual: (number: string) => `AIM-${number}`,
  glossary: (term: string) => `PCG:${foldDashes(term).toUpperCase()}`,
};

export const tocIds = {
  title: (title: CfrTitle) => `${title}CFR`,
  ruleChapter: (chapter: string) => `14CFR-Chapter-${chapter}`,
  subchapter: (chapter: string, letter: string) => `14CFR-Chapter-${chapter}-${letter}`,
  part: (part: string, title: CfrTitle = 14) => `${title}CFR-Part-${part}`,
  subpart: (part: string, label: string, title: CfrTitle = 14) =>
    `${title}CFR-Part-${part}-${label}`,
  manualChapter: (chapter: number | string) => `AIM-Chapter-${chapter}`,
  manualSection: (chapter: number | string, section: number | string) =>
    `AIM-Section-${chapter}-${section}`,
  glossaryLetter: (letter: string) => `PCG-Letter-${letter}`,
};

/** § 1.1, which defines the terms of the regulations. */
export const DEFINITIONS_SECTION_ID = sectionIds.rule('1.1');
