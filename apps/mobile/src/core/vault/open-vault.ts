import { uint8ArrayToHex } from 'uint8array-extras';
import { z } from 'zod';

import { importAesKey, KEY_BYTE_COUNT } from '../crypto/aes-gcm';
import { generateId, generateRandomBytes } from '../crypto/random';
import type { Crypto } from '../ports/crypto';
import type { DatabaseConnection } from '../ports/database';
import type { Ports } from '../ports/platform';
import { migrateSchema } from '../schema/migrations';
import { createBlobCipher } from './blob-format';
import { createSerializedDatabase } from './serialized-database';
import type { Transaction } from './sql';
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

async function openConnection(
  ports: Ports,
  credentials: VaultCredentials,
): Promise<DatabaseConnection> {
  const databaseKey = await deriveSubkey(ports.crypto, credentials.vaultKey, 'database');
  return ports.database.openConnection(
    getDatabasePath(credentials.directoryName),
    uint8ArrayToHex(databaseKey),
  );
}

/** Opens the database, runs `initializeSchema` in one transaction, and closes the database if it fails. */
async function connectVault(
  ports: Ports,
  credentials: VaultCredentials,
  initializeSchema: (transaction: Transaction) => Promise<void>,
): Promise<Vault> {
  const { crypto } = ports;
  const blobKey = await importAesKey(
    crypto,
    await deriveSubkey(crypto, credentials.vaultKey, 'blobs'),
  );
  const connection = await openConnection(ports, credentials);
  const database = createSerializedDatabase(connection);
  try {
    await connection.executeScript(CONNECTION_PRAGMAS_SQL);
    await database.runTransaction(initializeSchema);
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
  return connectVault(ports, credentials, async (transaction) => {
    await migrateSchema(transaction);
    await transaction.execute('INSERT INTO vault (id) VALUES (?)', [vaultId]);
  });
}

/**
 * Opens and migrates an existing vault. Throws `CorruptVaultError` or `UnsupportedVaultVersionError`
 * without modifying a file.
 */
export async function openVault(ports: Ports, credentials: VaultCredentials): Promise<Vault> {
  const { directoryName, vaultId } = credentials;
  // SQLite would create a missing file, and an empty file accepts any key.
  const databaseByteCount = await ports.fileStore.getFileByteCount(getDatabasePath(directoryName));
  if (databaseByteCount === null || databaseByteCount === 0) {
    throw new CorruptVaultError(directoryName, new Error('The database file is missing or empty'));
  }
  try {
    return await connectVault(ports, credentials, async (transaction) => {
      const storedVaultId = await transaction.queryValue(z.string(), 'SELECT id FROM vault');
      if (storedVaultId !== vaultId)
        throw new Error(`vaultId must be ${vaultId}, got ${storedVaultId}`);
      await migrateSchema(transaction);
    });
  } catch (error) {
    if (error instanceof UnsupportedVaultVersionError) throw error;
    throw new CorruptVaultError(directoryName, error);
  }
}
