import { fullCitation, shortCitation } from '@avregs/edition/citations';
import { BOOK_TRAITS, DEFINITIONS_SECTION_ID, traitsOf } from '@avregs/edition/format';
import { readBlocks, type LinkTarget } from '@avregs/edition/markup';

import { findSection } from '../../../db/sectionRepository';
import { sectionLinksIn, type SectionLink } from '../sectionLinks';
import { citedBlocks, type CitedBlocks } from './citedBlocks';

/** What a term or a reference stands for. */
export interface CitedText extends CitedBlocks {
  /** The term, or the citation. */
  name: string;
  /** The book that defines the term, or the heading of the cited section. */
  source: string;
  link: SectionLink;
}

/** A whole part is no text to show, and a place in the open section is quicker gone to. */
export const opensInSheet = (target: LinkTarget, openSectionId: string) =>
  target.kind === 'term' || (target.kind === 'section' && target.id !== openSectionId);

export const isDefinition = (target: LinkTarget) =>
  target.kind === 'term' || traitsOf(target.id).isAlphabetical;

/** A glossary entry that only points to others is followed by those. */
async function sectionTexts(link: SectionLink, seen = new Set<string>()): Promise<CitedText[]> {
  const section = seen.has(link.id) ? undefined : await findSection(link.id);
  if (!section) return [];
  seen.add(link.id);
  const { isAlphabetical } = BOOK_TRAITS[section.book];
  const found = [
    {
      ...citedBlocks(readBlocks(section.bodyHtml), link.path),
      name: shortCitation(section, link.path),
      source: isAlphabetical ? 'Pilot/Controller Glossary' : section.heading,
      link,
    },
  ];
  const onlyPoints = section.plainText
    .split('\n')
    .every((line) => /^\(?(See|Refer to) /.test(line));
  for (const pointed of isAlphabetical && onlyPoints ? sectionLinksIn(section.bodyHtml) : []) {
    if (isDefinition(pointed)) found.push(...(await sectionTexts(pointed, seen)));
  }
  return found;
}

async function ruleDefinition(path: string): Promise<CitedText[]> {
  const section = await findSection(DEFINITIONS_SECTION_ID);
  const blocks = readBlocks(section?.bodyHtml ?? '');
  if (!section || !blocks.some((block) => block.path === path)) return [];
  const link: SectionLink = { kind: 'section', id: section.id, path };
  const name = path.slice(1, -1);
  return [{ ...citedBlocks(blocks, path), leadIns: [], name, source: fullCitation(section), link }];
}

/** For a term, the regulations' own definition comes first, since it is the one that binds. */
export async function loadCitedTexts(target: LinkTarget): Promise<CitedText[]> {
  if (target.kind !== 'term') return target.kind === 'section' ? sectionTexts(target) : [];
  const { id, path, item } = target;
  return [
    ...(path ? await ruleDefinition(path) : []),
    ...(id ? await sectionTexts({ kind: 'section', id, path: item }) : []),
  ];
}
