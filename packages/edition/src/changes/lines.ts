import { readTable, type GridRow } from '../markup';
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

interface Source {
  html: string;
  colSpan?: number;
}

function lineOf(shape: Line['shape'], depth: number, sources: Source[]): Line {
  const cells = sources.map(({ html, colSpan = 1 }) => ({
    text: wordingOf(html),
    columns: colSpan,
  }));
  const pictures = sources.flatMap(({ html }) => pictureOrigins(html));
  const key = [...cells.map(({ text }) => normalise(text)), ...pictures].join('\t');
  return { shape, depth, cells, key };
}

/** A cell that spans rows stands in each of them, so that a row shown alone keeps its columns. */
function rowLine({ group, columns }: GridRow, depth: number): Line {
  const sources = Array.from(columns).flatMap((cell, column): Source[] => {
    if (!cell) return [{ html: '' }];
    return cell === columns[column - 1] ? [] : [cell];
  });
  return lineOf(group === 'thead' ? 'headRow' : 'row', depth, sources);
}

export function linesOf(bodyHtml: string): Line[] {
  return comparedBlocks(bodyHtml).flatMap((block) => {
    const { tag, html, depth } = block;
    if (tag === 'table') {
      const { caption, rows } = readTable(block);
      const title = caption ? [lineOf('heading', depth, [caption])] : [];
      return [...title, ...rows.map((row) => rowLine(row, depth))];
    }
    if (tag === 'h3') return lineOf('heading', depth, [block]);
    return lineOf(pictureOrigins(html).length > 0 ? 'figure' : 'text', depth, [block]);
  });
}
