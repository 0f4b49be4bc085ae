import type { TrackId } from '@avregs/edition/format';
import { queryOptions, skipToken, useQuery } from '@tanstack/react-query';

import { queryCache } from '../../db/queryCache';
import { listTrackSections, tallyTracks } from '../../db/studyRepository';
import { usePreferences } from '../settings/preferences';

const STUDY_KEY = 'study';

async function readTrack(trackId: TrackId) {
  const sections = await listTrackSections(trackId);
  return { sections, byId: new Map(sections.map((section) => [section.id, section])) };
}

const trackQuery = (trackId: TrackId | null) =>
  queryOptions({
    queryKey: [STUDY_KEY, 'track', trackId],
    queryFn: trackId ? () => readTrack(trackId) : skipToken,
  });

export const refreshStudy = () => queryCache.invalidateQueries({ queryKey: [STUDY_KEY] });

export const useActiveTrackId = () => usePreferences(({ activeTrackId }) => activeTrackId);

export const useTrackSections = (trackId: TrackId) => useQuery(trackQuery(trackId)).data?.sections;

export const useTallies = () =>
  useQuery({ queryKey: [STUDY_KEY, 'tallies'], queryFn: tallyTracks }).data;

/**
 * Where a section stands in the active track, if it is in it. All rows of a list share one read,
 * and a row is drawn again only when its own mark changes.
 */
export function useTrackStanding(sectionId: string) {
  const trackId = useActiveTrackId();
  const { data: studied } = useQuery({
    ...trackQuery(trackId),
    select: ({ byId }) => byId.get(sectionId)?.studied,
  });
  return trackId && studied !== undefined ? { trackId, isStudied: studied === 1 } : undefined;
}
