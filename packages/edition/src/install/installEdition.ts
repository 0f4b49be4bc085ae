import { recordChanges } from '../changes/recordChanges';
import type { ManifestEntry } from '../format';
import type { Database } from '../sql';
import { contentSteps } from './copyContent';
import { checkComplete, checkHeader, EditionRefused, withEditionFile } from './editionFile';
import { confirmCurrent, findEdition, listEditions, markAttempt, type Edition } from './editions';
import { inTurn } from './inTurn';
import { clearStage, listingSteps } from './stageListings';
import { runSteps } from './steps';
import { sourceRank, wantsEdition } from './wantsEdition';

type OnProgress = (fraction: number) => void;

async function stageEdition(
  db: Database,
  entry: ManifestEntry,
  active: Edition | undefined,
  onProgress?: OnProgress,
) {
  const { isDelta } = await checkHeader(db, entry, active);
  const stage = { book: entry.book, generation: (active?.generation ?? 0) + 1 };
  const finish = async () => {
    // How test content differs from a better source is no change in the rules.
    if (active && sourceRank(active) === sourceRank(entry)) {
      await recordChanges(db, stage, active, entry);
    }
    await db.run(`UPDATE edition SET status = 'ready', generation = ? WHERE id = ?`, [
      stage.generation,
      entry.id,
    ]);
  };
  await runSteps(
    [
      ...(await contentSteps(db, active !== undefined)),
      { weight: 1, run: () => checkComplete(db, entry, isDelta) },
      { weight: 1, run: () => clearStage(db, stage) },
      ...(await listingSteps(db, stage, isDelta)),
      { weight: 1, run: finish },
    ],
    onProgress,
  );
}

/**
 * Takes a full file or a delta from `downloading` to `ready`, in place of an edition of that book
 * that was ready before. The active edition is untouched, so it can be killed and run again.
 */
export function installEdition(
  db: Database,
  entry: ManifestEntry,
  filePath: string,
  onProgress?: OnProgress,
): Promise<void> {
  return inTurn(db, async () => {
    const editions = await listEditions(db);
    const active = findEdition(editions, entry.book, 'active');
    if ([active?.id, findEdition(editions, entry.book, 'ready')?.id].includes(entry.id)) {
      return confirmCurrent(db, entry);
    }
    if (!wantsEdition(entry, editions)) {
      throw new EditionRefused(entry, 'it is older, test content, or in an unknown format');
    }
    try {
      await markAttempt(db, entry, 'downloading');
      await withEditionFile(db, entry, filePath, () => stageEdition(db, entry, active, onProgress));
    } catch (error) {
      // On a full disk this can fail too, and the first error is the one that explains it.
      await markAttempt(db, entry, 'failed').catch(() => undefined);
      throw error;
    }
  });
}
