import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createTestDevice, renderRoute } from '../../../test/render-route';
import {
  addTestDocument,
  writeTestPage,
  type TestDocumentOptions,
} from '../../../test/test-documents';
import { reopenVault } from '../../../test/test-vault';
import { findDocument } from '../../core/documents/document-repository';
import { insertPage, listPages } from '../../core/documents/page-repository';
import { trashDocuments } from '../../core/library/trash';
import { recognizePendingPages } from '../../core/ocr/ocr-queue';
import { resetPageOcr } from '../../core/ocr/ocr-repository';
import { listReminders } from '../../core/reminders/reminder-repository';
import { createDraft, findDraft } from '../../core/scanning/drafts';

const PASSPORT_TEXT = 'UTOPIA PASSPORT\nPassport no. X48219370\nDate of expiry 14 MAR 2031';
const EXPIRY_CHIP = 'Expiry date: Detected 14/03/2031 — use?';

async function pressButton(name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

async function typeText(label: string, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

async function saveForm() {
  await pressButton('Save');
  await waitFor(() => expect(screen.queryByLabelText('Notes')).toBeNull());
}

async function createDocumentDevice(options: TestDocumentOptions = {}) {
  const device = await createTestDevice();
  const documentId = await addTestDocument(device.vault, {
    pageTexts: [PASSPORT_TEXT],
    ...options,
  });
  return {
    ...device,
    documentId,
    readDocument: () => findDocument(device.vault.database, documentId),
  };
}

async function renderDocumentRoute(name: 'Details' | 'Document', options?: TestDocumentOptions) {
  const device = await createDocumentDevice(options);
  await renderRoute(device, name, { documentId: device.documentId });
  return device;
}

/** Renders Details for a scan of one page whose OCR has not run yet. */
async function renderDraftDetails() {
  const device = await createTestDevice();
  const { vault, platform } = device;
  platform.textRecognizer.text = PASSPORT_TEXT;
  const draftId = await createDraft(vault);
  await vault.blobs.runWithLease(async (lease) => {
    const page = await writeTestPage(vault, lease, 0, '');
    await vault.runTransaction((transaction) =>
      insertPage(transaction, { draftId }, { ...page, ocrStatus: 'pending' }),
    );
  });
  await renderRoute(device, 'Details', { draftId });
  return { ...device, draftId };
}

describe('a new scan', () => {
  test('opens as a document with the default title after Save', async () => {
    await renderDraftDetails();

    await saveForm();

    expect(await screen.findByRole('heading', { name: 'Scan 2027-01-10 09:41' })).toBeOnTheScreen();
  });

  test('keeps the scan and the input after a failed save', async () => {
    const { vault, draftId } = await renderDraftDetails();
    await typeText('Title', 'My passport');
    jest.spyOn(vault, 'runTransaction').mockRejectedValue(new Error('SQLITE_FULL'));

    await pressButton('Save');

    expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('My passport');
    expect(await findDraft(vault.database, draftId)).not.toBeNull();
  });

  test('keeps the input across a lock', async () => {
    const { platform, vault, draftId } = await renderDraftDetails();
    await typeText('Notes', 'In the top drawer');

    await screen.unmountAsync();
    await renderRoute({ platform, vault: await reopenVault(vault) }, 'Details', { draftId });

    expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('In the top drawer');
  });

  test('shows a suggestion that arrives after Save in Document view', async () => {
    const { vault } = await renderDraftDetails();
    await saveForm();

    await act(() => recognizePendingPages(vault));

    expect(await screen.findByText('X48219370 — use?')).toBeOnTheScreen();
  });

  test('repeats only the expiry date of the suggestions that were left unused', async () => {
    const { vault } = await renderDraftDetails();
    await act(() => recognizePendingPages(vault));
    await screen.findByText('Use all');

    await saveForm();

    expect(await screen.findByText(/use\?$/)).toHaveTextContent('Detected 14/03/2031 — use?');
  });
});

describe('a saved document', () => {
  test('gets no suggested value without a tap', async () => {
    const { readDocument } = await renderDocumentRoute('Details');
    await screen.findByText('Use all');

    await saveForm();

    expect(await readDocument()).toMatchObject({ docType: 'other', expiryDate: null });
  });

  test('shows the detected expiry date beside Use all', async () => {
    await renderDocumentRoute('Details');

    expect(await screen.findByText(/details found\sExpires 14 Mar 2031/)).toBeOnTheScreen();
  });

  test('keeps a typed value when Use all fills the other fields', async () => {
    const { readDocument } = await renderDocumentRoute('Details');
    await typeText('Document number', 'A1');

    await pressButton('Use all');
    await saveForm();

    expect(await readDocument()).toMatchObject({
      docNumber: 'A1',
      docType: 'passport',
      expiryDate: '2031-03-14',
    });
  });

  test('offers both readings of an ambiguous date with the month in words', async () => {
    const device = await createDocumentDevice({ pageTexts: ['Expires 12/03/2029'] });
    device.platform.region.dateOrder = 'MDY';

    await renderRoute(device, 'Details', { documentId: device.documentId });

    expect(await screen.findByText('Detected 3 Dec 2029 — use?')).toBeOnTheScreen();
    expect(screen.getByText('Detected 12 Mar 2029 — use?')).toBeOnTheScreen();
  });

  test('gets a reminder for its new expiry date with one tap', async () => {
    const { vault, documentId } = await renderDocumentRoute('Details');
    await pressButton(EXPIRY_CHIP);

    await fireEventAsync.press(screen.getByRole('switch', { name: 'Remind me before it expires' }));
    await saveForm();

    expect(await listReminders(vault.database, documentId)).toMatchObject([
      { targetDate: '2031-03-14' },
    ]);
  });

  test('gets a tag that was typed but not added', async () => {
    const { readDocument } = await renderDocumentRoute('Details', { tags: ['identity'] });
    await pressButton('Add tag');
    await typeText('New tag', 'travel');

    await saveForm();

    expect(await readDocument()).toMatchObject({ tags: ['identity', 'travel'] });
  });

  test('keeps its number out of the keyboard’s dictionary', async () => {
    await renderDocumentRoute('Details');

    expect((await screen.findByLabelText('Document number')).props).toMatchObject({
      autoCorrect: false,
      keyboardType: Platform.select({ android: 'visible-password', ios: 'default' }),
    });
  });

  test('is not saved without a title', async () => {
    await renderDocumentRoute('Details');
    await typeText('Title', ' ');

    await pressButton('Save');

    expect(await screen.findByText('Not saved yet. Check “Title”.')).toBeOnTheScreen();
  });

  test('asks before its changes are discarded', async () => {
    await renderDocumentRoute('Details');
    await typeText('Notes', 'In the top drawer');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('Document view', () => {
  async function openTextTab() {
    await fireEventAsync.press(await screen.findByRole('radio', { name: 'Text' }));
  }

  test('stores an accepted suggestion', async () => {
    const { readDocument } = await renderDocumentRoute('Document');

    await pressButton(EXPIRY_CHIP);

    await waitFor(async () =>
      expect(await readDocument()).toMatchObject({ expiryDate: '2031-03-14' }),
    );
  });

  test('hides dismissed suggestions', async () => {
    await renderDocumentRoute('Document');

    await pressButton('Dismiss suggestions');

    await waitFor(() => expect(screen.queryByText('Found in the text')).toBeNull());
  });

  test('suggests nothing for a document in Trash', async () => {
    const device = await createDocumentDevice();
    await trashDocuments(device.vault, [device.documentId]);
    await renderRoute(device, 'Document', { documentId: device.documentId });

    await openTextTab();
    await screen.findByText('Copy');

    expect(screen.queryByText('Found in the text')).toBeNull();
  });

  test('copies the text of every page', async () => {
    const { platform } = await renderDocumentRoute('Document', { pageTexts: ['One', '', 'Three'] });
    await openTextTab();

    await pressButton('Copy all text');

    expect(platform.clipboard.copiedTexts).toEqual(['One\n\nThree']);
  });

  test('says that no text was found', async () => {
    await renderDocumentRoute('Document', { pageTexts: [''] });

    await openTextTab();

    expect(await screen.findByText('No text found')).toBeOnTheScreen();
  });

  test('queues a failed page again on Retry', async () => {
    const { platform, vault, documentId } = await createDocumentDevice();
    const [page] = await listPages(vault.database, { documentId });
    await vault.runTransaction((transaction) => resetPageOcr(transaction, page.id));
    jest
      .spyOn(platform.textRecognizer, 'recognizeWords')
      .mockRejectedValue(new Error('Out of memory'));
    await recognizePendingPages(vault);
    await renderRoute({ platform, vault }, 'Document', { documentId });
    await openTextTab();

    await pressButton('Retry');

    expect(await screen.findByText(/This happens on your phone/)).toBeOnTheScreen();
  });
});
