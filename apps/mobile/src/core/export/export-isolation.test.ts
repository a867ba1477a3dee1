import { beforeAll, describe, expect, test } from 'vitest';

import {
  addDrawnDocument,
  shareTestExport,
  type TestExportOptions,
} from '../../../test/test-exports';
import { createTestPorts, type TestPorts } from '../../../test/test-ports';
import { createTestVault } from '../../../test/test-vault';
import { listPages, setPageBlobs } from '../documents/page-repository';
import { createFolder } from '../library/folders';
import { editPages } from '../scanning/draft-pages';
import { startEditDraft } from '../scanning/drafts';
import { commitEditDraft } from '../scanning/save-draft';
import type { Vault } from '../vault/vault';

// Each test exports two inputs that differ only in a secret. Equal files cannot contain that secret.

const SECRETS = ['1234', 'QZXJ-98765-Ж'];
/** The middle of the image is a boundary of JPEG blocks, so one half does not affect the other. */
const IMAGE_SIZE = { width: 64, height: 96 };
const TOP_HALF = { x: 0, y: 0, width: 1, height: 0.5 };
const BOTTOM_HALF_CORNERS = [
  { x: 0, y: 0.5 },
  { x: 1, y: 0.5 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
] as const;

const OPTION_COMBINATIONS = (
  [{ format: 'pdf' }, { format: 'pdf', isMerged: true }, { format: 'jpeg' }] as const
).flatMap((layout) =>
  (['original', 'medium', 'small'] as const).flatMap((imageSize) =>
    [true, false].map((stripsMetadata) => ({ ...layout, imageSize, stripsMetadata })),
  ),
);

interface ExportInput extends TestExportOptions {
  readonly documentIds: readonly string[];
}

let ports: TestPorts;
let vault: Vault;

beforeAll(async () => {
  ports = await createTestPorts();
  vault = await createTestVault(ports);
});

/** Returns a page's text with `secret` in its top half and a public word in its bottom half. */
function createPageText(secret: string) {
  return `${secret}${'\n'.repeat(20)}public`;
}

async function exportFiles(inputs: readonly ExportInput[], options?: TestExportOptions) {
  const files = [];
  for (const { documentIds, ...input } of inputs) {
    const file = await shareTestExport(vault, ports.shareSheet, documentIds, {
      ...input,
      ...options,
    });
    files.push({ name: file.name, content: Buffer.from(file.bytes).toString('latin1') });
  }
  return files;
}

describe('a secret under a region, on an unselected page or document, and in private fields', () => {
  let inputs: ExportInput[];

  async function addInput(secret: string) {
    const documentId = await addDrawnDocument(vault, {
      imageSize: IMAGE_SIZE,
      pageTexts: [secret, createPageText(secret)],
      notes: secret,
      tags: [secret],
      docNumber: secret,
      folderId: await createFolder(vault, secret),
    });
    const unselectedId = await addDrawnDocument(vault, {
      imageSize: IMAGE_SIZE,
      title: secret,
      pageTexts: [secret],
    });
    const publicId = await addDrawnDocument(vault, { imageSize: IMAGE_SIZE, title: 'Public' });
    const [, page] = await listPages(vault.database, { documentId });
    return {
      documentIds: [documentId, unselectedId, publicId],
      selectedIds: [page!.id, publicId],
      redactionsByImageHash: { [page!.blobs.image.hash]: [TOP_HALF] },
    };
  }

  beforeAll(async () => {
    inputs = await Promise.all(SECRETS.map(addInput));
  });

  test.each(OPTION_COMBINATIONS)('changes no byte with %j', async (options) => {
    const [firstFile, secondFile] = await exportFiles(inputs, options);
    expect(firstFile).toEqual(secondFile);
  });

  test.each([
    ['without the region', { redactionsByImageHash: {} }],
    ['with everything selected', { selectedIds: undefined }],
  ])('changes the file %s', async (_description, options) => {
    const [firstFile, secondFile] = await exportFiles(inputs, options);
    expect(firstFile).not.toEqual(secondFile);
  });
});

test('a secret that was recognized and then cropped away changes no byte', async () => {
  async function addCroppedInput(secret: string) {
    const documentId = await addDrawnDocument(vault, {
      imageSize: IMAGE_SIZE,
      pageTexts: [createPageText(secret)],
    });
    const draftId = await startEditDraft(vault, documentId);
    const { id, blobs } = (await listPages(vault.database, { draftId }))[0]!;
    await vault.blobs.runWithLease(async (lease) => {
      const source = await lease.writeBlob(
        'source',
        await vault.blobs.readBlob('image', blobs.image.hash),
      );
      await vault.runTransaction((transaction) => setPageBlobs(transaction, id, { source }));
    });
    await editPages(vault, [id], { corners: BOTTOM_HALF_CORNERS });
    await commitEditDraft(vault, draftId);
    return { documentIds: [documentId] };
  }

  const [firstFile, secondFile] = await exportFiles(
    await Promise.all(SECRETS.map(addCroppedInput)),
  );
  expect(firstFile).toEqual(secondFile);
});
