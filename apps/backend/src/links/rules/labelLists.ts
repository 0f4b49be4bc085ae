import { readingsOf } from '../../sources/ecfr/numbering';

export const toPath = (labels: string[]) => labels.map((label) => `(${label})`).join('');

function mayFollow(earlier: string, later: string): boolean {
  return readingsOf(earlier).some((first) =>
    readingsOf(later).some(
      ({ series, ordinal }) => series === first.series && ordinal >= first.ordinal,
    ),
  );
}

/**
 * Completes a list item from the one before it: after `(a)(1)`, `(2)` means `(a)(2)`. Where it
 * fits several levels, as `(i)` can, the deepest that exists wins. Nothing fits a label that only
 * happens to follow, as in "under § 91.3(a), or (2) otherwise".
 */
export function completeLabels(
  previous: string[],
  labels: string[],
  paths: ReadonlySet<string>,
): string[] | undefined {
  const candidates = previous
    .flatMap((earlier, depth) =>
      mayFollow(earlier, labels[0] ?? '') ? [[...previous.slice(0, depth), ...labels]] : [],
    )
    .reverse();
  const isLettered = /^[a-z]/.test(labels[0] ?? '');
  const existing = [...candidates, ...(isLettered ? [labels] : [])].find((candidate) =>
    paths.has(toPath(candidate)),
  );
  return existing ?? candidates.at(-1);
}
