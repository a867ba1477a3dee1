import { z } from 'zod';

import { createDateIndexText, createIndexText } from './index-text';

/** The searchable details besides the title, in the order in which a snippet prefers them. */
const FIELD_NAMES = [
  'folderName',
  'docNumber',
  'tags',
  'expiryDate',
  'issueDate',
  'notes',
] as const;

export type SearchFieldName = (typeof FIELD_NAMES)[number];

export interface SearchField {
  readonly name: SearchFieldName;
  readonly value: string;
}

/** The select list for `searchFieldColumnsSchema`, in a query on the `documents` table. */
export const SEARCH_FIELD_COLUMNS_SQL = `
  doc_number AS docNumber, expiry_date AS expiryDate, issue_date AS issueDate, notes,
  (SELECT group_concat(tag, ' · ' ORDER BY tag_index) FROM document_tags
   WHERE document_id = documents.id) AS tags`;

export const searchFieldColumnsSchema = z.object({
  docNumber: z.string().nullable(),
  expiryDate: z.string().nullable(),
  issueDate: z.string().nullable(),
  notes: z.string(),
  tags: z.string().nullable(),
});

/** Returns the fields that are not empty. */
export function listSearchFields(
  row: Readonly<Record<SearchFieldName, string | null>>,
): SearchField[] {
  return FIELD_NAMES.map((name) => ({ name, value: row[name] ?? '' })).filter(
    ({ value }) => value !== '',
  );
}

export function isDateField(name: SearchFieldName): boolean {
  return name === 'expiryDate' || name === 'issueDate';
}

export function getFieldIndexText({ name, value }: SearchField): string {
  return isDateField(name) ? createDateIndexText(value) : createIndexText(value);
}
