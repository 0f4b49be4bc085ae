import type { BodyBlock } from '@avregs/edition/markup';

export interface OutlineEntry {
  text: string;
  offset: number;
  depth: number;
}

const SHORTEST_WITH_OUTLINE = 2000;
const ENOUGH_ENTRIES = 5;
const MOST_ENTRIES = 400;

/** A defined term's paragraph has no label, and its path ends in the term. */
function entryText({ html, text, path }: BodyBlock): string {
  if (!path || html.includes('<span class="label">')) return text.slice(0, 140);
  return /^(?:\(\w{1,4}\))*\((.+)\)$/.exec(path)?.[1] ?? text.slice(0, 140);
}

/** Headings and top paragraphs, with the next level when those are few. Short sections get none. */
export function outlineOf(blocks: BodyBlock[]): OutlineEntry[] {
  const last = blocks.at(-1);
  if (!last || last.start + last.text.length < SHORTEST_WITH_OUTLINE) return [];
  const inText = blocks.filter((block) => !block.box && !block.apparatus);
  const downTo = (depth: number) =>
    inText.filter((block) => block.tag === 'h3' || (block.path && block.depth <= depth));

  let chosen = downTo(0);
  if (chosen.length < ENOUGH_ENTRIES) chosen = downTo(1);
  if (chosen.length > MOST_ENTRIES && downTo(-1).length >= ENOUGH_ENTRIES) chosen = downTo(-1);
  if (chosen.length < 2) return [];
  return chosen.map((block) => ({
    text: entryText(block),
    offset: block.start,
    depth: block.depth,
  }));
}
