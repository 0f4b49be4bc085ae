import { fold } from './foldedText';

/** Only a side longer than this is known to fit no other place of the quote. */
export const WEAK_CONTEXT = 32;
export const LONGEST_CONTEXT = 1024;

/** What finds a highlight again in a later edition. */
export interface Anchor {
  quote: string;
  textBefore: string;
  textAfter: string;
}

/** Each side takes as much context as it needs to tell this place from the quote's other places. */
export function anchorAt(plainText: string, start: number, end: number): Anchor {
  return anchorIn({ text: plainText, folded: fold(plainText) }, start, end);
}

// SQLite can't store half of a surrogate pair.
const wholeCharacters = (text: string) => text.replace(/^[\udc00-\udfff]|[\ud800-\udbff]$/g, '');

export function anchorIn(
  { text, folded }: { text: string; folded: string },
  start: number,
  end: number,
): Anchor {
  const quote = text.slice(start, end);
  const grow = (side: (length: number) => string, withQuote: (context: string) => string) => {
    for (let length = 2 * WEAK_CONTEXT; length <= LONGEST_CONTEXT; length *= 2) {
      const passage = fold(withQuote(side(length)));
      const isUnique = !folded.includes(passage, folded.indexOf(passage) + 1);
      if (isUnique) return wholeCharacters(side(length));
    }
    return wholeCharacters(side(WEAK_CONTEXT));
  };
  return {
    quote,
    textBefore: grow(
      (length) => text.slice(Math.max(0, start - length), start),
      (context) => context + quote,
    ),
    textAfter: grow(
      (length) => text.slice(end, end + length),
      (context) => quote + context,
    ),
  };
}
