import type { CalendarDate } from '../dates/calendar-date';
import type { DateOrder } from '../ports/region';
import type { DateField } from './date-labels';
import { rankDateOrders } from './date-order-ranking';
import type { PageAnalysis } from './page-analysis';
import type { Period } from './periods';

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
  readonly periods: readonly Period[];
  readonly dates: readonly DocumentDate[];
  /** The expiry dates of machine-readable zones. */
  readonly verifiedDates: ReadonlySet<CalendarDate>;
  readonly today: CalendarDate;
}

/** Reads the dates of all `pages` in the field order that fits the whole document. */
export function analyzeDates(
  pages: readonly PageAnalysis[],
  { today, dateOrder }: DateContext,
): DateAnalysis {
  const printedDates = pages.flatMap((page) => page.dates);
  const verifiedDates = new Set(pages.flatMap(({ zones }) => zones.map((zone) => zone.expiryDate)));
  const { orders, isAmbiguous } = rankDateOrders(
    { hints: pages.map((page) => page.orderHints), dates: printedDates, verifiedDates },
    dateOrder,
  );
  const dates = printedDates.flatMap(({ readings, field, hasDay }) => {
    const [date, otherDate = null] = new Set(orders.flatMap((order) => readings[order] ?? []));
    if (date === undefined) return [];
    return { date, alternativeDate: isAmbiguous ? otherDate : null, field, hasDay };
  });
  return { periods: pages.flatMap((page) => page.periods), dates, verifiedDates, today };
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
