import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PinConfirmation } from '../../components/pin-confirmation';
import { readDocumentCounts } from '../../core/library/document-counts';
import { eraseVault } from '../../state/lock-store';
import { usePlatform } from '../../state/platform-context';
import type { ScreenProps } from '../../state/routes/routes';
import { showSnackbar } from '../../state/snackbar-store';
import { useAsyncAction } from '../../state/use-async-action';
import { useVaultQuery } from '../../state/use-vault-query';
import { ConfirmationSheet } from '../../ui/confirmation-sheet';

/** The confirmation follows the PIN, so that entering a PIN never erases anything by itself. */
export function EraseVaultScreen({ navigation }: ScreenProps<'EraseVault'>): ReactNode {
  const { t } = useTranslation(['settings', 'lock']);
  const platform = usePlatform();
  const [isPinConfirmed, setIsPinConfirmed] = useState(false);
  const { data: counts } = useVaultQuery(['documentCounts'], ({ database }) =>
    readDocumentCounts(database),
  );
  const count = counts === undefined ? 0 : counts.documentCount + counts.trashCount;

  function leaveScreen(): void {
    setIsPinConfirmed(false);
    navigation.goBack();
  }

  const eraseAction = useAsyncAction(
    () => eraseVault(platform),
    () => {
      leaveScreen();
      showSnackbar({ message: t('lock:erase.failed') });
    },
  );

  return (
    <>
      <PinConfirmation
        title={t('erase.title')}
        message={t('erase.confirmMessage')}
        onConfirmed={() => setIsPinConfirmed(true)}
        onCancel={leaveScreen}
      />
      <ConfirmationSheet
        isOpen={isPinConfirmed}
        title={count === 0 ? t('lock:erase.confirmTitle') : t('erase.confirmTitle', { count })}
        message={t('lock:erase.confirmMessage')}
        confirmLabel={t('lock:erase.confirm')}
        isBusy={eraseAction.isPending}
        onConfirm={eraseAction.run}
        onClose={leaveScreen}
      />
    </>
  );
}
