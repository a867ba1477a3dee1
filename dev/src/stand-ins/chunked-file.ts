import { concatUint8Arrays } from 'uint8array-extras';

import type { BrowserFileStore } from './browser-file-store';

const CHUNK_BYTE_COUNT = 512 * 1024;

interface ChunkedFile {
  /** Empty if the file does not exist. */
  readonly storedBytes: Uint8Array;
  /** Atomically writes the chunks that changed. `bytes` must not be shorter than the stored file. */
  readonly saveBytes: (bytes: Uint8Array) => Promise<void>;
}

function getChunkPath(path: string, chunkIndex: number): string {
  return chunkIndex === 0 ? path : `${path}/${chunkIndex}`;
}

/** Stores a file in chunks, because a large database exceeds IndexedDB's limit for one value. */
export async function openChunkedFile(
  fileStore: BrowserFileStore,
  path: string,
): Promise<ChunkedFile> {
  const storedChunks: Uint8Array[] = [];
  for (let chunk = await fileStore.readFile(path); chunk !== null;) {
    storedChunks.push(chunk);
    chunk = await fileStore.readFile(getChunkPath(path, storedChunks.length));
  }

  return {
    storedBytes: concatUint8Arrays(storedChunks),
    async saveBytes(bytes) {
      const changedChunks = [];
      for (let index = 0; index * CHUNK_BYTE_COUNT < bytes.length; index++) {
        const chunk = bytes.subarray(index * CHUNK_BYTE_COUNT, (index + 1) * CHUNK_BYTE_COUNT);
        // indexedDB.cmp compares bytes in native code.
        if (index < storedChunks.length && indexedDB.cmp(chunk, storedChunks[index]) === 0)
          continue;
        changedChunks.push({ index, path: getChunkPath(path, index), bytes: chunk.slice() });
      }
      await fileStore.writeFiles(changedChunks);
      for (const chunk of changedChunks) storedChunks[chunk.index] = chunk.bytes;
    },
  };
}
