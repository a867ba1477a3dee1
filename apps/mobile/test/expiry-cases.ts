import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { z } from 'zod';

import { calendarDateSchema, type CalendarDate } from '../src/core/dates/calendar-date';
import { detectDetails } from '../src/core/suggestions/detect-details';

const expiryCaseSchema = z.object({
  id: z.string(),
  text: z.string(),
  today: calendarDateSchema,
  dateOrder: z.enum(['DMY', 'MDY', 'YMD']),
  expected: calendarDateSchema.nullish(),
});

type ExpiryCase = z.infer<typeof expiryCaseSchema>;

/** Reads a file of cases. The default file's cases are synthetic and model-labelled. */
export function readExpiryCases(
  path = join(__dirname, 'fixtures/expiry-cases.json'),
): ExpiryCase[] {
  return z.array(expiryCaseSchema).parse(JSON.parse(readFileSync(path, 'utf8')));
}

/** Returns the date of the first expiry chip. */
export function predictExpiryDate({ text, today, dateOrder }: ExpiryCase): CalendarDate | null {
  return detectDetails(text, { today, dateOrder }).deadlines[0]?.date ?? null;
}
