import { z } from 'zod';

import { calendarDateSchema } from '../dates/calendar-date';
import type { OcrStatus } from './page';

export const MAX_TITLE_LENGTH = 120;
export const MAX_NOTES_LENGTH = 2000;
export const MAX_DOCUMENT_NUMBER_LENGTH = 60;
export const MAX_TAG_LENGTH = 40;
export const MAX_TAG_COUNT = 30;

export const documentTypeSchema = z.enum([
  'id',
  'passport',
  'receipt',
  'insurance',
  'contract',
  'warranty',
  'medical',
  'travel',
  'other',
]);
export type DocumentType = z.infer<typeof documentTypeSchema>;

/** The fields that the user edits in Details. The form and the repository share these limits. */
export const documentDetailsSchema = z.object({
  title: z.string().trim().min(1).max(MAX_TITLE_LENGTH),
  folderId: z.string().nullable(),
  tags: z.array(z.string().trim().min(1).max(MAX_TAG_LENGTH)).max(MAX_TAG_COUNT),
  docType: documentTypeSchema,
  docNumber: z.string().trim().min(1).max(MAX_DOCUMENT_NUMBER_LENGTH).nullable(),
  issueDate: calendarDateSchema.nullable(),
  expiryDate: calendarDateSchema.nullable(),
  notes: z.string().max(MAX_NOTES_LENGTH),
});
export type DocumentDetails = z.infer<typeof documentDetailsSchema>;

export interface Document extends DocumentDetails {
  readonly id: string;
  readonly folderName: string | null;
  readonly isStarred: boolean;
  /** Instants are epoch milliseconds. */
  readonly createdAt: number;
  readonly updatedAt: number;
  /** `null` unless the document is in Trash. */
  readonly deletedAt: number | null;
  readonly pageCount: number;
  /** The first page's thumbnail blob. */
  readonly thumbnailHash: string | null;
  /** The first page's width divided by its height. */
  readonly thumbnailAspectRatio: number;
  /** `pending` if any page is pending, otherwise `failed` if any page failed. */
  readonly ocrStatus: OcrStatus;
}

/** What a list row shows. */
export type DocumentSummary = Omit<Document, 'tags' | 'notes' | 'docNumber' | 'issueDate'>;

export function createBlankDetails(title: string): DocumentDetails {
  return {
    title,
    folderId: null,
    tags: [],
    docType: 'other',
    docNumber: null,
    issueDate: null,
    expiryDate: null,
    notes: '',
  };
}
