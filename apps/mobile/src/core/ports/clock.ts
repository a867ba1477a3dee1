export interface Clock {
  /** Wall-clock time, which the user can change. */
  getEpochMs(): number;
  /** Monotonic time since boot, including sleep. */
  getElapsedMs(): number;
  /** The device's current IANA time zone. */
  getTimeZone(): string;
  /** Calls `callback` once after `delayMs`, and returns a function that cancels the timer. */
  startTimer(callback: () => void, delayMs: number): () => void;
}
