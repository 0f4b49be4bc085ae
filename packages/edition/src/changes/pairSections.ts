import { BOOK_TRAITS, type Book } from '../format';
import { bestPairs, likeness } from './likeness';
import { wordsOf } from './normalise';

/** Enough of a section to tell it from every other. */
const SAMPLE_WORDS = 1500;
/** A phrase or title that more sections than this share suggests none of them. */
const COMMON = 8;

export interface Likeness {
  id: string;
  title: string;
  titleWords: ReadonlySet<string>;
  /** Its runs of three words. */
  phrases: ReadonlySet<string>;
}

export function describeSection(id: string, heading: string, wording: string): Likeness {
  const words = wordsOf(wording).slice(0, SAMPLE_WORDS);
  const starts = words.slice(0, Math.max(1, words.length - 2));
  return {
    id,
    title: wordsOf(heading).join(' '),
    titleWords: new Set(wordsOf(heading)),
    phrases: new Set(starts.map((_, index) => words.slice(index, index + 3).join(' '))),
  };
}

interface Evidence {
  sameId: boolean;
  sameTitle: boolean;
  /** The title is the same, and no other changed section on either side has it. */
  ownTitle: boolean;
  title: number;
  text: number;
}

/** Whether two sections can be one. The best-supported pairs are then taken first. */
function canPair(book: Book, { sameId, sameTitle, ownTitle, title, text }: Evidence, id: string) {
  const { isCode, reusesNumbers } = BOOK_TRAITS[book];
  if (sameId && !reusesNumbers) return true;
  // Many rules are nearly alike, so a redesignation takes strong evidence. An SFAR under a new
  // number is a new regulation, however alike.
  if (isCode) return sameTitle && text >= 0.8 && !id.includes('-SFAR');
  // The FAA renumbers and renames freely, and gives a freed number to something else.
  return (
    text >= 0.5 ||
    (text >= 0.15 && (sameId || title >= 0.5)) ||
    (sameId && (sameTitle || title >= 0.6)) ||
    (ownTitle && text >= 0.05)
  );
}

const cluesOf = (section: Likeness) => [`#${section.id}`, `=${section.title}`, ...section.phrases];

function indexByClue(sections: Likeness[]): Map<string, Likeness[]> {
  const index = new Map<string, Likeness[]>();
  for (const section of sections) {
    for (const clue of cluesOf(section)) {
      const holders = index.get(clue);
      if (holders) holders.push(section);
      else index.set(clue, [section]);
    }
  }
  return index;
}

/** The sections that share a number or title with `section`, and those that share most phrases. */
function suspects(section: Likeness, index: Map<string, Likeness[]>): Likeness[] {
  const votes = new Map<Likeness, number>();
  for (const clue of cluesOf(section)) {
    const holders = index.get(clue) ?? [];
    if (holders.length > COMMON) continue;
    const weight = section.phrases.has(clue) ? 1 : SAMPLE_WORDS;
    for (const holder of holders) votes.set(holder, (votes.get(holder) ?? 0) + weight);
  }
  const ranked = [...votes].sort(([, a], [, b]) => b - a);
  return ranked.slice(0, 2 * COMMON).map(([suspect]) => suspect);
}

/** Finds which of the changed sections became which. Maps old ids to new ones, one to one. */
export function pairSections(book: Book, before: Likeness[], after: Likeness[]) {
  const index = indexByClue(after);
  const oldTitles = new Map<string, number>();
  for (const { title } of before) oldTitles.set(title, (oldTitles.get(title) ?? 0) + 1);

  const options = before.flatMap((old) =>
    suspects(old, index).flatMap((now) => {
      const sameTitle = old.title === now.title;
      const evidence = {
        sameId: old.id === now.id,
        sameTitle,
        ownTitle:
          sameTitle && oldTitles.get(old.title) === 1 && index.get(`=${old.title}`)?.length === 1,
        title: likeness(old.titleWords, now.titleWords),
        text: likeness(old.phrases, now.phrases),
      };
      const score = 2 * evidence.text + evidence.title + (evidence.sameId ? 0.1 : 0);
      return canPair(book, evidence, old.id) ? { from: old.id, to: now.id, score } : [];
    }),
  );

  return bestPairs(options);
}
