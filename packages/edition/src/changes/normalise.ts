import { foldDashes } from '../format';
import { toPlainText } from '../markup';

/** Characters that carry no wording: white space, invisible marks and the `^` of a superscript. */
export const SILENT = /[\s^\u00ad\u200b-\u200d]+/g;

const ASIDE = /<span class="aside">[^<]*<\/span>/g;

/** Gives typographic variants one form each, and keeps every offset. */
export function foldPunctuation(text: string): string {
  return foldDashes(text)
    .replace(/[\u2018\u2019`]/g, "'")
    .replace(/[\u201c\u201d]/g, '"')
    .replaceAll('\u2044', '/')
    .replaceAll('\u2218', '°');
}

/** Equal for texts that read the same. A gap between digits stays, since 1 1/2 is not 11/2. */
export function normalise(text: string): string {
  return foldPunctuation(text)
    .replace(/(\d)(?:\s+(?=\d)|\s*\^(?=\d+\/))/g, '$1\0')
    .replace(SILENT, '');
}

/** The government's words alone. */
export function wordingOf(html: string): string {
  return toPlainText(html.replace(ASIDE, ''));
}

export function wordsOf(text: string): string[] {
  return text.toLowerCase().match(/[a-z0-9]+/g) ?? [];
}
