import fc from 'fast-check';
import { expect, test } from 'vitest';

import { getRemainingLockoutMs } from './lockout';

test.each([
  { failedAttemptCount: 4, expectedMs: 0 },
  { failedAttemptCount: 5, expectedMs: 30_000 },
  { failedAttemptCount: 6, expectedMs: 60_000 },
  { failedAttemptCount: 10, expectedMs: 960_000 },
])(
  'lasts $expectedMs ms after $failedAttemptCount failures',
  ({ failedAttemptCount, expectedMs }) => {
    expect(getRemainingLockoutMs({ failedAttemptCount, lastAttemptElapsedMs: 500 }, 500)).toBe(
      expectedMs,
    );
  },
);

test('counts down with the monotonic clock', () => {
  expect(getRemainingLockoutMs({ failedAttemptCount: 5, lastAttemptElapsedMs: 1000 }, 4000)).toBe(
    27_000,
  );
});

test('is never shortened by a reboot', () => {
  const durationMs = fc.nat({ max: 100_000 });
  fc.assert(
    fc.property(durationMs, durationMs, (lastAttemptElapsedMs, elapsedSinceRebootMs) => {
      const lockout = { failedAttemptCount: 6, lastAttemptElapsedMs };

      expect(getRemainingLockoutMs(lockout, elapsedSinceRebootMs)).toBeGreaterThanOrEqual(
        60_000 - elapsedSinceRebootMs,
      );
    }),
  );
});
