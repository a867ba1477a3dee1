import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';

import { expectConsistentBlobs } from '../../../test/expect-atomic-operation';
import { createFaultInjector } from '../../../test/fault-injector';
import { addTestDocument } from '../../../test/test-documents';
import { addTestDraft } from '../../../test/test-drafts';
import { createBlankJpeg } from '../../../test/test-images';
import { createTestPorts } from '../../../test/test-ports';
import { createTestVault, listBlobFileNames, reopenVault } from '../../../test/test-vault';
import { createBlankDetails } from '../documents/document';
import { PageLimitError } from '../documents/page';
import { findPage, listPages } from '../documents/page-repository';
import { listPageTexts } from '../ocr/ocr-repository';
import type { Vault } from '../vault/vault';
import { addPhotoPage } from './add-page';
import {
  deletePage,
  editPages,
  findDraftPage,
  listDraftPages,
  movePage,
  restorePage,
  rotatePage,
} from './draft-pages';
import {
  createDraft,
  discardDraft,
  findDraft,
  findUnfinishedDraft,
  startEditDraft,
} from './drafts';
import { renderDraft } from './render-draft';
import { commitEditDraft, EmptyDraftError, saveDraft } from './save-draft';

const DETAILS = createBlankDetails('Lease');

let vault: Vault;

beforeEach(async () => {
  vault = await createTestVault(await createTestPorts());
});

function addPhoto(draftId: string, replacedPageId?: string) {
  const imageBytes = createBlankJpeg(vault.ports.skia);
  return addPhotoPage(vault, { draftId, replacedPageId, imageBytes, origin: 'pdf' });
}

/** Stops all writes halfway through the photo's first blob, and opens the vault again. */
async function killDuringNextPhoto(draftId: string) {
  const { ports } = vault;
  const injector = createFaultInjector(ports);
  vault = await reopenVault(vault, injector.ports);
  injector.scheduleFault('interruption', 0);
  await expect(addPhoto(draftId)).rejects.toThrow('Injected interruption');
  vault = await reopenVault(vault, ports);
}

function createPageIds(pageCount: number) {
  return Array.from({ length: pageCount }, (_value, index) => `page-${index}`);
}

async function listPageIds(draftId: string) {
  return (await listDraftPages(vault.database, draftId)).map(({ id }) => id);
}

describe('a new scan', () => {
  let draftId: string;

  beforeEach(async () => {
    draftId = await addTestDraft(vault, ['a', 'b', 'c']);
  });

  test('is titled with its local start time', async () => {
    expect((await findDraft(vault.database, draftId))?.title).toBe('Scan 2027-01-10 09:41');
  });

  test('puts a retaken page at the index of the page that it replaces', async () => {
    const pageId = await addPhoto(draftId, 'b');

    expect(await listPageIds(draftId)).toEqual(['a', pageId, 'c']);
  });

  test('accumulates edits without rendering them', async () => {
    await editPages(vault, ['a'], { filter: 'grayscale' });
    await rotatePage(vault, 'a');
    await rotatePage(vault, 'a');

    expect(await findDraftPage(vault.database, 'a')).toMatchObject({
      rotation: 0,
      edits: { filter: 'grayscale', rotation: 180 },
    });
  });

  test('queues a rotated page for OCR again', async () => {
    await rotatePage(vault, 'a');
    await renderDraft(vault, draftId);

    expect(await findPage(vault.database, 'a')).toMatchObject({
      width: 60,
      height: 42,
      ocrStatus: 'pending',
    });
  });

  test('keeps the OCR result when only the filter changes', async () => {
    await editPages(vault, ['a'], { filter: 'blackAndWhite' });
    await renderDraft(vault, draftId);

    expect(await findPage(vault.database, 'a')).toMatchObject({
      filter: 'blackAndWhite',
      ocrStatus: 'done',
    });
  });

  test('leaves the remaining edits pending when rendering is cancelled', async () => {
    const controller = new AbortController();
    await editPages(vault, ['a', 'b'], { rotation: 90 });
    await renderDraft(vault, draftId, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    expect(await findDraftPage(vault.database, 'b')).toMatchObject({
      rotation: 0,
      edits: { rotation: 90 },
    });
  });

  test('restores a deleted page to its position', async () => {
    await deletePage(vault, 'b');
    const pageId = await addPhoto(draftId);
    await restorePage(vault, draftId, 'b');

    expect(await listPageIds(draftId)).toEqual(['a', 'b', 'c', pageId]);
  });

  test('saves the visible pages in order, with consecutive indices', async () => {
    await deletePage(vault, 'b');
    await movePage(vault, draftId, 'c', 0);
    const documentId = await saveDraft(vault, draftId, DETAILS);

    expect(await listPages(vault.database, { documentId })).toMatchObject([
      { id: 'c', index: 0 },
      { id: 'a', index: 1 },
    ]);
    await expectConsistentBlobs(vault);
  });

  test('cannot be saved twice', async () => {
    await saveDraft(vault, draftId, DETAILS);

    await expect(saveDraft(vault, draftId, DETAILS)).rejects.toThrow(EmptyDraftError);
  });

  test('leaves no blob after it is discarded', async () => {
    await discardDraft(vault, draftId);

    expect(await listBlobFileNames(vault)).toEqual([]);
  });
});

test('moves pages as in an array, whichever pages are deleted', async () => {
  const draftId = await addTestDraft(vault, ['a', 'b', 'c', 'd', 'e', 'f']);
  await deletePage(vault, 'a');
  await deletePage(vault, 'd');

  await fc.assert(
    fc.asyncProperty(fc.nat(3), fc.nat(3), async (sourceIndex, targetIndex) => {
      const expectedIds = await listPageIds(draftId);
      const [pageId = ''] = expectedIds.splice(sourceIndex, 1);
      expectedIds.splice(targetIndex, 0, pageId);
      await movePage(vault, draftId, pageId, targetIndex);
      expect(await listPageIds(draftId)).toEqual(expectedIds);
    }),
    { numRuns: 30 },
  );
});

test('resumes a scan that was killed after page 37 and saves its 50 pages', async () => {
  await killDuringNextPhoto(await addTestDraft(vault, createPageIds(37)));

  const draftId = (await findUnfinishedDraft(vault.database))?.id ?? '';
  for (let pageCount = 37; pageCount < 50; pageCount++) await addPhoto(draftId);
  const documentId = await saveDraft(vault, draftId, DETAILS);

  const pages = await listPages(vault.database, { documentId });
  expect(pages).toHaveLength(50);
  expect(pages.slice(0, 37).map(({ id }) => id)).toEqual(createPageIds(37));
});

test('refuses a 51st page', async () => {
  const draftId = await addTestDraft(vault, createPageIds(50));

  await expect(addPhoto(draftId)).rejects.toThrow(PageLimitError);
  await expectConsistentBlobs(vault);
});

test('does not offer an empty draft', async () => {
  await createDraft(vault);

  expect(await findUnfinishedDraft(vault.database)).toBeNull();
});

describe('an edit of a saved document', () => {
  let documentId: string;
  let draftId: string;
  let firstPageId: string;

  beforeEach(async () => {
    documentId = await addTestDocument(vault, { pageTexts: ['first', 'second'] });
    draftId = await startEditDraft(vault, documentId);
    [firstPageId = ''] = await listPageIds(draftId);
  });

  test('is not offered while it has no changes', async () => {
    expect(await findUnfinishedDraft(vault.database)).toBeNull();
  });

  test('is offered once its pages are reordered', async () => {
    await movePage(vault, draftId, firstPageId, 1);

    expect(await findUnfinishedDraft(vault.database)).toMatchObject({ id: draftId });
  });

  test('is continued when it is started again', async () => {
    expect(await startEditDraft(vault, documentId)).toBe(draftId);
  });

  test('moves each page’s text with the page', async () => {
    await movePage(vault, draftId, firstPageId, 1);
    await commitEditDraft(vault, draftId);

    expect(await listPageTexts(vault.database, { documentId })).toMatchObject([
      { text: 'second' },
      { text: 'first' },
    ]);
  });

  test('renders from the unchanged source', async () => {
    const [savedPage] = await listPages(vault.database, { documentId });
    await editPages(vault, [firstPageId], { filter: 'blackAndWhite' });
    await commitEditDraft(vault, draftId);

    const [editedPage] = await listPages(vault.database, { documentId });
    expect(editedPage).toMatchObject({
      filter: 'blackAndWhite',
      blobs: { source: savedPage?.blobs.source },
    });
  });

  test('leaves the document intact when it is discarded', async () => {
    const savedPages = await listPages(vault.database, { documentId });
    await rotatePage(vault, firstPageId);
    await renderDraft(vault, draftId);
    await discardDraft(vault, draftId);

    expect(await listPages(vault.database, { documentId })).toEqual(savedPages);
    await expectConsistentBlobs(vault);
  });
});
