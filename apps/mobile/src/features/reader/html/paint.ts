import { escapeHtml, toPlainText, unescapeHtml, type HtmlSpan } from '@avregs/edition/markup';

import { withBreakableSlashes, withUnbreakableSpaces } from './lineBreaks';
import { shiftText } from './scripts';

export const PAINTS = [
  'yellow',
  'green',
  'blue',
  'pink',
  'hit',
  'currentHit',
  'selection',
] as const;

export interface Mark {
  start: number;
  end: number;
  paint: (typeof PAINTS)[number];
  highlightId?: string;
}

const SHIFTED = /<(su[bp])>((?:<[bi]>)*)([^<]*)((?:<\/[bi]>)*)<\/\1>/g;

/** Keeps every offset: an emptied `<sup>` still stands for its `^`. */
function withShiftedText(html: string): string {
  return html.replace(SHIFTED, (whole, tag: 'sub' | 'sup', open, text, close) => {
    const shifted = shiftText(text, tag);
    return shifted === undefined ? whole : `<${tag}></${tag}>${open}${shifted}${close}`;
  });
}

function paintText(text: string, start: number, marks: Mark[]): string {
  const end = start + text.length;
  const edges = marks.flatMap((mark) => [mark.start, mark.end]);
  const cuts = [...new Set([...edges.filter((edge) => edge > start && edge < end), end])];
  let from = start;
  return cuts
    .sort((a, b) => a - b)
    .map((to) => {
      const covering = marks.filter((mark) => mark.start <= from && mark.end >= to).reverse();
      const piece = escapeHtml(withBreakableSlashes(text.slice(from - start, to - start)));
      from = to;
      if (!covering[0]) return piece;
      const highlightId = covering.find((mark) => mark.highlightId)?.highlightId;
      const data = highlightId ? ` data-highlight="${escapeHtml(highlightId)}"` : '';
      return `<mark class="${covering[0].paint}"${data}>${piece}</mark>`;
    })
    .join('');
}

function paintWords(text: string, start: number, marks: Mark[]): string {
  return text.replace(/\s*\S+\s*|\s+/g, (word, index: number) => {
    const at = start + index + word.search(/\S|$/);
    return `<word data-at="${at}">${paintText(word, start + index, marks)}</word>`;
  });
}

/**
 * Stored markup as it is drawn. Where marks overlap, the later one shows. While `selecting`, each
 * word is an element of its own, since phones report no offsets for a touch.
 */
export function paintHtml(passage: HtmlSpan, marks: readonly Mark[], selecting: boolean): string {
  const end = passage.start + passage.text.length;
  const touching = marks.filter((mark) => mark.start < end && mark.end > passage.start);
  let offset = passage.start;
  const painted = withUnbreakableSpaces(withShiftedText(passage.html)).replace(
    /<[^>]*>|[^<]+/g,
    (token) => {
      const start = offset;
      if (token.startsWith('<')) {
        offset += toPlainText(token).length;
        return token;
      }
      const text = unescapeHtml(token);
      offset += text.length;
      return (selecting ? paintWords : paintText)(text, start, touching);
    },
  );
  // A superscript with no raised form gets a caret, or it would read as a subscript.
  return painted
    .replace(/<(su[bp])><\/\1>/g, '')
    .replaceAll('<sup>', '<sup>^(')
    .replaceAll('</sup>', ')</sup>');
}
