import { readTable, type BodyBlock } from '../markup';
import { comparedBlocks } from './compareText';
import { bestPairs, likeness, namesakes } from './likeness';
import { ALIKE } from './lineUp';
import { wordingOf, wordsOf } from './normalise';
import { picturesIn } from './pictures';
import { styleKey } from './style';
import { withoutExhibitNumbers, withoutLabels } from './supplied';

/** A block, as two versions of a section are lined up. */
export interface Line {
  block: BodyBlock;
  /** Its words, without its label or its number as an exhibit. */
  text: string;
  key: string;
}

function wordsIn(html: string) {
  const text = wordingOf(withoutExhibitNumbers(withoutLabels(html)));
  return { text, key: styleKey(text) || (picturesIn(html)[0]?.origin ?? '') };
}

/** Most blocks are the same in both versions, and are read once. */
export function linesOf(oldHtml: string, newHtml: string): [Line[], Line[]] {
  const olds = comparedBlocks(oldHtml).map((block) => ({ ...wordsIn(block.html), block }));
  const known = new Map(olds.map((line) => [line.block.html, line]));
  const read = (block: BodyBlock) => ({ ...(known.get(block.html) ?? wordsIn(block.html)), block });
  return [olds, comparedBlocks(newHtml).map(read)];
}

export const isTable = (line?: Line) => line?.block.tag === 'table';

/** A section can have hundreds of tables, so each is weighed against its neighbours only. */
const NEARBY_TABLES = 25;

function describeTable(line: Line) {
  const html = withoutExhibitNumbers(line.block.html);
  const title = wordingOf(readTable({ ...line.block, html }).caption?.html ?? '');
  return { line, title: new Set(wordsOf(title)), words: new Set(wordsOf(line.text)) };
}

/** Finds which figure or table became which, by title and content, wherever it now stands. */
export function pairExhibits(olds: Line[], news: Line[]): Map<Line, Line> {
  const pairs = namesakes(olds, news, ({ block: { tag }, key }) =>
    tag === 'table' || tag === 'figure' ? tag + key : '',
  );
  const changedTables = (lines: Line[], others: Line[]) => {
    const known = new Set(others.filter(isTable).map(({ key }) => key));
    return lines.filter((line) => isTable(line) && !known.has(line.key)).map(describeTable);
  };
  const newTables = changedTables(news, olds);
  const options = changedTables(olds, news).flatMap((old, at) =>
    newTables.slice(Math.max(0, at - NEARBY_TABLES), at + NEARBY_TABLES).map((now) => ({
      from: old.line,
      to: now.line,
      score: likeness(old.words, now.words) + (likeness(old.title, now.title) === 1 ? 1 : 0),
    })),
  );
  return new Map([...pairs, ...bestPairs(options.filter(({ score }) => score >= ALIKE))]);
}
