import { crc32, deflateSync } from 'node:zlib';

import type { Zlib } from '../../src/core/ports/zlib';

class Crc32 {
  private value = 0;

  addBytes(bytes: Uint8Array): void {
    this.value = crc32(bytes, this.value);
  }

  getValue(): number {
    return this.value;
  }
}

export const nodeZlib: Zlib = {
  compressBytes: (bytes) => new Uint8Array(deflateSync(bytes)),
  Crc32,
};
