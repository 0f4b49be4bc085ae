import { isDeepStrictEqual } from 'node:util';

import type { Block, Cell, Run } from '../../markup/blocks';
import type { DraftSection, Reporter } from '../draft';
import { textOf, trimRuns } from '../parsing/runs';
import { lettersOf, splitCaption } from './captions';
import type { KnownHeading, KnownTable } from './knownHeadings';

type Table = Extract<Block, { kind: 'table' }>;

const RESTORED = '[Headings restored from an earlier edition.]';
const NO_HEADINGS = "[The FAA's page gives no headings for this table.]";
const ONLY_PICTURES = "[The FAA's page gives no headings for this table, only pictures of them.]";

const isWordless = ({ runs }: Cell) => runs.every((run) => !('text' in run) || !run.text.trim());
const reads = (cell: Cell | undefined, text: string) =>
  lettersOf(textOf(cell?.runs ?? [])) === lettersOf(text);
const widthOf = (row: Cell[] = []) => row.reduce((sum, { colSpan = 1 }) => sum + colSpan, 0);
const withoutBlankEnd = (row: Cell[]) =>
  row.slice(0, row.findLastIndex((cell) => !isWordless(cell)) + 1);

function fitsCell(cell: Cell | undefined, { text, columns, rows }: KnownHeading): boolean {
  if (!cell || (cell.colSpan ?? 1) !== columns || (cell.rowSpan ?? 1) !== rows) return false;
  return isWordless(cell) || reads(cell, text);
}

/** The top rows have the known cells and spans, and none of their words says otherwise. */
function fits(rows: Cell[][], { headings, firstCell }: KnownTable): boolean {
  if (firstCell && !reads(rows[headings.length]?.[0], firstCell)) return false;
  if (rows.some((row) => widthOf(withoutBlankEnd(row)) > widthOf(rows[0]))) return false;
  return headings.every(
    (known, at) =>
      rows[at]?.length === known.length &&
      known.every((heading, column) => fitsCell(rows[at]?.[column], heading)),
  );
}

const restoredRuns = (text: string): Run[] =>
  text
    .split(/\^(\S+)/)
    .map((piece, at): Run => {
      const isRaised = at % 2 === 1;
      return { text: piece, marks: isRaised ? ['restored', 'sup'] : ['restored'], supplied: true };
    })
    .filter((run) => textOf([run]));

/** Fills only cells without words, so that nothing the word check has counted is lost. */
function fillIn(table: Table, rows: Cell[][], { headings }: KnownTable): boolean {
  const lacking = headings.flatMap((known, at) =>
    known.flatMap(({ text }, column) => {
      const cell = rows[at]?.[column];
      return text && cell && isWordless(cell) ? { cell, text } : [];
    }),
  );
  if (lacking.length === 0) return false;
  for (const { cell, text } of lacking) cell.runs = restoredRuns(text);
  const headRowCount = Math.max(headings.length, table.head.length);
  [table.head, table.body] = [rows.slice(0, headRowCount), rows.slice(headRowCount)];
  for (const cell of table.head.flat()) cell.isHeader = true;
  return true;
}

/** The row where headings belong, if it has no words and is not there for spacing. */
function wordlessTop(rows: Cell[][]): Cell[] | undefined {
  const isUnderTitle = rows[0]?.length === 1;
  const [top = [], ...below] = rows.slice(isUnderTitle ? 1 : 0);
  const isBlank = (row: Cell[]) => row.every(isWordless);
  if (top.length < 2 || !isBlank(top) || below.every(isBlank)) return undefined;
  const isSpacer = isUnderTitle && below.slice(1).some(isBlank);
  const isMargin = rows.every((row) => [row[0], row.at(-1)].every((cell) => !cell?.runs.length));
  return isSpacer || isMargin ? undefined : top;
}

function addNote(table: Table, text: string): void {
  const note: Run = { text, marks: ['aside'], supplied: true };
  table.caption = trimRuns([...table.caption, { text: '\n', supplied: true }, note]);
}

/** Puts back the headings that the FAA's page leaves empty or draws, or says that it gives none. */
export function restoreHeadings(section: DraftSection, known: KnownTable[], report: Reporter) {
  for (const table of section.blocks.filter((block) => block.kind === 'table')) {
    const title = textOf(splitCaption(table.caption).title) || section.heading;
    const rows = [...table.head, ...table.body];
    const [match, ...rivals] = known.filter(
      (entry) => lettersOf(entry.title) === lettersOf(title) && fits(rows, entry),
    );
    const isCertain = rivals.every(({ headings }) => isDeepStrictEqual(headings, match?.headings));
    const top = wordlessTop(rows);
    if (match && isCertain && fillIn(table, rows, match)) {
      addNote(table, RESTORED);
      report(`${section.citation}: restored the headings of the table "${title}"`);
    } else if (top) {
      addNote(table, top.some(({ runs }) => runs.length > 0) ? ONLY_PICTURES : NO_HEADINGS);
      report(`${section.citation}: the page gives no headings for the table "${title}"`);
    }
  }
}
