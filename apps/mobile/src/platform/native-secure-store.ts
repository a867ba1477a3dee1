import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  type SecureStoreOptions,
} from 'expo-secure-store';
import { Platform } from 'react-native';

import type { SecureStore } from '../core/ports/secure-store';
import { getErrorCode } from './error-code';

const OPTIONS: SecureStoreOptions = {
  keychainService: 'paperlatch',
  keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY,
};

// A separate service has a separate Keystore key, so an enrolment change invalidates only its entries.
const AUTHENTICATED_OPTIONS: SecureStoreOptions = {
  ...OPTIONS,
  keychainService: 'paperlatch.authenticated',
  requireAuthentication: true,
};

const UNUSED_KEY = 'unused';

/** iOS reports `errSecUserCanceled`, `errSecAuthFailed` and `errSecInteractionNotAllowed` only as text. */
const IOS_PROMPT_ERROR_PATTERN = /User canceled|Authentication failed|interaction is not allowed/;

/** Returns `true` if the biometric prompt ended without authenticating the user. */
function isPromptError(error: unknown): boolean {
  return Platform.OS === 'ios'
    ? IOS_PROMPT_ERROR_PATTERN.test(String(error))
    : getErrorCode(error) === 'ERR_AUTHENTICATION';
}

/**
 * On Android, `setItemAsync` ignores a failed write to disk and keeps the value in memory. A deletion
 * writes the same preferences file and does report failure.
 */
async function setAndroidItem(key: string, value: string): Promise<void> {
  const previousValue = await getItemAsync(key, OPTIONS);
  await setItemAsync(key, value, OPTIONS);
  try {
    await deleteItemAsync(UNUSED_KEY, OPTIONS);
  } catch (error) {
    if (previousValue === null) await deleteItemAsync(key, OPTIONS);
    else await setItemAsync(key, previousValue, OPTIONS);
    throw error;
  }
}

export function createNativeSecureStore(): SecureStore {
  return {
    getItem: (key) => getItemAsync(key, OPTIONS),
    setItem: (key, value) =>
      Platform.OS === 'android' ? setAndroidItem(key, value) : setItemAsync(key, value, OPTIONS),
    async deleteItem(key) {
      await deleteItemAsync(key, OPTIONS);
      // iOS ignores the status of a deletion.
      if ((await getItemAsync(key, OPTIONS)) !== null) {
        throw new Error(`Secure store entry ${key} still exists after deletion`);
      }
    },
    async getAuthenticatedItem(key, authenticationPrompt) {
      try {
        const value = await getItemAsync(key, { ...AUTHENTICATED_OPTIONS, authenticationPrompt });
        return value === null ? { status: 'missing' } : { status: 'found', value };
      } catch (error) {
        if (isPromptError(error)) return { status: 'cancelled' };
        throw error;
      }
    },
    async setAuthenticatedItem(key, value, authenticationPrompt) {
      // iOS would update an existing entry and keep its access control, which can name an old enrolment.
      if (Platform.OS === 'ios') await deleteItemAsync(key, AUTHENTICATED_OPTIONS);
      try {
        await setItemAsync(key, value, { ...AUTHENTICATED_OPTIONS, authenticationPrompt });
        return 'stored';
      } catch (error) {
        if (isPromptError(error)) return 'cancelled';
        throw error;
      }
    },
    deleteAuthenticatedItem: (key) => deleteItemAsync(key, AUTHENTICATED_OPTIONS),
  };
}
