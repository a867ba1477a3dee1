import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupLayout } from '../../components/backup/backup-layout';
import { DamageBanner } from '../../components/backup/damage-banner';
import { QueryBoundary } from '../../components/query-boundary';
import type { AccountSession } from '../../core/backup/cloud/account-session';
import { getSyncJob } from '../../core/backup/cloud/sync-job';
import { useCloudStatus } from '../../state/use-cloud-backup';
import { usePastInstant } from '../../state/use-past-instant';
import { useVault } from '../../state/vault-context';
import { AccountOptions } from './account-options';
import { BackupOptions } from './backup-options';
import { CloudStatusCard } from './cloud-status-card';
import { SessionGuard } from './session-guard';

function CloudOverview({ session }: { readonly session: AccountSession }): ReactNode {
  const { t } = useTranslation('backup');
  const statusQuery = useCloudStatus();
  const time = usePastInstant(statusQuery.data?.lastBackupAt ?? null);
  const subtitle = time === null ? t('cloud.encrypted') : t('summary.lastBackup', { time });
  return (
    <BackupLayout heading={{ title: t('cloud.title'), subtitle }}>
      <QueryBoundary query={statusQuery}>
        {(status) =>
          status && (
            <>
              <CloudStatusCard session={session} status={status} />
              <DamageBanner documentCount={status.damagedDocumentCount} />
              {status.passphraseSlot !== null && (
                <BackupOptions session={session} status={status} />
              )}
              <AccountOptions session={session} status={status} />
            </>
          )
        }
      </QueryBoundary>
    </BackupLayout>
  );
}

export function CloudBackupScreen(): ReactNode {
  const vault = useVault();
  useEffect(() => void getSyncJob(vault).requestRun(), [vault]);
  return <SessionGuard>{(session) => <CloudOverview session={session} />}</SessionGuard>;
}
