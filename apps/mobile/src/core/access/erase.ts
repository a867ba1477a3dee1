import { deleteAccountSession } from '../backup/cloud/account-session';
import type { Ports } from '../ports/platform';
import { VAULTS_DIRECTORY } from '../vault/vault-paths';
import { ACCESS_RECORD_KEY } from './access-record';
import { deleteBiometricEntry } from './biometric-unlock';

/**
 * Completes the erase that `writeEraseTombstone` began: the remaining keys, then files and
 * notifications, then the tombstone. Every step is idempotent, so a launch can repeat them.
 */
export async function completeErase(ports: Ports): Promise<void> {
  const { secureStore } = ports;
  await deleteBiometricEntry(secureStore);
  await deleteAccountSession(secureStore);
  await ports.fileStore.deletePath(VAULTS_DIRECTORY);
  await ports.temporaryFileStore.deleteAllFiles();
  await ports.notificationScheduler.removeAllNotifications();
  await secureStore.deleteItem(ACCESS_RECORD_KEY);
}
