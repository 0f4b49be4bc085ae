import { digestRecords } from '../changes/digestRecords';
import type { Database, Sql } from '../sql';
import { CONTENT_SCHEMA } from './contentTables';
import { ADD_FORMATS_AND_CHECKSUMS } from './steps/formatsAndChecksums';
import { CREATE_HISTORY_TABLES } from './steps/historyTables';
import { CREATE_RECENT_PLACES } from './steps/recentPlaces';
import { rebuildSearchIndexes } from './steps/searchIndexes';
import { ADD_UPDATE_MARKS } from './steps/updateMarks';
import { CREATE_USER_TABLES } from './steps/userTables';

interface Migration {
  /** Changes the user's and the history tables. */
  kept?: string;
  /** Brings content tables up to date. A new database gets `CONTENT_SCHEMA` instead. */
  content?: (tx: Sql) => Promise<void>;
}

/** Step n takes `PRAGMA user_version` from n to n + 1. Released steps never change. */
const STEPS: Migration[][] = [
  [{ kept: CREATE_USER_TABLES }, { kept: CREATE_HISTORY_TABLES }],
  [
    { kept: ADD_FORMATS_AND_CHECKSUMS },
    { content: rebuildSearchIndexes },
    { kept: CREATE_RECENT_PLACES },
    { kept: ADD_UPDATE_MARKS, content: digestRecords },
  ],
];

export const SCHEMA_VERSION = STEPS.length;

export async function schemaVersion(sql: Sql): Promise<number> {
  return (await sql.get<{ user_version: number }>('PRAGMA user_version'))?.user_version ?? 0;
}

/** One transaction, so that a kill leaves the database as it was. */
export async function upgradeSchema(database: Database, onStart?: () => void): Promise<void> {
  const version = await schemaVersion(database);
  if (version === SCHEMA_VERSION) return;
  if (version > SCHEMA_VERSION) {
    throw new Error(
      'Your data was saved by a newer version of the app. Update the app to open it.',
    );
  }
  onStart?.();
  await database.transaction(async (tx) => {
    for (const { kept, content } of STEPS.slice(version).flat()) {
      if (kept) await tx.exec(kept);
      if (version > 0) await content?.(tx);
    }
    if (version === 0) await tx.exec(CONTENT_SCHEMA);
    await tx.exec(`PRAGMA user_version = ${SCHEMA_VERSION}`);
  });
}
