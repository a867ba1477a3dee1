import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../ui/icon-tile';
import { ListRow } from '../ui/list-row';

export function CloudBackupRow(): ReactNode {
  const { t } = useTranslation('backup');
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconTile icon="cloud-outline" />}
      title={t('cloud.title')}
      hasChevron
      onPress={() => navigation.navigate('CloudBackup')}
    />
  );
}
