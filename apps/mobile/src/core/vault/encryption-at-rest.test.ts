import { beforeAll, expect, test } from 'vitest';

import { readFilesRecursively } from '../../../test/node/read-files';
import { activateTestVault, createFastKdfPorts } from '../../../test/test-access';
import { addTestDocument } from '../../../test/test-documents';
import type { TestPorts } from '../../../test/test-ports';
import { updateDocumentDetails } from '../documents/document-repository';
import { listPages } from '../documents/page-repository';
import { purgeDocument, trashDocuments } from '../library/trash';
import type { Ports } from '../ports/platform';

const PIN = '73519046';
const JPEG_HEADER = Buffer.from('ffd8ffe000104a464946', 'hex');

const writtenPaths = new Set<string>();
const writtenChunks: Uint8Array[] = [];
let writtenBytes: Buffer;
let vaultKey: Buffer;
let imageBytes: Buffer;

function recordWrite(path: string, bytes: Uint8Array) {
  writtenPaths.add(path);
  writtenChunks.push(Buffer.from(path), bytes);
}

/** Records every write, including files that are later deleted, such as SQLite's journal. */
function createRecordingPorts(ports: TestPorts): Ports {
  const { database, fileStore, secureStore } = ports;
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

beforeAll(async () => {
  const vault = await activateTestVault(createRecordingPorts(await createFastKdfPorts()), PIN);
  const details = { title: 'Workshop receipt', docNumber: 'INV-20417781', tags: ['guarantee'] };
  const documentId = await addTestDocument(vault, {
    ...details,
    pageTexts: ['Cordless screwdriver'],
  });
  await updateDocumentDetails(vault, documentId, { notes: 'Bought for the kitchen' });
  const [page] = await listPages(vault.database, { documentId });
  imageBytes = Buffer.from(await vault.blobs.readBlob('image', page?.blobs.image.hash ?? ''));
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

test.each([
  ['title', 'Workshop'],
  ['indexed title', 'workshop'],
  ['document number', '20417781'],
  ['tag', 'guarantee'],
  ['note', 'kitchen'],
  ['OCR word', 'screwdriver'],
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
