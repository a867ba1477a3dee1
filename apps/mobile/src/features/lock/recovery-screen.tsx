import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecoveryReason } from '../../core/access/lock-state';
import { launchApp, useLockStore } from '../../state/lock-store';
import { usePlatform } from '../../state/platform-context';
import { useAsyncAction } from '../../state/use-async-action';
import type { IconName } from '../../ui/icon';
import { StateCard } from '../../ui/state-card';
import { ReplaceVaultOptions } from './replace-vault-options';
import { StatusLayout } from './status-layout';

const ICONS: Record<RecoveryReason, IconName> = {
  missingKey: 'key-outline',
  corruptDatabase: 'alert-circle-outline',
  newerVersion: 'arrow-up-circle-outline',
  storageError: 'alert-circle-outline',
};

export function RecoveryScreen(): ReactNode {
  const { t } = useTranslation(['lock', 'common']);
  const platform = usePlatform();
  const reason = useLockStore((state) => (state.status === 'recovery' ? state.reason : null));
  const retryAction = useAsyncAction(() => launchApp(platform));

  // iOS can launch the app while the device is locked and its Keychain is unreadable.
  useEffect(() => {
    if (reason !== 'storageError') return undefined;
    return platform.appLifecycle.subscribeToState((state) => {
      if (state === 'active') void launchApp(platform);
    });
  }, [platform, reason]);

  if (reason === null) return null;

  // In the other cases the vault is intact, so nothing offers to replace it.
  const isReplaceable = reason === 'missingKey' || reason === 'corruptDatabase';
  return (
    <StatusLayout>
      <StateCard
        icon={ICONS[reason]}
        tone={isReplaceable ? 'danger' : 'warning'}
        title={t(`recovery.${reason}.title`)}
        message={t(`recovery.${reason}.message`)}
        action={{ label: t('common:retry'), onPress: retryAction.run }}
      />
      {isReplaceable && <ReplaceVaultOptions />}
    </StatusLayout>
  );
}
