import { View } from 'react-native';

import { ToolButton } from '../../../ui/ToolButton';
import { ReadAloudButton } from '../../speech/ReadAloudButton';
import type { OpenSection } from '../useSection';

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
      <ToolButton
        icon="arrow-back"
        label="Previous section"
        disabled={!previous}
        onPress={() => previous && onTurn(previous.id)}
      />
      <ToolButton icon="list" label="Outline" disabled={!onOutline} onPress={() => onOutline?.()} />
      <ReadAloudButton sectionId={section.id} />
      <ToolButton icon="text" label="Text size and theme" onPress={onDisplay} />
      <ToolButton
        icon="arrow-forward"
        label="Next section"
        disabled={!next}
        onPress={() => next && onTurn(next.id)}
      />
    </View>
  );
}
