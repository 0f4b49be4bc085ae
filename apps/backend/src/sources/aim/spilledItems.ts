import { isTag, isText, type AnyNode, type ChildNode, type Element } from 'domhandler';
import { append, appendChild, filter } from 'domutils';

import { levelOf } from '../faa/listLabels';
import { findAll } from '../faa/loadPage';
import { isNamed } from '../parsing/dom';

/** Innermost first. */
function ancestorsOf({ parent }: AnyNode): Element[] {
  return parent && isTag(parent) ? [parent, ...ancestorsOf(parent)] : [];
}

const within = (node: AnyNode, ...names: string[]) =>
  ancestorsOf(node).find((ancestor) => isNamed(ancestor, ...names));

/** The words and images under the nodes, in order. */
const inkOf = (nodes: AnyNode | AnyNode[]) =>
  filter((node) => (isText(node) ? node.data.trim() !== '' : isNamed(node, 'img')), nodes);

function inkBefore(node: AnyNode): AnyNode | undefined {
  for (let before = node.prev; before; before = before.prev) {
    const ink = inkOf(before).at(-1);
    if (ink) return ink;
  }
  return node.parent ? inkBefore(node.parent) : undefined;
}

/** As a note is set. Links and marks of punctuation fall out of the italics; a heading is bold. */
function isSetAsNote(nodes: AnyNode[]): boolean {
  const words = inkOf(nodes).filter(
    (node) => isText(node) && /[\p{L}\p{N}]/u.test(node.data) && !within(node, 'a'),
  );
  return (
    words.every((node) => within(node, 'em', 'i')) &&
    words.some((node) => !within(node, 'strong', 'b'))
  );
}

/** What the item took in of the text after the note: boxes, exhibits and upright blocks. */
function takenIn({ children }: Element): ChildNode[] {
  const opening = children.findIndex((child) => inkOf(child).length > 0);
  const first = children.findIndex(
    (child, at) =>
      isNamed(child, 'aside', 'figure', 'table') ||
      (at > opening && isNamed(child, 'ol', 'ul', 'p', 'div') && !isSetAsNote([child])),
  );
  return first < 0 ? [] : children.slice(first);
}

/** The item that ends with `node`, in a list of the same level as `list`. */
function itemEndingWith(node: ChildNode, list: Element): ChildNode | undefined {
  const { parent } = node;
  if (!parent || !isTag(parent)) return undefined;
  if (parent.name === 'ol' && levelOf(parent) === levelOf(list)) return node;
  const isLast = inkOf(parent.children.slice(parent.children.indexOf(node) + 1)).length === 0;
  return isLast ? itemEndingWith(parent, list) : undefined;
}

/** Sets the nodes after the box. A list among them carries on the open list of its level. */
function resumeAfter(box: Element, nodes: ChildNode[]): void {
  let last: ChildNode = box;
  for (const node of nodes) {
    const list = isTag(node) && node.name === 'ol' ? node : undefined;
    const open: ChildNode | undefined = list && itemEndingWith(last, list);
    last = open ?? last;
    for (const next of list && open ? [...list.children] : [node]) {
      append(last, next);
      last = next;
    }
  }
}

/** The note whose numbered list is the last thing before the item. */
function noteBefore(item: Element): { box: Element; list: Element } | undefined {
  const around = ancestorsOf(inkBefore(item) ?? item);
  const box = around.find(({ name }) => name === 'aside');
  if (!box || within(box, 'table', 'figure')) return undefined;
  const list = around.slice(0, around.indexOf(box)).findLast(({ name }) => name === 'ol');
  return list && { box, list };
}

/**
 * The FAA's pages can close a note before its list ends. The later items, still in the note's
 * italics, then stand in the list around it and shift its labels. Moves them back, in the same order.
 */
export function returnSpilledItems(main: Element): void {
  for (const item of findAll('ol > li:not(aside li, table li)', main)) {
    const after = takenIn(item);
    if (!isSetAsNote(item.children.slice(0, item.children.length - after.length))) continue;
    const note = noteBefore(item);
    if (!note) continue;
    appendChild(note.list, item);
    resumeAfter(note.box, after);
  }
}
