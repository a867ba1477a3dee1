import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { createTestDevice, renderRoute, type TestDevice } from '../../../test/render-route';
import { addTestDocument } from '../../../test/test-documents';
import { listPages } from '../../core/documents/page-repository';
import { getBlobPath } from '../../core/vault/vault-paths';

/** Longer than the timers that FlashList and the tab navigator start when they mount. */
const MOUNT_TIMER_DELAY_MS = 50;

let device: TestDevice;
let documentId: string;

beforeEach(async () => {
  device = await createTestDevice();
  documentId = await addTestDocument(device.vault, {
    title: 'Lease',
    pageTexts: ['Account 12345678', 'Signature'],
  });
});

function waitForMountTimers() {
  return act(() => new Promise((resolve) => setTimeout(resolve, MOUNT_TIMER_DELAY_MS)));
}

async function openSheet(documentIds = [documentId]) {
  await renderRoute(device, 'Export', { documentIds });
  await screen.findAllByRole('checkbox');
  await waitForMountTimers();
}

async function pressControl(role: string, name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole(role, { name, disabled: false }));
}

async function hideAccountNumber() {
  await pressControl('button', /Hide parts of a page/);
  await pressControl('button', 'Word list');
  await pressControl('checkbox', '12345678');
  await pressControl('button', 'Close');
  await pressControl('button', 'Done');
  await screen.findByText('1 area');
  await waitForMountTimers();
}

/** Suspends the next export after it creates its file, and returns the function that resumes it. */
async function startSuspendedExport() {
  const { temporaryFileStore } = device.platform;
  const originalStore = { ...temporaryFileStore };
  let resumeExport = () => {};
  jest.spyOn(temporaryFileStore, 'createFile').mockImplementationOnce(async (path) => {
    const output = await originalStore.createFile(path);
    await new Promise<void>((resolve) => {
      resumeExport = resolve;
    });
    return output;
  });
  await pressControl('button', 'Share 2 pages');
  await waitFor(() => expect(temporaryFileStore.listFilePaths()).toHaveLength(1));
  return resumeExport;
}

async function expectSharedFileNames(expectedNames: string[]) {
  const { shareSheet, temporaryFileStore } = device.platform;
  await waitFor(() => {
    expect(shareSheet.sharedFiles.map(({ name }) => name)).toEqual(expectedNames);
    expect(temporaryFileStore.listFilePaths()).toEqual([]);
    expect(screen.queryByRole('button', { busy: true })).not.toBeOnTheScreen();
  });
}

test('strips metadata by default', async () => {
  await openSheet();
  expect(screen.getByRole('switch', { name: /Strip metadata/ })).toBeChecked();
});

test('shares a typed file name in its safe form', async () => {
  await openSheet();
  await fireEventAsync.changeText(screen.getByLabelText('File name'), '../Rent 1/2.PDF');
  await pressControl('button', 'Share 2 pages');
  await expectSharedFileNames(['Rent 1-2.pdf']);
});

test('closes after sharing', async () => {
  await openSheet();
  await pressControl('button', 'Share 2 pages');
  await waitFor(() => expect(screen.queryByLabelText('File name')).not.toBeOnTheScreen());
});

test('shows the ZIP extension for several JPEGs', async () => {
  await openSheet();
  await pressControl('radio', 'JPEG');
  expect(await screen.findByDisplayValue('Lease.zip')).toBeOnTheScreen();
});

test('disables sharing while nothing is selected', async () => {
  await openSheet();
  await pressControl('button', 'Select none');
  expect(await screen.findByRole('button', { name: 'Choose what to share' })).toBeDisabled();
});

test('leaves out a document that is deselected', async () => {
  await openSheet([documentId, await addTestDocument(device.vault, { title: 'Visa' })]);
  await pressControl('checkbox', 'Lease');
  await pressControl('button', 'Share 1 document');
  await expectSharedFileNames(['Visa.pdf']);
});

test('says that there is nothing to share if the documents are gone', async () => {
  await renderRoute(device, 'Export', { documentIds: ['missing'] });
  await waitForMountTimers();
  expect(await screen.findByText('There’s nothing to share')).toBeOnTheScreen();
});

test('says how much space to free on a full disk', async () => {
  device.platform.fileStore.freeByteCount = 0;
  await openSheet();
  await pressControl('button', 'Share 2 pages');
  expect(await screen.findByText(/Free up 10 MB/)).toBeOnTheScreen();
});

test.each([
  ['button', 'Cancel'],
  ['button', 'Close'],
  ['checkbox', 'Page 2'],
])('shares nothing if the %s "%s" is pressed during the export', async (role, name) => {
  await openSheet();
  const resumeExport = await startSuspendedExport();
  await pressControl(role, name);
  await act(async () => resumeExport());
  await expectSharedFileNames([]);
});

test('asks before sharing a file that was completed in the background', async () => {
  await openSheet();
  const resumeExport = await startSuspendedExport();
  act(() => device.platform.appLifecycle.setState('background'));
  await act(async () => resumeExport());
  await screen.findByText('Your file is ready');
  expect(device.platform.shareSheet.sharedFiles).toEqual([]);
});

test.each([
  ['Share the rest', ['Lease.pdf']],
  ['Cancel', []],
])('with a damaged page, "%s" shares %j', async (buttonName, expectedNames) => {
  const { platform, vault } = device;
  const [page] = await listPages(vault.database, { documentId });
  await platform.fileStore.deletePath(getBlobPath(vault.directoryName, page!.blobs.image.hash));
  await openSheet();
  await pressControl('button', 'Share 2 pages');
  await screen.findByText('1 page is damaged');
  await pressControl('button', buttonName);
  await expectSharedFileNames(expectedNames);
});

describe('redaction', () => {
  test('keeps the regions after sharing, because the share sheet may have been cancelled', async () => {
    await openSheet();
    await hideAccountNumber();
    await pressControl('button', 'Share 2 pages');
    await expectSharedFileNames(['Lease.pdf']);
    expect(screen.getByText('1 area')).toBeOnTheScreen();
  });

  test('asks before discarding regions that were not shared', async () => {
    await openSheet();
    await hideAccountNumber();
    await pressControl('button', 'Close');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('undoes a region that an accessibility action added', async () => {
    await openSheet();
    await pressControl('button', /Hide parts of a page/);
    await fireEventAsync(
      await screen.findByLabelText('Page 1, 0 hidden areas'),
      'accessibilityAction',
      {
        nativeEvent: { actionName: 'bottom' },
      },
    );
    await screen.findByLabelText('Page 1, 1 hidden area');
    await pressControl('button', 'Undo');
    expect(await screen.findByLabelText('Page 1, 0 hidden areas')).toBeOnTheScreen();
  });
});
