import type { Placement } from './vocabulary';

/** A term's step may hold brackets of its own: `(Decision altitude (DA))`. */
const STEP = /\((?:[^()]|\([^()]*\))*\)|\[\w+\]|[a-z]+|\d+/gi;

/** `(Section 3)(a)` gives `(Section 3)` and `(a)`; the manual's `c3(a)` gives `c`, `3` and `(a)`. */
export const stepsOf = (path: string): string[] => path.match(STEP) ?? [];

/** For each block, the path of the paragraph that it is or belongs to; empty for the section's own. */
export function owningPaths(blocks: readonly Placement[]): string[] {
  /** The path last opened at each depth. */
  const open: string[] = [];
  return blocks.map(({ depth, path, closesList, apparatus }) => {
    if (apparatus) return '';
    if (path || closesList) open.splice(depth);
    if (path) open[depth] = path;
    const enclosing = open.slice(0, depth + 1).filter(Boolean);
    return enclosing.at(-1) ?? '';
  });
}
