import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { Platform } from 'react-native';

import { createFakeSecureStore } from '../../test/fakes/fake-secure-store';
import { createCodedError } from '../../test/native/create-coded-error';
import { createNativeBiometrics } from './native-biometrics';
import { createNativeScreenPrivacy } from './native-screen-privacy';
import { createNativeSecureStore } from './native-secure-store';

jest.mock('expo-screen-capture');
jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'whenUnlockedThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));
jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
}));

const PROMPT_ERRORS = Platform.select({
  ios: [
    createCodedError('ERR_KEY_CHAIN', 'Caused by: User canceled the operation.'),
    createCodedError('ERR_KEY_CHAIN', 'Caused by: Authentication failed. Provided passphrase/PIN'),
  ],
  android: [
    createCodedError('ERR_AUTHENTICATION', 'User canceled the authentication. Cancel'),
    createCodedError('ERR_AUTHENTICATION', 'Lockout. Too many attempts'),
  ],
});

beforeEach(() => {
  jest.clearAllMocks();
  const entries = new Map();
  const getEntryKey = (key, options) => `${options.keychainService}-${key}`;
  jest
    .mocked(getItemAsync)
    .mockImplementation(async (key, options) => entries.get(getEntryKey(key, options)) ?? null);
  jest.mocked(setItemAsync).mockImplementation(async (key, value, options) => {
    entries.set(getEntryKey(key, options), value);
  });
  jest.mocked(deleteItemAsync).mockImplementation(async (key, options) => {
    entries.delete(getEntryKey(key, options));
  });
});

describe.each([
  ['fake', createFakeSecureStore],
  ['adapter', createNativeSecureStore],
])('SecureStore contract: %s', (_name, createStore) => {
  test('replaces an entry', async () => {
    const store = createStore();
    await store.setItem('slot', 'old');
    await store.setItem('slot', 'new');
    expect(await store.getItem('slot')).toBe('new');
  });

  test('returns null for a deleted entry', async () => {
    const store = createStore();
    await store.setItem('slot', 'value');
    await store.deleteItem('slot');
    expect(await store.getItem('slot')).toBeNull();
  });

  test('reads an authenticated entry back', async () => {
    const store = createStore();
    await store.setAuthenticatedItem('key', 'value', 'Unlock');
    expect(await store.getAuthenticatedItem('key', 'Unlock')).toEqual({
      status: 'found',
      value: 'value',
    });
  });

  test('does not release an authenticated entry through getItem', async () => {
    const store = createStore();
    await store.setAuthenticatedItem('key', 'value', 'Unlock');
    expect(await store.getItem('key')).toBeNull();
  });

  test('reports a deleted authenticated entry as missing', async () => {
    const store = createStore();
    await store.setAuthenticatedItem('key', 'value', 'Unlock');
    await store.deleteAuthenticatedItem('key');
    expect(await store.getAuthenticatedItem('key', 'Unlock')).toEqual({ status: 'missing' });
  });
});

describe('SecureStore adapter', () => {
  const store = createNativeSecureStore();

  test('restricts an entry to this device', async () => {
    await store.setItem('slot', 'value');
    expect(jest.mocked(setItemAsync).mock.lastCall[2]).toMatchObject({
      keychainAccessible: 'whenUnlockedThisDeviceOnly',
    });
  });

  test('requires biometrics for an authenticated entry', async () => {
    await store.setAuthenticatedItem('key', 'value', 'Unlock');
    expect(jest.mocked(setItemAsync).mock.lastCall[2]).toMatchObject({
      requireAuthentication: true,
      authenticationPrompt: 'Unlock',
    });
  });

  test('rejects and keeps the old value if a write does not reach the disk', async () => {
    await store.setItem('slot', 'old');
    const reportingFunction = Platform.select({ ios: setItemAsync, android: deleteItemAsync });
    jest.mocked(reportingFunction).mockRejectedValueOnce(new Error('I/O error'));
    await expect(store.setItem('slot', 'new')).rejects.toThrow('I/O error');
    expect(await store.getItem('slot')).toBe('old');
  });

  test('rejects if a deletion leaves the entry', async () => {
    await store.setItem('slot', 'value');
    jest.mocked(deleteItemAsync).mockResolvedValueOnce();
    await expect(store.deleteItem('slot')).rejects.toThrow('still exists');
  });

  test.each(PROMPT_ERRORS)('reports a read as cancelled after %s', async (error) => {
    jest.mocked(getItemAsync).mockRejectedValueOnce(error);
    expect(await store.getAuthenticatedItem('key', 'Unlock')).toEqual({ status: 'cancelled' });
  });

  test('reports a cancelled write', async () => {
    jest.mocked(setItemAsync).mockRejectedValueOnce(PROMPT_ERRORS[0]);
    expect(await store.setAuthenticatedItem('key', 'value', 'Unlock')).toBe('cancelled');
  });

  test('rejects with an error that does not come from the prompt', async () => {
    const error = createCodedError('ERR_KEY_CHAIN', 'I/O error.');
    jest.mocked(getItemAsync).mockRejectedValueOnce(error);
    await expect(store.getAuthenticatedItem('key', 'Unlock')).rejects.toBe(error);
  });
});

describe('Biometrics adapter', () => {
  const biometrics = createNativeBiometrics();
  const { FACIAL_RECOGNITION, FINGERPRINT, IRIS } = AuthenticationType;

  test.each(
    Platform.select({
      ios: [
        ['faceId', [FACIAL_RECOGNITION]],
        ['touchId', [FINGERPRINT]],
      ],
      android: [
        ['face', [FACIAL_RECOGNITION]],
        ['fingerprint', [FINGERPRINT]],
        ['generic', [IRIS]],
        ['generic', [FINGERPRINT, FACIAL_RECOGNITION]],
      ],
    }),
  )('reports %s for sensor types %j', async (expectedKind, sensorTypes) => {
    jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.BIOMETRIC_STRONG);
    jest.mocked(supportedAuthenticationTypesAsync).mockResolvedValue(sensorTypes);
    expect(await biometrics.getEnrolledKind()).toBe(expectedKind);
  });

  test.each(['NONE', 'SECRET', 'BIOMETRIC_WEAK'])('reports no kind at level %s', async (level) => {
    jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel[level]);
    expect(await biometrics.getEnrolledKind()).toBeNull();
  });

  test.each([
    ['unavailable', 'NONE', { success: false, error: 'not_enrolled' }],
    ['authenticated', 'SECRET', { success: true }],
    ['rejected', 'SECRET', { success: false, error: 'user_cancel' }],
    ['rejected', 'BIOMETRIC_STRONG', { success: false, error: 'not_available' }],
  ])('reports %s at level %s with prompt result %j', async (expected, level, promptResult) => {
    jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel[level]);
    jest.mocked(authenticateAsync).mockResolvedValue(promptResult);
    expect(await biometrics.authenticateDeviceOwner('Erase')).toBe(expected);
  });
});

describe('ScreenPrivacy adapter', () => {
  /** Like the library, the simulation ignores a repeated `preventScreenCaptureAsync` call. */
  function simulateWindow() {
    const state = { isProtected: false, isRequested: false };
    const library = jest.mocked(ScreenCapture);
    const setState = async (values) => void Object.assign(state, values);
    library.enableAppSwitcherProtectionAsync.mockImplementation(() =>
      setState({ isProtected: true }),
    );
    library.disableAppSwitcherProtectionAsync.mockImplementation(() =>
      setState({ isProtected: false }),
    );
    library.allowScreenCaptureAsync.mockImplementation(() =>
      setState({ isProtected: false, isRequested: false }),
    );
    library.preventScreenCaptureAsync.mockImplementation(() =>
      setState(state.isRequested ? {} : { isProtected: true, isRequested: true }),
    );
    return state;
  }

  test.each([true, false])('applies the later of two overlapping calls: %s', async (isEnabled) => {
    const windowState = simulateWindow();
    const screenPrivacy = createNativeScreenPrivacy();
    await Promise.all([screenPrivacy.setEnabled(!isEnabled), screenPrivacy.setEnabled(isEnabled)]);
    expect(windowState.isProtected).toBe(isEnabled);
  });

  test('protects a recreated window', async () => {
    const windowState = simulateWindow();
    const screenPrivacy = createNativeScreenPrivacy();
    await screenPrivacy.setEnabled(true);
    windowState.isProtected = false;
    await screenPrivacy.setEnabled(true);
    expect(windowState.isProtected).toBe(true);
  });
});
