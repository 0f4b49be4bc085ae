import type { Tally, TrackSection } from '../../db/studyRepository';

export type TopicRow = TrackSection | ({ topic: string } & Tally);

export const tally = (sections: TrackSection[]): Tally => ({
  studied: sections.filter(({ studied }) => studied).length,
  total: sections.length,
});

// Multiplying first keeps the division exact: 29 / 100 * 100 is just under 29.
export const percentOf = ({ studied, total }: Tally) =>
  total === 0 ? 0 : Math.floor((studied * 100) / total);

export const isReady = (progress: Tally) => percentOf(progress) === 100;

/**
 * Each topic's title, then its sections. Rows are gathered by title, since the two books update
 * apart and may for a while disagree about a topic's place.
 */
export function topicRows(sections: TrackSection[]): TopicRow[] {
  const topics = new Map<string, TrackSection[]>();
  for (const section of sections) {
    const members = topics.get(section.topic) ?? [];
    members.push(section);
    topics.set(section.topic, members);
  }
  return [...topics].flatMap(([topic, members]) => [{ topic, ...tally(members) }, ...members]);
}

export const isSection = (row: TopicRow): row is TrackSection => 'id' in row;

export const nextUnstudied = (rows: TopicRow[]) =>
  rows.filter(isSection).find(({ studied }) => !studied);
