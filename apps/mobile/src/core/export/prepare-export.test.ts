import { unzipSync } from 'fflate';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import { addTestDocument } from '../../../test/test-documents';
import { createTestRequest, shareTestExport } from '../../../test/test-exports';
import { createTestPorts, type TestPorts } from '../../../test/test-ports';
import { createTestVault } from '../../../test/test-vault';
import { readPdfTexts } from '../../../test/wasm/read-pdf-pages';
import type { Page } from '../documents/page';
import { listPages } from '../documents/page-repository';
import type { BlobReference } from '../vault/blob-store';
import type { Vault } from '../vault/vault';
import { VaultLockedError } from '../vault/vault-errors';
import { getBlobPath } from '../vault/vault-paths';
import { listExportDocuments } from './export-documents';
import {
  ExportCancelledError,
  ExportStorageError,
  NoReadablePagesError,
  PdfTooLargeError,
} from './export-errors';
import { createDefaultOptions, type ExportOptions } from './export-options';
import { prepareExport } from './prepare-export';

let ports: TestPorts;
let vault: Vault;
let documentId: string;
let pages: Page[];

beforeEach(async () => {
  ports = await createTestPorts();
  vault = await createTestVault(ports);
  documentId = await addTestDocument(vault, { title: 'Lease', pageTexts: ['one', 'two'] });
  pages = await listPages(vault.database, { documentId });
});

async function prepareDocument(observer?: Parameters<typeof prepareExport>[2]) {
  return prepareExport(vault, await createTestRequest(vault, [documentId]), observer);
}

async function exportPageTexts(options?: Partial<ExportOptions>) {
  const { bytes } = await shareTestExport(vault, ports.shareSheet, [documentId], options);
  return readPdfTexts(bytes);
}

function executeSql(sql: string) {
  return vault.runTransaction((transaction) => transaction.executeScript(sql));
}

function corruptBlob({ hash }: BlobReference) {
  return ports.fileStore.writeFile(getBlobPath(vault.directoryName, hash), Uint8Array.of(0));
}

function failWrites(onWrite: () => void = () => undefined) {
  const store = { ...ports.temporaryFileStore };
  vi.spyOn(ports.temporaryFileStore, 'createFile').mockImplementation(async (path) => ({
    ...(await store.createFile(path)),
    async appendBytes() {
      onWrite();
      throw new Error('Write failed');
    },
  }));
}

async function expectRejectionWithoutFile(
  result: Promise<unknown>,
  expectedError: string | (new (...parameters: never[]) => Error),
) {
  await expect(result).rejects.toThrow(expectedError);
  expect(ports.temporaryFileStore.listFilePaths()).toEqual([]);
}

test('reports progress after each page', async () => {
  const onProgress = vi.fn();
  await prepareDocument({ onProgress });
  expect(onProgress.mock.calls.flat()).toEqual([1, 2]);
});

test('keeps the screen on only while it writes', async () => {
  const holderCounts: number[] = [];
  await prepareDocument({ onProgress: () => holderCounts.push(ports.wakeLock.holderCount) });
  expect([...holderCounts, ports.wakeLock.holderCount]).toEqual([1, 1, 0]);
});

test('omits documents that are in Trash or missing', async () => {
  await executeSql('UPDATE documents SET deleted_at = 1');
  expect(await listExportDocuments(vault.database, [documentId, 'missing'])).toEqual([]);
});

test.each([
  ['GB', 'a4'],
  ['US', 'letter'],
  [null, 'a4'],
])('in region %s the default paper is %s', (countryCode, expectedPaperSize) => {
  ports.region.countryCode = countryCode;
  expect(createDefaultOptions([], ports.region).paperSize).toBe(expectedPaperSize);
});

test('deletes a shared file while the vault is locked', async () => {
  ports.shareSheet.isFileReleased = false;
  await (await prepareDocument()).file.shareFile();
  await vault.close();
  expect(ports.temporaryFileStore.listFilePaths()).toHaveLength(1);
  ports.clock.advanceTime(60_000);
  expect(ports.temporaryFileStore.listFilePaths()).toEqual([]);
});

describe('leaves no file', () => {
  test.each([1, 2])('if cancelled after page %i', async (pageNumber) => {
    const controller = new AbortController();
    const result = prepareDocument({
      signal: controller.signal,
      onProgress(completedPageCount) {
        if (completedPageCount === pageNumber) controller.abort();
      },
    });
    await expectRejectionWithoutFile(result, ExportCancelledError);
  });

  test('if the vault locks', async () => {
    await expectRejectionWithoutFile(
      prepareDocument({ onProgress: () => void vault.close() }),
      VaultLockedError,
    );
  });

  test('if a write fails', async () => {
    failWrites();
    await expectRejectionWithoutFile(prepareDocument(), 'Write failed');
  });

  test('if the disk is too full to start', async () => {
    ports.fileStore.freeByteCount = 1000;
    await expectRejectionWithoutFile(prepareDocument(), ExportStorageError);
  });

  test('if the disk fills during the export', async () => {
    failWrites(() => {
      ports.fileStore.freeByteCount = 0;
    });
    await expectRejectionWithoutFile(prepareDocument(), ExportStorageError);
  });

  test('if one PDF would exceed 2 GB', async () => {
    await executeSql("UPDATE page_blobs SET byte_count = 1100000000 WHERE kind = 'image'");
    await expectRejectionWithoutFile(prepareDocument(), PdfTooLargeError);
  });

  test('if every page is damaged', async () => {
    for (const page of pages) await corruptBlob(page.blobs.image);
    await expectRejectionWithoutFile(prepareDocument(), NoReadablePagesError);
  });
});

describe('a damaged image', () => {
  test('is reported with its document and page', async () => {
    await corruptBlob(pages[1]!.blobs.image);
    expect((await prepareDocument()).damagedPages).toEqual([
      { documentTitle: 'Lease', pageIndex: 1 },
    ]);
  });

  test('does not block the other pages', async () => {
    await corruptBlob(pages[0]!.blobs.image);
    expect(await exportPageTexts()).toEqual(['two']);
  });

  test('leaves no empty entry in a ZIP', async () => {
    for (const page of pages) await corruptBlob(page.blobs.image);
    const documentIds = [documentId, await addTestDocument(vault)];
    const { bytes } = await shareTestExport(vault, ports.shareSheet, documentIds);
    expect(Object.keys(unzipSync(bytes))).toEqual(['Shared 2.pdf']);
  });
});

test('recognizes a page again if its OCR blob is damaged', async () => {
  await corruptBlob(pages[0]!.blobs.ocr!);
  ports.textRecognizer.text = 'recognized';
  expect(await exportPageTexts()).toEqual(['recognized', 'two']);
});

describe('pages whose OCR is pending', () => {
  beforeEach(async () => {
    await executeSql(
      "UPDATE pages SET ocr_status = 'pending'; DELETE FROM page_blobs WHERE kind = 'ocr'",
    );
    ports.textRecognizer.text = 'recognized';
  });

  test('get their text layer during the export', async () => {
    expect(await exportPageTexts()).toEqual(['recognized', 'recognized']);
  });

  test('lose the words under a redacted region', async () => {
    const redactionsByImageHash = {
      [pages[0]!.blobs.image.hash]: [{ x: 0, y: 0, width: 1, height: 0.5 }],
    };
    expect(await exportPageTexts({ redactionsByImageHash })).toEqual(['', 'recognized']);
  });

  test('are exported without text if recognition fails', async () => {
    vi.spyOn(ports.textRecognizer, 'recognizeWords').mockRejectedValue(new Error('OCR failed'));
    expect(await exportPageTexts()).toEqual(['', '']);
  });
});
