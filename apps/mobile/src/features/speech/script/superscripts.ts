import { toPlainText } from '@avregs/edition/markup';

const ORDINAL_OR_MARK = /^(?:st|nd|rd|th|TM|[®*†°º∘]*)$/;
const MARKERS = /^(?:\d{1,2}|[a-h])(?:[ ,]{1,2}(?:\d{1,2}|[a-h]))*$/;
const SHORT_UNIT = /\b(?:[ckm]?m|ft|in|s|sec)\.?$/;
/** Not X, which in a table is a tick. */
const BASE_OF_A_POWER =
  /(?:\)|(?<![\w,.])(?:10|[A-WYZa-z])|\b(?:[Mm]iles?|feet|inch(?:es)?|meters?)) ?$/;
const NAMED_POWERS: Record<string, string> = { 2: 'squared', 3: 'cubed' };

/** A footnote's own text opens with its marker. */
const FOOTNOTE_TEXT =
  /<(?:p|td|br)(?: [^>]*)?>(?:<i>)?<sup>([^<]{1,3})<\/sup> ?(?:<[^/][^>]*>)?\D/g;

/** The markers that a section explains. */
export const footnotesOf = (bodyHtml: string): Set<string> =>
  new Set(Array.from(bodyHtml.matchAll(FOOTNOTE_TEXT), ([, marker = '']) => marker));

/** A raised 2 is a footnote marker or a power, and only its surroundings tell which. */
export function spokenSuperscript(html: string, before: string, footnotes: Set<string>): string {
  const raised = toPlainText(html).trim();
  if (ORDINAL_OR_MARK.test(raised)) return html;
  const isPower =
    !MARKERS.test(raised) ||
    (raised in NAMED_POWERS && SHORT_UNIT.test(before)) ||
    (/^(?!1$)\d+$/.test(raised) && !footnotes.has(raised) && BASE_OF_A_POWER.test(before));
  if (!isPower) return ` (footnote ${raised.split(/[ ,]+/).join(' and ')}) `;
  return ` ${/^[23]$/.test(raised) ? NAMED_POWERS[raised] : `to the power of ${html}`} `;
}
