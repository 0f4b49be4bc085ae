import type { TrackId } from '@avregs/edition/format';

import { findNeighbour, type Section, type SectionName } from '../../db/sectionRepository';
import { listTrackSections } from '../../db/studyRepository';
import { isSection, topicRows } from './progress';

/** The sections before and after this one: in the track if that has it, and otherwise in its book. */
export async function neighboursOf(
  section: Section,
  trackId: TrackId | undefined,
): Promise<{ previous?: SectionName; next?: SectionName }> {
  const track = trackId ? topicRows(await listTrackSections(trackId)).filter(isSection) : [];
  const at = track.findIndex(({ id }) => id === section.id);
  const [previous, next] =
    at >= 0
      ? [track[at - 1], track[at + 1]]
      : await Promise.all([findNeighbour(section, 'previous'), findNeighbour(section, 'next')]);
  return { previous, next };
}
