import { isTag, type AnyNode, type Element } from 'domhandler';
import { removeElement } from 'domutils';

import type { Reporter } from '../draft';

const SECTION = 8;

/** From 2 for a subtitle to 8 for a section or appendix. */
function rankOf({ name }: Element): number | undefined {
  return /^div[2-9]$/.test(name) ? Math.min(Number(name.slice(3)), SECTION) : undefined;
}

/** The levels inside `element` that a level of this rank can't hold, in order. */
function misplacedIn(element: Element, rank: number): Element[] {
  return element.children.filter(isTag).flatMap((child) => {
    if (child.name === 'effdnot') return [];
    if ((rankOf(child) ?? Infinity) <= rank) return child;
    // An extract may quote a section.
    return misplacedIn(child, child.name === 'extract' ? Math.min(rank, SECTION - 1) : rank);
  });
}

/**
 * Puts after each level those that the publisher left inside it by closing it too late, such as a
 * whole part within the last section of the part before.
 */
export function liftLevels(nodes: AnyNode[], report: Reporter): AnyNode[] {
  return nodes.flatMap((node) => {
    const rank = isTag(node) && rankOf(node);
    if (!rank) return node;
    const misplaced = misplacedIn(node, rank);
    for (const level of misplaced) {
      report(`${level.attribs.n} stands inside ${node.attribs.n}, and is read as following it`);
      removeElement(level);
    }
    return [node, ...liftLevels(misplaced, report)];
  });
}
