// Instants are epoch milliseconds, and calendar dates are yyyy-mm-dd strings.
export const DOCUMENT_TABLES_SQL = `
CREATE TABLE folders (
  id TEXT PRIMARY KEY,
  parent_id TEXT REFERENCES folders (id) ON DELETE CASCADE,
  name TEXT NOT NULL,
  name_key TEXT NOT NULL,
  created_at INTEGER NOT NULL
) STRICT;
CREATE UNIQUE INDEX folders_by_name ON folders (coalesce(parent_id, ''), name_key);
CREATE INDEX folders_by_parent ON folders (parent_id);

CREATE TABLE documents (
  row_id INTEGER PRIMARY KEY AUTOINCREMENT,
  id TEXT NOT NULL UNIQUE,
  title TEXT NOT NULL,
  title_sort_key TEXT NOT NULL,
  folder_id TEXT REFERENCES folders (id) ON DELETE SET NULL,
  doc_type TEXT NOT NULL,
  doc_number TEXT,
  issue_date TEXT,
  expiry_date TEXT,
  is_starred INTEGER NOT NULL DEFAULT 0,
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL,
  deleted_at INTEGER,
  notes TEXT NOT NULL
) STRICT;
CREATE INDEX documents_by_folder ON documents (folder_id);

CREATE TABLE document_tags (
  document_id TEXT NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
  tag TEXT NOT NULL,
  tag_index INTEGER NOT NULL,
  PRIMARY KEY (document_id, tag)
) STRICT, WITHOUT ROWID;
CREATE INDEX document_tags_by_tag ON document_tags (tag);
`;
