import { abridgedCitation } from '@avregs/edition/citations';
import { exhibitName } from '@avregs/edition/markup';
import { useMemo } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { AppIcon } from '../../../ui/AppIcon';
import { AppText } from '../../../ui/AppText';
import { useIsTestContent } from '../../library/editions';
import { TEST_CONTENT } from '../../library/TestContentNotice';
import type { ReaderPlace } from '../place/readerPlace';
import { hasOutline } from '../sheets/outline';
import type { OpenSection } from '../useSection';

/** A path six levels deep must still fit a small phone. */
const LONG_TITLE = 22;
/** Below this width the second line needs all the room, and the icon joins the first. */
const NARROW = 360;

interface Props {
  section: OpenSection;
  place: ReaderPlace;
  onOutline(): void;
}

/** Says where the reader stands. In a long section it opens the outline. */
export function ReaderTitle({ section, place, onOutline }: Props) {
  const title = useStore(place, ({ path }) => exhibitName(path) ?? abridgedCitation(section, path));
  const isTest = useIsTestContent(section.book);
  const opens = useMemo(() => hasOutline(section.blocks), [section]);
  const isNarrow = useWindowDimensions().width < NARROW;
  const lines = (
    <View className="shrink">
      <View className="flex-row items-center gap-1.5">
        <AppText
          role="heading"
          kind={title.length > LONG_TITLE ? 'smallStrong' : 'strong'}
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.75}
          className="shrink"
        >
          {title}
        </AppText>
        {opens && isNarrow && <AppIcon name="list" size={18} tone="accent" />}
      </View>
      <AppText kind="small" tone={isTest ? 'warning' : 'muted'} numberOfLines={1}>
        {isTest ? TEST_CONTENT : section.heading}
      </AppText>
    </View>
  );
  if (!opens) return lines;
  return (
    <Pressable
      role="button"
      aria-label="Outline"
      accessibilityHint={title}
      onPress={onOutline}
      className="min-h-11 flex-row items-center justify-between rounded-xl pr-1.5 active:bg-raised"
    >
      {lines}
      {!isNarrow && <AppIcon name="list" size={22} tone="ink" />}
    </Pressable>
  );
}
