import { messageOf } from '@avregs/edition/errors';
import type { TrackId } from '@avregs/edition/format';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { markStudied, unmarkStudied } from '../../db/studyRepository';
import { showToast } from '../../ui/toast';
import { useProGate } from '../pro/useProGate';
import { refreshStudy } from './tracks';

/** Marking needs Pro; removing a mark never does. */
export function useSetStudied() {
  const passesGate = useProGate();

  return async (trackId: TrackId, sectionId: string, studied: boolean) => {
    if (studied && !passesGate('study')) return;
    try {
      await (studied ? markStudied : unmarkStudied)(trackId, sectionId);
    } catch (error) {
      showToast({ text: `Your progress could not be saved. ${messageOf(error)}` });
      return;
    }
    // A device that cannot vibrate has still saved the mark.
    if (studied) notificationAsync(NotificationFeedbackType.Success).catch(() => {});
    await refreshStudy();
  };
}
