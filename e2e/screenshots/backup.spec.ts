import { readFileSync } from 'node:fs';

import { enterNewPin, enterPin } from '../support/access';
import {
  expectText,
  fillField,
  openSettingsRow,
  PASSPHRASE,
  pickBackupFile,
  pressButton,
  saveBackupFile,
  setCloudPassphrase,
  setConnectionType,
  signIn,
  submitRestorePassphrase,
} from '../support/backup';
import { captureScreen } from '../support/capture-screen';
import { addSampleDocuments, advanceTime } from '../support/controls';
import { test } from '../support/preview-test';

const TITLES = ['Passport', 'Drill receipt', 'Identity card'];

function configureServer(page, changes) {
  return page.evaluate(
    (value) => void Object.assign(window.preview.platform.backupService.simulatedServer, value),
    changes,
  );
}

/** Answers `answerCount` requests named `requestName`, and holds the later ones until the result is called. */
async function holdRequests(page, requestName, answerCount) {
  const handle = await page.evaluateHandle(
    ([heldName, maxAnswerCount]) => {
      const server = window.preview.platform.backupService.simulatedServer;
      const { interceptRequest } = server;
      const { promise, resolve } = Promise.withResolvers();
      let requestCount = 0;
      server.interceptRequest = async (name, handleRequest) => {
        if (name === heldName && requestCount++ >= maxAnswerCount) await promise;
        return interceptRequest(name, handleRequest);
      };
      return resolve;
    },
    [requestName, answerCount],
  );
  return () => handle.evaluate((resolve) => resolve());
}

async function createCloudBackup(page) {
  await addSampleDocuments(page, TITLES);
  await openSettingsRow(page, /^Cloud Backup/);
  await signIn(page);
  await setCloudPassphrase(page);
  await expectText(page, 'Backed up');
}

test('backup file and restore', async ({ page }) => {
  await addSampleDocuments(page, TITLES);
  await openSettingsRow(page, 'Save a backup file');
  await enterPin(page);
  await fillField(page, 'Backup passphrase', 'short');
  await pressButton(page, 'Choose where to save');
  await captureScreen(page, 'backup-file-passphrase');
  const fileBytes = readFileSync(await saveBackupFile(page));
  await captureScreen(page, 'backup-file-saved');
  await pressButton(page, 'Done');
  await addSampleDocuments(page, ['Washing machine warranty']);
  await page.getByRole('tab', { name: 'Home' }).click();
  await captureScreen(page, 'backup-home-outdated');

  await openSettingsRow(page, 'Restore a backup');
  await enterPin(page);
  await pickBackupFile(page, fileBytes.subarray(0, -1));
  await expectText(page, /^This backup is incomplete/);
  await captureScreen(page, 'restore-source');
  await pickBackupFile(page, fileBytes);
  await submitRestorePassphrase(page, 'not the passphrase');
  await expectText(page, 'Passphrase incorrect');
  await captureScreen(page, 'restore-passphrase');
  await submitRestorePassphrase(page);
  await expectText(page, 'Replace the vault on this phone?');
  await captureScreen(page, 'restore-data-loss');
  await page.evaluate(() => void (window.preview.platform.fileStore.freeByteCount = 1_000_000));
  await pressButton(page, 'Replace this vault');
  await expectText(page, 'The restore didn’t finish');
  await captureScreen(page, 'restore-failed');
  await page.evaluate(() => void (window.preview.platform.fileStore.freeByteCount = 1e9));
  await pressButton(page, 'Try again');
  await expectText(page, 'Choose a PIN to finish');
  await captureScreen(page, 'restore-pin');
  await enterNewPin(page);
  await expectText(page, /^3 documents · Backup file saved/);

  await addSampleDocuments(page, ['Washing machine warranty']);
  await pressButton(page, 'Lock');
  await pressButton(page, 'Forgot your PIN?');
  await pressButton(page, /^Restore a backup/);
  await page.getByRole('textbox').fill('replace');
  await pressButton(page, 'Choose a backup');
  await pickBackupFile(page, fileBytes);
  await submitRestorePassphrase(page);
  await expectText(page, /^1 document on this phone isn’t in the backup/);
  await captureScreen(page, 'restore-data-loss-locked');
});

test('cloud backup setup', async ({ page }) => {
  await addSampleDocuments(page, TITLES);
  await openSettingsRow(page, /^Cloud Backup/);
  await captureScreen(page, 'backup-cloud-sign-in');
  await page.getByRole('radio', { name: 'Create account' }).click();
  await fillField(page, 'Password', 'short');
  await pressButton(page, 'Create account');
  await captureScreen(page, 'backup-cloud-register');
  await page.getByRole('radio', { name: 'Sign in' }).click();
  await signIn(page);
  await expectText(page, 'One more step');
  await captureScreen(page, 'backup-cloud-no-passphrase');
  const releaseUploads = await holdRequests(page, 'putObject', 13);
  await setCloudPassphrase(page);
  await expectText(page, '2 of 3 documents are uploaded.');
  await captureScreen(page, 'backup-cloud-running');
  await releaseUploads();
  await expectText(page, 'Backed up');
  await advanceTime(page, 600_000);
  await captureScreen(page, 'backup-cloud-current');
  await pressButton(page, 'Delete account');
  await captureScreen(page, 'backup-cloud-delete-account');
});

test('cloud backup failures and check', async ({ page }) => {
  await createCloudBackup(page);
  await pressButton(page, /^Check my backup/);
  await fillField(page, 'Backup passphrase', PASSPHRASE);
  const releaseDownloads = await holdRequests(page, 'getObject', 10);
  await pressButton(page, 'Check backup');
  await expectText(page, '1 of 3 documents are checked.');
  await captureScreen(page, 'backup-check-running');
  await releaseDownloads();
  await expectText(page, 'Your backup restores');
  await captureScreen(page, 'backup-check-passed');
  await pressButton(page, 'Done');

  await setConnectionType(page, 'cellular');
  await page.evaluate(() => {
    const [{ objects }] = window.preview.platform.backupService.simulatedServer.accounts.values();
    const [hash] = objects.keys();
    objects.set(hash, Uint8Array.of(1));
  });
  await pressButton(page, /^Check my backup/);
  await fillField(page, 'Backup passphrase', PASSPHRASE);
  await pressButton(page, 'Check backup');
  await expectText(page, 'Your cloud backup is damaged');
  await captureScreen(page, 'backup-check-corrupt');
  await pressButton(page, /^Back to|^Back$/);
  await expectText(page, 'Backup needs repair');
  await captureScreen(page, 'backup-cloud-corrupt');
  await setConnectionType(page, 'wifi');
  await expectText(page, 'Backed up');

  await setConnectionType(page, 'offline');
  await addSampleDocuments(page, ['Washing machine warranty']);
  await captureScreen(page, 'backup-cloud-offline');
  await configureServer(page, { errorCode: 'serverError' });
  await setConnectionType(page, 'wifi');
  await expectText(page, 'Backup failed, try again');
  await captureScreen(page, 'backup-cloud-failed');
  await configureServer(page, { errorCode: null, quotaByteCount: 1000 });
  await pressButton(page, 'Back up now');
  await expectText(page, /^Your cloud storage is full/);
  await captureScreen(page, 'backup-cloud-quota');
  await configureServer(page, { errorCode: 'invalidToken' });
  await pressButton(page, 'Back up now');
  await expectText(page, /^You’ve been signed out/);
  await captureScreen(page, 'backup-cloud-signed-out');
});

test('cloud backup conflict', async ({ page }) => {
  await createCloudBackup(page);
  await page.reload();
  await expectText(page, 'Enter your PIN');
  await Promise.all([
    page.waitForEvent('load'),
    page.evaluate(() => void window.preview.resetDevice()),
  ]);
  await addSampleDocuments(page, ['Washing machine warranty']);
  await advanceTime(page, 86_400_000);
  await openSettingsRow(page, /^Cloud Backup/);
  await signIn(page);
  await expectText(page, 'Choose which copy to keep');
  await captureScreen(page, 'backup-conflict');
  await pressButton(page, 'Keep this device');
  await captureScreen(page, 'backup-conflict-data-loss');
  await pressButton(page, 'Replace the cloud copy');
  await setCloudPassphrase(page);
  await expectText(page, 'Backed up');
});
