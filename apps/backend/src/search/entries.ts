import { PHRASE_KINDS, sectionIds, traitsOf } from '@avregs/edition/format';

import type { Reporter } from '../sources/draft';
import type { BookRows, SectionText } from './bookText';
import type { IndexTerms } from './indexTerms';
import { readAudiences } from './searchData';
import { sectionFinder } from './sectionFinder';
import { headingPhrases, indexPhrases, subjectPhrases, type SectionPhrase } from './sectionPhrases';

export interface SearchEntry {
  section: SectionText;
  use: number;
  niche: number;
  phrases: SectionPhrase[];
}

/** The glossary's pointers and ICAO twins stand behind its definitions. */
const GLOSSARY_STANDING = { definition: { use: 1, niche: 0 }, other: { use: 0, niche: 1 } };
const POINTER = /^\(See ([^\n]+?)\.?\)$/;

function termsBySection(sections: SectionText[], written: IndexTerms[], report: Reporter) {
  const find = sectionFinder(sections);
  const found = new Map<string, IndexTerms[]>();
  const lost: string[] = [];
  for (const terms of written) {
    const id = find(terms);
    if (id) found.set(id, [...(found.get(id) ?? []), terms]);
    else lost.push(terms.id);
  }
  // The sample shares no section with the real books.
  if (found.size > 0) for (const id of lost) report(`The index terms of ${id} match no section.`);
  return found;
}

function ancestorsIn(toc: BookRows['toc']) {
  const nodes = new Map(toc.map((node) => [node.id, node]));
  return (section: SectionText) => {
    const ancestors: BookRows['toc'] = [];
    for (let node = nodes.get(section.parent_id); node; node = nodes.get(node.parent_id)) {
      ancestors.push(node);
    }
    return ancestors;
  };
}

export function textEntries(
  sections: SectionText[],
  toc: BookRows['toc'],
  written: IndexTerms[],
  report: Reporter,
): SearchEntry[] {
  const termsOf = termsBySection(sections, written, report);
  const ancestorsOf = ancestorsIn(toc);
  const audiences = new Map(readAudiences().flatMap((one) => one.ids.map((id) => [id, one])));

  return sections.map((section) => {
    const terms = termsOf.get(section.id) ?? [];
    const ancestors = ancestorsOf(section);
    const audience = [section, ...ancestors].flatMap(({ id }) => audiences.get(id) ?? [])[0];
    const division = ancestors.findIndex(({ id }) => id === section.division_id);
    const titles = ancestors.slice(0, division + 1).map(({ title }) => title);
    const part = traitsOf(section.id).isCode ? /\d+/.exec(section.division_id.slice(5)) : null;
    const isConsulted = terms.length > 0;
    const phrases = [
      ...headingPhrases(section),
      { kind: PHRASE_KINDS.audience, text: audience?.words ?? '' },
      { kind: PHRASE_KINDS.context, text: [part?.[0], ...(isConsulted ? titles : [])].join(' ') },
      ...terms.flatMap((one) => indexPhrases(section, one, report)),
      ...(isConsulted ? subjectPhrases(section) : []),
    ];
    const use = Math.max(0, ...terms.map((one) => one.use));
    return { section, use, niche: audience?.niche ?? 0, phrases };
  });
}

export function glossaryEntries(
  sections: SectionText[],
  written: IndexTerms[],
  report: Reporter,
): SearchEntry[] {
  const termsOf = termsBySection(sections, written, report);
  const entries = new Map(
    sections.map((section) => {
      const isMinor = POINTER.test(section.plain) || section.heading.includes('[ICAO]');
      const standing = isMinor ? GLOSSARY_STANDING.other : GLOSSARY_STANDING.definition;
      const terms = termsOf.get(section.id) ?? [];
      const phrases = [
        ...headingPhrases(section),
        ...terms.flatMap((one) => indexPhrases(section, one, report)),
      ];
      return [section.id, { section, ...standing, phrases }];
    }),
  );
  const byName = new Map([...entries].map(([id, entry]) => [id.replace(/ \(.*\)$/, ''), entry]));
  // An entry that only says "See X" is one more name for X.
  for (const section of sections) {
    const name = POINTER.exec(section.plain)?.[1];
    const target =
      name && (entries.get(sectionIds.glossary(name)) ?? byName.get(sectionIds.glossary(name)));
    if (target) target.phrases.push(...headingPhrases(section));
  }
  return [...entries.values()];
}
