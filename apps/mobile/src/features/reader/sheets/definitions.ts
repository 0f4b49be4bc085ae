import { DEFINITIONS_SECTION_ID, traitsOf } from '@avregs/edition/format';
import { fromHref, readBlocks, unescapeHtml, type LinkTarget } from '@avregs/edition/markup';

import { findSection } from '../../../db/sectionRepository';
import type { ReaderParams } from '../../../navigation/routes';

export type TermLink = Omit<Extract<LinkTarget, { kind: 'term' }>, 'kind'>;

export interface Definition {
  term: string;
  source: string;
  bodyHtml: string;
  place: ReaderParams;
}

async function ruleDefinition(path: string): Promise<Definition[]> {
  const section = await findSection(DEFINITIONS_SECTION_ID);
  const blocks = readBlocks(section?.bodyHtml ?? '');
  const first = blocks.findIndex((block) => block.path === path);
  if (!section || first < 0) return [];
  const next = blocks.findIndex(
    (block, index) =>
      index > first && (block.apparatus || (block.path && !block.path.startsWith(path))),
  );
  const bodyHtml = blocks
    .slice(first, next < 0 ? undefined : next)
    .map((block) => block.html)
    .join('\n');
  const source = `14 CFR ${section.citation}`;
  return [{ term: path.slice(1, -1), source, bodyHtml, place: { id: section.id, path } }];
}

function glossaryLinksIn(bodyHtml: string): string[] {
  return [...bodyHtml.matchAll(/ href="([^"]*)"/g)].flatMap(([, href = '']) => {
    const target = fromHref(unescapeHtml(href));
    return target?.kind === 'section' && traitsOf(target.id).isAlphabetical ? target.id : [];
  });
}

/** The entry, followed by those it points to when it says nothing else. */
async function glossaryDefinitions(id: string, seen = new Set<string>()): Promise<Definition[]> {
  const entry = seen.has(id) ? undefined : await findSection(id);
  if (!entry) return [];
  seen.add(id);
  const { heading, bodyHtml, plainText } = entry;
  const found = [{ term: heading, source: 'Pilot/Controller Glossary', bodyHtml, place: { id } }];
  const onlyPoints = plainText.split('\n').every((line) => /^\(?(See|Refer to) /.test(line));
  for (const pointed of onlyPoints ? glossaryLinksIn(bodyHtml) : []) {
    found.push(...(await glossaryDefinitions(pointed, seen)));
  }
  return found;
}

/** The regulations' own definition comes first, since it is the one that binds. */
export async function loadDefinitions({ id, path }: TermLink): Promise<Definition[]> {
  return [
    ...(path ? await ruleDefinition(path) : []),
    ...(id ? await glossaryDefinitions(id) : []),
  ];
}
