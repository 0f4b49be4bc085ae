import { traitsOf } from '@avregs/edition/format';
import { fromHref, unescapeHtml, type LinkTarget } from '@avregs/edition/markup';

export type SectionLink = Extract<LinkTarget, { kind: 'section' }>;

export const isManual = (id: string) => !traitsOf(id).isCode && !traitsOf(id).isAlphabetical;

export function sectionLinksIn(html: string): SectionLink[] {
  return [...html.matchAll(/ href="([^"]*)"/g)].flatMap(([, href = '']) => {
    const target = fromHref(unescapeHtml(href));
    return target?.kind === 'section' ? target : [];
  });
}
