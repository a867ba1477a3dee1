export const SEARCH_TABLES_SQL = '';
