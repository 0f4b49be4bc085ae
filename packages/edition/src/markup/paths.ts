import type { Placement } from './vocabulary';

/** A term's step may hold brackets of its own: `(Decision altitude (DA))`. */
const STEP = /\((?:[^()]|\([^()]*\))*\)|\[\w+\]|[a-z]+|\d+/gi;

/** An exhibit is a figure or a table of the manual, which numbers the two kinds apart. */
export type ExhibitKind = 'FIG' | 'TBL';

/** `FIG-4-3-2`, or `TBL-4-16` in an appendix. It is one step, and no other path continues it. */
export const exhibitPath = (kind: ExhibitKind, number: string) => `${kind}-${number}`;

/** `FIG 4-3-2` for an exhibit's path; undefined for a paragraph's. */
export const exhibitName = (path = '') =>
  /^(?:FIG|TBL)-\d/.test(path) ? path.replace('-', ' ') : undefined;

/** `(Section 3)(a)` gives `(Section 3)` and `(a)`; the manual's `c3(a)` gives `c`, `3` and `(a)`. */
export const stepsOf = (path: string): string[] =>
  exhibitName(path) ? [path] : (path.match(STEP) ?? []);

/**
 * For each block, the path of the paragraph or exhibit that it is, or of the paragraph that it
 * belongs to; empty for the section's own.
 */
export function owningPaths(blocks: readonly Placement[]): string[] {
  /** The path last opened at each depth. */
  const open: string[] = [];
  return blocks.map(({ depth, path, closesList, apparatus }) => {
    if (apparatus) return '';
    const opened = exhibitName(path) ? undefined : path;
    if (opened || closesList) open.splice(depth);
    if (opened) open[depth] = opened;
    const enclosing = open.slice(0, depth + 1).filter(Boolean);
    return path || (enclosing.at(-1) ?? '');
  });
}
