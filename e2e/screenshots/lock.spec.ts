import { completeSetup, enterNewPin, enterPin, enterWrongPins } from '../support/access';
import { captureScreen } from '../support/capture-screen';
import { addDocuments, addSampleDocuments, advanceTime } from '../support/controls';
import { expect, test } from '../support/preview-test';

const TWO_WEEKS_MS = 14 * 24 * 3_600_000;

test('setup', async ({ page }) => {
  await expect(page.getByText('Scan anything')).toBeVisible();
  await captureScreen(page, 'setup-welcome');

  await page.getByRole('button', { name: 'Get started' }).click();
  await enterPin(page, '123456');
  await captureScreen(page, 'setup-create-pin');

  await page.getByRole('button', { name: 'Continue' }).click();
  await enterPin(page, '123');
  await captureScreen(page, 'setup-confirm-pin');

  await enterPin(page, '000');
  await captureScreen(page, 'setup-pin-mismatch');

  await enterNewPin(page);
  await captureScreen(page, 'setup-options');

  await page.evaluate(() => (window.preview.platform.fileStore.freeByteCount = 0));
  await page.getByRole('button', { name: 'Create my vault' }).click();
  await expect(page.getByText('Your vault couldn’t be created')).toBeVisible();
  await captureScreen(page, 'setup-failed');
});

test('lock screen', async ({ page }) => {
  const lockButton = page.getByRole('button', { name: 'Lock', exact: true });
  await completeSetup(page, { hasBiometrics: true });
  await advanceTime(page, TWO_WEEKS_MS);
  await lockButton.click();
  await expect(page.getByText('every 14 days')).toBeVisible();
  await captureScreen(page, 'lock-pin-due');

  await enterPin(page);
  await lockButton.click();
  await captureScreen(page, 'lock');

  await page.evaluate(() => window.preview.platform.secureStore.authenticatedItems.clear());
  await page.getByRole('button', { name: 'Unlock with Face ID' }).click();
  await captureScreen(page, 'lock-enrolment-changed');

  await enterWrongPins(page, 3);
  await expect(page.getByText('2 more tries')).toBeVisible();
  await captureScreen(page, 'lock-wrong-pin');

  await enterWrongPins(page, 2);
  await expect(page.getByText('Too many wrong PINs')).toBeVisible();
  await captureScreen(page, 'lock-lockout');

  await page.getByRole('button', { name: 'Forgot your PIN?' }).click();
  await captureScreen(page, 'lock-forgot-pin');

  await page.getByRole('button', { name: 'Erase and start again' }).click();
  await page.getByRole('textbox').fill('erase');
  await captureScreen(page, 'lock-typed-confirmation');
});

test('recovery', async ({ page }) => {
  const retryButton = page.getByRole('button', { name: 'Try again' });
  await completeSetup(page);
  await page.getByRole('button', { name: 'Lock', exact: true }).click();
  await page.evaluate(async () => {
    const { fileStore } = window.preview.platform;
    for (const path of await fileStore.listFilePaths())
      await fileStore.writeFile(path, new Uint8Array());
  });
  await enterPin(page);
  await expect(page.getByText('Your vault couldn’t be opened')).toBeVisible();
  await captureScreen(page, 'recovery-corrupt-database');

  await page.evaluate(() => window.preview.platform.secureStore.items.clear());
  await retryButton.click();
  await expect(page.getByText('Your vault’s key is missing')).toBeVisible();
  await captureScreen(page, 'recovery-missing-key');

  await page.evaluate(() =>
    window.preview.platform.secureStore.setItem('paperlatch.access', '{"version":2}'),
  );
  await retryButton.click();
  await expect(page.getByText('Update Paperlatch')).toBeVisible();
  await captureScreen(page, 'recovery-newer-version');

  await page.evaluate(() => {
    window.preview.platform.secureStore.items.get = () => {
      throw new Error('The secure store is unavailable');
    };
  });
  await retryButton.click();
  await expect(page.getByText('storage didn’t respond')).toBeVisible();
  await captureScreen(page, 'recovery-storage-error');
});

test('erasing', async ({ page }) => {
  await addDocuments(page, []);
  await page.evaluate(() => {
    window.preview.platform.fileStore.deletePath = () => new Promise(() => undefined);
  });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Erase vault' }).click();
  await enterPin(page);
  await page.getByRole('dialog').getByRole('button', { name: 'Erase vault' }).click();
  await expect(page.getByText('Erasing your vault')).toBeVisible();
  await captureScreen(page, 'lock-erasing');
});

test('render error', async ({ page }) => {
  await addDocuments(page, []);
  await expect(page.getByText('No documents yet')).toBeVisible();
  await page.evaluate(() => {
    // React logs each error that a boundary catches.
    Object.assign(console, { error: () => undefined });
    window.preview.platform.clock.getElapsedMs = () => {
      throw new Error('The clock is unavailable');
    };
  });
  await page.getByRole('button', { name: 'Lock', exact: true }).click();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen(page, 'lock-render-error');
});

test('settings', async ({ page }) => {
  const backButton = page.getByRole('button', { name: /^Back( to Settings)?$/ });
  await addSampleDocuments(page, ['Old lease', 'Drill receipt']);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await captureScreen(page, 'settings');

  await page.getByRole('button', { name: 'Auto-lock' }).click();
  await captureScreen(page, 'settings-auto-lock');
  await page.getByRole('radio', { name: 'Immediately' }).click();

  await page.getByRole('button', { name: 'Storage' }).click();
  await captureScreen(page, 'settings-storage');
  await backButton.click();

  await page.getByRole('switch', { name: 'Face ID' }).click();
  await captureScreen(page, 'settings-enable-biometrics');
  await enterPin(page);

  await page.getByRole('button', { name: 'Change PIN' }).click();
  await captureScreen(page, 'settings-change-pin');
  await backButton.click();

  await page.getByRole('button', { name: 'Erase vault' }).click();
  await enterPin(page);
  await expect(page.getByRole('dialog')).toContainText('its 2 documents');
  await captureScreen(page, 'settings-erase');
});
