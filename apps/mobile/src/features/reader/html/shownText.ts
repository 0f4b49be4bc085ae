import { unescapeHtml, type HtmlSpan } from '@avregs/edition/markup';

import { paintHtml } from './paint';

/** A passage as one line without styles, with its superscripts as the reader draws them. */
export function shownText(passage: HtmlSpan): string {
  const html = paintHtml(passage, [], false).replaceAll('<br>', ' ');
  return unescapeHtml(html.replace(/<[^>]*>/g, ''));
}

/** At most `length` characters, cut between words and marked with an ellipsis. */
export function shortened(text: string, length: number): string {
  if (text.length <= length) return text;
  const lastSpace = text.lastIndexOf(' ', length - 1);
  return `${text.slice(0, lastSpace > 0 ? lastSpace : length - 1).replace(/[\s,;:.(—-]+$/, '')}…`;
}
