import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupLayout } from '../../components/backup/backup-layout';
import { DamageBanner } from '../../components/backup/damage-banner';
import { PinGuard } from '../../components/backup/pin-guard';
import { TransferStep } from '../../components/backup/transfer-step';
import { saveBackupFile, type SavedBackupFile } from '../../core/backup/file/save-backup-file';
import type { PickedDirectory } from '../../core/ports/file-picker';
import { formatByteCount } from '../../locales/format-byte-count';
import { joinLabels } from '../../locales/join-labels';
import type { ScreenProps } from '../../state/routes/routes';
import { useVault } from '../../state/vault-context';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/list-row';
import { StateCard } from '../../ui/state-card';
import { NewPassphraseForm } from './new-passphrase-form';

interface SaveRequest {
  readonly directory: PickedDirectory;
  readonly passphrase: string;
}

export function SaveBackupFileScreen({ navigation }: ScreenProps<'SaveBackupFile'>): ReactNode {
  const { t } = useTranslation(['backup', 'common']);
  const vault = useVault();
  const [request, setRequest] = useState<SaveRequest | null>(null);
  const heading = { title: t('file.title'), subtitle: t('file.subtitle') };
  const closeScreen = (): void => navigation.goBack();

  async function pickDirectory(passphrase: string): Promise<void> {
    const directory = await vault.ports.filePicker.pickDirectory();
    if (directory !== null) setRequest({ directory, passphrase });
  }

  function renderSavedFile(file: SavedBackupFile): ReactNode {
    return (
      <BackupLayout
        heading={heading}
        footer={<Button label={t('common:done')} onPress={closeScreen} />}
      >
        <StateCard
          icon="checkmark"
          tone="success"
          title={t('file.saved')}
          message={t('file.advice')}
        />
        <ListCard>
          <ListRow
            leading={<IconTile icon="document-lock-outline" />}
            title={file.fileName}
            subtitle={joinLabels([
              t('common:documentCount', { count: file.documentCount }),
              formatByteCount(file.byteCount),
            ])}
          />
        </ListCard>
        <DamageBanner documentCount={file.damagedDocumentCount} />
      </BackupLayout>
    );
  }

  return (
    <PinGuard message={t('file.pinMessage')}>
      {request === null ? (
        <NewPassphraseForm
          heading={heading}
          warning={t('file.warning')}
          submitLabel={t('file.save')}
          onSubmit={pickDirectory}
        />
      ) : (
        <TransferStep
          heading={heading}
          initialPhase="writing"
          failureTitle={t('file.failed')}
          runTransfer={(options) =>
            saveBackupFile(vault, request.directory, request.passphrase, options)
          }
          onCancel={() => setRequest(null)}
        >
          {renderSavedFile}
        </TransferStep>
      )}
    </PinGuard>
  );
}
