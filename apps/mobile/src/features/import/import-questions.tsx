import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SecretField } from '../../components/backup/secret-field';
import { MAX_PAGE_COUNT } from '../../core/documents/page';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/list-row';
import { StateCard } from '../../ui/state-card';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { ImportLayout, type ImportStepProps } from './import-layout';
import type { CombineQuestion, PasswordQuestion, SplitQuestion } from './import-step';

export function CombinePrompt({
  photoCount,
  onAnswer,
  onClose,
}: CombineQuestion & ImportStepProps): ReactNode {
  const { t } = useTranslation('scan', { keyPrefix: 'import.combine' });
  const isOverLimit = photoCount > MAX_PAGE_COUNT;
  return (
    <ImportLayout onClose={onClose}>
      <Text role="heading" variant="section" style={styles.heading}>
        {t('title', { count: photoCount })}
      </Text>
      <ListCard dividerInset="icon">
        <ListRow
          hasChevron
          title={t('one')}
          subtitle={isOverLimit ? t('overLimit', { maxPageCount: MAX_PAGE_COUNT }) : t('oneHint')}
          leading={<IconTile icon="document-text-outline" />}
          disabled={isOverLimit}
          onPress={() => onAnswer(true)}
          style={styles.option}
        />
        <ListRow
          hasChevron
          title={t('separate')}
          subtitle={t('separateHint')}
          leading={<IconTile icon="documents-outline" fill="slateFill" />}
          onPress={() => onAnswer(false)}
          style={styles.option}
        />
      </ListCard>
    </ImportLayout>
  );
}

export function SplitPrompt({
  fileName,
  pageCount,
  onAnswer,
  onClose,
}: SplitQuestion & ImportStepProps): ReactNode {
  const { t } = useTranslation('scan', { keyPrefix: 'import' });
  return (
    <ImportLayout
      onClose={onClose}
      footer={
        <>
          <Button label={t('split.confirm')} onPress={() => onAnswer(true)} />
          <Button variant="plain" label={t('skipFile')} onPress={() => onAnswer(false)} />
        </>
      }
    >
      <StateCard
        icon="documents-outline"
        title={t('split.title', { count: Math.ceil(pageCount / MAX_PAGE_COUNT) })}
        message={t('split.message', { fileName, pageCount, maxPageCount: MAX_PAGE_COUNT })}
      />
    </ImportLayout>
  );
}

export function PasswordPrompt({
  fileName,
  isRetry,
  onAnswer,
  onClose,
}: PasswordQuestion & ImportStepProps): ReactNode {
  const { t } = useTranslation('scan', { keyPrefix: 'import' });
  const [password, setPassword] = useState('');

  function submitPassword(): void {
    if (password !== '') onAnswer(password);
  }

  return (
    <ImportLayout
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('password.confirm')}
            isDisabled={password === ''}
            onPress={submitPassword}
          />
          <Button variant="plain" label={t('skipFile')} onPress={() => onAnswer(null)} />
        </>
      }
    >
      <StateCard
        icon="key-outline"
        title={t('password.title')}
        message={t('password.message', { fileName })}
      />
      <ListCard>
        <SecretField
          autoFocus
          label={t('password.label')}
          error={isRetry && password === '' ? t('password.incorrect') : null}
          value={password}
          returnKeyType="go"
          onChangeText={setPassword}
          onSubmitEditing={submitPassword}
        />
      </ListCard>
    </ImportLayout>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.xs },
  option: { paddingVertical: spacing.md },
});
