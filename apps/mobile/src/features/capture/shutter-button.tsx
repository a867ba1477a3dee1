import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const SHUTTER_SIZE = 78;
const RING_WIDTH = 4;
const CENTER = { cx: SHUTTER_SIZE / 2, cy: SHUTTER_SIZE / 2 };
const RING = {
  ...CENTER,
  r: (SHUTTER_SIZE - RING_WIDTH) / 2,
  strokeWidth: RING_WIDTH,
  fill: 'none',
};
const RING_LENGTH = 2 * Math.PI * RING.r;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ShutterButtonProps {
  /** The fraction of the ring to fill. */
  readonly progress: SharedValue<number>;
  readonly isDisabled: boolean;
  readonly onPress: () => void;
}

export function ShutterButton({ progress, isDisabled, onPress }: ShutterButtonProps): ReactNode {
  const { t } = useTranslation('capture');
  const colors = useColors();
  const ringProps = useAnimatedProps(() => ({
    strokeDashoffset: RING_LENGTH * (1 - progress.get()),
  }));
  return (
    <Touchable
      aria-label={t('shutter')}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Svg width={SHUTTER_SIZE} height={SHUTTER_SIZE}>
        <Circle {...RING} stroke={colors.selectedSegment} />
        <AnimatedCircle
          {...RING}
          animatedProps={ringProps}
          stroke={colors.pageOutline}
          strokeDasharray={[RING_LENGTH, RING_LENGTH]}
        />
        <Circle {...CENTER} r={RING.r - 6} fill={colors.paper} />
      </Svg>
    </Touchable>
  );
}

// An SVG circle starts at 3 o'clock, and the ring fills from 12.
const styles = StyleSheet.create({ button: { transform: [{ rotate: '-90deg' }] } });
