import { useEffect, useReducer } from 'react';

const POLL_INTERVAL_MS = 1000;

/** Re-renders every second, because the stand-ins are plain objects. Returns a function that re-renders now. */
export function usePolling(): () => void {
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const interval = setInterval(forceRender, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);
  return forceRender;
}
