import { messageOf } from '@avregs/edition/errors';
import { bookOf } from '@avregs/edition/format';

import type { SectionRef } from './sectionFinder';

/** A paragraph, or the first place from its start where some exact words stand. */
export interface WrittenPlace {
  path: string;
  words: string;
}

export interface IndexTerms extends SectionRef {
  /** How much the section is consulted, from 1 to 3. */
  use: number;
  /** Terms without a place are for the section as a whole. */
  lines: { place?: WrittenPlace; terms: string[] }[];
}

const WHOLE_SECTION = '*';

function sectionLine([start = '', heading = '', use = '1', ...rest]: string[]): IndexTerms {
  const id = start.slice(1).trim();
  bookOf(id);
  if (!/^[123]$/.test(use) || rest.length > 0) throw new Error('The use must be 1, 2 or 3.');
  return { id, heading, use: Number(use), lines: [] };
}

function termsLine([start = '', ...terms]: string[]): IndexTerms['lines'][number] {
  const [path = '', words = ''] = start.split('@').map((half) => half.trim());
  return start === WHOLE_SECTION ? { terms } : { place: { path, words }, terms };
}

/** Reads the lines of one file of index terms, whose format is in docs/search.md. */
export function parseIndexTerms(file: string, lines: string[]): IndexTerms[] {
  const sections: IndexTerms[] = [];
  lines.forEach((line, index) => {
    if (line.trim() === '') return;
    const fields = line.split('|').map((field) => field.trim());
    const section = sections.at(-1);
    try {
      if (fields.length < 2 || fields.includes('')) throw new Error('A field is missing.');
      if (line.startsWith('=')) sections.push(sectionLine(fields));
      else if (section) section.lines.push(termsLine(fields));
      else throw new Error('Terms must follow a line "= id | heading".');
    } catch (cause) {
      throw new Error(`data/${file}, line ${index + 1}: ${messageOf(cause)}`, { cause });
    }
  });
  return sections;
}
