import { messageOf } from '@avregs/edition/errors';
import { AppState } from 'react-native';
import { create } from 'zustand';

import { deleteSaved } from '../../db/savedRepository';
import { holdTaps } from '../../ui/TapShield';
import { hideToast, showToast, TOAST_MS, type Toast } from '../../ui/toast';
import { refreshSaved } from './savedCache';

/**
 * Ids that no screen shows. A row is only hidden while its deletion can be undone, so that an
 * edition swap in those seconds still moves it to the right section.
 */
export const useDeleted = create<{ deleted: ReadonlySet<string> }>(() => ({ deleted: new Set() }));

let undoable: { ids: string[]; end(): void } | undefined;

function takeUndoable(): string[] {
  const { ids = [], end } = undoable ?? {};
  end?.();
  undoable = undefined;
  return ids;
}

function bringBack(ids: string[]) {
  useDeleted.setState(({ deleted }) => ({
    deleted: new Set([...deleted].filter((id) => !ids.includes(id))),
  }));
}

/** Ends the chance to undo. The item `sparedId` comes back instead. */
export async function finishDeletions(sparedId?: string): Promise<void> {
  const ids = takeUndoable().filter((id) => id !== sparedId);
  if (sparedId) bringBack([sparedId]);
  if (ids.length === 0) return;
  try {
    await deleteSaved(ids);
    await refreshSaved();
  } catch (error) {
    bringBack(ids);
    showToast({ text: `That could not be deleted. ${messageOf(error)}` });
  }
}

/** Deletions in a row share one Undo, whose time starts again with each. */
export function deleteWithUndo(id: string, noun: 'Bookmark' | 'Highlight', name: string): void {
  if (useDeleted.getState().deleted.has(id)) return;
  holdTaps();
  useDeleted.setState(({ deleted }) => ({ deleted: new Set(deleted).add(id) }));

  const ids = [...takeUndoable(), id];
  const toast: Toast = {
    text: `${noun} deleted: ${name}${ids.length > 1 ? `, and ${ids.length - 1} more` : ''}`,
    action: { label: 'Undo', onPress: () => bringBack(takeUndoable()) },
  };
  const timer = setTimeout(() => finishDeletions(), TOAST_MS);
  // Timers stop in the background, and the app may not come back from there.
  const listener = AppState.addEventListener('change', (state) => {
    if (state === 'background') void finishDeletions();
  });
  undoable = {
    ids,
    end() {
      clearTimeout(timer);
      listener.remove();
      hideToast(toast);
    },
  };
  showToast(toast);
}
