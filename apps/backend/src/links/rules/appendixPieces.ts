import { sectionIds } from '@avregs/edition/format';
import { stepsOf } from '@avregs/edition/markup';

import type { Targets } from '../targets';
import type { Clause, ClauseItem } from './clauses';
import { completeLabels, toPath } from './labelLists';
import { isPiece, type Scoped } from './scopes';

export const IS_APPENDIX = /^\d+CFR-\w+-(?:App|SFAR|Table)/;

const CODED = /^([A-Z])(\d+)/;
/** These number their contents afresh, so a reference from inside one stays inside it. */
const SELF_CONTAINED = /^(?:Attachment|Directive|Part|Subpart) /;

/** `section E417.3` says by itself that it is in appendix E to part 417. */
export function codedAppendixId({ items }: Clause): string | undefined {
  const [, letter, part] = CODED.exec(items[0]?.number ?? '') ?? [];
  return part && sectionIds.inPart(part, `App${letter}`);
}

/** The steps that an item may stand for: `section 4` is printed as `Section 4.` or as `4.`. */
function readingsOfItem({ keyword }: Clause, { number: written, labels }: ClauseItem): string[][] {
  if (!written) return [labels];
  const number = written.replace('No. ', '');
  if (/^attachment/i.test(keyword)) return [[`Attachment ${number}`, ...labels]];
  const named = `${/^part/i.test(keyword) ? 'Part' : 'Section'} ${number}`;
  return [named, number].map((step) => [step, ...labels]);
}

/** With the steps of the divisions that it is said to stand in. */
function fullReadings(clause: Scoped, item: ClauseItem): string[][] {
  const own = readingsOfItem(clause, item);
  const { outer } = clause;
  if (!outer || !isPiece(outer) || CODED.test(item.number)) return own;
  const owner = outer.start > clause.start ? outer.items[0] : outer.items.at(-1);
  const stems = owner ? fullReadings(outer, owner) : [];
  return stems.flatMap((stem) => own.map((steps) => [...stem, ...steps]));
}

/** Where a reference made at `from` may count from, in groups of equal standing, the likeliest first. */
function startingPoints({ within }: Scoped, from: string): string[][][] {
  const steps = stepsOf(from).map((step) => step.slice(1, -1));
  const shared = steps.findLastIndex((step) => SELF_CONTAINED.test(step)) + 1;
  if (within === 'appendix') return [[[]], [steps.slice(0, shared)]];
  if (within === 'attachment') return [[steps.slice(0, shared)]];
  const lineage = [[], ...steps.map((_, index) => steps.slice(0, index + 1))];
  return [lineage.slice(shared)];
}

/**
 * Links the paragraphs or divisions of appendix `id` that a clause lists. `from` is the path of the
 * citing paragraph if that is in the same appendix. A reference that fits two places gets no link.
 */
export function linksIntoAppendix(clause: Scoped, id: string, from: string, targets: Targets) {
  const paths = targets.pathsOf(id);
  const locate = (item: ClauseItem) => {
    const readings = fullReadings(clause, item);
    const found = startingPoints(clause, from)
      .map((starts) => starts.flatMap((start) => readings.map((steps) => [...start, ...steps])))
      .map((candidates) => candidates.filter((steps) => paths.has(toPath(steps))))
      .find((existing) => existing.length > 0);
    return found?.length === 1 ? found[0] : undefined;
  };
  let previous: string[] | undefined;
  return clause.items.map((item, index) => {
    const isWhole = item.number || index === 0;
    previous = isWhole ? locate(item) : previous && completeLabels(previous, item.labels, paths);
    const path = toPath(previous ?? []);
    return paths.has(path) ? targets.section(id, path) : undefined;
  });
}
