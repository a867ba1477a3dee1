import { createContext, use, useEffect, useState } from 'react';

import { getToday, type CalendarDate } from '../core/dates/calendar-date';
import type { Ports } from '../core/ports/platform';

const POLL_INTERVAL_MS = 60_000;

export const TodayContext = createContext<CalendarDate | null>(null);

/** Tracks the current date across midnight and across time spent in the background. */
export function useCurrentDate({ clock, appLifecycle }: Ports): CalendarDate {
  const [today, setToday] = useState(() => getToday(clock));
  useEffect(() => {
    let cancelTimer = clock.startTimer(updateToday, POLL_INTERVAL_MS);
    function updateToday(): void {
      setToday(getToday(clock));
      cancelTimer();
      cancelTimer = clock.startTimer(updateToday, POLL_INTERVAL_MS);
    }
    const unsubscribe = appLifecycle.subscribeToState(updateToday);
    return () => {
      cancelTimer();
      unsubscribe();
    };
  }, [clock, appLifecycle]);
  return today;
}

export function useToday(): CalendarDate {
  const today = use(TodayContext);
  if (today === null) throw new Error('useToday requires a TodayContext ancestor');
  return today;
}
