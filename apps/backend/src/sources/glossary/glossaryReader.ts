import { BOOK_TRAITS, sectionIds, tocIds } from '@avregs/edition/format';

import type { DraftGroup, DraftSection } from '../draft';
import { faaDialect } from '../faa/dialect';
import { findEdition, PUBLICATIONS_URL } from '../faa/findEdition';
import { LETTER_PAGE } from '../faa/linkTargets';
import { findAll, linkedPages, loadContent, loadPage } from '../faa/loadPage';
import { SourceError, type BookReader } from '../source';
import { linkPointers } from './linkPointers';
import { nameItems } from './nameItems';
import { readLetter, type GlossaryEntry } from './readLetter';

const GLOSSARY_URL = `${PUBLICATIONS_URL}atpubs/pcg_html/`;
const INDEX_URL = `${GLOSSARY_URL}index.html`;

/** The sections of the entries that are new. A term defined twice keeps both definitions. */
function addEntries(entries: GlossaryEntry[], sections: Map<string, DraftSection>): DraftSection[] {
  return entries.flatMap(({ term, blocks }) => {
    const id = sectionIds.glossary(term.replace(/[#~]/g, ''));
    const earlier = sections.get(id);
    if (earlier) {
      earlier.blocks.push(...blocks);
      return [];
    }
    const section: DraftSection = {
      kind: 'section',
      id,
      citation: 'P/CG',
      heading: term,
      reserved: false,
      blocks,
    };
    sections.set(id, section);
    return section;
  });
}

export const glossaryReader: BookReader = {
  findIssue: (source) => findEdition(source, GLOSSARY_URL),

  async read(source, issue, report) {
    const links = findAll('.pcg-letter-nav a', await loadPage(source, INDEX_URL));
    const letters = linkedPages(links).flatMap((page) => LETTER_PAGE.exec(page)?.[1] ?? []);
    if (letters.length === 0) throw new SourceError(INDEX_URL, 'the page links to no letters');

    const sections = new Map<string, DraftSection>();
    const children: DraftGroup[] = [];
    for (const letter of letters.sort()) {
      const url = `${GLOSSARY_URL}glossary-${letter}.html`;
      const article = await loadContent(source, url, 'article.pcg-content');
      const { notes, entries } = readLetter(article, faaDialect(url, report));
      const label = letter.toUpperCase();
      if (!entries.some(({ term }) => term.startsWith(label))) {
        throw new SourceError(url, `the page holds another letter than ${label}`);
      }
      children.push({
        kind: 'group',
        id: tocIds.glossaryLetter(label),
        label,
        title: '',
        rank: letter.charCodeAt(0) - 96,
        notes,
        children: addEntries(entries, sections),
      });
    }
    for (const { blocks } of sections.values()) nameItems(blocks);
    linkPointers([...sections.values()]);

    const title = 'Pilot/Controller Glossary';
    const id = BOOK_TRAITS.GLOSSARY.rootTocId;
    const root: DraftGroup = { kind: 'group', id, label: 'P/CG', title, notes: [], children };
    return { ...issue, book: 'GLOSSARY', root };
  },
};
