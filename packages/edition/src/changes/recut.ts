import type { ComparedText } from './compareText';
import { foldPunctuation, wordingOf, wordsOf } from './normalise';

/**
 * A glossary entry is printed as "TERM- Definition", and we choose the dash at which to cut it. Gives
 * the entry cut at a later dash, if that makes `term` its term.
 */
export function recut({ heading, html }: ComparedText, term: string): ComparedText | undefined {
  if (term.length <= heading.length) return undefined;
  const wanted = wordsOf(term).join();
  const [opening = ''] = foldPunctuation(html).split('\n', 1);
  for (const { 0: dash, index } of opening.matchAll(/- ?(?![^<]*>)/g)) {
    if (wordsOf(`${heading} ${wordingOf(html.slice(0, index))}`).join() !== wanted) continue;
    const openingTag = html.slice(0, html.indexOf('>') + 1);
    return { heading: term, html: openingTag + html.slice(index + dash.length) };
  }
  return undefined;
}
