import { TRACK_NAMES } from '@avregs/edition/format';
import { View } from 'react-native';

import { AppText } from '../../ui/AppText';
import { Tag } from '../../ui/Tag';
import { useTrackStanding } from './tracks';

/** `isBare` leaves out the tag's fill, for a compact row. */
export function TrackMark({ sectionId, isBare }: { sectionId: string; isBare?: boolean }) {
  const standing = useTrackStanding(sectionId);
  if (!standing) return null;

  const name = TRACK_NAMES[standing.trackId];
  const [text, tone] = standing.isStudied
    ? ([`${name} · Studied`, 'success'] as const)
    : ([`${name} track`, 'accent'] as const);
  return isBare ? (
    <AppText kind="tab" tone={tone}>
      {text}
    </AppText>
  ) : (
    <View className="pt-1">
      <Tag text={text} tone={tone} />
    </View>
  );
}
