import { beforeEach, describe, expect, test, vi } from 'vitest';

import { createMemoryFile } from '../../../test/fakes/memory-file';
import { addTestDraft } from '../../../test/test-drafts';
import { createBlankJpeg, decodeTestImage, readImportFixture } from '../../../test/test-images';
import { createTestPorts } from '../../../test/test-ports';
import { createTestVault, listBlobFileNames, reopenVault } from '../../../test/test-vault';
import { findDocument } from '../documents/document-repository';
import type { Page } from '../documents/page';
import type { PickedFile } from '../ports/file-picker';
import type { PdfRenderer } from '../ports/pdf-renderer';
import { listDraftPages } from '../scanning/draft-pages';
import { findDraft } from '../scanning/drafts';
import { getSourceSize, readSource } from '../scanning/page-source';
import type { Vault } from '../vault/vault';
import { VaultLockedError } from '../vault/vault-errors';
import { createImportJob, type ImportJob } from './import-job';
import { cancelImport, runImport, type ImportDelegate } from './run-import';

const DELEGATE: ImportDelegate = {
  confirmCombine: async () => true,
  confirmSplit: async () => true,
  requestPassword: async () => null,
};

let vault: Vault;

/** Renders with PDFium at a twentieth of the requested size, to keep the tests quick. */
function createSmallPdfRenderer(renderer: PdfRenderer): PdfRenderer {
  return {
    async openDocument(pdfBytes) {
      const result = await renderer.openDocument(pdfBytes);
      if (result.status !== 'opened') return result;
      const renderPage = (index: number, longEdgePx: number) =>
        result.document.renderPage(index, longEdgePx / 20);
      return { ...result, document: { ...result.document, renderPage } };
    },
  };
}

beforeEach(async () => {
  const ports = await createTestPorts();
  vault = await createTestVault({
    ...ports,
    pdfRenderer: createSmallPdfRenderer(ports.pdfRenderer),
  });
});

function createPhoto(name: string) {
  return createMemoryFile(name, createBlankJpeg(vault.ports.skia));
}

function listJobPages({ draftId }: ImportJob) {
  return listDraftPages(vault.database, draftId ?? '');
}

async function importFiles(
  files: PickedFile[],
  delegate: Partial<ImportDelegate> = {},
  draftId?: string,
) {
  const job = createImportJob(files, draftId);
  await runImport(vault, job, { ...DELEGATE, ...delegate });
  const documents = await Promise.all(
    job.documentIds.map((id) => findDocument(vault.database, id)),
  );
  return { job, documents, pages: await listJobPages(job) };
}

async function importPage(fixtureName: string) {
  const { job, pages } = await importFiles([readImportFixture(fixtureName)]);
  expect(job.failures).toEqual([]);
  return pages[0]!;
}

async function readPageImage(page: Page) {
  return decodeTestImage(
    vault.ports.skia,
    await vault.blobs.readBlob('image', page.blobs.image.hash),
  );
}

describe('images', () => {
  test.each(['exif-1.jpg', 'exif-6.jpg'])(
    '%s becomes the upright, cropped warranty card',
    async (fixtureName) => {
      const { width, height, getColor } = await readPageImage(await importPage(fixtureName));

      expect(Math.abs(height / width / Math.SQRT2 - 1), 'the error from A4').toBeLessThan(0.03);
      expect(getColor(0.105, 0.08)[0], 'the logo at the top left').toBeLessThan(130);
      expect(getColor(0.895, 0.08), 'the paper at the top right').toEqual([255, 255, 255]);
    },
  );

  test('stores no EXIF', async () => {
    const sourceBytes = await readSource(vault, await importPage('gps.jpg'));

    expect(Buffer.from(readImportFixture('gps.jpg').bytes).includes('Exif')).toBe(true);
    expect(Buffer.from(sourceBytes).includes('Exif')).toBe(false);
  });

  test('puts a transparent PNG on white', async () => {
    const image = await readPageImage(await importPage('transparent.png'));

    expect(image.getColor(0.5, 0.7)).toEqual([255, 255, 255]);
  });

  test('reduces 89 megapixels to 3000 px and crops the receipt', async () => {
    const page = await importPage('89-megapixels.jpg');

    expect(getSourceSize(await readSource(vault, page))).toEqual({ width: 2250, height: 3000 });
    expect(page.width).toBeLessThan(1500);
  });

  test('suggests the file name as the title', async () => {
    const { job } = await importFiles([createPhoto('Reçu été 2026 (1)')]);

    expect((await findDraft(vault.database, job.draftId ?? ''))?.title).toBe('Reçu été 2026 (1)');
  });
});

describe('PDFs', () => {
  test('asks for the password until it is correct', async () => {
    const requestPassword = vi.fn<ImportDelegate['requestPassword']>(async (_fileName, isRetry) =>
      isRetry ? 'sample-password' : 'incorrect',
    );
    const { pages } = await importFiles([readImportFixture('password.pdf')], { requestPassword });

    expect(requestPassword).toHaveBeenCalledTimes(2);
    expect(pages).toHaveLength(5);
  });

  test('needs no password for a file that has only an owner password', async () => {
    expect((await importFiles([readImportFixture('owner-password-only.pdf')])).pages).toHaveLength(
      5,
    );
  });

  test('decrypts an owner password that the renderer refuses', async () => {
    vi.spyOn(vault.ports.pdfRenderer, 'openDocument').mockResolvedValueOnce({
      status: 'passwordRequired',
    });

    expect((await importFiles([readImportFixture('owner-password-only.pdf')])).pages).toHaveLength(
      5,
    );
  });

  test('applies a page’s rotation', async () => {
    const { pages } = await importFiles([readImportFixture('rotated-page-2.pdf')]);

    expect(pages.map(({ width, height }) => width > height)).toEqual([
      false,
      true,
      false,
      false,
      false,
    ]);
  });

  test('splits 60 pages into two documents', async () => {
    const { documents } = await importFiles([readImportFixture('60-pages.pdf', 'Deeds.pdf')]);

    expect(documents).toMatchObject([
      { title: 'Deeds (1–50)', pageCount: 50 },
      { title: 'Deeds (51–60)', pageCount: 10 },
    ]);
  });

  test('imports no page of a file that does not fit the open draft', async () => {
    const draftId = await addTestDraft(
      vault,
      Array.from({ length: 46 }, (_value, index) => `${index}`),
    );
    const { job, pages } = await importFiles(
      [readImportFixture('rotated-page-2.pdf')],
      {},
      draftId,
    );

    expect([job.failures[0]?.code, pages.length]).toEqual(['tooManyPages', 46]);
  });
});

describe('refusals', () => {
  test.each([
    ['900-megapixels.png', 'imageTooLarge'],
    ['truncated.jpg', 'malformedFile'],
    ['empty.pdf', 'emptyFile'],
    ['text-named.pdf', 'unsupportedFormat'],
    ['password.pdf', 'passwordRequired'],
    ['60-pages.pdf', 'tooManyPages'],
  ])('reports %s as %s and imports the rest of the batch', async (fileName, code) => {
    const { job, documents } = await importFiles(
      [readImportFixture(fileName), createPhoto('Lease.jpg')],
      {
        confirmCombine: async () => false,
        confirmSplit: async () => false,
      },
    );

    expect(job.failures).toEqual([{ fileName, code }]);
    expect(documents).toMatchObject([{ title: 'Lease' }]);
  });

  test.each(['photo.heic', 'rotated-page-2.pdf'])(
    'reports half of %s as malformed',
    async (fileName) => {
      const { bytes } = readImportFixture(fileName);
      const { job } = await importFiles([
        createMemoryFile(fileName, bytes.subarray(0, bytes.length / 2)),
      ]);

      expect(job.failures).toEqual([{ fileName, code: 'malformedFile' }]);
    },
  );

  test('refuses a file over 25 MB without reading it', async () => {
    const readBytes = vi.fn<PickedFile['readBytes']>();
    const { job } = await importFiles([
      { ...createPhoto('a.jpg'), byteCount: 25 * 2 ** 20 + 1, readBytes },
    ]);

    expect(job.failures[0]?.code).toBe('fileTooLarge');
    expect(readBytes).not.toHaveBeenCalled();
  });
});

describe('batches', () => {
  test('combines the photos into a draft and saves each PDF as a document', async () => {
    const pdf = readImportFixture('rotated-page-2.pdf', 'Lease.pdf');
    const { pages, documents } = await importFiles([
      createPhoto('a.jpg'),
      pdf,
      createPhoto('b.jpg'),
    ]);

    expect(pages).toHaveLength(2);
    expect(documents).toMatchObject([{ title: 'Lease', pageCount: 5 }]);
  });

  test('deletes the copies of imported and refused files', async () => {
    const files = [createPhoto('a.jpg'), readImportFixture('empty.pdf')];
    await importFiles(files);

    expect(files.map((file) => file.isCopyDeleted)).toEqual([true, true]);
  });

  test('continues with the interrupted file after a lock', async () => {
    const job = createImportJob([createPhoto('a.jpg'), createPhoto('b.jpg')]);
    const onProgress = () => job.nextFileIndex === 1 && void vault.close();
    const unlockedVault = await reopenVault({ ...vault, close: async () => {} });
    await expect(runImport(vault, job, { ...DELEGATE, onProgress })).rejects.toThrow(
      VaultLockedError,
    );

    vault = unlockedVault;
    await runImport(vault, job, DELEGATE);

    expect(await listJobPages(job)).toHaveLength(2);
  });

  test('leaves no blob and no copy after a cancellation', async () => {
    const controller = new AbortController();
    const files = [createPhoto('a.jpg'), createPhoto('b.jpg'), createPhoto('c.jpg')];
    const { job } = await importFiles(files, {
      signal: controller.signal,
      onProgress: ({ fileIndex }) => fileIndex === 1 && controller.abort(),
    });
    await cancelImport(vault, job);

    expect(await listBlobFileNames(vault)).toEqual([]);
    expect(files.every((file) => file.isCopyDeleted)).toBe(true);
  });
});
