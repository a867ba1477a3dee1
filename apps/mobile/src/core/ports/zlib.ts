/** The running CRC-32 checksum of a byte stream. */
interface Crc32 {
  addBytes(bytes: Uint8Array): void;
  /** Returns an unsigned 32-bit integer. */
  getValue(): number;
}

/** The OS's zlib. Without a JIT, these per-byte loops would take most of an export's time. */
export interface Zlib {
  /** Returns `bytes` in the zlib format (RFC 1950). */
  compressBytes(bytes: Uint8Array): Uint8Array;
  readonly Crc32: new () => Crc32;
}
