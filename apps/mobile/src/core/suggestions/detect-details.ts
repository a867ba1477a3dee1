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
import type { PageAnalysis } from './page-analysis';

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

/** Combines the analyses of a document's pages, which are in page order. */
export function detectDetails(
  pages: readonly PageAnalysis[],
  context: DateContext,
): DetectedDetails {
  const analysis = analyzeDates(pages, context);
  const leadingLines = pages
    .map(({ text }) => text)
    .join('\n')
    .slice(0, LEADING_CHARACTER_COUNT)
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line.length > 1);
  const [zone] = pages.flatMap(({ zones }) => zones);
  const docType = zone?.documentType ?? detectDocumentType(leadingLines);
  return {
    titleParts: detectTitleParts(leadingLines, docType, zone),
    docType,
    docNumber: zone?.documentNumber ?? detectDocumentNumber(leadingLines),
    issueDate: detectIssueDate(analysis, docType),
    deadlines: detectDeadlines(analysis),
  };
}
