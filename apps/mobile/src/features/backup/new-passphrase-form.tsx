import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { BackupLayout, type BackupHeading } from '../../components/backup/backup-layout';
import { SecretField } from '../../components/backup/secret-field';
import {
  getSecretLength,
  MIN_PASSPHRASE_LENGTH,
  normalizeSecret,
} from '../../core/backup/passphrase';
import { useAsyncAction } from '../../state/use-async-action';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { LabeledGroup } from '../../ui/section';

interface NewPassphraseFormProps {
  readonly heading: BackupHeading;
  /** Says that the passphrase cannot be recovered. */
  readonly warning: string;
  readonly submitLabel: string;
  readonly onSubmit: (passphrase: string) => Promise<void>;
}

/** A screen that asks for a new passphrase twice. */
export function NewPassphraseForm({
  heading,
  warning,
  submitLabel,
  onSubmit,
}: NewPassphraseFormProps): ReactNode {
  const { t } = useTranslation('backup', { keyPrefix: 'passphrase' });
  const repeatedPassphraseRef = useRef<TextInput>(null);
  const [passphrase, setPassphrase] = useState('');
  const [repeatedPassphrase, setRepeatedPassphrase] = useState('');
  const [isValidated, setIsValidated] = useState(false);
  const submitAction = useAsyncAction(onSubmit);
  const isTooShort = getSecretLength(passphrase) < MIN_PASSPHRASE_LENGTH;
  const hasMismatch = normalizeSecret(passphrase) !== normalizeSecret(repeatedPassphrase);

  function submitForm(): void {
    setIsValidated(true);
    if (!isTooShort && !hasMismatch) submitAction.run(passphrase);
  }

  return (
    <BackupLayout
      heading={heading}
      footer={<Button label={submitLabel} isBusy={submitAction.isPending} onPress={submitForm} />}
    >
      <LabeledGroup footnote={t('hint', { count: MIN_PASSPHRASE_LENGTH })}>
        <ListCard>
          <SecretField
            label={t('label')}
            value={passphrase}
            error={
              isValidated && isTooShort ? t('tooShort', { count: MIN_PASSPHRASE_LENGTH }) : null
            }
            enterKeyHint="next"
            onChangeText={setPassphrase}
            onSubmitEditing={() => repeatedPassphraseRef.current?.focus()}
          />
          <SecretField
            ref={repeatedPassphraseRef}
            label={t('repeat')}
            value={repeatedPassphrase}
            error={isValidated && hasMismatch ? t('mismatch') : null}
            enterKeyHint="done"
            onChangeText={setRepeatedPassphrase}
            onSubmitEditing={submitForm}
          />
        </ListCard>
      </LabeledGroup>
      <Banner icon="key-outline" message={warning} />
    </BackupLayout>
  );
}
