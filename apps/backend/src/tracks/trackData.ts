import { readdirSync } from 'node:fs';
import path from 'node:path';

import { TRACK_IDS, type TrackId } from '@avregs/edition/format';
import { z } from 'zod';

import { DATA_DIR } from '../paths';
import { readYaml } from '../readYaml';

/** Each topic owns this many order keys, so a new row moves only the rows after it in its topic. */
export const KEYS_PER_TOPIC = 1000;

const text = z.string().min(1);

const topicSchema = z.strictObject({
  title: text,
  /** By section id, the heading that it has, or the several that it has had. */
  sections: z
    .record(
      z.string().regex(/^(\d+CFR|AIM)-\d\S+$/),
      z.union([text.transform((heading) => [heading]), z.array(text).min(1)]),
    )
    .transform((sections) => Object.entries(sections))
    .refine((rows) => rows.length > 0 && rows.length <= KEYS_PER_TOPIC, {
      error: `A topic holds 1 to ${KEYS_PER_TOPIC} sections`,
    }),
});

export type Topic = z.infer<typeof topicSchema>;
export type Tracks = Record<TrackId, Topic[]>;

function readTopics(folder: string): Map<string, Topic> {
  const topics = new Map<string, Topic>();
  for (const name of readdirSync(folder).filter((entry) => entry.endsWith('.yaml'))) {
    const file = path.join(folder, name);
    for (const [key, topic] of Object.entries(readYaml(file, z.record(text, topicSchema)))) {
      if (topics.has(key)) throw new Error(`${file}: the topic "${key}" is defined twice`);
      topics.set(key, topic);
    }
  }
  return topics;
}

export function readTracks(folder = path.join(DATA_DIR, 'tracks')): Tracks {
  const topics = readTopics(path.join(folder, 'topics'));
  const namedTopic = text.transform((key, context) => {
    const topic = topics.get(key);
    if (!topic) context.addIssue(`No topic is named "${key}"`);
    return topic ?? z.NEVER;
  });
  const schema = z.record(z.enum(TRACK_IDS), z.array(namedTopic).min(1));
  return readYaml(path.join(folder, 'tracks.yaml'), schema);
}
