import { BOOK_TRAITS } from '@avregs/edition/format';
import { View } from 'react-native';

import { hasBackend } from '../../api/backend';
import { AppText } from '../../ui/AppText';
import { MeterBar } from '../../ui/MeterBar';
import { Panel } from '../../ui/Panel';
import { Tag } from '../../ui/Tag';
import { LabelButton } from '../../ui/LabelButton';
import { useBookStatuses, type BookStatus } from './bookStatus';
import { EditionCurrency } from './EditionCurrency';
import { UpdateBanner } from './UpdateBanner';
import { checkForUpdates, useUpdates } from './updates';

/** Speaks of the check alone. How current each book is stands above it. */
function describeCheck(
  { activity, problem, checkedAt }: ReturnType<typeof useUpdates.getState>,
  statuses: BookStatus[],
): string {
  if (!hasBackend) return 'This build has no update server.';
  if (activity === 'checking') return 'Checking…';
  if (typeof activity === 'object') {
    return `Updating ${BOOK_TRAITS[activity.book].name}, ${activity.percent}%`;
  }
  // The banner above gives a notice, and says when an update is ready.
  if (problem) return problem.level === 'notice' ? '' : problem.text;
  if (!checkedAt || statuses.some(({ state }) => state === 'outdated')) return '';
  return statuses.every(({ state }) => state === 'current')
    ? 'You have the newest editions.'
    : 'The update server has nothing newer, but may itself be behind. Check the official texts.';
}

export function UpdateSetting() {
  const statuses = useBookStatuses();
  const updates = useUpdates();
  const { activity, problem } = updates;
  const status = describeCheck(updates, statuses);

  return (
    <>
      <UpdateBanner />
      <Panel>
        {statuses.map(({ edition: { book }, ...currency }) => (
          <View key={book} className="gap-0.5">
            <View className="flex-row flex-wrap items-center justify-between gap-2">
              <AppText kind="strong">{BOOK_TRAITS[book].name}</AppText>
              {currency.state === 'outdated' && currency.newer.status === 'failed' && (
                <Tag tone="danger" text="Update failed" />
              )}
            </View>
            <EditionCurrency book={book} />
          </View>
        ))}
        <LabelButton
          look="secondary"
          icon="refresh"
          label="Check for updates"
          disabled={!hasBackend || activity !== 'idle'}
          onPress={checkForUpdates}
        />
        {typeof activity === 'object' && (
          <MeterBar label="Updating" fraction={activity.percent / 100} />
        )}
        {status !== '' && (
          <AppText
            role="status"
            kind="small"
            tone={problem?.level === 'failed' ? 'danger' : 'muted'}
          >
            {status}
          </AppText>
        )}
      </Panel>
    </>
  );
}
