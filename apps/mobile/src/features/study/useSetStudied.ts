import { messageOf } from '@avregs/edition/errors';
import type { TrackId } from '@avregs/edition/format';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { markStudied, unmarkStudied } from '../../db/studyRepository';
import { showToast } from '../../ui/toast';
import { useProGate } from '../pro/useProGate';
import { refreshStudy } from './tracks';

async function setStudied(trackId: TrackId, sectionId: string, studied: boolean) {
  try {
    await (studied ? markStudied : unmarkStudied)(trackId, sectionId);
  } catch (error) {
    showToast({ text: `Your progress could not be saved. ${messageOf(error)}` });
    return;
  }
  // A device that cannot vibrate has still saved the mark.
  if (studied) notificationAsync(NotificationFeedbackType.Success).catch(() => {});
  await refreshStudy();
}

/** Marking needs Pro; removing a mark never does. */
export function useSetStudied() {
  const withPro = useProGate();
  return (trackId: TrackId, sectionId: string, studied: boolean) => {
    const set = () => void setStudied(trackId, sectionId, studied);
    return studied ? withPro('study', set) : set();
  };
}
