import type { Database } from '../sql';
import { CONTENT_SCHEMA } from './contentTables';
import { CREATE_HISTORY_TABLES } from './steps/historyTables';
import { CREATE_USER_TABLES } from './steps/userTables';

/** Step n takes `PRAGMA user_version` from n to n + 1. Released steps never change. */
const STEPS = [[CREATE_USER_TABLES, CREATE_HISTORY_TABLES].join('\n')];

/** Content tables are missing on first launch, and after a repair that was cut short. */
export async function ensureContentTables(database: Database): Promise<void> {
  // If only some are there, that is damage, and must not stop the repair that clears them all.
  const anyTable = `SELECT 1 FROM sqlite_schema WHERE instr(?, 'TABLE ' || name || ' ')`;
  if (await database.get(anyTable, [CONTENT_SCHEMA])) return;
  await database.transaction((tx) => tx.exec(CONTENT_SCHEMA));
}

export async function upgradeSchema(database: Database): Promise<void> {
  const stored = await database.get<{ user_version: number }>('PRAGMA user_version');
  const version = stored?.user_version ?? 0;
  if (version > STEPS.length) {
    throw new Error(
      'Your data was saved by a newer version of the app. Update the app to open it.',
    );
  }
  for (const [index, step] of STEPS.entries()) {
    if (index < version) continue;
    await database.transaction((tx) => tx.exec(`${step}\nPRAGMA user_version = ${index + 1};`));
  }
  await ensureContentTables(database);
}
