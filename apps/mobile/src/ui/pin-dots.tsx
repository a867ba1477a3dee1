import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { createStylesHook } from './create-styles-hook';
import { radii, spacing } from './theme';

const SHAKE_OFFSETS = [-10, 10, -5, 0];
const SHAKE_STEP_MS = 60;

interface PinDotsProps {
  readonly dotCount: number;
  readonly filledCount: number;
  /** The dots shake when this becomes `true`, unless the device has reduced motion on. */
  readonly isRejected?: boolean;
}

export function PinDots({ dotCount, filledCount, isRejected = false }: PinDotsProps): ReactNode {
  const { t } = useTranslation('lock');
  const styles = useStyles();
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    if (!isRejected) return;
    const steps = SHAKE_OFFSETS.map((value) => withTiming(value, { duration: SHAKE_STEP_MS }));
    offset.set(withSequence(...steps));
  }, [isRejected, offset]);

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={t('pad.digitCount', { count: filledCount })}
      style={[styles.row, offsetStyle]}
    >
      {Array.from({ length: dotCount }, (_, index) => (
        <View
          key={index}
          testID="pin-dot"
          style={[styles.dot, index < filledCount && styles.filled]}
        />
      ))}
    </Animated.View>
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
