import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStylesHook } from './create-styles-hook';
import { radii, spacing } from './theme';

interface PinDotsProps {
  readonly dotCount: number;
  readonly filledCount: number;
}

export function PinDots({ dotCount, filledCount }: PinDotsProps): ReactNode {
  const { t } = useTranslation('lock');
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t('pad.digitCount', { count: filledCount })}
      style={styles.row}
    >
      {Array.from({ length: dotCount }, (_, index) => (
        <View
          key={index}
          testID="pin-dot"
          style={[styles.dot, index < filledCount && styles.filled]}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.lg },
  dot: {
    width: 14,
    height: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.controlOutline,
  },
  filled: { borderColor: colors.control, backgroundColor: colors.control },
}));
