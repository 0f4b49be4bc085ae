import { isStorageError } from '@avregs/edition/errors';
import type { EditionFile, ManifestEntry } from '@avregs/edition/format';
import { filesFor } from '@avregs/edition/install';

import { fetchEditionFile } from '../../api/backend';
import { freeBytes } from '../../api/downloadFile';
import { UpdateFault } from '../../api/updateFault';
import { installEdition, listEditions } from '../../db/editionRepository';
import { markAttempt } from '../../db/updateRepository';

const MB = 1_000_000;
const DOWNLOAD_SHARE = 0.7;

/** The file itself, its rows with their index, and the change records, plus room for the journal. */
const bytesNeeded = ({ size }: EditionFile) => 3 * size + 5 * MB;

const noRoomFor = (file: EditionFile) =>
  new UpdateFault('space', `Need ${Math.ceil(bytesNeeded(file) / MB)} MB free to update`);

type OnProgress = (fraction: number) => void;

async function installFrom(entry: ManifestEntry, file: EditionFile, onProgress: OnProgress) {
  if ((await freeBytes()) < bytesNeeded(file)) throw noRoomFor(file);
  await markAttempt(entry, 'downloading');
  const local = await fetchEditionFile(file, (done) => onProgress(done * DOWNLOAD_SHARE));
  try {
    await installEdition(entry, local.path, (done) =>
      onProgress(DOWNLOAD_SHARE + done * (1 - DOWNLOAD_SHARE)),
    );
  } catch (error) {
    throw isStorageError(error, 'full') ? noRoomFor(file) : error;
  } finally {
    await local.release();
  }
}

/** A larger file is no cure for a full disk or a dead connection. */
const wouldFailAgain = (error: unknown) =>
  error instanceof UpdateFault && ['space', 'stalled'].includes(error.kind);

/** Leaves the edition ready, by a delta or else by the full file, or marks it failed and throws. */
export async function fetchEdition(entry: ManifestEntry, onProgress: OnProgress): Promise<void> {
  const [first, fallback] = filesFor(entry, await listEditions());
  try {
    await installFrom(entry, first, onProgress).catch((error: unknown) => {
      if (!fallback || wouldFailAgain(error)) throw error;
      return installFrom(entry, fallback, onProgress);
    });
  } catch (error) {
    // On a full disk this can fail too, and the first error is the one that explains it.
    await markAttempt(entry, 'failed').catch(() => undefined);
    throw error;
  }
}
