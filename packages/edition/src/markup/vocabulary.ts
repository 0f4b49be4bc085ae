/** A frame drawn around consecutive blocks. */
export type Box =
  'note' | 'example' | 'phraseology' | 'reference' | 'caution' | 'extract' | 'footnote';

/** Publisher's apparatus around the rule. A block without one is the rule itself. */
export type Apparatus = 'source' | 'editorial' | 'pending';

/** Where a block stands in its section. In `bodyHtml` each field is a `data-` attribute. */
export interface Placement {
  /** Indent level; 0 is the top. */
  depth: number;
  /**
   * Set on the block that opens a paragraph: `(c)(1)(ii)`, `(a)(Term)`, or `c3(a)` in the AIM. The
   * AIM's numbered figures and tables have one too: `FIG-4-3-2`.
   */
  path?: string;
  /** The block is no part of the paragraph before it at its depth, only of that one's parent. */
  closesList?: boolean;
  box?: Box;
  /** True on a box's first block, which tells two neighbouring boxes of one kind apart. */
  opensBox?: boolean;
  apparatus?: Apparatus;
}

/** Inline styles that have no tag of their own; each is a `<span class>`. */
export type SpanClass =
  /** A paragraph's own label, always the first thing in its block and followed by a space. */
  | 'label'
  | 'fraction'
  | 'caps'
  /** A table's heading that the FAA's page lacks, as another edition prints it. */
  | 'restored'
  /** A caption's number that we counted, in place of the false one on the FAA's page. */
  | 'counted'
  /** Words that are ours and not the government's, such as a missing figure's placeholder. */
  | 'aside';

/** A table cell that stands for the one above it. */
export const DITTO = /^\.*do\.?$/i;
