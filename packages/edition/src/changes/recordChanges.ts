import type { Book } from '../format';
import { inBatches, type Sql } from '../sql';
import { sealRecords } from './checksums';
import { digestRecords } from './digestRecords';
import { findChanges } from './findChanges';

const BATCH_BYTES = 1_000_000;

interface Dated {
  id: string;
  effectiveDate: string;
}

/** The id of a section as it stood in one edition. No section of any edition can have it. */
export const absentId = (sectionId: string, editionId: string) => `${sectionId}~${editionId}`;

export async function deletePairs(sql: Sql, where: string, params: (string | number)[]) {
  await sql.run(
    `DELETE FROM change_record WHERE pair_id IN (SELECT id FROM edition_pair WHERE ${where})`,
    params,
  );
  await sql.run(`DELETE FROM edition_pair WHERE ${where}`, params);
}

/** Writes the records for a staged generation. They stay unlisted until the swap applies them. */
export async function recordChanges(
  sql: Sql,
  { book, generation }: { book: Book; generation: number },
  from: Dated,
  to: Dated,
): Promise<void> {
  const changes = (await findChanges(sql, book, generation)).map(
    ({ before, after, ...change }) => ({
      ...change,
      oldKey: before?.rowKey,
      newKey: after?.rowKey,
      currentId: after?.id ?? (before && absentId(before.id, from.id)),
      size: (before?.size ?? 0) + (after?.size ?? 0),
    }),
  );
  const pair = await sql.get<{ id: number }>(
    `INSERT INTO edition_pair (book, from_id, to_id, from_date, to_date) VALUES (?, ?, ?, ?, ?)
     RETURNING id`,
    [book, from.id, to.id, from.effectiveDate, to.effectiveDate],
  );
  for (const batch of inBatches(changes, BATCH_BYTES)) {
    await sql.run(
      `INSERT INTO change_record (pair_id, kind, extent, section_id, current_id, moved_from,
         citation, heading, old_citation, old_heading, division, order_key, old_html, new_html)
       SELECT ?, c.value ->> 'kind', c.value ->> 'extent', shown.id, c.value ->> 'currentId',
         nullif(old.id, shown.id), shown.citation, shown.heading, old.citation,
         coalesce(c.value ->> '$.oldText.heading', old.heading),
         coalesce((SELECT trim(label || ': ' || title, ': ') FROM toc_row
           WHERE id = shown.division_id ORDER BY since DESC), ''),
         shown.order_key,
         coalesce(c.value ->> '$.oldText.html',
           (SELECT html FROM main.body WHERE hash = old.body_hash)),
         (SELECT html FROM main.body WHERE hash = shown.body_hash AND c.value ->> 'newKey')
       FROM json_each(?) c
       CROSS JOIN section_row shown
         ON shown.row_key = coalesce(c.value ->> 'newKey', c.value ->> 'oldKey')
       LEFT JOIN section_row old ON old.row_key = c.value ->> 'oldKey'`,
      [pair?.id ?? null, JSON.stringify(batch)],
    );
  }
  await sealRecords(sql);
  await digestRecords(sql);
}
