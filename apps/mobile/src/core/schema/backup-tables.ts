const ROW_NAMES_BY_EVENT = { INSERT: ['new'], UPDATE: ['old', 'new'], DELETE: ['old'] };

/** `getEntityIdSql` yields the document, folder or setting that owns a row, or NULL to ignore the row. */
function getChangeTriggersSql(tableName: string, getEntityIdSql: (row: string) => string): string {
  const getStatementsSql = (entityIdSql: string): string => `
    DELETE FROM backup_changes WHERE entity_id = ${entityIdSql};
    INSERT INTO backup_changes (entity_id) SELECT ${entityIdSql} WHERE ${entityIdSql} IS NOT NULL;`;
  return Object.entries(ROW_NAMES_BY_EVENT)
    .map(
      ([event, rowNames]) => `
  CREATE TRIGGER backup_${tableName}_${event.toLowerCase()} AFTER ${event} ON ${tableName} BEGIN
    ${rowNames.map(getEntityIdSql).map(getStatementsSql).join('')}
  END;`,
    )
    .join('');
}

export const BACKUP_TABLES_SQL = `
-- The latest change of each entity that a backup holds. A backup records the highest revision that it
-- includes, so the rows above that revision are its pending changes.
CREATE TABLE backup_changes (
  revision INTEGER PRIMARY KEY AUTOINCREMENT,
  entity_id TEXT NOT NULL UNIQUE
) STRICT;
${getChangeTriggersSql('folders', (row) => `${row}.id`)}
${getChangeTriggersSql('documents', (row) => `${row}.id`)}
${getChangeTriggersSql('document_tags', (row) => `${row}.document_id`)}
${getChangeTriggersSql('pages', (row) => `${row}.document_id`)}
${getChangeTriggersSql('page_blobs', (row) => `(SELECT document_id FROM pages WHERE id = ${row}.page_id)`)}
${getChangeTriggersSql('reminders', (row) => `${row}.document_id`)}
${getChangeTriggersSql('dismissed_expiry_dates', (row) => `${row}.document_id`)}
${getChangeTriggersSql('dismissed_suggestions', (row) => `${row}.document_id`)}
${getChangeTriggersSql('settings', (row) => `iif(${row}.key = 'reminderDefaults', ${row}.key, NULL)`)}
`;
