import { isEditorial } from '@avregs/edition/changes';
import { BOOK_TRAITS, BOOKS } from '@avregs/edition/format';

import type { EditionPair, ListedChange } from '../../db/changesRepository';
import type { ChangeFilter } from './changes';

export type ChangeRow = { key: string } & (
  | { type: 'update'; pairs: EditionPair[]; counts: string }
  | { type: 'group'; title: string }
  | { type: 'change'; change: ListedChange }
  | { type: 'fold'; title: string; detail: string; isOpen: boolean }
);

/** The books of one swap are applied within this time of each other. */
const ONE_SWAP_MS = 60_000;

const CONCERNS = {
  saved: 'Your bookmarks and highlights',
  track: 'Your study track',
  studied: 'Other sections that you studied',
};

const FOLDS = [
  {
    title: 'Editorial changes',
    detail: 'Capitals, hyphens, renumbering and source notes',
    holds: ({ extent }: ListedChange) => isEditorial(extent),
  },
  {
    title: 'Reserved numbers',
    detail: 'Placeholders that hold no rule',
    holds: ({ extent }: ListedChange) => extent === 'reserved',
  },
];

export function grouped<Key>(changes: ListedChange[], keyOf: (change: ListedChange) => Key) {
  const groups = new Map<Key, ListedChange[]>();
  for (const change of changes) {
    const members = groups.get(keyOf(change));
    if (members) members.push(change);
    else groups.set(keyOf(change), [change]);
  }
  return groups;
}

const asRows = (changes: ListedChange[]) =>
  changes.map((change): ChangeRow => ({ type: 'change', key: `${change.id}`, change }));

const substantiveIn = (changes: ListedChange[]) =>
  changes.filter(({ extent }) => extent === 'text');

export function countsOf(changes: ListedChange[]): string {
  const byKind = grouped(substantiveIn(changes), ({ kind }) => kind);
  const counts = (['amended', 'added', 'removed'] as const).flatMap((kind) =>
    byKind.has(kind) ? `${byKind.get(kind)?.length} ${kind}` : [],
  );
  return counts.join(', ') || 'No change in substance';
}

/** `pairs` come newest first, and so do the updates. */
function updatesOf(pairs: EditionPair[]): EditionPair[][] {
  const updates: EditionPair[][] = [];
  for (const pair of pairs) {
    const update = updates.at(-1);
    const belongs = update?.every(
      ({ book, appliedAt }) =>
        book !== pair.book && Math.abs(appliedAt - pair.appliedAt) < ONE_SWAP_MS,
    );
    if (belongs) update?.push(pair);
    else updates.push([pair]);
  }
  return updates.map((update) =>
    update.sort((a, b) => BOOKS.indexOf(a.book) - BOOKS.indexOf(b.book)),
  );
}

function rowsOfUpdate(
  pairs: EditionPair[],
  changes: ListedChange[],
  isOpen: (foldKey: string) => boolean,
): ChangeRow[] {
  const keyOf = (name: string) => `${pairs[0]?.id}:${name}`;
  const byConcern = grouped(substantiveIn(changes), ({ concern }): string | null => concern);
  const groups = [
    ...Object.entries(CONCERNS).map(([concern, title]) => [title, byConcern.get(concern)] as const),
    ...grouped(byConcern.get(null) ?? [], ({ book, division }) => {
      const { isAlphabetical, name } = BOOK_TRAITS[book];
      return isAlphabetical ? name : division || name;
    }),
  ];
  return [
    { type: 'update', key: keyOf(''), pairs, counts: countsOf(changes) },
    ...groups.flatMap(([title, members]): ChangeRow[] =>
      members ? [{ type: 'group', key: keyOf(title), title }, ...asRows(members)] : [],
    ),
    ...FOLDS.flatMap(({ title, detail, holds }): ChangeRow[] => {
      const [members, key] = [changes.filter(holds), keyOf(title)];
      if (members.length === 0) return [];
      return [
        { type: 'fold', key, isOpen: isOpen(key), title: `${title} (${members.length})`, detail },
        ...(isOpen(key) ? asRows(members) : []),
      ];
    }),
  ];
}

/** For each update: the user's own sections, then each part or chapter, then the folded changes. */
export function changeRows(
  pairs: EditionPair[],
  changes: ListedChange[],
  { book, division }: ChangeFilter,
  isOpen: (foldKey: string) => boolean,
): ChangeRow[] {
  const chosen = changes.filter(
    (change) =>
      change.book === (book ?? change.book) && change.division === (division ?? change.division),
  );
  const byPair = grouped(chosen, ({ pairId }) => pairId);
  return updatesOf(pairs.filter(({ id }) => byPair.has(id))).flatMap((update) => {
    const members = update.flatMap(({ id }) => byPair.get(id) ?? []);
    return rowsOfUpdate(update, members, isOpen);
  });
}

/** The entry after this one, short of a fold or an earlier update. */
export function nextChange(rows: ChangeRow[], id: number): ListedChange | undefined {
  const at = rows.findIndex(({ key }) => key === `${id}`);
  const next = rows.find((row, index) => index > at && row.type !== 'group');
  return next?.type === 'change' ? next.change : undefined;
}
