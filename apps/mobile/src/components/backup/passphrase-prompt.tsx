import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IncorrectPassphraseError } from '../../core/backup/backup-errors';
import { openBackup, type BackupSource, type OpenedBackup } from '../../core/backup/backup-reader';
import type { AccountSession } from '../../core/backup/cloud/account-session';
import { formatPastInstant } from '../../locales/format-date';
import { joinLabels } from '../../locales/join-labels';
import { usePlatform } from '../../state/platform-context';
import { useAsyncAction } from '../../state/use-async-action';
import { useCorruptionRecorder } from '../../state/use-cloud-backup';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { LabeledGroup } from '../../ui/section';
import { BackupLayout, type BackupHeading } from './backup-layout';
import { ErrorBanner } from './error-banner';
import { SecretField } from './secret-field';
import { StatusCard } from './status-card';

interface PassphrasePromptProps {
  readonly heading: BackupHeading;
  readonly source: BackupSource;
  /** `null` for a backup file. */
  readonly session: AccountSession | null;
  readonly submitLabel: string;
  readonly onOpened: (backup: OpenedBackup) => Promise<void> | void;
  readonly children?: ReactNode;
}

/** A screen that shows a backup's date and document count, and opens it with its passphrase. */
export function PassphrasePrompt({
  heading,
  source,
  session,
  submitLabel,
  onOpened,
  children,
}: PassphrasePromptProps): ReactNode {
  const { t } = useTranslation(['backup', 'common']);
  const { clock, crypto } = usePlatform();
  const recordCorruption = useCorruptionRecorder(session);
  const [passphrase, setPassphrase] = useState('');
  const [error, setError] = useState<unknown>(null);
  const openAction = useAsyncAction(async () => {
    setError(null);
    await onOpened(await openBackup(crypto, source, passphrase).catch(recordCorruption));
  }, setError);
  const { createdAt, documentCount } = source.envelope.header;
  const isIncorrect = error instanceof IncorrectPassphraseError;

  return (
    <BackupLayout
      heading={heading}
      footer={
        <Button
          label={submitLabel}
          isDisabled={passphrase === ''}
          isBusy={openAction.isPending}
          onPress={openAction.run}
        />
      }
    >
      <StatusCard
        icon={source.kind === 'cloud' ? 'cloud-outline' : 'document-lock-outline'}
        title={t(`source.${source.kind}`)}
        message={joinLabels([
          t('source.createdAt', { time: formatPastInstant(createdAt, clock) }),
          t('common:documentCount', { count: documentCount }),
        ])}
      />
      {!isIncorrect && <ErrorBanner error={error} />}
      <LabeledGroup footnote={t('passphrase.promptFootnote')}>
        <ListCard>
          <SecretField
            label={t('passphrase.label')}
            value={passphrase}
            error={isIncorrect ? t('passphrase.incorrect') : null}
            enterKeyHint="done"
            onChangeText={(text) => {
              setPassphrase(text);
              setError(null);
            }}
            onSubmitEditing={() => openAction.run()}
          />
        </ListCard>
      </LabeledGroup>
      {children}
    </BackupLayout>
  );
}
