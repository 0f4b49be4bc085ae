import { labelTable, readTable, stepsOf, type BodyBlock } from '@avregs/edition/markup';

import { shownText } from '../html/shownText';

export const FEWEST_INDEXED_TERMS = 12;
const FEWEST_INDEXED_ROWS = 100;
const FEWEST_LETTERS = 6;
/** The publishers misplace a term now and then. */
const SHARE_OUT_OF_ORDER = 0.1;

const LABELLED_TERM = /^<p[^>]*><span class="label">[^<]*<\/span> ?<i>(.*?)[.,:]?<\/i>/;

export const initialOf = (term: string) => /^[a-z]/i.exec(term)?.[0].toUpperCase();

function isAlphabetical(terms: string[]): boolean {
  const letters = terms.flatMap((term) => initialOf(term) ?? []);
  const misplaced = letters.filter((letter, at) => letter < (letters[at - 1] ?? ''));
  return (
    letters.length >= FEWEST_INDEXED_TERMS &&
    new Set(letters).size >= FEWEST_LETTERS &&
    misplaced.length <= letters.length * SHARE_OUT_OF_ORDER
  );
}

function groupedBy<Item>(items: Item[], keyOf: (item: Item) => string | undefined) {
  const groups = new Map<string, [Item, ...Item[]]>();
  for (const item of items) {
    const key = keyOf(item);
    if (key === undefined) continue;
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return [...groups];
}

/** The term of each labelled paragraph that stands in a long, alphabetical list. */
export function labelledTerms(blocks: BodyBlock[]): Map<BodyBlock, string> {
  const items = blocks.flatMap((block): [BodyBlock, string][] => {
    const html = block.path && LABELLED_TERM.exec(block.html)?.[1];
    return html ? [[block, shownText({ html, text: '', start: 0 }).trim()]] : [];
  });
  const lists = groupedBy(items, ([{ path = '' }]) => stepsOf(path).slice(0, -1).join(''));
  return new Map(
    lists.flatMap(([, list]) => (isAlphabetical(list.map(([, term]) => term)) ? list : [])),
  );
}

/** The row labels of a long, alphabetical table under each letter. Any other block has none. */
export function rowsByLetter(block: BodyBlock) {
  if (block.tag !== 'table' || block.html.split('<tr>').length <= FEWEST_INDEXED_ROWS) return [];
  const labels = labelTable(readTable(block)).rows.flatMap((row) => row.labels[0]?.cell ?? []);
  if (!isAlphabetical(labels.map(({ text }) => text))) return [];
  return groupedBy([...new Set(labels)], ({ text }) => initialOf(text));
}
