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
import { holdTaps } from '../ui/TapShield';

export function StudyScreen() {
  const trackId = useActiveTrackId();
  const [isSwitching, setIsSwitching] = useState(false);

  function showPicker(isShown: boolean) {
    holdTaps();
    setIsSwitching(isShown);
  }

  function pick(activeTrackId: TrackId) {
    usePreferences.setState({ activeTrackId });
    showPicker(false);
  }

  return (
    <Page>
      <TabTitle title="Study">
        {isSwitching && (
          <View className="flex-row">
            <PillButton
              icon="chevron-back"
              label="Keep current track"
              onPress={() => showPicker(false)}
            />
          </View>
        )}
      </TabTitle>
      {trackId && !isSwitching ? (
        <TrackView key={trackId} trackId={trackId} onSwitch={() => showPicker(true)} />
      ) : (
        <RatingPicker onPick={pick} />
      )}
    </Page>
  );
}
