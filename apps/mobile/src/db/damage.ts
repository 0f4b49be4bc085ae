import { explainStorage, isStorageError, StorageError } from '@avregs/edition/errors';
import { create } from 'zustand';

/** Whether any read, write or check has met damage since launch or the last repair. */
export const useDamageFound = create(() => false);

/** Passes a failure on, having noted whether it shows damage. */
export function noteDamage(error: unknown): never {
  if (isStorageError(explainStorage(error), 'damaged')) useDamageFound.setState(true);
  throw error;
}

/** For what SQLite read without complaint: nothing that fails its check may be shown. */
export function assertIntact(isIntact: boolean): asserts isIntact {
  if (!isIntact) noteDamage(new StorageError('damaged'));
}
