/** What the user made. Rows name sections by id and never by edition. Times are epoch ms. */
export const CREATE_USER_TABLES = `
CREATE TABLE bookmark (
  id TEXT PRIMARY KEY,
  section_id TEXT NOT NULL UNIQUE,
  created_at INTEGER NOT NULL
);

CREATE TABLE highlight (
  id TEXT PRIMARY KEY,
  section_id TEXT NOT NULL,
  start_offset INTEGER NOT NULL,
  end_offset INTEGER NOT NULL,
  quote TEXT NOT NULL,
  text_before TEXT NOT NULL,
  text_after TEXT NOT NULL,
  color TEXT NOT NULL,
  note TEXT NOT NULL,
  created_at INTEGER NOT NULL,
  orphaned INTEGER NOT NULL DEFAULT 0
);
CREATE INDEX highlight_by_section ON highlight (section_id);

CREATE TABLE study_progress (
  track_id TEXT NOT NULL,
  section_id TEXT NOT NULL,
  studied_at INTEGER NOT NULL,
  PRIMARY KEY (track_id, section_id)
);

CREATE TABLE reading_place (
  section_id TEXT PRIMARY KEY,
  text_offset INTEGER NOT NULL,
  read_at INTEGER NOT NULL
);

CREATE TABLE recent_search (
  query TEXT PRIMARY KEY,
  searched_at INTEGER NOT NULL
);`;
