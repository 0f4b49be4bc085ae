import { isTag, isText as isTextNode, type AnyNode, type Element } from 'domhandler';

import { isText, type Run } from '../../markup/blocks';
import type { Dialect, Style } from './dialect';
import { collapseSpace, isNamed } from './dom';
import { joinFractions, withDegreeSigns } from './raisedText';
import { hasMark, tidyRuns } from './runs';

const LINE_BREAK: Run = { text: '\n' };
const SPACE: Run = { text: ' ' };

function pictureRuns({ attribs: { src = '', alt = '' } }: Element, dialect: Dialect): Run[] {
  if (!src.trim() || !URL.canParse(src, dialect.url)) {
    dialect.report('an image has no usable address');
    return [{ text: '[Figure not available]', marks: ['aside'], supplied: true }];
  }
  const url = new URL(src, dialect.url).href;
  // Scanned pages carry their file name as alt text.
  const isFileName = url.includes(`/${alt}.`);
  return [{ picture: { url, alt: isFileName ? '' : collapseSpace(alt).trim() } }];
}

function within(outer: Style, inner: Style): Style {
  const marks = [...new Set([...(outer.marks ?? []), ...(inner.marks ?? [])])].sort();
  const link = inner.link ?? outer.link;
  return { ...(marks.length > 0 && { marks }), ...(link && { link }) };
}

function collect(node: AnyNode, style: Style, dialect: Dialect): Run[] {
  if (isTextNode(node)) {
    const text = collapseSpace(node.data);
    // An accent belongs to the character before it, even across a line end.
    return [{ ...style, text: isNamed(node.next, 'ac') ? text.trimEnd() : text }];
  }
  if (!isTag(node)) return [];
  if (node.name === 'br') return [LINE_BREAK];
  if (node.name === 'img') return pictureRuns(node, dialect);

  const isBlock = dialect.isBlock(node);
  const ownStyle = dialect.styleOf(node);
  if (!isBlock && !ownStyle) dialect.report(`unknown tag <${node.name}>; its text is kept`);
  const inner = within(style, ownStyle ?? {});
  const runs = node.children.flatMap((child) => collect(child, inner, dialect));
  const supplied = dialect.suppliedBy(node);
  if (supplied) runs.unshift({ ...inner, text: supplied, supplied: true });
  if (!isBlock) return runs;
  return isNamed(node, 'td', 'th') ? [SPACE, ...runs, SPACE] : [LINE_BREAK, ...runs, LINE_BREAK];
}

function needsSpace(before: Run, after: Run): boolean {
  if (!isText(before) || !isText(after)) return false;
  const joint = before.text.slice(-1) + after.text.charAt(0);
  if (hasMark(before, 'fraction') || hasMark(after, 'fraction')) return /^\d\d$/.test(joint);
  if (before.link && !after.link && /^\d\p{L}{2}/u.test(joint + after.text.charAt(1))) return true;
  return hasMark(before, 'b') && !hasMark(after, 'b') && /^[.:]\p{L}$/u.test(joint);
}

/** Keeps 7 and 1/2 from reading as 71/2, and a run-in heading or linked number from joining a word. */
function restoreSpaces(runs: Run[]): Run[] {
  return runs.flatMap((run, index) => {
    const before = runs[index - 1];
    return before && needsSpace(before, run) ? [SPACE, run] : run;
  });
}

/** All the text under `nodes` as one flow, in which a block element becomes a line. */
export function readRuns(nodes: AnyNode[], dialect: Dialect, style: Style = {}): Run[] {
  const runs = tidyRuns(nodes.flatMap((node) => collect(node, style, dialect)));
  return runs.length > 1 ? restoreSpaces(withDegreeSigns(joinFractions(runs))) : runs;
}
