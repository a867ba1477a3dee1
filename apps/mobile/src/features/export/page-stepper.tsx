import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';

interface PageStepperProps {
  readonly pageIndex: number;
  readonly pageCount: number;
  readonly onChange: (pageIndex: number) => void;
}

export function PageStepper({ pageIndex, pageCount, onChange }: PageStepperProps): ReactNode {
  const { t } = useTranslation('export');
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-back"
        variant="plain"
        label={t('redaction.previousPage')}
        isDisabled={pageIndex === 0}
        onPress={() => onChange(pageIndex - 1)}
      />
      <Text variant="action">
        {t('redaction.position', { number: pageIndex + 1, total: pageCount })}
      </Text>
      <IconButton
        icon="chevron-forward"
        variant="plain"
        label={t('redaction.nextPage')}
        isDisabled={pageIndex === pageCount - 1}
        onPress={() => onChange(pageIndex + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginVertical: -spacing.sm,
  },
});
