import { completeSetup } from '../support/access';
import { scanSamples } from '../support/camera';
import { captureScreen } from '../support/capture-screen';
import { getFixturePath, importFiles, openFilePicker } from '../support/import';
import { expect, test } from '../support/preview-test';
import { setFreeByteCount } from '../support/storage';

test.beforeEach(({ page }) => completeSetup(page));

test('page editor', async ({ page }) => {
  await scanSamples(page, ['insurance-1.jpg', 'insurance-2.jpg', 'id-card-front.jpg']);
  await expect(page.getByRole('radio', { name: 'B&W' }).locator('img')).toBeVisible();
  await captureScreen(page, 'page-editor');

  await page.getByRole('tab', { name: 'Page 2' }).click();
  await page.getByRole('radio', { name: 'B&W' }).click();
  await page.getByRole('button', { name: 'Rotate' }).click();
  await expect(page.getByRole('img', { name: 'Preview of page 2' }).locator('img')).toHaveCount(2);
  await captureScreen(page, 'page-editor-edited');

  await page.getByRole('tab', { name: 'Page 3' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await captureScreen(page, 'page-editor-leave');

  await page.getByRole('button', { name: 'Finish later' }).click();
  await captureScreen(page, 'home-unfinished-scan');
});

test('page editor without pages', async ({ page }) => {
  await importFiles(page, [getFixturePath('exif-1.jpg')]);
  await expect(page.getByRole('radio', { name: 'B&W' }).locator('img')).toBeVisible();
  await captureScreen(page, 'page-editor-one-page');
  await page.getByRole('button', { name: 'Delete' }).click();
  await captureScreen(page, 'page-editor-empty');
});

test('import questions and progress', async ({ page }) => {
  await importFiles(
    page,
    ['password.pdf', '60-pages.pdf', 'exif-1.jpg', 'gray.jpg'].map(getFixturePath),
  );
  await captureScreen(page, 'import-combine');
  await page.getByRole('button', { name: /^One document/ }).click();

  await page.getByLabel('PDF password').fill('incorrect');
  await page.getByRole('button', { name: 'Unlock and import' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'import-password');
  await page.getByRole('button', { name: 'Skip this file' }).click();

  await expect(page.getByText('Split into 2 documents?')).toBeVisible();
  await captureScreen(page, 'import-split');
  await page.getByRole('button', { name: 'Split and import' }).click();
  await captureScreen(page, 'import-progress');
});

test('import failures', async ({ page }) => {
  const fileChooser = await openFilePicker(page);
  await fileChooser.setFiles([
    { name: 'Statement.pdf', mimeType: 'application/pdf', buffer: Buffer.alloc(0) },
    {
      name: 'Tenancy_agreement_for_the_ground_floor_flat_signed_by_both_parties_final.docx',
      mimeType: 'application/octet-stream',
      buffer: Buffer.from('PK'),
    },
  ]);
  await expect(page.getByText('2 files weren’t imported')).toBeVisible();
  await captureScreen(page, 'import-failures');
});

test('storage problems and slow rendering', async ({ page }) => {
  await setFreeByteCount(page, 0);
  await importFiles(page, ['exif-1.jpg', 'gray.jpg'].map(getFixturePath));
  await expect(page.getByText('Less than 100 MB is free, so files')).toBeVisible();
  await captureScreen(page, 'import-low-storage');

  await page.getByRole('button', { name: /^One document/ }).click();
  await expect(page.getByText('The import stopped')).toBeVisible();
  await captureScreen(page, 'import-interrupted');

  await setFreeByteCount(page, 1_000_000_000);
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByRole('radio', { name: 'B&W' }).locator('img')).toBeVisible();
  await page.evaluate(() => {
    window.preview.platform.fileStore.readFile = async () => null;
  });
  await page.getByRole('radio', { name: 'B&W' }).click();
  await expect(page.getByText(/damaged/)).toBeVisible();
  await captureScreen(page, 'page-editor-damaged');

  await page.evaluate(() => {
    window.preview.platform.fileStore.readFile = () => new Promise(() => {});
  });
  await page.getByRole('button', { name: 'Apply to all pages' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Finishing your pages')).toBeVisible();
  await captureScreen(page, 'page-editor-rendering');
});
