import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { createTestDevice, renderRoute } from '../../../test/render-route';
import { findButton, pressButton } from '../../../test/screen-queries';
import { addSyntheticDocuments } from '../../../test/synthetic-documents';
import { addTestDocument } from '../../../test/test-documents';
import { setDocumentsStarred } from '../../core/library/document-actions';
import { createFolder } from '../../core/library/folders';
import { trashDocuments } from '../../core/library/trash';

const renderLibrary = (device) => renderRoute(device, 'Tabs', { screen: 'Library' });

/** Creates "Lease" in Household / Flat, and then "Passport" in Unfiled. */
async function createLibraryDevice() {
  const device = await createTestDevice();
  const { vault } = device;
  const householdId = await createFolder(vault, 'Household');
  const folderId = await createFolder(vault, 'Flat', householdId);
  const leaseId = await addTestDocument(vault, { title: 'Lease', folderId });
  const passportId = await addTestDocument(vault, { title: 'Passport' });
  return { ...device, householdId, leaseId, passportId };
}

async function selectBothDocuments() {
  await fireEventAsync(await findButton(/^Lease/), 'longPress');
  await fireEventAsync.press(await screen.findByRole('checkbox', { name: /^Passport/ }));
  await screen.findByText('2 selected');
}

describe('Library', () => {
  test('shows the expiry dates when it is sorted by them', async () => {
    const device = await createTestDevice();
    await addTestDocument(device.vault, { expiryDate: '2031-03-14' });
    await renderLibrary(device);

    await pressButton('Sort');
    await fireEventAsync.press(await screen.findByRole('radio', { name: /^Expiry date/ }));

    expect(await screen.findByText('Expires 14 Mar 2031 · 1 page')).toBeOnTheScreen();
  });

  test('shows an error instead of an empty list if the read fails', async () => {
    const device = await createTestDevice();
    await device.vault.close();

    await renderLibrary(device);

    expect(await screen.findByText('This couldn’t be loaded')).toBeOnTheScreen();
    expect(screen.queryByText('Your library is empty')).toBeNull();
  });
});

describe('selection', () => {
  test('replaces the tab bar until Done is pressed', async () => {
    await renderLibrary(await createLibraryDevice());

    await selectBothDocuments();
    expect(screen.queryByRole('tab', { name: 'Home' })).toBeNull();

    await pressButton('Done');
    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  test('starts from an accessibility action', async () => {
    await renderLibrary(await createLibraryDevice());

    await fireEventAsync(await findButton(/^Lease/), 'accessibilityAction');

    expect(await screen.findByRole('checkbox', { name: /^Lease/ })).toBeChecked();
  });

  test('selects all documents, including those that are not loaded', async () => {
    const device = await createTestDevice();
    const documents = await addSyntheticDocuments(device.vault, {
      documentCount: 70,
      wordCount: 1,
    });
    await renderLibrary(device);
    await fireEventAsync(await screen.findByText(documents.at(-1).details.title), 'longPress');
    await waitFor(() => expect(screen.getByLabelText('Select all')).toBeEnabled());

    await fireEventAsync.press(screen.getByLabelText('Select all'));

    expect(await screen.findByText('70 selected')).toBeOnTheScreen();
  });

  test('restores all deleted documents with one Undo', async () => {
    await renderLibrary(await createLibraryDevice());
    await selectBothDocuments();
    await pressButton('Delete');
    await findButton('Trash, 2 documents');

    await pressButton('Undo');

    expect(await findButton('Trash, 0 documents')).toBeOnTheScreen();
  });

  test('moves the documents to a folder that is created in the picker', async () => {
    await renderLibrary(await createLibraryDevice());
    await selectBothDocuments();

    await pressButton('Move');
    await pressButton('New folder');
    await fireEventAsync.changeText(await screen.findByLabelText('Folder name'), 'Travel');
    await pressButton('Create folder');

    expect(await findButton('Travel, 2 documents')).toBeOnTheScreen();
  });

  test('opens the Share sheet for the selected documents', async () => {
    await renderLibrary(await createLibraryDevice());
    await selectBothDocuments();

    await pressButton('Share');

    expect(await screen.findByText('Combine into one PDF')).toBeOnTheScreen();
  });

  test('offers Unstar if every selected document is starred', async () => {
    const device = await createLibraryDevice();
    await setDocumentsStarred(device.vault, [device.leaseId, device.passportId], true);
    await renderLibrary(device);
    await selectBothDocuments();

    await pressButton('Unstar');

    await waitFor(() => expect(screen.queryAllByLabelText('Starred').length).toBe(0));
  });
});

describe('folders', () => {
  test('keeps the form open with an error for a duplicate name', async () => {
    await renderLibrary(await createLibraryDevice());

    await pressButton('New folder');
    await fireEventAsync.changeText(await screen.findByLabelText('Folder name'), 'HOUSEHOLD');
    await pressButton('Create folder');

    expect(await screen.findByText('A folder here already has this name.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('HOUSEHOLD')).toBeOnTheScreen();
  });

  test('renames the open folder', async () => {
    const device = await createLibraryDevice();
    await renderRoute(device, 'Folder', { folderId: device.householdId });

    await pressButton('Folder options');
    await pressButton('Rename folder');
    await fireEventAsync.changeText(await screen.findByDisplayValue('Household'), 'House');
    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'House' })).toBeOnTheScreen();
  });

  test('asks before moving the documents of a deleted folder to Unfiled', async () => {
    await renderLibrary(await createLibraryDevice());
    await pressButton('Household, 1 document');
    await pressButton('Folder options');

    await pressButton('Delete folder');
    await screen.findByText(/Move its document to Unfiled\?/);
    await pressButton('Move and delete folder');

    expect(await findButton('Unfiled, 2 documents')).toBeOnTheScreen();
  });
});

describe('Trash', () => {
  async function renderTrash() {
    const device = await createLibraryDevice();
    await trashDocuments(device.vault, [device.leaseId, device.passportId]);
    await renderRoute(device, 'Trash');
  }

  test('names the folder to which a document is restored', async () => {
    await renderTrash();

    await pressButton('Restore Lease');

    expect(await screen.findByText('“Lease” restored to Flat')).toBeOnTheScreen();
  });

  test('purges one document from its preview after a confirmation', async () => {
    await renderTrash();
    await pressButton(/^Lease/);

    await pressButton('Delete forever');
    await screen.findByText('Delete “Lease” forever?');
    await pressButton('Delete forever');

    await findButton('Restore Passport');
    await waitFor(() => expect(screen.queryAllByText('Lease').length).toBe(0));
  });

  test('is emptied after a confirmation that states the count', async () => {
    await renderTrash();

    await pressButton('Empty Trash');
    await screen.findByText(/All 2 documents/);
    await pressButton('Delete forever');

    expect(await screen.findByText('Trash is empty')).toBeOnTheScreen();
  });
});
