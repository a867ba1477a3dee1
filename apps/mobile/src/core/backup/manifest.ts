import {
  encodeAssociatedData,
  hashSchema,
  InvalidBackupError,
  MAX_OBJECT_BYTE_COUNT,
  parseBackupJson,
  type Envelope,
} from '@paperlatch/backup-protocol';
import { stringToUint8Array } from 'uint8array-extras';
import { z } from 'zod';

import { keySlotSchema, type KeySlot } from '../access/key-slot';
import { decryptMessage, encryptMessage, importAesKey } from '../crypto/aes-gcm';
import type { Crypto, CryptoKey } from '../ports/crypto';
import type { BlobReference } from '../vault/blob-store';
import { deriveSubkey } from '../vault/vault-keys';

/** The nonce and the tag. */
const GCM_OVERHEAD_BYTE_COUNT = 12 + 16;

const bodySchema = z.object({
  deviceId: z.string(),
  generation: z.int().nonnegative(),
  snapshotHash: hashSchema,
  /** In the order of the header's `objectHashes`. */
  objectByteCounts: z.array(z.int().min(0).max(MAX_OBJECT_BYTE_COUNT)),
});

export interface BackupManifest {
  readonly vaultId: string;
  readonly deviceId: string;
  readonly createdAt: number;
  /** Increases with each cloud backup. It is 0 in a backup file. */
  readonly generation: number;
  /** Excludes Trash. */
  readonly documentCount: number;
  readonly passphraseSlot: KeySlot;
  readonly snapshotHash: string;
  readonly objects: readonly BlobReference[];
}

async function deriveManifestKey(crypto: Crypto, vaultKey: Uint8Array): Promise<CryptoKey> {
  return importAesKey(crypto, await deriveSubkey(crypto, vaultKey, 'manifest'));
}

/** Returns the bytes of the manifest's envelope. */
export async function encryptManifest(
  crypto: Crypto,
  vaultKey: Uint8Array,
  manifest: BackupManifest,
): Promise<Uint8Array> {
  const { vaultId, createdAt, documentCount, passphraseSlot, objects } = manifest;
  const body: z.infer<typeof bodySchema> = {
    deviceId: manifest.deviceId,
    generation: manifest.generation,
    snapshotHash: manifest.snapshotHash,
    objectByteCounts: objects.map((object) => object.byteCount),
  };
  const bodyBytes = stringToUint8Array(JSON.stringify(body));
  const objectHashes = objects.map((object) => object.hash);
  const associatedData = encodeAssociatedData(
    { vaultId, createdAt, documentCount, passphraseSlot, objectHashes },
    bodyBytes.length + GCM_OVERHEAD_BYTE_COUNT,
  );
  const key = await deriveManifestKey(crypto, vaultKey);
  return encryptMessage(crypto, key, associatedData, bodyBytes);
}

/** Throws `InvalidBackupError` for a malformed slot or KDF parameters out of bounds. */
export function getPassphraseSlot({ header }: Envelope): KeySlot {
  const result = keySlotSchema.safeParse(header.passphraseSlot);
  if (result.success) return result.data;
  throw new InvalidBackupError('corrupt', 'passphraseSlot is invalid', result.error);
}

/** Throws `InvalidBackupError` unless the whole envelope is authentic under `vaultKey`. */
export async function decryptManifest(
  crypto: Crypto,
  vaultKey: Uint8Array,
  envelope: Envelope,
): Promise<BackupManifest> {
  const key = await deriveManifestKey(crypto, vaultKey);
  const bodyBytes = await decryptMessage(
    crypto,
    key,
    envelope.associatedData,
    envelope.bytes,
  ).catch((error: unknown) => {
    throw new InvalidBackupError('corrupt', 'The envelope is not authentic', error);
  });
  const { objectByteCounts, ...body } = parseBackupJson(bodySchema, bodyBytes);
  const { objectHashes, ...header } = envelope.header;
  const objects = objectHashes.map((hash, index) => {
    const byteCount = objectByteCounts[index];
    if (byteCount !== undefined) return { hash, byteCount };
    throw new InvalidBackupError('corrupt', `objectByteCounts has no entry at index ${index}`);
  });
  return { ...header, ...body, objects, passphraseSlot: getPassphraseSlot(envelope) };
}
