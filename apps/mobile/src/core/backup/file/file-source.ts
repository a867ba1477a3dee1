import {
  assertMinimumLength,
  decodeUint32,
  ENVELOPE_PREFIX_BYTE_COUNT,
  getEnvelopeByteCount,
  InvalidBackupError,
  MAX_OBJECT_BYTE_COUNT,
  parseEnvelope,
  UINT32_BYTE_COUNT,
  type Envelope,
} from '@paperlatch/backup-protocol';

import type { ReadableFile } from '../../ports/temporary-file-store';
import { writeSetting } from '../../vault/settings';
import type { BackupSource } from '../backup-reader';
import { readRevision } from '../change-log';
import { LAST_FILE_BACKUP_SETTING } from './file-backup-record';

interface ByteRange {
  readonly offset: number;
  readonly length: number;
}

/** Follows the length prefixes, which must account for every byte of the file. */
async function locateObjects(
  file: ReadableFile,
  envelope: Envelope,
): Promise<Map<string, ByteRange>> {
  const rangesByHash = new Map<string, ByteRange>();
  let offset = envelope.bytes.length;
  for (const hash of envelope.header.objectHashes) {
    assertMinimumLength(file.byteCount, offset + UINT32_BYTE_COUNT);
    const length = decodeUint32(await file.readBytes(offset, UINT32_BYTE_COUNT));
    if (length > MAX_OBJECT_BYTE_COUNT) {
      throw new InvalidBackupError(
        'corrupt',
        `length must be at most ${MAX_OBJECT_BYTE_COUNT}, got ${length}`,
      );
    }
    rangesByHash.set(hash, { offset: offset + UINT32_BYTE_COUNT, length });
    offset += UINT32_BYTE_COUNT + length;
  }
  assertMinimumLength(file.byteCount, offset);
  if (file.byteCount > offset) {
    throw new InvalidBackupError('corrupt', `byteCount must be ${offset}, got ${file.byteCount}`);
  }
  return rangesByHash;
}

/** Checks the file's structure, without a passphrase. Throws `InvalidBackupError`. */
export async function openFileSource(file: ReadableFile): Promise<BackupSource> {
  const prefix = await file.readBytes(0, ENVELOPE_PREFIX_BYTE_COUNT);
  const envelope = parseEnvelope(await file.readBytes(0, getEnvelopeByteCount(prefix)));
  const rangesByHash = await locateObjects(file, envelope);
  return {
    kind: 'file',
    envelope,
    async readObject({ hash }) {
      const range = rangesByHash.get(hash);
      if (range === undefined)
        throw new InvalidBackupError('corrupt', `No object has hash ${hash}`);
      return file.readBytes(range.offset, range.length);
    },
    async recordAsLastBackup(transaction, { manifest }) {
      const record = { createdAt: manifest.createdAt, revision: await readRevision(transaction) };
      await writeSetting(transaction, LAST_FILE_BACKUP_SETTING, record);
    },
  };
}
