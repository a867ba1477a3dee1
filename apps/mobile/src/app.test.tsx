import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';

import { enterPin } from '../test/enter-pin';
import { pressButton } from '../test/screen-queries';
import { activateTestVault, createFastKdfCrypto, TEST_PIN, WRONG_PIN } from '../test/test-access';
import { createTestPlatform, type TestPlatform } from '../test/test-platform';
import { waitForTabTransition } from '../test/wait-for-tab-transition';
import { App } from './app';
import { ACCESS_RECORD_KEY } from './core/access/access-record';
import { enableBiometricUnlock } from './core/access/biometric-unlock';
import { DAY_MS } from './core/dates/calendar-date';
import type { AppLifecycleState } from './core/ports/app-lifecycle';
import { showSnackbar } from './state/snackbar-store';

let platform: TestPlatform;

beforeEach(async () => {
  const testPlatform = await createTestPlatform();
  platform = { ...testPlatform, crypto: createFastKdfCrypto(testPlatform.crypto) };
});

function renderApp() {
  return renderAsync(<App platform={platform} />);
}

async function createLockedVault({ pin = TEST_PIN, hasBiometrics = false } = {}) {
  const vault = await activateTestVault(platform, pin);
  if (hasBiometrics) await enableBiometricUnlock(vault, 'Enable');
  await vault.close();
}

function findHeading(name: string) {
  return screen.findByRole('heading', { name });
}

async function findHomeHeading() {
  const heading = await findHeading('Home');
  await waitForTabTransition();
  return heading;
}

function setAppState(state: AppLifecycleState) {
  return act(async () => platform.appLifecycle.setState(state));
}

async function runInBackground(durationMs: number) {
  await setAppState('background');
  await act(async () => platform.clock.advanceTime(durationMs));
  await setAppState('active');
}

describe('launch', () => {
  test('deletes temporary files', async () => {
    await platform.temporaryFileStore.createFile('Passport.pdf');

    await renderApp();
    await screen.findByText('Get started');

    expect(platform.temporaryFileStore.listFilePaths()).toEqual([]);
  });

  test('shows recovery, not setup, for files without a key', async () => {
    await createLockedVault();
    platform.secureStore.items.clear();

    await renderApp();

    expect(await screen.findByText('Your vault’s key is missing')).toBeOnTheScreen();
  });

  test('offers no way to replace a vault from a newer version', async () => {
    platform.secureStore.items.set(ACCESS_RECORD_KEY, '{"version":2}');

    await renderApp();
    await screen.findByText('Update Paperlatch to open this vault');

    expect(screen.queryByText('Erase and start again')).toBeNull();
  });

  test('retries a failed secure store read', async () => {
    await createLockedVault();
    jest.spyOn(platform.secureStore, 'getItem').mockRejectedValueOnce(new Error('Unavailable'));
    await renderApp();

    await pressButton('Try again');

    expect(await findHeading('Enter your PIN')).toBeOnTheScreen();
  });

  test('shows no exception text after a render error', async () => {
    // React logs each error that a boundary catches.
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    await createLockedVault();
    jest.spyOn(platform.clock, 'getElapsedMs').mockImplementation(() => {
      throw new Error('Passport number 123');
    });

    await renderApp();
    await screen.findByText('Something went wrong');

    expect(screen.queryByText(/Passport/)).toBeNull();
    consoleError.mockRestore();
  });
});

describe('setup', () => {
  async function enterPinTwice(repeatedPin: string) {
    await renderApp();
    await pressButton('Get started');
    await enterPin();
    await pressButton('Continue');
    await enterPin(repeatedPin);
  }

  test('needs at least four digits', async () => {
    await renderApp();
    await pressButton('Get started');

    await enterPin('123');

    expect(screen.getByLabelText('Continue')).toBeDisabled();
  });

  test('ignores a ninth digit', async () => {
    await renderApp();
    await pressButton('Get started');

    await enterPin('123456789');

    expect(screen.getByLabelText('8 digits entered')).toBeOnTheScreen();
  });

  test('starts again after a mismatch', async () => {
    await enterPinTwice(WRONG_PIN);

    expect(screen.getByText(/Those PINs didn’t match/)).toBeOnTheScreen();
  });

  test('names biometrics as the phone does', async () => {
    platform.biometrics.enrolledKind = 'fingerprint';

    await enterPinTwice(TEST_PIN);

    expect(await screen.findByText('Unlock with fingerprint')).toBeOnTheScreen();
  });

  test('stores no biometric key on a phone without biometrics', async () => {
    platform.biometrics.enrolledKind = null;
    await enterPinTwice(TEST_PIN);
    expect(screen.queryByRole('switch')).toBeNull();

    await pressButton('Create my vault');
    await findHomeHeading();

    expect(platform.secureStore.authenticatedItems.size).toBe(0);
  });
});

describe('lock screen', () => {
  test('shows one dot per digit of the PIN', async () => {
    await createLockedVault({ pin: '123456' });

    await renderApp();

    expect(await screen.findAllByTestId('pin-dot')).toHaveLength(6);
  });

  test('clears a partly entered PIN in the background', async () => {
    await createLockedVault();
    await renderApp();
    await enterPin('123');

    await runInBackground(0);

    expect(screen.getByLabelText('No digits entered')).toBeOnTheScreen();
  });

  test('drops the message of an action that finishes after the lock', async () => {
    await createLockedVault();
    await renderApp();
    await findHeading('Enter your PIN');

    act(() => showSnackbar({ message: 'Passport moved to Trash' }));

    expect(screen.queryByText(/Passport/)).toBeNull();
  });

  test('prompts for biometrics at launch', async () => {
    await createLockedVault({ hasBiometrics: true });

    await renderApp();

    expect(await findHomeHeading()).toBeOnTheScreen();
  });

  test('after the Lock button, prompts only once the user has left and returned', async () => {
    await createLockedVault({ hasBiometrics: true });
    const showPrompt = jest.spyOn(platform.secureStore, 'getAuthenticatedItem');
    await renderApp();
    await findHomeHeading();

    await pressButton('Lock');
    await screen.findByLabelText('Unlock with Face ID');
    expect(showPrompt).toHaveBeenCalledTimes(1);

    await setAppState('background');
    await setAppState('active');
    expect(await findHomeHeading()).toBeOnTheScreen();
  });

  test('explains why it needs the PIN after 14 days', async () => {
    await createLockedVault({ hasBiometrics: true });
    platform.clock.advanceTime(14 * DAY_MS);

    await renderApp();

    expect(await screen.findByText(/every 14 days/)).toBeOnTheScreen();
  });

  test('explains an enrolment change', async () => {
    await createLockedVault({ hasBiometrics: true });
    platform.secureStore.authenticatedItems.clear();

    await renderApp();

    expect(await screen.findByText(/Face ID setup changed/)).toBeOnTheScreen();
  });
});

describe('forgotten PIN', () => {
  beforeEach(async () => {
    await createLockedVault();
    await renderApp();
    await pressButton('Forgot your PIN?');
  });

  test.each([/^Restore a backup/, /^Erase and start again/])(
    '%s needs the device owner',
    async (name) => {
      platform.biometrics.deviceOwnerResult = 'rejected';

      await pressButton(name);

      expect(await screen.findByText(/couldn’t confirm it’s you/)).toBeOnTheScreen();
      expect(screen.queryByLabelText(/to confirm/)).toBeNull();
    },
  );

  describe('a restore that the device owner has authorized', () => {
    beforeEach(async () => {
      await pressButton(/^Restore a backup/);
      await fireEventAsync.changeText(await screen.findByLabelText(/to confirm/), 'replace');
      await pressButton('Choose a backup');
    });

    test('stays open for less than five minutes in the background', async () => {
      await runInBackground(299_000);

      expect(screen.getByRole('heading', { name: 'Restore a backup' })).toBeOnTheScreen();
    });

    test('closes after five minutes in the background', async () => {
      await runInBackground(300_000);

      expect(screen.getByRole('heading', { name: 'Enter your PIN' })).toBeOnTheScreen();
    });
  });

  test('needs the typed word on a phone without a passcode', async () => {
    platform.biometrics.deviceOwnerResult = 'unavailable';

    await pressButton(/^Restore a backup/);

    expect(await screen.findByLabelText('Choose a backup')).toBeDisabled();
  });

  test('erases after the word is typed as a keyboard completes it', async () => {
    await pressButton(/^Erase and start again/);

    await fireEventAsync.changeText(await screen.findByLabelText(/to confirm/), 'Erase ');
    await pressButton('Erase vault');

    expect(await screen.findByText('Get started')).toBeOnTheScreen();
  });
});
