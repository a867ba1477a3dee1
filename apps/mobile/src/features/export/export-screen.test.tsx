import { setTimeout as delay } from 'node:timers/promises';

import { NavigationContainer } from '@react-navigation/native';
import { act, fireEventAsync, renderAsync, screen, waitFor } from '@testing-library/react-native';

import { addTestDocument } from '../../../test/test-documents';
import { addDrawnDocument } from '../../../test/test-exports';
import { createTestPlatform, type TestPlatform } from '../../../test/test-platform';
import { createTestVault } from '../../../test/test-vault';
import { AppProviders } from '../../components/app-providers';
import { listPages } from '../../core/documents/page-repository';
import type { Vault } from '../../core/vault/vault';
import { getBlobPath } from '../../core/vault/vault-paths';
import { exportScreens } from '../../navigation/export-screens';
import { Stack, StackNavigator } from '../../navigation/stack';
import { VaultProvider } from '../../state/vault-context';

/** Longer than the timer that FlashList starts when it mounts. */
const MOUNT_TIMER_DELAY_MS = 50;

let platform: TestPlatform;
let vault: Vault;
let documentId: string;

beforeEach(async () => {
  platform = await createTestPlatform();
  vault = await createTestVault(platform);
  documentId = await addTestDocument(vault, {
    title: 'Lease',
    pageTexts: ['Account 12345678', 'Signature'],
  });
});

function waitForMountTimers() {
  return act(() => delay(MOUNT_TIMER_DELAY_MS));
}

/** Renders the route above an empty screen, which avoids loading every other feature. */
function renderExportRoute(documentIds: string[]) {
  const routes = [{ name: 'Tabs' }, { name: 'Export', params: { documentIds } }];
  return renderAsync(
    <AppProviders platform={platform}>
      <VaultProvider vault={vault}>
        <NavigationContainer initialState={{ routes }}>
          <StackNavigator>
            <Stack.Screen name="Tabs">{() => null}</Stack.Screen>
            {exportScreens}
          </StackNavigator>
        </NavigationContainer>
      </VaultProvider>
    </AppProviders>,
  );
}

async function openSheet(documentIds = [documentId]) {
  await renderExportRoute(documentIds);
  await screen.findAllByRole('checkbox');
  await waitForMountTimers();
}

async function pressControl(name: string | RegExp, role = 'button') {
  await fireEventAsync.press(await screen.findByRole(role, { name, disabled: false }));
}

async function hideAccountNumber() {
  await pressControl(/Hide parts of a page/);
  await pressControl('Word list');
  await pressControl('12345678', 'checkbox');
  await pressControl('Close');
  await pressControl('Done');
  await screen.findByText('1 area');
  await waitForMountTimers();
}

/** Suspends the next export after it creates its file, and returns the function that resumes it. */
async function startSuspendedExport() {
  const { temporaryFileStore } = platform;
  const originalStore = { ...temporaryFileStore };
  let resumeExport = () => {};
  jest.spyOn(temporaryFileStore, 'createFile').mockImplementationOnce(async (path) => {
    const output = await originalStore.createFile(path);
    await new Promise<void>((resolve) => {
      resumeExport = resolve;
    });
    return output;
  });
  await pressControl('Share 2 pages');
  await waitFor(() => expect(temporaryFileStore.listFilePaths()).toHaveLength(1));
  return resumeExport;
}

async function expectSharedFileNames(expectedNames: string[]) {
  const { shareSheet, temporaryFileStore } = platform;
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
  await pressControl('Share 2 pages');
  await expectSharedFileNames(['Rent 1-2.pdf']);
});

test('closes after sharing', async () => {
  await openSheet();
  await pressControl('Share 2 pages');
  await waitFor(() => expect(screen.queryByLabelText('File name')).not.toBeOnTheScreen());
});

test('shows the ZIP extension for several JPEGs', async () => {
  await openSheet();
  await pressControl('JPEG', 'radio');
  expect(await screen.findByDisplayValue('Lease.zip')).toBeOnTheScreen();
});

test('disables sharing while nothing is selected', async () => {
  await openSheet();
  await pressControl('Select none');
  expect(await screen.findByRole('button', { name: 'Choose what to share' })).toBeDisabled();
});

test('leaves out a document that is deselected', async () => {
  await openSheet([documentId, await addTestDocument(vault, { title: 'Visa' })]);
  await pressControl('Lease', 'checkbox');
  await pressControl('Share 1 document');
  await expectSharedFileNames(['Visa.pdf']);
});

test('does not shrink US Legal pages to a card after the ID card is deselected', async () => {
  const imageSize = { width: 85, height: 140 };
  await openSheet([
    await addDrawnDocument(vault, { title: 'Deed', imageSize, pageTexts: ['', ''] }),
    await addTestDocument(vault, { title: 'Licence', docType: 'id' }),
  ]);
  await pressControl('Licence', 'checkbox');
  expect(await screen.findByRole('switch', { name: /Both sides/ })).not.toBeChecked();
});

test('says that there is nothing to share if the documents are gone', async () => {
  await renderExportRoute(['missing']);
  expect(await screen.findByText('There’s nothing to share')).toBeOnTheScreen();
});

test('says how much space to free on a full disk', async () => {
  platform.fileStore.freeByteCount = 0;
  await openSheet();
  await pressControl('Share 2 pages');
  expect(await screen.findByText(/Free up 10 MB/)).toBeOnTheScreen();
});

test.each([
  ['button', 'Cancel'],
  ['button', 'Close'],
  ['checkbox', 'Page 2'],
])('shares nothing if the %s "%s" is pressed during the export', async (role, name) => {
  await openSheet();
  const resumeExport = await startSuspendedExport();
  await pressControl(name, role);
  await act(async () => resumeExport());
  await expectSharedFileNames([]);
});

test('asks before sharing a file that was completed in the background', async () => {
  await openSheet();
  const resumeExport = await startSuspendedExport();
  act(() => platform.appLifecycle.setState('background'));
  await act(async () => resumeExport());
  await screen.findByText('Your file is ready');
  expect(platform.shareSheet.sharedFiles).toEqual([]);
});

test.each([
  ['Share the rest', ['Lease.pdf']],
  ['Cancel', []],
])('with a damaged page, "%s" shares %j', async (buttonName, expectedNames) => {
  const [page] = await listPages(vault.database, { documentId });
  await platform.fileStore.deletePath(getBlobPath(vault.directoryName, page!.blobs.image.hash));
  await openSheet();
  await pressControl('Share 2 pages');
  await screen.findByText('1 page is damaged');
  await pressControl(buttonName);
  await expectSharedFileNames(expectedNames);
});

describe('redaction', () => {
  test('keeps the regions after sharing, because the share sheet may have been cancelled', async () => {
    await openSheet();
    await hideAccountNumber();
    await pressControl('Share 2 pages');
    await expectSharedFileNames(['Lease.pdf']);
    expect(screen.getByText('1 area')).toBeOnTheScreen();
  });

  test('asks before discarding regions that were not shared', async () => {
    await openSheet();
    await hideAccountNumber();
    await pressControl('Close');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('undoes a region that an accessibility action added', async () => {
    await openSheet();
    await pressControl(/Hide parts of a page/);
    await fireEventAsync(
      await screen.findByLabelText('Page 1, 0 hidden areas'),
      'accessibilityAction',
      {
        nativeEvent: { actionName: 'bottom' },
      },
    );
    await screen.findByLabelText('Page 1, 1 hidden area');
    await pressControl('Undo');
    expect(await screen.findByLabelText('Page 1, 0 hidden areas')).toBeOnTheScreen();
  });
});
