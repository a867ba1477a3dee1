import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AccountSession } from '../../core/backup/cloud/account-session';
import { setAutoBackupEnabled } from '../../core/backup/cloud/cloud-actions';
import type { CloudStatus } from '../../core/backup/cloud/cloud-status';
import { useAsyncAction } from '../../state/use-async-action';
import { useIsServerUnreachable } from '../../state/use-cloud-backup';
import { useVault } from '../../state/vault-context';
import { ListCard } from '../../ui/card';
import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/list-row';
import { LabeledGroup } from '../../ui/section';
import { SwitchRow } from '../../ui/switch-row';

interface BackupOptionsProps {
  readonly session: AccountSession;
  readonly status: CloudStatus;
}

export function BackupOptions({ session, status }: BackupOptionsProps): ReactNode {
  const { t } = useTranslation('backup');
  const vault = useVault();
  const navigation = useNavigation();
  const isUnreachable = useIsServerUnreachable();
  const isBackupUnavailable = isUnreachable || status.remoteManifestHash === null;
  const toggleAction = useAsyncAction((isEnabled: boolean) =>
    setAutoBackupEnabled(vault, session, isEnabled),
  );
  return (
    <LabeledGroup label={t('cloud.options')}>
      <ListCard dividerInset="icon">
        <SwitchRow
          leading={<IconTile icon="wifi-outline" fill="slateFill" />}
          title={t('cloud.autoBackup')}
          subtitle={t('cloud.wifiOnly')}
          isOn={status.isAutoBackupEnabled}
          isDisabled={isUnreachable}
          onChange={toggleAction.run}
        />
        <ListRow
          leading={<IconTile icon="shield-checkmark-outline" fill="slateFill" />}
          title={t('verify.title')}
          subtitle={t('verify.subtitle')}
          hasChevron
          disabled={isBackupUnavailable}
          onPress={() => navigation.navigate('VerifyBackup')}
        />
        <ListRow
          leading={<IconTile icon="cloud-download-outline" fill="slateFill" />}
          title={t('cloud.restore')}
          hasChevron
          disabled={isBackupUnavailable}
          onPress={() => navigation.navigate('Restore', { source: 'cloud' })}
        />
      </ListCard>
    </LabeledGroup>
  );
}
