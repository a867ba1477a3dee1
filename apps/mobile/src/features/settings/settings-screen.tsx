import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CloudBackupRow } from '../../components/cloud-backup-row';
import { ReminderDefaultsRow } from '../../components/reminder-defaults-row';
import { formatByteCount } from '../../locales/format-byte-count';
import { ListCard } from '../../ui/card';
import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/list-row';
import { Screen, ScrollContent } from '../../ui/screen';
import { ScreenTitle } from '../../ui/screen-title';
import { LabeledGroup } from '../../ui/section';
import { SecurityGroup } from './security-group';
import { useStorageUsage } from './use-storage-usage';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const navigation = useNavigation();
  const storageUsage = useStorageUsage().data;
  return (
    <Screen>
      <ScrollContent hasFloatingBar>
        <ScreenTitle isTopLevel title={t('common:tabs.Settings')} />
        <SecurityGroup />
        <LabeledGroup label={t('documents')}>
          <ListCard dividerInset="icon">
            <CloudBackupRow />
            <ListRow
              leading={<IconTile icon="download-outline" />}
              title={t('saveBackupFile')}
              hasChevron
              onPress={() => navigation.navigate('SaveBackupFile')}
            />
            <ListRow
              leading={<IconTile icon="refresh-outline" />}
              title={t('restoreBackup')}
              hasChevron
              onPress={() => navigation.navigate('Restore')}
            />
            <ReminderDefaultsRow />
            <ListRow
              leading={<IconTile icon="server-outline" />}
              title={t('storage.title')}
              value={storageUsage && formatByteCount(storageUsage.totalByteCount)}
              hasChevron
              onPress={() => navigation.navigate('Storage')}
            />
          </ListCard>
        </LabeledGroup>
        <ListCard>
          <ListRow
            title={t('erase.title')}
            titleVariant="button"
            titleColor="danger"
            onPress={() => navigation.navigate('EraseVault')}
          />
        </ListCard>
      </ScrollContent>
    </Screen>
  );
}
