import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DataLossSheet } from '../../components/backup/data-loss-sheet';
import { StatusCard } from '../../components/backup/status-card';
import type { AccountSession } from '../../core/backup/cloud/account-session';
import { overwriteCloudBackup } from '../../core/backup/cloud/cloud-actions';
import type { CloudStatus } from '../../core/backup/cloud/cloud-status';
import { mayLoseRemoteData, readConflict, type Conflict } from '../../core/backup/cloud/conflict';
import { formatBackupError } from '../../locales/format-backup-error';
import { formatPastInstant } from '../../locales/format-date';
import { joinLabels } from '../../locales/join-labels';
import { useAsyncAction } from '../../state/use-async-action';
import { useVault } from '../../state/vault-context';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { createStylesHook } from '../../ui/create-styles-hook';
import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/list-row';
import { LoadingIndicator } from '../../ui/loading-indicator';
import { LabeledGroup } from '../../ui/section';
import { StateCard } from '../../ui/state-card';

interface ConflictChoiceProps {
  readonly session: AccountSession;
  readonly conflict: Conflict;
}

function ConflictChoice({ session, conflict }: ConflictChoiceProps): ReactNode {
  const { t } = useTranslation(['backup', 'common']);
  const styles = useStyles();
  const vault = useVault();
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const overwriteAction = useAsyncAction(() => overwriteCloudBackup(vault, session, conflict));
  const { local, remote, remoteLoss } = conflict;
  const formatTime = (epochMs: number): string => formatPastInstant(epochMs, vault.ports.clock);

  return (
    <LabeledGroup footnote={t('conflict.footnote')}>
      <StatusCard
        icon="git-compare-outline"
        tone="warning"
        title={t('conflict.title')}
        message={t(`conflict.${conflict.cause}`)}
      >
        <ListCard dividerInset="icon" style={styles.sides}>
          <ListRow
            leading={<IconTile icon="phone-portrait-outline" fill="slateFill" />}
            title={t('conflict.local')}
            subtitle={joinLabels([
              t('common:documentCount', { count: local.documentCount }),
              local.changedAt === null
                ? t('conflict.empty')
                : t('conflict.changedAt', { time: formatTime(local.changedAt) }),
            ])}
          />
          <ListRow
            leading={<IconTile icon="cloud-outline" />}
            title={t('conflict.remote')}
            subtitle={
              remote === null
                ? t('conflict.unreadable')
                : joinLabels([
                    t('common:documentCount', { count: remote.documentCount }),
                    t('source.createdAt', { time: formatTime(remote.createdAt) }),
                  ])
            }
          />
        </ListCard>
        <Button
          variant="outlined"
          label={t('conflict.restoreRemote')}
          onPress={() => navigation.navigate('Restore', { source: 'cloud' })}
        />
        <Button
          variant="outlined"
          label={t('conflict.keepLocal')}
          isBusy={overwriteAction.isPending}
          onPress={mayLoseRemoteData(conflict) ? () => setIsSheetOpen(true) : overwriteAction.run}
        />
      </StatusCard>
      <DataLossSheet
        isOpen={isSheetOpen}
        side="remote"
        loss={remoteLoss}
        onConfirm={() => {
          setIsSheetOpen(false);
          overwriteAction.run();
        }}
        onClose={() => setIsSheetOpen(false)}
      />
    </LabeledGroup>
  );
}

interface ConflictCardProps {
  readonly session: AccountSession;
  readonly status: CloudStatus;
}

export function ConflictCard({ session, status }: ConflictCardProps): ReactNode {
  const { t } = useTranslation(['backup', 'common']);
  const vault = useVault();
  const query = useQuery({
    queryKey: ['conflict', status.remoteManifestHash, status.changeCount],
    queryFn: () => readConflict(vault, session),
  });

  if (query.isPending) return <LoadingIndicator />;
  if (query.isSuccess) return <ConflictChoice session={session} conflict={query.data} />;
  return (
    <StateCard
      icon="alert-circle-outline"
      tone="danger"
      title={t('conflict.loadFailed')}
      message={formatBackupError(query.error)}
      action={{ label: t('common:retry'), onPress: () => void query.refetch() }}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  sides: { borderWidth: 1, borderColor: colors.border },
}));
