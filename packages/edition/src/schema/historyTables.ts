/** Which editions the device has had and what changed between them. A repair keeps all of it. */
export const HISTORY_TABLES = `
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
CREATE UNIQUE INDEX one_active_edition ON edition (book) WHERE status = 'active';`;
