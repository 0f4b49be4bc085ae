import { readBlocks, type BodyBlock } from '../markup';
import { normalise, pictureOrigins, wordingOf } from './normalise';

export interface SectionText {
  heading: string;
  html: string;
}

/** A pending-amendment flag comes and goes without the rule changing. */
export const comparedBlocks = (html: string): BodyBlock[] =>
  readBlocks(html).filter((block) => block.apparatus !== 'pending');

function joined(blocks: BodyBlock[], apparatus: boolean): string {
  const chosen = blocks.filter((block) => Boolean(block.apparatus) === apparatus);
  return chosen.map((block) => block.html).join('\n');
}

function samePictures(before: string, after: string): boolean {
  const [old, now] = [pictureOrigins(before), pictureOrigins(after)];
  return (
    old.length === now.length &&
    old.every((origin, index) => !origin || !now[index] || origin === now[index])
  );
}

/** For equal wording: in tables of one shape, a value that moved into an empty cell is a change. */
function sameColumns(before: string, after: string): boolean {
  const grid = (text: string) =>
    text
      .split('\n')
      .filter((line) => line.includes('\t'))
      .map((line) => line.split('\t').map(normalise));
  const [old, now] = [grid(before), grid(after)];
  const shape = (rows: string[][]) => rows.map((cells) => [cells.length, cells.join('')]).join();
  return shape(old) !== shape(now) || JSON.stringify(old) === JSON.stringify(now);
}

function readsTheSame(before: string, after: string): boolean {
  if (before === after) return true;
  const [old, now] = [wordingOf(before), wordingOf(after)];
  return normalise(old) === normalise(now) && samePictures(before, after) && sameColumns(old, now);
}

/** Whether the rule itself differs, only the publisher's notes do, or nothing a reader would see. */
export function compareText(before: SectionText, after: SectionText): 'text' | 'notes' | undefined {
  if (normalise(before.heading) !== normalise(after.heading)) return 'text';
  const [old, now] = [comparedBlocks(before.html), comparedBlocks(after.html)];
  const whole = (blocks: BodyBlock[]) => blocks.map((block) => block.html).join('\n');
  if (readsTheSame(whole(old), whole(now))) return undefined;
  return readsTheSame(joined(old, false), joined(now, false)) ? 'notes' : 'text';
}
