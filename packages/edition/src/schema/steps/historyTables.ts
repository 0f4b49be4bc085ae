/**
 * Which editions the device has had and what changed between them. Records carry their own text,
 * so they outlive both editions.
 */
export const CREATE_HISTORY_TABLES = `
CREATE TABLE edition (
  id TEXT PRIMARY KEY,
  book TEXT NOT NULL,
  effective_date TEXT NOT NULL,
  revision INTEGER NOT NULL,
  current_through TEXT NOT NULL,
  source_id TEXT NOT NULL,
  fetched_at INTEGER NOT NULL,
  status TEXT NOT NULL,
  generation INTEGER NOT NULL
);
CREATE UNIQUE INDEX one_active_edition ON edition (book) WHERE status = 'active';

-- applied_at is NULL until the swap.
CREATE TABLE edition_pair (
  id INTEGER PRIMARY KEY,
  book TEXT NOT NULL,
  from_id TEXT NOT NULL,
  to_id TEXT NOT NULL,
  from_date TEXT NOT NULL,
  to_date TEXT NOT NULL,
  applied_at INTEGER
);

-- section_id is the id at the time; current_id follows the section through later swaps.
CREATE TABLE change_record (
  id INTEGER PRIMARY KEY,
  pair_id INTEGER NOT NULL,
  kind TEXT NOT NULL,
  extent TEXT NOT NULL,
  section_id TEXT NOT NULL,
  current_id TEXT NOT NULL,
  moved_from TEXT,
  citation TEXT NOT NULL,
  heading TEXT NOT NULL,
  old_citation TEXT,
  old_heading TEXT,
  division TEXT NOT NULL,
  order_key INTEGER NOT NULL,
  old_html TEXT,
  new_html TEXT
);
CREATE INDEX change_by_pair ON change_record (pair_id, order_key);
CREATE INDEX change_by_section ON change_record (current_id);

-- What a user row names once its section has left the active edition. change_id is the record of
-- its removal, or NULL if the section was not found again after a repair or a change of source.
CREATE TABLE absent_section (
  id TEXT PRIMARY KEY,
  book TEXT NOT NULL,
  section_id TEXT NOT NULL,
  edition_id TEXT NOT NULL,
  citation TEXT NOT NULL,
  heading TEXT NOT NULL,
  change_id INTEGER
);

-- Says what the ids in user rows meant, even when the content tables are lost.
CREATE TABLE edition_outline (
  edition_id TEXT PRIMARY KEY,
  book TEXT NOT NULL,
  is_latest INTEGER NOT NULL,
  sections TEXT NOT NULL
);`;
