import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupLayout } from '../../components/backup/backup-layout';
import { ErrorBanner } from '../../components/backup/error-banner';
import type { BackupSource } from '../../core/backup/backup-reader';
import { openFileSource } from '../../core/backup/file/file-source';
import { usePlatform } from '../../state/platform-context';
import { useAsyncAction } from '../../state/use-async-action';
import { ListCard } from '../../ui/card';
import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/list-row';
import { LoadingIndicator } from '../../ui/loading-indicator';
import { LabeledGroup } from '../../ui/section';
import {
  discardPendingBackupFile,
  getPendingBackupFile,
  hasPendingBackupFile,
} from './pending-backup-file';

interface SourceStepProps {
  readonly onCloudSelected: () => void;
  readonly onFileSelected: (source: BackupSource) => void;
}

export function SourceStep({ onCloudSelected, onFileSelected }: SourceStepProps): ReactNode {
  const { t } = useTranslation('backup', { keyPrefix: 'restore' });
  const { filePicker } = usePlatform();
  const routeKey = useRoute().key;
  const [error, setError] = useState<unknown>(null);
  const pickAction = useAsyncAction(
    async () => {
      setError(null);
      const file = await getPendingBackupFile(filePicker, routeKey);
      if (file === null) discardPendingBackupFile(routeKey);
      else onFileSelected(await openFileSource(file));
    },
    (pickError) => {
      discardPendingBackupFile(routeKey);
      setError(pickError);
    },
  );
  const resumePick = useEffectEvent(pickAction.run);

  useEffect(() => {
    if (hasPendingBackupFile(routeKey)) resumePick();
  }, [routeKey]);

  return (
    <BackupLayout heading={{ title: t('title'), subtitle: t('subtitle') }}>
      <ErrorBanner error={error} />
      <LabeledGroup footnote={t('footnote')}>
        <ListCard dividerInset="icon">
          <ListRow
            leading={<IconTile icon="document-lock-outline" />}
            title={t('fromFile')}
            titleVariant="button"
            subtitle={t('fromFileSummary')}
            hasChevron
            onPress={() => pickAction.run()}
          />
          <ListRow
            leading={<IconTile icon="cloud-download-outline" />}
            title={t('fromCloud')}
            titleVariant="button"
            subtitle={t('fromCloudSummary')}
            hasChevron
            disabled={pickAction.isPending}
            onPress={onCloudSelected}
          />
        </ListCard>
      </LabeledGroup>
      {pickAction.isPending && <LoadingIndicator />}
    </BackupLayout>
  );
}
