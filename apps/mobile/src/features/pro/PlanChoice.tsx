import { Pressable, View } from 'react-native';

import { AppText } from '../../ui/AppText';
import { AppIcon } from '../../ui/AppIcon';
import { Tag } from '../../ui/Tag';
import { useIsShort } from '../../ui/windowShape';
import type { Product } from './billing';
import { PLAN_WORDS } from './wording';

interface Props {
  product: Product;
  chosen: boolean;
  isCurrent: boolean;
  disabled: boolean;
  onPress(): void;
}

export function PlanChoice({ product, chosen, isCurrent, disabled, onPress }: Props) {
  const { name, period } = PLAN_WORDS[product.id];
  const isShort = useIsShort();
  return (
    <Pressable
      role="radio"
      aria-checked={chosen}
      disabled={disabled}
      onPress={onPress}
      className={`${isShort ? 'min-h-11' : 'min-h-14'} flex-row items-center gap-3 rounded-xl border px-3 py-2 active:opacity-70 ${chosen ? 'border-accentFill bg-accentSoft' : 'border-line bg-surface'}`}
    >
      <AppIcon
        name={chosen ? 'radio-button-on' : 'radio-button-off'}
        tone={chosen ? 'accent' : 'muted'}
        size={22}
      />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
        <AppText kind="strong">{name}</AppText>
        {isCurrent && <Tag tone="success" text="Current plan" />}
        {!!product.trialDays && <Tag tone="success" text={`${product.trialDays}-day free trial`} />}
      </View>
      <View className={isShort ? 'flex-row items-center gap-1' : 'items-end'}>
        <AppText kind="strong">{product.price}</AppText>
        <AppText kind="small" tone="muted">
          {period}
        </AppText>
      </View>
    </Pressable>
  );
}
