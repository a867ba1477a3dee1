type AuthenticatedReadResult =
  | { readonly status: 'found'; readonly value: string }
  /** The entry does not exist, or a biometric enrolment change invalidated it. */
  | { readonly status: 'missing' }
  | { readonly status: 'cancelled' };

/** The Keychain or Keystore. Keys match `[\w.-]+`, and values are smaller than 2 KB. */
export interface SecureStore {
  /** Returns `null` if the entry does not exist, and rejects if the store cannot be read. */
  getItem(key: string): Promise<string | null>;
  /** Replaces the entry atomically. */
  setItem(key: string, value: string): Promise<void>;
  /** Rejects if the entry still exists afterwards. */
  deleteItem(key: string): Promise<void>;
  /** Reads an entry that the OS releases only after biometric authentication. */
  getAuthenticatedItem(key: string, prompt: string): Promise<AuthenticatedReadResult>;
  /** Android shows `prompt` for a write too. */
  setAuthenticatedItem(key: string, value: string, prompt: string): Promise<'stored' | 'cancelled'>;
  deleteAuthenticatedItem(key: string): Promise<void>;
}
