import { keyOf, type DefinedTerm, type Dictionary } from './dictionary';
import { expansionsIn, namesAgree } from './expansions';
import { UNLINKED_ABBREVIATIONS } from './stopLists';

/** What some texts say that each abbreviation stands for, once for each time that they say it. */
export type Meanings = Map<string, string[]>;

/** The share of a book's expansions that makes a sense the one that goes without saying. */
const USUAL_SHARE = 0.75;
/** Fewer letters stand for too many things to be taken on trust. */
const UNMISTAKABLE_LENGTH = 4;

export function meaningsIn(texts: string[]): Meanings {
  const meanings: Meanings = new Map();
  for (const { abbreviation, meaning } of texts.flatMap(expansionsIn)) {
    meanings.set(abbreviation, [...(meanings.get(abbreviation) ?? []), meaning]);
  }
  return meanings;
}

const agreedOn = (senses: DefinedTerm[], meanings: string[]) =>
  senses.find(
    ({ name }) =>
      meanings.filter((meaning) => namesAgree(name, meaning)).length >=
      USUAL_SHARE * meanings.length,
  );

/**
 * What an abbreviation stands for in one section. The section's own expansion decides, then a full
 * name that the section uses, then what its book nearly always expands it to.
 */
export function senseFinder(dictionary: Dictionary, inBook: Meanings, sectionText: string) {
  const inSection = meaningsIn([sectionText]);
  const words = keyOf(sectionText);
  // By itself in a table, MIA is as likely to be Miami as a minimum IFR altitude.
  const codes = new Set(sectionText.match(/(?<=^|\t)[A-Z]{2,3}(?=\t)|(?<=\t)[A-Z]{2,3}$/gm));
  return (written: string): DefinedTerm | undefined => {
    if (UNLINKED_ABBREVIATIONS.has(written)) return undefined;
    const [own, usual] = [inSection.get(written), inBook.get(written)];
    const senses =
      dictionary.abbreviations.get(written) ??
      (own ?? (written.length > 2 ? usual : []) ?? []).flatMap(
        (meaning) => dictionary.phrases.get(keyOf(meaning)) ?? [],
      );
    const [first] = senses;
    // VOR and UNICOM are names in their own right.
    if (!first || first.name === keyOf(written)) return first;
    if (own) return agreedOn(senses, own);
    const used = senses.filter(({ name }) => words.includes(name));
    if (new Set(used).size === 1) return used[0];
    if (codes.has(written)) return undefined;
    if (usual) return agreedOn(senses, usual);
    return senses.length === 1 && written.length >= UNMISTAKABLE_LENGTH ? first : undefined;
  };
}
