import type { Passage } from '../format';
import { owningPaths, readBlocks, stepsOf } from '../markup';
import { quoteAt } from './quote';
import type { Ranked } from './rank';

/** A passage that scores within this of the best is at least a fifth as likely to be the answer. */
const CLOSE_SECOND = Math.log(5);
/** A quotation with this much of a passage's start is taken to show it. */
const RECOGNISABLE = 30;
/** The share of the query that a table's row must add to its lead-in to be quoted in its place. */
const MORE_TO_SAY = 0.2;

/** Quotes a section's best passage, under `path` if given, and finds a close second not shown in it. */
export function quoteBest(section: Ranked, body: { html: string; passages: string }, path = '') {
  const blocks = readBlocks(body.html);
  const passages = JSON.parse(body.passages) as Passage[];
  const startOf = (index: number) => passages[index]?.[2] ?? Infinity;
  const blockAt = (offset: number) =>
    blocks.findIndex(({ start, text }) => offset <= start + text.length);
  const textOf = (index: number) => {
    const { text = '', start = 0 } = blocks[blockAt(startOf(index))] ?? {};
    return text.slice(startOf(index) - start, startOf(index + 1) - start).trimEnd();
  };

  let ranked = section.isNamed && !path ? [] : section.passages;
  if (path) {
    const paths = owningPaths(blocks).map(stepsOf);
    ranked = ranked.filter(({ index }) => {
      const steps = paths[blockAt(startOf(index))];
      return stepsOf(path).every((step, depth) => steps?.[depth] === step);
    });
  }
  // The quotation of a row shows its lead-in too, while that of the lead-in shows only the first rows.
  const [top] = ranked;
  const isTellingRow = ({ index, signals }: Ranked['passages'][number]) =>
    top &&
    index > top.index &&
    index <= top.index + (passages[top.index]?.[4] ?? 0) &&
    signals.withLeadIns > top.signals.withLeadIns + MORE_TO_SAY &&
    textOf(index).includes('\t');
  const best = ranked.find(isTellingRow) ?? top;
  if (!best)
    return { first: quoteAt(blocks, blocks.find((block) => block.path === path)?.start ?? 0) };

  const first = quoteAt(blocks, startOf(best.index));
  const next = ranked.find(
    ({ index, score }) =>
      index !== best.index &&
      score > best.score - CLOSE_SECOND &&
      !first.snippet.text.includes(textOf(index).slice(0, RECOGNISABLE)),
  );
  const passage = next && passages[next.index];
  return { first, second: passage && { passage, text: textOf(next.index) } };
}
