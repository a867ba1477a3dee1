import type { SecureStore } from '../../src/core/ports/secure-store';

const MAX_VALUE_LENGTH = 2048;

export interface FakeSecureStore extends SecureStore {
  readonly items: Map<string, string>;
  /** Clearing this map simulates a biometric enrolment change. */
  readonly authenticatedItems: Map<string, string>;
  isPromptCancelled: boolean;
}

export function createFakeSecureStore(
  items = new Map<string, string>(),
  authenticatedItems = new Map<string, string>(),
): FakeSecureStore {
  const fake: FakeSecureStore = {
    items,
    authenticatedItems,
    isPromptCancelled: false,
    getItem: async (key) => items.get(key) ?? null,
    async setItem(key, value) {
      if (value.length > MAX_VALUE_LENGTH) {
        throw new RangeError(
          `value.length must be at most ${MAX_VALUE_LENGTH}, got ${value.length}`,
        );
      }
      items.set(key, value);
    },
    async deleteItem(key) {
      items.delete(key);
    },
    async getAuthenticatedItem(key) {
      const value = authenticatedItems.get(key);
      if (value === undefined) return { status: 'missing' };
      return fake.isPromptCancelled ? { status: 'cancelled' } : { status: 'found', value };
    },
    async setAuthenticatedItem(key, value) {
      if (fake.isPromptCancelled) return 'cancelled';
      authenticatedItems.set(key, value);
      return 'stored';
    },
    async deleteAuthenticatedItem(key) {
      authenticatedItems.delete(key);
    },
  };
  return fake;
}
