/** A page's rowid in `page_search` is `documents.row_id * PAGE_ROWID_STRIDE + page_index`. */
export const PAGE_ROWID_STRIDE = 64;

function getStaleDetailsSql(documentCondition: string): string {
  return `INSERT INTO stale_details SELECT row_id FROM documents WHERE ${documentCondition};`;
}

function getStalePagesSql(pageCondition: string): string {
  return `INSERT INTO stale_pages SELECT row_id * ${PAGE_ROWID_STRIDE} + page_index
    FROM pages JOIN documents ON documents.id = document_id WHERE ${pageCondition};`;
}

const STALE_OLD_PAGE_SQL = `INSERT INTO stale_pages SELECT row_id * ${PAGE_ROWID_STRIDE} + old.page_index
  FROM documents WHERE id = old.document_id;`;

// Details and page text have separate indexes, so that a move or a folder rename reindexes no page.
// Both hold text that tokenizer.ts has already normalized. Triggers record the rowids that a statement
// outdates, and updateSearchIndex rewrites those entries before the transaction commits.
export const SEARCH_TABLES_SQL = `
CREATE VIRTUAL TABLE details_search USING fts5 (title, fields, tokenize = ascii, columnsize = 0, prefix = '1 2');
CREATE VIRTUAL TABLE page_search USING fts5 (text, tokenize = ascii, columnsize = 0, prefix = '1 2');
INSERT INTO details_search (details_search, rank) VALUES ('secure-delete', 1);
INSERT INTO page_search (page_search, rank) VALUES ('secure-delete', 1);

CREATE TABLE stale_details (entry_id INTEGER NOT NULL) STRICT;
CREATE TABLE stale_pages (entry_id INTEGER NOT NULL) STRICT;

CREATE TRIGGER search_document_inserted AFTER INSERT ON documents BEGIN
  ${getStaleDetailsSql('id = new.id')}
END;
CREATE TRIGGER search_document_updated
AFTER UPDATE OF title, folder_id, doc_number, issue_date, expiry_date, notes ON documents BEGIN
  ${getStaleDetailsSql('id = new.id')}
END;
CREATE TRIGGER search_document_deleted BEFORE DELETE ON documents BEGIN
  ${getStaleDetailsSql('id = old.id')}
  ${getStalePagesSql('document_id = old.id')}
END;
CREATE TRIGGER search_folder_renamed AFTER UPDATE OF name ON folders BEGIN
  ${getStaleDetailsSql('folder_id = new.id')}
END;
CREATE TRIGGER search_tag_inserted AFTER INSERT ON document_tags BEGIN
  ${getStaleDetailsSql('id = new.document_id')}
END;
CREATE TRIGGER search_tag_deleted AFTER DELETE ON document_tags BEGIN
  ${getStaleDetailsSql('id = old.document_id')}
END;

CREATE TRIGGER search_page_moved AFTER UPDATE OF document_id, page_index ON pages BEGIN
  ${STALE_OLD_PAGE_SQL}
  ${getStalePagesSql('pages.id = new.id')}
END;
CREATE TRIGGER search_page_deleted AFTER DELETE ON pages BEGIN
  ${STALE_OLD_PAGE_SQL}
END;
CREATE TRIGGER search_text_inserted AFTER INSERT ON page_texts BEGIN
  ${getStalePagesSql('pages.id = new.page_id')}
END;
CREATE TRIGGER search_text_updated AFTER UPDATE ON page_texts BEGIN
  ${getStalePagesSql('pages.id IN (old.page_id, new.page_id)')}
END;
CREATE TRIGGER search_text_deleted AFTER DELETE ON page_texts BEGIN
  ${getStalePagesSql('pages.id = old.page_id')}
END;
`;
