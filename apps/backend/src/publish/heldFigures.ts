import type { EditionFile } from '@avregs/edition/format';
import { readAttributes } from '@avregs/edition/markup';

import type { HeldFigures } from '../figures/storeFigures';
import { fileNameOf, placeholderOf } from '../markup/blocks';
import { queryEdition } from './readEdition';

const WITH_FIGURES = `SELECT id, html, plain FROM section JOIN body ON hash = body_hash
  WHERE instr(html, '<img ') OR instr(html, '[Figure')`;

export function heldFigures(
  storeDir: string,
  edition: EditionFile,
  isOfThisBuilder: boolean,
): HeldFigures {
  const sections = Array.from(
    queryEdition<{ id: string; html: string; plain: string }>(storeDir, edition, WITH_FIGURES),
    ({ id, html, plain }) => ({
      id,
      images: (html.match(/<img [^>]*>/g) ?? []).map(readAttributes),
      placeholders: plain.match(/\[Figure[^\]]*\]/g) ?? [],
    }),
  );
  const images = sections.flatMap((section) => section.images);
  const placeholders = new Set(sections.flatMap((section) => section.placeholders));

  return {
    isOfThisBuilder,
    copyOf(picture) {
      // The FAA gives an old file's name to another figure, so the title must match too.
      const image = images.find(
        (one) => one['data-file'] === fileNameOf(picture) && one.alt === picture.alt,
      );
      if (!image) return undefined;
      const { 'data-figure': hash = '', 'data-origin': origin = '', width, height } = image;
      const sql = 'SELECT bytes FROM figure WHERE hash = ?';
      const [row] = queryEdition<{ bytes: Uint8Array }>(storeDir, edition, sql, hash);
      return row && { ...row, origin, width: Number(width), height: Number(height) };
    },
    lacks: (picture) => placeholders.has(placeholderOf(picture)),
    shownIn: (sectionId) => sections.find(({ id }) => id === sectionId)?.images.length ?? 0,
  };
}
