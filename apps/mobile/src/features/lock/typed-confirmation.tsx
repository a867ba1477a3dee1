import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { spacing } from '../../ui/theme';

interface TypedConfirmationProps {
  readonly message: string;
  /** In lowercase. The input's case and surrounding spaces are ignored. */
  readonly expectedWord: string;
  readonly confirmLabel: string;
  readonly onConfirm: () => void;
  readonly onCancel: () => void;
}

/** A sheet's content whose destructive button is enabled by typing `expectedWord`. */
export function TypedConfirmation({
  message,
  expectedWord,
  confirmLabel,
  onConfirm,
  onCancel,
}: TypedConfirmationProps): ReactNode {
  const { t } = useTranslation(['lock', 'common']);
  const [typedWord, setTypedWord] = useState('');
  return (
    <>
      <Text color="body" style={styles.message}>
        {message}
      </Text>
      <ListCard>
        <TextField
          label={t('replace.typeWord', { word: expectedWord })}
          value={typedWord}
          onChangeText={setTypedWord}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
        />
      </ListCard>
      <View style={styles.buttons}>
        <Button
          variant="destructive"
          label={confirmLabel}
          isDisabled={typedWord.trim().toLowerCase() !== expectedWord}
          onPress={onConfirm}
        />
        <Button variant="plain" label={t('common:cancel')} onPress={onCancel} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: spacing.xs },
  buttons: { gap: spacing.xs, paddingTop: spacing.xs },
});
