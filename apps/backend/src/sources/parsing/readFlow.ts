import { isTag, type AnyNode, type Element } from 'domhandler';

import { isText, type Block, type Run } from '../../markup/blocks';
import type { Dialect } from './dialect';
import { readRuns } from './readRuns';

/** A paragraph, or figures if there is nothing but pictures. */
export function blocksOfRuns(runs: Run[]): Block[] {
  if (runs.some((run) => isText(run) && run.text.trim())) {
    return [{ kind: 'paragraph', depth: 0, runs }];
  }
  return runs.flatMap((run) =>
    isText(run) ? [] : { kind: 'figure', depth: 0, caption: [], picture: run.picture },
  );
}

function holdsBlock(element: Element, dialect: Dialect): boolean {
  return element.children.some(
    (child) => isTag(child) && (dialect.isBlock(child) || holdsBlock(child, dialect)),
  );
}

/**
 * Reads mixed content once, in order. Each stretch of inline nodes becomes a paragraph, and each
 * element that is or holds a block goes to `readBlock`.
 */
export function readFlow(
  nodes: AnyNode[],
  dialect: Dialect,
  readBlock: (element: Element) => Block[],
): Block[] {
  const pieces: (Element | AnyNode[])[] = [];
  for (const node of nodes) {
    const last = pieces.at(-1);
    if (isTag(node) && (dialect.isBlock(node) || holdsBlock(node, dialect))) pieces.push(node);
    else if (Array.isArray(last)) last.push(node);
    else pieces.push([node]);
  }
  return pieces.flatMap((piece) => {
    if (Array.isArray(piece)) return blocksOfRuns(readRuns(piece, dialect));
    if (!dialect.isBlock(piece) && !dialect.styleOf(piece)) {
      dialect.report(`unknown tag <${piece.name}>; its text is kept`);
    }
    return readBlock(piece);
  });
}
