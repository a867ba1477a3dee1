import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestDevice, renderRoute, type TestDevice } from '../../../test/render-route';
import { addTestDocument } from '../../../test/test-documents';
import { addTestDraft } from '../../../test/test-drafts';
import { findPage, listPages } from '../../core/documents/page-repository';
import { listDraftPages } from '../../core/scanning/draft-pages';
import { findDraft, startEditDraft } from '../../core/scanning/drafts';
import { getBlobPath } from '../../core/vault/vault-paths';

let device: TestDevice;
let draftId: string;

beforeEach(async () => {
  device = await createTestDevice();
});

async function pressControl(role: string, name: string) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

async function selectFilter(name: string) {
  await pressControl('radio', name);
  await screen.findByRole('radio', { name, checked: true });
}

function waitUntilEditorCloses() {
  return waitFor(() =>
    expect(screen.queryByRole('button', { name: 'Back' })).not.toBeOnTheScreen(),
  );
}

describe('a new scan', () => {
  beforeEach(async () => {
    draftId = await addTestDraft(device.vault, ['a', 'b']);
    await renderRoute(device, 'PageEditor', { draftId });
  });

  test('renders a filter on all pages and continues to Details', async () => {
    await selectFilter('B&W');
    await pressControl('button', 'Apply to all pages');
    await screen.findByText('B&W is on all pages');
    await pressControl('button', 'Save');

    await screen.findByLabelText('Title');
    const pages = await listPages(device.vault.database, { draftId });
    expect(pages.map(({ filter }) => filter)).toEqual(['blackAndWhite', 'blackAndWhite']);
  });

  test('selects a deleted page again after Undo', async () => {
    await pressControl('tab', 'Page 2');
    await pressControl('button', 'Delete');
    await screen.findByText('Page 1 of 1');
    await pressControl('button', 'Undo');

    expect(await screen.findByText('Page 2 of 2')).toBeOnTheScreen();
  });

  test('reorders pages through an accessibility action', async () => {
    fireEvent(await screen.findByRole('tab', { name: 'Page 1' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveLater' },
    });

    await screen.findByText('Page 2 of 2');
    expect(await listDraftPages(device.vault.database, draftId)).toMatchObject([
      { id: 'b' },
      { id: 'a' },
    ]);
  });

  test('keeps the edits when saving fails', async () => {
    await selectFilter('Grayscale');
    jest
      .spyOn(device.platform.fileStore, 'writeFile')
      .mockRejectedValue(new Error('No space left'));
    await pressControl('button', 'Save');

    await screen.findByText(/your pages are kept/);
    expect(screen.getByRole('radio', { name: 'Grayscale' })).toBeChecked();
  });

  test('names a damaged page that cannot be rendered', async () => {
    await selectFilter('Grayscale');
    const page = await findPage(device.vault.database, 'a');
    await device.platform.fileStore.deletePath(
      getBlobPath(device.vault.directoryName, page!.blobs.source.hash),
    );
    await pressControl('button', 'Save');

    expect(await screen.findByText(/^Page 1 is damaged/)).toBeOnTheScreen();
  });

  test('is continued from Home after Finish later', async () => {
    await screen.findByText('Page 1 of 2');
    await pressControl('button', 'Back');
    await pressControl('button', 'Finish later');
    await pressControl('button', 'Continue');

    expect(await screen.findByText('Page 1 of 2')).toBeOnTheScreen();
  });

  test('is discarded after a confirmation', async () => {
    await screen.findByText('Page 1 of 2');
    await pressControl('button', 'Back');
    await pressControl('button', 'Discard scan');

    await waitUntilEditorCloses();
    expect(await findDraft(device.vault.database, draftId)).toBeNull();
  });
});

describe('a saved document', () => {
  let documentId: string;

  beforeEach(async () => {
    documentId = await addTestDocument(device.vault);
    draftId = await startEditDraft(device.vault, documentId);
    await renderRoute(device, 'PageEditor', { draftId });
    await screen.findByText('Page 1 of 1');
  });

  test('gets the edited pages on Save', async () => {
    await selectFilter('Grayscale');
    await pressControl('button', 'Save');

    await waitUntilEditorCloses();
    expect(await listPages(device.vault.database, { documentId })).toMatchObject([
      { filter: 'grayscale' },
    ]);
  });

  test('closes without a question while it is unchanged', async () => {
    await pressControl('button', 'Back');

    await waitFor(async () => expect(await findDraft(device.vault.database, draftId)).toBeNull());
    await waitUntilEditorCloses();
  });

  test('cannot be saved without pages', async () => {
    await pressControl('button', 'Delete');

    await screen.findByText('No pages left');
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});
