import { TRACK_NAMES } from '@avregs/edition/format';
import { Pressable } from 'react-native';

import type { SectionName } from '../../db/sectionRepository';
import { AppText } from '../../ui/AppText';
import { useIsShort } from '../../ui/windowShape';
import { StudiedIcon } from './StudiedIcon';
import { useTrackStanding } from './tracks';
import { useSetStudied } from './useSetStudied';

/** In the reader's bars, so that it is in reach however long the section is. */
export function StudiedButton({ section }: { section: SectionName }) {
  const { id: sectionId, citation } = section;
  const standing = useTrackStanding(sectionId);
  const setStudied = useSetStudied();
  const isInTopBar = useIsShort();
  if (!standing) return null;

  const { trackId, isStudied } = standing;
  return (
    <Pressable
      role="checkbox"
      aria-label="Mark studied"
      aria-checked={isStudied}
      onPress={() => setStudied(trackId, sectionId, !isStudied)}
      className={`min-h-11 min-w-11 items-center border-line px-2 active:opacity-70 ${isInTopBar ? 'justify-center' : 'flex-row gap-2 border-b'}`}
    >
      <StudiedIcon isStudied={isStudied} />
      {isInTopBar ? (
        <AppText kind="tab" tone="muted" maxFontSizeMultiplier={1}>
          Studied
        </AppText>
      ) : (
        <>
          <AppText kind="strong" className="flex-1">
            {isStudied ? 'Studied' : 'Mark studied'}
          </AppText>
          <AppText kind="small" tone="muted" className="shrink">
            {citation} · {TRACK_NAMES[trackId]}
          </AppText>
        </>
      )}
    </Pressable>
  );
}
