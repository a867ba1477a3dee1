import type {
  AccountResponse,
  Credentials,
  ErrorCode,
  ObjectRole,
  TokenResponse,
} from '@paperlatch/backup-protocol';

/** `unreachable` means that no response arrived, so the server may have applied the request. */
export type BackupApiErrorCode = ErrorCode | 'unreachable' | 'unexpectedResponse';

export class BackupApiError extends Error {
  override readonly name = 'BackupApiError';
  readonly code: BackupApiErrorCode;

  constructor(code: BackupApiErrorCode, cause?: unknown) {
    super(`The request to the backup server failed with code ${code}`, { cause });
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, ...codes: BackupApiErrorCode[]): boolean {
  return error instanceof BackupApiError && codes.includes(error.code);
}

/** The calls that a bearer token authorizes. */
export interface AccountApi {
  logOut(): Promise<void>;
  getAccount(): Promise<AccountResponse>;
  deleteAccount(): Promise<void>;
  /** Returns the current envelope, or `null` before the first backup. */
  getManifest(): Promise<Uint8Array | null>;
  /** `expectedHash` is the SHA-256 of the envelope to replace, or `null` if there must be none. */
  putManifest(envelopeBytes: Uint8Array, expectedHash: string | null): Promise<void>;
  hasObject(hash: string): Promise<boolean>;
  getObject(hash: string): Promise<Uint8Array>;
  putObject(hash: string, bytes: Uint8Array, role: ObjectRole): Promise<void>;
  deleteObject(hash: string): Promise<void>;
  /** Returns the stored objects that the current manifest does not list. */
  listUnreferencedHashes(): Promise<string[]>;
}

/** The backup server at one address. A call makes one request, and rejects with `BackupApiError`. */
export interface BackupApi {
  registerAccount(credentials: Credentials): Promise<TokenResponse>;
  logIn(credentials: Credentials): Promise<TokenResponse>;
  getAccountApi(token: string): AccountApi;
}

export interface BackupService {
  /** The address from the build settings, or `null` if the build has none. */
  readonly defaultServerUrl: string | null;
  /** `false` in release builds, which require HTTPS. */
  readonly isHttpAllowed: boolean;
  /** `signal` aborts the requests of the returned object. */
  createApi(serverUrl: string, signal?: AbortSignal): BackupApi;
}
