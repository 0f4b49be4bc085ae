import { View } from 'react-native';

import { AppIcon } from '../../ui/AppIcon';
import { AppText } from '../../ui/AppText';
import type { ProFeature } from './access';
import { useEntitlement, useIsPro } from './entitlement';
import { describeEntitlement, FEATURE_WORDS } from './wording';

export function Benefits({ feature }: { feature?: ProFeature }) {
  const { entitlement } = useEntitlement();
  const isPro = useIsPro();
  const reason = isPro
    ? describeEntitlement(entitlement, Date.now()).detail
    : feature && FEATURE_WORDS[feature]?.locked;
  return (
    <View className="gap-1.5 py-3">
      <AppText role="heading" kind="title">
        {isPro ? 'You have Pro' : 'Unlock Pro'}
      </AppText>
      <AppText tone="muted" className="pb-1">
        {reason?.concat(' ')}
        Reading, search and updates are always free.
      </AppText>
      {Object.values(FEATURE_WORDS).map(({ benefit }) => (
        <View key={benefit} className="flex-row items-center gap-2">
          <AppIcon name="checkmark" tone="accent" size={18} />
          <AppText className="flex-1">{benefit}</AppText>
        </View>
      ))}
    </View>
  );
}
