import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';

import { enterPin } from '../../../test/enter-pin';
import { completeSetup } from '../../../test/lock-store-driver';
import { pressButton } from '../../../test/screen-queries';
import {
  activateTestVault,
  createFastKdfCrypto,
  TEST_PIN,
  WRONG_PIN,
} from '../../../test/test-access';
import { createTestPlatform, type TestPlatform } from '../../../test/test-platform';
import { waitForTabTransition } from '../../../test/wait-for-tab-transition';
import { App } from '../../app';
import type { AppLifecycleState } from '../../core/ports/app-lifecycle';
import { eraseVault, unlockWithPin } from '../../state/lock-store';

let platform: TestPlatform;

beforeEach(async () => {
  const testPlatform = await createTestPlatform();
  platform = { ...testPlatform, crypto: createFastKdfCrypto(testPlatform.crypto) };
  const vault = await activateTestVault(platform);
  await vault.close();
  await renderAsync(<App platform={platform} />);
  await screen.findByText('Enter your PIN');
  await act(() => unlockWithPin(platform, TEST_PIN));
  await pressControl('Settings', 'tab');
  await waitForTabTransition();
});

function findHeading(name: string) {
  return screen.findByRole('heading', { name });
}

async function pressControl(name: string, role: string) {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

function setAppState(state: AppLifecycleState) {
  return act(async () => platform.appLifecycle.setState(state));
}

test('turns biometrics on only after the PIN', async () => {
  await pressControl('Face ID', 'switch');
  expect(platform.secureStore.authenticatedItems.size).toBe(0);

  await enterPin();

  expect(await screen.findByRole('switch', { name: 'Face ID', checked: true })).toBeOnTheScreen();
});

test('does not offer to erase after a wrong PIN', async () => {
  await pressButton('Erase vault');

  await enterPin(WRONG_PIN);
  await screen.findByText('Wrong PIN. Try again.');

  expect(screen.queryByText('Erase this vault?')).toBeNull();
});

test('erases after the PIN and a confirmation', async () => {
  await pressButton('Erase vault');
  await enterPin();
  await findHeading('Erase this vault?');

  await pressButton('Erase vault');

  expect(await screen.findByText('Get started')).toBeOnTheScreen();
});

test('starts the next vault on Home, not on the erased vault’s screen', async () => {
  await act(() => eraseVault(platform));

  await act(() => completeSetup(platform));

  expect(await findHeading('Home')).toBeOnTheScreen();
});

test('"Immediately" locks on leaving, and unlocking returns to the same tab', async () => {
  await pressButton(/^Auto-lock/);
  await pressControl('Immediately', 'radio');

  await setAppState('background');
  await setAppState('active');
  await enterPin();

  expect(await findHeading('Settings')).toBeOnTheScreen();
});

test('hides the app in the switcher by default', async () => {
  await setAppState('inactive');

  expect(screen.getByTestId('privacy-overlay')).toBeOnTheScreen();
  expect(platform.screenPrivacy.isEnabled).toBe(true);
});

test('shows the app in the switcher once hiding is off', async () => {
  await pressControl('Hide in app switcher', 'switch');

  await setAppState('inactive');

  expect(screen.queryByTestId('privacy-overlay')).toBeNull();
  expect(platform.screenPrivacy.isEnabled).toBe(false);
});
