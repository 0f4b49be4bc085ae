import { traitsOf } from '@avregs/edition/format';
import { fromHref, unescapeHtml, type LinkTarget } from '@avregs/edition/markup';

export type SectionLink = Extract<LinkTarget, { kind: 'section' }>;

export const isManual = (id: string) => !traitsOf(id).isCode && !traitsOf(id).isAlphabetical;

const stemsOf = (heading: string) =>
  new Set(heading.toLowerCase().match(/\b(?!and\b|for\b|the\b)[a-z]{3,6}/g));

/** Those whose headings share the most words with `heading` come first: they treat its subject. */
export function closestFirst<Named extends { heading: string }>(
  sections: Named[],
  heading: string,
) {
  const stems = stemsOf(heading);
  const shared = (other: Named) =>
    [...stemsOf(other.heading)].filter((stem) => stems.has(stem)).length;
  return [...sections].sort((a, b) => shared(b) - shared(a));
}

export function sectionLinksIn(html: string): SectionLink[] {
  return [...html.matchAll(/ href="([^"]*)"/g)].flatMap(([, href = '']) => {
    const target = fromHref(unescapeHtml(href));
    return target?.kind === 'section' ? target : [];
  });
}
