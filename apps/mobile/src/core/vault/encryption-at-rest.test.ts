import { beforeAll, expect, test } from 'vitest';

import { readFilesRecursively } from '../../../test/node/read-files';
import { activateTestVault, createFastKdfPorts } from '../../../test/test-access';
import { createBlankJpeg } from '../../../test/test-images';
import type { TestPorts } from '../../../test/test-ports';
import { createBlankDetails } from '../documents/document';
import { updateDocumentDetails } from '../documents/document-repository';
import { listPages } from '../documents/page-repository';
import { purgeDocument, trashDocuments } from '../library/trash';
import { recognizePendingPages } from '../ocr/ocr-queue';
import type { Ports } from '../ports/platform';
import { addPhotoPage } from '../scanning/add-page';
import { createDraft } from '../scanning/drafts';
import { saveDraft } from '../scanning/save-draft';
import type { Vault } from './vault';

const PIN = '73519046';
const OCR_WORD = 'screwdriver';
const JPEG_HEADER = Buffer.from('ffd8ffe000104a464946', 'hex');

const writtenPaths = new Set<string>();
const writtenChunks: Uint8Array[] = [];
let writtenBytes: Buffer;
let vaultKey: Buffer;
let imageBytes: Buffer;
let ocrBytes: Buffer;

function recordWrite(path: string, bytes: Uint8Array) {
  writtenPaths.add(path);
  writtenChunks.push(Buffer.from(path), bytes);
}

/** Records every write, including files that are later deleted, such as SQLite's journal. */
function createRecordingPorts(ports: TestPorts): Ports {
  const { database, fileStore, secureStore, temporaryFileStore } = ports;
  function recordFiles() {
    for (const [path, bytes] of readFilesRecursively(fileStore.rootDirectory))
      recordWrite(path, bytes);
  }

  return {
    ...ports,
    fileStore: {
      ...fileStore,
      writeFile(path, bytes) {
        recordWrite(path, bytes);
        return fileStore.writeFile(path, bytes);
      },
    },
    temporaryFileStore: {
      ...temporaryFileStore,
      createFile: async (path) => ({
        appendBytes: async (bytes) => recordWrite(path, bytes),
        close: () => Promise.resolve(),
      }),
    },
    secureStore: {
      ...secureStore,
      setItem(key, value) {
        recordWrite(key, Buffer.from(value));
        return secureStore.setItem(key, value);
      },
    },
    database: {
      async openConnection(path, keyHex) {
        const connection = await database.openConnection(path, keyHex);
        return {
          ...connection,
          async executeScript(sql) {
            recordFiles();
            await connection.executeScript(sql);
            recordFiles();
          },
        };
      },
    },
  };
}

async function scanDocument(vault: Vault) {
  const draftId = await createDraft(vault);
  const photoBytes = createBlankJpeg(vault.ports.skia);
  await addPhotoPage(vault, { draftId, imageBytes: photoBytes, origin: 'camera' });
  await recognizePendingPages(vault);
  return saveDraft(vault, draftId, {
    ...createBlankDetails('Workshop receipt'),
    docNumber: 'INV-20417781',
    tags: ['guarantee'],
  });
}

beforeAll(async () => {
  const ports = await createFastKdfPorts();
  ports.textRecognizer.text = `Cordless ${OCR_WORD}`;
  const vault = await activateTestVault(createRecordingPorts(ports), PIN);
  const documentId = await scanDocument(vault);
  await updateDocumentDetails(vault, documentId, { notes: 'Bought for the kitchen' });
  const [page] = await listPages(vault.database, { documentId });
  imageBytes = Buffer.from(await vault.blobs.readBlob('image', page?.blobs.image.hash ?? ''));
  ocrBytes = Buffer.from(await vault.blobs.readBlob('ocr', page?.blobs.ocr?.hash ?? ''));
  vaultKey = Buffer.from(vault.getVaultKey());
  await trashDocuments(vault, [documentId]);
  await purgeDocument(vault, documentId);
  await vault.close();
  writtenBytes = Buffer.concat(writtenChunks);
});

test.each(['vault.db', 'vault.db-journal', '.partial', 'paperlatch.access'])(
  'records the writes to %s',
  (suffix) => {
    expect([...writtenPaths].some((path) => path.endsWith(suffix))).toBe(true);
  },
);

test('stores the recognized text of the scanned page', () => {
  expect(ocrBytes.includes(OCR_WORD)).toBe(true);
});

test.each([
  ['title', 'Workshop'],
  ['indexed title', 'workshop'],
  ['document number', '20417781'],
  ['tag', 'guarantee'],
  ['note', 'kitchen'],
  ['OCR word', OCR_WORD],
  ['table name', 'document_tags'],
  ['SQLite header', 'SQLite format 3'],
  ['PIN', PIN],
])('writes no %s in plaintext', (_name, text) => {
  expect(writtenBytes.includes(text, 0, 'utf8')).toBe(false);
  expect(writtenBytes.includes(Buffer.from(text, 'utf16le'))).toBe(false);
});

test('writes no JPEG header', () => {
  expect(imageBytes.includes(JPEG_HEADER)).toBe(true);
  expect(writtenBytes.includes(JPEG_HEADER)).toBe(false);
});

test.each(['latin1', 'hex', 'base64'] as const)(
  'writes no vault key in %s encoding',
  (encoding) => {
    expect(writtenBytes.includes(vaultKey.toString(encoding), 0, 'latin1')).toBe(false);
  },
);
