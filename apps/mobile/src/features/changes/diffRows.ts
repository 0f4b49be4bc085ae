import { mainChanges, type DiffEntry } from '@avregs/edition/changes';

/** `start` is the place of its first entry among all the entries. */
export type DiffRow = { start: number } & (
  | { type: 'entry'; entry: DiffEntry; opensChange: boolean }
  | { type: 'fold'; count: number; minorCount: number }
);

/** The main changes, with what they are read by: neighbours, parent paragraphs and captions. */
function entriesInView(entries: DiffEntry[], isMain: boolean[]): boolean[] {
  const isProse = (at: number) => ['text', 'heading'].includes(entries[at]?.shape ?? '');
  const inView = isMain.map(
    (main, at) =>
      main || (isProse(at) && [at - 1, at + 1].some((beside) => isMain[beside] && isProse(beside))),
  );
  let wantsCaption = false;
  let depthBelow = 0;
  for (const [at, { shape, depth }] of [...entries.entries()].reverse()) {
    const isParent = shape === 'text' && depth < depthBelow;
    if (isParent || isMain[at]) depthBelow = depth;
    if (isParent || (wantsCaption && shape !== 'row')) inView[at] = true;
    wantsCaption = shape === 'row' && (wantsCaption || !!isMain[at]);
  }
  return inView;
}

/** A passage that was added or removed whole is one change, however many entries it has. */
const goTogether = (...pair: (DiffEntry | undefined)[]) =>
  (['before', 'after'] as const).some((side) =>
    pair.every((entry) => entry?.cells.every((cell) => !cell[side])),
  );

/** `unfolded` holds the `start` of each fold that the user has opened. */
export function diffRows(entries: DiffEntry[], unfolded: readonly number[]): DiffRow[] {
  const main = new Set(mainChanges(entries));
  const isMain = entries.map((entry) => main.has(entry));
  const inView = entriesInView(entries, isMain);
  const rows: DiffRow[] = [];
  let isOpen = false;
  entries.forEach((entry, start) => {
    isOpen = !inView[start] && (isOpen || unfolded.includes(start));
    const last = rows.at(-1);
    const minorCount = Number(entry.weight !== 'none');
    if (inView[start] || isOpen) {
      rows.push({
        type: 'entry',
        start,
        entry,
        opensChange:
          !!isMain[start] && !(isMain[start - 1] && goTogether(entries[start - 1], entry)),
      });
    } else if (last?.type === 'fold') {
      last.count += 1;
      last.minorCount += minorCount;
    } else rows.push({ type: 'fold', start, count: 1, minorCount });
  });
  return rows;
}
