import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NewPinEntry } from '../../components/new-pin-entry';
import type { AccountSession } from '../../core/backup/cloud/account-session';
import { runWithRestoredSession } from '../../core/backup/restored-session';
import type { VaultCredentials } from '../../core/vault/vault';
import { switchToRestoredVault } from '../../state/lock-store';
import { usePlatform } from '../../state/platform-context';
import { showSnackbar } from '../../state/snackbar-store';
import { useAsyncAction } from '../../state/use-async-action';
import { ConfirmationSheet } from '../../ui/confirmation-sheet';

interface ActivationStepProps {
  readonly credentials: VaultCredentials;
  readonly documentCount: number;
  /** The account to stay signed in to, or `null` after restoring a file. */
  readonly session: AccountSession | null;
  readonly onCancel: () => void;
}

/** Asks for a PIN, and then switches to the staged vault. */
export function ActivationStep({
  credentials,
  documentCount,
  session,
  onCancel,
}: ActivationStepProps): ReactNode {
  const { t } = useTranslation('backup', { keyPrefix: 'restore' });
  const platform = usePlatform();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const activateAction = useAsyncAction(
    async (pin: string) => {
      await runWithRestoredSession(
        platform.secureStore,
        { vaultId: credentials.vaultId, session },
        () => switchToRestoredVault(platform, credentials, pin),
      );
      credentials.vaultKey.fill(0);
      showSnackbar({ message: t('restored', { count: documentCount }) });
    },
    () => showSnackbar({ message: t('activationFailed') }),
  );
  return (
    <>
      <NewPinEntry
        title={t('newPinTitle')}
        isBusy={activateAction.isPending}
        onSubmit={activateAction.run}
        onCancel={() => setIsSheetOpen(true)}
      />
      <ConfirmationSheet
        isOpen={isSheetOpen}
        title={t('cancelTitle')}
        message={t('cancelMessage')}
        confirmLabel={t('cancelConfirm')}
        cancelLabel={t('cancelDismiss')}
        onConfirm={onCancel}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
