import { Zip, type ZipInputFile } from 'fflate';
import { concatUint8Arrays } from 'uint8array-extras';

import type { FileWriter } from '../ports/temporary-file-store';
import type { Zlib } from '../ports/zlib';

// A ZIP stores local time. These are the first and last dates that fflate accepts.
const MIN_LOCAL_TIME = '1980-01-01T12:00';
const MAX_LOCAL_TIME = '2099-12-31T12:00';
/** Java's `ZipInputStream` rejects a streamed entry with the method "stored". */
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

// fflate's ZipDeflate does this too, but copies and checksums byte by byte in JavaScript.
function encodeUncompressedBlocks(bytes: Uint8Array): Uint8Array<ArrayBuffer> {
  const chunks: Uint8Array[] = [];
  for (let offset = 0; offset < bytes.length; offset += MAX_BLOCK_BYTE_COUNT) {
    const block = bytes.subarray(offset, offset + MAX_BLOCK_BYTE_COUNT);
    chunks.push(createBlockHeader(block.length, false), block);
  }
  return concatUint8Arrays(chunks);
}

function clampTime(epochMs: number): number {
  return Math.min(Math.max(epochMs, Date.parse(MIN_LOCAL_TIME)), Date.parse(MAX_LOCAL_TIME));
}

/**
 * Streams a ZIP without compression, which does not shrink JPEG data. fflate switches to ZIP64 above
 * 65,535 entries or 4 GiB.
 */
export function createZipWriter(zlib: Zlib, output: Pick<FileWriter, 'appendBytes'>): ZipWriter {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error !== null) throw error;
    pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) await output.appendBytes(chunk);
  }

  return {
    createEntry(name, modifiedAt) {
      const checksum = new zlib.Crc32();
      const entry: ZipInputFile = {
        filename: name,
        mtime: clampTime(modifiedAt ?? 0),
        compression: DEFLATE_COMPRESSION_METHOD,
        os: UNIX_HOST_SYSTEM,
        attrs: UNIX_REGULAR_FILE_ATTRIBUTES,
        size: 0,
        crc: 0,
      };
      return {
        async appendBytes(bytes) {
          if (bytes.length === 0) return;
          if (entry.size === 0) zip.add(entry);
          entry.size += bytes.length;
          checksum.addBytes(bytes);
          entry.ondata?.(null, encodeUncompressedBlocks(bytes), false);
          await flushChunks();
        },
        async close() {
          if (entry.size === 0) return;
          entry.crc = checksum.getValue();
          entry.ondata?.(null, createBlockHeader(0, true), true);
          await flushChunks();
        },
      };
    },
    finishFile() {
      zip.end();
      return flushChunks();
    },
  };
}
