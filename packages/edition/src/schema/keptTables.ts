/**
 * Every table that the user fills. Swaps, repairs and the spare copy all go by this list, and a
 * test fails if the schema has a table or a `section_id` that it lacks.
 */
export const USER_TABLES = [
  { name: 'bookmark', namesSections: true },
  { name: 'highlight', namesSections: true },
  { name: 'study_progress', namesSections: true },
  { name: 'reading_place', namesSections: true },
  { name: 'recent_place', namesSections: true },
  { name: 'recent_search', namesSections: false },
] as const;

/** What past updates left, which no edition file can bring back. */
export const HISTORY_TABLES = [
  { name: 'edition_pair' },
  { name: 'change_record' },
  { name: 'absent_section' },
  { name: 'edition_outline' },
] as const;

export type KeptTable = (typeof USER_TABLES | typeof HISTORY_TABLES)[number]['name'];
