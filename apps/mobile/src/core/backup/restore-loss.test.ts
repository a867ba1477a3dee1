import { beforeEach, describe, expect, test } from 'vitest';

import { activateTestVault, createFastKdfPorts } from '../../../test/test-access';
import { addTestDocument } from '../../../test/test-documents';
import { setDocumentsStarred } from '../library/document-actions';
import { createFolder } from '../library/folders';
import { getDatabasePath } from '../vault/vault-paths';
import { computeLockedVaultLoss, computeRestoreLoss } from './restore-loss';
import { decodeSnapshot } from './snapshot';
import { querySnapshotBytes } from './snapshot-queries';

let vault;
let documentIds;
let snapshot;

const computeLoss = () => computeRestoreLoss(vault.database, snapshot);

beforeEach(async () => {
  vault = await activateTestVault(await createFastKdfPorts());
  documentIds = [await addTestDocument(vault)];
  snapshot = decodeSnapshot(await querySnapshotBytes(vault.database));
});

test('counts a document that the backup lacks', async () => {
  await addTestDocument(vault);
  expect(await computeLoss()).toEqual({ documentCount: 1, editCount: 0 });
});

test('counts an edit that leaves updatedAt unchanged', async () => {
  await setDocumentsStarred(vault, documentIds, true);
  expect(await computeLoss()).toEqual({ documentCount: 0, editCount: 1 });
});

test('counts a new folder as an edit', async () => {
  await createFolder(vault, 'Home');
  expect(await computeLoss()).toEqual({ documentCount: 0, editCount: 1 });
});

test('does not count a different OCR status', async () => {
  await vault.runTransaction((transaction) =>
    transaction.execute("UPDATE pages SET ocr_status = 'failed'"),
  );
  expect(await computeLoss()).toEqual({ documentCount: 0, editCount: 0 });
});

describe('a locked vault', () => {
  let backup;

  beforeEach(async () => {
    backup = { snapshot, manifest: { vaultId: vault.id }, vaultKey: vault.getVaultKey() };
    await addTestDocument(vault);
    await vault.close();
  });

  test('is compared with its own backup', async () => {
    expect(await computeLockedVaultLoss(vault.ports, backup)).toEqual({
      documentCount: 1,
      editCount: 0,
    });
  });

  test('does not block the restore if its database is corrupt', async () => {
    await vault.ports.fileStore.writeFile(
      getDatabasePath(vault.directoryName),
      new Uint8Array(4096),
    );
    expect(await computeLockedVaultLoss(vault.ports, backup)).toEqual({
      documentCount: 0,
      editCount: 0,
    });
  });
});
