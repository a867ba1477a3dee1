/** An opaque handle to an imported key. */
export interface CryptoKey {
  readonly type: string;
}

interface AesGcmParameters {
  name: 'AES-GCM';
  iv: Uint8Array;
  additionalData: Uint8Array;
}

type KeyDerivationParameters =
  | { name: 'PBKDF2'; hash: 'SHA-512'; salt: Uint8Array; iterations: number }
  | { name: 'HKDF'; hash: 'SHA-256'; salt: Uint8Array; info: Uint8Array };

/** The subset of WebCrypto that the app calls. */
export interface Crypto {
  getRandomValues(bytes: Uint8Array): unknown;
  readonly subtle: {
    importKey(
      format: 'raw',
      keyData: Uint8Array,
      algorithm: { name: 'AES-GCM' | 'PBKDF2' | 'HKDF' },
      extractable: false,
      usages: ('encrypt' | 'decrypt' | 'deriveBits')[],
    ): Promise<CryptoKey>;
    deriveBits(
      algorithm: KeyDerivationParameters,
      key: CryptoKey,
      bitCount: number,
    ): Promise<ArrayBuffer>;
    encrypt(algorithm: AesGcmParameters, key: CryptoKey, data: Uint8Array): Promise<ArrayBuffer>;
    decrypt(algorithm: AesGcmParameters, key: CryptoKey, data: Uint8Array): Promise<ArrayBuffer>;
    digest(algorithm: 'SHA-256', data: Uint8Array): Promise<ArrayBuffer>;
  };
}
