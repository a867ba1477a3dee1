import { completeSetup } from '../support/access';
import {
  captureSample,
  dragHandle,
  openCamera,
  scanSamples,
  showCameraSample,
} from '../support/camera';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/preview-test';
import { setFreeByteCount } from '../support/storage';

test.beforeEach(({ page }) => completeSetup(page));

test('camera', async ({ page }) => {
  await openCamera(page);
  await captureScreen(page, 'capture-searching');

  await captureSample(page, 'insurance-2.jpg');
  await expect(page.getByText('Scanned. Show the next page')).toBeVisible();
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

test('camera with low storage', async ({ page }) => {
  await setFreeByteCount(page, 80_000_000);
  await openCamera(page);
  await expect(page.getByText('Less than 100 MB')).toBeVisible();
  await captureScreen(page, 'capture-low-storage');
});

test('camera problems', async ({ page }) => {
  await showCameraSample(page, 'A camera error');
  await page.getByRole('button', { name: 'Scan', exact: true }).click();
  await expect(page.getByText('The camera stopped')).toBeVisible();
  await captureScreen(page, 'capture-error');

  await showCameraSample(page, 'No camera');
  await page.getByRole('button', { name: 'Try again' }).click();
  await captureScreen(page, 'capture-no-camera');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.evaluate(`window.preview.platform.camera.permission.status = 'blocked'`);
  await page.getByRole('button', { name: 'Scan', exact: true }).click();
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await captureScreen(page, 'capture-denied');
});

test('crop and retake', async ({ page }) => {
  await scanSamples(page, ['insurance-1.jpg']);
  await page.getByRole('button', { name: 'Crop' }).click();
  await expect(page.getByRole('button', { name: 'Top edge' })).toBeVisible();
  await captureScreen(page, 'crop');

  await dragHandle(page, 'Bottom right corner', { x: 6, y: 6 });
  await captureScreen(page, 'crop-magnifier');
  await page.mouse.up();
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('button', { name: 'Rotate' }).click();
  await page.getByRole('button', { name: 'Crop' }).click();
  await expect(page.getByRole('button', { name: 'Top edge' })).toBeVisible();
  await captureScreen(page, 'crop-rotated');
  await page.getByRole('button', { name: 'Close' }).click();

  await openCamera(page, 'Retake');
  await showCameraSample(page, 'insurance-1.jpg');
  await captureScreen(page, 'capture-retake');
});
