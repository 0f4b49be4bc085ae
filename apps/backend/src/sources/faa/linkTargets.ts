import { sectionIds, tocIds } from '@avregs/edition/format';
import type { LinkTarget } from '@avregs/edition/markup';

export const CHAPTER_PAGE = /^chap_(\d+)\.html$/;
export const SECTION_PAGE = /^chap(\d+)_section_(\d+)\.html$/;
export const APPENDIX_PAGE = /^appendix_(\w+)\.html$/;
export const LETTER_PAGE = /^glossary-([a-z])\.html$/;

/** Where a link on the page at `pageUrl` leads within the FAA's two books, if it does. */
export function targetOf(href: string, pageUrl: string): LinkTarget | undefined {
  if (!URL.canParse(href, pageUrl)) return undefined;
  const { pathname, hash } = new URL(href, pageUrl);
  const page = /\/(?:aim|pcg)_html\/([^/]+)$/.exec(pathname)?.[1] ?? '';

  const [, chapter, section] = SECTION_PAGE.exec(page) ?? [];
  if (chapter && section) {
    const paragraph = /^#(\d+-\d+-\d+)/.exec(hash)?.[1];
    return paragraph
      ? { kind: 'section', id: sectionIds.manual(paragraph) }
      : { kind: 'toc', id: tocIds.manualSection(chapter, section) };
  }
  const wholeChapter = CHAPTER_PAGE.exec(page)?.[1];
  if (wholeChapter) return { kind: 'toc', id: tocIds.manualChapter(wholeChapter) };
  const appendix = APPENDIX_PAGE.exec(page)?.[1];
  if (appendix) return { kind: 'section', id: sectionIds.manual(`App${appendix}`) };
  if (!LETTER_PAGE.test(page) || !hash) return undefined;
  return { kind: 'section', id: sectionIds.glossary(hash.slice(1).replaceAll('_', ' ')) };
}
