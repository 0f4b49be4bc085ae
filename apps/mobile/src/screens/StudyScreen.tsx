import type { TrackId } from '@avregs/edition/format';
import { useState } from 'react';
import { View } from 'react-native';

import { usePreferences } from '../features/settings/preferences';
import { RatingPicker } from '../features/study/RatingPicker';
import { useActiveTrackId } from '../features/study/tracks';
import { TrackView } from '../features/study/TrackView';
import { Page } from '../ui/Page';
import { PillButton } from '../ui/PillButton';
import { TabTitle } from '../ui/TabTitle';

export function StudyScreen() {
  const trackId = useActiveTrackId();
  const [isSwitching, setIsSwitching] = useState(false);

  function pick(activeTrackId: TrackId) {
    usePreferences.setState({ activeTrackId });
    setIsSwitching(false);
  }

  return (
    <Page>
      <TabTitle title="Study">
        {isSwitching && (
          <View className="flex-row">
            <PillButton
              icon="chevron-back"
              label="Keep current track"
              onPress={() => setIsSwitching(false)}
            />
          </View>
        )}
      </TabTitle>
      {trackId && !isSwitching ? (
        <TrackView trackId={trackId} onSwitch={() => setIsSwitching(true)} />
      ) : (
        <RatingPicker onPick={pick} />
      )}
    </Page>
  );
}
