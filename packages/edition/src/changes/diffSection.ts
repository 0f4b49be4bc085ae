import { BOOK_TRAITS, type Book } from '../format';
import type { BodyBlock } from '../markup';
import { saysTheSame } from './compareText';
import { readWording, weigh, type DiffEntry, type Weight } from './diffEntry';
import { isTable, linesOf, pairExhibits, type Line } from './lines';
import { lineUp, type Versions } from './lineUp';
import { SILENT } from './normalise';
import {
  exhibitNumberOf,
  isRenumberedExhibit,
  withoutExhibitNumbers,
  withoutLabels,
} from './supplied';
import { diffTable } from './diffTable';

const SHAPES = { p: 'text', h3: 'heading', figure: 'figure', table: 'caption' } as const;
/** How many blocks one paragraph is taken to have been split into, at most. */
const LONGEST_SPLIT = 6;

const captionOf = ({ html }: BodyBlock) => /<caption>.*?<\/caption>/.exec(html)?.[0] ?? '';

/** Outside the code, a new label or exhibit number is minor, and a number that we counted is none. */
function weighBare(before = '', after = '', tag: BodyBlock['tag']): Weight {
  const bare = (html: string) => readWording(withoutExhibitNumbers(withoutLabels(html)));
  const weight = weigh(bare(before), bare(after));
  const isRenumbered = tag === 'p' || isRenumberedExhibit(before, after);
  return weight === 'none' && isRenumbered ? 'minor' : weight;
}

function entriesOf({ before, after }: Versions<BodyBlock>, book: Book): DiffEntry[] {
  const block = after ?? before;
  if (!block) return [];
  const { tag, depth, apparatus } = block;
  const [old, now] = [before, after].map(
    (side) => side && (tag === 'table' ? captionOf(side) : side.html),
  );
  const oldWords = old ? readWording(old) : undefined;
  const newWords = now === old ? oldWords : now ? readWording(now) : undefined;
  const asPrinted = weigh(oldWords, newWords);
  const weight =
    asPrinted === 'major' && before && after && !BOOK_TRAITS[book].isCode
      ? weighBare(old, now, tag)
      : asPrinted;
  const nameOf = (side?: BodyBlock) => side && (exhibitNumberOf(side.html).name || side.path);
  const entry: DiffEntry = {
    shape: SHAPES[tag],
    depth,
    weight,
    cells: [{ before: oldWords, after: newWords, weight }],
    names: { before: nameOf(before), after: nameOf(after) },
    start: after?.start,
  };
  const entries =
    tag === 'table'
      ? [...(oldWords?.text || newWords?.text ? [entry] : []), ...diffTable(before, after, depth)]
      : [entry];
  return apparatus ? entries.map((each) => ({ ...each, isNote: true })) : entries;
}

/** How many pairs from the first hold the same words on both sides, only split into other blocks. */
function resplitCount(pairs: Versions<Line>[], book: Book): number {
  const [olds, news]: [BodyBlock[], BodyBlock[]] = [[], []];
  let surplus = 0;
  for (const [at, { before, after }] of pairs.entries()) {
    if (isTable(before) || isTable(after)) return 0;
    if (before) olds.push(before.block);
    if (after) news.push(after.block);
    const [lost = 0, gained = 0] = [before, after].map(
      (line) => line?.block.text.replace(SILENT, '').length,
    );
    surplus += gained - lost;
    if (surplus === 0) return at > 0 && saysTheSame(olds, news, book) ? at + 1 : 0;
  }
  return 0;
}

/** Lines up two versions of a section. Words are compared later, for the entries on screen. */
export function diffSection(oldHtml: string, newHtml: string, book: Book): DiffEntry[] {
  const [olds, news] = linesOf(oldHtml, newHtml);
  const pairs = lineUp(olds, news, pairExhibits(olds, news));
  let resplitUntil = 0;
  return pairs.flatMap((pair, at) => {
    const [before, after] = [pair.before?.block, pair.after?.block];
    if (at >= resplitUntil && before?.text !== after?.text) {
      resplitUntil = at + resplitCount(pairs.slice(at, at + LONGEST_SPLIT), book);
    }
    if (at < resplitUntil) return entriesOf({ before: after, after }, book);
    if (isTable(pair.before) === isTable(pair.after)) return entriesOf({ before, after }, book);
    return [...entriesOf({ before }, book), ...entriesOf({ after }, book)];
  });
}

/** The changes worth a reader's time: those of the rule's substance, or else whatever there is. */
export function mainChanges(entries: DiffEntry[]): DiffEntry[] {
  const changed = entries.filter(({ weight }) => weight !== 'none');
  const major = changed.filter(({ weight, isNote }) => weight === 'major' && !isNote);
  return major.length > 0 ? major : changed;
}
