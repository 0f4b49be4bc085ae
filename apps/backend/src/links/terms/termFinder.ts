import { DEFINITIONS_SECTION_ID, traitsOf } from '@avregs/edition/format';
import type { LinkTarget } from '@avregs/edition/markup';

import { coverOf, type Place, type Span } from '../spans';
import { partOf, type Linkable, type Targets } from '../targets';
import { buildDictionary, isEveryday, type DefinedTerm } from './dictionary';
import { matchTerms, openingsOf, type Mention, type Vocabulary } from './matchTerms';
import { NOT_ATC_IN_RULES, SHARED_ABBREVIATIONS } from './stopLists';

/** More would bury the references. A term passed over is linked at its next use. */
const MAX_PER_PARAGRAPH = 4;

type PartRanges = [first: number, last: number][];

/** § 1.1 and the glossary speak for the FAA's aviation rules, not for other agencies or spaceflight. */
const OTHER_SUBJECTS: PartRanges = [[194, 1399]];
/** In rules of procedure, design, maintenance and funding, ATC's words mean other things. */
const FAR_FROM_ATC: PartRanges = [
  [3, 60],
  [63, 68],
  [120, 120],
  [145, 169],
  [183, 193],
];

const isAmong = (ranges: PartRanges, part: number) =>
  ranges.some(([first, last]) => first <= part && part <= last);

/** Gives, for a section that has terms, a finder to be called on its texts in reading order. */
export function createTermFinders(linkable: Linkable, targets: Targets) {
  const { phrases, glossaryAbbreviations, ruleAbbreviations, redefined } = buildDictionary(
    linkable,
    targets,
  );
  const inManual: Vocabulary = {
    phrases,
    openings: openingsOf(phrases),
    abbreviation: (written) => glossaryAbbreviations.get(written),
  };
  const inRules: Vocabulary = {
    ...inManual,
    abbreviation: (written) =>
      ruleAbbreviations.get(written) ??
      (SHARED_ABBREVIATIONS.has(written) ? glossaryAbbreviations.get(written) : undefined),
  };

  function linkInRule(
    { term, isAbbreviation }: Mention,
    { id, path }: Place,
  ): LinkTarget | undefined {
    const part = partOf(id) ?? '';
    if (redefined.has(`${part} ${term.name}`)) return undefined;
    if (term.path) {
      const isOwnDefinition = id === DEFINITIONS_SECTION_ID && path.startsWith(term.path);
      return isOwnDefinition ? undefined : { kind: 'term', id: term.id, path: term.path };
    }
    const meansOtherwise =
      isAmong(FAR_FROM_ATC, parseInt(part)) ||
      NOT_ATC_IN_RULES.has(term.name) ||
      term.id?.endsWith('[ICAO]');
    return meansOtherwise && !isAbbreviation ? undefined : { kind: 'term', id: term.id };
  }

  function linkInManual({ id, name }: DefinedTerm, place: Place): LinkTarget | undefined {
    const isOwnDefinition = id === place.id || phrases.get(name)?.id === place.id;
    return id && !isOwnDefinition ? { kind: 'term', id } : undefined;
  }

  return (sectionId: string) => {
    const isRule = traitsOf(sectionId).isCode;
    if (isAmong(OTHER_SUBJECTS, parseInt(partOf(sectionId) ?? ''))) return undefined;
    const linked = new Set<string>();
    return (text: string, from: number, place: Place, references: Span[]): Span[] => {
      const taken = coverOf(text.length, references);
      const spans: Span[] = [];
      for (const mention of matchTerms(text, isRule ? inRules : inManual)) {
        const { start, end, term, isAbbreviation } = mention;
        if (spans.length === MAX_PER_PARAGRAPH) break;
        if (start < from || linked.has(term.name) || taken.slice(start, end).some(Boolean))
          continue;
        if (!isAbbreviation && isEveryday(term.name)) continue;
        const link = isRule ? linkInRule(mention, place) : linkInManual(term, place);
        if (!link) continue;
        linked.add(term.name);
        spans.push({ start, end, link });
      }
      return spans;
    };
  };
}
