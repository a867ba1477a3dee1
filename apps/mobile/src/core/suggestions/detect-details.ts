import type { CalendarDate } from '../dates/calendar-date';
import type { DocumentType } from '../documents/document';
import { detectDeadlines, type DetectedDeadline } from './deadlines';
import {
  analyzeDates,
  findLabeledDate,
  findUnlabeledDate,
  type DateAnalysis,
  type DateContext,
} from './document-dates';
import { detectDocumentNumber } from './document-number';
import { detectTitleParts, type TitleParts } from './document-title';
import { detectDocumentType } from './document-type';
import { normalizeTypography } from './fold-text';
import { findMachineReadableZones } from './machine-readable-zone';

/** A document names its type, number and issuer near its beginning. Dates can be on any page. */
const LEADING_CHARACTER_COUNT = 4000;

/** What a document's text says about the document. */
export interface DetectedDetails {
  readonly titleParts: TitleParts;
  readonly docType: DocumentType | null;
  readonly docNumber: string | null;
  readonly issueDate: CalendarDate | null;
  /** The deadlines that have not passed, latest first. */
  readonly deadlines: DetectedDeadline[];
}

function detectIssueDate(
  analysis: DateAnalysis,
  docType: DocumentType | null,
): CalendarDate | null {
  const pastDates = analysis.dates.filter(({ date }) => date <= analysis.today);
  return (
    findLabeledDate(pastDates, ['issue', 'purchase']) ??
    (docType === 'receipt' ? findUnlabeledDate(analysis) : null) ??
    findLabeledDate(pastDates, ['start'])
  );
}

/** Reads a document's details from its OCR text, in time that is linear in the text's length. */
export function detectDetails(ocrText: string, context: DateContext): DetectedDetails {
  const text = normalizeTypography(ocrText);
  const zones = findMachineReadableZones(text, context.today);
  const analysis = analyzeDates(text, new Set(zones.map(({ expiryDate }) => expiryDate)), context);
  const leadingLines = text
    .slice(0, LEADING_CHARACTER_COUNT)
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line.length > 1);
  const [zone] = zones;
  const docType = zone?.documentType ?? detectDocumentType(leadingLines);
  return {
    titleParts: detectTitleParts(leadingLines, docType, zone),
    docType,
    docNumber: zone?.documentNumber ?? detectDocumentNumber(leadingLines),
    issueDate: detectIssueDate(analysis, docType),
    deadlines: detectDeadlines(analysis),
  };
}
