import { comparedBlocks } from './compareText';
import { normalise, pictureOrigins, wordingOf } from './normalise';

/** The unit of a diff: a paragraph, heading, figure, table caption or table row. */
export interface Line {
  shape: 'text' | 'heading' | 'row' | 'figure';
  depth: number;
  isNote: boolean;
  /** One text, unless it is a row. */
  cells: string[];
  /** Equal for lines that read the same. */
  key: string;
}

function cellsOf(rowHtml: string): string[] {
  return rowHtml
    .split(/<\/t[dh]>/)
    .slice(0, -1)
    .map(wordingOf);
}

export function linesOf(bodyHtml: string): Line[] {
  return comparedBlocks(bodyHtml).flatMap(({ tag, html, depth, apparatus }) => {
    const line = (shape: Line['shape'], source: string): Line => {
      const cells = shape === 'row' ? cellsOf(source) : [wordingOf(source)];
      const key = [...cells.map(normalise), ...pictureOrigins(source)].join('\t');
      return { shape, depth, isNote: apparatus !== undefined, cells, key };
    };
    if (tag === 'h3') return line('heading', html);
    if (tag !== 'table') return line(pictureOrigins(html).length > 0 ? 'figure' : 'text', html);
    const [caption = '', ...rows] = html.split('<tr>');
    const title = line('heading', caption.replace('</caption>', ''));
    return [...(title.key ? [title] : []), ...rows.map((row) => line('row', row))];
  });
}
