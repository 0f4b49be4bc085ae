import { isTag, type AnyNode, type Element } from 'domhandler';
import { textContent } from 'domutils';

import { SourceError } from '../source';

/** Far beyond any real page, and far within the stack of a recursive reader. */
export const MAX_NESTING = 200;

/** Soft hyphens, zero-width marks and control characters: they print nothing but split words. */
// eslint-disable-next-line no-control-regex
export const INVISIBLE = /[\u00ad\u200b\u2060\ufeff\u0000-\u0008]/g;

export const collapseSpace = (text: string) => text.replace(INVISIBLE, '').replace(/\s+/g, ' ');

export const lineOf = (nodes: AnyNode | AnyNode[]) => collapseSpace(textContent(nodes)).trim();

export const classesOf = (element: Element) => element.attribs.class?.split(/\s+/) ?? [];

export const hasClass = (node: AnyNode, name: string) =>
  isTag(node) && classesOf(node).includes(name);

export const isNamed = (node: AnyNode | null | undefined, ...names: string[]) =>
  !!node && isTag(node) && names.includes(node.name);

export function decodeText(url: string, bytes: Uint8Array, encoding = 'utf-8'): string {
  let text: string;
  try {
    text = new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch {
    throw new SourceError(url, `the file is cut off or is not ${encoding.toUpperCase()} text`);
  }
  if (text.trim() === '') throw new SourceError(url, 'the file is empty');
  return text;
}
