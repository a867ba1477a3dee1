import { File } from 'expo-file-system';

import type { SystemModule } from '../../modules/paperlatch-system';

/** The local system module, implemented on the in-memory file system that expo-file-system ships for Jest. */
export function createSimulatedSystemModule(): jest.Mocked<SystemModule> {
  return {
    dismissShareSheet: jest.fn(async () => undefined),
    getElapsedMs: jest.fn(() => 0),
    getFreeByteCount: jest.fn(async () => 32_000_000_000),
    excludeFromBackup: jest.fn(async (_directoryUri) => undefined),
    writeFile: jest.fn(async (uri, bytes) => new File(uri).write(bytes)),
    renameFile: jest.fn((sourceUri, targetUri) => new File(sourceUri).move(new File(targetUri))),
    readFileRange: jest.fn(async (uri, offset, length) =>
      new File(uri).bytesSync().slice(offset, offset + length),
    ),
    copyToDocument: jest.fn(async (sourceUri, documentUri) => {
      const document = new File(documentUri);
      document.write(new File(sourceUri).bytesSync());
      return document.name;
    }),
  };
}
