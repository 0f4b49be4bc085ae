import type { Element } from 'domhandler';

import type { Reporter } from '../draft';
import { COMMON_STYLES, reportingOnce, type Dialect, type Style } from '../parsing/dialect';
import { hasClass, lineOf } from '../parsing/dom';
import { targetOf } from './linkTargets';
import { labelOf } from './listLabels';

const BLOCK_TAG =
  /^(?:p|div|h[1-6]|ol|ul|li|dl|dt|dd|aside|article|section|blockquote|pre|hr|figure|figcaption|table|caption|colgroup|col|thead|tbody|tfoot|tr|td|th)$/;

const STYLES = new Map<string, Style>([
  ...COMMON_STYLES,
  ...['abbr', 'code', 'dfn', 'font', 'small', 'u'].map((name): [string, Style] => [name, {}]),
  ['cite', { marks: ['i'] }],
]);

/** A box's title and a caption's number. */
const BOLD_CLASSES = ['block-title', 'note-label', 'fig-number', 'tbl-number'];

export function faaDialect(url: string, report: Reporter): Dialect {
  function styleOf(element: Element): Style | undefined {
    if (BOLD_CLASSES.some((name) => hasClass(element, name))) return { marks: ['b'] };
    const href = element.name === 'a' ? element.attribs.href : undefined;
    return href ? { link: targetOf(href, url) } : STYLES.get(element.name);
  }
  function suppliedBy(element: Element): string | undefined {
    if (element.name === 'li') return `${labelOf(element)} `;
    // The style sheet sets these apart from the number or label that they touch.
    const isSetApart = ['fig-title', 'tbl-title', 'note-content'].some((name) =>
      hasClass(element, name),
    );
    return isSetApart && lineOf(element) ? ' ' : undefined;
  }
  const isBlock = ({ name }: Element) => BLOCK_TAG.test(name);
  return { url, report: reportingOnce(url, report), isBlock, styleOf, suppliedBy };
}
