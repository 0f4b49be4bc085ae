import { BOOK_TRAITS, type Book } from '@avregs/edition/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { AppIconName } from '../../ui/AppIcon';
import { AppText } from '../../ui/AppText';
import { formatDay } from '../../ui/formatDay';
import { IconTile } from '../../ui/IconTile';
import { Panel } from '../../ui/Panel';
import { ToolButton } from '../../ui/ToolButton';

interface Props {
  icon: AppIconName;
  title: string;
  editions: { book: Book; effectiveDate: string }[];
  onDismiss?(): void;
  /** What to do about them. */
  children: ReactNode;
}

export function EditionsPanel({ icon, title, editions, onDismiss, children }: Props) {
  return (
    <Panel>
      <View className="flex-row items-start gap-3">
        <IconTile name={icon} />
        <View className="flex-1 gap-0.5">
          <AppText kind="strong">{title}</AppText>
          {editions.map(({ book, effectiveDate }) => (
            <AppText key={book} kind="small" tone="muted">
              {`${BOOK_TRAITS[book].name} of ${formatDay(effectiveDate)}`}
            </AppText>
          ))}
        </View>
        {onDismiss && (
          <View className="-m-3">
            <ToolButton icon="close" label="Dismiss" onPress={onDismiss} />
          </View>
        )}
      </View>
      {children}
    </Panel>
  );
}
