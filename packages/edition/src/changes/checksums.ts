import CRC32 from 'crc-32';

import { looksOverwritten, StorageError } from '../errors';
import { inBatches, type Sql } from '../sql';

const BATCH_BYTES = 300_000;

export const RECORD_BYTES = 'ifnull(octet_length(old_html), 0) + ifnull(octet_length(new_html), 0)';

interface RecordTexts {
  oldHtml: string | null;
  newHtml: string | null;
}

export const checksumOf = ({ oldHtml, newHtml }: RecordTexts) =>
  CRC32.bstr(newHtml ?? '', CRC32.bstr(oldHtml ?? ''));

/** SQLite doesn't notice when the last page of a long text is overwritten. This does. */
export function isIntactRecord(record: RecordTexts & { checksum?: number | null }): boolean {
  return typeof record.checksum === 'number'
    ? record.checksum === checksumOf(record)
    : !looksOverwritten(`${record.oldHtml}${record.newHtml}`);
}

/** Gives a checksum to each change record that has none yet. */
export async function sealRecords(sql: Sql): Promise<void> {
  const unsealed = await sql.all<{ id: number; size: number }>(
    `SELECT id, ${RECORD_BYTES} AS size FROM change_record WHERE checksum IS NULL`,
  );
  for (const batch of inBatches(unsealed, BATCH_BYTES)) {
    const records = await sql.all<RecordTexts & { id: number }>(
      `SELECT id, old_html AS oldHtml, new_html AS newHtml FROM change_record
       WHERE id IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(batch.map(({ id }) => id))],
    );
    if (!records.every(isIntactRecord)) throw new StorageError('damaged');
    await sql.run(
      `UPDATE change_record SET checksum = sum.value ->> 1
       FROM json_each(?) sum WHERE change_record.id = sum.value ->> 0`,
      [JSON.stringify(records.map((record) => [record.id, checksumOf(record)]))],
    );
  }
}
