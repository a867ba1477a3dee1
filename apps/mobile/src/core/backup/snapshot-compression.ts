import { InvalidBackupError, MAX_OBJECT_BYTE_COUNT } from '@paperlatch/backup-protocol';
import { Unzlib } from 'fflate';
import { concatUint8Arrays } from 'uint8array-extras';

import type { Zlib } from '../ports/zlib';
import { BackupTooLargeError } from './backup-errors';

/** Deflate expands at most 1,032 times, so one chunk yields at most 17 MB. */
const INPUT_CHUNK_BYTE_COUNT = 16_384;

function assertSnapshotByteCount(byteCount: number): void {
  if (byteCount > MAX_OBJECT_BYTE_COUNT) {
    throw new BackupTooLargeError('snapshotByteCount', MAX_OBJECT_BYTE_COUNT, byteCount);
  }
}

export function compressSnapshot(zlib: Zlib, snapshotBytes: Uint8Array): Uint8Array {
  assertSnapshotByteCount(snapshotBytes.length);
  return zlib.compressBytes(snapshotBytes);
}

/** Throws `InvalidBackupError` for malformed input, and as soon as the output exceeds the limit. */
export function decompressSnapshot(bytes: Uint8Array): Uint8Array {
  const outputChunks: Uint8Array[] = [];
  let outputByteCount = 0;
  const decompressor = new Unzlib((chunk) => {
    outputByteCount += chunk.length;
    assertSnapshotByteCount(outputByteCount);
    outputChunks.push(chunk);
  });
  try {
    for (let offset = 0; offset < bytes.length; offset += INPUT_CHUNK_BYTE_COUNT) {
      const endOffset = offset + INPUT_CHUNK_BYTE_COUNT;
      decompressor.push(bytes.subarray(offset, endOffset), endOffset >= bytes.length);
    }
  } catch (error) {
    throw new InvalidBackupError('corrupt', 'The snapshot cannot be decompressed', error);
  }
  return concatUint8Arrays(outputChunks);
}
