import { isTag, type Element } from 'domhandler';

import { classesOf, isNamed } from '../parsing/dom';

const LEVELS = ['one', 'two', 'three', 'four', 'five', 'six'].map((level) => `level-${level}`);

/** After z come aa and ab, as in a browser. */
const letterOf = (ordinal: number): string =>
  (ordinal > 26 ? letterOf(Math.floor((ordinal - 1) / 26)) : '') +
  String.fromCharCode(97 + ((ordinal - 1) % 26));

/** The manual's style sheet goes by class and its `type` is wrong; the glossary goes by `type`. */
export function levelOf(list: Element): number {
  const byClass = LEVELS.findIndex((level) => classesOf(list).includes(level));
  if (byClass >= 0) return byClass;
  return list.attribs.type === 'a' ? 0 : 1;
}

export const itemsOf = (list: Element) =>
  list.children.filter(isTag).filter((child) => child.name === 'li');

const ordinals = new WeakMap<Element, number>();

function ordinalOf(item: Element, list: Element): number {
  if (!ordinals.has(item)) {
    const start = Math.max(Number.parseInt(list.attribs.start ?? '', 10) || 1, 1);
    itemsOf(list).forEach((sibling, index) => ordinals.set(sibling, start + index));
  }
  return ordinals.get(item) ?? 1;
}

/** The label that the site draws before a list item: a. 1. (a) (1) [a] [1]. */
export function labelOf(item: Element): string {
  const list = item.parent;
  if (!list || !isTag(list) || !isNamed(list, 'ol')) return '•';
  const level = levelOf(list);
  const ordinal = ordinalOf(item, list);
  const name = level % 2 === 0 ? letterOf(ordinal) : String(ordinal);
  if (level < 2) return `${name}.`;
  return level < 4 ? `(${name})` : `[${name}]`;
}
