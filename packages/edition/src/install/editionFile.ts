import { isStorageError } from '../errors';
import type { EditionHeader, ManifestEntry } from '../format';
import type { Sql } from '../sql';
import type { Edition } from './editions';

/** The file is not one that this device can install. */
export class EditionRefused extends Error {
  constructor(entry: ManifestEntry, cause: string) {
    super(`Edition ${entry.id} was refused: ${cause}.`);
    this.name = 'EditionRefused';
  }
}

async function isSound(sql: Sql): Promise<boolean> {
  const verdict = sql.get<{ quick_check: string }>('PRAGMA incoming.quick_check(1)');
  return (await verdict.catch(() => undefined))?.quick_check === 'ok';
}

/** Makes the file's tables readable as `incoming.<table>` while `work` runs. */
export async function withEditionFile(
  sql: Sql,
  entry: ManifestEntry,
  path: string,
  work: () => Promise<void>,
) {
  // SQLite doesn't say which file is damaged, and only the device's own calls for a repair.
  const blame = async (error: unknown) => {
    const isTheFile = isStorageError(error, 'damaged') && !(await isSound(sql));
    throw isTheFile ? new EditionRefused(entry, 'its file cannot be read') : error;
  };
  await sql.run('ATTACH DATABASE ? AS incoming', [path]).catch(blame);
  try {
    await work().catch(blame);
  } finally {
    await sql.exec('DETACH DATABASE incoming');
  }
}

export async function checkHeader(sql: Sql, entry: ManifestEntry, active: Edition | undefined) {
  const format = await sql.get<{ user_version: number }>('PRAGMA incoming.user_version');
  if (format?.user_version !== entry.format) {
    throw new EditionRefused(entry, `its file has the unknown format ${format?.user_version}`);
  }
  const header = await sql.get<EditionHeader>('SELECT * FROM incoming.edition');
  if (
    header?.id !== entry.id ||
    header.book !== entry.book ||
    header.effective_date !== entry.effectiveDate ||
    header.source_id !== entry.sourceId
  ) {
    throw new EditionRefused(entry, 'its file is not the edition that the manifest describes');
  }
  const isDelta = header.base_id !== '';
  if (isDelta && header.base_id !== active?.id) {
    throw new EditionRefused(entry, `its file applies only to edition ${header.base_id}`);
  }
  return { isDelta };
}

/** Run once the file's content is copied: everything that it lists must now be on the device. */
export async function checkComplete(sql: Sql, entry: ManifestEntry, isDelta: boolean) {
  const missing = await sql.get<{ name: string }>(
    `SELECT 'the text of ' || id AS name FROM incoming.section
       WHERE body_hash NOT IN (SELECT hash FROM main.body)
     UNION ALL SELECT 'figure ' || figure_hash FROM incoming.figure_use
       WHERE figure_hash NOT IN (SELECT hash FROM main.figure)
     UNION ALL SELECT 'every section' WHERE NOT ? AND NOT EXISTS (SELECT 1 FROM incoming.section)
     LIMIT 1`,
    [Number(isDelta)],
  );
  if (missing) throw new EditionRefused(entry, `its file lacks ${missing.name}`);
}
