import type { ComparedColumn, ComparedTable } from './comparedTables';
import { bestPairs, likeness } from './likeness';
import { wordsOf } from './normalise';

function describeColumns({ columns, rows }: ComparedTable) {
  const values = new Map(columns.map((column) => [column, new Set<string>()]));
  for (const { cells } of rows) {
    for (const { key, columns: covered } of cells) {
      // With its row's label too, which tells columns of ticks apart.
      for (const column of covered) values.get(column)?.add(key).add(`${cells[0]?.key}\t${key}`);
    }
  }
  return [...values].map(([column, held], place) => ({
    column,
    place,
    values: held,
    name: wordsOf(column.headings.at(-1) ?? '').join(),
    words: new Set(column.headings.flatMap(wordsOf)),
  }));
}

/** Maps old columns to new ones: by their headings, and failing that by their values and places. */
export function matchColumns(before: ComparedTable, after: ComparedTable) {
  const news = describeColumns(after);
  const options = describeColumns(before).flatMap((old) =>
    news.flatMap((now) => {
      const sameName = old.name !== '' && old.name === now.name;
      const samePlace = old.place === now.place && before.columns.length === after.columns.length;
      const [heading, values] = [likeness(old.words, now.words), likeness(old.values, now.values)];
      if (!sameName && !samePlace && values < 0.5 && heading < 0.75) return [];
      const score = 4 * Number(sameName) + 4 * heading + values + 0.3 * Number(samePlace);
      return { from: old.column, to: now.column, score };
    }),
  );
  return bestPairs<ComparedColumn>(options);
}
