import { compareKeys } from './compareKeys';
import { likeness } from './likeness';
import { wordsOf } from './normalise';

/** How far ahead to look for the item that an old one became. */
const LOOK_AHEAD = 12;
export const ALIKE = 0.45;

/** What was added has no `before`, and what was removed no `after`. */
export interface Versions<Item> {
  before?: Item;
  after?: Item;
}

interface Keyed {
  /** Equal for items that say the same. */
  key: string;
  text: string;
}

/** Within a changed stretch, sets each old item beside the new item that it became, if any. */
function pairUp<Item extends Keyed>(olds: Item[], news: Item[], isTaken: (now: Item) => boolean) {
  const oldWords = olds.map(({ text }) => new Set(wordsOf(text)));
  const newWords = news.map((now) => new Set(isTaken(now) ? [] : wordsOf(now.text)));
  const score = (old: number, now: number) => {
    const [a, b] = [oldWords[old], newWords[now]];
    return a && b ? likeness(a, b) : 0;
  };
  const ahead = Array.from({ length: LOOK_AHEAD }, (_, step) => step);

  const pairs: Versions<Item>[] = [];
  let next = 0;
  const addUpTo = (end: number) => {
    for (; next < end; next += 1) pairs.push({ after: news[next] });
  };
  olds.forEach((before, old) => {
    const scores = ahead.map((step) => score(old, next + step));
    const top = Math.max(...scores);
    const match = next + scores.indexOf(top);
    if (top < ALIKE || ahead.some((step) => score(old + step, match) > top)) {
      pairs.push({ before });
      return;
    }
    addUpTo(match);
    pairs.push({ before, after: news[next++] });
  });
  addUpTo(news.length);
  return pairs;
}

/**
 * Holds every item once, in the new order. `partners` maps old items to the new ones that they are
 * known to be, wherever those now stand.
 */
export function lineUp<Item extends Keyed>(
  olds: Item[],
  news: Item[],
  partners: ReadonlyMap<Item, Item>,
): Versions<Item>[] {
  const formerSelves = new Map<Item, Item>();
  const sharedKeys = new Map<Item, string>();
  for (const [old, now] of partners) {
    const key = `\0${formerSelves.size}`;
    formerSelves.set(now, old);
    sharedKeys.set(old, key).set(now, key);
  }
  const keysOf = (items: Item[]) => items.map((item) => sharedKeys.get(item) ?? item.key);

  return compareKeys(keysOf(olds), keysOf(news)).flatMap((stretch) => {
    const [old, now] = [olds.slice(...stretch.before), news.slice(...stretch.after)];
    if (stretch.equal) return old.map((before, index) => ({ before, after: now[index] }));
    const unpartnered = old.filter((item) => !partners.has(item));
    return pairUp(unpartnered, now, (item) => formerSelves.has(item)).map(({ before, after }) => ({
      before: before ?? (after && formerSelves.get(after)),
      after,
    }));
  });
}
