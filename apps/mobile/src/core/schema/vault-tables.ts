export const VAULT_TABLES_SQL = `
CREATE TABLE vault (id TEXT PRIMARY KEY) STRICT;

CREATE TABLE settings (key TEXT PRIMARY KEY, value_json TEXT NOT NULL) STRICT, WITHOUT ROWID;

-- Unsaved form input, kept in the vault so that it survives a lock.
CREATE TABLE form_drafts (key TEXT PRIMARY KEY, value_json TEXT NOT NULL) STRICT, WITHOUT ROWID;
`;
