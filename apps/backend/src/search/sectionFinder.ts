import { traitsOf } from '@avregs/edition/format';
import { stem, STOP_WORDS, tokenize } from '@avregs/edition/search';

export interface SectionRef {
  id: string;
  heading: string;
}

/** The share of words that two headings must have in common to be one heading reworded. */
const REWORDED = 0.6;

const wordsOf = (heading: string) =>
  new Set(
    tokenize(heading)
      .filter((word) => word === 'a' || !STOP_WORDS.has(word))
      .map(stem),
  );

function likeness(a: Set<string>, b: Set<string>): number {
  const shared = [...a].filter((word) => b.has(word)).length;
  // `Class B Airspace` and `Class C Airspace` are alike in words and are different subjects.
  const swapsAName = a.size === b.size && [...a].some((word) => word.length < 3 && !b.has(word));
  return swapsAName ? 0 : (2 * shared) / (a.size + b.size);
}

/** `AIM-5-1` for `AIM-5-1-4`: the FAA renumbers paragraphs within their section. */
const familyOf = (id: string) => id.replace(/-?\d+$/, '');
const numberOf = (id: string) => Number(/\d+$/.exec(id)?.[0] ?? 0);

/**
 * Finds the section that our own data (index terms, study tracks) was written for. A rule keeps its
 * number, so its heading only has to be recognisable. A manual paragraph is followed by its heading.
 */
export function sectionFinder(sections: SectionRef[]): (ref: SectionRef) => string | undefined {
  const live = sections
    .filter(({ heading }) => !/^\W*reserved\W*$/i.test(heading))
    .map(({ id, heading }) => ({ id, words: wordsOf(heading) }));
  const byId = new Map(live.map((section) => [section.id, section]));
  const manual = live.filter(({ id }) => traitsOf(id).reusesNumbers);

  return (ref) => {
    const words = wordsOf(ref.heading);
    if (!traitsOf(ref.id).reusesNumbers) {
      const section = byId.get(ref.id);
      if (!section) return undefined;
      // Amendments often shorten or extend a heading: "Maintenance records: Falsification".
      const shared = [...words].filter((word) => section.words.has(word)).length;
      return 2 * shared >= Math.min(words.size, section.words.size) ? ref.id : undefined;
    }

    const distance = (id: string) => Math.abs(numberOf(id) - numberOf(ref.id));
    const alike = manual
      .map((section) => ({ id: section.id, likeness: likeness(words, section.words) }))
      .filter((section) => section.likeness >= REWORDED)
      .sort((a, b) => b.likeness - a.likeness || distance(a.id) - distance(b.id));
    const near = alike.find(({ id }) => familyOf(id) === familyOf(ref.id));
    if (near && (near.id === ref.id || near.likeness >= 0.85)) return near.id;

    // A whole section may be renumbered too; only a heading that is unique can be followed that far.
    const same = alike.filter((section) => section.likeness === 1);
    return same.length === 1 ? same[0]?.id : undefined;
  };
}
