import type { DocumentDetails } from '@paperlatch/mobile/src/core/documents/document';
import type { ReminderFields } from '@paperlatch/mobile/src/core/reminders/reminder';

/** Day offsets are relative to the preview's current date. */
export interface SampleDocument extends Partial<Omit<DocumentDetails, 'folderId'>> {
  readonly title: string;
  /** File names in `public/sample-pages`, without the extension. */
  readonly pageNames: readonly string[];
  readonly folderPath?: readonly string[];
  readonly createdDayOffset?: number;
  readonly deletedDayOffset?: number;
  readonly isStarred?: boolean;
  readonly reminder?: Omit<ReminderFields, 'targetDate'> & { readonly targetDayOffset: number };
}

/** Oldest first. */
export const SAMPLE_DOCUMENTS: readonly SampleDocument[] = [
  {
    title: 'Old lease',
    pageNames: ['tenancy-agreement-1', 'tenancy-agreement-2'],
    docType: 'contract',
    folderPath: ['Household'],
    createdDayOffset: -400,
    deletedDayOffset: -18,
  },
  {
    title: 'Identity card',
    pageNames: ['id-card-front', 'id-card-back'],
    docType: 'id',
    docNumber: 'D73104826',
    issueDate: '2019-03-13',
    expiryDate: '2029-03-12',
    folderPath: ['Identity'],
    createdDayOffset: -62,
    isStarred: true,
  },
  {
    title: 'Drill receipt',
    pageNames: ['receipt'],
    docType: 'receipt',
    docNumber: '4471-0935',
    issueDate: '2026-12-16',
    tags: ['tools'],
    folderPath: ['Receipts'],
    createdDayOffset: -25,
    reminder: { kind: 'return', targetDayOffset: 5, leadDays: [7, 1] },
  },
  {
    title: 'Washing machine warranty',
    pageNames: ['warranty'],
    docType: 'warranty',
    expiryDate: '2030-11-02',
    notes: 'The serial number is behind the door.',
    folderPath: ['Household', 'Appliances'],
    createdDayOffset: -8,
  },
  {
    title: 'Tenancy agreement',
    pageNames: [1, 2, 3, 4, 5].map((pageNumber) => `tenancy-agreement-${pageNumber}`),
    docType: 'contract',
    tags: ['flat'],
    folderPath: ['Household'],
    createdDayOffset: -6,
    isStarred: true,
  },
  {
    title: 'Passport',
    pageNames: ['passport'],
    docType: 'passport',
    docNumber: 'X48219370',
    issueDate: '2021-03-15',
    expiryDate: '2031-03-14',
    tags: ['travel'],
    folderPath: ['Identity'],
    createdDayOffset: -1,
    isStarred: true,
  },
  {
    title: 'Car insurance',
    pageNames: ['insurance-1', 'insurance-2', 'insurance-3'],
    docType: 'insurance',
    docNumber: 'NM-204-7781',
    expiryDate: '2032-01-28',
    tags: ['car'],
    folderPath: ['Household'],
    reminder: { kind: 'other', targetDayOffset: 18, leadDays: [7, 1] },
  },
];
