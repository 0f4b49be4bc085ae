import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '../../ui/AppText';
import { BottomDock } from '../../ui/BottomDock';
import { Callout } from '../../ui/Callout';
import { AppIcon } from '../../ui/AppIcon';
import { Page } from '../../ui/Page';
import { PageScroll } from '../../ui/PageScroll';
import { LabelButton } from '../../ui/LabelButton';
import { TopBar } from '../../ui/TopBar';
import type { ProFeature } from './access';
import type { Product, ProductId } from './billing';
import { CheckoutControls } from './CheckoutControls';
import { useEntitlement } from './entitlement';
import { billing } from './localBilling';
import { PlanChoice } from './PlanChoice';
import { useCheckout } from './useCheckout';
import { FEATURE_WORDS, PLAN_WORDS } from './wording';

const buyLabel = ({ id, price, trialDays }: Product) =>
  trialDays ? `Start ${trialDays}-day free trial` : `Buy for ${price} ${PLAN_WORDS[id].period}`;

interface Props {
  /** What the user was trying to do. */
  feature?: ProFeature;
  onUnlocked?(): void;
}

export function Paywall({ feature, onUnlocked }: Props) {
  const checkout = useCheckout(onUnlocked);
  const products = useQuery({
    queryKey: ['products'],
    queryFn: () => billing.getProducts(),
    throwOnError: false,
  });
  const [chosenId, setChosenId] = useState<ProductId>('annual');
  const chosen = products.data?.find(({ id }) => id === chosenId);
  const ownsLifetime = useEntitlement(
    ({ entitlement }) => entitlement.pro && entitlement.productId === 'lifetime',
  );

  return (
    <Page>
      <TopBar title="Pro" />
      <PageScroll>
        <View className="gap-1 pt-4">
          <AppText role="heading" kind="title">
            Unlock Pro
          </AppText>
          <AppText tone="muted">
            {feature && FEATURE_WORDS[feature]?.locked.concat(' ')}
            Reading, search and updates are always free.
          </AppText>
        </View>
        <View className="gap-1.5 py-2">
          {Object.values(FEATURE_WORDS).map(({ benefit }) => (
            <View key={benefit} className="flex-row items-center gap-2">
              <AppIcon name="checkmark" tone="accent" size={18} />
              <AppText className="flex-1">{benefit}</AppText>
            </View>
          ))}
        </View>
        {products.isError && (
          <Callout
            tone="danger"
            icon="alert-circle"
            text="The plans could not be loaded."
            action={<LabelButton look="quiet" label="Retry" onPress={() => products.refetch()} />}
          />
        )}
        <View role="radiogroup" aria-label="Plan" className="gap-2">
          {products.data?.map((product) => (
            <PlanChoice
              key={product.id}
              product={product}
              chosen={product === chosen}
              disabled={checkout.isWaiting}
              onPress={() => setChosenId(product.id)}
            />
          ))}
        </View>
        <AppText kind="small" tone="muted" className="pt-1 text-center">
          This version charges nothing. Purchases are simulated on this device and do not renew.
        </AppText>
      </PageScroll>
      <BottomDock>
        <View className="px-2 pb-1 pt-2">
          <CheckoutControls checkout={checkout}>
            {chosen && (
              <LabelButton
                label={ownsLifetime ? 'You have Pro for life' : buyLabel(chosen)}
                disabled={ownsLifetime}
                onPress={() => checkout.buy(chosen.id)}
              />
            )}
          </CheckoutControls>
        </View>
      </BottomDock>
    </Page>
  );
}
