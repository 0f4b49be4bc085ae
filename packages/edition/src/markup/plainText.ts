import { unescapeHtml } from './entities';

const CELL_BREAK = /<\/t[dh]><t[dh][^>]*>/g;
const LINE_BREAK = /<br>|<\/(?:tr|caption)>(?!(?:<\/t(?:head|body|foot)>)?<\/table>)/g;
const TAG = /<[^>]*>/g;

/**
 * The text that every offset (search hit, highlight, speech) points into. Blocks, table rows and
 * line breaks end in a newline and cells are separated by a tab. A superscript starts with `^`, so
 * that 1,000 with footnote 1 never reads as 1,0001.
 */
export function toPlainText(html: string): string {
  if (!/[<&]/.test(html)) return html;
  return unescapeHtml(
    html
      .replace(CELL_BREAK, '\t')
      .replace(LINE_BREAK, '\n')
      .replaceAll('<sup>', '^')
      .replace(TAG, ''),
  );
}
