import { TRACK_IDS, TRACK_NAMES, type TrackId } from '@avregs/edition/format';

import type { Tally } from '../../db/studyRepository';
import { AppText } from '../../ui/AppText';
import { Callout } from '../../ui/Callout';
import { EntryRow } from '../../ui/EntryRow';
import { AppIcon, type AppIconName } from '../../ui/AppIcon';
import { PageScroll } from '../../ui/PageScroll';
import { useIsPro } from '../pro/entitlement';
import { useProGate } from '../pro/useProGate';
import { isReady, percentOf } from './progress';
import { useActiveTrackId, useTallies } from './tracks';

const ICONS: Record<TrackId, AppIconName> = {
  SPORT: 'paper-plane-outline',
  PRIVATE: 'airplane-outline',
  INSTRUMENT: 'speedometer-outline',
  COMMERCIAL: 'briefcase-outline',
  CFI: 'school-outline',
  CFII: 'cloudy-outline',
  ATP: 'globe-outline',
  REMOTE: 'game-controller-outline',
  FE: 'cog-outline',
  IA: 'build-outline',
};

function describeProgress(progress: Tally): string {
  const sections = `${progress.total} sections`;
  if (progress.studied === 0) return sections;
  if (isReady(progress)) return `${sections} · Checkride-ready`;
  return `${progress.studied} of ${sections} · ${percentOf(progress)}%`;
}

export function RatingPicker({ onPick }: { onPick(trackId: TrackId): void }) {
  const activeId = useActiveTrackId();
  const tallies = useTallies();
  const isPro = useIsPro();
  const withPro = useProGate();
  if (!tallies) return null;

  return (
    <PageScroll>
      <AppText tone="muted" className="px-1 pb-1">
        Pick a rating to see the sections it needs. Progress is kept for each one.
      </AppText>
      {tallies.length === 0 && (
        <Callout
          tone="warning"
          icon="information-circle"
          text="This edition has none of the sections that the ratings need. Check for updates in Settings."
        />
      )}
      {TRACK_IDS.map((trackId) => {
        const progress = tallies.find((tally) => tally.trackId === trackId);
        // What was begun stays visible after Pro has lapsed.
        const isBegun = trackId === activeId || !!progress?.studied;
        const pick = () => onPick(trackId);
        return (
          <EntryRow
            key={trackId}
            icon={ICONS[trackId]}
            lead={trackId === activeId ? 'Current track' : undefined}
            title={TRACK_NAMES[trackId]}
            subtitle={progress && describeProgress(progress)}
            trailing={
              isPro || isBegun ? undefined : <AppIcon name="lock-closed-outline" size={18} />
            }
            onPress={isBegun ? pick : () => withPro('study', pick)}
          />
        );
      })}
    </PageScroll>
  );
}
