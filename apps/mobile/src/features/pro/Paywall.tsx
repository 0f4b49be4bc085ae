import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';

import { BottomDock } from '../../ui/BottomDock';
import { Callout } from '../../ui/Callout';
import { LabelButton } from '../../ui/LabelButton';
import { Page } from '../../ui/Page';
import { PageScroll } from '../../ui/PageScroll';
import { Pane, usePane } from '../../ui/Pane';
import { TopBar } from '../../ui/TopBar';
import { useIsShort } from '../../ui/windowShape';
import { isRunning, type ProFeature } from './access';
import { Benefits } from './Benefits';
import type { Product, ProductId } from './billing';
import { CheckoutControls } from './CheckoutControls';
import { useEntitlement } from './entitlement';
import { billing } from './localBilling';
import { PlanChoice } from './PlanChoice';
import { SmallPrint } from './SmallPrint';
import { useCheckout } from './useCheckout';
import { PLAN_WORDS } from './wording';

const buyLabel = ({ id, price, trialDays }: Product) =>
  trialDays ? `Start ${trialDays}-day free trial` : `Buy for ${price} ${PLAN_WORDS[id].period}`;

interface Props {
  /** What the user was trying to do. */
  feature?: ProFeature;
  onUnlocked?(): void;
}

export function Paywall({ feature, onUnlocked }: Props) {
  const checkout = useCheckout(onUnlocked);
  const { entitlement } = useEntitlement();
  const isShort = useIsShort();
  const { width, insets } = usePane();
  const products = useQuery({
    // A purchase ends the offer of a trial.
    queryKey: ['products', entitlement.productId],
    queryFn: () => billing.getProducts(),
    throwOnError: false,
  });
  const [chosenId, setChosenId] = useState<ProductId>('annual');
  const chosen = products.data?.find(({ id }) => id === chosenId);
  const currentId = isRunning(entitlement, Date.now()) ? entitlement.productId : null;
  const refusal =
    (currentId === 'lifetime' && 'You have Pro for life') ||
    (currentId === chosenId && !entitlement.isTrial && 'This is your current plan');

  return (
    <Page>
      <TopBar title="Pro" />
      {/* A short window has two columns, so that prices stand in view above the button. */}
      <Pane right={isShort ? insets.right + width / 2 : 0}>
        <View className="flex-1 flex-row">
          {isShort && (
            <View className="flex-1 border-r border-line">
              <PageScroll>
                <Benefits feature={feature} />
                <SmallPrint />
              </PageScroll>
            </View>
          )}
          <View className="flex-1">
            <PageScroll>
              {!isShort && <Benefits feature={feature} />}
              {products.isError && (
                <Callout
                  tone="danger"
                  icon="alert-circle"
                  text="The plans could not be loaded."
                  action={
                    <LabelButton look="quiet" label="Retry" onPress={() => products.refetch()} />
                  }
                />
              )}
              <View
                role="radiogroup"
                aria-label="Plan"
                className={isShort ? 'gap-1 pt-2' : 'gap-2'}
              >
                {products.data?.map((product) => (
                  <PlanChoice
                    key={product.id}
                    product={product}
                    chosen={product === chosen}
                    isCurrent={product.id === currentId}
                    disabled={checkout.isWaiting}
                    onPress={() => setChosenId(product.id)}
                  />
                ))}
              </View>
              {!isShort && <SmallPrint />}
            </PageScroll>
            <BottomDock>
              <View className="px-2 pb-1 pt-2">
                <CheckoutControls checkout={checkout}>
                  {chosen && (
                    <LabelButton
                      label={refusal || buyLabel(chosen)}
                      disabled={!!refusal}
                      onPress={() => checkout.buy(chosen.id)}
                    />
                  )}
                </CheckoutControls>
              </View>
            </BottomDock>
          </View>
        </View>
      </Pane>
    </Page>
  );
}
