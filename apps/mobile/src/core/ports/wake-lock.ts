/** Prevents the screen timeout, which would move the app to the background and lock the vault. */
export interface WakeLock {
  /** Keeps the screen on until `operation` settles. */
  runWithLock<Result>(operation: () => Promise<Result>): Promise<Result>;
}
