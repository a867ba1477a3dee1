import { expect, test } from 'vitest';

import { InsufficientSpaceError } from '../core/backup/backup-errors';
import { BackupApiError } from '../core/ports/backup-api';
import backupStrings from './en/backup.json';
import { formatBackupError } from './format-backup-error';

test('states how much free space is missing', () => {
  expect(formatBackupError(new InsufficientSpaceError(5_200_000, 4_000_000))).toContain(
    'needs 1.2 MB more',
  );
});

test('reports a protocol error code as a server error', () => {
  expect(formatBackupError(new BackupApiError('hashMismatch'))).toBe(
    backupStrings.errors.api.serverError,
  );
});

test('omits the message of an unknown error', () => {
  expect(formatBackupError(new Error('ENOENT: /vaults/1'))).toBe(backupStrings.errors.unknown);
});
