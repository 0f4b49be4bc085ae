import { explainStorage, StorageError } from '@avregs/edition/errors';
import { EditionRefused } from '@avregs/edition/install';

import { UpdateFault } from '../../api/updateFault';

const ADVICE: Record<UpdateFault['kind'], string> = {
  offline: 'Check again when you have a signal.',
  insecure: 'Update the app to get new editions.',
  server: 'Check again later.',
  garbled: 'If this Wi-Fi needs a sign-in, do that first, then check again.',
  stalled: 'Check again on a better connection.',
  damaged: 'Check again to download it afresh.',
  space: '',
};

/** What happened and what to do. Undefined for a fault that nobody foresaw. */
export function explainExpected(failure: unknown): string | undefined {
  if (failure instanceof UpdateFault) return `${failure.message} ${ADVICE[failure.kind]}`.trim();
  if (failure instanceof EditionRefused) {
    return 'The new edition’s file is faulty. Check again later.';
  }
  const error = explainStorage(failure);
  return error instanceof StorageError ? error.message : undefined;
}

export const explainFailure = (failure: unknown) =>
  explainExpected(failure) ?? 'Something went wrong in the app. Restart it to try again.';
