import { InvalidBackupError } from '@paperlatch/backup-protocol';

import type { KeySlot } from '../../access/key-slot';
import type { Vault } from '../../vault/vault';
import { CorruptObjectsError } from '../backup-errors';
import { openBackupWithKey } from '../backup-reader';
import { decodeSnapshot, type Snapshot } from '../snapshot';
import { computeDataLoss, hasDataLoss, NO_DATA_LOSS, type DataLoss } from '../snapshot-comparison';
import { querySnapshotBytes } from '../snapshot-queries';
import type { AccountSession } from './account-session';
import { openCloudSource } from './cloud-source';
import { readCloudState } from './cloud-state';

export interface Conflict {
  readonly manifestHash: string;
  readonly local: { readonly changedAt: number | null; readonly documentCount: number };
  /** `null` if the envelope is corrupt. */
  readonly remote: { readonly createdAt: number; readonly documentCount: number } | null;
  /** `rolledBack` means a generation below the highest that this vault has seen. */
  readonly cause: 'otherDevice' | 'otherVault' | 'rolledBack' | 'corrupt';
  /** The slot of a later backup of this vault, whose passphrase may have been changed. */
  readonly laterPassphraseSlot?: KeySlot;
  /** What keeping this device drops from the cloud. */
  readonly remoteLoss: DataLoss;
}

function summarizeSnapshot(snapshot: Snapshot): Conflict['local'] {
  const documents = snapshot.documents.filter((document) => document.deletedAt === null);
  const changedAt = documents.reduce((latest, { updatedAt }) => Math.max(latest, updatedAt), 0);
  return { changedAt: documents.length > 0 ? changedAt : null, documentCount: documents.length };
}

async function compareWithCloud(
  vault: Vault,
  session: AccountSession,
  localSnapshot: Snapshot,
): Promise<Omit<Conflict, 'local'>> {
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
  const { vaultId, createdAt, documentCount } = source.envelope.header;
  const summary = { manifestHash: source.manifestHash, remote: { createdAt, documentCount } };
  if (backup === null) {
    const cause = vaultId === vault.id ? 'corrupt' : 'otherVault';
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

/** Compares the vault with the server's current backup. */
export async function readConflict(vault: Vault, session: AccountSession): Promise<Conflict> {
  const localSnapshot = decodeSnapshot(await querySnapshotBytes(vault.database));
  const local = summarizeSnapshot(localSnapshot);
  try {
    return { local, ...(await compareWithCloud(vault, session, localSnapshot)) };
  } catch (error) {
    const manifestHash = error instanceof CorruptObjectsError ? error.hashes[0] : undefined;
    if (manifestHash === undefined) throw error;
    return { local, manifestHash, remote: null, cause: 'corrupt', remoteLoss: NO_DATA_LOSS };
  }
}

/** Returns `false` only if the cloud backup was read, and holds nothing that this vault lacks. */
export function mayLoseRemoteData({ cause, remoteLoss }: Conflict): boolean {
  return cause === 'otherVault' || cause === 'corrupt' || hasDataLoss(remoteLoss);
}
