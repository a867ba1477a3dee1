export const REMINDER_TABLES_SQL = `
CREATE TABLE reminders (
  id TEXT PRIMARY KEY,
  document_id TEXT NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
  kind TEXT NOT NULL,
  target_date TEXT NOT NULL,
  follows_expiry_date INTEGER NOT NULL,
  lead_days_json TEXT NOT NULL,
  is_done INTEGER NOT NULL DEFAULT 0,
  created_at INTEGER NOT NULL
) STRICT;
CREATE INDEX reminders_by_document ON reminders (document_id);
`;
