import { decryptMessage, encryptMessage } from '../crypto/aes-gcm';
import type { Crypto, CryptoKey } from '../ports/crypto';

const BLOB_FORMAT_VERSION = 1;

const BLOB_KIND_CODES = { source: 1, image: 2, thumbnail: 3, ocr: 4, snapshot: 5 } as const;

export type BlobKind = keyof typeof BLOB_KIND_CODES;

export interface BlobCipher {
  encryptBlob(kind: BlobKind, plaintext: Uint8Array): Promise<Uint8Array>;
  /** Throws `DecryptionError` if `ciphertext` was modified or has another kind. */
  decryptBlob(kind: BlobKind, ciphertext: Uint8Array): Promise<Uint8Array>;
}

function createBlobHeader(kind: BlobKind): Uint8Array {
  return Uint8Array.of(BLOB_FORMAT_VERSION, BLOB_KIND_CODES[kind]);
}

export function createBlobCipher(crypto: Crypto, blobKey: CryptoKey): BlobCipher {
  return {
    encryptBlob: (kind, plaintext) =>
      encryptMessage(crypto, blobKey, createBlobHeader(kind), plaintext),
    decryptBlob: (kind, ciphertext) =>
      decryptMessage(crypto, blobKey, createBlobHeader(kind), ciphertext),
  };
}
