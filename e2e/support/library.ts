import type { Locator, Page } from '@playwright/test';

const LONG_PRESS_MS = 900;

export function getButton(parent: Page | Locator, name: string) {
  return parent.getByRole('button', { name, exact: true });
}

/** Returns the list row of a document, whose accessible name continues with its subtitle. */
export function getDocumentRow(page: Page, title: string) {
  return page.getByRole('button', { name: new RegExp(`^${title} `) });
}

export function longPressRow(page: Page, title: string) {
  return getDocumentRow(page, title).click({ delay: LONG_PRESS_MS });
}

export function openLibrary(page: Page) {
  return page.getByRole('tab', { name: 'Library' }).click();
}

/** Opens a folder, Unfiled or Trash from the current list. */
export function openFolder(page: Page, name: string) {
  return page.getByRole('button', { name: new RegExp(`^${name}, \\d`) }).click();
}

export async function listBlobPaths(page: Page) {
  const paths = await page.evaluate(() => window.preview.platform.fileStore.listFilePaths());
  return paths.filter((path) => path.includes('/blobs/'));
}
