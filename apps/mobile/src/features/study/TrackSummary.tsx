import { View } from 'react-native';

import type { Tally, TrackSection } from '../../db/studyRepository';
import { AppText } from '../../ui/AppText';
import { Callout } from '../../ui/Callout';
import { Panel } from '../../ui/Panel';
import { LabelButton } from '../../ui/LabelButton';
import { useIsPro } from '../pro/entitlement';
import { isReady, percentOf } from './progress';
import { ProgressRing } from './ProgressRing';

interface Props {
  name: string;
  progress: Tally;
  next?: TrackSection;
  onOpen(id: string): void;
  onSwitch(): void;
}

export function TrackSummary({ name, progress, next, onOpen, onSwitch }: Props) {
  const isPro = useIsPro();

  return (
    <Panel className="mb-2">
      <AppText kind="smallStrong" tone="warning">
        This list was made by AI. No instructor has reviewed it.
      </AppText>
      <View className="flex-row flex-wrap items-center gap-4">
        <ProgressRing percent={percentOf(progress)} />
        <View className="min-w-32 flex-1 gap-1">
          <AppText role="heading" kind="strong">
            {name}
          </AppText>
          <AppText tone="muted">
            {progress.studied} of {progress.total} sections studied
          </AppText>
        </View>
      </View>
      {isReady(progress) && <Callout tone="success" icon="ribbon" text="Checkride-ready" />}
      {!isPro && (
        <Callout
          tone="warning"
          icon="lock-closed"
          text="Your progress is kept. Marking more sections needs Pro."
        />
      )}
      {next && (
        <>
          <AppText kind="small" tone="muted" numberOfLines={2}>
            Next: {next.citation} {next.heading}
          </AppText>
          <LabelButton label="Continue" onPress={() => onOpen(next.id)} />
        </>
      )}
      <LabelButton
        look="secondary"
        icon="swap-horizontal"
        label="Switch track"
        onPress={onSwitch}
      />
    </Panel>
  );
}
