import { MAX_OBJECT_BYTE_COUNT } from '@paperlatch/backup-protocol';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { nodeZlib } from '../../../test/node/node-zlib';
import { createSeededRandom } from '../../../test/seeded-random';
import { BackupTooLargeError } from './backup-errors';
import { compressSnapshot, decompressSnapshot } from './snapshot-compression';

const oversizedBytes = new Uint8Array(MAX_OBJECT_BYTE_COUNT + 1);
const corruptError = expect.objectContaining({ reason: 'corrupt' });

test('restores bytes of any length and entropy', () => {
  const byteCounts = fc.noBias(fc.integer({ min: 1, max: 300_000 }));
  const symbolCounts = fc.constantFrom(2, 16, 256);
  fc.assert(
    fc.property(byteCounts, symbolCounts, (byteCount, symbolCount) => {
      const getRandom = createSeededRandom(byteCount);
      const bytes = new Uint8Array(byteCount).map(() => getRandom() * symbolCount);
      const restoredBytes = decompressSnapshot(compressSnapshot(nodeZlib, bytes));
      expect(Buffer.compare(restoredBytes, bytes)).toBe(0);
    }),
    { numRuns: 20 },
  );
});

test('refuses a truncated stream', () => {
  const bytes = compressSnapshot(nodeZlib, new Uint8Array(1000));
  expect(() => decompressSnapshot(bytes.subarray(0, -6))).toThrow(corruptError);
});

test('refuses to write a snapshot above the limit', () => {
  expect(() => compressSnapshot(nodeZlib, oversizedBytes)).toThrow(BackupTooLargeError);
});

test('refuses to read a snapshot that expands above the limit', () => {
  expect(() => decompressSnapshot(nodeZlib.compressBytes(oversizedBytes))).toThrow(corruptError);
});
