import type { Page } from '@playwright/test';

import { SAMPLE_DOCUMENTS, type SampleDocument } from '../../dev/src/sample-vault/sample-documents';

/** Adds documents to the unlocked vault. On Welcome, it first creates a vault with PIN 1234. */
export async function addDocuments(page: Page, documents: readonly SampleDocument[]) {
  await page.getByRole('main').getByRole('heading').first().waitFor();
  await page.evaluate((samples) => window.preview.addSampleDocuments(samples), documents);
}

export function loadSampleVault(page: Page) {
  return addDocuments(page, SAMPLE_DOCUMENTS);
}

export function addSampleDocuments(page: Page, titles: readonly string[]) {
  return addDocuments(
    page,
    SAMPLE_DOCUMENTS.filter(({ title }) => titles.includes(title)),
  );
}

export function advanceTime(page: Page, durationMs: number) {
  return page.evaluate((value) => window.preview.advanceTime(value), durationMs);
}

export function listPendingNotifications(page: Page) {
  return page.evaluate(() =>
    [...window.preview.platform.notificationScheduler.pendingNotifications.values()].sort(
      (first, second) => first.triggerEpochMs - second.triggerEpochMs,
    ),
  );
}

/** Enters `date` in the open date picker and confirms it. */
export async function pickDate(page: Page, date: string) {
  const picker = page.getByRole('dialog').filter({ has: page.locator('input[type=date]') });
  await picker.locator('input').fill(date);
  await picker.getByRole('button', { name: 'Done' }).click();
}
