import { messageOf } from '@avregs/edition/errors';
import { setStringAsync } from 'expo-clipboard';
import { Share, View } from 'react-native';

import { AppText } from '../../../ui/AppText';
import { ToolButton } from '../../../ui/ToolButton';
import { LabelButton } from '../../../ui/LabelButton';
import { showToast } from '../../../ui/toast';
import { useIsShort } from '../../../ui/windowShape';
import type { OpenSection } from '../useSection';
import type { Selection } from './selection';
import { useQuotation } from './useQuotation';

interface Props {
  section: OpenSection;
  selection: Selection;
  onHighlight(): void;
  onDone(): void;
}

export function SelectionBar({ section, selection, onHighlight, onDone }: Props) {
  const quotation = useQuotation(section, selection);
  const isShort = useIsShort();
  const send = (sending: Promise<unknown>) =>
    sending.then(onDone, (error) => showToast({ text: messageOf(error) }));
  const copy = async () => {
    const copied = await setStringAsync(quotation);
    if (!copied) throw new Error('The text could not be copied.');
    showToast({ text: 'Copied with its citation' });
  };

  return (
    <View className={isShort ? 'flex-row items-center gap-3' : 'gap-1 py-2'}>
      <AppText role="status" kind="small" tone="muted" className="shrink text-center">
        {selection.awaitsLastWord
          ? 'Now press the last word.'
          : 'To choose a range, press its first word and then its last.'}
      </AppText>
      <View className="min-w-72 grow flex-row items-center gap-1">
        <LabelButton label="Highlight" icon="color-wand" className="flex-1" onPress={onHighlight} />
        <ToolButton icon="copy-outline" label="Copy" onPress={() => send(copy())} />
        <ToolButton
          icon="share-outline"
          label="Share"
          onPress={() => send(Share.share({ message: quotation }))}
        />
        <ToolButton icon="close" label="Cancel selection" onPress={onDone} />
      </View>
    </View>
  );
}
