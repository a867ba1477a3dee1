import { stringToUint8Array } from 'uint8array-extras';
import { z } from 'zod';

import { DEFAULT_LEAD_DAYS_SETTING } from '../reminders/reminder-defaults';
import { readSetting } from '../vault/settings';
import { createJsonSchema, type SqlReader } from '../vault/sql';
import { pageBlobKindSchema, SNAPSHOT_VERSION, type DocumentBlob } from './snapshot';

function getJsonBooleanSql(conditionSql: string): string {
  return `json(iif(${conditionSql}, 'true', 'false'))`;
}

// SQLite builds the JSON, because it runs off the JavaScript thread. Drafts' pages have no document_id.
const PAGES_JSON_SQL = `
  SELECT json_group_array(json_object(
    'id', id, 'index', page_index, 'width', width, 'height', height, 'filter', filter,
    'corners', json(corners_json), 'rotation', rotation, 'ocrStatus', ocr_status,
    'blobs', json((
      SELECT json_group_object(kind, json_object('hash', hash, 'byteCount', byte_count))
      FROM page_blobs WHERE page_id = pages.id
    ))
  ) ORDER BY page_index) FROM pages WHERE document_id = documents.id`;

const REMINDERS_JSON_SQL = `
  SELECT json_group_array(json_object(
    'id', id, 'kind', kind, 'targetDate', target_date, 'leadDays', json(lead_days_json),
    'followsExpiryDate', ${getJsonBooleanSql('follows_expiry_date')},
    'isDone', ${getJsonBooleanSql('is_done')}, 'createdAt', created_at
  ) ORDER BY rowid) FROM reminders WHERE document_id = documents.id`;

const TAGS_JSON_SQL = `
  SELECT json_group_array(tag ORDER BY tag_index) FROM document_tags WHERE document_id = documents.id`;

const DOCUMENTS_JSON_SQL = `
  SELECT json_group_array(json_object(
    'id', id, 'title', title, 'folderId', folder_id, 'docType', doc_type, 'docNumber', doc_number,
    'issueDate', issue_date, 'expiryDate', expiry_date,
    'dismissedExpiryDate', (
      SELECT expiry_date FROM dismissed_expiry_dates WHERE document_id = documents.id
    ),
    'dismissedSuggestions', json((
      SELECT json_group_array(field ORDER BY field) FROM dismissed_suggestions
      WHERE document_id = documents.id
    )),
    'notes', notes, 'isStarred', ${getJsonBooleanSql('is_starred')},
    'createdAt', created_at, 'updatedAt', updated_at, 'deletedAt', deleted_at,
    'tags', json((${TAGS_JSON_SQL})),
    'reminders', json((${REMINDERS_JSON_SQL})),
    'pages', json((${PAGES_JSON_SQL}))
  ) ORDER BY row_id) FROM documents`;

const FOLDERS_JSON_SQL = `
  SELECT json_group_array(
    json_object('id', id, 'parentId', parent_id, 'name', name, 'createdAt', created_at) ORDER BY rowid
  ) FROM folders`;

const documentBlobsSchema = createJsonSchema<DocumentBlob[]>(
  z.array(
    z.object({
      hash: z.string(),
      byteCount: z.number(),
      kind: pageBlobKindSchema,
      documentId: z.string(),
      isInTrash: z.boolean(),
    }),
  ),
);

/** Returns the vault's encoded snapshot. */
export async function querySnapshotBytes(reader: SqlReader): Promise<Uint8Array> {
  const defaultLeadDays = await readSetting(reader, DEFAULT_LEAD_DAYS_SETTING);
  const snapshotJson = await reader.queryValue(
    z.string(),
    `SELECT json_object(
       'version', ${SNAPSHOT_VERSION}, 'defaultLeadDays', json(?),
       'folders', json((${FOLDERS_JSON_SQL})), 'documents', json((${DOCUMENTS_JSON_SQL}))
     ) AS snapshot`,
    [JSON.stringify(defaultLeadDays)],
  );
  return stringToUint8Array(snapshotJson);
}

/** Returns the blobs that the vault's snapshot references, ordered by document. */
export function queryDocumentBlobs(reader: SqlReader): Promise<DocumentBlob[]> {
  return reader.queryValue(
    documentBlobsSchema,
    `SELECT json_group_array(json_object(
       'hash', hash, 'byteCount', byte_count, 'kind', kind, 'documentId', documents.id,
       'isInTrash', ${getJsonBooleanSql('deleted_at IS NOT NULL')}
     ) ORDER BY row_id) AS blobs
     FROM documents JOIN pages ON document_id = documents.id JOIN page_blobs ON page_id = pages.id`,
  );
}
