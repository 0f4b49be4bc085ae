import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { database } from '../../../db/database';
import {
  saveHighlight,
  listBookmarks,
  listHighlights,
  listSectionHighlights,
  addBookmark,
} from '../../../db/savedRepository';
import { useToast } from '../../../ui/toast';
import { startApp } from '../../startup/startup';
import { deleteWithUndo, finishDeletions, useDeleted } from '../deletions';
import { useHighlightDraft } from '../useHighlightDraft';

const toast = () => useToast.getState().toast;
const sectionIds = async () => (await listBookmarks()).map(({ sectionId }) => sectionId);

async function addBookmarks(...ids) {
  for (const id of ids) await addBookmark(id, () => true);
  return (await listBookmarks()).reverse();
}

beforeAll(startApp);
beforeEach(() => database.exec('DELETE FROM bookmark; DELETE FROM highlight'));

test('bookmarks tapped at once stop at the limit', async () => {
  await addBookmarks(...'abcdefghi');
  await Promise.all([...'xyz'].map((id) => addBookmark(id, (count) => count < 10)));
  expect(await sectionIds()).toEqual([...'xihgfedcba']);
  expect(await addBookmark('x', () => false)).toBe(true);
});

test('an orphan is listed with its quote and note, and is never painted', async () => {
  const anchor = { quote: 'lift', textBefore: '', textAfter: '' };
  await saveHighlight({
    id: 'h',
    sectionId: 'a',
    start: 0,
    end: 4,
    color: 'blue',
    note: 'Why?',
    ...anchor,
  });
  expect(await listSectionHighlights('a')).toMatchObject([{ start: 0, end: 4, color: 'blue' }]);
  await database.run('UPDATE highlight SET orphaned = 1');
  expect(await listSectionHighlights('a')).toEqual([]);
  expect(await listHighlights()).toMatchObject([{ quote: 'lift', note: 'Why?', orphaned: 1 }]);
});

describe('deleting', () => {
  test('Undo keeps a row that an edition swap moved meanwhile', async () => {
    const [{ id }] = await addBookmarks('old');
    deleteWithUndo(id, 'Bookmark', '§ 1');
    await database.run("UPDATE bookmark SET section_id = 'new'");
    toast().action.onPress();
    await finishDeletions();
    expect(useDeleted.getState().deleted.has(id)).toBe(false);
    expect(await sectionIds()).toEqual(['new']);
  });

  test('leaving the app finishes every deletion and withdraws Undo', async () => {
    const [first, second] = await addBookmarks('a', 'b', 'c');
    deleteWithUndo(first.id, 'Bookmark', '§ 1');
    deleteWithUndo(second.id, 'Bookmark', '§ 1');
    AppState.addEventListener.mock.lastCall[1]('background');
    expect(toast()).toBeUndefined();
    expect(await sectionIds()).toEqual(['c']);
  });

  test('a deletion that fails says so and shows the row again', async () => {
    const [{ id }] = await addBookmarks('a');
    deleteWithUndo(id, 'Bookmark', '§ 1');
    await database.exec('PRAGMA query_only = ON');
    await finishDeletions();
    await database.exec('PRAGMA query_only = OFF');
    expect(toast().text).toMatch(/could not be deleted/);
    expect(useDeleted.getState().deleted.has(id)).toBe(false);
  });
});

describe('a highlight being edited', () => {
  function typeNote(note) {
    const options = { write: jest.fn(async () => {}), onClose: jest.fn() };
    const initial = { color: 'yellow', note: '' };
    const hook = renderHook(() => useHighlightDraft({ initial, ...options }));
    if (note) act(() => hook.result.current.edit({ note }));
    return { ...hook, ...options };
  }

  test('is dropped when the sheet is dismissed untouched', () => {
    const { result, unmount, write, onClose } = typeNote('');
    result.current.dismiss();
    unmount();
    expect(onClose).toHaveBeenCalled();
    expect(write).not.toHaveBeenCalled();
  });

  test('is saved once after a double tap and a dismissal', async () => {
    const { result, unmount, write } = typeNote('Why?');
    write.mockClear();
    await act(async () => [result.current.save(), result.current.save(), result.current.dismiss()]);
    unmount();
    expect(write.mock.calls).toEqual([[{ color: 'yellow', note: 'Why?' }]]);
  });

  test('is saved as it is typed, since the app may be closed', () => {
    const { write } = typeNote('Why?');
    expect(write).toHaveBeenCalledWith({ color: 'yellow', note: 'Why?' });
  });

  test('comes back with its note when a dismissal could not save it', async () => {
    const { result, write, onClose } = typeNote('Why?');
    write.mockRejectedValueOnce(new Error('The disk is full.'));
    await act(async () => result.current.dismiss());
    expect(result.current).toMatchObject({ openings: 1, style: { note: 'Why?' } });
    expect(result.current.failure).toMatch('The disk is full.');
    expect(onClose).not.toHaveBeenCalled();

    await act(() => result.current.save());
    expect(onClose).toHaveBeenCalled();
  });
});
