import { coverOf, type Place, type LinkSpan } from './spans';
import type { Targets } from './targets';

/** The FAA's links to these lead only to the top of a paragraph, so their words decide. */
const FIGURE_OR_TABLE = /^\s*(?:FIG|TBL)\b/;

/**
 * Checks the links that the publisher's own markup gave. Their target is trusted over their words,
 * but only the words can name a subparagraph.
 */
export function checkPublisherLinks(
  given: LinkSpan[],
  found: LinkSpan[],
  text: string,
  place: Place,
  targets: Targets,
): LinkSpan[] {
  if (given.length === 0) return [];
  const foundAt = coverOf(text.length, found);
  return given.flatMap((span): LinkSpan | [] => {
    const { link, start, end } = span;
    if (FIGURE_OR_TABLE.test(text.slice(start, end))) return [];
    if (link.kind === 'toc') return targets.toc(link.id) ? span : [];
    if (link.kind === 'term') return targets.section(link.id) ? span : [];
    const inWords = foundAt.slice(start, end).find((other) => other?.link.id === link.id);
    if (inWords) return inWords;
    const checked = targets.section(
      link.id,
      link.path ??
        text
          .slice(start, end)
          .trim()
          .match(/^[a-z]\d*(?:\(\w\))*$/)?.[0],
    );
    if (!checked || (checked.id === place.id && !checked.path)) return [];
    return { start, end, link: checked };
  });
}
