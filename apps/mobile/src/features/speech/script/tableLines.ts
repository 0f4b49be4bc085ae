import {
  labelTable,
  readTable,
  type BodyBlock,
  type HtmlSpan,
  type LabelledCell,
} from '@avregs/edition/markup';

import type { Spoken } from './sentences';

const joined = (parts: string[], gap: string) =>
  parts
    .map((part) => part.replace(/[.:;—]$/, ''))
    .filter(Boolean)
    .join(gap);

/**
 * A line a row, from the row that holds `from`. Each cell is named by its column, since a listener
 * can't look up.
 */
export function* tableLines(
  block: BodyBlock,
  say: (html: string) => string,
  from: number,
): Generator<Spoken> {
  const grid = readTable(block);
  const { titles, headings, rows } = labelTable(grid);
  const sayAll = (spans: HtmlSpan[], gap: string) =>
    joined(
      spans.map(({ html }) => say(html)),
      gap,
    );
  const sayCell = ({ cell, headings }: LabelledCell) => {
    const words = say(cell.html);
    return words && joined([sayAll(headings, ', '), words], ': ');
  };

  const caption = say(grid.caption?.html ?? '');
  const opening = /^table\b/i.test(caption) ? [caption] : ['Table', caption];
  const columns = [...new Set(headings.flat())].sort((a, b) => a.start - b.start);
  const ahead = rows.filter(({ row }) => row.end >= from);
  const offset = Math.max(block.start, from);
  yield { offset, text: `${joined([...opening, sayAll(titles, '. ')], '. ')}.` };
  if (columns.length > 0) yield { offset, text: `Columns: ${sayAll(columns, '; ')}.` };
  // From the top, the groups are heard as rows of their own.
  if (ahead.length < rows.length) yield { offset, text: sayAll(ahead[0]?.groups ?? [], '; ') };
  for (const { row, labels, values } of ahead) {
    yield { offset: row.start, text: `${joined([...labels, ...values].map(sayCell), '; ')}.` };
  }
  yield { offset: ahead.at(-1)?.row.start ?? offset, text: 'End of table.' };
}
