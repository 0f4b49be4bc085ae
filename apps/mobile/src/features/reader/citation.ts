import { BOOK_TRAITS } from '@avregs/edition/format';

import type { Section } from '../../db/sectionRepository';

type Cited = Pick<Section, 'book' | 'citation' | 'heading'>;

/** `§ 61.57(c)(1)(ii)`, `AIM 5-4-5c3(a)`, or a glossary term. */
export function shortCitation({ book, citation, heading }: Cited, path = ''): string {
  if (BOOK_TRAITS[book].isAlphabetical) return heading;
  const joins = /^(§|AIM \d)/.test(citation) && !/^\([A-Z].{3}/.test(path);
  return path && !joins ? `${citation} ${path}` : citation + path;
}

export function fullCitation(section: Cited, path = ''): string {
  const short = shortCitation(section, path);
  if (section.book === 'AIM') return short;
  return BOOK_TRAITS[section.book].isCode
    ? `14 CFR ${short}`
    : `Pilot/Controller Glossary, ${short}`;
}

/** The deepest paragraph that holds both. */
export function commonPath(first: string, last: string): string {
  const steps = (path: string) => path.match(/\([^)]*\)|\[[^\]]*\]|[a-z]+|\d+/gi) ?? [];
  if (first === last) return first;
  const lastSteps = steps(last);
  const parting = steps(first).findIndex((step, index) => step !== lastSteps[index]);
  return parting < 0 ? first : steps(first).slice(0, parting).join('');
}
