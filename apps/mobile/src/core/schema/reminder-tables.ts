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
CREATE INDEX open_reminders_by_date ON reminders (target_date, document_id) WHERE is_done = 0;

-- A new expiry date is a new deadline, so it also reopens a reminder that was done. A renewal reminder
-- that already has the new date follows it from now on.
CREATE TRIGGER move_following_reminders AFTER UPDATE OF expiry_date ON documents
WHEN new.expiry_date IS NOT NULL AND new.expiry_date IS NOT old.expiry_date BEGIN
  UPDATE reminders SET target_date = new.expiry_date, is_done = 0
  WHERE document_id = new.id AND follows_expiry_date = 1 AND target_date <> new.expiry_date;
  UPDATE reminders SET follows_expiry_date = 1
  WHERE document_id = new.id AND kind = 'renewal' AND target_date = new.expiry_date;
END;

CREATE INDEX expiring_documents_by_date ON documents (expiry_date, id)
WHERE expiry_date IS NOT NULL AND deleted_at IS NULL;

-- A dismissal applies only while the document still has this expiry date.
CREATE TABLE dismissed_expiry_dates (
  document_id TEXT PRIMARY KEY REFERENCES documents (id) ON DELETE CASCADE,
  expiry_date TEXT NOT NULL
) STRICT, WITHOUT ROWID;
CREATE TRIGGER delete_outdated_dismissal AFTER UPDATE OF expiry_date ON documents BEGIN
  DELETE FROM dismissed_expiry_dates WHERE document_id = new.id AND expiry_date IS NOT new.expiry_date;
END;
`;
