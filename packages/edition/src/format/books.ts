export const BOOKS = ['REG', 'AIM', 'GLOSSARY'] as const;
export type Book = (typeof BOOKS)[number];

interface BookTraits {
  name: string;
  /** The toc node at the top of the book. */
  rootTocId: string;
  /** How the ids of its sections and toc nodes begin. */
  idStart: RegExp;
  /** It is part of the Code of Federal Regulations, and is cited and structured as that is. */
  isCode: boolean;
  /** Its entries have no numbers: each is a term, and is cited by it. */
  isAlphabetical: boolean;
  /** Its publisher renumbers sections and gives old numbers to new text. */
  reusesNumbers: boolean;
  /** Its publisher replaces text and figures without giving a new date. */
  changesUndated: boolean;
}

/** What differs between the books. Shared code asks this, and names no book. */
export const BOOK_TRAITS: Record<Book, BookTraits> = {
  REG: {
    name: 'Regulations',
    rootTocId: '14CFR',
    idStart: /^\d+CFR(?:-|$)/,
    isCode: true,
    isAlphabetical: false,
    reusesNumbers: false,
    changesUndated: false,
  },
  AIM: {
    name: 'Manual',
    rootTocId: 'AIM',
    idStart: /^AIM(?:-|$)/,
    isCode: false,
    isAlphabetical: false,
    reusesNumbers: true,
    changesUndated: true,
  },
  GLOSSARY: {
    name: 'Glossary',
    rootTocId: 'PCG',
    idStart: /^PCG(?:[-:]|$)/,
    isCode: false,
    isAlphabetical: true,
    reusesNumbers: false,
    changesUndated: true,
  },
};

export function bookOf(id: string): Book {
  const book = BOOKS.find((candidate) => BOOK_TRAITS[candidate].idStart.test(id));
  if (!book) throw new Error(`No book has ids like "${id}".`);
  return book;
}

export const traitsOf = (id: string) => BOOK_TRAITS[bookOf(id)];

/** The `sourceId` of an edition built from the government's sites. Any other is test content. */
export const OFFICIAL_SOURCE = 'official';
