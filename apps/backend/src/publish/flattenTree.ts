import type { EditionRows } from '@avregs/edition/format';

import { toBodyHtml } from '../markup/toBodyHtml';
import type { DraftGroup, DraftSection } from '../sources/draft';

const DIVISION_STEP = 1e8;
const RUN_STEP = 1e4;

interface Division {
  id: string;
  rank: number;
}

/**
 * Neighbours under one parent form a run of consecutive keys. Each run starts on a round number
 * and each division on its own rank, so an insertion renumbers only the rest of its run.
 */
function firstKeyOfRun(previousKey: number, rank: number): number {
  const nextRun = (Math.floor(previousKey / RUN_STEP) + 1) * RUN_STEP;
  return Math.max(nextRun, rank * DIVISION_STEP);
}

/** Flattens a book's tree into its toc and section rows, in reading order. */
export function flattenTree(root: DraftGroup, bodyHashOf: (section: DraftSection) => string) {
  const rows: Pick<EditionRows, 'toc' | 'section'> = { toc: [], section: [] };

  function addSection(section: DraftSection, parentId: string, position: number, within: Division) {
    const previous = rows.section.at(-1);
    rows.section.push({
      id: section.id,
      parent_id: parentId,
      position,
      division_id: within.id,
      order_key:
        previous?.parent_id === parentId
          ? previous.order_key + 1
          : firstKeyOfRun(previous?.order_key ?? 0, within.rank),
      citation: section.citation,
      heading: section.heading,
      reserved: Number(section.reserved),
      body_hash: bodyHashOf(section),
    });
  }

  function addGroup(group: DraftGroup, parentId: string, position: number, outer: Division) {
    const { id, label, title, rank, notes } = group;
    const within = rank === undefined ? outer : { id, rank };
    rows.toc.push({
      id,
      parent_id: parentId,
      position,
      label,
      title,
      notes_html: toBodyHtml(notes),
    });
    group.children.forEach((child, place) => {
      if (child.kind === 'section') addSection(child, id, place, within);
      else addGroup(child, id, place, within);
    });
  }

  addGroup(root, '', 0, { id: root.id, rank: 0 });
  return rows;
}
