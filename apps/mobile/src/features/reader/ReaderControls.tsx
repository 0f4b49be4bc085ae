import { View } from 'react-native';

import { GlyphAction } from '../../ui/GlyphAction';
import { ReadAloudAction } from '../speech/ReadAloudAction';
import type { OpenSection } from './useSection';

interface Props {
  section: OpenSection;
  onTurn(sectionId: string): void;
  onOutline?(): void;
  onDisplay(): void;
}

export function ReaderControls({ section, onTurn, onOutline, onDisplay }: Props) {
  const { previous, next } = section;
  return (
    <View className="flex-row items-center justify-between py-1">
      <GlyphAction
        icon="arrow-back"
        label="Previous section"
        disabled={!previous}
        onPress={() => previous && onTurn(previous.id)}
      />
      <GlyphAction
        icon="list"
        label="Outline"
        disabled={!onOutline}
        onPress={() => onOutline?.()}
      />
      <ReadAloudAction sectionId={section.id} />
      <GlyphAction icon="text" label="Text size and theme" onPress={onDisplay} />
      <GlyphAction
        icon="arrow-forward"
        label="Next section"
        disabled={!next}
        onPress={() => next && onTurn(next.id)}
      />
    </View>
  );
}
