import pLimit from 'p-limit';
import { stringToUint8Array, uint8ArrayToString } from 'uint8array-extras';

import {
  deleteStagedDirectories,
  findStagedDirectory,
  stageVaultDirectory,
} from '../access/vault-directories';
import { generateId } from '../crypto/random';
import { setPageText } from '../documents/page-repository';
import { readOcrResult } from '../ocr/ocr-blob';
import type { FileStore } from '../ports/file-store';
import type { Ports } from '../ports/platform';
import { DEFAULT_LEAD_DAYS_SETTING } from '../reminders/reminder-defaults';
import { createVault } from '../vault/open-vault';
import { writeSetting } from '../vault/settings';
import type { Vault, VaultCredentials } from '../vault/vault';
import { getDatabasePath, getVaultDirectory } from '../vault/vault-paths';
import { assertNotAborted } from './backup-errors';
import type { OpenedBackup } from './backup-reader';
import type { SnapshotDocument } from './snapshot';
import { insertSnapshotDocument, insertSnapshotFolders } from './snapshot-insertion';
import { stageBlobs } from './staged-blobs';
import type { TransferOptions } from './transfer';

/** Bounds the text that one transaction indexes. */
const DOCUMENTS_PER_TRANSACTION = 100;
const STAGED_RESTORE_RETENTION_MS = 48 * 3_600_000;

/** An aborted restore may still be writing to the staged directory when the next operation begins. */
const runExclusively = pLimit(1);

/** The file holds the epoch milliseconds at which an interrupted restore counts as abandoned. */
function getExpiryPath(directoryName: string): string {
  return `${getVaultDirectory(directoryName)}/expiry`;
}

async function deleteDatabase(fileStore: FileStore, directoryName: string): Promise<void> {
  await fileStore.deletePath(`${getDatabasePath(directoryName)}-journal`);
  await fileStore.deletePath(getDatabasePath(directoryName));
}

function insertDocuments(
  vault: Vault,
  documents: readonly SnapshotDocument[],
  stagedHashes: ReadonlySet<string>,
): Promise<void> {
  return vault.runTransaction(async (transaction) => {
    for (const document of documents) await insertSnapshotDocument(transaction, document);
    for (const page of documents.flatMap((document) => document.pages)) {
      if (page.blobs.ocr === undefined) continue;
      if (stagedHashes.has(page.blobs.ocr.hash)) {
        await setPageText(transaction, page.id, (await readOcrResult(vault, page)).text);
      } else {
        // The backup omitted a corrupt OCR blob, which recognizing the page again replaces.
        await transaction.execute("UPDATE pages SET ocr_status = 'pending' WHERE id = ?", [
          page.id,
        ]);
      }
    }
  });
}

async function insertSnapshot(
  vault: Vault,
  backup: OpenedBackup,
  { signal, onProgress }: TransferOptions,
): Promise<void> {
  const { snapshot } = backup;
  const { documentCount } = backup.manifest;
  const stagedHashes = new Set(backup.blobs.map((blob) => blob.hash));
  await vault.runTransaction(async (transaction) => {
    await writeSetting(transaction, DEFAULT_LEAD_DAYS_SETTING, snapshot.defaultLeadDays);
    await insertSnapshotFolders(transaction, snapshot);
  });
  for (let index = 0; index < snapshot.documents.length; index += DOCUMENTS_PER_TRANSACTION) {
    assertNotAborted(signal);
    const fraction = index / snapshot.documents.length;
    const completedDocumentCount = Math.floor(fraction * documentCount);
    onProgress?.({ phase: 'indexing', fraction, completedDocumentCount, documentCount });
    const documents = snapshot.documents.slice(index, index + DOCUMENTS_PER_TRANSACTION);
    await insertDocuments(vault, documents, stagedHashes);
  }
  await vault.runTransaction((transaction) =>
    backup.source.recordAsLastBackup(transaction, backup),
  );
}

async function buildStagedVault(
  ports: Ports,
  backup: OpenedBackup,
  options: TransferOptions,
): Promise<VaultCredentials> {
  const directoryName = (await findStagedDirectory(ports)) ?? generateId(ports.crypto);
  await stageVaultDirectory(ports, directoryName);
  await ports.fileStore.deletePath(getExpiryPath(directoryName));
  await deleteDatabase(ports.fileStore, directoryName);
  await stageBlobs(ports.fileStore, directoryName, backup, options);

  const credentials = {
    directoryName,
    vaultId: backup.manifest.vaultId,
    vaultKey: backup.vaultKey,
  };
  const vault = await createVault(ports, credentials);
  try {
    await insertSnapshot(vault, backup, options);
  } finally {
    await vault.close();
  }
  return credentials;
}

/**
 * Builds a complete, verified and closed vault from `backup` in a staged directory, and returns the
 * credentials to activate it with. The active vault is untouched. A repeated call reads only the
 * objects that the interrupted one did not store.
 */
export function stageRestore(
  ports: Ports,
  backup: OpenedBackup,
  options: TransferOptions = {},
): Promise<VaultCredentials> {
  return runExclusively(() => buildStagedVault(ports, backup, options));
}

/** Deletes a cancelled restore's files. Never rejects: the next restore reuses or deletes any that remain. */
export function discardStagedRestore(ports: Ports): Promise<void> {
  return runExclusively(() => deleteStagedDirectories(ports)).catch(() => undefined);
}

/** Starts the retention period of an interrupted restore, or deletes its files if the period has ended. */
export function expireStagedRestore(ports: Ports): Promise<void> {
  const { clock, fileStore } = ports;
  return runExclusively(async () => {
    const directoryName = await findStagedDirectory(ports);
    if (directoryName === null) return;
    const expiryPath = getExpiryPath(directoryName);
    const expiryBytes = await fileStore.readFile(expiryPath);
    if (expiryBytes === null) {
      const expiresAt = clock.getEpochMs() + STAGED_RESTORE_RETENTION_MS;
      await fileStore.writeFile(expiryPath, stringToUint8Array(String(expiresAt)));
    } else if (clock.getEpochMs() >= Number(uint8ArrayToString(expiryBytes))) {
      await deleteStagedDirectories(ports);
    }
  });
}
