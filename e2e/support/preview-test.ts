import { expect, test as baseTest, type BrowserContext } from '@playwright/test';

/** The preview's clock starts here in every test, so that the samples' dates stay in the future. */
const START_EPOCH_MS = Date.parse('2027-01-10T09:41:00Z');

export async function setStartTime(context: BrowserContext) {
  await context.addInitScript((startEpochMs) => {
    const storageKey = 'paperlatch-preview.clock';
    if (location.protocol !== 'http:' || localStorage.getItem(storageKey) !== null) return;
    localStorage.setItem(storageKey, JSON.stringify([['offsetMs', startEpochMs - Date.now()]]));
  }, START_EPOCH_MS);
}

/** Opens the preview on a new device, and fails a test whose page logs a warning or an error. */
export const test = baseTest.extend({
  page: async ({ page, context }, runTest) => {
    const consoleMessages: string[] = [];
    page.on('pageerror', (error) => consoleMessages.push(error.stack ?? error.message));
    page.on('console', (message) => {
      // Chromium logs every HTTP error status, including those that the backup protocol expects.
      const isHttpStatusLog = message.text().startsWith('Failed to load resource');
      if (['warning', 'error'].includes(message.type()) && !isHttpStatusLog)
        consoleMessages.push(message.text());
    });
    await setStartTime(context);
    await page.goto('/');
    await page.waitForFunction(() => 'preview' in window);
    await runTest(page);
    expect(consoleMessages, 'console warnings and errors').toEqual([]);
  },
});

export { expect };
