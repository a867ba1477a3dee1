import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusCard, type StatusContent } from '../../components/backup/status-card';
import { TransferProgressCard } from '../../components/backup/transfer-progress-card';
import type { AccountSession } from '../../core/backup/cloud/account-session';
import { requestBackup, stopBackup } from '../../core/backup/cloud/cloud-actions';
import { isBackupDue, type CloudStatus } from '../../core/backup/cloud/cloud-status';
import { hasErrorCode } from '../../core/ports/backup-api';
import { formatBackupError } from '../../locales/format-backup-error';
import { useAsyncAction } from '../../state/use-async-action';
import { useIsServerUnreachable, useSyncState } from '../../state/use-cloud-backup';
import { useConnectionType } from '../../state/use-connection-type';
import { useVault } from '../../state/vault-context';
import { Button } from '../../ui/button';
import { LoadingIndicator } from '../../ui/loading-indicator';
import { ConflictCard } from './conflict-card';

interface CloudStatusCardProps {
  readonly session: AccountSession;
  readonly status: CloudStatus;
}

function useStatusContent(status: CloudStatus): StatusContent {
  const { t } = useTranslation('backup', { keyPrefix: 'cloud' });
  const { error } = useSyncState();
  const isUnreachable = useIsServerUnreachable();
  const isCellular = useConnectionType() === 'cellular';
  const isDueOnWifi = isBackupDue(status, 'wifi');

  function formatPendingWork(): string {
    if (status.isCorrupt) return t('corruptMessage');
    if (status.isPassphrasePending) return t('passphraseWaiting');
    return t('waiting', { count: status.changeCount });
  }

  if (isUnreachable) {
    const needsUser = !status.isAutoBackupEnabled && !status.isBackedUp && !isDueOnWifi;
    const message = needsUser
      ? `${formatPendingWork()} ${t('offlineManual')}`
      : formatPendingWork();
    return { icon: 'cloud-offline-outline', tone: 'warning', title: t('offline'), message };
  }
  if (error !== null) {
    const texts = hasErrorCode(error, 'serverError')
      ? { title: t('failed'), message: `${t('failedMessage')} ${formatPendingWork()}` }
      : { title: t('refused'), message: formatBackupError(error) };
    return { icon: 'alert-circle-outline', tone: 'danger', ...texts };
  }
  if (status.isBackedUp) {
    const isComplete = status.damagedDocumentCount === 0;
    return {
      icon: 'cloud-done-outline',
      tone: isComplete ? 'success' : 'warning',
      title: t(isComplete ? 'backedUp' : 'incomplete'),
      message: t('backedUpMessage'),
    };
  }
  const message =
    isCellular && isDueOnWifi
      ? `${formatPendingWork()} ${t('waitingForWifi')}`
      : formatPendingWork();
  if (status.isCorrupt) {
    return { icon: 'alert-circle-outline', tone: 'danger', title: t('corrupt'), message };
  }
  const title = t(status.lastBackupAt === null ? 'noBackup' : 'outdated');
  return { icon: 'cloud-upload-outline', title, message };
}

/** The state of the cloud backup, with the one action that the state calls for. */
export function CloudStatusCard({ session, status }: CloudStatusCardProps): ReactNode {
  const { t } = useTranslation('backup', { keyPrefix: 'cloud' });
  const vault = useVault();
  const navigation = useNavigation();
  const { account, error, isBackingUp, progress } = useSyncState();
  const isUnreachable = useIsServerUnreachable();
  const content = useStatusContent(status);
  const startAction = useAsyncAction(() => requestBackup(vault, session));
  const stopAction = useAsyncAction(() => stopBackup(vault, session));
  const defaultCard = (
    <StatusCard {...content}>
      <Button label={t('backUpNow')} isDisabled={isUnreachable} onPress={startAction.run} />
    </StatusCard>
  );

  if (isUnreachable) return defaultCard;
  if (isBackingUp) {
    const action = { label: t('stop'), onPress: stopAction.run };
    return <TransferProgressCard initialPhase="uploading" progress={progress} action={action} />;
  }
  if (status.hasConflict) return <ConflictCard session={session} status={status} />;
  if (status.passphraseSlot !== null) return defaultCard;
  // Until the account has been read, it may turn out to hold a backup.
  if (account === null && error === null) return <LoadingIndicator />;
  return (
    <StatusCard
      icon="key-outline"
      title={t('passphraseNeeded')}
      message={t('passphraseNeededMessage')}
    >
      <Button label={t('setPassphrase')} onPress={() => navigation.navigate('CloudPassphrase')} />
    </StatusCard>
  );
}
