import { decodePDFRawStream, PDFDocument, PDFName, PDFRawStream } from '@cantoo/pdf-lib';
import { unzipSync } from 'fflate';
import { beforeAll, describe, expect, test } from 'vitest';

import { addTestDocument } from '../../../test/test-documents';
import {
  addDrawnDocument,
  CARD_IMAGE_SIZE,
  shareTestExport,
  type TestExportOptions,
} from '../../../test/test-exports';
import { createTestPorts, type TestPorts } from '../../../test/test-ports';
import { createTestVault } from '../../../test/test-vault';
import {
  readPdfPages,
  readPdfTexts,
  type PdfPageContents,
} from '../../../test/wasm/read-pdf-pages';
import { listPages } from '../documents/page-repository';
import { readOcrResult } from '../ocr/ocr-blob';
import type { Vault } from '../vault/vault';
import { toggleWordRedaction } from './redaction';

const POINTS_PER_MILLIMETER = 72 / 25.4;

let ports: TestPorts;
let vault: Vault;

beforeAll(async () => {
  ports = await createTestPorts();
  vault = await createTestVault(ports);
});

async function exportPdf(documentIds: string[], options?: TestExportOptions) {
  return (await shareTestExport(vault, ports.shareSheet, documentIds, options)).bytes;
}

async function exportPages(documentIds: string[], options?: TestExportOptions) {
  return readPdfPages(await exportPdf(documentIds, options));
}

async function exportTexts(documentIds: string[], options?: TestExportOptions) {
  return readPdfTexts(await exportPdf(documentIds, options));
}

/** `addDrawnDocument` draws words in red. */
function listRedPixels({ bitmap: { data, width } }: PdfPageContents) {
  const pixels = [];
  for (let index = 0; index < data.length / 4; index++) {
    const isRed = data[index * 4]! - data[index * 4 + 1]! > 100;
    if (isRed) pixels.push({ x: index % width, y: Math.floor(index / width) });
  }
  return pixels;
}

/** Returns the file's bytes and every compressed stream's decoded bytes, as Latin-1 text. */
async function readAllBytes(pdfBytes: Uint8Array) {
  const { context } = await PDFDocument.load(pdfBytes, { updateMetadata: false });
  const streams = context
    .enumerateIndirectObjects()
    .map(([, object]) => object)
    .filter((object) => object instanceof PDFRawStream)
    .filter(({ dict }) => dict.get(PDFName.of('Filter')) === PDFName.of('FlateDecode'))
    .map((stream) => decodePDFRawStream(stream).decode());
  return Buffer.concat([pdfBytes, ...streams]).toString('latin1');
}

describe('pages', () => {
  test('contains the text of the selected pages only', async () => {
    const documentId = await addTestDocument(vault, { pageTexts: ['one', 'two', 'three', 'four'] });
    const pages = await listPages(vault.database, { documentId });
    const texts = await exportTexts([documentId], { selectedIds: [pages[3]!.id, pages[1]!.id] });
    expect(texts).toEqual(['two', 'four']);
  });

  test('renders the image of every page', async () => {
    const documentId = await addDrawnDocument(vault, { pageTexts: ['first', 'second'] });
    const pdfPages = await exportPages([documentId]);
    expect(pdfPages.map((page) => listRedPixels(page).length > 500)).toEqual([true, true]);
  });

  test('embeds the stored image unchanged, and not the source image', async () => {
    const documentId = await addDrawnDocument(vault, { pageTexts: ['cropped'] });
    const [page] = await listPages(vault.database, { documentId });
    const [pdfPage] = await exportPages([documentId]);
    expect(pdfPage!.images).toEqual([await vault.blobs.readBlob('image', page!.blobs.image.hash)]);
  });

  test('merges documents in the order of the selection', async () => {
    const firstId = await addTestDocument(vault, { pageTexts: ['a1', 'a2'] });
    const secondId = await addTestDocument(vault, { pageTexts: ['b1'] });
    const texts = await exportTexts([secondId, firstId], { isMerged: true });
    expect(texts).toEqual(['b1', 'a1', 'a2']);
  });

  test('puts one PDF per document into a ZIP', async () => {
    const firstId = await addTestDocument(vault, { pageTexts: ['a1', 'a2'] });
    const secondId = await addTestDocument(vault, { pageTexts: ['b1'] });
    const { bytes } = await shareTestExport(vault, ports.shareSheet, [firstId, secondId]);
    const entries = Object.values(unzipSync(bytes));
    expect(await Promise.all(entries.map(readPdfTexts))).toEqual([['a1', 'a2'], ['b1']]);
  });

  test('lists the byte offset of every object in the cross-reference table', async () => {
    const documentId = await addTestDocument(vault, { pageTexts: ['é', '字'] });
    const pdfText = Buffer.from(await exportPdf([documentId])).toString('latin1');
    const table = pdfText.slice(Number(/startxref\n(\d+)/.exec(pdfText)![1]));
    const objectCount = Number(/^xref\n0 (\d+)/.exec(table)![1]) - 1;
    const objectHeaders = [...table.matchAll(/(\d{10}) 00000 n/g)].map(
      ([, offset]) => pdfText.slice(Number(offset)).split('\n', 1)[0],
    );
    expect(objectHeaders).toEqual(
      Array.from({ length: objectCount }, (_, index) => `${index + 1} 0 obj`),
    );
  });
});

describe('text layer', () => {
  test.each([
    'Crème brûlée Straße Łódź Việt',
    'Паспорт гражданина',
    'Διαβατήριο',
    '運転免許証 𠮷田',
    '여권 번호',
    'पासपोर्ट',
    'דרכון',
    'جواز',
    ') Tj \\ <00> % ET endstream',
  ])('makes "%s" extractable', async (text) => {
    const documentId = await addTestDocument(vault, { pageTexts: [text] });
    expect(await exportTexts([documentId])).toEqual([text]);
  });

  test('maps more characters than one CMap block holds', async () => {
    const text = String.fromCodePoint(...Array.from({ length: 300 }, (_, index) => 0x4e00 + index));
    const documentId = await addTestDocument(vault, { pageTexts: [text] });
    expect(await exportTexts([documentId])).toEqual([text]);
  });

  test('changes no pixel', async () => {
    const documentId = await addTestDocument(vault, { pageTexts: ['', 'invisible words'] });
    const [emptyPage, textPage] = await exportPages([documentId]);
    expect(Buffer.compare(textPage!.bitmap.data, emptyPage!.bitmap.data)).toBe(0);
  });
});

describe('paper', () => {
  test.each([
    { paperSize: 'a4', imageSize: { width: 100, height: 400 }, expectedSize: [595, 842] },
    { paperSize: 'a4', imageSize: { width: 400, height: 300 }, expectedSize: [842, 595] },
    { paperSize: 'letter', imageSize: { width: 100, height: 400 }, expectedSize: [612, 792] },
    { paperSize: 'fit', imageSize: { width: 100, height: 400 }, expectedSize: [210, 842] },
  ] as const)('puts $imageSize on $paperSize at $expectedSize points', async (testCase) => {
    const { paperSize, imageSize, expectedSize } = testCase;
    const [page] = await exportPages([await addDrawnDocument(vault, { imageSize })], { paperSize });
    expect([page!.width, page!.height].map(Math.round)).toEqual(expectedSize);
  });

  function addCard(pageTexts: string[]) {
    return addDrawnDocument(vault, { docType: 'id', imageSize: CARD_IMAGE_SIZE, pageTexts });
  }

  test('puts both sides of an ID card on one sheet', async () => {
    const texts = await exportTexts([await addCard(['front', 'back'])]);
    expect(texts).toEqual(['front back']);
  });

  test('renders an ID card 85.6 mm wide', async () => {
    // This word spans 58 of the page's 60 columns.
    const [page] = await exportPages([await addCard(['x'.repeat(58), ''])]);
    const columnCount = new Set(listRedPixels(page!).map(({ x }) => x)).size;
    const cardWidthMm = (columnCount * 60) / 58 / POINTS_PER_MILLIMETER;
    expect(Math.abs(cardWidthMm - 85.6)).toBeLessThan(1);
  });

  test('keeps a card-shaped contract on its own sheets when it is merged with an ID card', async () => {
    const contractId = await addDrawnDocument(vault, {
      imageSize: CARD_IMAGE_SIZE,
      pageTexts: ['c1', 'c2'],
    });
    const texts = await exportTexts([await addCard(['front', 'back']), contractId], {
      isMerged: true,
    });
    expect(texts).toEqual(['front back', 'c1', 'c2']);
  });
});

describe('metadata', () => {
  const details = { title: 'Lease (Zoë) \\ 東京', notes: 'private note', tags: ['private-tag'] };

  test('by default, the bytes do not depend on the title or the dates', async () => {
    const firstBytes = await exportPdf([await addTestDocument(vault, details)]);
    ports.clock.advanceTime(400 * 86_400_000);
    expect(await exportPdf([await addTestDocument(vault, { title: 'Other' })])).toEqual(firstBytes);
  });

  test('by default, has no information dictionary or app name', async () => {
    const pdfBytes = await exportPdf([await addTestDocument(vault, details)]);
    expect(await readAllBytes(pdfBytes)).not.toMatch(/\/Info|\/Metadata|\/Producer|paperlatch/i);
  });

  test('has the title and dates if stripsMetadata is false', async () => {
    const pdfBytes = await exportPdf([await addTestDocument(vault, details)], {
      stripsMetadata: false,
    });
    const pdf = await PDFDocument.load(pdfBytes, { updateMetadata: false });
    const now = new Date(ports.clock.getEpochMs());
    expect([pdf.getTitle(), pdf.getCreationDate(), pdf.getModificationDate()]).toEqual([
      details.title,
      now,
      now,
    ]);
  });
});

describe('redaction', () => {
  /** Adds a one-page document, and returns the options that redact its last word. */
  async function addRedactedDocument(text: string) {
    const documentId = await addDrawnDocument(vault, { pageTexts: [text] });
    const page = (await listPages(vault.database, { documentId }))[0]!;
    const { words } = await readOcrResult(vault, page);
    const regions = toggleWordRedaction([], words.at(-1)!, page);
    return { documentId, options: { redactionsByImageHash: { [page.blobs.image.hash]: regions } } };
  }

  test.each(['original', 'medium', 'small'] as const)(
    'removes the word from the pixels at size %s',
    async (imageSize) => {
      const { documentId, options } = await addRedactedDocument('SECRET');
      const [page] = await exportPages([documentId], { ...options, imageSize });
      expect(listRedPixels(page!)).toEqual([]);
    },
  );

  test('keeps the pixels of the other words', async () => {
    const { documentId, options } = await addRedactedDocument('Account\n\nSECRET');
    const [page] = await exportPages([documentId], options);
    expect(listRedPixels(page!).length).toBeGreaterThan(1000);
  });

  test('removes the word from the text layer', async () => {
    const { documentId, options } = await addRedactedDocument('Account number SECRET');
    expect(await exportTexts([documentId], options)).toEqual(['Account number']);
  });

  test('leaves no character of the word in the bytes or streams', async () => {
    const { documentId, options } = await addRedactedDocument('account QZXJ');
    const wordOrItsCodePoints = /QZXJ|<0051>|<005a>|<0058>|<004a>/i;
    expect(await readAllBytes(await exportPdf([documentId]))).toMatch(wordOrItsCodePoints);
    expect(await readAllBytes(await exportPdf([documentId], options))).not.toMatch(
      wordOrItsCodePoints,
    );
  });

  test('does not embed the stored image under the box', async () => {
    const { documentId, options } = await addRedactedDocument('SECRET');
    const [plainPage] = await exportPages([documentId]);
    expect(Buffer.from(await exportPdf([documentId], options)).indexOf(plainPage!.images[0]!)).toBe(
      -1,
    );
  });

  test('leaves the page in the vault unchanged', async () => {
    const { documentId, options } = await addRedactedDocument('Account SECRET');
    const expectedBytes = await exportPdf([documentId]);
    await exportPdf([documentId], options);
    expect(await exportPdf([documentId])).toEqual(expectedBytes);
  });
});
