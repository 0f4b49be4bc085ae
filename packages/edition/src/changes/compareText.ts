import { BOOK_TRAITS, type Book } from '../format';
import { readBlocks, type BodyBlock } from '../markup';
import { normalise, wordingOf } from './normalise';
import { picturesIn, samePictures } from './pictures';
import {
  hasRestored,
  isRenumberedExhibit,
  withoutExhibitNumbers,
  withoutLabels,
  withoutRestored,
} from './supplied';

export interface ComparedText {
  heading: string;
  html: string;
}

/** A pending-amendment flag comes and goes without the rule changing. */
export const comparedBlocks = (html: string): BodyBlock[] =>
  readBlocks(html).filter((block) => block.apparatus !== 'pending');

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

function readsTheSame([before = '', after = '']: string[]): boolean {
  if (before === after) return true;
  const [old, now] = [wordingOf(before), wordingOf(after)];
  return (
    normalise(old) === normalise(now) &&
    samePictures(picturesIn(before), picturesIn(after)) &&
    sameColumns(old, now)
  );
}

/** Whether the government's part of the blocks is the same, whatever we supplied to either side. */
export function saysTheSame(before: { html: string }[], after: { html: string }[], book: Book) {
  const whole = [before, after].map((blocks) => blocks.map(({ html }) => html).join('\n'));
  if (readsTheSame(whole)) return true;
  if (BOOK_TRAITS[book].isCode) return false;
  const bare = whole.map(withoutLabels).map(withoutExhibitNumbers);
  return readsTheSame(bare) || (bare.some(hasRestored) && readsTheSame(bare.map(withoutRestored)));
}

/**
 * Whether the rule's words differ, only the publisher's notes or its numbers for exhibits do, or
 * nothing a reader would see. `digestRecords` goes on to find which `text` is only style.
 */
export function compareText(before: ComparedText, after: ComparedText, book: Book) {
  if (normalise(before.heading) !== normalise(after.heading)) return 'text';
  const [old, now] = [comparedBlocks(before.html), comparedBlocks(after.html)];
  if (!saysTheSame(old, now, book)) {
    const rule = (blocks: BodyBlock[]) => blocks.filter((block) => !block.apparatus);
    return saysTheSame(rule(old), rule(now), book) ? 'notes' : 'text';
  }
  const isExhibit = ({ tag }: BodyBlock) => tag === 'table' || tag === 'figure';
  const exhibits = now.filter(isExhibit);
  const isRenumbered = old
    .filter(isExhibit)
    .some(({ html }, at) => isRenumberedExhibit(html, exhibits[at]?.html ?? ''));
  return isRenumbered ? 'style' : undefined;
}
