import type { LinkTarget, Placement, SpanClass } from '@avregs/edition/markup';

export type RunStyle = 'b' | 'i' | 'sub' | 'sup' | Exclude<SpanClass, 'label'>;

/** A stretch of text in one style. A newline in `text` is a line break. */
export interface TextRun {
  text: string;
  marks?: readonly RunStyle[];
  link?: LinkTarget;
  /** Not in the source's text, such as a list label that its style sheet draws. */
  supplied?: boolean;
}

export interface StoredFigure {
  /** Of the bytes in the edition. */
  hash: string;
  /** Of the publisher's bytes, so that a new encoding of ours is not shown as a change. */
  origin: string;
  width: number;
  height: number;
}

export interface Picture {
  /** Its address on the official site. */
  url: string;
  alt: string;
  /** Left unset when the image could not be had. */
  stored?: StoredFigure;
  /** The publisher gives the same image under another caption, so it is not shown. */
  isShared?: boolean;
}

export const fileNameOf = ({ url }: Pick<Picture, 'url'>) => url.slice(url.lastIndexOf('/') + 1);

export const placeholderOf = (picture: Picture) =>
  `[Figure not available: ${picture.isShared ? 'the source gives one picture for several figures' : fileNameOf(picture)}]`;

export type Run = TextRun | { picture: Picture };

export interface Cell {
  runs: Run[];
  isHeader?: boolean;
  colSpan?: number;
  rowSpan?: number;
  /** Sub-rows are told from their parent row by indent alone. */
  indent?: number;
}

export type Block = Placement &
  (
    | { kind: 'paragraph'; label?: TextRun[]; runs: Run[] }
    | { kind: 'heading'; runs: Run[] }
    | { kind: 'table'; caption: Run[]; head: Cell[][]; body: Cell[][]; foot: Cell[][] }
    | { kind: 'figure'; caption: Run[]; picture: Picture }
  );

export type Paragraph = Extract<Block, { kind: 'paragraph' }>;

export const isText = (run: Run): run is TextRun => 'text' in run;

/** Every list of runs in a block but its label, in reading order. */
export function runListsOf(block: Block): Run[][] {
  if (block.kind === 'figure') return [block.caption];
  if (block.kind !== 'table') return [block.runs];
  const cells = [...block.head, ...block.body, ...block.foot].flat();
  return [block.caption, ...cells.map((cell) => cell.runs)];
}

export function picturesOf(block: Block): Picture[] {
  const inline = runListsOf(block).flatMap((runs) =>
    runs.flatMap((run) => (isText(run) ? [] : [run.picture])),
  );
  return block.kind === 'figure' ? [block.picture, ...inline] : inline;
}
