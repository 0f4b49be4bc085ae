import { View } from 'react-native';

import { AppText } from '../../ui/AppText';
import { CenteredMessage } from '../../ui/CenteredMessage';
import { MeterBar } from '../../ui/MeterBar';
import { Page } from '../../ui/Page';

export function InstallPage({ percent }: { percent: number }) {
  return (
    <Page>
      <CenteredMessage
        icon="library"
        title="Preparing your library"
        detail="The regulations, the manual and the glossary are being set up for use offline."
      >
        <View className="w-full max-w-xs items-center gap-2 pt-3">
          <MeterBar label="Installing content" fraction={percent / 100} />
          <AppText kind="small" tone="muted">{`${percent}%`}</AppText>
        </View>
      </CenteredMessage>
    </Page>
  );
}
