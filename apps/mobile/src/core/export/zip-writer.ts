import { Zip, ZipPassThrough } from 'fflate';
import { concatUint8Arrays } from 'uint8array-extras';

import type { FileWriter } from '../ports/temporary-file-store';

// A ZIP stores local time. These are the first and last dates that fflate accepts.
const MIN_LOCAL_TIME = '1980-01-01T12:00';
const MAX_LOCAL_TIME = '2099-12-31T12:00';
const DEFLATE_COMPRESSION_METHOD = 8;
const MAX_BLOCK_BYTE_COUNT = 0xffff;
/** With fflate's default, MS-DOS, Info-ZIP's unzip decodes UTF-8 names as code page 437. */
const UNIX_HOST_SYSTEM = 3;
const UNIX_REGULAR_FILE_ATTRIBUTES = 0o100644 * 2 ** 16;

interface ZipWriter {
  /**
   * Returns the writer of the next entry, which must be closed before another is created. An entry
   * that receives no bytes is omitted. A `null` `modifiedAt` stores the earliest possible date.
   */
  createEntry(name: string, modifiedAt: number | null): FileWriter;
  finishFile(): Promise<void>;
}

/** Returns the header of a non-compressed DEFLATE block (RFC 1951, 3.2.4). */
function createBlockHeader(byteCount: number, isFinal: boolean): Uint8Array<ArrayBuffer> {
  return Uint8Array.of(Number(isFinal), byteCount, byteCount >> 8, ~byteCount, ~byteCount >> 8);
}

/**
 * An entry of non-compressed DEFLATE blocks, because JPEG data does not compress. Java's
 * `ZipInputStream` rejects a streamed entry with the method "stored", and fflate's `ZipDeflate`
 * keeps a buffer for every entry until the archive ends.
 */
class UncompressedDeflateEntry extends ZipPassThrough {
  override compression = DEFLATE_COMPRESSION_METHOD;
  override os = UNIX_HOST_SYSTEM;
  override attrs = UNIX_REGULAR_FILE_ATTRIBUTES;

  protected override process(chunk: Uint8Array<ArrayBuffer>, isFinal: boolean): void {
    for (let offset = 0; offset < chunk.length; offset += MAX_BLOCK_BYTE_COUNT) {
      const block = chunk.subarray(offset, offset + MAX_BLOCK_BYTE_COUNT);
      this.ondata(null, createBlockHeader(block.length, false), false);
      this.ondata(null, block, false);
    }
    if (isFinal) this.ondata(null, createBlockHeader(0, true), true);
  }
}

function clampTime(epochMs: number): number {
  return Math.min(Math.max(epochMs, Date.parse(MIN_LOCAL_TIME)), Date.parse(MAX_LOCAL_TIME));
}

/** Streams a ZIP. fflate switches to ZIP64 above 65,535 entries or 4 GiB. */
export function createZipWriter(output: Pick<FileWriter, 'appendBytes'>): ZipWriter {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error !== null) throw error;
    pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    if (pendingChunks.length === 0) return;
    await output.appendBytes(concatUint8Arrays(pendingChunks.splice(0)));
  }

  return {
    createEntry(name, modifiedAt) {
      const entry = new UncompressedDeflateEntry(name);
      entry.mtime = clampTime(modifiedAt ?? 0);
      let isAdded = false;
      return {
        appendBytes(bytes) {
          if (!isAdded) zip.add(entry);
          isAdded = true;
          entry.push(bytes);
          return flushChunks();
        },
        close() {
          if (isAdded) entry.push(new Uint8Array(), true);
          return flushChunks();
        },
      };
    },
    finishFile() {
      zip.end();
      return flushChunks();
    },
  };
}
