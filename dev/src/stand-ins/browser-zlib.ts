import type { Zlib } from '@paperlatch/mobile/src/core/ports/zlib';
import { ZipPassThrough, zlibSync } from 'fflate';

/** fflate exposes its CRC-32 only as a property of a ZIP entry. */
class Crc32 {
  private readonly entry = Object.assign(new ZipPassThrough(''), { ondata: () => undefined });

  addBytes(bytes: Uint8Array): void {
    this.entry.push(bytes);
  }

  getValue(): number {
    this.entry.push(new Uint8Array(), true);
    return this.entry.crc >>> 0;
  }
}

export const browserZlib: Zlib = { compressBytes: (bytes) => zlibSync(bytes), Crc32 };
