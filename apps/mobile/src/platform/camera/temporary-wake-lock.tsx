import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState, type ReactNode } from 'react';

const WAKE_LOCK_DURATION_MS = 60_000;

function WakeLock(): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/**
 * Keeps the screen on for a minute after it mounts, because auto capture needs no touches. It expires,
 * so that a phone left with the camera open still sleeps and locks the vault.
 */
export function TemporaryWakeLock(): ReactNode {
  const [isExpired, setIsExpired] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsExpired(true), WAKE_LOCK_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  return isExpired ? null : <WakeLock />;
}
