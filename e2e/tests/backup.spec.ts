import { readFileSync } from 'node:fs';

import { startServerProcess } from '../../apps/server/test/server-process';
import { createTestDatabase } from '../../apps/server/test/test-database';
import { enterNewPin, enterPin } from '../support/access';
import {
  ACCOUNT,
  expectText,
  fillField,
  openSettingsRow,
  pickBackupFile,
  pressButton,
  saveBackupFile,
  setCloudPassphrase,
  setConnectionType,
  signIn,
  submitRestorePassphrase,
} from '../support/backup';
import { scanSamples } from '../support/camera';
import { addDocuments, addSampleDocuments, listPendingNotifications } from '../support/controls';
import { getButton, getDocumentRow, openLibrary } from '../support/library';
import { expect, setStartTime, test as previewTest } from '../support/preview-test';

const test = previewTest.extend({
  /** The real server, on its own schema of the PostgreSQL database at `DATABASE_URL`. */
  serverUrl: async ({ baseURL }, runTest) => {
    const database = await createTestDatabase();
    const server = await startServerProcess({
      DATABASE_URL: database.url,
      CORS_ORIGINS: new URL(baseURL).origin,
    });
    await runTest(server.url);
    await server.stopServer();
    await database.dropSchema();
  },
  /** Another phone, which shares no storage with `page`. */
  secondPage: async ({ browser }, runTest) => {
    const context = await browser.newContext();
    await setStartTime(context);
    const page = await context.newPage();
    await page.goto('/');
    await runTest(page);
    await context.close();
  },
});

function readDeviceState(page) {
  return page.evaluate(async () => {
    const { fileStore, secureStore } = window.preview.platform;
    return { filePaths: await fileStore.listFilePaths(), secureItems: [...secureStore.items] };
  });
}

test('acceptance 11: a second device restores 12 documents, and a wrong passphrase changes nothing', async ({
  serverUrl,
  page,
  secondPage,
}) => {
  const titles = Array.from('ABCDEFGHIJKL', (letter) => `Receipt ${letter}`);
  await addDocuments(
    page,
    titles.map((title) => ({ title, pageNames: ['receipt'] })),
  );
  await openSettingsRow(page, /^Cloud Backup/);
  await page.getByRole('radio', { name: 'Create account' }).click();
  await fillField(page, 'Email', ACCOUNT.email);
  await fillField(page, 'Password', ACCOUNT.password);
  await fillField(page, 'Repeat password', ACCOUNT.password);
  await fillField(page, 'Server address', serverUrl);
  await pressButton(page, 'Create account');
  await setCloudPassphrase(page);
  await expectText(page, 'Backed up');

  await pressButton(secondPage, 'Restore a backup');
  await pressButton(secondPage, /^From Cloud Backup/);
  await signIn(secondPage, serverUrl);
  await expectText(secondPage, /^Saved .* · 12 documents$/);
  await submitRestorePassphrase(secondPage, 'not the passphrase');
  await expectText(secondPage, 'Passphrase incorrect');
  expect(await readDeviceState(secondPage)).toEqual({ filePaths: [], secureItems: [] });

  await submitRestorePassphrase(secondPage);
  await enterNewPin(secondPage, '2468');
  await expectText(secondPage, /^12 documents · Backed up/);
  await openLibrary(secondPage);
  for (const title of titles.toReversed()) {
    await getDocumentRow(secondPage, title).click();
    await expect(secondPage.getByRole('heading', { name: title })).toBeVisible();
    const pageImage = secondPage.getByAltText('Page 1');
    await expect.poll(() => pageImage.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
    await pressButton(secondPage, 'Back to Library');
  }
});

test('acceptance 12: offline, Back up now is disabled while scanning, OCR and search work', async ({
  page,
}) => {
  await addSampleDocuments(page, ['Passport']);
  await openSettingsRow(page, /^Cloud Backup/);
  await signIn(page);
  await setCloudPassphrase(page);
  await expectText(page, 'Backed up');

  await setConnectionType(page, 'offline');
  await expectText(page, 'Offline — backup will run when connected');
  await expect(getButton(page, 'Back up now')).toBeDisabled();

  await pressButton(page, 'Back to Settings');
  await scanSamples(page, ['receipt.jpg']);
  await pressButton(page, 'Save');
  await fillField(page, 'Title', 'Hardware shop');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back to Settings');
  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByRole('searchbox').fill('bosch');
  await expect(getDocumentRow(page, 'Hardware shop')).toBeVisible();

  await page.getByRole('tab', { name: 'Home' }).click();
  await expectText(page, /^2 documents · Last backup .* · 1 change since$/);
  await setConnectionType(page, 'wifi');
  await expectText(page, '2 documents · Backed up just now');
});

test('a backup file recovers a forgotten PIN and schedules the reminders again', async ({
  page,
}) => {
  await addSampleDocuments(page, ['Drill receipt']);
  await openSettingsRow(page, 'Save a backup file');
  await enterPin(page);
  const fileBytes = readFileSync(await saveBackupFile(page));
  const expectedNotifications = await listPendingNotifications(page);
  expect(expectedNotifications).not.toEqual([]);

  await page.reload();
  await pressButton(page, 'Forgot your PIN?');
  await page.evaluate(() => window.preview.platform.notificationScheduler.removeAllNotifications());
  await pressButton(page, /^Restore a backup/);
  await page.getByRole('textbox').fill('replace');
  await pressButton(page, 'Choose a backup');
  await pickBackupFile(page, fileBytes);
  await submitRestorePassphrase(page);
  await expectText(page, 'Choose a PIN to finish');
  await enterNewPin(page, '2468');
  await expectText(page, '1 document restored');
  await expect.poll(() => listPendingNotifications(page)).toEqual(expectedNotifications);

  await page.reload();
  await enterPin(page, '2468');
  await expectText(page, /^1 document · Backup file saved/);
});
