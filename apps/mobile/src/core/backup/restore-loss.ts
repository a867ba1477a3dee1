import { readAccessEntry } from '../access/access-record';
import type { Ports } from '../ports/platform';
import { findUnfinishedDraft } from '../scanning/drafts';
import { openVault } from '../vault/open-vault';
import type { SqlReader } from '../vault/sql';
import type { OpenedBackup } from './backup-reader';
import { decodeSnapshot, type Snapshot } from './snapshot';
import { computeDataLoss, NO_DATA_LOSS, type DataLoss } from './snapshot-comparison';
import { querySnapshotBytes } from './snapshot-queries';

/** Returns what restoring `snapshot` drops from this vault. An unfinished scan counts as an edit. */
export async function computeRestoreLoss(reader: SqlReader, snapshot: Snapshot): Promise<DataLoss> {
  const loss = computeDataLoss(decodeSnapshot(await querySnapshotBytes(reader)), snapshot);
  const hasDraft = (await findUnfinishedDraft(reader)) !== null;
  return hasDraft ? { ...loss, editCount: loss.editCount + 1 } : loss;
}

/**
 * Like `computeRestoreLoss` for the locked vault, which the key in its own backup opens. Another vault
 * or a corrupt one cannot be compared, and the access screens have already confirmed its replacement.
 */
export async function computeLockedVaultLoss(
  ports: Ports,
  { manifest, snapshot, vaultKey }: OpenedBackup,
): Promise<DataLoss> {
  try {
    const entry = await readAccessEntry(ports.secureStore);
    if (entry.status !== 'found' || entry.record.vaultId !== manifest.vaultId) return NO_DATA_LOSS;
    const { vaultId, directoryName } = entry.record;
    const vault = await openVault(ports, { vaultId, directoryName, vaultKey });
    return await computeRestoreLoss(vault.database, snapshot).finally(() => vault.close());
  } catch {
    return NO_DATA_LOSS;
  }
}
