import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PinGuard } from '../../components/backup/pin-guard';
import { getUnlockedVault } from '../../core/access/lock-state';
import type { BackupSource } from '../../core/backup/backup-reader';
import { useLockStore } from '../../state/lock-store';
import type { ScreenProps } from '../../state/routes/routes';
import { useSyncSuspension } from '../../state/use-cloud-backup';
import { CloudRestoreSteps } from './cloud-restore-steps';
import { discardPendingBackupFile } from './pending-backup-file';
import { RestoreSteps } from './restore-steps';
import { SourceStep } from './source-step';

function RestoreFlow({ navigation, route }: ScreenProps<'Restore'>): ReactNode {
  const { t } = useTranslation('backup', { keyPrefix: 'restore' });
  const initialSelection = route.params?.source ?? null;
  const [selection, setSelection] = useState<BackupSource | 'cloud' | null>(initialSelection);

  function clearSelection(): void {
    discardPendingBackupFile(route.key);
    if (initialSelection === null) setSelection(null);
    else navigation.goBack();
  }

  if (selection === null) {
    return (
      <SourceStep onCloudSelected={() => setSelection('cloud')} onFileSelected={setSelection} />
    );
  }
  const heading = { title: t('title'), subtitle: t('subtitle'), onBack: clearSelection };
  if (selection === 'cloud') return <CloudRestoreSteps heading={heading} />;
  return <RestoreSteps heading={heading} source={selection} session={null} />;
}

/** Replacing an unlocked vault takes its PIN. The access screens guard the other entry points. */
export function RestoreScreen(props: ScreenProps<'Restore'>): ReactNode {
  const { t } = useTranslation('backup');
  const vault = useLockStore(getUnlockedVault);
  const routeKey = props.route.key;
  useSyncSuspension(vault);

  useEffect(
    () => () => {
      const isUnmountedByLock = vault !== null && useLockStore.getState().status === 'locked';
      if (!isUnmountedByLock) discardPendingBackupFile(routeKey);
    },
    [vault, routeKey],
  );

  if (vault === null) return <RestoreFlow {...props} />;
  return (
    <PinGuard message={t('restore.pinMessage')}>
      <RestoreFlow {...props} />
    </PinGuard>
  );
}
