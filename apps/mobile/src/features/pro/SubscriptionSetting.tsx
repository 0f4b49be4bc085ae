import { View } from 'react-native';

import { useOpen } from '../../navigation/routes';
import { AppText } from '../../ui/AppText';
import { Panel } from '../../ui/Panel';
import { LabelButton } from '../../ui/LabelButton';
import { standingOf } from './access';
import { CheckoutControls } from './CheckoutControls';
import { useEntitlement } from './entitlement';
import { useCheckout } from './useCheckout';
import { describeEntitlement } from './wording';

export function SubscriptionSetting() {
  const open = useOpen();
  const checkout = useCheckout();
  const { entitlement } = useEntitlement();
  const now = Date.now();
  const { title, detail } = describeEntitlement(entitlement, now);

  return (
    <Panel>
      <View className="gap-0.5">
        <AppText kind="strong">{title}</AppText>
        <AppText kind="small" tone="muted">
          {detail}
        </AppText>
      </View>
      <CheckoutControls checkout={checkout}>
        {standingOf(entitlement, now).kind !== 'lifetime' && (
          <LabelButton look="secondary" label="See Pro plans" onPress={() => open('Paywall')} />
        )}
      </CheckoutControls>
    </Panel>
  );
}
