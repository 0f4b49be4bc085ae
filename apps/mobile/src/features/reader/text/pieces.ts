import { readTable, type BodyBlock, type HtmlSpan } from '@avregs/edition/markup';

import { CELL_SCALE, type TextKind } from '../html/textStyles';
import { BOX_PADDING, DEEPEST_INDENT, type Measure } from './measure';
import { sliceTable, type TableSlice } from '../table/sliceTable';

export type Frame = NonNullable<BodyBlock['box']> | 'pending';

type Content =
  { type: 'text'; passage: HtmlSpan; kind: TextKind } | { type: 'table'; slice: TableSlice };

/** One row of the reader's list: a paragraph, a figure, a caption or some rows of a table. */
export type Piece = Content & {
  start: number;
  end: number;
  /** Indent outside and inside the frame. */
  depth: number;
  innerDepth: number;
  frame?: { kind: Frame; opens: boolean; closes: boolean };
};

const frameOf = (block?: BodyBlock) => (block?.apparatus === 'pending' ? 'pending' : block?.box);

function textKindOf(block: BodyBlock): TextKind {
  if (block.tag === 'h3') return 'strong';
  if (block.tag === 'figure') return 'cell';
  if (block.apparatus === 'source' || block.apparatus === 'editorial') return 'quiet';
  return frameOf(block) && block.box !== 'extract' ? 'boxed' : 'body';
}

function innerPassage({ html, text, start }: BodyBlock): HtmlSpan {
  const inner = html.slice(html.indexOf('>') + 1, html.lastIndexOf('<'));
  return { html: inner.replace(/(<\/?)figcaption>/g, '$1b>'), text, start };
}

const textPart = (passage: HtmlSpan, kind: TextKind) =>
  ({
    type: 'text',
    passage,
    kind,
    start: passage.start,
    end: passage.start + passage.text.length,
  }) as const;

function partsOf(block: BodyBlock, { width, em, onlyCards }: Measure, indent: number) {
  if (block.tag !== 'table') return [textPart(innerPassage(block), textKindOf(block))];
  const grid = readTable(block);
  const available = frameOf(block) ? width - 2 * BOX_PADDING - 3 : width;
  const room = { width: available, indent, em: em * CELL_SCALE, onlyCards };
  const slices = sliceTable(grid, room).map((slice) => ({
    type: 'table' as const,
    slice,
    start: slice.start,
    end: slice.end,
  }));
  return grid.caption ? [textPart(grid.caption, 'headerCell'), ...slices] : slices;
}

const opensFrame = (block?: BodyBlock, before?: BodyBlock) =>
  !!block?.opensBox || frameOf(block) !== frameOf(before);

export function toPieces(blocks: BodyBlock[], measure: Measure): Piece[] {
  let frameDepth = 0;

  return blocks.flatMap((block, index) => {
    const kind = frameOf(block);
    const opens = opensFrame(block, blocks[index - 1]);
    const closes = opensFrame(blocks[index + 1], block);
    // Tables and figures need the whole width more than they need their indent.
    const isWide = block.tag === 'table' || block.tag === 'figure';
    const ownDepth = isWide ? 0 : Math.min(block.depth, DEEPEST_INDENT);
    if (opens || !kind) frameDepth = ownDepth;
    const indent = frameDepth * measure.step;
    const room = { ...measure, width: measure.width - indent };

    return partsOf(block, room, indent).map((part, place, parts) => ({
      ...part,
      depth: frameDepth,
      innerDepth: Math.max(0, ownDepth - frameDepth),
      frame: kind && {
        kind,
        opens: opens && place === 0,
        closes: closes && place === parts.length - 1,
      },
    }));
  });
}
