export const BOOKS = ['REG', 'AIM', 'GLOSSARY'] as const;
export type Book = (typeof BOOKS)[number];

export const BOOK_NAMES: Record<Book, string> = {
  REG: 'Regulations',
  AIM: 'Manual',
  GLOSSARY: 'Glossary',
};

/** The `sourceId` of an edition built from the government's sites. Any other is test content. */
export const OFFICIAL_SOURCE = 'official';
