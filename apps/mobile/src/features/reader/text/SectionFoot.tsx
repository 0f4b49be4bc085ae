import { useState } from 'react';
import { View } from 'react-native';

import { useOpen } from '../../../navigation/routes';
import { AppText } from '../../../ui/AppText';
import { EntryRow } from '../../../ui/EntryRow';
import { GroupTitle } from '../../../ui/GroupTitle';
import { LabelButton } from '../../../ui/LabelButton';
import { DISCLAIMER } from '../../settings/disclaimer';
import type { OpenSection } from '../useSection';

const CITING_AT_FIRST = 3;

export function SectionFoot({ section }: { section: OpenSection }) {
  const open = useOpen();
  const [showsAll, setShowsAll] = useState(false);
  const { citing } = section;
  const shown = showsAll ? citing : citing.slice(0, CITING_AT_FIRST);

  return (
    <View className="gap-2 py-6">
      {section.blocks.length === 0 && (
        <AppText tone="muted">
          {section.reserved
            ? 'This number is reserved and holds no rule.'
            : 'The official text has nothing under this heading.'}
        </AppText>
      )}
      {citing.length > 0 && <GroupTitle title="Referenced by" />}
      {shown.map(({ id, citation, heading }) => (
        <EntryRow key={id} lead={citation} title={heading} onPress={() => open('Reader', { id })} />
      ))}
      {shown.length < citing.length && (
        <LabelButton
          look="quiet"
          label={`Show all ${citing.length}`}
          onPress={() => setShowsAll(true)}
        />
      )}
      <AppText kind="small" tone="muted" className="mt-4 border-t border-line pt-4">
        Press and hold a paragraph to highlight, copy or share it.
      </AppText>
      <AppText kind="small" tone="muted">
        {DISCLAIMER}
      </AppText>
    </View>
  );
}
