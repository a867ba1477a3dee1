import { createDecipheriv, hash, hkdfSync } from 'node:crypto';

import fc from 'fast-check';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import { addTestDocument } from '../../../test/test-documents';
import { createTestPorts, type TestPorts } from '../../../test/test-ports';
import { createTestVault, listBlobFileNames } from '../../../test/test-vault';
import { DecryptionError } from '../crypto/aes-gcm';
import { listPages } from '../documents/page-repository';
import { collectGarbage } from './garbage-collection';
import type { Vault } from './vault';
import { CorruptBlobError, VaultLockedError } from './vault-errors';
import { getBlobPath } from './vault-paths';

const PLAINTEXT = Uint8Array.of(1, 2, 3, 4);

let ports: TestPorts;
let vault: Vault;

beforeEach(async () => {
  ports = await createTestPorts();
  vault = await createTestVault(ports);
});

/** Writes a blob that no row and no lease references. */
async function writeOrphanedBlob() {
  const ciphertext = await vault.blobs.cipher.encryptBlob('image', PLAINTEXT);
  const blobHash = hash('sha256', ciphertext);
  const path = getBlobPath(vault.directoryName, blobHash);
  await ports.fileStore.writeFile(path, ciphertext);
  return { ciphertext, blobHash, path };
}

function flipBit(bytes: Uint8Array, changedIndex: number) {
  return bytes.map((byte, index) => (index === changedIndex ? byte ^ 1 : byte));
}

test('reads back any bytes that it wrote', async () => {
  await fc.assert(
    fc.asyncProperty(fc.uint8Array({ maxLength: 5000, size: 'max' }), (plaintext) =>
      vault.blobs.runWithLease(async (lease) => {
        const reference = await lease.writeBlob('ocr', plaintext);

        expect(await vault.blobs.readBlob('ocr', reference.hash)).toEqual(plaintext);
      }),
    ),
    { numRuns: 20 },
  );
});

test('writes the documented format', async () => {
  const { ciphertext } = await writeOrphanedBlob();

  const key = Buffer.from(hkdfSync('sha256', vault.getVaultKey(), 'paperlatch/v1', 'blobs', 32));
  const decipher = createDecipheriv('aes-256-gcm', key, ciphertext.subarray(2, 14))
    .setAAD(Buffer.of(1, 2))
    .setAuthTag(ciphertext.subarray(-16));
  expect([...decipher.update(ciphertext.subarray(14, -16)), ...decipher.final()]).toEqual([
    ...PLAINTEXT,
  ]);
});

describe('corruption', () => {
  test('detects a change to any byte of the file', async () => {
    const { ciphertext, blobHash, path } = await writeOrphanedBlob();

    for (const index of ciphertext.keys()) {
      await ports.fileStore.writeFile(path, flipBit(ciphertext, index));
      await expect(vault.blobs.readBlob('image', blobHash)).rejects.toThrow(CorruptBlobError);
    }
  });

  test('detects a change to any byte without the hash', async () => {
    const { ciphertext } = await writeOrphanedBlob();

    for (const index of ciphertext.keys()) {
      await expect(
        vault.blobs.cipher.decryptBlob('image', flipBit(ciphertext, index)),
      ).rejects.toThrow(DecryptionError);
    }
  });

  test('detects a file that was replaced with another blob', async () => {
    const { blobHash, path } = await writeOrphanedBlob();
    await ports.fileStore.writeFile(path, (await writeOrphanedBlob()).ciphertext);

    await expect(vault.blobs.readBlob('image', blobHash)).rejects.toThrow(CorruptBlobError);
  });

  test('rejects a blob of another kind', async () => {
    const { blobHash } = await writeOrphanedBlob();

    await expect(vault.blobs.readBlob('source', blobHash)).rejects.toThrow(CorruptBlobError);
  });

  test('affects only the page whose blob is missing', async () => {
    const documentId = await addTestDocument(vault, { pageTexts: ['first', 'second'] });
    const hashes = (await listPages(vault.database, { documentId })).map(
      (page) => page.blobs.image.hash,
    );
    await ports.fileStore.deletePath(getBlobPath(vault.directoryName, hashes[0] ?? ''));

    expect(
      await Promise.allSettled(hashes.map((blobHash) => vault.blobs.readBlob('image', blobHash))),
    ).toMatchObject([{ reason: expect.any(CorruptBlobError) }, { status: 'fulfilled' }]);
  });

  test('is repaired by writing the ciphertext again', async () => {
    const { ciphertext, blobHash, path } = await writeOrphanedBlob();
    await ports.fileStore.writeFile(path, flipBit(ciphertext, 20));

    await vault.blobs.runWithLease(async (lease) => {
      await lease.writeCiphertext(ciphertext);

      expect(await vault.blobs.readBlob('image', blobHash)).toEqual(PLAINTEXT);
    });
  });
});

describe('garbage collection', () => {
  test('deletes orphaned and partial files, and keeps referenced ones', async () => {
    await addTestDocument(vault);
    const expectedFileNames = await listBlobFileNames(vault);
    await writeOrphanedBlob();
    const { path } = await writeOrphanedBlob();
    await ports.fileStore.renameFile(path, `${path}.partial`);

    await collectGarbage(vault);

    expect(await listBlobFileNames(vault)).toEqual(expectedFileNames);
  });

  test('keeps a leased blob', async () => {
    await vault.blobs.runWithLease(async (lease) => {
      const reference = await lease.writeBlob('image', PLAINTEXT);

      await collectGarbage(vault);

      expect(await listBlobFileNames(vault)).toEqual([reference.hash]);
    });
  });

  test('keeps a blob that is leased after its deletion began', async () => {
    const { blobHash } = await writeOrphanedBlob();
    const deletion = vault.blobs.deleteUnreferencedBlobs([blobHash]);

    await vault.blobs.runWithLease(async (lease) => {
      lease.retainBlobs([blobHash]);
      await deletion;

      expect(await listBlobFileNames(vault)).toEqual([blobHash]);
    });
  });

  test('deletes an unreferenced blob when its lease ends', async () => {
    await vault.blobs.runWithLease((lease) => lease.writeBlob('image', PLAINTEXT));

    expect(await listBlobFileNames(vault)).toEqual([]);
  });
});

describe('locking', () => {
  test('discards a read in progress', async () => {
    const { blobHash } = await writeOrphanedBlob();

    const read = vault.blobs.readBlob('image', blobHash);
    void vault.close();

    await expect(read).rejects.toThrow(VaultLockedError);
  });

  test('revokes the cipher', async () => {
    const { ciphertext } = await writeOrphanedBlob();

    await vault.close();

    await expect(vault.blobs.cipher.decryptBlob('image', ciphertext)).rejects.toThrow(
      VaultLockedError,
    );
  });

  test('waits for a write in progress', async () => {
    const writeFile = ports.fileStore.writeFile.bind(ports.fileStore);
    const writeStarted = new Promise<void>((resolve) => {
      vi.spyOn(ports.fileStore, 'writeFile').mockImplementation((path, bytes) => {
        resolve();
        return writeFile(path, bytes);
      });
    });
    const write = vault.blobs.runWithLease((lease) => lease.writeBlob('image', PLAINTEXT));
    await writeStarted;

    await vault.close();

    expect(await listBlobFileNames(vault)).toEqual([(await write).hash]);
  });
});
