import type { CalendarDate } from '../dates/calendar-date';
import { assignDateFields } from './date-fields';
import type { DateField } from './date-labels';
import { findDateOrderHints, type DateOrderHints } from './date-order-ranking';
import { tokenizeText } from './date-tokens';
import { foldText, normalizeTypography } from './fold-text';
import { findMachineReadableZones, type MachineReadableZone } from './machine-readable-zone';
import { correctMisreadings } from './misreadings';
import { listPeriods, type Period } from './periods';
import type { PrintedDate } from './printed-dates';

interface LabeledDate extends PrintedDate {
  /** `null` if the date has no label. */
  readonly field: DateField | null;
}

/** What one page says, independently of the document's other pages. */
export interface PageAnalysis {
  readonly text: string;
  readonly zones: readonly MachineReadableZone[];
  readonly dates: readonly LabeledDate[];
  readonly periods: readonly Period[];
  readonly orderHints: DateOrderHints;
}

/** Does the costly part of detection, in time that is linear in the length of `ocrText`. */
export function analyzePage(ocrText: string, today: CalendarDate): PageAnalysis {
  const text = normalizeTypography(ocrText);
  const foldedText = foldText(correctMisreadings(text));
  const tokens = tokenizeText(foldedText, today);
  const fieldsByDate = assignDateFields(tokens);
  return {
    text,
    zones: findMachineReadableZones(text, today),
    dates: tokens.flatMap((token) =>
      token.date === undefined ? [] : { ...token.date, field: fieldsByDate.get(token) ?? null },
    ),
    periods: listPeriods(tokens),
    orderHints: findDateOrderHints(foldedText, tokens),
  };
}
