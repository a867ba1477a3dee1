import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createMemoryFile } from '../../../test/fakes/memory-file';
import { createTestDevice, renderRoute, type TestDevice } from '../../../test/render-route';
import { createBlankJpeg } from '../../../test/test-images';
import type { PickedFile } from '../../core/ports/file-picker';

const PICKER_DURATION_MS = 50;

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
});

function createPhoto(name: string) {
  return createMemoryFile(name, createBlankJpeg(device.platform.skia));
}

async function importFiles(files: PickedFile[]) {
  let closePicker = () => {};
  jest.spyOn(device.platform.filePicker, 'pickDocuments').mockReturnValue(
    new Promise((resolve) => {
      closePicker = () => resolve(files);
    }),
  );
  await renderRoute(device, 'Import', { source: 'files' });
  setTimeout(closePicker, PICKER_DURATION_MS);
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

test('returns to the previous screen when the picker is cancelled', async () => {
  await importFiles([]);

  expect(await screen.findByText('No documents yet — tap Scan')).toBeOnTheScreen();
});

test('saves several photos as separate documents', async () => {
  await importFiles([createPhoto('Lease.jpg'), createPhoto('Visa.jpg')]);
  await pressButton(/Separate documents/);

  expect(await screen.findByText('2 documents imported')).toBeOnTheScreen();
  expect(await screen.findByText('Visa')).toBeOnTheScreen();
});

test('names a refused file and its limit, then opens the imported one', async () => {
  await importFiles([
    { ...createPhoto('Plans.jpg'), byteCount: 30_000_000 },
    createPhoto('Lease.jpg'),
  ]);
  await pressButton(/One document/);

  await screen.findByText('It’s larger than the limit of 25 MB.');
  expect(screen.getByText('Plans.jpg')).toBeOnTheScreen();
  await pressButton('Continue');
  expect(await screen.findByText('Page 1 of 1')).toBeOnTheScreen();
});

test('continues with the picked file after a failed write', async () => {
  jest
    .spyOn(device.platform.fileStore, 'writeFile')
    .mockRejectedValueOnce(new Error('No space left'));
  await importFiles([createPhoto('Lease.jpg')]);
  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Page 1 of 1')).toBeOnTheScreen();
});

test('deletes the picked copies when it is closed at a question', async () => {
  const files = [createPhoto('a.jpg'), createPhoto('b.jpg')];
  await importFiles(files);
  await screen.findByText('Import 2 photos as');
  await pressButton('Close');

  await waitFor(() => expect(files.map((file) => file.isCopyDeleted)).toEqual([true, true]));
});

test('warns when less than 100 MB is free', async () => {
  device.platform.fileStore.freeByteCount = 99_000_000;
  await importFiles([createPhoto('a.jpg'), createPhoto('b.jpg')]);

  await screen.findByText('Import 2 photos as');
  expect(await screen.findByText(/Less than 100 MB is free/)).toBeOnTheScreen();
});
