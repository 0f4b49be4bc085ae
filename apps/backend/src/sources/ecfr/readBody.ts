import type { Apparatus, Box } from '@avregs/edition/markup';
import { isTag, type AnyNode, type Element } from 'domhandler';

import type { Block } from '../../markup/blocks';
import type { Dialect } from '../parsing/dialect';
import { isNamed } from '../parsing/dom';
import { asHeadings, boxed, withUniquePaths } from '../parsing/placement';
import { blocksOfRuns, readFlow } from '../parsing/readFlow';
import { readRuns } from '../parsing/readRuns';
import { readTable } from '../parsing/readTable';
import { hasMark, tidyRuns } from '../parsing/runs';
import { FLUSH_TAG, HEADING_TAG } from './dialect';
import { nestAppendix } from './nestAppendix';
import { nestParagraphs } from './nestParagraphs';

const BOXES = new Map<string, Box>([
  ['extract', 'extract'],
  ['boxtxt', 'extract'],
  ['note', 'note'],
  ['example', 'example'],
  ['ftnt', 'footnote'],
]);

const APPARATUS = new Map<string, Apparatus>([
  ['cita', 'source'],
  ['appro', 'source'],
  ['secauth', 'source'],
  ['auth', 'source'],
  ['source', 'source'],
  ['ednote', 'editorial'],
  ['crossref', 'editorial'],
  ['xref', 'pending'],
  ['effdnot', 'pending'],
]);

const ourWords = (text: string): Block[] =>
  blocksOfRuns([{ text, marks: ['aside'], supplied: true }]);

/** `<HED>Note:</HED>` runs in with the paragraph after it, as in print. */
function withRunInTitle(element: Element, blocks: Block[]): Block[] {
  const [title, first, ...rest] = blocks;
  if (!isNamed(element.children.find(isTag), 'hed')) return blocks;
  if (title?.kind !== 'paragraph' || first?.kind !== 'paragraph') return blocks;
  if (first.label || first.box || !hasMark(title.runs[0], 'b')) return blocks;
  return [{ ...title, runs: tidyRuns([...title.runs, { text: ' ' }, ...first.runs]) }, ...rest];
}

interface Body {
  /** For the build's report. */
  name: string;
  heading: string;
  isFreeForm: boolean;
}

/** The blocks of a section or appendix, or the notes of a part. */
export function readBody(nodes: AnyNode[], body: Body, dialect: Dialect): Block[] {
  const flush = new Set<Block>();
  const readAll = (children: AnyNode[]) => readFlow(children, dialect, readBlock);

  function readBlock(element: Element): Block[] {
    const { name, children } = element;
    if (name === 'table') return readTable(element, dialect);
    if (name === 'revtxt') {
      dialect.report(`${body.name}: revised text that is not yet in force is left out`);
      return ourWords('[The revised text is not yet in force and is not shown.]');
    }
    if (name === 'stars' && children.length === 0) return ourWords('* * * * *');
    if (name === 'hed') return blocksOfRuns(readRuns([element], dialect));

    const blocks = readAll(children);
    const apparatus = APPARATUS.get(name);
    if (apparatus) return withRunInTitle(element, blocks).map((block) => ({ ...block, apparatus }));
    const box = BOXES.get(name);
    if (box) {
      const nested = nestParagraphs(blocks, { isFreeForm: true, heading: '', flush });
      return boxed(withRunInTitle(element, nested), box);
    }
    if (HEADING_TAG.test(name)) return asHeadings(blocks);
    if (FLUSH_TAG.test(name)) blocks.forEach((block) => flush.add(block));
    return blocks;
  }

  const nest = body.isFreeForm ? nestAppendix : nestParagraphs;
  return withUniquePaths(nest(readAll(nodes), { ...body, flush }));
}
