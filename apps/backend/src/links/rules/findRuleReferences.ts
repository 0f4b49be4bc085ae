import { sectionIds, tocIds } from '@avregs/edition/format';
import type { LinkTarget } from '@avregs/edition/markup';

import { OTHER_DOCUMENT, sentenceBefore, textAfter } from '../context';
import type { Place, Span } from '../spans';
import { lineageOf, partOf, type Targets } from '../targets';
import { readClauses, type Clause, type Item } from './clauses';
import { completeLabels, toPath } from './labelLists';
import { withScopes, type Scoped } from './scopes';

/** NASA's chapter cites the acquisition and grant rules as plain "part 31" or "FAR 31.205". */
const FIRST_NASA_PART = 1200;
/** Standards number their pieces "Part 3" and "section 2.1" too. */
const FIRST_UNMISTAKABLE_PART = 11;
const AS_IT_ONCE_STOOD =
  /^(?: of this \w+)?,? \(?(?:as )?(?:in effect|effective) (?:on |prior to |before |as of )?[A-Z]/;
/** A letter that can't be a roman numeral opens a path at the section's first level. */
const FROM_THE_TOP = /^[a-hj-uwyz]$/;
const IS_RULE_SECTION = /^14CFR-\w+\./;
const SECTION_OR_APPENDIX = /§|\b(?:[Ss]ections?|[Aa]ppendix) [\dA-Z]/;
const PART_NAMED = /(?:\b[Pp]arts?|[Ss]ections?|§|CFR) ?(\d+[a-z]?)/g;

interface Citing extends Place {
  text: string;
  targets: Targets;
  /** Parts that this section has cited under another title, and may cite again without it. */
  foreignParts: Set<string>;
}

const partNumberOf = ({ number }: Item) => number.split('.')[0] ?? '';

function isOurs(item: Item, clause: Scoped, citing: Citing): boolean {
  const { within } = clause;
  if (within !== 'unsaid') return within !== 'elsewhere';
  const part = partNumberOf(item);
  const homePart = partOf(citing.id);
  if (part === homePart && clause.keyword.startsWith('§')) return true;
  if (citing.foreignParts.has(part)) return false;
  if (parseInt(homePart ?? '') >= FIRST_NASA_PART) return parseInt(part) >= FIRST_NASA_PART;
  return clause.keyword.startsWith('§') || parseInt(part) >= FIRST_UNMISTAKABLE_PART;
}

/** Links each item of `§§ 61.3(a) and (b), and 61.5`, or of `paragraphs (a) and (b)` in `home`. */
function paragraphLinks(
  clause: Clause,
  citing: Citing,
  sectionOf: (item: Item) => string | undefined,
  home?: string,
) {
  const { targets } = citing;
  // Its paragraphs may have moved since, so only the section is certain.
  const isHistoric = AS_IT_ONCE_STOOD.test(textAfter(citing.text, clause.end));
  let id = home;
  let previous: string[] | undefined;
  return clause.items.map((item) => {
    if (item.number) [id, previous] = [sectionOf(item), undefined];
    if (!id) return undefined;
    const labels = previous
      ? completeLabels(previous, item.labels, targets.pathsOf(id))
      : item.labels;
    if (!labels) return undefined;
    previous = labels;
    const link = targets.section(id, isHistoric ? '' : toPath(labels));
    const isLost = !item.number && !link?.path && (id === citing.id || item !== clause.items[0]);
    return isLost ? undefined : link;
  });
}

function sectionIdOf(item: Item, clause: Scoped, citing: Citing) {
  const isInAppendix = clause.outer && !['part', 'subpart'].includes(clause.outer.kind);
  if (isInAppendix || !isOurs(item, clause, citing)) return undefined;
  return citing.targets.ruleId(item.number);
}

/** With no owner named, a reference means what is at hand, unless its sentence is about another. */
function meansWhatIsAtHand(clause: Clause, { id, text }: Citing): boolean {
  if (/^,? (?:above|below|of this)/.test(textAfter(text, clause.end))) return true;
  const before = sentenceBefore(text, clause.start);
  if (/\b[Tt]his $/.test(before)) return true;
  if (OTHER_DOCUMENT.test(before)) return false;
  if (clause.kind === 'paragraph') return !SECTION_OR_APPENDIX.test(before);
  const named = Array.from(before.matchAll(PART_NAMED), (match) => match[1]);
  return named.every((part) => part === partOf(id));
}

function ownParagraphLinks(clause: Scoped, citing: Citing) {
  const { within } = clause;
  const { id, path, targets } = citing;
  // An appendix numbers freely and restarts, so its "this section" names no one paragraph.
  if (!IS_RULE_SECTION.test(id)) return [];
  if (within === 'section') return paragraphLinks(clause, citing, () => id, id);
  const isNear =
    within === 'definition' || (within === 'unsaid' && meansWhatIsAtHand(clause, citing));
  if (!isNear) return [];
  const stem = toPath(clause.items[0]?.labels ?? []);
  const fromTop = FROM_THE_TOP.test(clause.items[0]?.labels[0] ?? '') && within !== 'definition';
  const bases = fromTop ? [''] : [...lineageOf(path), ''];
  const base = bases.find((ancestor) => targets.pathsOf(id).has(ancestor + stem));
  if (base === undefined) return [];
  if (base === '') return paragraphLinks(clause, citing, () => id, id);
  return clause.items.map(({ labels }) => targets.relative(id, base, toPath(labels)));
}

/** The part that holds a subpart, appendix or table. */
function holdingPart(clause: Scoped, citing: Citing): string | undefined {
  const { within, outer } = clause;
  if (outer?.kind === 'part') {
    const [only, ...others] = outer.items;
    const isSure = only && others.length === 0 && isOurs(only, outer, citing);
    return isSure ? only.number : undefined;
  }
  if (outer) return outer.kind === 'subpart' ? holdingPart(outer, citing) : undefined;
  const isHome = within === 'part' || (within === 'unsaid' && meansWhatIsAtHand(clause, citing));
  return isHome ? partOf(citing.id) : undefined;
}

function linksOf(clause: Scoped, citing: Citing): (LinkTarget | undefined)[] {
  const { targets } = citing;
  const { within, outer } = clause;
  if (within === 'elsewhere') return [];
  if (clause.kind === 'section') {
    return paragraphLinks(clause, citing, (item) => sectionIdOf(item, clause, citing));
  }
  if (clause.kind === 'paragraph') {
    if (!outer) return ownParagraphLinks(clause, citing);
    const owner = outer.start > clause.start ? outer.items[0] : outer.items.at(-1);
    const isFromTop =
      owner?.labels.length === 0 || FROM_THE_TOP.test(clause.items[0]?.labels[0] ?? '');
    if (outer.kind !== 'section' || !owner || !isFromTop) return [];
    const id = sectionIdOf(owner, outer, citing);
    return paragraphLinks(clause, citing, () => id, id);
  }
  if (clause.kind === 'part') {
    const isLinked = (item: Item) => !outer && isOurs(item, clause, citing);
    return clause.items.map((item) =>
      isLinked(item) ? targets.toc(tocIds.part(item.number)) : undefined,
    );
  }
  const part = holdingPart(clause, citing);
  const inPart = (name: string) =>
    part ? targets.section(sectionIds.inPart(part, name)) : undefined;
  return clause.items.map(({ number }) => {
    if (clause.kind === 'subpart') {
      // NASA's subparts carry their part, as in `subpart 1214.3`.
      const holder = number.includes('.') ? number.split('.')[0] : part;
      return holder ? targets.toc(tocIds.subpart(holder, number)) : undefined;
    }
    const ofSubpart = outer?.kind === 'subpart' ? `-Subpart${outer.items[0]?.number}` : '';
    const link =
      clause.kind === 'sfar'
        ? targets.section(targets.sfarId(number))
        : inPart(`${clause.kind === 'table' ? 'Table' : 'App'}${number}${ofSubpart}`);
    return link?.id === citing.id ? undefined : link;
  });
}

/** Makes a finder of references to Title 14, to be given one section's texts in reading order. */
export function ruleReferenceFinder(targets: Targets) {
  const foreignParts = new Set<string>();
  return (text: string, place: Place): Span[] => {
    const clauses = withScopes(readClauses(text), text);
    const citing = { ...place, text, targets, foreignParts };
    return clauses.flatMap((clause) => {
      if (clause.title && clause.title !== '14') {
        for (const item of clause.items) foreignParts.add(partNumberOf(item));
      }
      const links = linksOf(clause, citing);
      return clause.items.flatMap(({ start, end }, index) => {
        const link = links[index];
        return link ? { start, end, link } : [];
      });
    });
  };
}
