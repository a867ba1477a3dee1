export const OCR_TABLES_SQL = `
CREATE INDEX pages_pending_ocr ON pages (ocr_status) WHERE ocr_status = 'pending';

-- The recognized text in reading order, derived from the page's OCR blob.
CREATE TABLE page_texts (
  page_id TEXT PRIMARY KEY REFERENCES pages (id) ON DELETE CASCADE,
  text TEXT NOT NULL
) STRICT;

-- The fields for which Document view no longer offers a suggestion.
CREATE TABLE dismissed_suggestions (
  document_id TEXT NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
  field TEXT NOT NULL,
  PRIMARY KEY (document_id, field)
) STRICT, WITHOUT ROWID;
`;
