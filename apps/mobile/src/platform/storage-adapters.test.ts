import { join } from 'node:path';

import SqliteDatabase from 'better-sqlite3-multiple-ciphers';
import { File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

import { createFakeTemporaryFileStore } from '../../test/fakes/fake-temporary-file-store';
import { createSimulatedSystemModule } from '../../test/native/simulated-system-module';
import { createNodeDatabase } from '../../test/node/node-database';
import { createNodeFileStore } from '../../test/node/node-file-store';
import { createTemporaryDirectory } from '../../test/node/temporary-directory';
import { createNativeDatabase } from './native-database';
import { createNativeFileStore } from './native-file-store';
import { createNativeTemporaryFileStore } from './native-temporary-file-store';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const BYTES = Uint8Array.of(1, 2, 3);
const KEY_HEX = 'ab'.repeat(32);

beforeEach(() => {
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
});

describe.each([
  ['fake', () => createNodeFileStore(createTemporaryDirectory())],
  ['adapter', () => createNativeFileStore(createSimulatedSystemModule())],
])('FileStore contract: %s', (_name, createStore) => {
  async function createStoreWithFile(path) {
    const store = createStore();
    await store.writeFile(path, BYTES);
    return store;
  }

  test('writes a file into missing directories', async () => {
    const store = await createStoreWithFile('vaults/a/blob');
    expect([...(await store.readFile('vaults/a/blob'))]).toEqual([1, 2, 3]);
  });

  test('reports the size of a file', async () => {
    const store = await createStoreWithFile('vaults/blob');
    expect(await store.getFileByteCount('vaults/blob')).toBe(3);
  });

  test.each([
    ['readFile', null],
    ['getFileByteCount', null],
    ['listDirectory', []],
    ['deletePath', undefined],
  ])('%s of a missing path resolves with %j', async (methodName, expected) => {
    expect(await createStore()[methodName]('missing')).toEqual(expected);
  });

  test('renames a file', async () => {
    const store = await createStoreWithFile('vaults/blob.partial');
    await store.renameFile('vaults/blob.partial', 'vaults/blob');
    expect(await store.listDirectory('vaults')).toEqual(['blob']);
  });

  test('keeps the contents of a directory that is created again', async () => {
    const store = await createStoreWithFile('vaults/a/blob');
    await store.createDirectory('vaults');
    expect(await store.listDirectory('vaults')).toEqual(['a']);
  });

  test.each(['vaults/a/blob', 'vaults'])('deletes the file by deleting %s', async (path) => {
    const store = await createStoreWithFile('vaults/a/blob');
    await store.deletePath(path);
    expect(await store.readFile('vaults/a/blob')).toBeNull();
  });
});

describe('FileStore adapter', () => {
  test('sets the backup exclusion of its root once, and only on iOS', async () => {
    const systemModule = createSimulatedSystemModule();
    const store = createNativeFileStore(systemModule);
    await store.createDirectory('vaults/a');
    await store.writeFile('vaults/a/blob', BYTES);
    expect(systemModule.excludeFromBackup.mock.calls).toEqual(
      Platform.select({ ios: [[`${Paths.document.uri}storage/`]], android: [] }),
    );
  });

  test('rejects a path outside its root', async () => {
    const store = createNativeFileStore(createSimulatedSystemModule());
    await expect(store.deletePath('vaults/../..')).rejects.toThrow(RangeError);
  });
});

describe.each([
  ['fake', createFakeTemporaryFileStore],
  ['adapter', createNativeTemporaryFileStore],
])('TemporaryFileStore contract: %s', (_name, createStore) => {
  async function createStoreWithFiles(...paths) {
    const store = createStore();
    for (const path of paths) await (await store.createFile(path)).close();
    return store;
  }

  test('preserves URI syntax and accents in a file name', async () => {
    const store = await createStoreWithFiles('exports/Café [100%] #1?.pdf');
    expect(await store.listDirectory('exports')).toEqual(['Café [100%] #1?.pdf']);
  });

  test('deletes only the given directory', async () => {
    const store = await createStoreWithFiles('exports/a/1.pdf', 'exports/ab/2.pdf');
    await store.deletePath('exports/a');
    expect(await store.listDirectory('exports')).toEqual(['ab']);
  });

  test('deletes all files', async () => {
    const store = await createStoreWithFiles('exports/a/1.pdf');
    await store.deleteAllFiles();
    expect(await store.listDirectory('exports')).toEqual([]);
  });
});

describe('TemporaryFileStore adapter', () => {
  test.each([
    'cache/ImagePicker/photo.jpg',
    'cache/ImageManipulator/photo.jpg',
    ...Platform.select({ ios: ['tmp/app.paperlatch-Inbox/policy.pdf'], android: [] }),
  ])('deletes the plaintext copy %s', async (path) => {
    const file = new File(Paths.document.parentDirectory, path);
    file.create({ intermediates: true });
    await createNativeTemporaryFileStore().deleteAllFiles();
    expect(file.exists).toBe(false);
  });
});

/** Backs the expo-sqlite calls with a real database in the SQLCipher format. */
function createSimulatedDatabase({ cipherVersionRows = [{ cipher_version: '4.7.0' }] } = {}) {
  const directory = createTemporaryDirectory();
  jest.mocked(openDatabaseAsync).mockImplementation(async (name) => {
    const database = new SqliteDatabase(join(directory, name));
    database.exec("PRAGMA cipher = 'sqlcipher'; PRAGMA legacy = 4");
    return {
      execAsync: async (sql) => void database.exec(sql),
      closeAsync: async () => void database.close(),
      async getAllAsync(sql, parameters = []) {
        if (sql === 'PRAGMA cipher_version') return cipherVersionRows;
        const statement = database.prepare(sql);
        if (statement.reader) return statement.all(...parameters);
        statement.run(...parameters);
        return [];
      },
    };
  });
  return createNativeDatabase();
}

describe.each([
  ['fake', () => createNodeDatabase(createTemporaryDirectory())],
  ['adapter', () => createSimulatedDatabase()],
])('Database contract: %s', (_name, createDatabase) => {
  async function createDatabaseWithRow() {
    const database = createDatabase();
    const connection = await database.openConnection('vault.db', KEY_HEX);
    await connection.executeScript('CREATE TABLE items (title TEXT, size INTEGER, notes TEXT)');
    await connection.executeStatement('INSERT INTO items VALUES (?, ?, ?)', ["Zoë's", 2, null]);
    await connection.close();
    return database;
  }

  test('reads bound values back after reopening', async () => {
    const connection = await (await createDatabaseWithRow()).openConnection('vault.db', KEY_HEX);
    expect(await connection.executeStatement('SELECT * FROM items', [])).toEqual([
      { title: "Zoë's", size: 2, notes: null },
    ]);
  });

  test('rejects the first read with another key', async () => {
    const database = await createDatabaseWithRow();
    const connection = await database.openConnection('vault.db', 'cd'.repeat(32));
    await expect(connection.executeStatement('SELECT * FROM items', [])).rejects.toMatchObject({
      code: 'SQLITE_NOTADB',
    });
  });
});

describe('Database adapter', () => {
  test('refuses a build without SQLCipher', async () => {
    const database = createSimulatedDatabase({ cipherVersionRows: [] });
    await expect(database.openConnection('vault.db', KEY_HEX)).rejects.toThrow('useSQLCipher');
  });

  test('refuses a key that is not 256 bits of hexadecimal', async () => {
    await expect(createSimulatedDatabase().openConnection('vault.db', '')).rejects.toThrow(
      'keyHex',
    );
  });

  test("opens an uncached connection in the FileStore root that leaves FTS5's statements alone", async () => {
    await createSimulatedDatabase().openConnection('vault.db', KEY_HEX);
    expect(openDatabaseAsync).toHaveBeenLastCalledWith(
      'vault.db',
      { useNewConnection: true, finalizeUnusedStatementsBeforeClosing: false },
      `${Paths.document.uri}storage/`,
    );
  });
});
