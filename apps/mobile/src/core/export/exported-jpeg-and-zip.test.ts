import { unzipSync } from 'fflate';
import { beforeAll, describe, expect, test, vi } from 'vitest';

import { createSeededRandom } from '../../../test/seeded-random';
import { addTestDocument } from '../../../test/test-documents';
import {
  addDrawnDocument,
  drawWords,
  replacePageContent,
  shareTestExport,
  type TestExportOptions,
} from '../../../test/test-exports';
import { createTestPorts, type TestPorts } from '../../../test/test-ports';
import { createTestVault } from '../../../test/test-vault';
import { decodeImage, getImageSize, readRgbaPixels } from '../imaging/images';
import { runWithSkia } from '../imaging/skia-scope';
import type { Vault } from '../vault/vault';
import { listExportDocuments, listExportPages } from './export-documents';
import { estimateByteCount, measureCompressionRatio, selectSamplePages } from './size-estimate';

const RESERVED_BYTE_COUNT = 10e6;

let ports: TestPorts;
let vault: Vault;

beforeAll(async () => {
  ports = await createTestPorts();
  vault = await createTestVault(ports);
});

function exportFile(documentIds: string[], options?: TestExportOptions) {
  return shareTestExport(vault, ports.shareSheet, documentIds, options);
}

async function readPages(documentId: string) {
  return listExportPages(await listExportDocuments(vault.database, [documentId]));
}

function decodeJpeg(bytes: Uint8Array) {
  return runWithSkia(ports.skia, (scope) => {
    const image = decodeImage(scope, bytes);
    return { size: getImageSize(image), pixels: Buffer.from(readRgbaPixels(image)) };
  });
}

describe('JPEG', () => {
  test('shares one page as its stored image', async () => {
    const documentId = await addDrawnDocument(vault, { pageTexts: ['receipt'] });
    const [page] = await readPages(documentId);
    expect(await exportFile([documentId], { format: 'jpeg' })).toEqual({
      name: 'Shared.jpg',
      mimeType: 'image/jpeg',
      bytes: await vault.blobs.readBlob('image', page!.imageHash),
    });
  });

  test('has the escaped title and the dates if stripsMetadata is false', async () => {
    const documentId = await addTestDocument(vault, { title: 'Zoë <&> Co' });
    const { bytes } = await exportFile([documentId], { format: 'jpeg', stripsMetadata: false });
    const text = Buffer.from(bytes).toString('utf8');
    expect(text).toContain('>Zoë &#60;&#38;&#62; Co<');
    expect(text).toContain('<xmp:CreateDate>2027-01-10T09:41:00.000Z<');
  });

  test('decodes to the same pixels with metadata', async () => {
    const documentId = await addDrawnDocument(vault, { pageTexts: ['receipt'] });
    const stripped = await exportFile([documentId], { format: 'jpeg' });
    const annotated = await exportFile([documentId], { format: 'jpeg', stripsMetadata: false });
    expect(decodeJpeg(annotated.bytes).pixels.equals(decodeJpeg(stripped.bytes).pixels)).toBe(true);
  });

  test('keeps a redaction that makes the image larger than the stored one', async () => {
    const documentId = await addTestDocument(vault);
    const [page] = await readPages(documentId);
    const redactionsByImageHash = {
      [page!.imageHash]: [{ x: 0.1, y: 0.1, width: 0.3, height: 0.1 }],
    };
    const { bytes } = await exportFile([documentId], { format: 'jpeg', redactionsByImageHash });
    expect(bytes.length).toBeGreaterThan(page!.imageByteCount);
  });
});

describe('image size', () => {
  let documentId: string;

  // Like the words of a real scan, no two of these have the same text or box.
  beforeAll(async () => {
    const getRandom = createSeededRandom(1);
    const words = Array.from({ length: 300 }, () => ({
      text: getRandom().toString(36).slice(-6),
      box: { x: getRandom(), y: getRandom(), width: getRandom() / 10, height: getRandom() / 100 },
      angleDegrees: 0,
    }));
    const image = drawWords(ports.skia, words, { width: 150, height: 2400 });
    documentId = await addTestDocument(vault);
    await replacePageContent(vault, (await readPages(documentId))[0]!.id, image, words);
  });

  test.each([
    ['original', 2400],
    ['medium', 2000],
    ['small', 1400],
  ] as const)('%s has a long edge of %i pixels', async (imageSize, expectedHeight) => {
    const { bytes } = await exportFile([documentId], { format: 'jpeg', imageSize });
    expect(decodeJpeg(bytes).size.height).toBe(expectedHeight);
  });

  test.each(['original', 'small'] as const)(
    'estimates a PDF at size %s within 10%',
    async (imageSize) => {
      const pages = await readPages(documentId);
      const compressionRatio = await measureCompressionRatio(
        vault,
        selectSamplePages(pages),
        imageSize,
      );
      const { bytes } = await exportFile([documentId], { imageSize });
      expect(
        Math.abs(estimateByteCount(pages, 'pdf', compressionRatio) / bytes.length - 1),
      ).toBeLessThan(0.1);
    },
  );

  test('exports at size small if only the original exceeds the free space', async () => {
    const [page] = await readPages(documentId);
    const freeByteCount = RESERVED_BYTE_COUNT + page!.imageByteCount - 1;
    vi.spyOn(ports.fileStore, 'getFreeByteCount').mockResolvedValueOnce(freeByteCount);
    const { bytes } = await exportFile([documentId], { format: 'jpeg', imageSize: 'small' });
    expect(bytes.length).toBeLessThan(page!.imageByteCount);
  });

  test('samples the page that holds most of the bytes', async () => {
    const [page] = await readPages(documentId);
    const pages = [1, 1, 1, 1, 100].map((imageByteCount) => ({ ...page!, imageByteCount }));
    expect(selectSamplePages(pages)).toEqual([pages[4]]);
  });
});

describe('ZIP', () => {
  async function listEntryNames(documentIds: string[], options?: TestExportOptions) {
    return Object.keys(unzipSync((await exportFile(documentIds, options)).bytes));
  }

  function addDocuments(titles: string[]) {
    return Promise.all(titles.map((title) => addTestDocument(vault, { title })));
  }

  test('by default, numbers the entries', async () => {
    expect(await listEntryNames(await addDocuments(['Diagnosis', 'Lease']))).toEqual([
      'Shared 1.pdf',
      'Shared 2.pdf',
    ]);
  });

  test('by default, the bytes do not depend on the titles or the dates', async () => {
    const expectedFile = await exportFile(await addDocuments(['Diagnosis', 'Lease']));
    ports.clock.advanceTime(400 * 86_400_000);
    expect(await exportFile(await addDocuments(['Passport', 'Visa']))).toEqual(expectedFile);
  });

  test('gives duplicate and path-like titles safe, unique names', async () => {
    const documentIds = await addDocuments(['Receipt', 'receipt', '../../Rent 1/2', '???']);
    expect(await listEntryNames(documentIds, { stripsMetadata: false })).toEqual([
      'Receipt.pdf',
      'receipt (2).pdf',
      'Rent 1-2.pdf',
      'Shared.pdf',
    ]);
  });

  test('keeps a page whose numbered name equals another title', async () => {
    const documentIds = [
      await addTestDocument(vault, { title: 'Lease', pageTexts: ['', ''] }),
      await addTestDocument(vault, { title: 'Lease 2' }),
    ];
    expect(await listEntryNames(documentIds, { format: 'jpeg', stripsMetadata: false })).toEqual([
      'Lease 1.jpg',
      'Lease 2.jpg',
      'Lease 2 (2).jpg',
    ]);
  });
});
