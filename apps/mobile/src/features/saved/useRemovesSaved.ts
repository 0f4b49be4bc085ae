import { listSavedOnRemoved } from '../../db/savedRepository';
import { useSavedRows } from './useSavedRows';

/** Whether a change removed a section in which the user saved something. Undefined while loading. */
export function useRemovesSaved(changeId: number): boolean | undefined {
  const rows = useSavedRows(['removed', `${changeId}`], () => listSavedOnRemoved(changeId));
  return rows && rows.length > 0;
}
