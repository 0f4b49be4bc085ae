import { toPlainText } from './plainText';
import { readAttributes, type BodyBlock } from './readBlocks';
import { unfoldTable } from './unfoldTable';

/** Inline markup and the place of its text in `plainText`. */
export interface HtmlSpan {
  html: string;
  text: string;
  start: number;
}

export interface GridCell extends HtmlSpan {
  isHeader: boolean;
  indent: number;
  row: number;
  column: number;
  rowSpan: number;
  colSpan: number;
}

export interface GridRow {
  group: 'thead' | 'tbody' | 'tfoot';
  start: number;
  end: number;
  /** The cell that covers each column, whether it starts here or above. Short rows have holes. */
  columns: (GridCell | undefined)[];
}

export interface Grid {
  caption?: HtmlSpan;
  rows: GridRow[];
  cells: GridCell[];
  columnCount: number;
}

const PART = /<(thead|tbody|tfoot|tr)>|<(caption|th|td)(?: [^>]*)?>(.*?)<\/\2>/g;

/** Places each cell of a table block in its row and column, as a browser would, and unfolds it. */
export function readTable(block: BodyBlock): Grid {
  const grid: Grid = { rows: [], cells: [], columnCount: 0 };
  let group: GridRow['group'] = 'tbody';
  let offset = block.start;
  let column = 0;

  for (const [element, opening, tag, html = ''] of block.html.matchAll(PART)) {
    const above = grid.rows.at(-1);
    if (opening === 'tr') {
      // A row with no cell of its own still ends in a newline.
      if (above?.start === offset) offset += 1;
      const index = grid.rows.length;
      const reaching = above?.group === group ? above.columns : [];
      const columns = reaching.map((cell) =>
        cell && cell.row + cell.rowSpan > index ? cell : undefined,
      );
      grid.rows.push({ group, start: offset, end: offset, columns });
      column = 0;
    } else if (opening) {
      group = opening as GridRow['group'];
    } else {
      const passage = { html, text: toPlainText(html), start: offset };
      offset += passage.text.length + 1;
      if (tag === 'caption' || !above) {
        grid.caption = passage;
        continue;
      }
      while (above.columns[column]) column += 1;
      const cell = placedCell(passage, element, grid.rows.length - 1, column);
      for (let step = 0; step < cell.colSpan; step += 1) above.columns[column++] ??= cell;
      above.end = offset - 1;
      grid.cells.push(cell);
      grid.columnCount = Math.max(grid.columnCount, column);
    }
  }
  return unfoldTable(grid);
}

function placedCell(passage: HtmlSpan, element: string, row: number, column: number): GridCell {
  const attributes = element.charAt(3) === '>' ? {} : readAttributes(element);
  return {
    html: passage.html,
    text: passage.text,
    start: passage.start,
    isHeader: element.startsWith('<th'),
    indent: Number(attributes['data-indent'] ?? 0),
    row,
    column,
    rowSpan: Number(attributes.rowspan ?? 1),
    colSpan: Number(attributes.colspan ?? 1),
  };
}

/** The cells of a row that hold anything, each once. */
export const filledCells = ({ columns }: Pick<GridRow, 'columns'>): GridCell[] =>
  columns.filter(
    (cell, column): cell is GridCell => !!cell?.html && columns.indexOf(cell) === column,
  );

export const isBold = ({ html }: HtmlSpan) =>
  html.includes('<b>') && !/\w/.test(toPlainText(html.replace(/<(b|sup)>.*?<\/\1>/g, '')));
