export const BACKUP_TABLES_SQL = '';
