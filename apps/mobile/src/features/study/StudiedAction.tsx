import { TRACK_NAMES } from '@avregs/edition/format';
import { Pressable, View } from 'react-native';

import { AppText } from '../../ui/AppText';
import { StudiedGlyph } from './StudiedGlyph';
import { useTrackStanding } from './tracks';
import { useSetStudied } from './useSetStudied';

export function StudiedAction({ sectionId }: { sectionId: string }) {
  const standing = useTrackStanding(sectionId);
  const setStudied = useSetStudied();
  if (!standing) return null;

  const { trackId, isStudied } = standing;
  const fill = isStudied ? 'border-transparent bg-successSoft' : 'border-line bg-surface';
  return (
    <Pressable
      role="checkbox"
      aria-label="Mark studied"
      aria-checked={isStudied}
      onPress={() => setStudied(trackId, sectionId, !isStudied)}
      className={`flex-row items-center gap-3 rounded-xl border p-3 active:opacity-70 ${fill}`}
    >
      <StudiedGlyph isStudied={isStudied} />
      <View className="flex-1">
        <AppText kind="strong">{isStudied ? 'Studied' : 'Mark studied'}</AppText>
        <AppText kind="small" tone="muted">
          {TRACK_NAMES[trackId]} track
        </AppText>
      </View>
    </Pressable>
  );
}
