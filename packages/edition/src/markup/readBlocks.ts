import { unescapeHtml } from './entities';
import { toPlainText } from './plainText';
import type { Apparatus, Box, Placement } from './vocabulary';

export type BlockTag = 'p' | 'h3' | 'table' | 'figure';

export interface BodyBlock extends Placement {
  tag: BlockTag;
  /** The whole element. */
  html: string;
  /** Equal to `plainText.slice(start, start + text.length)`. */
  text: string;
  start: number;
}

/** The attributes of the first tag in `html`. */
export function readAttributes(html: string): Record<string, string | undefined> {
  const attributes: Record<string, string> = {};
  const openingTag = html.slice(0, html.indexOf('>'));
  for (const [, name = '', value = ''] of openingTag.matchAll(/ ([a-z-]+)="([^"]*)"/g)) {
    attributes[name] = unescapeHtml(value);
  }
  return attributes;
}

/** Splits `bodyHtml`, which holds one block a line. */
export function readBlocks(bodyHtml: string): BodyBlock[] {
  if (bodyHtml === '') return [];
  let start = 0;
  return bodyHtml.split('\n').map((html) => {
    const attributes = readAttributes(html);
    const block: BodyBlock = {
      tag: html.slice(1, html.search(/[ >]/)) as BlockTag,
      html,
      text: toPlainText(html),
      start,
      depth: Number(attributes['data-depth'] ?? 0),
      path: attributes['data-path'],
      closesList: attributes['data-closes-list'] !== undefined,
      box: attributes['data-box'] as Box | undefined,
      opensBox: attributes['data-opens-box'] !== undefined,
      apparatus: attributes['data-apparatus'] as Apparatus | undefined,
    };
    start += block.text.length + 1;
    return block;
  });
}
