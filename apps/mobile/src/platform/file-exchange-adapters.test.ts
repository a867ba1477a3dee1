import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createCodedError } from '../../test/native/create-coded-error';
import { createSimulatedSystemModule } from '../../test/native/simulated-system-module';
import { createNativeFilePicker } from './native-file-picker';
import { createNativeHeicConverter } from './native-heic-converter';
import { createNativeShareSheet } from './native-share-sheet';
import { createNativeTemporaryFileStore } from './native-temporary-file-store';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const systemModule = createSimulatedSystemModule();
const picker = createNativeFilePicker(systemModule);

function createCacheFile(name) {
  const file = new File(Paths.cache, name);
  file.write(Uint8Array.of(1, 2, 3, 4));
  return file;
}

beforeEach(() => {
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
});

describe('FilePicker adapter: files', () => {
  async function pickPhoto(asset) {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [asset] });
    return (await picker.pickPhotos())[0];
  }

  test.each([
    ['pickPhotos', []],
    ['pickDocuments', []],
    ['pickBackupFile', null],
  ])('%s resolves with %j on cancellation', async (methodName, expected) => {
    expect(await picker[methodName]()).toEqual(expected);
  });

  test("reports a photo's original name and its size", async () => {
    const photo = await pickPhoto({ uri: createCacheFile('copy.jpg').uri, fileName: 'IMG_1.jpg' });
    expect(photo).toMatchObject({ name: 'IMG_1.jpg', byteCount: 4 });
  });

  test("uses the copy's name for a photo whose name is null", async () => {
    const photo = await pickPhoto({ uri: createCacheFile('copy.jpg').uri, fileName: null });
    expect(photo.name).toBe('copy.jpg');
  });

  test('requests no more bytes than the file has', async () => {
    const { uri } = createCacheFile('copy.jpg');
    await (await pickPhoto({ uri })).readBytes(1, 2 ** 32);
    expect(systemModule.readFileRange.mock.lastCall).toEqual([uri, 1, 3]);
  });

  test('deletes the copy of a photo', async () => {
    const file = createCacheFile('copy.jpg');
    await (await pickPhoto({ uri: file.uri })).deleteCopy();
    expect(file.exists).toBe(false);
  });

  test("deletes a document's copy on iOS and never the original on Android", async () => {
    const file = createCacheFile('policy.pdf');
    const assets = [{ uri: file.uri, name: 'policy.pdf' }];
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
    await (await picker.pickDocuments())[0].deleteCopy();
    expect(file.exists).toBe(Platform.OS === 'android');
  });
});

describe('FilePicker adapter: directories', () => {
  const directory = new Directory(Paths.document, 'picked');

  beforeEach(async () => {
    directory.create();
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
    const writer = await createNativeTemporaryFileStore().createFile('backups/vault.paperlatch');
    await writer.appendBytes(Uint8Array.of(1, 2));
    await writer.appendBytes(Uint8Array.of(3, 4));
    await writer.close();
  });

  test('resolves with null on cancellation', async () => {
    const code = Platform.select({
      ios: 'ERR_FILE_PICKING_CANCELLED',
      android: 'ERR_PICKER_CANCELLED',
    });
    jest.mocked(Directory.pickDirectoryAsync).mockRejectedValue(createCodedError(code));
    expect(await picker.pickDirectory()).toBeNull();
  });

  test('rejects with any other picker error', async () => {
    const error = createCodedError('ERR_PICKING_IN_PROGRESS');
    jest.mocked(Directory.pickDirectoryAsync).mockRejectedValue(error);
    await expect(picker.pickDirectory()).rejects.toBe(error);
  });

  test('returns a copy that outlives the temporary file', async () => {
    const copy = await (await picker.pickDirectory()).copyFile('backups/vault.paperlatch');
    await createNativeTemporaryFileStore().deleteAllFiles();
    expect([...(await copy.readBytes(1, 10))]).toEqual([2, 3, 4]);
  });

  test('numbers the copy if its name exists', async () => {
    new File(directory, 'vault.paperlatch').write('older backup');
    // Android's document provider chooses the name.
    jest
      .spyOn(directory, 'createFile')
      .mockReturnValueOnce(new File(directory, 'vault (1).paperlatch'));
    const copy = await (await picker.pickDirectory()).copyFile('backups/vault.paperlatch');
    expect(copy.name).toBe('vault (1).paperlatch');
    expect(new File(directory, 'vault.paperlatch').textSync()).toBe('older backup');
  });

  test('leaves no partial file after a failed copy', async () => {
    const pickedDirectory = await picker.pickDirectory();
    await expect(pickedDirectory.copyFile('backups/missing')).rejects.toThrow('does not exist');
    expect(directory.list()).toEqual([]);
  });
});

describe('ShareSheet adapter', () => {
  test('dismisses the sheet only on iOS', async () => {
    await createNativeShareSheet(systemModule).dismissSheet();
    expect(systemModule.dismissShareSheet.mock.calls).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
  });

  test("percent-encodes the characters that Android's URI parser rejects", async () => {
    await createNativeShareSheet(systemModule).shareFile(
      'exports/Tax [2026]|a.pdf',
      'application/pdf',
    );
    expect(shareAsync).toHaveBeenLastCalledWith(
      `${Paths.cache.uri}outgoing/exports/Tax%20%5B2026%5D%7Ca.pdf`,
      { mimeType: 'application/pdf' },
    );
  });

  test('reports the file as released only on iOS', async () => {
    const result = await createNativeShareSheet(systemModule).shareFile(
      'exports/a.pdf',
      'application/pdf',
    );
    expect(result.isFileReleased).toBe(Platform.OS === 'ios');
  });
});

describe('HeicConverter adapter', () => {
  const converter = createNativeHeicConverter({ encodeBytes: () => 'AQID' });

  function simulateManipulator() {
    const image = { saveAsync: async () => createCacheFile('output.jpg'), release: jest.fn() };
    const context = { renderAsync: jest.fn(async () => image), release: jest.fn() };
    jest.spyOn(ImageManipulator, 'manipulate').mockReturnValue(context);
    return { context, image };
  }

  test('returns the encoded bytes', async () => {
    simulateManipulator();
    expect([...(await converter.convertImage(Uint8Array.of(1)))]).toEqual([1, 2, 3, 4]);
  });

  test('leaves no plaintext file', async () => {
    simulateManipulator();
    await converter.convertImage(Uint8Array.of(1));
    expect(Paths.cache.list()).toEqual([]);
  });

  test('releases the decoded pixels', async () => {
    const { image } = simulateManipulator();
    await converter.convertImage(Uint8Array.of(1));
    expect(image.release).toHaveBeenCalled();
  });

  test('releases the context of a malformed file', async () => {
    const { context } = simulateManipulator();
    context.renderAsync.mockRejectedValue(new Error('Loading bitmap failed'));
    await expect(converter.convertImage(Uint8Array.of(1))).rejects.toThrow('Loading bitmap failed');
    expect(context.release).toHaveBeenCalled();
  });
});
