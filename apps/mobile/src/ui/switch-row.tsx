import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStylesHook } from './create-styles-hook';
import { ListRow, type ListRowProps } from './list-row';
import { durationsMs, radii } from './theme';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<ListRowProps, 'leading' | 'subtitle'> {
  readonly title: string;
  readonly isOn: boolean;
  readonly onChange: (isOn: boolean) => void;
  readonly isDisabled?: boolean;
}

/** A row whose whole area toggles a switch. */
export function SwitchRow({ isOn, onChange, isDisabled, ...rowProps }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: durationsMs.stateChange }) },
    ],
  }));
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, isOn && styles.activeThumb, thumbPosition]} />
        </View>
      }
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    width: 52,
    height: 32,
    padding: 2,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.controlOutline,
    backgroundColor: colors.fill,
  },
  activeTrack: { borderColor: colors.control, backgroundColor: colors.control },
  thumb: {
    width: 20,
    height: 20,
    margin: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.controlOutline,
  },
  activeThumb: { width: 26, height: 26, margin: 0, backgroundColor: colors.onControl },
}));
