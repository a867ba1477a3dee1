import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PinGuard } from '../../components/backup/pin-guard';
import { getUnlockedVault } from '../../core/access/lock-state';
import { useLockStore } from '../../state/lock-store';
import type { ScreenProps } from '../../state/routes/routes';
import { useSyncSuspension } from '../../state/use-cloud-backup';
import { CloudRestoreSteps } from './cloud-restore-steps';
import { RestoreSteps } from './restore-steps';
import { SourceStep, type PickedBackupFile } from './source-step';

function RestoreFlow({ navigation, route }: ScreenProps<'Restore'>): ReactNode {
  const { t } = useTranslation('backup', { keyPrefix: 'restore' });
  const initialSelection = route.params?.source ?? null;
  const [selection, setSelection] = useState<PickedBackupFile | 'cloud' | null>(initialSelection);
  const heading = {
    title: t('title'),
    subtitle: t('subtitle'),
    onBack: initialSelection === null ? () => setSelection(null) : () => navigation.goBack(),
  };

  useEffect(() => {
    if (selection === null || selection === 'cloud') return undefined;
    // The next launch deletes a copy that remains.
    return () => void selection.file.deleteCopy().catch(() => undefined);
  }, [selection]);

  if (selection === null) {
    return (
      <SourceStep onCloudSelected={() => setSelection('cloud')} onFileSelected={setSelection} />
    );
  }
  if (selection === 'cloud') return <CloudRestoreSteps heading={heading} />;
  return <RestoreSteps heading={heading} source={selection.source} session={null} />;
}

/** Replacing an unlocked vault takes its PIN. The access screens guard the other entry points. */
export function RestoreScreen(props: ScreenProps<'Restore'>): ReactNode {
  const { t } = useTranslation('backup');
  const vault = useLockStore(getUnlockedVault);
  useSyncSuspension(vault);
  if (vault === null) return <RestoreFlow {...props} />;
  return (
    <PinGuard message={t('restore.pinMessage')}>
      <RestoreFlow {...props} />
    </PinGuard>
  );
}
