import type { Book } from '../format';
import { inBatches, type Sql } from '../sql';
import { isIntactRecord, RECORD_BYTES } from './checksums';
import { weigh, type DiffEntry } from './diffEntry';
import { diffSection, mainChanges } from './diffSection';
import type { ChangeExtent, ChangeKind } from './findChanges';
import { gistOf, sealGist } from './gist';
import { samePictures } from './pictures';
import { renumberingsFollowed, renumberingsMade } from './renumberings';

const BATCH_BYTES = 100_000;
const BATCH_ROWS = 50;

interface StoredRecord {
  id: number;
  book: Book;
  kind: ChangeKind;
  extent: ChangeExtent;
  citation: string;
  oldCitation: string;
  heading: string;
  oldHeading: string;
  oldHtml: string | null;
  newHtml: string | null;
  checksum: number | null;
}

function entriesOf({ book, kind, heading, oldHeading, oldHtml, newHtml }: StoredRecord) {
  const [before, after] = [oldHeading, heading].map((text) => ({ text, pictures: [] }));
  const weight = weigh(before, after);
  const title: DiffEntry = {
    shape: 'heading',
    depth: 0,
    weight,
    cells: [{ before, after, weight }],
  };
  // Of a section that came or went, only the first words are wanted.
  const part = (html: string | null) =>
    (kind === 'amended' ? html : html?.split('\n', 3).join('\n')) ?? '';
  return [title, ...diffSection(part(oldHtml), part(newHtml), book)];
}

/** Its changes up to the first that no renumbering could explain, each with those that would. */
function readRecord(record: StoredRecord) {
  const entries = entriesOf(record);
  const changes = [];
  const cells = mainChanges(entries).flatMap((entry) =>
    entry.cells.filter(({ weight }) => weight === entry.weight).map((cell) => ({ entry, cell })),
  );
  for (const { entry, cell } of cells) {
    const { before, after, weight } = cell;
    const isSlight = weight === 'minor' || entry.isNote;
    const follows = isSlight
      ? []
      : samePictures(before?.pictures ?? [], after?.pictures ?? [])
        ? renumberingsFollowed(record, before?.text, after?.text)
        : undefined;
    changes.push({ gist: gistOf(entry, cell), follows });
    if (isSlight || !follows) break;
  }
  const { id, kind, extent } = record;
  return { id, kind, extent, changes, renumberings: renumberingsMade(record, entries) };
}

/**
 * Gives each record that has none its gist, and finds which amendments are only style. A damaged
 * record is passed over, and shows its damage when it is opened.
 */
export async function digestRecords(sql: Sql): Promise<void> {
  const waiting = await sql.all<{ id: number; size: number }>(
    `SELECT id, ${RECORD_BYTES} AS size FROM change_record WHERE gist IS NULL`,
  );
  const readings = [];
  for (const batch of inBatches(waiting, BATCH_BYTES)) {
    const records = await sql.all<StoredRecord>(
      `SELECT c.id, book, kind, extent, citation, ifnull(old_citation, citation) AS oldCitation,
         heading, ifnull(old_heading, heading) AS oldHeading, old_html AS oldHtml,
         new_html AS newHtml, checksum
       FROM change_record c JOIN edition_pair p ON p.id = pair_id
       WHERE c.id IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(batch.map(({ id }) => id))],
    );
    readings.push(...records.filter(isIntactRecord).map(readRecord));
  }

  // A book also follows the renumberings of those that wait to be swapped in with it.
  const moved = await sql.all<{ oldCitation: string; citation: string }>(
    `SELECT old_citation AS oldCitation, citation FROM change_record WHERE moved_from IS NOT NULL
       AND pair_id IN (SELECT id FROM edition_pair WHERE applied_at IS NULL)`,
  );
  const made = new Set([
    ...moved.flatMap((record) => renumberingsMade(record, [])),
    ...readings.flatMap(({ renumberings }) => renumberings),
  ]);
  const digests = readings.map(({ id, kind, extent, changes }) => {
    const substance = changes.find(({ follows }) => !follows?.every((each) => made.has(each)));
    const isStyle = kind === 'amended' && extent === 'text' && !substance;
    const gist = (substance ?? changes[0])?.gist ?? [];
    return { id, extent: isStyle ? 'style' : extent, ...sealGist(gist) };
  });
  for (let start = 0; start < digests.length; start += BATCH_ROWS) {
    await sql.run(
      `UPDATE change_record SET extent = d.value ->> 'extent', gist = d.value ->> 'gist',
         gist_checksum = d.value ->> 'checksum'
       FROM json_each(?) d WHERE change_record.id = d.value ->> 'id'`,
      [JSON.stringify(digests.slice(start, start + BATCH_ROWS))],
    );
  }
}
