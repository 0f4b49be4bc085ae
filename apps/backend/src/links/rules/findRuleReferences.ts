import { sectionIds, tocIds } from '@avregs/edition/format';
import type { LinkTarget } from '@avregs/edition/markup';

import { textAfter } from '../context';
import type { Place, LinkSpan } from '../spans';
import { lineageOf, type Targets } from '../targets';
import { codedAppendixId, IS_APPENDIX, linksIntoAppendix } from './appendixPieces';
import {
  holdingPart,
  isOurs,
  meansWhatIsAtHand,
  partNumberOf,
  titleHolding,
  type Citing,
} from './citing';
import { readClauses, type Clause, type ClauseItem } from './clauses';
import { completeLabels, toPath } from './labelLists';
import { chainOf, isAppendix, isPiece, withScopes, type Scoped } from './scopes';

const AS_IT_ONCE_STOOD =
  /^(?: (?:of|to) this \w+)?,? \(?(?:as )?(?:in effect|effective) (?:on |prior to |before |as of )?[A-Z]/;
/** A letter that can't be a roman numeral opens a path at the section's first level. */
const FROM_THE_TOP = /^[a-hj-uwyz]$/;
const IS_RULE_SECTION = /^\d+CFR-\w+\./;

/** Links each item of `§§ 61.3(a) and (b), and 61.5`, or of `paragraphs (a) and (b)` in `home`. */
function paragraphLinks(
  clause: Clause,
  citing: Citing,
  sectionOf: (item: ClauseItem) => string | undefined,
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

function sectionIdOf(item: ClauseItem, clause: Scoped, citing: Citing) {
  const isInAppendix = clause.outer && !['part', 'subpart'].includes(clause.outer.kind);
  if (isInAppendix || !isOurs(item, clause, citing)) return undefined;
  return citing.targets.ruleId(item.number, titleHolding(partNumberOf(item), clause, citing));
}

function ownParagraphLinks(clause: Scoped, citing: Citing) {
  const { within } = clause;
  const { id, path, targets } = citing;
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

/** For a paragraph or division of an appendix; undefined if the clause is neither. */
function appendixPieceLinks(clause: Scoped, citing: Citing) {
  const { id, path, text, targets } = citing;
  const chain = chainOf(clause);
  const holder = chain.find((outer) => !isPiece(outer));
  const outermost = chain.at(-1) ?? clause;
  if (holder) {
    if (!isAppendix(holder)) return undefined;
    const [appendix, ...others] = linksOf(holder, citing);
    const isSure = others.length === 0 && !AS_IT_ONCE_STOOD.test(textAfter(text, outermost.end));
    return isSure && appendix?.id ? linksIntoAppendix(clause, appendix.id, '', targets) : [];
  }
  const coded = targets.section(codedAppendixId(outermost));
  if (coded) return linksIntoAppendix(clause, coded.id, '', targets);
  if (!IS_APPENDIX.test(id)) return undefined;
  const isOwn =
    clause.within === 'unsaid' ? meansWhatIsAtHand(clause, citing) : clause.within !== 'title';
  return isOwn ? linksIntoAppendix(clause, id, path, targets) : [];
}

function linksOf(clause: Scoped, citing: Citing): (LinkTarget | undefined)[] {
  const { targets } = citing;
  const { within, outer } = clause;
  if (within === 'elsewhere') return [];
  const inAppendix = isPiece(clause) && appendixPieceLinks(clause, citing);
  if (inAppendix || clause.kind === 'division') return inAppendix || [];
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
    const isLinked = (item: ClauseItem) => !outer && isOurs(item, clause, citing);
    return clause.items.map((item) =>
      isLinked(item)
        ? targets.toc(tocIds.part(item.number, titleHolding(item.number, clause, citing)))
        : undefined,
    );
  }
  const part = holdingPart(clause, citing);
  const title = titleHolding(part ?? '', clause, citing);
  return clause.items.map(({ number, labels }) => {
    if (clause.kind === 'sfar') return targets.section(targets.sfarId(number));
    if (clause.kind === 'subpart') {
      // NASA's subparts carry their part, as in `subpart 1214.3`.
      const holder = number.includes('.') ? number.split('.')[0] : part;
      return holder ? targets.toc(tocIds.subpart(holder, number, title)) : undefined;
    }
    const ofSubpart = outer?.kind === 'subpart' ? `-Subpart${outer.items[0]?.number}` : '';
    const name = `${clause.kind === 'table' ? 'Table' : 'App'}${number}${ofSubpart}`;
    return targets.section(part && sectionIds.inPart(part, name, title), toPath(labels));
  });
}

const pathOf = (link?: LinkTarget) => (link?.kind === 'section' && link.path) || '';

/** All of `appendix D, section 3` is one reference, so each of its clauses leads to section 3. */
function aimAtPieces(links: Map<Scoped, (LinkTarget | undefined)[]>) {
  for (const [clause, [link]] of links) {
    if (!link?.id || !IS_APPENDIX.test(link.id)) continue;
    for (const outer of chainOf(clause)) {
      const [own, ...others] = links.get(outer) ?? [];
      const leadsThere = own?.id === link.id && pathOf(link).startsWith(pathOf(own));
      if (leadsThere && others.length === 0) links.set(outer, [link]);
    }
  }
}

/** Makes a finder of references to the CFR, to be given one section's texts in reading order. */
export function ruleReferenceFinder(targets: Targets) {
  const foreignParts = new Set<string>();
  return (text: string, place: Place): LinkSpan[] => {
    const citing = { ...place, text, targets, foreignParts };
    const links = new Map<Scoped, (LinkTarget | undefined)[]>();
    for (const clause of withScopes(readClauses(text), text)) {
      if (clause.title && clause.namedTitle !== 14) {
        for (const part of clause.items.map(partNumberOf)) {
          const isHeld = clause.namedTitle && targets.toc(tocIds.part(part, clause.namedTitle));
          if (!isHeld) foreignParts.add(part);
        }
      }
      links.set(clause, linksOf(clause, citing));
    }
    aimAtPieces(links);
    // An appendix and its divisions name themselves in their titles.
    const isHere = (link: LinkTarget) =>
      link.id === place.id && IS_APPENDIX.test(place.id) && ['', place.path].includes(pathOf(link));
    return [...links].flatMap(([clause, found]) =>
      clause.items.flatMap(({ start, end }, index) => {
        const link = found[index];
        return link && !isHere(link) ? { start, end, link } : [];
      }),
    );
  };
}
