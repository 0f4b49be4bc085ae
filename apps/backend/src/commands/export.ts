import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { BOOKS, type ManifestEntry } from '@avregs/edition/format';
import { readBlocks } from '@avregs/edition/markup';

import { queryEdition, storedSections } from '../publish/readEdition';
import { publishedEditions } from '../publish/store';

function tracksBySection(storeDir: string, edition: ManifestEntry): Map<string, string[]> {
  const rows = queryEdition<{ id: string; tracks: string }>(
    storeDir,
    edition,
    `SELECT section_id AS id, group_concat(track_id, ' ' ORDER BY track_id) AS tracks
     FROM track_section GROUP BY section_id`,
  );
  return new Map(Array.from(rows, ({ id, tracks }) => [id, tracks.split(' ')]));
}

function* exportLines(storeDir: string, editions: ManifestEntry[]) {
  for (const edition of editions) {
    const tracks = tracksBySection(storeDir, edition);
    for (const { id, citation, heading, plainText, bodyHtml } of storedSections(
      storeDir,
      edition,
    )) {
      const paragraphs = readBlocks(bodyHtml).flatMap(({ path }) => path ?? []);
      const text = { citation, heading, plainText, bodyHtml, paragraphs };
      yield `${JSON.stringify({ id, book: edition.book, ...text, tracks: tracks.get(id) ?? [] })}\n`;
    }
  }
}

export async function runExport(storeDir: string): Promise<void> {
  const editions = BOOKS.flatMap((book) => publishedEditions(storeDir, book).slice(0, 1));
  if (editions.length === 0) throw new Error(`${storeDir} holds no editions. Run build first.`);
  await pipeline(Readable.from(exportLines(storeDir, editions)), process.stdout, { end: false });
}
