/** Returns the trigger statement that adds `increment` to the count of the location of `row`. */
function getCountUpdateSql(row: 'old' | 'new', increment: 1 | -1): string {
  return `INSERT INTO document_counts (location, document_count)
  VALUES (iif(${row}.deleted_at IS NULL, coalesce(${row}.folder_id, 'unfiled'), 'trash'), ${increment})
  ON CONFLICT DO UPDATE SET document_count = document_count + excluded.document_count;`;
}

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

-- One index per list, so that reading a page of rows never sorts the table.
CREATE INDEX library_by_updated_at ON documents (updated_at) WHERE deleted_at IS NULL;
CREATE INDEX library_by_title ON documents (title_sort_key) WHERE deleted_at IS NULL;
CREATE INDEX library_by_expiry_date ON documents (expiry_date IS NULL, expiry_date, title_sort_key)
  WHERE deleted_at IS NULL;
CREATE INDEX folder_by_updated_at ON documents (folder_id, updated_at) WHERE deleted_at IS NULL;
CREATE INDEX folder_by_title ON documents (folder_id, title_sort_key) WHERE deleted_at IS NULL;
CREATE INDEX folder_by_expiry_date
  ON documents (folder_id, expiry_date IS NULL, expiry_date, title_sort_key) WHERE deleted_at IS NULL;
CREATE INDEX recent_by_created_at ON documents (created_at) WHERE deleted_at IS NULL;
CREATE INDEX starred_by_title ON documents (is_starred, title_sort_key)
  WHERE is_starred = 1 AND deleted_at IS NULL;
CREATE INDEX trash_by_deleted_at ON documents (deleted_at) WHERE deleted_at IS NOT NULL;

-- Row counts, so that showing a count never scans the table. location is 'trash', 'unfiled' or the id
-- of the folder that directly contains the documents.
CREATE TABLE document_counts (
  location TEXT PRIMARY KEY,
  document_count INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
CREATE TRIGGER count_inserted_document AFTER INSERT ON documents BEGIN
  ${getCountUpdateSql('new', 1)}
END;
CREATE TRIGGER count_moved_document AFTER UPDATE OF folder_id, deleted_at ON documents BEGIN
  ${getCountUpdateSql('old', -1)}
  ${getCountUpdateSql('new', 1)}
END;
CREATE TRIGGER count_deleted_document AFTER DELETE ON documents BEGIN
  ${getCountUpdateSql('old', -1)}
END;
CREATE TRIGGER delete_zero_count AFTER UPDATE ON document_counts WHEN new.document_count = 0 BEGIN
  DELETE FROM document_counts WHERE location = new.location;
END;

-- The key of a form draft contains the id of the document that the form edits.
CREATE TRIGGER delete_document_form_drafts AFTER DELETE ON documents BEGIN
  DELETE FROM form_drafts WHERE instr(key, old.id) > 0;
END;

CREATE TABLE document_tags (
  document_id TEXT NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
  tag TEXT NOT NULL,
  tag_index INTEGER NOT NULL,
  PRIMARY KEY (document_id, tag)
) STRICT, WITHOUT ROWID;
CREATE INDEX document_tags_by_tag ON document_tags (tag);
`;
