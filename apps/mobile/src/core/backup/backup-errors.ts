import { InvalidBackupError } from '@paperlatch/backup-protocol';

/** The source lacks these objects, or holds other bytes under their hashes. An envelope counts as one. */
export class CorruptObjectsError extends InvalidBackupError {
  readonly hashes: readonly string[];

  constructor(hashes: readonly string[]) {
    super('corrupt', `${hashes.length} objects are missing or corrupt, including ${hashes[0]}`);
    this.hashes = hashes;
  }
}

export class IncorrectPassphraseError extends Error {
  override readonly name = 'IncorrectPassphraseError';

  constructor() {
    super('passphrase does not open the key slot');
  }
}

export class InsufficientSpaceError extends Error {
  override readonly name = 'InsufficientSpaceError';
  readonly missingByteCount: number;

  constructor(requiredByteCount: number, freeByteCount: number) {
    super(`freeByteCount must be at least ${requiredByteCount}, got ${freeByteCount}`);
    this.missingByteCount = requiredByteCount - freeByteCount;
  }
}

/** The vault exceeds a limit of the backup format. */
export class BackupTooLargeError extends Error {
  override readonly name = 'BackupTooLargeError';

  constructor(quantityName: string, limit: number, value: number) {
    super(`${quantityName} must be at most ${limit}, got ${value}`);
  }
}

/** The file in the picked directory does not read back as the backup that was written. */
export class FileVerificationError extends Error {
  override readonly name = 'FileVerificationError';

  constructor(cause: unknown) {
    super('The saved backup file failed verification', { cause });
  }
}

export class TransferAbortedError extends Error {
  override readonly name = 'TransferAbortedError';

  constructor() {
    super('signal was aborted');
  }
}

export function assertNotAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new TransferAbortedError();
}
