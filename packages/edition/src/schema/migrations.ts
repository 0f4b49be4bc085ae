import type { Database } from '../sql';
import { CONTENT_SCHEMA } from './contentTables';
import { HISTORY_TABLES } from './historyTables';
import { USER_TABLES } from './userTables';

/** Step n takes `PRAGMA user_version` from n to n + 1. Released steps never change. */
const STEPS = [[USER_TABLES, HISTORY_TABLES, CONTENT_SCHEMA].join('\n')];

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
}
