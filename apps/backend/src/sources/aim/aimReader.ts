import { BOOK_TRAITS, sectionIds, tocIds } from '@avregs/edition/format';

import { runListsOf } from '../../markup/blocks';
import { sectionsOf, type DraftGroup, type DraftSection, type Reporter } from '../draft';
import { faaDialect } from '../faa/dialect';
import { effectiveDateIn, findEdition, PUBLICATIONS_URL } from '../faa/findEdition';
import { APPENDIX_PAGE, CHAPTER_PAGE, SECTION_PAGE, targetOf } from '../faa/linkTargets';
import { findAll, findOne, linkedPages, loadContent, loadPage } from '../faa/loadPage';
import { lineOf } from '../parsing/dom';
import { textOf } from '../parsing/runs';
import { uniqueIds } from '../parsing/uniqueIds';
import { SourceError, type BookReader, type Source } from '../source';
import { readKnownTables } from './knownHeadings';
import { numberExhibits } from './numberExhibits';
import { readPage, type Page } from './readPage';
import { restoreHeadings } from './restoreHeadings';

const AIM_URL = `${PUBLICATIONS_URL}atpubs/aim_html/`;
const INDEX_URL = `${AIM_URL}index.html`;
const APPENDICES_RANK = 1000;
/** Chapter 0's page has been both `chap0_section_0` and `chap0_info_eoc`. */
const FRONT_PAGE = /^chap0_/;

interface Site {
  source: Source;
  report: Reporter;
  /** Those that the index links to, in numerical order. */
  pages: string[];
}

const withoutNumber = (title = '') => title.replace(/^(?:Chapter|Section|Appendix) \w+\. ?/i, '');

const group = (id: string, label: string, title: string, children: DraftGroup['children']) =>
  ({ kind: 'group', id, label, title, notes: [], children }) satisfies DraftGroup;

async function fetchPage({ source, report }: Site, name: string): Promise<Page> {
  const url = AIM_URL + name;
  return readPage(await loadContent(source, url, 'main:has(h1)'), faaDialect(url, report));
}

/** A page's numbered paragraphs, after a section that holds any text before them. */
function sectionsOn(page: Page, number: string, citation: string): DraftSection[] {
  if (page.opening.length === 0) return page.paragraphs;
  const heading = withoutNumber(page.titles.at(-1));
  const id = sectionIds.manual(number);
  const blocks = page.opening;
  return [{ kind: 'section', id, citation, heading, reserved: false, blocks }, ...page.paragraphs];
}

async function readSection(site: Site, name: string): Promise<DraftGroup> {
  const [, chapter = '', section = ''] = SECTION_PAGE.exec(name) ?? [];
  const page = await fetchPage(site, name);
  const number = `${chapter}-${section}`;
  const isOwn = ({ id }: DraftSection) => id.startsWith(sectionIds.manual(`${number}-`));
  if (page.paragraphs.length > 0 && !page.paragraphs.some(isOwn)) {
    throw new SourceError(AIM_URL + name, `the page holds another section than ${number}`);
  }
  const children = sectionsOn(page, number, `AIM ${number}`);
  const title = withoutNumber(page.titles.at(-1));
  return group(tocIds.manualSection(chapter, section), `Section ${section}`, title, children);
}

/** The site's caches can serve pages of two editions at once, which the contents page betrays. */
async function readChapter(site: Site, chapter: string): Promise<DraftGroup> {
  const url = `${AIM_URL}chap_${chapter}.html`;
  const contents = await loadContent(site.source, url, 'main:has(h1)');
  const sections: DraftGroup[] = [];
  for (const name of site.pages.filter((page) => SECTION_PAGE.exec(page)?.[1] === chapter)) {
    sections.push(await readSection(site, name));
  }

  const paragraphs = sections.flatMap(sectionsOf);
  const found = new Set([...sections, ...paragraphs].map(({ id }) => id));
  const listed = findAll('.book-chapter a[href]', contents).flatMap(
    ({ attribs }) => targetOf(attribs.href ?? '', url)?.id ?? [],
  );
  const missing = listed.find((id) => !found.has(id));
  if (missing) throw new SourceError(url, `it lists ${missing}, which the section pages lack`);
  if (sections.length === 0) throw new SourceError(url, 'the chapter has no section pages');
  const unlisted = paragraphs.filter(({ id }) => !listed.includes(id)).map(({ id }) => id);
  if (unlisted.length > 0) site.report(`${url}: the contents omit ${unlisted.join(', ')}`);

  const title = withoutNumber(lineOf(findOne('h1', contents) ?? []));
  const id = tocIds.manualChapter(chapter);
  return { ...group(id, `Chapter ${chapter}`, title, sections), rank: Number(chapter) + 1 };
}

async function readFrontMatter(site: Site, effectiveDate: string): Promise<DraftGroup> {
  const sections: DraftSection[] = [];
  for (const name of site.pages.filter((page) => FRONT_PAGE.test(page))) {
    const page = await fetchPage(site, name);
    if (!/explanation of changes/i.test(page.titles.join())) {
      sections.push(
        ...sectionsOn(page, `0-${name.slice('chap0_'.length, -'.html'.length)}`, 'AIM'),
      );
      continue;
    }
    const lines = page.opening.flatMap(runListsOf).map(textOf);
    const stated = effectiveDateIn(lines.find((line) => line.startsWith('Effective:')) ?? '');
    if (stated && stated !== effectiveDate) {
      const cause = `its edition (${stated}) disagrees with the index page (${effectiveDate})`;
      throw new SourceError(AIM_URL + name, cause);
    }
    sections.push(...sectionsOn(page, 'Changes', 'AIM Changes'));
  }
  return { ...group(tocIds.manualChapter(0), '', 'General Information', sections), rank: 1 };
}

async function readAppendices(site: Site): Promise<DraftGroup> {
  const sections: DraftSection[] = [];
  for (const name of site.pages) {
    const number = APPENDIX_PAGE.exec(name)?.[1];
    if (!number) continue;
    const page = await fetchPage(site, name);
    sections.push(...sectionsOn(page, `App${number}`, `AIM Appendix ${number}`));
  }
  const id = tocIds.manualChapter('Appendices');
  return { ...group(id, '', 'Appendices', sections), rank: APPENDICES_RANK };
}

export const aimReader: BookReader = {
  findIssue: (source) => findEdition(source, AIM_URL),

  async read(source, issue, report) {
    const links = findAll('nav.nav-menu a.nav-link', await loadPage(source, INDEX_URL));
    const pages = linkedPages(links).sort(new Intl.Collator('en', { numeric: true }).compare);
    const chapters = pages
      .flatMap((page) => (CHAPTER_PAGE.exec(page) ?? SECTION_PAGE.exec(page))?.[1] ?? [])
      .filter((chapter) => chapter !== '0');
    if (chapters.length === 0) throw new SourceError(INDEX_URL, 'the page links to no chapters');
    const kinds = [CHAPTER_PAGE, SECTION_PAGE, APPENDIX_PAGE, FRONT_PAGE];
    for (const page of pages.filter((name) => !kinds.some((kind) => kind.test(name)))) {
      report(`${INDEX_URL}: ${page} is no chapter, section or appendix and is not read`);
    }

    const site = { source, report, pages };
    const groups = [await readFrontMatter(site, issue.effectiveDate)];
    for (const chapter of [...new Set(chapters)].sort((a, b) => Number(a) - Number(b))) {
      groups.push(await readChapter(site, chapter));
    }
    groups.push(await readAppendices(site));

    const children = groups.filter((division) => division.children.length > 0);
    const root = group(
      BOOK_TRAITS.AIM.rootTocId,
      'AIM',
      'Aeronautical Information Manual',
      children,
    );
    const claimId = uniqueIds(report);
    const [sections, knownTables] = [sectionsOf(root), readKnownTables()];
    for (const section of sections) section.id = claimId(section.id);
    numberExhibits(sections, report);
    for (const section of sections) restoreHeadings(section, knownTables, report);
    return { ...issue, book: 'AIM', root };
  },
};
