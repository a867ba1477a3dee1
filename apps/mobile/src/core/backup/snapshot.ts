import { hashSchema, parseBackupJson } from '@paperlatch/backup-protocol';
import { stringToUint8Array } from 'uint8array-extras';
import { z } from 'zod';

import { calendarDateSchema } from '../dates/calendar-date';
import { documentTypeSchema } from '../documents/document';
import {
  cornersSchema,
  ocrStatusSchema,
  pageFilterSchema,
  rotationSchema,
} from '../documents/page';
import { leadDaysSchema, reminderKindSchema } from '../reminders/reminder';
import type { BlobReference } from '../vault/blob-store';

export const SNAPSHOT_VERSION = 1;

export const pageBlobKindSchema = z.enum(['source', 'image', 'thumbnail', 'ocr']);

const blobReferenceSchema = z.object({ hash: hashSchema, byteCount: z.int().nonnegative() });

const pageSchema = z.object({
  id: z.string(),
  index: z.int().nonnegative(),
  width: z.int(),
  height: z.int(),
  filter: pageFilterSchema,
  corners: cornersSchema,
  rotation: rotationSchema,
  ocrStatus: ocrStatusSchema,
  blobs: z.object({
    source: blobReferenceSchema,
    image: blobReferenceSchema,
    thumbnail: blobReferenceSchema,
    ocr: blobReferenceSchema.optional(),
  }),
});

const reminderSchema = z.object({
  id: z.string(),
  kind: reminderKindSchema,
  targetDate: calendarDateSchema,
  followsExpiryDate: z.boolean(),
  leadDays: leadDaysSchema,
  isDone: z.boolean(),
  createdAt: z.int(),
});

// The forms' length limits do not apply here, so that lowering one never invalidates a backup.
const documentSchema = z.object({
  id: z.string(),
  title: z.string(),
  folderId: z.string().nullable(),
  docType: documentTypeSchema,
  docNumber: z.string().nullable(),
  issueDate: calendarDateSchema.nullable(),
  expiryDate: calendarDateSchema.nullable(),
  dismissedExpiryDate: calendarDateSchema.nullable(),
  dismissedSuggestions: z.array(z.string()),
  notes: z.string(),
  isStarred: z.boolean(),
  createdAt: z.int(),
  updatedAt: z.int(),
  deletedAt: z.int().nullable(),
  tags: z.array(z.string()),
  reminders: z.array(reminderSchema),
  pages: z.array(pageSchema),
});

const folderSchema = z.object({
  id: z.string(),
  parentId: z.string().nullable(),
  name: z.string(),
  createdAt: z.int(),
});

const snapshotSchema = z.object({
  version: z.literal(SNAPSHOT_VERSION),
  defaultLeadDays: leadDaysSchema,
  folders: z.array(folderSchema),
  documents: z.array(documentSchema),
});

export type Snapshot = z.infer<typeof snapshotSchema>;
export type SnapshotDocument = z.infer<typeof documentSchema>;

/** One page's reference to a blob. */
export interface DocumentBlob extends BlobReference {
  readonly kind: z.infer<typeof pageBlobKindSchema>;
  readonly documentId: string;
  readonly isInTrash: boolean;
}

export function encodeSnapshot(snapshot: Snapshot): Uint8Array {
  return stringToUint8Array(JSON.stringify(snapshot));
}

export function decodeSnapshot(bytes: Uint8Array): Snapshot {
  return parseBackupJson(snapshotSchema, bytes);
}

export function listDocumentBlobs({ documents }: Snapshot): DocumentBlob[] {
  return documents.flatMap(({ id: documentId, deletedAt, pages }) =>
    pages.flatMap((page) =>
      pageBlobKindSchema.options.flatMap((kind) => {
        const blob = page.blobs[kind];
        return blob === undefined
          ? []
          : { ...blob, kind, documentId, isInTrash: deletedAt !== null };
      }),
    ),
  );
}

export function countOwningDocuments(blobs: readonly DocumentBlob[]): number {
  return new Set(blobs.map((blob) => blob.documentId)).size;
}
