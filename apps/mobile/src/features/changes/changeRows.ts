import type { ChangeSummary, EditionPair } from '../../db/changesRepository';

export type ChangeRow = { key: string } & (
  | { type: 'pair'; pair: EditionPair; counts: string }
  | { type: 'group'; title: string }
  | { type: 'change'; change: ChangeSummary }
  | { type: 'fold'; title: string; isOpen: boolean }
);

type Listed = ChangeSummary & { isMine: number };

const SET_APART = { notes: 'Source notes only', reserved: 'Reserved numbers' } as const;

function grouped<Key>(changes: Listed[], keyOf: (change: Listed) => Key): Map<Key, Listed[]> {
  const groups = new Map<Key, Listed[]>();
  for (const change of changes) {
    const members = groups.get(keyOf(change));
    if (members) members.push(change);
    else groups.set(keyOf(change), [change]);
  }
  return groups;
}

const asRows = (changes: Listed[]) =>
  changes.map((change): ChangeRow => ({ type: 'change', key: `${change.id}`, change }));

function countsOf(changes: Listed[]): string {
  const byKind = grouped(changes, ({ kind }) => kind);
  const counts = (['amended', 'added', 'removed'] as const).flatMap((kind) =>
    byKind.has(kind) ? `${byKind.get(kind)?.length} ${kind}` : [],
  );
  return counts.join(', ') || 'No change to the text';
}

function rowsOfPair(pair: EditionPair, changes: Listed[], openFolds: readonly string[]) {
  const substantive = changes.filter(({ extent }) => !(extent in SET_APART));
  const mineFirst = [...substantive].sort((a, b) => b.isMine - a.isMine);
  const groups = grouped(mineFirst, (change) =>
    change.isMine ? 'Your saved and study sections' : change.division,
  );
  return [
    { type: 'pair', key: `${pair.id}:`, pair, counts: countsOf(substantive) } satisfies ChangeRow,
    ...[...groups].flatMap(([title, members]): ChangeRow[] => [
      { type: 'group', key: `${pair.id}:${title}`, title },
      ...asRows(members),
    ]),
    ...Object.entries(SET_APART).flatMap(([extent, title]): ChangeRow[] => {
      const members = changes.filter((change) => change.extent === extent);
      if (members.length === 0) return [];
      const key = `${pair.id}:${extent}`;
      const isOpen = openFolds.includes(key);
      const fold: ChangeRow = { type: 'fold', key, isOpen, title: `${title} (${members.length})` };
      return isOpen ? [fold, ...asRows(members)] : [fold];
    }),
  ];
}

/** For each pair: the user's own sections, then each part or chapter, then the minor changes. */
export function changeRows(pairs: EditionPair[], changes: Listed[], openFolds: readonly string[]) {
  const byPair = grouped(changes, ({ pairId }) => pairId);
  return pairs.flatMap((pair): ChangeRow[] => {
    const members = byPair.get(pair.id);
    return members ? rowsOfPair(pair, members, openFolds) : [];
  });
}
