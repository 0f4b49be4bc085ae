import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { usePalette } from '../../theme/palette';
import { AppText } from '../../ui/AppText';
import { Callout } from '../../ui/Callout';
import { LabelButton } from '../../ui/LabelButton';
import type { useCheckout } from './useCheckout';

interface Props {
  checkout: ReturnType<typeof useCheckout>;
  /** The main action, above Restore. */
  children?: ReactNode;
}

export function CheckoutControls({ checkout, children }: Props) {
  const { accent } = usePalette();
  const { isWaiting, notice, restore, cancel } = checkout;

  if (isWaiting) {
    return (
      <View className="gap-1">
        <View className="min-h-11 flex-row items-center justify-center gap-3">
          <ActivityIndicator color={accent} aria-label="Waiting for the store" />
          <AppText tone="muted">Waiting for the store…</AppText>
        </View>
        <LabelButton look="quiet" label="Cancel" onPress={cancel} />
      </View>
    );
  }
  return (
    <View className="gap-1">
      <View aria-live="polite" className={notice ? 'pb-1' : 'pb-0'}>
        {notice && <Callout tone={notice.tone} icon="information-circle" text={notice.text} />}
      </View>
      {children}
      <LabelButton look="quiet" label="Restore purchases" onPress={restore} />
    </View>
  );
}
