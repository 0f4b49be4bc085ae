import { compareKeys } from './compareKeys';
import { normalise } from './normalise';

// A number stays whole, so that 1,200 to 1,500 never shows as a change of one digit.
const TOKEN =
  /\s*(?:\$?[\w\u00c0-\u024f]+(?:[.,/:\u2010-\u2015-]\d+[A-Z]?)*|[^\s\ud800-\udbff]|[\ud800-\udbff].?)\s*|\s+/g;
/** Fewer unchanged characters than this between two changes read better as part of one. */
const SHORTEST_ISLAND = 4;

/** Where `changed` is false the two sides read the same. Either may be empty otherwise. */
export interface WordRun {
  changed: boolean;
  before: string;
  after: string;
}

/** Joined in order, the pieces give back exactly the old text and exactly the new one. */
export function diffWords(oldText: string, newText: string): WordRun[] {
  const [olds, news] = [oldText.match(TOKEN) ?? [], newText.match(TOKEN) ?? []];
  const stretches = compareKeys(olds.map(normalise), news.map(normalise)).map((stretch) => {
    const before = olds.slice(...stretch.before).join('');
    const after = news.slice(...stretch.after).join('');
    return { before, after, differs: !stretch.equal && normalise(before) !== normalise(after) };
  });
  const pieces: WordRun[] = [];
  stretches.forEach(({ before, after, differs }, index) => {
    const last = pieces.at(-1);
    const isIsland =
      after.length < SHORTEST_ISLAND && last?.changed && stretches[index + 1]?.differs;
    const changed = Boolean(differs || isIsland);
    if (last?.changed === changed) {
      last.before += before;
      last.after += after;
    } else pieces.push({ changed, before, after });
  });
  return pieces;
}
