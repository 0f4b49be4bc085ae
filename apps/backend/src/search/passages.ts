import { NOTE_REACH, type Passage } from '@avregs/edition/format';
import {
  labelTable,
  leadInsOf,
  owningPaths,
  readTable,
  sentencesOf,
  type BodyBlock,
  type LabelledRow,
} from '@avregs/edition/markup';
import { PASSAGE_INDEX, passageLimit } from '@avregs/edition/search';

/** Sentences stay together up to this length, so that a passage can be quoted with its lead-in. */
const LONGEST = 330;

/** Where a passage starts, and where those start that lead into it. */
interface Opening {
  start: number;
  leadIns: number[];
}

/** The first sentences of a long paragraph give the rest their subject. */
function sentenceOpenings({ text, start }: BodyBlock): Opening[] {
  const offsets = [0];
  for (const sentence of sentencesOf(text).slice(1)) {
    if (sentence.end - (offsets.at(-1) ?? 0) > LONGEST) offsets.push(sentence.start);
  }
  return offsets.map((offset) => ({ start: start + offset, leadIns: offset > 0 ? [start] : [] }));
}

/** The labels that a row takes from above, if it adds one of its own and so is no mere continuation. */
function sharedLabels({ row, labels }: LabelledRow) {
  const inherited = labels.map(({ cell }) => cell).filter(({ start }) => start < row.start);
  return inherited.length < labels.length ? inherited : [];
}

/**
 * The caption and column headings are one passage, which leads into every row. A label that several
 * rows share is another, which leads into each of them.
 */
function rowOpenings(table: BodyBlock): Opening[] {
  const rows = labelTable(readTable(table)).rows.filter(({ row }) => row.end > row.start);
  const shared = new Set(rows.flatMap(sharedLabels).map(({ start }) => start));
  const head = rows[0]?.row.start === table.start ? [] : [table.start];
  const openings: Opening[] = head.map((start) => ({ start, leadIns: [] }));
  const holding = (span: { start: number }) =>
    openings.findLast(({ start }) => start <= span.start)?.start ?? 0;
  for (const labelled of rows) {
    const { row, groups, labels } = labelled;
    const leadIns = [...head, ...[...groups, ...sharedLabels(labelled)].map(holding)];
    const afterShared = labels
      .filter(({ cell }) => shared.has(cell.start))
      .map(({ cell }) => cell.start + cell.text.length + 1)
      .filter((start) => row.start < start && start < row.end);
    for (const start of new Set([row.start, ...afterShared])) {
      openings.push({ start, leadIns: [...leadIns] });
      leadIns.push(start);
    }
  }
  return openings;
}

export function passagesOf(blocks: BodyBlock[]): Passage[] {
  const [paths, blockLeadIns] = [owningPaths(blocks), leadInsOf(blocks)];
  const passages: Passage[] = [];
  const indexAt = new Map<number, number>();
  let byte = 0;
  blocks.forEach((block, at) => {
    const above = blockLeadIns[at]?.map(({ start }) => start) ?? [];
    const openings = block.tag === 'table' ? rowOpenings(block) : sentenceOpenings(block);
    const whole = `${block.text}\n`;
    openings.forEach(({ start, leadIns }, index) => {
      const end = openings[index + 1]?.start ?? Infinity;
      const bytes = Buffer.byteLength(whole.slice(start - block.start, end - block.start));
      const last = passages[passageLimit(PASSAGE_INDEX) - 1];
      if (last) return void (last[1] += bytes);

      for (const leadIn of [...above, ...leadIns].map((offset) => indexAt.get(offset) ?? -1)) {
        const passage = passages[leadIn];
        if (passage) passage[4] = Math.min(passages.length - leadIn, NOTE_REACH - 1);
      }
      const passage: Passage = [byte, bytes, start, paths[at] ? [[0, paths[at]]] : []];
      if (block.apparatus) passage[4] = NOTE_REACH;
      else indexAt.set(start, passages.length);
      passages.push(passage);
      byte += bytes;
    });
  });
  return passages;
}
