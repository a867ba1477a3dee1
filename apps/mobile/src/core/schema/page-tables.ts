export const PAGE_TABLES_SQL = `
-- A scan in progress. document_id is set if the draft edits the pages of a saved document.
CREATE TABLE drafts (
  id TEXT PRIMARY KEY,
  document_id TEXT UNIQUE REFERENCES documents (id) ON DELETE CASCADE,
  title TEXT NOT NULL,
  created_at INTEGER NOT NULL
) STRICT;

CREATE TABLE pages (
  id TEXT PRIMARY KEY,
  document_id TEXT REFERENCES documents (id) ON DELETE CASCADE,
  draft_id TEXT REFERENCES drafts (id) ON DELETE CASCADE,
  page_index INTEGER NOT NULL,
  width INTEGER NOT NULL,
  height INTEGER NOT NULL,
  filter TEXT NOT NULL,
  corners_json TEXT NOT NULL,
  rotation INTEGER NOT NULL,
  ocr_status TEXT NOT NULL DEFAULT 'pending',
  CHECK ((document_id IS NULL) <> (draft_id IS NULL))
) STRICT;
CREATE INDEX pages_by_document ON pages (document_id, page_index);
CREATE INDEX pages_by_draft ON pages (draft_id, page_index) WHERE draft_id IS NOT NULL;

-- Editor changes to a draft's page that are not rendered yet. A pages row always describes its blobs.
CREATE TABLE pending_page_changes (
  page_id TEXT PRIMARY KEY REFERENCES pages (id) ON DELETE CASCADE,
  edits_json TEXT NOT NULL DEFAULT '{}',
  is_deleted INTEGER NOT NULL DEFAULT 0
) STRICT, WITHOUT ROWID;

CREATE TABLE page_blobs (
  page_id TEXT NOT NULL REFERENCES pages (id) ON DELETE CASCADE,
  kind TEXT NOT NULL,
  hash TEXT NOT NULL,
  byte_count INTEGER NOT NULL,
  PRIMARY KEY (page_id, kind)
) STRICT, WITHOUT ROWID;
CREATE INDEX page_blobs_by_hash ON page_blobs (hash);

-- Blobs that lost a reference in the current transaction. The table is emptied before each commit.
CREATE TABLE dereferenced_blobs (hash TEXT NOT NULL) STRICT;
CREATE TRIGGER dereference_deleted_blob AFTER DELETE ON page_blobs BEGIN
  INSERT INTO dereferenced_blobs VALUES (old.hash);
END;
CREATE TRIGGER dereference_replaced_blob AFTER UPDATE OF hash ON page_blobs BEGIN
  INSERT INTO dereferenced_blobs VALUES (old.hash);
END;
`;
