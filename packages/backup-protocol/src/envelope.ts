import { concatUint8Arrays, stringToUint8Array, uint8ArrayToString } from 'uint8array-extras';
import { z } from 'zod';

import { MAX_ENVELOPE_BYTE_COUNT, MAX_OBJECT_COUNT } from './limits';
import { hashSchema } from './messages';

// Layout: magic, format version, header length, body length, JSON header, encrypted body.
const MAGIC_BYTES = stringToUint8Array('PLBACKUP');
const FORMAT_VERSION = 1;
const VERSION_OFFSET = 8;
const HEADER_LENGTH_OFFSET = 12;
const BODY_LENGTH_OFFSET = 16;
const MAX_EPOCH_MS = Date.UTC(9999, 0);

export const ENVELOPE_PREFIX_BYTE_COUNT = 20;
export const UINT32_BYTE_COUNT = 4;

const envelopeHeaderSchema = z.object({
  vaultId: z.string().min(1).max(64),
  createdAt: z.int().min(0).max(MAX_EPOCH_MS),
  documentCount: z.int().nonnegative(),
  /** The wrapped vault key. Only the app interprets it. */
  passphraseSlot: z.unknown(),
  objectHashes: z.array(hashSchema).max(MAX_OBJECT_COUNT),
});
type EnvelopeHeader = z.infer<typeof envelopeHeaderSchema>;

export interface Envelope {
  readonly bytes: Uint8Array;
  readonly header: EnvelopeHeader;
  /** The prefix and the header, which the body's GCM tag authenticates. */
  readonly associatedData: Uint8Array;
}

type InvalidBackupReason = 'notABackup' | 'newerFormat' | 'truncated' | 'corrupt';

export class InvalidBackupError extends Error {
  override readonly name = 'InvalidBackupError';
  readonly reason: InvalidBackupReason;

  constructor(reason: InvalidBackupReason, message: string, cause?: unknown) {
    super(message, { cause });
    this.reason = reason;
  }
}

/** Big-endian. */
export function encodeUint32(value: number): Uint8Array {
  const bytes = new Uint8Array(UINT32_BYTE_COUNT);
  new DataView(bytes.buffer).setUint32(0, value);
  return bytes;
}

export function decodeUint32(bytes: Uint8Array, offset = 0): number {
  assertMinimumLength(bytes.length, offset + UINT32_BYTE_COUNT);
  return new DataView(bytes.buffer, bytes.byteOffset).getUint32(offset);
}

export function assertMinimumLength(byteCount: number, minimumByteCount: number): void {
  if (byteCount >= minimumByteCount) return;
  throw new InvalidBackupError(
    'truncated',
    `byteCount must be at least ${minimumByteCount}, got ${byteCount}`,
  );
}

/** Parses UTF-8 JSON that belongs to a backup. Throws `InvalidBackupError` unless it matches `schema`. */
export function parseBackupJson<Value>(schema: z.ZodType<Value>, bytes: Uint8Array): Value {
  try {
    return schema.parse(JSON.parse(uint8ArrayToString(bytes)));
  } catch (error) {
    throw new InvalidBackupError('corrupt', 'The JSON does not match its schema', error);
  }
}

/** Returns the bytes that precede a body of `bodyByteCount` bytes. */
export function encodeAssociatedData(header: EnvelopeHeader, bodyByteCount: number): Uint8Array {
  const headerBytes = stringToUint8Array(JSON.stringify(header));
  const fields = [FORMAT_VERSION, headerBytes.length, bodyByteCount].map(encodeUint32);
  return concatUint8Arrays([MAGIC_BYTES, ...fields, headerBytes]);
}

/** Returns the length of the envelope that starts with `prefix`. Throws `InvalidBackupError`. */
export function getEnvelopeByteCount(prefix: Uint8Array): number {
  if (MAGIC_BYTES.some((byte, index) => prefix[index] !== byte)) {
    throw new InvalidBackupError('notABackup', 'The magic bytes are missing');
  }
  const version = decodeUint32(prefix, VERSION_OFFSET);
  if (version !== FORMAT_VERSION) {
    throw new InvalidBackupError(
      version > FORMAT_VERSION ? 'newerFormat' : 'corrupt',
      `version must be ${FORMAT_VERSION}, got ${version}`,
    );
  }
  const byteCount =
    ENVELOPE_PREFIX_BYTE_COUNT +
    decodeUint32(prefix, HEADER_LENGTH_OFFSET) +
    decodeUint32(prefix, BODY_LENGTH_OFFSET);
  if (byteCount > MAX_ENVELOPE_BYTE_COUNT) {
    throw new InvalidBackupError(
      'corrupt',
      `byteCount must be at most ${MAX_ENVELOPE_BYTE_COUNT}, got ${byteCount}`,
    );
  }
  return byteCount;
}

/** Parses the plaintext part of an envelope without authenticating it. Throws `InvalidBackupError`. */
export function parseEnvelope(bytes: Uint8Array): Envelope {
  const byteCount = getEnvelopeByteCount(bytes);
  assertMinimumLength(bytes.length, byteCount);
  if (bytes.length > byteCount) {
    throw new InvalidBackupError('corrupt', `byteCount must be ${byteCount}, got ${bytes.length}`);
  }
  const bodyOffset = ENVELOPE_PREFIX_BYTE_COUNT + decodeUint32(bytes, HEADER_LENGTH_OFFSET);
  const headerBytes = bytes.subarray(ENVELOPE_PREFIX_BYTE_COUNT, bodyOffset);
  return {
    bytes,
    header: parseBackupJson(envelopeHeaderSchema, headerBytes),
    associatedData: bytes.subarray(0, bodyOffset),
  };
}
