import { TRACK_NAMES } from '@avregs/edition/format';
import { View } from 'react-native';

import { Tag } from '../../ui/Tag';
import { useTrackStanding } from './tracks';

export function TrackMark({ sectionId }: { sectionId: string }) {
  const standing = useTrackStanding(sectionId);
  if (!standing) return null;

  const name = TRACK_NAMES[standing.trackId];
  return (
    <View className="pt-1">
      {standing.isStudied ? (
        <Tag text={`${name} · Studied`} tone="success" />
      ) : (
        <Tag text={`${name} track`} tone="accent" />
      )}
    </View>
  );
}
