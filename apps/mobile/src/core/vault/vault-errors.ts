/** An operation reached the vault after it was locked. Its result is discarded. */
export class VaultLockedError extends Error {
  override readonly name = 'VaultLockedError';

  constructor() {
    super('The vault is locked');
  }
}

/** The database is missing, is corrupt or belongs to another vault. */
export class CorruptVaultError extends Error {
  override readonly name = 'CorruptVaultError';

  constructor(directory: string, cause: unknown) {
    super(`The database in directory ${directory} cannot be opened`, { cause });
  }
}

export class UnsupportedVaultVersionError extends Error {
  override readonly name = 'UnsupportedVaultVersionError';

  constructor(storedVersion: number, supportedVersion: number) {
    super(`The vault's version must be at most ${supportedVersion}, got ${storedVersion}`);
  }
}

/** A blob's file is missing or fails authentication. */
export class CorruptBlobError extends Error {
  override readonly name = 'CorruptBlobError';
  readonly hash: string;

  constructor(hash: string, cause?: unknown) {
    super(`Blob ${hash} is missing or corrupt`, { cause });
    this.hash = hash;
  }
}
