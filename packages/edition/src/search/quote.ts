import {
  labelTable,
  leadInsOf,
  owningPaths,
  readTable,
  rowLines,
  sentencesOf,
  type BodyBlock,
} from '../markup';
import { clausesOf, CUT_MARK, cutTo, cutToSentences, hasReservation } from './cuts';
import type { Quotation } from './results';

/** Lead-ins are cut to keep a quotation near this length. */
const LENGTH = 500;
/** A paragraph and the list that it opens may run on to this length. */
const LONGEST = 700;
/** The least that a lead-in keeps of its start and of its end. */
const LEAD_IN = 40;
/** With more columns than this, a value is hard to match to a heading some lines above it. */
const NARROW_TABLE = 3;

const lengthOf = (lines: string[]) => lines.reduce((sum, line) => sum + line.length + 1, 0);

/** Rows from the one at `offset` on, for as long as there is room, under their headings. */
function tableLines(table: BodyBlock, offset: number, room: number): string[] {
  const grid = readTable(table);
  const { rows, usedColumns } = labelTable(grid);
  const first = Math.max(
    0,
    rows.findIndex(({ row }) => offset <= row.end),
  );
  const isNarrow = usedColumns.length <= NARROW_TABLE;
  const head = table.text.slice(0, (rows[0]?.row.start ?? Infinity) - table.start);
  const lines = [isNarrow ? head.trimEnd() : (grid.caption?.text ?? ''), first > 0 ? CUT_MARK : ''];
  for (let index = first, labelled = rows[index]; labelled; labelled = rows[++index]) {
    const { row, labels, values } = labelled;
    const above = index > first ? rows[index - 1] : undefined;
    const goesOn =
      above && (above.values.length === 0 || above.labels[0]?.cell === labels[0]?.cell);
    if (above && lengthOf(lines) > (goesOn ? LONGEST : room))
      return [...lines, CUT_MARK].filter(Boolean);
    const groups = above ? [] : labelled.groups;
    if (!isNarrow) lines.push(...rowLines({ ...labelled, groups }));
    else if (above) lines.push(table.text.slice(row.start - table.start, row.end - table.start));
    else {
      const cells = [...labels, ...values];
      const inColumn = (column: number) =>
        cells.find(({ cell }) => cell.column === column)?.cell.text;
      lines.push(...groups.map(({ text }) => text), usedColumns.map(inColumn).join('\t'));
    }
  }
  return lines.filter(Boolean);
}

/** The block from the sentence or row at `offset` on. One that fits is whole. */
function blockLines(block: BodyBlock, offset: number, room: number): string[] {
  if (block.tag === 'table') return tableLines(block, offset, room);
  if (block.text.length <= room) return [block.text];
  const start = Math.max(0, offset - block.start);
  return [cutToSentences(block.text, { start, end: start + room })];
}

/** A lead-in's first words, and the clauses by which it runs on into what follows. */
function shortLeadIn(text: string, isNearest: boolean, spare: number): string {
  const clauses = clausesOf(text);
  const subjectEnd = Math.min(sentencesOf(text)[0]?.end ?? 0, LEAD_IN + spare);
  const runsOn = (isNearest || hasReservation(text)) && /[^.)]$/.test(text);
  // Half a clause, joined to a later one, could say what the text does not.
  const opening =
    runsOn || hasReservation(text) || (clauses[0]?.end ?? 0) < 2 * LEAD_IN
      ? clauses.filter(({ end }, index) => index === 0 || end <= subjectEnd + 1)
      : [{ start: 0, end: subjectEnd }];
  const ending = clauses.filter(({ end }) => runsOn && end > text.length - LEAD_IN);
  return cutTo(text, [...opening, ...ending]);
}

/** The nearest lead-in has first call on the room. */
function leadInLines(leadIns: BodyBlock[], room: number): string[] {
  const nearest = leadIns.length - 1;
  const lines = leadIns.map(({ text }, index) => shortLeadIn(text, index === nearest, 0));
  for (const [index, { text }] of [...leadIns.entries()].reverse()) {
    const spare = room - lengthOf(lines);
    if (spare <= 0) break;
    const fits = text.length - (lines[index]?.length ?? 0) <= spare;
    lines[index] = fits ? text : shortLeadIn(text, index === nearest, spare);
  }
  return lines;
}

const isQuotable = ({ apparatus, box, text }: BodyBlock) =>
  !apparatus && box !== 'reference' && text !== '';

/**
 * The paragraph, sentences or table row at `offset`, after its lead-ins and before what it opens.
 * Editorial and source notes are passed over.
 */
export function quoteAt(blocks: BodyBlock[], offset: number): Quotation {
  const quotable = blocks.filter(isQuotable);
  const block = quotable.filter(({ start }) => start <= offset).at(-1) ?? quotable[0];
  if (!block) return { snippet: { text: '', bold: [] } };
  const at = blocks.indexOf(block);
  const allLeadIns = leadInsOf(blocks);
  const leadIns = allLeadIns[at] ?? [];
  const room = LENGTH - lengthOf(leadInLines(leadIns, 0));

  const lines = blockLines(block, offset, Math.max(room, LENGTH / 2));
  let next = at + 1;
  /** Adds the blocks that `leadIn` governs, while the lines stay within `length`. */
  const goOnUnder = (leadIn: BodyBlock | undefined, length: number) => {
    for (; leadIn && allLeadIns[next]?.includes(leadIn); next++) {
      const following = blocks[next] as BodyBlock;
      const left = length - lengthOf(lines);
      if (left <= 0) return true;
      if (isQuotable(following)) lines.push(...blockLines(following, 0, left));
    }
    return false;
  };
  goOnUnder(block, Math.max(room, LENGTH / 2));
  const before = leadInLines(leadIns, LENGTH - lengthOf(lines));
  const hasMore = goOnUnder(leadIns.at(-1) ?? block, LENGTH - 60 - lengthOf(before));
  const text = [...before, ...lines].join('\n');
  return {
    path: owningPaths(blocks.slice(0, at + 1))[at] || undefined,
    offset: offset < block.start + block.text.length ? Math.max(offset, block.start) : block.start,
    snippet: { text: hasMore && !text.endsWith(CUT_MARK) ? `${text} ${CUT_MARK}` : text, bold: [] },
  };
}
