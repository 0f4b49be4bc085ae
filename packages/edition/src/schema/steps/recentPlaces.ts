export const CREATE_RECENT_PLACES = `
CREATE TABLE recent_place (
  section_id TEXT NOT NULL,
  path TEXT NOT NULL,
  text_offset INTEGER NOT NULL,
  opening_words TEXT NOT NULL,
  body_hash TEXT NOT NULL,
  seen_at INTEGER NOT NULL,
  PRIMARY KEY (section_id, path)
);
`;
