import { labelTable, readTable, stepsOf, type BodyBlock } from '@avregs/edition/markup';

import { shownText } from '../html/shownText';

export const FEWEST_INDEXED_TERMS = 12;
const FEWEST_INDEXED_ROWS = 100;
const ROWS_IN_A_RUN = 20;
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

function groupedBy<Item>(items: Item[], keyOf: (item: Item, index: number) => string | undefined) {
  const groups = new Map<string, [Item, ...Item[]]>();
  for (const [index, item] of items.entries()) {
    const key = keyOf(item, index);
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

/** Asked as a section opens, so it does not read the table. */
export const isLongTable = ({ tag, html }: BodyBlock) =>
  tag === 'table' && html.split('<tr>').length > FEWEST_INDEXED_ROWS;

/** A long table's row labels: under each letter if it is alphabetical, or else in even runs. */
export function runsOfRows(block: BodyBlock) {
  if (!isLongTable(block)) return [];
  const { rows } = labelTable(readTable(block));
  const all = [
    ...new Set(rows.flatMap(({ labels, values }) => (labels[0] ?? values[0])?.cell ?? [])),
  ];
  const hasLetters = isAlphabetical(all.map(({ text }) => text));
  const runs = groupedBy(all, ({ text }, index) =>
    hasLetters ? initialOf(text) : String(Math.floor(index / ROWS_IN_A_RUN)),
  );
  return runs.map(([key, labels]) => ({ letter: hasLetters ? key : undefined, labels }));
}
