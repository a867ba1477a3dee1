import { expect, type Page } from '@playwright/test';

import { enterPin } from './access';

export const ACCOUNT = { email: 'owner@example.com', password: 'preview-password' };
export const PASSPHRASE = 'correct horse battery';

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function fillField(page: Page, name: string, text: string) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

export function expectText(page: Page, text: string | RegExp) {
  return expect(
    page.getByRole('main').getByText(text, { exact: true }).filter({ visible: true }),
  ).toBeVisible();
}

export async function openSettingsRow(page: Page, name: string | RegExp) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, name);
}

/** Without `serverUrl`, signs in to the preview's simulated server with its test login. */
export async function signIn(page: Page, serverUrl = 'backup.example.com') {
  await fillField(page, 'Email', ACCOUNT.email);
  await fillField(page, 'Password', ACCOUNT.password);
  await fillField(page, 'Server address', serverUrl);
  await pressButton(page, 'Sign in');
}

async function fillNewPassphrase(page: Page) {
  await fillField(page, 'Backup passphrase', PASSPHRASE);
  await fillField(page, 'Repeat passphrase', PASSPHRASE);
}

/** Starts on Cloud Backup, signed in. The first backup follows by itself. */
export async function setCloudPassphrase(page: Page) {
  await pressButton(page, 'Set a backup passphrase');
  await enterPin(page);
  await fillNewPassphrase(page);
  await pressButton(page, 'Save passphrase');
}

export async function submitRestorePassphrase(page: Page, passphrase = PASSPHRASE) {
  await fillField(page, 'Backup passphrase', passphrase);
  await pressButton(page, 'Restore');
}

/** Starts on the passphrase form of Save a backup file, and returns the path of the download. */
export async function saveBackupFile(page: Page) {
  await fillNewPassphrase(page);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Choose where to save'),
  ]);
  await expectText(page, 'Backup file saved and checked');
  return download.path();
}

export async function pickBackupFile(page: Page, buffer: Buffer) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, /^From a backup file/),
  ]);
  await fileChooser.setFiles({
    name: 'backup.paperlatch',
    mimeType: 'application/octet-stream',
    buffer,
  });
}

export function setConnectionType(page: Page, connectionType: 'wifi' | 'cellular' | 'offline') {
  return page.evaluate(
    (value) => window.preview.platform.network.setConnectionType(value),
    connectionType,
  );
}
