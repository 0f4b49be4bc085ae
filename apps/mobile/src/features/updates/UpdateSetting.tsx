import { BOOK_TRAITS, BOOKS } from '@avregs/edition/format';
import { findEdition } from '@avregs/edition/install';
import { View } from 'react-native';

import { hasBackend } from '../../api/backend';
import { AppText } from '../../ui/AppText';
import { MeterBar } from '../../ui/MeterBar';
import { Panel } from '../../ui/Panel';
import { Tag } from '../../ui/Tag';
import { LabelButton } from '../../ui/LabelButton';
import { useEditions } from '../library/editions';
import { EditionCurrency } from './EditionCurrency';
import { UpdateBanner } from './UpdateBanner';
import { checkForUpdates, useUpdates } from './updates';

function statusOf(
  { activity, problem, checkedAt }: ReturnType<typeof useUpdates.getState>,
  hasReady: boolean,
): string {
  if (!hasBackend) return 'This build has no update server.';
  if (activity === 'checking') return 'Checking…';
  if (typeof activity === 'object') {
    return `Updating ${BOOK_TRAITS[activity.book].name}, ${activity.percent}%`;
  }
  // The banner above gives a notice, and says when an update is ready.
  if (problem) return problem.level === 'notice' ? '' : problem.text;
  return checkedAt && !hasReady ? 'You have the newest editions.' : '';
}

export function UpdateSetting() {
  const editions = useEditions();
  const updates = useUpdates();
  const { activity, problem } = updates;
  const status = statusOf(
    updates,
    editions.some((edition) => edition.status === 'ready'),
  );

  return (
    <>
      <UpdateBanner />
      <Panel>
        {BOOKS.map((book) => (
          <View key={book} className="gap-0.5">
            <View className="flex-row flex-wrap items-center justify-between gap-2">
              <AppText kind="strong">{BOOK_TRAITS[book].name}</AppText>
              {findEdition(editions, book, 'failed') && <Tag tone="danger" text="Update failed" />}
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
