import { uint8ArrayToHex } from 'uint8array-extras';
import { z } from 'zod';

import { importAesKey, KEY_BYTE_COUNT } from '../crypto/aes-gcm';
import { generateId, generateRandomBytes } from '../crypto/random';
import type { Crypto } from '../ports/crypto';
import type { Ports } from '../ports/platform';
import { migrateSchema, readSchemaVersion, SCHEMA_VERSION } from '../schema/migrations';
import { createBlobCipher } from './blob-format';
import { createSerializedDatabase, type SerializedDatabase } from './serialized-database';
import { assembleVault, type Vault, type VaultCredentials } from './vault';
import { CorruptVaultError, UnsupportedVaultVersionError } from './vault-errors';
import { deriveSubkey } from './vault-keys';
import { getDatabasePath, getVaultDirectory } from './vault-paths';

const CONNECTION_PRAGMAS_SQL = `
PRAGMA foreign_keys = ON;
PRAGMA recursive_triggers = ON;
PRAGMA synchronous = EXTRA;
PRAGMA fullfsync = ON;
PRAGMA secure_delete = ON;
PRAGMA temp_store = MEMORY;
`;

export function generateVaultCredentials(crypto: Crypto): VaultCredentials {
  return {
    vaultId: generateId(crypto),
    directoryName: generateId(crypto),
    vaultKey: generateRandomBytes(crypto, KEY_BYTE_COUNT),
  };
}

/** Opens the database and runs `prepareDatabase`. Closes the database if either step fails. */
async function connectVault(
  ports: Ports,
  credentials: VaultCredentials,
  prepareDatabase: (database: SerializedDatabase) => Promise<void>,
): Promise<Vault> {
  const { crypto } = ports;
  const { directoryName, vaultKey } = credentials;
  const blobKey = await importAesKey(crypto, await deriveSubkey(crypto, vaultKey, 'blobs'));
  const databaseKeyHex = uint8ArrayToHex(await deriveSubkey(crypto, vaultKey, 'database'));
  const database = createSerializedDatabase(
    await ports.database.openConnection(getDatabasePath(directoryName), databaseKeyHex),
  );
  try {
    await prepareDatabase(database);
  } catch (error) {
    await database.close();
    throw error;
  }
  return assembleVault(ports, credentials, database, createBlobCipher(crypto, blobKey));
}

/** Creates an empty vault. Only setup and restore call this. */
export async function createVault(ports: Ports, credentials: VaultCredentials): Promise<Vault> {
  const { directoryName, vaultId } = credentials;
  if ((await ports.fileStore.getFileByteCount(getDatabasePath(directoryName))) !== null) {
    throw new Error(`A database already exists in directory ${directoryName}`);
  }
  await ports.fileStore.createDirectory(getVaultDirectory(directoryName));
  return connectVault(ports, credentials, async (database) => {
    await database.executeScript(CONNECTION_PRAGMAS_SQL);
    await database.runTransaction(async (transaction) => {
      await migrateSchema(transaction);
      await transaction.execute('INSERT INTO vault (id) VALUES (?)', [vaultId]);
    });
  });
}

/** Checks that the database is readable and belongs to the vault, and returns its schema version. */
async function verifyDatabase(
  database: SerializedDatabase,
  { directoryName, vaultId }: VaultCredentials,
): Promise<number> {
  try {
    await database.executeScript(CONNECTION_PRAGMAS_SQL);
    const schemaVersion = await readSchemaVersion(database);
    await database.queryValue(z.literal(vaultId), 'SELECT id FROM vault');
    return schemaVersion;
  } catch (error) {
    if (error instanceof UnsupportedVaultVersionError) throw error;
    throw new CorruptVaultError(directoryName, error);
  }
}

/**
 * Opens an existing vault. It writes only to migrate, so a current vault opens on a full disk. Throws
 * `CorruptVaultError` or `UnsupportedVaultVersionError` without modifying a file.
 */
export async function openVault(ports: Ports, credentials: VaultCredentials): Promise<Vault> {
  const { directoryName } = credentials;
  // SQLite would create a missing file, and an empty file accepts any key.
  const databaseByteCount = await ports.fileStore.getFileByteCount(getDatabasePath(directoryName));
  if (databaseByteCount === null || databaseByteCount === 0) {
    throw new CorruptVaultError(directoryName, new Error('The database file is missing or empty'));
  }
  return connectVault(ports, credentials, async (database) => {
    const schemaVersion = await verifyDatabase(database, credentials);
    if (schemaVersion < SCHEMA_VERSION) await database.runTransaction(migrateSchema);
  });
}
