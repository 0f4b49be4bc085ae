import { View } from 'react-native';

import { AppText } from '../../ui/AppText';
import { IconTile } from '../../ui/IconTile';
import { Page } from '../../ui/Page';
import { PageScroll } from '../../ui/PageScroll';
import { Panel } from '../../ui/Panel';
import { LabelButton } from '../../ui/LabelButton';
import { DISCLAIMER } from '../settings/disclaimer';
import { usePreferences } from '../settings/preferences';

export function DisclaimerPage() {
  return (
    <Page>
      <PageScroll>
        <View className="grow justify-center gap-4 py-8">
          <IconTile name="airplane" large />
          <AppText role="heading" kind="title">
            Aviation Regulations Reference
          </AppText>
          <AppText tone="muted">
            All of 14 CFR, the NTSB’s and TSA’s rules for pilots, the AIM and the Pilot/Controller
            Glossary, with no signal needed.
          </AppText>
          <Panel>
            <AppText kind="overline" tone="accent">
              Before you fly
            </AppText>
            <AppText>{DISCLAIMER}</AppText>
            <AppText>
              Rules change. Each section shows the date of the edition it comes from.
            </AppText>
          </Panel>
        </View>
        <LabelButton
          label="I understand"
          onPress={() => usePreferences.setState({ disclaimerAccepted: true })}
        />
      </PageScroll>
    </Page>
  );
}
