import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountForm } from '../../components/backup/account-form';
import { BackupLayout } from '../../components/backup/backup-layout';
import type { AccountSession } from '../../core/backup/cloud/account-session';
import { startSession } from '../../core/backup/cloud/cloud-actions';
import { readLastAccount } from '../../core/backup/cloud/cloud-state';
import { useSyncState } from '../../state/use-cloud-backup';
import { useVaultQuery } from '../../state/use-vault-query';
import { useVault } from '../../state/vault-context';
import { LoadingIndicator } from '../../ui/loading-indicator';

interface SessionGuardProps {
  readonly children: (session: AccountSession) => ReactNode;
}

/** Renders `children` while signed in, and the sign-in form otherwise. */
export function SessionGuard({ children }: SessionGuardProps): ReactNode {
  const { t } = useTranslation('backup');
  const vault = useVault();
  const { session, error } = useSyncState();
  const lastAccountQuery = useVaultQuery(['lastBackupAccount'], readLastAccount);
  const heading = { title: t('cloud.title'), subtitle: t('cloud.encrypted') };

  if (session) return children(session);
  if (session === undefined || lastAccountQuery.isPending) {
    return (
      <BackupLayout heading={heading}>
        <LoadingIndicator />
      </BackupLayout>
    );
  }

  return (
    <AccountForm
      heading={heading}
      canRegister
      previousAccount={lastAccountQuery.data ?? null}
      initialError={error}
      onAuthenticated={(newSession) => startSession(vault, newSession)}
    />
  );
}
