import { useEffect, useState } from 'react';

import { formatPastInstant } from '../locales/format-date';
import { usePlatform } from './platform-context';

const REFRESH_INTERVAL_MS = 60_000;

/** Formats `epochMs` relative to now, and renders again each minute so that the text stays true. */
export function usePastInstant(epochMs: number | null): string | null {
  const { clock } = usePlatform();
  const [tickCount, setTickCount] = useState(0);
  useEffect(() => {
    if (epochMs === null) return undefined;
    return clock.startTimer(() => setTickCount(tickCount + 1), REFRESH_INTERVAL_MS);
  }, [clock, epochMs, tickCount]);
  return epochMs === null ? null : formatPastInstant(epochMs, clock);
}
