import type { EditionRows, Passage } from '@avregs/edition/format';
import { readBlocks, type BodyBlock } from '@avregs/edition/markup';

export type BookRows = Pick<EditionRows, 'section' | 'toc' | 'body'>;
type SectionRow = BookRows['section'][number];

export interface SectionText extends SectionRow {
  plain: string;
  blocks: BodyBlock[];
  passages: Passage[];
}

/** The sections that can be searched, each with its text. */
export function sectionTexts(rows: BookRows): SectionText[] {
  const bodies = new Map(rows.body.map((body) => [body.hash, body]));
  return rows.section.flatMap((section) => {
    const body = bodies.get(section.body_hash);
    if (!body || section.reserved) return [];
    const passages = JSON.parse(body.passages) as Passage[];
    return { ...section, plain: body.plain, blocks: readBlocks(body.html), passages };
  });
}
