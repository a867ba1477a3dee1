import { join } from 'node:path';

import type { Page } from '@playwright/test';

export function getFixturePath(fileName: string) {
  return join(__dirname, '../../apps/mobile/test/fixtures/imports', fileName);
}

export function getSamplePath(fileName: string) {
  return join(__dirname, '../../dev/public/samples', fileName);
}

/** Clicks a button that opens the file picker, and returns the open picker. */
export async function openFilePicker(page: Page, buttonName = 'Import a file') {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: buttonName }).click(),
  ]);
  return fileChooser;
}

export async function importFiles(page: Page, paths: string[], buttonName?: string) {
  await (await openFilePicker(page, buttonName)).setFiles(paths);
}
