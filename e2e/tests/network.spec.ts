import type { Request } from '@playwright/test';

import { completeSetup, enterPin } from '../support/access';
import { scanSamples } from '../support/camera';
import { expect, test } from '../support/preview-test';

/** The preview loads these from its own server. On a phone they are part of the app or the OS. */
const STATIC_PATH_PATTERN =
  /^\/($|(_expo|assets|samples|vendor)\/|favicon\.svg$|preview\.css$|.*\.bundle$)/;

function isLocalResource(request: Request, previewOrigin: string) {
  const { protocol, origin, pathname } = new URL(request.url());
  if (protocol === 'blob:' || protocol === 'data:') return true;
  return (
    request.method() === 'GET' && origin === previewOrigin && STATIC_PATH_PATTERN.test(pathname)
  );
}

test('makes no network request from setup through scanning, OCR, search and sharing', async ({
  page,
  context,
}) => {
  const requests: Request[] = [];
  context.on('request', (request) => requests.push(request));

  await completeSetup(page);
  await scanSamples(page, ['receipt.jpg']);
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Hardware shop');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('heading', { name: 'Hardware shop' })).toBeVisible();
  await page.reload();
  await enterPin(page);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByRole('searchbox').fill('bosch');
  await page.getByRole('button', { name: /^Hardware shop/ }).click();
  await page.getByRole('button', { name: 'Share', exact: true }).click();
  await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Share 1 page' }).click(),
  ]);

  const previewOrigin = new URL(page.url()).origin;
  const networkRequests = requests.filter((request) => !isLocalResource(request, previewOrigin));
  expect(requests).not.toHaveLength(0);
  expect(networkRequests.map((request) => request.url())).toEqual([]);
});
