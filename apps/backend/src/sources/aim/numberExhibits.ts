import { foldDashes, sectionIds } from '@avregs/edition/format';
import { exhibitPath, type ExhibitKind } from '@avregs/edition/markup';

import { isText, runListsOf, type Block, type Run } from '../../markup/blocks';
import type { DraftSection, Reporter } from '../draft';
import { sliceRuns, textOf, trimRuns } from '../parsing/runs';
import { alignCount } from './alignCount';
import { mentionsIn, seriesOf, splitCaption } from './captions';

interface Exhibit {
  block: Extract<Block, { caption: Run[] }>;
  kind: ExhibitKind;
  series: string;
  /** The number in its caption on the FAA's page. */
  served: string;
  title: Run[];
  section: DraftSection;
  paragraph: number;
}

const SERIES_OF_SECTION = /^AIM-(?:App(?=\d+$))?(\d+(?:-\d+)?)/;

const ordinalIn = (number: string) => Number(/\d+$/.exec(number)?.[0]);

/** By kind and series, such as `FIG 4-3`. */
function exhibitsOf(sections: DraftSection[]): Map<string, Exhibit[]> {
  const bySeries = new Map<string, Exhibit[]>();
  sections.forEach((section, paragraph) => {
    const series = SERIES_OF_SECTION.exec(section.id)?.[1];
    for (const block of section.blocks) {
      if (!series || !('caption' in block)) continue;
      const { kind, number: served, title } = splitCaption(block.caption);
      if (!kind || !served) continue;
      const exhibit = { block, kind, series, served, title, section, paragraph };
      const key = `${kind} ${series}`;
      if (!bySeries.get(key)?.push(exhibit)) bySeries.set(key, [exhibit]);
    }
  });
  return bySeries;
}

/** A caption's own number is no mention. */
const mentioningTexts = (block: Block) =>
  runListsOf(block).map((runs) =>
    'caption' in block && runs === block.caption ? splitCaption(runs).title : runs,
  );

/** By kind and series, then by ordinal, the paragraphs to which the mentions link. */
function mentionsOf(sections: DraftSection[]): Map<string, Map<number, number[]>> {
  const places = new Map(sections.map(({ id }, paragraph) => [id, paragraph]));
  const bySeries = new Map<string, Map<number, number[]>>();
  for (const { id, blocks } of sections) {
    for (const runs of blocks.flatMap(mentioningTexts)) {
      for (const { kind, number, start, end } of mentionsIn(foldDashes(textOf(runs)))) {
        const key = `${kind} ${seriesOf(number)}`;
        const ordinals = bySeries.get(key) ?? new Map<number, number[]>();
        const linked = ordinals.get(ordinalIn(number)) ?? [];
        bySeries.set(key, ordinals.set(ordinalIn(number), linked));

        const target = sliceRuns(runs, start, end).filter(isText).at(-1)?.link?.id ?? '';
        // Such a link may have taken the exhibit's number for a paragraph's.
        const isEcho = target === sectionIds.manual(number) && target !== id;
        const paragraph = places.get(target);
        if (paragraph !== undefined && !isEcho) linked.push(paragraph);
      }
    }
  }
  return bySeries;
}

/** The ordinals that captions state, but for those that repeat or are only their paragraph's. */
function statedOrdinals(exhibits: Exhibit[]): (number | undefined)[] {
  const numbers = exhibits.map(({ served }) => served).sort();
  const repeated = new Set(numbers.filter((number, at) => number === numbers[at - 1]));
  const ordinals = exhibits.map(({ served, series }) =>
    repeated.has(served) || seriesOf(served) !== series ? undefined : ordinalIn(served),
  );
  const own = exhibits.map(({ served, section }, at) =>
    section.id === sectionIds.manual(served) ? undefined : ordinals[at],
  );
  // Between two true numbers, the paragraph's is true by coincidence.
  return ordinals.map((ordinal = 0, at) =>
    (own[at - 1] ?? Infinity) < ordinal && ordinal < (own[at + 1] ?? 0) ? ordinal : own[at],
  );
}

function setNumber(exhibit: Exhibit, ordinal: number | undefined, report: Reporter): void {
  const { block, kind, series, served, title, section } = exhibit;
  if (ordinal === undefined) {
    block.caption = title;
    const name = `${kind} "${textOf(title)}"`;
    report(`${section.citation}: the count and the text disagree, so ${name} has no number`);
    return;
  }
  const number = `${series}-${ordinal}`;
  block.path = exhibitPath(kind, number);
  if (number === served) return;
  const counted: Run = { text: `${kind} ${number}`, marks: ['counted', 'b'], supplied: true };
  block.caption = trimRuns([counted, { text: ' ', supplied: true }, ...title]);
}

/**
 * The FAA's pages caption a figure or table with its paragraph's number, while the text cites the
 * printed one. Gives each its printed number and a path, or no number where that is in doubt.
 */
export function numberExhibits(sections: DraftSection[], report: Reporter): void {
  const mentions = mentionsOf(sections);
  for (const [key, exhibits] of exhibitsOf(sections)) {
    const stated = statedOrdinals(exhibits);
    const counted = exhibits.map(({ paragraph }, at) => ({ paragraph, stated: stated[at] }));
    const ordinals = alignCount(counted, mentions.get(key) ?? new Map());
    exhibits.forEach((exhibit, at) => setNumber(exhibit, stated[at] ?? ordinals[at], report));
  }
}
