import { setTimeout as waitForTimeout } from 'node:timers/promises';

import {
  act,
  fireEvent,
  fireEventAsync,
  renderAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { createCloudDevice, linkTestAccount, TEST_PASSPHRASE } from '../../../test/backup-devices';
import { createMemoryFile } from '../../../test/fakes/memory-file';
import { renderRoute } from '../../../test/render-route';
import { findButton, pressButton } from '../../../test/screen-queries';
import { activateTestVault, createFastKdfCrypto, TEST_PIN } from '../../../test/test-access';
import { addTestDocument } from '../../../test/test-documents';
import { createTestPlatform } from '../../../test/test-platform';
import { App } from '../../app';
import { findStagedDirectory } from '../../core/access/vault-directories';
import { startAutoBackup } from '../../core/backup/auto-backup';
import { getSyncJob } from '../../core/backup/cloud/sync-job';
import { uploadBackup } from '../../core/backup/cloud/upload-backup';
import { saveBackupFile } from '../../core/backup/file/save-backup-file';
import { launchApp, lockVault, setUpVault, stopApp, useLockStore } from '../../state/lock-store';

/** The tab navigator updates its state from a timer after a tab changes. */
const TAB_TRANSITION_MS = 200;

let platform;

beforeEach(async () => {
  stopApp();
  const testPlatform = await createTestPlatform();
  platform = { ...testPlatform, crypto: createFastKdfCrypto(testPlatform.crypto) };
});

async function enterPin() {
  await screen.findByLabelText('No digits entered');
  await waitFor(() => expect(screen.getByLabelText('0')).toBeEnabled());
  for (const digit of TEST_PIN) await fireEventAsync.press(screen.getByLabelText(digit));
}

async function fillField(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

/** Sets up a vault with one document, and renders `routeName` once the sync job is idle. */
async function openRoute(routeName) {
  await launchApp(platform);
  await setUpVault(platform, { pin: TEST_PIN, autoLockDelaySeconds: 60, biometricPrompt: null });
  const { vault } = useLockStore.getState();
  await addTestDocument(vault, { title: 'Passport' });
  await linkTestAccount(platform, vault);
  await startAutoBackup(vault);
  await renderRoute({ platform, vault }, routeName);
  await act(() => getSyncJob(vault).requestRun());
  return vault;
}

async function openRestoreInApp() {
  await (await activateTestVault(platform)).close();
  await renderAsync(<App platform={platform} />);
  await enterPin();
  await fireEventAsync.press(await screen.findByRole('tab', { name: 'Settings' }));
  await act(() => waitForTimeout(TAB_TRANSITION_MS));
  await fireEventAsync.press(await screen.findByText('Restore a backup'));
}

async function createOtherVaultFile() {
  const { ports, vault } = await createCloudDevice(['Lease', 'Receipt']);
  await saveBackupFile(vault, await ports.filePicker.pickDirectory(), TEST_PASSPHRASE);
  return ports.filePicker.savedFiles[0];
}

test('saves a backup file after the PIN and a repeated passphrase', async () => {
  await openRoute('SaveBackupFile');
  await enterPin();
  await fillField('Backup passphrase', TEST_PASSPHRASE);
  await fillField('Repeat passphrase', TEST_PASSPHRASE);
  await pressButton('Choose where to save');

  await screen.findByText('Backup file saved and checked');
  expect(platform.filePicker.savedFiles).toHaveLength(1);
});

describe('Cloud Backup', () => {
  test('shows the sign-in form with the previous account after a 401', async () => {
    const vault = await openRoute('CloudBackup');
    await screen.findByText('Backed up');
    platform.backupService.errorCode = 'invalidToken';
    await act(() => getSyncJob(vault).requestRun());

    expect(await screen.findByLabelText('Email')).toHaveDisplayValue('owner@example.com');
  });

  test('disables Back up now while offline', async () => {
    platform.network.setConnectionType('offline');
    await openRoute('CloudBackup');

    await screen.findByText('Offline — backup will run when connected');
    expect(await findButton('Back up now')).toBeDisabled();
  });

  test('repairs a backup that Check my backup finds corrupt', async () => {
    const vault = await openRoute('CloudBackup');
    const { objects } = platform.backupService.accounts.get('owner@example.com');
    const [[hash, expectedBytes]] = objects;
    objects.set(hash, Uint8Array.of(1));
    await pressButton(/Check my backup/);
    await fillField('Backup passphrase', TEST_PASSPHRASE);
    await pressButton('Check backup');
    fireEvent.press(await findButton('Repair backup'));
    await screen.findByText('Backed up');
    await act(() => getSyncJob(vault).requestRun());

    expect(objects.get(hash)).toEqual(expectedBytes);
  });

  test('says how many documents keeping this device drops', async () => {
    const otherDevice = await createCloudDevice(['Lease', 'Receipt'], platform.backupService);
    await uploadBackup(otherDevice.vault, otherDevice.session);
    await openRoute('CloudBackup');
    await pressButton('Keep this device');

    expect(
      await screen.findByText(/^2 documents in the cloud aren’t on this phone/),
    ).toBeOnTheScreen();
  });
});

describe('Restore', () => {
  async function submitOtherVaultFile() {
    await enterPin();
    await pressButton(/From a backup file/);
    await submitPassphrase();
  }

  async function submitPassphrase() {
    await fillField('Backup passphrase', TEST_PASSPHRASE);
    await pressButton('Restore');
  }

  test('says how many documents it drops before it replaces the vault', async () => {
    platform.filePicker.nextFiles.push(await createOtherVaultFile());
    await openRoute('Restore');
    await submitOtherVaultFile();

    expect(
      await screen.findByText(/^1 document on this phone isn’t in the backup/),
    ).toBeOnTheScreen();
  });

  test('counts again after a notification has opened another screen', async () => {
    platform.filePicker.nextFiles.push(await createOtherVaultFile());
    await openRestoreInApp();
    await submitOtherVaultFile();
    await screen.findByText('Choose a PIN to finish');
    await act(async () => {
      const documentId = await addTestDocument(useLockStore.getState().vault);
      platform.notificationScheduler.tapNotification({ documentId });
    });
    await screen.findByRole('heading', { name: 'Test document' });
    await pressButton('Back');
    await fillField('Backup passphrase', TEST_PASSPHRASE);
    await pressButton('Restore');

    expect(
      await screen.findByText(/^1 document on this phone isn’t in the backup/),
    ).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    test('deletes the staged files when the back button leaves a failed restore', async () => {
      platform.fileStore.freeByteCount = 0;
      platform.filePicker.nextFiles.push(await createOtherVaultFile());
      await openRoute('Restore');
      await submitOtherVaultFile();
      fireEvent.press(await findButton('Replace this vault'));
      await screen.findByText('The restore didn’t finish');
      await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

      await waitFor(async () => expect(await findStagedDirectory(platform)).toBeNull());
    });
  }

  test('continues with the picked file after a lock', async () => {
    platform.filePicker.nextFiles.push(await createOtherVaultFile());
    await openRestoreInApp();
    await enterPin();
    await pressButton(/From a backup file/);
    await act(async () => lockVault());
    await enterPin();
    await screen.findByText('Enter your PIN to restore a backup.');
    await enterPin();

    expect(await screen.findByText('Saved just now · 2 documents')).toBeOnTheScreen();
  });

  test('refuses another kind of file, and deletes its copy', async () => {
    const file = createMemoryFile('notes.txt', new Uint8Array(100));
    platform.filePicker.nextFiles.push(file);
    await renderAsync(<App platform={platform} />);
    await pressButton('Restore a backup');
    await pressButton(/From a backup file/);

    await screen.findByText(/^That isn’t a Paperlatch backup/);
    expect(file.isCopyDeleted).toBe(true);
  });
});
