import { BOOK_TRAITS, sectionIds, type Book, type EditionRows } from '@avregs/edition/format';
import { stemsOf, STOP_WORDS, tokenize } from '@avregs/edition/search';

import type { SectionText } from './bookText';

type Pair = [source: string, target: string];

const LISTS_OF_ABBREVIATIONS = [sectionIds.rule('1.2'), sectionIds.manual('App3')];
const LISTED = /^([A-Z][\w/&\u2010-]{1,9})(?: means |\t)([^.,(\n]{4,70})/gm;
const BRACKETED = /^([^(\n]{4,70}) \(([A-Z][A-Z/&\u2010-]{1,9})\)$/;
const POINTED = /^([A-Z/&\u2010-]{2,7})\n\(See ([^(\n]+ [^(\n]+?)\.?\)$/;

/** The abbreviations that the book itself explains, each with its meaning. */
function abbreviationsIn(book: Book, sections: SectionText[]): Pair[] {
  if (!BOOK_TRAITS[book].isAlphabetical) {
    return sections
      .filter(({ id }) => LISTS_OF_ABBREVIATIONS.includes(id))
      .flatMap(({ plain }) => [...plain.matchAll(LISTED)])
      .map(([, short = '', long = '']) => [short, long]);
  }
  return sections.flatMap(({ heading, plain }): Pair[] => {
    const [, long, short] = BRACKETED.exec(heading) ?? [];
    const [, pointer, meaning] = POINTED.exec(`${heading}\n${plain}`) ?? [];
    if (long && short) return [[short, long]];
    return pointer && meaning ? [[pointer, meaning]] : [];
  });
}

export function equivalentRows(
  book: Book,
  sections: SectionText[],
  general: Pair[],
): EditionRows['search_equivalent'] {
  const forms = new Map<string, Set<string>>();
  const add = (source: string, target: string) => {
    const tokens = tokenize(target);
    if (source === '' || STOP_WORDS.has(tokens.join(' ')) || source === stemsOf(tokens)) return;
    forms.set(source, (forms.get(source) ?? new Set<string>()).add(tokens.join(' ')));
  };
  for (const [short, long] of abbreviationsIn(book, sections)) {
    // An abbreviation is not stemmed: ATS is no plural of AT.
    add(tokenize(short).join(' '), long);
    add(stemsOf(tokenize(long)), short);
  }
  for (const [source, target] of general) add(stemsOf(tokenize(source)), target);
  return [...forms].map(([source, targets]) => ({ source, forms: [...targets].join(',') }));
}
