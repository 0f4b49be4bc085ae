import { bodyHashFrom, bodyHashInput, type EditionRows } from '@avregs/edition/format';
import { toPlainText } from '@avregs/edition/markup';

import { toBodyHtml } from '../markup/toBodyHtml';
import { searchBodyColumns, searchListings } from '../search/searchRows';
import type { BookDraft, Reporter } from '../sources/draft';
import { trackRows } from '../tracks/trackRows';
import { sha256 } from '../hashing';
import { flattenTree } from './flattenTree';

function bodyRow(html: string): EditionRows['body'][number] {
  const columns = { ...searchBodyColumns(html), plain: toPlainText(html), html };
  return { hash: bodyHashFrom(sha256(bodyHashInput(columns))), ...columns };
}

const uniqueByHash = <Row extends { hash: string }>(rows: Row[]) => [
  ...new Map(rows.map((row) => [row.hash, row])).values(),
];

/** Every row of an edition, from a draft whose links and figures are already in place. */
export function editionRows(
  draft: BookDraft,
  { figure, reference }: Pick<EditionRows, 'figure' | 'reference'>,
  report: Reporter,
): EditionRows {
  const bodies: EditionRows['body'] = [];
  const tree = flattenTree(draft.root, (section) => {
    const body = bodyRow(toBodyHtml(section.blocks));
    bodies.push(body);
    return body.hash;
  });
  const text = { ...tree, body: uniqueByHash(bodies) };
  const figures = uniqueByHash(figure).sort((a, b) => (a.hash < b.hash ? -1 : 1));

  return {
    ...text,
    figure: figures,
    figure_use: figures.map(({ hash }) => ({ figure_hash: hash })),
    reference,
    track_section: trackRows(draft.book, text.section, report),
    ...searchListings(draft.book, text, report),
  };
}
