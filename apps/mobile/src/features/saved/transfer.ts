import { assertFileFits, readSavedFile, type Imported } from '@avregs/edition/saved';
import { formatISO } from 'date-fns/formatISO';

import { queryCache } from '../../db/queryCache';
import { gatherSavedFile, mergeSavedFile } from '../../db/savedRepository';
import { pickFile, sendFile } from '../../device/userFiles';
import { finishDeletions, useDeleted } from './deletions';

/** Returns something to tell the user, if there is anything. */
export async function exportToFile(): Promise<string | undefined> {
  await finishDeletions();
  const file = await gatherSavedFile();
  if (file.editions.length === 0) return 'Nothing is saved yet, so there is nothing to export.';
  const text = JSON.stringify(file);
  assertFileFits(new TextEncoder().encode(text).length);
  await sendFile(`avregs-saved-${formatISO(Date.now(), { representation: 'date' })}.json`, text);
}

const counted = (count: number, noun: string) => `${count} ${noun}${count === 1 ? '' : 's'}`;

function describeImport({ bookmarks, highlights, studied, absent }: Imported): string {
  if (bookmarks + highlights + studied === 0) return 'Everything in that file is already here.';
  const added = `Added ${counted(bookmarks, 'bookmark')}, ${counted(highlights, 'highlight')} and ${counted(studied, 'studied mark')}.`;
  return absent === 0
    ? added
    : `${added} This edition lacks ${counted(absent, 'section')} of the file; what you saved there is kept.`;
}

/** Returns what the import did, unless the user picked no file. */
export async function importFromFile(): Promise<string | undefined> {
  const text = await pickFile(assertFileFits);
  if (text === undefined) return undefined;
  const file = readSavedFile(text);
  await finishDeletions();
  const imported = await mergeSavedFile(file);
  // Saved, Study, the reader and What changed all show what the user has marked.
  await queryCache.invalidateQueries();
  // The file may bring back a highlight that was deleted here.
  useDeleted.setState({ deleted: new Set() });
  return describeImport(imported);
}
