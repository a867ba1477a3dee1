import { InvalidBackupError } from '@paperlatch/backup-protocol';

import {
  BackupTooLargeError,
  FileVerificationError,
  InsufficientSpaceError,
} from '../core/backup/backup-errors';
import { NoCloudBackupError } from '../core/backup/cloud/cloud-source';
import { BackupApiError, type BackupApiErrorCode } from '../core/ports/backup-api';
import { formatByteCount } from './format-byte-count';
import { i18n } from './i18n';

const t = i18n.getFixedT(null, 'backup', 'errors');

function formatApiErrorCode(code: BackupApiErrorCode): string {
  switch (code) {
    case 'invalidRequest':
    case 'notFound':
    case 'preconditionRequired':
      return t('api.unexpectedResponse');
    case 'hashMismatch':
    case 'objectMissing':
    case 'objectReferenced':
      return t('api.serverError');
    default:
      return t(`api.${code}`);
  }
}

/** Says why a sign-in, backup, check or restore failed, and what to do next. */
export function formatBackupError(error: unknown): string {
  if (error instanceof BackupApiError) return formatApiErrorCode(error.code);
  if (error instanceof InvalidBackupError) return t(`invalidBackup.${error.reason}`);
  if (error instanceof InsufficientSpaceError) {
    return t('insufficientSpace', { size: formatByteCount(error.missingByteCount) });
  }
  if (error instanceof BackupTooLargeError) return t('tooLarge');
  if (error instanceof FileVerificationError) return t('fileVerification');
  if (error instanceof NoCloudBackupError) return t('noCloudBackup');
  return t('unknown');
}
