import { useQuery } from '@tanstack/react-query';
import { useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BackupSource } from '../../core/backup/backup-reader';
import type { AccountSession } from '../../core/backup/cloud/account-session';
import { NoCloudBackupError, openCloudSource } from '../../core/backup/cloud/cloud-source';
import { hasErrorCode } from '../../core/ports/backup-api';
import { formatBackupError } from '../../locales/format-backup-error';
import { usePlatform } from '../../state/platform-context';
import { useCorruptionRecorder } from '../../state/use-cloud-backup';
import { LoadingIndicator } from '../../ui/loading-indicator';
import { StateCard } from '../../ui/state-card';
import { BackupLayout, type BackupHeading } from './backup-layout';

interface CloudSourceBoundaryProps {
  readonly heading: BackupHeading;
  /** Must not change while the boundary is mounted. */
  readonly session: AccountSession;
  readonly onInvalidToken: (error: unknown) => void;
  /** Shown below an error. */
  readonly errorFooter?: ReactNode;
  readonly children: (source: BackupSource) => ReactNode;
}

/** Downloads the account's envelope, and renders a loading or error screen until it has one. */
export function CloudSourceBoundary({
  heading,
  session,
  onInvalidToken,
  errorFooter,
  children,
}: CloudSourceBoundaryProps): ReactNode {
  const { t } = useTranslation(['backup', 'common']);
  const platform = usePlatform();
  const recordCorruption = useCorruptionRecorder(session);
  const query = useQuery({
    queryKey: ['cloudSource', useId()],
    queryFn: ({ signal }) =>
      openCloudSource(platform, session, signal).catch((error: unknown) => {
        if (hasErrorCode(error, 'invalidToken')) onInvalidToken(error);
        return recordCorruption(error);
      }),
  });

  if (query.isSuccess) return children(query.data);
  const isMissing = query.error instanceof NoCloudBackupError;
  return (
    <BackupLayout heading={heading} footer={query.isError && errorFooter}>
      {query.isError ? (
        <StateCard
          icon={isMissing ? 'cloud-outline' : 'alert-circle-outline'}
          tone={isMissing ? 'brand' : 'danger'}
          title={t(isMissing ? 'source.missing' : 'source.loadFailed')}
          message={formatBackupError(query.error)}
          action={{ label: t('common:retry'), onPress: () => void query.refetch() }}
        />
      ) : (
        <LoadingIndicator />
      )}
    </BackupLayout>
  );
}
