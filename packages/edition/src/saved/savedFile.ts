import * as z from 'zod/mini';

import { BOOK_TRAITS, BOOKS, TRACK_IDS } from '../format';
import { HIGHLIGHT_COLORS, LONGEST_NOTE } from './highlightStyle';

export const FILE_HEAD = { format: 'avregs-saved', version: 1 } as const;

const LARGEST_FILE_MB = 50;
const MOST_IN_A_LIST = 20_000;

const listOf = <Item extends z.ZodMiniType>(item: Item) =>
  z.array(item).check(z.maxLength(MOST_IN_A_LIST));
const count = z.int().check(z.gte(0));
/** No `Date` is later. */
const time = count.check(z.lte(8.64e15));

const highlightSchema = z.object({
  id: z.string(),
  start: count,
  quote: z.string().check(z.minLength(1)),
  textBefore: z.string(),
  textAfter: z.string(),
  color: z.enum(HIGHLIGHT_COLORS),
  note: z.string().check(z.maxLength(LONGEST_NOTE)),
  createdAt: time,
  state: z.enum(['intact', 'reworded', 'orphaned']),
});

const name = { id: z.string(), citation: z.string(), heading: z.string() };

const sectionSchema = z.object({
  ...name,
  /** Empty for a section that the exporting device no longer had. */
  text: z.string(),
  bookmarkedAt: z.nullable(time),
  studiedAt: z.partialRecord(z.enum(TRACK_IDS), time),
  highlights: listOf(highlightSchema),
});

const editionSchema = z
  .object({
    id: z.string(),
    book: z.enum(BOOKS),
    sections: listOf(sectionSchema),
    inventory: listOf(z.object({ ...name, group: z.string(), hash: z.string() })),
  })
  .check(
    z.refine(({ book, sections }) =>
      sections.every(({ id }) => BOOK_TRAITS[book].idStart.test(id)),
    ),
  );

const headSchema = z.object({ format: z.literal(FILE_HEAD.format), version: z.int() });
const fileSchema = z.extend(headSchema, { editions: listOf(editionSchema) });

export type SavedFile = z.infer<typeof fileSchema>;
export type SavedEdition = z.infer<typeof editionSchema>;
export type SavedSection = z.infer<typeof sectionSchema>;
export type SavedHighlight = z.infer<typeof highlightSchema>;

export function assertFileFits(bytes: number): void {
  if (bytes > LARGEST_FILE_MB * 1e6) {
    throw new Error(`The file is larger than the ${LARGEST_FILE_MB} MB that an export may have.`);
  }
}

function parseJson(text: string): unknown {
  if (text === '') throw new Error('The file is empty.');
  try {
    return JSON.parse(text);
  } catch (cause) {
    const beginsAsOurs =
      text.slice(0, 200).includes(FILE_HEAD.format) || JSON.stringify(FILE_HEAD).startsWith(text);
    if (beginsAsOurs)
      throw new Error('The file is cut off or damaged. Export it again.', { cause });
  }
}

/** Throws an error that tells the user what is wrong with the file. */
export function readSavedFile(text: string): SavedFile {
  const json = parseJson(text.trim());
  const head = headSchema.safeParse(json);
  if (!head.success) throw new Error('The file is not an export of this app.');
  if (head.data.version > FILE_HEAD.version) {
    throw new Error('The file comes from a newer version of the app. Update the app first.');
  }
  const { data, error } = fileSchema.safeParse(json);
  if (!data) throw new Error(`The file is damaged at ${error.issues[0]?.path.join('.')}.`);
  return data;
}
