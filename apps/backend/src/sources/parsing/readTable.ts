import { isTag, type AnyNode, type Element } from 'domhandler';

import type { Block, Cell } from '../../markup/blocks';
import type { Dialect } from './dialect';
import { isNamed } from './dom';
import { readRuns } from './readRuns';

const MAX_SPAN = 1000;

const spanOf = (value = '') => Math.min(Math.max(Number.parseInt(value, 10) || 1, 1), MAX_SPAN);

/** eCFR marks a sub-row by class alone. */
const indentOf = (cell: Element) =>
  Number(/primary-indent-(?:hanging-)?(\d)/.exec(cell.attribs.class ?? '')?.[1] ?? 0);

/** Some tables indent by 1, 2, 3 and others by 2, 4, 6: both become levels. */
function levelIndents(cells: Cell[]) {
  const widths = [...new Set([0, ...cells.map((cell) => cell.indent ?? 0)])].sort();
  for (const cell of cells) cell.indent &&= widths.indexOf(cell.indent);
}

/** Content that stands where a row or a cell should is given a cell of its own. */
function strayCells(node: AnyNode, dialect: Dialect): Cell[] {
  const runs = readRuns([node], dialect);
  return runs.length > 0 ? [{ runs }] : [];
}

function readCells(node: AnyNode, dialect: Dialect): Cell[] {
  if (!isTag(node) || !isNamed(node, 'td', 'th')) return strayCells(node, dialect);
  return [
    {
      runs: readRuns(node.children, dialect),
      isHeader: node.name === 'th',
      colSpan: spanOf(node.attribs.colspan),
      rowSpan: spanOf(node.attribs.rowspan),
      indent: indentOf(node),
    },
  ];
}

function readRows(node: AnyNode, dialect: Dialect): Cell[][] {
  if (isTag(node) && isNamed(node, 'thead', 'tbody', 'tfoot')) {
    return node.children.flatMap((child) => readRows(child, dialect));
  }
  // A row with no cells stays, because the row spans above it count it.
  if (isTag(node) && node.name === 'tr') {
    return [node.children.flatMap((child) => readCells(child, dialect))];
  }
  return strayCells(node, dialect).map((cell) => [cell]);
}

/** Every cell keeps its place, the empty ones too, and only a `thead` makes a header row. */
export function readTable(table: Element, dialect: Dialect): Block[] {
  const captions = table.children.filter((child) => isNamed(child, 'caption'));
  const rows = { head: [] as Cell[][], body: [] as Cell[][], foot: [] as Cell[][] };
  for (const child of table.children) {
    if (isNamed(child, 'caption')) continue;
    const isHead = isNamed(child, 'thead') && rows.body.length === 0;
    const part = isNamed(child, 'tfoot') ? rows.foot : isHead ? rows.head : rows.body;
    for (const row of readRows(child, dialect)) part.push(row);
  }
  levelIndents(Object.values(rows).flat(2));
  const caption = readRuns(captions, dialect);
  if (Object.values(rows).flat().length > 0) return [{ kind: 'table', depth: 0, caption, ...rows }];
  return caption.length > 0 ? [{ kind: 'paragraph', depth: 0, runs: caption }] : [];
}
