import { SubscriptionSetting } from '../features/pro/SubscriptionSetting';
import { TransferSetting } from '../features/saved/TransferSetting';
import { AboutPanel } from '../features/settings/AboutPanel';
import { KeepAwakeSetting } from '../features/settings/KeepAwake';
import { useTextScale } from '../features/settings/preferences';
import { TextSizeSetting } from '../features/settings/TextSizeSetting';
import { ThemeSetting } from '../features/settings/ThemeSetting';
import { VoiceSetting } from '../features/speech/VoiceSetting';
import { UpdateSetting } from '../features/updates/UpdateSetting';
import { readingType } from '../theme/readingType';
import { AppText } from '../ui/AppText';
import { GroupTitle } from '../ui/GroupTitle';
import { Page } from '../ui/Page';
import { PageScroll } from '../ui/PageScroll';
import { Panel } from '../ui/Panel';
import { TabTitle } from '../ui/TabTitle';

export function PreferencesScreen() {
  return (
    <Page>
      <TabTitle title="Settings" />
      <PageScroll>
        <GroupTitle title="Display" />
        <Panel>
          <ThemeSetting />
          <TextSizeSetting />
          <AppText className="rounded-xl bg-ground p-3" style={readingType(useTextScale())}>
            Rules and definitions will read at this size.
          </AppText>
          <KeepAwakeSetting />
        </Panel>
        <GroupTitle title="Content" />
        <UpdateSetting />
        <GroupTitle title="Read aloud" />
        <VoiceSetting />
        <GroupTitle title="Saved items" />
        <TransferSetting />
        <GroupTitle title="Subscription" />
        <SubscriptionSetting />
        <GroupTitle title="About" />
        <AboutPanel />
      </PageScroll>
    </Page>
  );
}
