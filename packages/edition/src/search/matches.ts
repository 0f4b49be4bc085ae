import type { Sql } from '../sql';
import type { Probe } from './probes';
import type { SearchIndex } from './schema';

/** A probe, with the rowids that it matches in rising order. */
export interface Postings extends Probe {
  rowids: number[];
}

/** A row of an index: what its rowid says, and the bits of all the probes that match it. */
export interface Match {
  passage: number;
  code: number;
  mask: number;
}

/** Runs the probes, on the rows of `keys` alone if those are given. */
export async function runProbes(sql: Sql, index: SearchIndex, probes: Probe[], keys?: number[]) {
  if (probes.length === 0) return [];
  const among = keys ? `WHERE rowid >> ${index.keyShift} IN (SELECT value FROM json_each(?))` : '';
  const rows = await sql.all<{ rowids: string }>(
    `SELECT (SELECT json_group_array(rowid) FROM ${index.name}(probe.value) ${among}) AS rowids
     FROM json_each(?) probe`,
    [...(keys ? [keys] : []), probes.map(({ match }) => match)].map((list) => JSON.stringify(list)),
  );
  return probes.map((probe, i): Postings => ({
    ...probe,
    rowids: JSON.parse(rows[i]?.rowids ?? '[]'),
  }));
}

function firstAtLeast(rising: number[], least: number): number {
  let low = 0;
  for (let high = rising.length; low < high;) {
    const middle = (low + high) >> 1;
    if ((rising[middle] as number) < least) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The matching rows of the body or entry that has this key. */
export function matchesOf(index: SearchIndex, postings: Postings[], key: number): Match[] {
  const [keySize, passageSize] = [2 ** index.keyShift, 2 ** index.passageShift];
  const matches = new Map<number, Match>();
  for (const { rowids, mask } of postings) {
    for (let at = firstAtLeast(rowids, key * keySize); at < rowids.length; at++) {
      const row = (rowids[at] as number) - key * keySize;
      if (row >= keySize) break;
      const match = matches.get(row);
      if (match) match.mask |= mask;
      else
        matches.set(row, { passage: Math.floor(row / passageSize), code: row % passageSize, mask });
    }
  }
  return [...matches.values()];
}
