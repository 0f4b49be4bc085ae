import type { Book } from '@avregs/edition/format';
import { StackActions, useNavigation } from '@react-navigation/native';
import { Pressable } from 'react-native';

import { AppIcon } from '../../ui/AppIcon';
import { AppText } from '../../ui/AppText';
import { formatDay } from '../../ui/formatDay';
import { useBookStatus } from './bookStatus';

/** Stands under a section's heading. */
export function EditionLine({ book }: { book: Book }) {
  const status = useBookStatus(book);
  return (
    <AppText kind="small" tone="muted" className="shrink">
      {status ? `Edition of ${formatDay(status.edition.effectiveDate)}` : ' '}
      {status?.state === 'unconfirmed' && (
        <AppText kind="small" tone="warning">{` · ${status.text}`}</AppText>
      )}
    </AppText>
  );
}

/** Stays above the text, since a link or a search opens a section past its heading. */
export function OutdatedStrip({ book }: { book: Book }) {
  const navigation = useNavigation();
  const status = useBookStatus(book);
  if (status?.state !== 'outdated') return null;
  return (
    <Pressable
      role="button"
      accessibilityHint="Opens the updates in Settings"
      onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Settings' }))}
      className="min-h-11 flex-row items-center gap-2 bg-warningSoft px-4 py-1 active:opacity-70"
    >
      <AppText kind="smallStrong" tone="warning" className="flex-1">
        {status.text}
      </AppText>
      <AppIcon name="chevron-forward" size={16} tone="warning" />
    </Pressable>
  );
}
