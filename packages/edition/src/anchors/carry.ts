import { compareKeys } from '../changes/compareKeys';
import { countBefore, fold, type Span } from './foldedText';

function tokensOf(text: string) {
  const matches = [...text.matchAll(/[A-Za-z]+|\d+|[^\s^]/gu)];
  return {
    keys: matches.map(([token]) => fold(token)),
    starts: matches.map(({ index }) => index),
    ends: matches.map(({ 0: token, index }) => index + token.length),
  };
}

/**
 * For two texts that differ only in what we supply, such as a restored heading or a placeholder.
 * Gives a function that takes a span from the first to the last of its words that are still there.
 */
export function carrier(from: string, to: string) {
  const [old, now] = [tokensOf(from), tokensOf(to)];
  const became = new Int32Array(old.keys.length).fill(-1);
  for (const { equal, before, after } of compareKeys(old.keys, now.keys)) {
    for (let at = before[0]; equal && at < before[1]; at += 1)
      became[at] = at - before[0] + after[0];
  }
  return (span: Span): Span | undefined => {
    const kept = became
      .slice(countBefore(old.ends, span.start + 1), countBefore(old.starts, span.end))
      .filter((at) => at >= 0);
    const [start, end] = [now.starts[kept[0] ?? -1], now.ends[kept[kept.length - 1] ?? -1]];
    return start === undefined || end === undefined ? undefined : { start, end };
  };
}
