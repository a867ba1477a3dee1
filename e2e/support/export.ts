import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { expect, type Page } from '@playwright/test';

import type { RenderedSamplePage } from '../../dev/src/sample-vault/sample-pages';

export async function readSamplePage(pageName: string): Promise<RenderedSamplePage> {
  const path = join(__dirname, `../../dev/public/sample-pages/${pageName}.json`);
  return JSON.parse(await readFile(path, 'utf8'));
}

export function getExportSheet(page: Page) {
  return page.getByRole('dialog', { name: 'Share', exact: true });
}

/** Opens the document from Home, and then its Export sheet. */
export async function openExportSheet(page: Page, title: string) {
  await page.getByRole('button', { name: title }).first().click();
  await page.getByRole('button', { name: 'Share', exact: true }).click();
  await expect(getExportSheet(page).getByRole('checkbox').first()).toBeVisible();
}

/** Selects every document in Library, starting with `title`, and opens the Export sheet. */
export async function openExportSheetForLibrary(page: Page, title: string) {
  await page.getByRole('tab', { name: 'Library' }).click();
  await page.getByRole('button', { name: title }).click({ delay: 700 });
  await page.getByRole('button', { name: 'Select all' }).click();
  await page.getByRole('button', { name: 'Share', exact: true }).click();
  await expect(getExportSheet(page).getByRole('checkbox').first()).toBeVisible();
}

export async function selectPages(page: Page, pageNumbers: readonly number[]) {
  await page.getByRole('button', { name: 'Select none' }).click();
  for (const pageNumber of pageNumbers) {
    await page.getByRole('checkbox', { name: `Page ${pageNumber}` }).click();
  }
}

/** Converts fractions of the page in the redaction editor to viewport coordinates. */
async function getViewportPoint(page: Page, x: number, y: number): Promise<[number, number]> {
  const image = page
    .getByRole('img', { name: /hidden area/ })
    .locator('img')
    .first();
  await expect(image).toBeVisible();
  const box = (await image.boundingBox())!;
  return [box.x + x * box.width, box.y + y * box.height];
}

export async function tapWord(page: Page, pageName: string, text: string) {
  const { ocrResult } = await readSamplePage(pageName);
  const { x, y, width, height } = ocrResult.words.find((word) => word.text === text)!.box;
  await page.mouse.click(...(await getViewportPoint(page, x + width / 2, y + height / 2)));
}

/** `start` and `end` are fractions of the page. */
export async function dragBox(page: Page, start: [number, number], end: [number, number]) {
  await page.mouse.move(...(await getViewportPoint(page, ...start)));
  await page.mouse.down();
  await page.mouse.move(...(await getViewportPoint(page, ...end)), { steps: 5 });
  await page.mouse.up();
}
