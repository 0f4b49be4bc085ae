import { BOOK_TRAITS, BOOKS } from '@avregs/edition/format';
import { findEdition } from '@avregs/edition/install';
import { View } from 'react-native';

import { AppText } from '../../ui/AppText';
import { Callout } from '../../ui/Callout';
import { formatDay } from '../../ui/formatDay';
import { IconTile } from '../../ui/IconTile';
import { Panel } from '../../ui/Panel';
import { LabelButton } from '../../ui/LabelButton';
import { useEditions } from '../library/editions';
import { applyUpdate, useUpdates } from './updates';

/** Says only what the user can act on. It waits for the last book, so that one tap applies all. */
export function UpdateBanner() {
  const editions = useEditions();
  const problem = useUpdates((updates) => updates.problem);
  const isIdle = useUpdates(({ activity }) => activity === 'idle');
  const isApplying = useUpdates(({ activity }) => activity === 'applying');
  const ready = BOOKS.flatMap((book) => findEdition(editions, book, 'ready') ?? []);

  return (
    <>
      {problem?.level === 'notice' && (
        <Callout tone="warning" icon="cloud-download" text={problem.text} />
      )}
      {ready.length > 0 && (isIdle || isApplying) && (
        <Panel>
          <View className="flex-row items-center gap-3">
            <IconTile name="cloud-done" />
            <View className="flex-1 gap-0.5">
              <AppText kind="strong">An update is ready</AppText>
              {ready.map(({ book, effectiveDate }) => (
                <AppText key={book} kind="small" tone="muted">
                  {`${BOOK_TRAITS[book].name} of ${formatDay(effectiveDate)}`}
                </AppText>
              ))}
            </View>
          </View>
          <LabelButton
            label={isApplying ? 'Applying…' : 'Apply update'}
            disabled={isApplying}
            onPress={applyUpdate}
          />
        </Panel>
      )}
    </>
  );
}
