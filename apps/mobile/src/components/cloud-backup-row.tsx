import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCloudStatus, useSyncState } from '../state/use-cloud-backup';
import { usePastInstant } from '../state/use-past-instant';
import { IconTile } from '../ui/icon-tile';
import { ListRow } from '../ui/list-row';

export function CloudBackupRow(): ReactNode {
  const { t } = useTranslation('backup');
  const navigation = useNavigation();
  const { session, isBackingUp } = useSyncState();
  const { data: status } = useCloudStatus();
  const lastBackupTime = usePastInstant(status?.lastBackupAt ?? null);

  function formatStatus(): string | undefined {
    if (session === null) return t('row.signedOut');
    if (isBackingUp) return t('summary.backingUp');
    if (!status) return undefined;
    if (status.hasConflict) return t('row.conflict');
    if (status.isCorrupt) return t('row.corrupt');
    if (lastBackupTime === null) return t('row.noBackup');
    if (status.changeCount > 0) return t('row.changeCount', { count: status.changeCount });
    return lastBackupTime;
  }

  return (
    <ListRow
      leading={<IconTile icon="cloud-done-outline" />}
      title={t('cloud.title')}
      value={formatStatus()}
      hasChevron
      onPress={() => navigation.navigate('CloudBackup')}
    />
  );
}
