import { mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join, parse } from 'node:path';

import { listPages } from '@paperlatch/mobile/src/core/documents/page-repository';
import { readOcrResult } from '@paperlatch/mobile/src/core/ocr/ocr-blob';
import { recognizePendingPages } from '@paperlatch/mobile/src/core/ocr/ocr-queue';
import { addPhotoPage } from '@paperlatch/mobile/src/core/scanning/add-page';
import { createDraft } from '@paperlatch/mobile/src/core/scanning/drafts';
import type { Vault } from '@paperlatch/mobile/src/core/vault/vault';
import { createNodeTextRecognizer } from '@paperlatch/mobile/test/node/node-text-recognizer';
import { deleteTemporaryDirectories } from '@paperlatch/mobile/test/node/temporary-directory';
import { createTestPorts } from '@paperlatch/mobile/test/test-ports';
import { createTestVault } from '@paperlatch/mobile/test/test-vault';

import type { RenderedSamplePage } from '../src/sample-vault/sample-pages';

const SAMPLES_DIRECTORY = join(__dirname, '../public/samples');
const OUTPUT_DIRECTORY = join(__dirname, '../public/sample-pages');
const PDF_LONG_EDGE_PX = 1600;

async function scanSampleFile(vault: Vault, fileName: string): Promise<string> {
  const draftId = await createDraft(vault);
  const bytes = readFileSync(join(SAMPLES_DIRECTORY, fileName));
  if (!fileName.endsWith('.pdf')) {
    await addPhotoPage(vault, { draftId, imageBytes: bytes, origin: 'camera' });
    return draftId;
  }
  const result = await vault.ports.pdfRenderer.openDocument(bytes);
  if (result.status !== 'opened')
    throw new Error(`Opening ${fileName} yields status ${result.status}`);
  for (let pageIndex = 0; pageIndex < result.document.pageCount; pageIndex++) {
    const imageBytes = await result.document.renderPage(pageIndex, PDF_LONG_EDGE_PX);
    await addPhotoPage(vault, { draftId, imageBytes, origin: 'pdf' });
  }
  return draftId;
}

async function writeSamplePages(vault: Vault, fileName: string): Promise<void> {
  const draftId = await scanSampleFile(vault, fileName);
  await recognizePendingPages(vault);
  const pages = await listPages(vault.database, { draftId });
  for (const page of pages) {
    const { blobs, width, height, corners, rotation, filter } = page;
    const pageName = parse(fileName).name + (pages.length > 1 ? `-${page.index + 1}` : '');
    const sourceUrl = pages.length > 1 ? `/sample-pages/${pageName}.jpg` : `/samples/${fileName}`;
    const renderedPage: RenderedSamplePage = {
      sourceUrl,
      fields: { width, height, corners, rotation, filter },
      ocrResult: await readOcrResult(vault, page),
    };
    const outputPath = join(OUTPUT_DIRECTORY, pageName);
    writeFileSync(`${outputPath}.json`, JSON.stringify(renderedPage));
    writeFileSync(`${outputPath}.jpg`, await vault.blobs.readBlob('image', blobs.image.hash));
    writeFileSync(
      `${outputPath}.thumbnail.jpg`,
      await vault.blobs.readBlob('thumbnail', blobs.thumbnail.hash),
    );
  }
}

/** Runs the samples through the app's scan pipeline and OCR, so that the sample vault loads at once. */
async function renderSamplePages(): Promise<void> {
  const ports = await createTestPorts();
  const textRecognizer = createNodeTextRecognizer(ports.skia);
  const vault = await createTestVault({ ...ports, textRecognizer });
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY);
  for (const fileName of readdirSync(SAMPLES_DIRECTORY)) await writeSamplePages(vault, fileName);
  await textRecognizer.terminateWorker();
  await vault.close();
  deleteTemporaryDirectories();
}

void renderSamplePages();
