import type { Element } from 'domhandler';

import type { TextRun } from '../../markup/blocks';
import type { Reporter } from '../draft';

export type Style = Pick<TextRun, 'marks' | 'link'>;

/** What the shared readers need to know of one publisher's markup, in one file. */
export interface Dialect {
  url: string;
  report: Reporter;
  /** True of an element that stands on lines of its own. */
  isBlock(element: Element): boolean;
  /** The style of an inline element; undefined if the publisher is not known to use it. */
  styleOf(element: Element): Style | undefined;
  /** Text that the element stands for without holding it: an accent, a list label. */
  suppliedBy(element: Element): string | undefined;
}

/** Tags that eCFR and the FAA both use, in the same sense. */
export const COMMON_STYLES = new Map<string, Style>([
  ['b', { marks: ['b'] }],
  ['strong', { marks: ['b'] }],
  ['i', { marks: ['i'] }],
  ['em', { marks: ['i'] }],
  ['sub', { marks: ['sub'] }],
  ['sup', { marks: ['sup'] }],
  ['span', {}],
  ['a', {}],
]);

/** An oddity that recurs through a file is worth one line. */
export function reportingOnce(url: string, report: Reporter): Reporter {
  const seen = new Set<string>();
  return (line) => {
    if (!seen.has(line)) report(`${url}: ${line}`);
    seen.add(line);
  };
}
