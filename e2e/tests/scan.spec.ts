import type { Locator, Page } from '@playwright/test';

import { completeSetup, enterPin, setAppState } from '../support/access';
import { scanSamples } from '../support/camera';
import { advanceTime } from '../support/controls';
import { getFixturePath, importFiles, openFilePicker } from '../support/import';
import { expect, test } from '../support/preview-test';

const LONG_PRESS_MS = 700;

async function dragElement(page: Page, element: Locator, offset: { x: number; y: number }) {
  await element.hover();
  const box = (await element.boundingBox())!;
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_MS);
  await page.mouse.move(box.x + box.width / 2 + offset.x, box.y + box.height / 2 + offset.y, {
    steps: 10,
  });
  await page.waitForTimeout(LONG_PRESS_MS);
  await page.mouse.up();
}

/** Returns the image's aspect ratio, its largest channel difference, and its black and white fractions. */
function measureImage(image: Locator) {
  return image.evaluate(async (element: HTMLImageElement) => {
    await element.decode();
    const { naturalWidth: width, naturalHeight: height } = element;
    const context = new OffscreenCanvas(width, height).getContext('2d')!;
    context.drawImage(element, 0, 0);
    const { data } = context.getImageData(0, 0, width, height);
    const result = {
      aspectRatio: height / width,
      maxChroma: 0,
      blackFraction: 0,
      whiteFraction: 0,
    };
    for (let offset = 0; offset < data.length; offset += 4) {
      const channels = data.subarray(offset, offset + 3);
      const [min, max] = [Math.min(...channels), Math.max(...channels)];
      result.maxChroma = Math.max(result.maxChroma, max - min);
      if (max < 30) result.blackFraction += 1 / (width * height);
      if (min > 240) result.whiteFraction += 1 / (width * height);
    }
    return result;
  });
}

function clickButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

test.beforeEach(({ page }) => completeSetup(page));

test('acceptance 2: a cropped 3-page scan in B&W is listed with a B&W thumbnail', async ({
  page,
}) => {
  await scanSamples(page, ['insurance-1.jpg', 'insurance-2.jpg', 'insurance-3.jpg']);
  const scannedImage = await measureImage(page.getByRole('tab', { name: 'Page 1' }).locator('img'));

  await clickButton(page, 'Crop');
  await dragElement(page, page.getByRole('button', { name: 'Bottom left corner' }), {
    x: 0,
    y: -90,
  });
  await dragElement(page, page.getByRole('button', { name: 'Bottom right corner' }), {
    x: -12,
    y: -90,
  });
  await clickButton(page, 'Done');
  await page.getByRole('radio', { name: 'B&W' }).click();
  await clickButton(page, 'Save');
  await page.getByRole('textbox', { name: 'Title' }).fill('Car insurance');
  await clickButton(page, 'Save');
  await clickButton(page, 'Back to Home');
  await page.getByRole('tab', { name: 'Library' }).click();

  const row = page.getByRole('button', { name: /^Car insurance/ });
  await expect(row).toContainText('3 pages');
  const thumbnail = await measureImage(row.locator('img'));
  expect(scannedImage.aspectRatio - thumbnail.aspectRatio).toBeGreaterThan(0.15);
  expect(scannedImage.maxChroma).toBeGreaterThan(100);
  expect(thumbnail.maxChroma).toBe(0);
  expect(thumbnail.whiteFraction).toBeGreaterThan(0.85);
  expect(thumbnail.blackFraction).toBeGreaterThan(2 * scannedImage.blackFraction);
});

test('a reordered scan is offered again after a cold start', async ({ page }) => {
  await importFiles(page, ['exif-1.jpg', 'transparent.png'].map(getFixturePath));
  await page.getByRole('button', { name: /^One document/ }).click();
  const firstTab = page.getByRole('tab', { name: 'Page 1' });
  const draggedUri = await firstTab.locator('img').getAttribute('src');
  await dragElement(page, firstTab, { x: 70, y: 0 });
  await expect(page.getByRole('heading', { name: 'Page 2 of 2' })).toBeVisible();

  await page.reload();
  await enterPin(page);
  await clickButton(page, 'Continue');

  await expect(page.getByRole('tab', { name: 'Page 2' }).locator('img')).toHaveAttribute(
    'src',
    draggedUri!,
  );
});

test('a file that is picked while the vault locks is imported after the unlock', async ({
  page,
}) => {
  const fileChooser = await openFilePicker(page);
  await setAppState(page, 'background');
  await advanceTime(page, 180_000);
  await setAppState(page, 'active');
  await fileChooser.setFiles(getFixturePath('photo.heic'));

  await enterPin(page);

  await expect(page.getByRole('heading', { name: 'Page 1 of 1' })).toBeVisible();
});
