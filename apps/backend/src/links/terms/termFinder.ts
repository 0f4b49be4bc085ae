import { cfrTitleOf, DEFINITIONS_SECTION_ID, foldDashes, traitsOf } from '@avregs/edition/format';
import { toPlainText, type LinkTarget } from '@avregs/edition/markup';

import type { Block } from '../../markup/blocks';
import { toBodyHtml } from '../../markup/toBodyHtml';
import { coverOf, type Place, type LinkSpan } from '../spans';
import { partOf, type Linkable, type Targets } from '../targets';
import { meaningsIn, senseFinder } from './abbreviationSenses';
import { buildDictionary, isEveryday, keyOf, type DefinedTerm } from './dictionary';
import { matchTerms, openingsOf, type TermMention } from './matchTerms';
import { fitsNeighbours } from './neighbours';
import { NARROW_FIELDS, NOT_ATC_IN_RULES, NOT_IN_DESIGN_RULES } from './stopLists';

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
const DESIGN_RULES: PartRanges = [[21, 39]];

const isAmong = (ranges: PartRanges, part: number) =>
  ranges.some(([first, last]) => first <= part && part <= last);

const readable = (bodyHtml: string) => foldDashes(toPlainText(bodyHtml));

function linkInManual({ name, id, within }: DefinedTerm, place: Place): LinkTarget | undefined {
  const isOwn = [id, within?.id].includes(place.id) || keyOf(place.path).includes(name);
  if (isOwn) return undefined;
  if (within?.path) return { kind: 'term', id: within.id, item: within.path };
  return id ? { kind: 'term', id } : undefined;
}

/** Gives, for a section that has terms, a finder to be called on its texts in reading order. */
export function createTermFinders(linkable: Linkable, targets: Targets) {
  const dictionary = buildDictionary(linkable, targets);
  const { phrases, redefined } = dictionary;
  const openings = openingsOf(phrases);
  const hasTerms = (id: string) =>
    cfrTitleOf(id) !== 49 && !isAmong(OTHER_SUBJECTS, parseInt(partOf(id) ?? ''));
  const meaningsOf = (isCode: boolean) =>
    meaningsIn(
      linkable.sections
        .filter(({ id }) => traitsOf(id).isCode === isCode && hasTerms(id))
        .map(({ bodyHtml }) => readable(bodyHtml)),
    );
  const [inRules, inManual] = [meaningsOf(true), meaningsOf(false)];

  function linkInRule({ term, isAbbreviation }: TermMention, place: Place): LinkTarget | undefined {
    const part = partOf(place.id) ?? '';
    if (redefined.has(`${part} ${term.name}`)) return undefined;
    if (isAmong(DESIGN_RULES, parseInt(part)) && NOT_IN_DESIGN_RULES.has(term.name))
      return undefined;
    if (term.path) {
      const isOwn = place.id === DEFINITIONS_SECTION_ID && place.path.startsWith(term.path);
      return isOwn ? undefined : { kind: 'term', id: term.id, path: term.path };
    }
    const meansOtherwise =
      isAmong(FAR_FROM_ATC, parseInt(part)) ||
      NOT_ATC_IN_RULES.has(term.name) ||
      (term.id ?? term.within?.id)?.endsWith('[ICAO]');
    return meansOtherwise && !isAbbreviation ? undefined : linkInManual(term, place);
  }

  return (sectionId: string, blocks: Block[]) => {
    if (!hasTerms(sectionId)) return undefined;
    const isRule = traitsOf(sectionId).isCode;
    const sectionText = readable(toBodyHtml(blocks));
    const abbreviation = senseFinder(dictionary, isRule ? inRules : inManual, sectionText);
    const otherFields = NARROW_FIELDS.filter((field) => !field.test(`${sectionId} ${sectionText}`));
    const linked = new Set<string>();
    return (text: string, from: number, place: Place, references: LinkSpan[]): LinkSpan[] => {
      const taken = coverOf(text.length, references);
      const spans: LinkSpan[] = [];
      for (const mention of matchTerms(text, { phrases, openings, abbreviation })) {
        const { start, end, term, isAbbreviation } = mention;
        if (spans.length === MAX_PER_PARAGRAPH) break;
        if (start < from || linked.has(term.name) || taken.slice(start, end).some(Boolean))
          continue;
        if ((!isAbbreviation && isEveryday(term.name)) || !fitsNeighbours(text, mention)) continue;
        if (otherFields.some((field) => field.test(term.definition ?? ''))) continue;
        const link = isRule ? linkInRule(mention, place) : linkInManual(term, place);
        if (!link) continue;
        linked.add(term.name);
        spans.push({ start, end, link });
      }
      return spans;
    };
  };
}
