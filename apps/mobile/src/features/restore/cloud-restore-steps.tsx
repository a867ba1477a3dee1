import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountForm } from '../../components/backup/account-form';
import { BackupLayout, type BackupHeading } from '../../components/backup/backup-layout';
import { CloudSourceBoundary } from '../../components/backup/cloud-source-boundary';
import { readAccountSession, type AccountSession } from '../../core/backup/cloud/account-session';
import { usePlatform } from '../../state/platform-context';
import { Button } from '../../ui/button';
import { LoadingIndicator } from '../../ui/loading-indicator';
import { RestoreSteps } from './restore-steps';

/**
 * Restores the stored account's backup, or signs in first. A new session is stored only when its backup
 * replaces the vault, so that this screen cannot redirect a locked vault's backups.
 */
export function CloudRestoreSteps({
  heading,
}: {
  readonly heading: Required<BackupHeading>;
}): ReactNode {
  const { t } = useTranslation('backup', { keyPrefix: 'restore' });
  const { secureStore } = usePlatform();
  const storedSessionQuery = useQuery({
    queryKey: ['accountSession'],
    queryFn: () => readAccountSession(secureStore),
  });
  const [login, setLogin] = useState<{ session: AccountSession | null; error: unknown } | null>(
    null,
  );
  const { session, error } = login ?? { session: storedSessionQuery.data ?? null, error: null };

  if (storedSessionQuery.isPending) {
    return (
      <BackupLayout heading={heading}>
        <LoadingIndicator />
      </BackupLayout>
    );
  }
  if (session === null) {
    return (
      <AccountForm
        heading={{ ...heading, subtitle: t('loginSubtitle') }}
        canRegister={false}
        previousAccount={storedSessionQuery.data ?? null}
        initialError={error}
        onAuthenticated={(newSession) => setLogin({ session: newSession, error: null })}
      />
    );
  }
  const switchAccountButton = (
    <Button
      variant="plain"
      label={t('switchAccount')}
      onPress={() => setLogin({ session: null, error: null })}
    />
  );
  return (
    <CloudSourceBoundary
      heading={heading}
      session={session}
      errorFooter={switchAccountButton}
      onInvalidToken={(tokenError) => setLogin({ session: null, error: tokenError })}
    >
      {(source) => (
        <RestoreSteps heading={heading} source={source} session={session}>
          {switchAccountButton}
        </RestoreSteps>
      )}
    </CloudSourceBoundary>
  );
}
