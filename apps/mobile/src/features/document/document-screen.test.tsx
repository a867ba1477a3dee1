import { fireEventAsync, screen } from '@testing-library/react-native';

import { createTestDevice, renderRoute } from '../../../test/render-route';
import { findButton, pressButton } from '../../../test/screen-queries';
import { addTestDocument } from '../../../test/test-documents';
import { listPages } from '../../core/documents/page-repository';
import { createFolder } from '../../core/library/folders';
import { trashDocuments } from '../../core/library/trash';
import { getBlobPath } from '../../core/vault/vault-paths';

async function createDocumentDevice({ pageCount = 1, ...details } = {}) {
  const device = await createTestDevice();
  const { vault } = device;
  const pageTexts = Array.from({ length: pageCount }, () => '');
  const documentId = await addTestDocument(vault, { title: 'Lease', pageTexts, ...details });
  const pages = await listPages(vault.database, { documentId });
  const imagePaths = pages.map(({ blobs }) => getBlobPath(vault.directoryName, blobs.image.hash));
  return { ...device, documentId, imagePaths };
}

function renderDocument(device, pageIndex) {
  return renderRoute(device, 'Document', { documentId: device.documentId, pageIndex });
}

test('copies the number when it is pressed', async () => {
  const device = await createDocumentDevice({ docType: 'passport', docNumber: 'X4821937' });
  await renderDocument(device);

  await pressButton('Copy Passport number X4821937');

  await screen.findByText('Number copied');
  expect(device.platform.clipboard.copiedTexts).toEqual(['X4821937']);
});

test('reads only the images of the requested page and its neighbors', async () => {
  const device = await createDocumentDevice({ pageCount: 7 });
  const readFile = jest.spyOn(device.platform.fileStore, 'readFile');

  await renderDocument(device, 3);
  await screen.findByLabelText('Page 4');

  const readPaths = readFile.mock.calls.map(([path]) => path);
  expect(device.imagePaths.filter((path) => readPaths.includes(path))).toEqual(
    device.imagePaths.slice(2, 5),
  );
});

test('opens at the last page if the requested page no longer exists', async () => {
  await renderDocument(await createDocumentDevice({ pageCount: 2 }), 5);

  expect(await screen.findByText('Page 2 of 2')).toBeOnTheScreen();
});

test('shows the other pages beside a damaged page', async () => {
  const device = await createDocumentDevice({ pageCount: 2 });
  await device.platform.fileStore.writeFile(device.imagePaths[0], Uint8Array.of(1, 2, 3));

  await renderDocument(device);

  expect(await screen.findByText('This page is damaged and can’t be shown.')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Page 2')).toBeOnTheScreen();
});

test('adds a starred document to the Starred row on Home', async () => {
  await renderDocument(await createDocumentDevice({ expiryDate: '2031-03-14' }));

  await pressButton('Star');
  await findButton('Unstar');
  await pressButton(/^Back/);

  expect(await screen.findByText('Expires Mar 2031')).toBeOnTheScreen();
});

test('shows the new folder after a move', async () => {
  const device = await createDocumentDevice({ docType: 'contract' });
  await createFolder(device.vault, 'Household');
  await renderDocument(device);

  await pressButton('Move');
  await fireEventAsync.press(await screen.findByRole('radio', { name: 'Household' }));

  expect(await screen.findByText('Contract · Household')).toBeOnTheScreen();
});

test('opens the pages in the editor from Edit', async () => {
  await renderDocument(await createDocumentDevice());
  await pressButton('Edit');

  await pressButton(/^Edit pages/);

  expect(await screen.findByLabelText('Preview of page 1')).toBeOnTheScreen();
});

test('offers Undo on the previous screen after a deletion', async () => {
  await renderDocument(await createDocumentDevice());
  await pressButton('Delete');
  await screen.findByText('No documents yet — tap Scan');

  await pressButton('Undo');

  expect(await findButton(/^Lease/)).toBeOnTheScreen();
});

test('offers no way to edit or share a document in Trash', async () => {
  const device = await createDocumentDevice();
  await trashDocuments(device.vault, [device.documentId]);

  await renderDocument(device);

  await screen.findByText('In Trash · 30 days left');
  expect(screen.queryAllByRole('button', { name: /Edit|Move|Share|Star|Add/ })).toHaveLength(0);
});

test('says so if the document does not exist', async () => {
  await renderRoute(await createTestDevice(), 'Document', { documentId: 'missing' });

  expect(await screen.findByText('This document no longer exists')).toBeOnTheScreen();
});
