import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AccountSession } from '../../core/backup/cloud/account-session';
import { deleteCloudAccount, endSession } from '../../core/backup/cloud/cloud-actions';
import type { CloudStatus } from '../../core/backup/cloud/cloud-status';
import { getServerName } from '../../core/backup/cloud/server-url';
import { formatBackupError } from '../../locales/format-backup-error';
import { formatByteCount } from '../../locales/format-byte-count';
import { joinLabels } from '../../locales/join-labels';
import { showSnackbar } from '../../state/snackbar-store';
import { useAsyncAction } from '../../state/use-async-action';
import { useSyncState } from '../../state/use-cloud-backup';
import { useVault } from '../../state/vault-context';
import { ListCard } from '../../ui/card';
import { ConfirmationSheet } from '../../ui/confirmation-sheet';
import { ListRow } from '../../ui/list-row';
import { LabeledGroup } from '../../ui/section';

interface AccountOptionsProps {
  readonly session: AccountSession;
  readonly status: CloudStatus;
}

export function AccountOptions({ session, status }: AccountOptionsProps): ReactNode {
  const { t } = useTranslation('backup', { keyPrefix: 'account' });
  const vault = useVault();
  const navigation = useNavigation();
  const { account } = useSyncState();
  const [openSheet, setOpenSheet] = useState<'logout' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const logoutAction = useAsyncAction(() => endSession(vault, session).finally(closeSheet));
  const deleteAction = useAsyncAction(
    async () => {
      await deleteCloudAccount(vault, session).finally(closeSheet);
      showSnackbar({ message: t('deleted') });
    },
    (error) => showSnackbar({ message: formatBackupError(error) }),
  );
  const usage =
    account &&
    t('usage', {
      used: formatByteCount(account.usedByteCount),
      quota: formatByteCount(account.quotaByteCount),
    });

  return (
    <LabeledGroup label={t('title')}>
      <ListCard>
        <ListRow
          title={session.email}
          subtitle={joinLabels([getServerName(session.serverUrl), usage])}
        />
        {status.passphraseSlot !== null && !status.hasConflict && (
          <ListRow
            title={t('changePassphrase')}
            hasChevron
            onPress={() => navigation.navigate('CloudPassphrase')}
          />
        )}
        <ListRow title={t('logout')} titleVariant="button" onPress={() => setOpenSheet('logout')} />
        <ListRow
          title={t('delete')}
          titleVariant="button"
          titleColor="danger"
          onPress={() => setOpenSheet('delete')}
        />
      </ListCard>
      <ConfirmationSheet
        isOpen={openSheet === 'logout'}
        title={t('logoutTitle')}
        message={t('logoutMessage')}
        confirmLabel={t('logout')}
        confirmVariant="filled"
        isBusy={logoutAction.isPending}
        onConfirm={logoutAction.run}
        onClose={closeSheet}
      />
      <ConfirmationSheet
        isOpen={openSheet === 'delete'}
        title={t('deleteTitle', { email: session.email })}
        message={t(status.hasConflict ? 'deleteConflictMessage' : 'deleteMessage')}
        confirmLabel={t('deleteConfirm')}
        isBusy={deleteAction.isPending}
        onConfirm={deleteAction.run}
        onClose={closeSheet}
      />
    </LabeledGroup>
  );
}
