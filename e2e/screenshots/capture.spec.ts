import type { Page } from '@playwright/test';

import { completeSetup } from '../support/access';
import { captureSample, openCamera, showCameraSample } from '../support/camera';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/preview-test';

function setFreeByteCount(page: Page, byteCount: number) {
  return page.evaluate(`window.preview.platform.fileStore.freeByteCount = ${byteCount}`);
}

test.beforeEach(({ page }) => completeSetup(page));

test('camera', async ({ page }) => {
  await openCamera(page);
  await captureScreen(page, 'capture-searching');

  await captureSample(page, 'insurance-2.jpg');
  await showCameraSample(page, 'insurance-1.jpg');
  await expect(page.getByText('Tap the shutter to scan')).toBeVisible();
  await captureScreen(page, 'capture');

  await showCameraSample(page, 'id-card-front.jpg');
  await page.getByRole('radio', { name: 'ID card' }).click();
  await captureScreen(page, 'capture-id-card');

  await setFreeByteCount(page, 0);
  await page.getByRole('button', { name: 'Take photo' }).click();
  await expect(page.getByText('That page wasn’t saved')).toBeVisible();
  await captureScreen(page, 'capture-storage-full');

  await page.getByRole('button', { name: 'Close' }).click();
  await captureScreen(page, 'capture-discard');
});
