import { describe, expect, test, vi } from 'vitest';

import { createFakeAppLifecycle } from '../../../test/fakes/fake-app-lifecycle';
import { createFakeClock } from '../../../test/fakes/fake-clock';
import { createAutoLock } from './auto-lock';

function startAutoLock(delayMs: number, clock = createFakeClock()) {
  const appLifecycle = createFakeAppLifecycle();
  const onTimeout = vi.fn<() => void>();
  const autoLock = createAutoLock(
    { appLifecycle, clock },
    { getDelayMs: () => delayMs, onTimeout },
  );
  autoLock.startMonitoring();
  const openPicker = () => void autoLock.runWithExemption(() => new Promise(() => undefined));
  return { appLifecycle, clock, autoLock, onTimeout, openPicker };
}

test('locks in the background when the delay ends', () => {
  const { appLifecycle, clock, onTimeout } = startAutoLock(60_000);

  appLifecycle.setState('background');
  clock.advanceTime(60_000);

  expect(onTimeout).toHaveBeenCalled();
});

test('stays unlocked after a return within the delay', () => {
  const { appLifecycle, clock, onTimeout } = startAutoLock(60_000);

  appLifecycle.setState('background');
  clock.advanceTime(59_000);
  appLifecycle.setState('active');
  clock.advanceTime(600_000);

  expect(onTimeout).not.toHaveBeenCalled();
});

test('locks on return if timers were suspended and the wall clock was set back', () => {
  const suspendedClock = { ...createFakeClock(), startTimer: () => () => undefined };
  const { appLifecycle, clock, onTimeout } = startAutoLock(60_000, suspendedClock);

  appLifecycle.setState('background');
  clock.advanceTime(70_000);
  clock.setEpochMs(clock.getEpochMs() - 70_000);
  appLifecycle.setState('active');

  expect(onTimeout).toHaveBeenCalled();
});

describe('with no delay', () => {
  test('locks on entering the background', () => {
    const { appLifecycle, onTimeout } = startAutoLock(0);

    appLifecycle.setState('background');

    expect(onTimeout).toHaveBeenCalled();
  });

  test('locks again on return, in case an unlock finished in the background', () => {
    const { appLifecycle, onTimeout } = startAutoLock(0);
    appLifecycle.setState('background');
    onTimeout.mockClear();

    appLifecycle.setState('active');

    expect(onTimeout).toHaveBeenCalled();
  });

  test('stays unlocked while the app is only inactive', () => {
    const { appLifecycle, onTimeout } = startAutoLock(0);

    appLifecycle.setState('inactive');
    appLifecycle.setState('active');

    expect(onTimeout).not.toHaveBeenCalled();
  });
});

describe('an exemption', () => {
  test('keeps the vault unlocked for less than two minutes', () => {
    const { appLifecycle, clock, onTimeout, openPicker } = startAutoLock(0);

    openPicker();
    appLifecycle.setState('background');
    clock.advanceTime(119_000);
    appLifecycle.setState('active');

    expect(onTimeout).not.toHaveBeenCalled();
  });

  test('ends two minutes after the operation began', () => {
    const { appLifecycle, clock, onTimeout, openPicker } = startAutoLock(0);

    openPicker();
    clock.advanceTime(100_000);
    appLifecycle.setState('background');
    clock.advanceTime(20_000);

    expect(onTimeout).toHaveBeenCalled();
  });

  test('is single-use', () => {
    const { appLifecycle, onTimeout, openPicker } = startAutoLock(0);
    openPicker();
    appLifecycle.setState('background');
    appLifecycle.setState('active');

    appLifecycle.setState('background');

    expect(onTimeout).toHaveBeenCalled();
  });

  test('ends with an operation that never left the app', async () => {
    const { appLifecycle, autoLock, onTimeout } = startAutoLock(0);
    await autoLock.runWithExemption(() => Promise.resolve());

    appLifecycle.setState('background');

    expect(onTimeout).toHaveBeenCalled();
  });

  test('does not shorten a longer delay', () => {
    const { appLifecycle, clock, onTimeout, openPicker } = startAutoLock(300_000);

    openPicker();
    appLifecycle.setState('background');
    clock.advanceTime(299_000);

    expect(onTimeout).not.toHaveBeenCalled();
  });
});
