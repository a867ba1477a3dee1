import { InvalidBackupError } from '@paperlatch/backup-protocol';

import type { KeySlot } from '../../access/key-slot';
import type { Vault } from '../../vault/vault';
import { openBackupWithKey } from '../backup-reader';
import { decodeSnapshot } from '../snapshot';
import { computeDataLoss, type DataLoss } from '../snapshot-comparison';
import { querySnapshotBytes } from '../snapshot-queries';
import type { AccountSession } from './account-session';
import { openCloudSource } from './cloud-source';
import { readCloudState } from './cloud-state';

export interface Conflict {
  readonly manifestHash: string;
  readonly local: { readonly changedAt: number | null; readonly documentCount: number };
  readonly remote: { readonly createdAt: number; readonly documentCount: number };
  /** `rolledBack` means a generation below the highest that this vault has seen. */
  readonly cause: 'otherDevice' | 'otherVault' | 'rolledBack' | 'corrupt';
  /** The slot of a later backup of this vault, whose passphrase may have been changed. */
  readonly laterPassphraseSlot?: KeySlot;
  /** What keeping this device drops from the cloud. */
  readonly remoteLoss: DataLoss;
}

/** Compares the vault with the server's current backup. */
export async function readConflict(vault: Vault, session: AccountSession): Promise<Conflict> {
  const { ports, database, lockSignal } = vault;
  const source = await openCloudSource(ports, session, lockSignal);
  const backup = await openBackupWithKey(
    ports.crypto,
    source,
    vault.getVaultKey(),
    lockSignal,
  ).catch((error: unknown) => {
    if (error instanceof InvalidBackupError) return null;
    throw error;
  });
  const localSnapshot = decodeSnapshot(await querySnapshotBytes(database));
  const documents = localSnapshot.documents.filter((document) => document.deletedAt === null);
  const changedAt = documents.reduce((latest, { updatedAt }) => Math.max(latest, updatedAt), 0);
  const { createdAt, documentCount } = source.envelope.header;
  const summary = {
    manifestHash: source.manifestHash,
    local: { changedAt: documents.length > 0 ? changedAt : null, documentCount: documents.length },
    remote: { createdAt, documentCount },
  };
  if (backup === null) {
    const cause = source.envelope.header.vaultId === vault.id ? 'corrupt' : 'otherVault';
    return { ...summary, cause, remoteLoss: { documentCount, editCount: 0 } };
  }
  const { lastBackup } = await readCloudState(database, session);
  const isRolledBack = backup.manifest.generation < (lastBackup?.generation ?? 0);
  return {
    ...summary,
    cause: isRolledBack ? 'rolledBack' : 'otherDevice',
    laterPassphraseSlot: isRolledBack ? undefined : backup.manifest.passphraseSlot,
    remoteLoss: computeDataLoss(backup.snapshot, localSnapshot),
  };
}
