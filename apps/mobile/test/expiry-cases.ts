import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { z } from 'zod';

import { calendarDateSchema, type CalendarDate } from '../src/core/dates/calendar-date';
import { detectDetails } from '../src/core/suggestions/detect-details';
import { analyzePage } from '../src/core/suggestions/page-analysis';

const expiryCaseSchema = z.object({
  id: z.string(),
  text: z.string(),
  today: calendarDateSchema,
  dateOrder: z.enum(['DMY', 'MDY', 'YMD']),
  expected: calendarDateSchema.nullish(),
});

type ExpiryCase = z.infer<typeof expiryCaseSchema>;

/** These cases are synthetic and model-labelled. */
export const EXPIRY_CASE_PATHS = ['expiry-cases.json', 'expiry-variations.json'].map((fileName) =>
  join(__dirname, 'fixtures', fileName),
);

export function readExpiryCases(path: string): ExpiryCase[] {
  return z.array(expiryCaseSchema).parse(JSON.parse(readFileSync(path, 'utf8')));
}

/** Returns the date of the first expiry chip. */
export function predictExpiryDate({ text, today, dateOrder }: ExpiryCase): CalendarDate | null {
  return detectDetails([analyzePage(text, today)], { today, dateOrder }).deadlines[0]?.date ?? null;
}
