import { expect, type Page } from '@playwright/test';

const DEFAULT_PIN = '1234';

/** Presses the digits of `pin` on the visible PIN pad. */
export async function enterPin(page: Page, pin = DEFAULT_PIN) {
  for (const digit of pin) await page.getByRole('button', { name: digit, exact: true }).click();
}

/** Enters `pin` in both steps of choosing a new PIN. */
export async function enterNewPin(page: Page, pin = DEFAULT_PIN) {
  await enterPin(page, pin);
  await page.getByRole('button', { name: 'Continue' }).click();
  await enterPin(page, pin);
}

/** Goes from Welcome to Home with PIN 1234, biometric unlock off and auto-lock after 1 minute. */
export async function completeSetup(page: Page, { hasBiometrics = false } = {}) {
  await page.getByRole('button', { name: 'Get started' }).click();
  await enterNewPin(page);
  await page.getByRole('switch', { name: 'Unlock with Face ID' }).setChecked(hasBiometrics);
  await page.getByRole('button', { name: 'Create my vault' }).click();
  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
}

/** Enters a wrong PIN `attemptCount` times. Playwright waits while the pad is disabled between them. */
export async function enterWrongPins(page: Page, attemptCount: number) {
  for (let index = 0; index < attemptCount; index++) await enterPin(page, '9999');
}

/** `inactive` is the app switcher. */
export function setAppState(page: Page, state: 'active' | 'inactive' | 'background') {
  return page.evaluate((value) => window.preview.platform.appLifecycle.setState(value), state);
}
