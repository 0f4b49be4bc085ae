import { labelsOf } from './labels';

/** People add and drop these freely: `(Section 3)` and `(3)` are both "section 3". */
const DIVISION_WORD = /\((?:Section|Part|Subpart|Attachment|Directive) /g;

/** The deepest of `paths` that the typed labels lead through: `(c)` for a mistyped `(c)(9)`. */
export function closestPath(paths: string[], labels: string[]) {
  const keyOf = (path: string) => labelsOf(path.replace(DIVISION_WORD, '(')).join(' ');
  const byLabels = new Map([...paths].reverse().map((path) => [keyOf(path), path]));
  for (let depth = labels.length; depth > 0; depth--) {
    const path = byLabels.get(labels.slice(0, depth).join(' '));
    if (path) return { path, isExact: depth === labels.length };
  }
  return { path: undefined, isExact: labels.length === 0 };
}
