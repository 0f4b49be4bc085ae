import { labelsOf } from './parseCitation';

/** The deepest of `paths` that the typed labels lead through: `(c)` for a mistyped `(c)(9)`. */
export function closestPath(paths: string[], labels: string[]): string | undefined {
  const byLabels = new Map([...paths].reverse().map((path) => [labelsOf(path).join(' '), path]));
  for (let depth = labels.length; depth > 0; depth--) {
    const path = byLabels.get(labels.slice(0, depth).join(' '));
    if (path) return path;
  }
  return undefined;
}
