import { diffWords } from '@avregs/edition/changes';
import { View } from 'react-native';

import type { ChangeDetail } from '../../db/changesRepository';
import { useOpen } from '../../navigation/routes';
import { AppText } from '../../ui/AppText';
import { Callout } from '../../ui/Callout';
import { formatDay } from '../../ui/formatDay';
import { PillButton } from '../../ui/PillButton';
import { Tag } from '../../ui/Tag';
import { TestContentNotice } from '../library/TestContentNotice';
import { ADDED_WORDS, MarkedText, REMOVED_WORDS } from './MarkedText';
import { describeDates, tagOf } from './wording';

const TITLE = { fontSize: 22, lineHeight: 28, fontWeight: '700' } as const;

function Legend({ change, isSideBySide }: Omit<Props, 'isChanged'>) {
  const width = isSideBySide ? 'flex-1' : '';
  return (
    <View className={`flex-row border-b border-line pb-2 ${isSideBySide ? 'gap-6' : 'gap-3'}`}>
      <AppText kind="small" tone="muted" className={width}>
        {isSideBySide && `Before, ${formatDay(change.fromDate)}: `}
        <AppText kind="small" tone="danger" className={REMOVED_WORDS}>
          removed words
        </AppText>
      </AppText>
      <AppText kind="small" tone="muted" className={width}>
        {isSideBySide && `After, ${formatDay(change.toDate)}: `}
        <AppText kind="small" tone="success" className={ADDED_WORDS}>
          added words
        </AppText>
      </AppText>
    </View>
  );
}

interface Props {
  change: ChangeDetail;
  isSideBySide: boolean;
  /** Whether anything below the heading differs. */
  isChanged: boolean;
}

export function DiffHeader({ change, isSideBySide, isChanged }: Props) {
  const open = useOpen();
  const { kind, extent, heading, oldHeading, formerly, currentId } = change;
  const title = diffWords(oldHeading ?? heading, heading);
  const alone = title.some(({ changed }) => changed) ? 'heading' : 'layout';
  return (
    <View className="gap-3 py-4">
      <TestContentNotice />
      <View role="heading">
        <MarkedText runs={title} side="both" style={TITLE} />
      </View>
      <View className="flex-row flex-wrap items-center gap-2">
        <Tag {...tagOf(change)} />
        <AppText kind="small" tone="muted">
          {formerly ? `Was ${formerly} · ${describeDates(change)}` : describeDates(change)}
        </AppText>
      </View>
      {kind === 'removed' && (
        <Callout
          tone="warning"
          icon="archive"
          text={`${currentId ? 'Removed, and later restored' : 'No longer in force'}. This is the old text, from the edition of ${formatDay(change.fromDate)}.`}
        />
      )}
      {currentId && (
        <View className="flex-row">
          <PillButton
            icon="book"
            label="Read the current text"
            onPress={() => open('Reader', { id: currentId })}
          />
        </View>
      )}
      {isChanged && <Legend change={change} isSideBySide={isSideBySide} />}
      {!isChanged && kind === 'amended' && (
        <AppText tone="muted">{`Only the ${extent === 'number' ? extent : alone} changed.`}</AppText>
      )}
    </View>
  );
}
