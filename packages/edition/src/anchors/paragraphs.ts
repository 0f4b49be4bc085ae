import { likeness, namesakes } from '../changes/likeness';
import { lineUp } from '../changes/lineUp';
import { wordsOf } from '../changes/normalise';
import { styleKey } from '../changes/style';
import { countBefore } from './foldedText';
import { withoutOpeningLabels } from './quoteSearch';

/** A shorter line could stand once on each side by chance. */
const DISTINCTIVE_LENGTH = 20;

function readParagraphs(plainText: string) {
  let next = 0;
  const all = plainText.split('\n').map((line) => {
    const [start, text] = [next, withoutOpeningLabels(line)];
    next += line.length + 1;
    return { start, text, key: styleKey(text) || line, words: new Set(wordsOf(text)) };
  });
  const starts = all.map(({ start }) => start);
  return { all, at: (offset: number) => all[countBefore(starts, offset + 1) - 1] };
}

/** Which line of a section's old text became which of its new one. Lines are named by any offset. */
export function matchParagraphs(from: string, to: string) {
  const [olds, news] = [readParagraphs(from), readParagraphs(to)];
  const moved = namesakes(olds.all, news.all, ({ key }) =>
    key.length < DISTINCTIVE_LENGTH ? '' : key,
  );
  const successors = new Map(
    lineUp(olds.all, news.all, moved).flatMap(({ before, after }) =>
      before && after ? [[before, after]] : [],
    ),
  );
  const taken = new Set(successors.values());
  const successorOf = (offset: number) => {
    const old = olds.at(offset);
    return old && successors.get(old);
  };
  return {
    successorOf,
    became: (oldOffset: number, newOffset: number) => successorOf(oldOffset) === news.at(newOffset),
    /** How alike two lines are, if neither is known to be another and no rival is more so. */
    likenessOfRest(oldOffset: number, newOffset: number): number {
      const [old, now] = [olds.at(oldOffset), news.at(newOffset)];
      if (!old || !now || successors.has(old) || taken.has(now)) return 0;
      const score = likeness(old.words, now.words);
      const hasRival =
        olds.all.some(
          (rival) => !successors.has(rival) && likeness(rival.words, now.words) > score,
        ) ||
        news.all.some((rival) => !taken.has(rival) && likeness(old.words, rival.words) > score);
      return hasRival ? 0 : score;
    },
  };
}
