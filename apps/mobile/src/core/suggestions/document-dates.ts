import type { CalendarDate } from '../dates/calendar-date';
import type { DateOrder } from '../ports/region';
import { assignDateFields } from './date-fields';
import type { DateField } from './date-labels';
import { rankDateOrders } from './date-order-ranking';
import { tokenizeText, type Token } from './date-tokens';
import { foldText } from './fold-text';

export interface DateContext {
  readonly today: CalendarDate;
  /** The field order of the device's region. */
  readonly dateOrder: DateOrder;
}

/** A printed date after its label and its field order have been resolved. */
interface DocumentDate {
  readonly date: CalendarDate;
  /** The reading in the next most likely field order, if the text does not decide between them. */
  readonly alternativeDate: CalendarDate | null;
  /** `null` if the date has no label. */
  readonly field: DateField | null;
  readonly hasDay: boolean;
}

export interface DateAnalysis {
  readonly tokens: readonly Token[];
  readonly dates: readonly DocumentDate[];
  /** The expiry dates of machine-readable zones. */
  readonly verifiedDates: ReadonlySet<CalendarDate>;
  readonly today: CalendarDate;
}

export function analyzeDates(
  text: string,
  verifiedDates: ReadonlySet<CalendarDate>,
  { today, dateOrder }: DateContext,
): DateAnalysis {
  // Folding would lose the difference between "G", a misread 6, and "g", a misread 9.
  const foldedText = foldText(text.replace(/(?<=\d)G\b/g, '6').replace(/(?<=\d)g\b/g, '9'));
  const tokens = tokenizeText(foldedText, today);
  const fieldsByDate = assignDateFields(tokens);
  const { orders, isAmbiguous } = rankDateOrders({ foldedText, tokens, verifiedDates }, dateOrder);
  const dates: DocumentDate[] = [];
  for (const token of tokens) {
    if (token.date === undefined) continue;
    const { readings, hasDay } = token.date;
    const [date, otherDate = null] = new Set(orders.flatMap((order) => readings[order] ?? []));
    if (date === undefined) continue;
    const field = fieldsByDate.get(token) ?? null;
    dates.push({ date, alternativeDate: isAmbiguous ? otherDate : null, field, hasDay });
  }
  return { tokens, dates, verifiedDates, today };
}

/** Returns the first full date of the first of `fields` that the document has. */
export function findLabeledDate(
  dates: readonly DocumentDate[],
  fields: readonly DateField[],
): CalendarDate | null {
  const matches = fields.flatMap(
    (field) => dates.find((date) => date.field === field && date.hasDay) ?? [],
  );
  return matches[0]?.date ?? null;
}

/** Receipts print their date without a label. Returns it if it is the only such date in the past. */
export function findUnlabeledDate({ dates, today }: DateAnalysis): CalendarDate | null {
  const candidates = dates.filter(
    ({ date, field, hasDay }) => field === null && hasDay && date <= today,
  );
  const [firstDate = null, ...otherDates] = new Set(candidates.map(({ date }) => date));
  return otherDates.length === 0 ? firstDate : null;
}
