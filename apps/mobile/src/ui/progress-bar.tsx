import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from './create-styles-hook';
import { radii } from './theme';

interface ProgressBarProps {
  /** The accessibility label. */
  readonly label: string;
  /** From 0 to 1. */
  readonly fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    alignSelf: 'stretch',
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.fill,
    overflow: 'hidden',
  },
  bar: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.control },
}));
