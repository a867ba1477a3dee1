import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';
import { spacing } from './theme';

interface ConfirmationSheetProps {
  readonly isOpen: boolean;
  readonly title: string;
  readonly message: string;
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  readonly confirmVariant?: 'destructive' | 'filled';
  readonly isConfirmDisabled?: boolean;
  readonly isBusy?: boolean;
  readonly onConfirm: () => void;
  readonly onClose: () => void;
  /** Content between the message and the buttons. */
  readonly children?: ReactNode;
}

export function ConfirmationSheet({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel,
  confirmVariant = 'destructive',
  isConfirmDisabled,
  isBusy,
  onConfirm,
  onClose,
  children,
}: ConfirmationSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet variant="prompt" isOpen={isOpen} title={title} onClose={onClose}>
      <Text color="body" style={styles.message}>
        {message}
      </Text>
      {children}
      <View style={styles.buttons}>
        <Button
          variant={confirmVariant}
          label={confirmLabel}
          isDisabled={isConfirmDisabled}
          isBusy={isBusy}
          onPress={onConfirm}
        />
        <Button variant="plain" label={cancelLabel ?? t('cancel')} onPress={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { marginTop: -spacing.xs, paddingHorizontal: spacing.xs },
  buttons: { gap: spacing.xs, paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
});
