import { readAttributes } from '../markup';
import { comparedBlocks } from './compareText';
import { normalise, pictureOrigins, wordingOf } from './normalise';

export interface LineCell {
  text: string;
  /** How many of the table's columns it covers. */
  columns: number;
}

/** The unit of a diff: a paragraph, heading, figure, table caption or table row. */
export interface Line {
  shape: 'text' | 'heading' | 'figure' | 'headRow' | 'row';
  depth: number;
  /** One cell, unless it is a row. */
  cells: LineCell[];
  /** Equal for lines that read the same. */
  key: string;
}

/** A cell that spans rows is repeated in each, so that a row shown alone keeps its columns. */
function rowsOfCells(rows: string[]): LineCell[][] {
  const spanning = new Map<number, { cell: LineCell; lastRow: number }>();
  return rows.map((html, row) => {
    const cells: LineCell[] = [];
    let column = 0;
    const place = (cell: LineCell) => {
      cells.push(cell);
      column += cell.columns;
    };
    const placeSpanning = () => {
      for (let above; (above = spanning.get(column)) && above.lastRow >= row;) place(above.cell);
    };
    for (const source of html.split(/<\/t[dh]>/).slice(0, -1)) {
      placeSpanning();
      const { colspan = 1, rowspan = 1 } = readAttributes(source);
      const cell = { text: wordingOf(source), columns: Number(colspan) };
      spanning.set(column, { cell, lastRow: row + Number(rowspan) - 1 });
      place(cell);
    }
    placeSpanning();
    return cells;
  });
}

export function linesOf(bodyHtml: string): Line[] {
  return comparedBlocks(bodyHtml).flatMap(({ tag, html, depth }) => {
    const line = (shape: Line['shape'], source: string, row?: LineCell[]): Line => {
      const cells = row ?? [{ text: wordingOf(source), columns: 1 }];
      const key = [...cells.map(({ text }) => normalise(text)), ...pictureOrigins(source)];
      return { shape, depth, cells, key: key.join('\t') };
    };
    if (tag === 'h3') return line('heading', html);
    if (tag !== 'table') return line(pictureOrigins(html).length > 0 ? 'figure' : 'text', html);

    const [caption = '', ...rows] = html.split('<tr>');
    const title = line('heading', caption.replace('</caption>', ''));
    const cells = rowsOfCells(rows);
    const rowLines = rows.map((row, index) =>
      line(row.includes('<td') ? 'row' : 'headRow', row, cells[index]),
    );
    return title.key ? [title, ...rowLines] : rowLines;
  });
}
