import { completeSetup } from '../support/access';
import { scanSamples } from '../support/camera';
import { addSampleDocuments } from '../support/controls';
import { expect, test } from '../support/preview-test';

test('acceptance 3: a saved scan of a passport suggests its expiry date', async ({ page }) => {
  const saveButton = page.getByRole('button', { name: 'Save', exact: true });
  await completeSetup(page);
  await scanSamples(page, ['passport.jpg']);
  await saveButton.click();
  await expect(page.getByRole('heading', { name: 'Details' })).toBeVisible();
  await saveButton.click();

  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await page.getByRole('button', { name: /^Edit details/ }).click();
  await expect(page.getByRole('button', { name: 'Expiry date None' })).toBeVisible();
  await page.getByRole('button', { name: 'Detected 14/03/2031 — use?' }).click();
  await saveButton.click();

  await expect(page.getByRole('heading', { name: /^Scan 2027-01-10/ })).toBeVisible();
  await expect(page.getByText('14 Mar 2031', { exact: true })).toBeVisible();
});

test('files a document in a folder that is created from Details', async ({ page }) => {
  await addSampleDocuments(page, ['Passport']);
  await page
    .getByRole('button', { name: /^Passport/ })
    .first()
    .click();
  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await page.getByRole('button', { name: /^Edit details/ }).click();

  await page.getByRole('button', { name: 'Folder Identity' }).click();
  await page.getByRole('button', { name: 'New folder' }).click();
  await page.getByRole('textbox', { name: 'Folder name' }).fill('Holidays');
  await page.getByRole('button', { name: 'Create folder' }).click();
  await expect(page.getByRole('button', { name: 'Folder Holidays' })).toBeVisible();
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(page.getByText('Passport · Holidays')).toBeVisible();
});
