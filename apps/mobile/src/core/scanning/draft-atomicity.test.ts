import { test } from 'vitest';

import { expectAtomicOperation } from '../../../test/expect-atomic-operation';
import { addTestDocument } from '../../../test/test-documents';
import { addTestDraft } from '../../../test/test-drafts';
import { createBlankJpeg } from '../../../test/test-images';
import { createBlankDetails } from '../documents/document';
import type { Vault } from '../vault/vault';
import { addPhotoPage } from './add-page';
import { deletePage, movePage, rotatePage } from './draft-pages';
import { discardDraft, startEditDraft } from './drafts';
import { renderDraft } from './render-draft';
import { commitEditDraft, saveDraft } from './save-draft';

function addPhoto(vault: Vault, draftId: string, replacedPageId?: string) {
  const imageBytes = createBlankJpeg(vault.ports.skia);
  return addPhotoPage(vault, { draftId, replacedPageId, imageBytes, origin: 'pdf' });
}

const DRAFT_OPERATIONS: Record<string, (vault: Vault, draftId: string) => Promise<unknown>> = {
  'adding a page': (vault, draftId) => addPhoto(vault, draftId),
  'retaking a page': (vault, draftId) => addPhoto(vault, draftId, 'a'),
  'rotating a page': (vault) => rotatePage(vault, 'a'),
  'deleting a page': (vault) => deletePage(vault, 'a'),
  'moving a page': (vault, draftId) => movePage(vault, draftId, 'a', 1),
  'saving a draft': (vault, draftId) => saveDraft(vault, draftId, createBlankDetails('Lease')),
  'discarding a draft': discardDraft,
};

test.each(Object.entries(DRAFT_OPERATIONS))('%s is atomic', (_name, runOperation) =>
  expectAtomicOperation({ prepareVault: (vault) => addTestDraft(vault, ['a', 'b']), runOperation }),
);

test('rendering an edited page is atomic', () =>
  expectAtomicOperation({
    async prepareVault(vault) {
      const draftId = await addTestDraft(vault, ['a']);
      await rotatePage(vault, 'a');
      return draftId;
    },
    runOperation: (vault, draftId) => renderDraft(vault, draftId),
  }));

test('starting an edit is atomic', () =>
  expectAtomicOperation({ prepareVault: addTestDocument, runOperation: startEditDraft }));

test('committing an edit is atomic', () =>
  expectAtomicOperation({
    async prepareVault(vault) {
      const draftId = await startEditDraft(vault, await addTestDocument(vault));
      await addPhoto(vault, draftId);
      return draftId;
    },
    runOperation: commitEditDraft,
  }));
