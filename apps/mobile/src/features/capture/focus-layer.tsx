import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Point } from '../../core/geometry/shapes';
import { usePlatform } from '../../state/platform-context';
import { createStylesHook } from '../../ui/create-styles-hook';
import { radii } from '../../ui/theme';

const RING_SIZE = 72;
const RING_DURATION_MS = 900;

/** Reports taps on the viewfinder, and marks the tapped point with a ring. */
export function FocusLayer({
  onFocus,
}: {
  readonly onFocus: (viewPoint: Point) => void;
}): ReactNode {
  const styles = useStyles();
  const { clock } = usePlatform();
  const [point, setPoint] = useState<Point | null>(null);
  const tapGesture = Gesture.Tap()
    .withTestId('focus')
    .runOnJS(true)
    .onStart(({ x, y }) => {
      setPoint({ x, y });
      onFocus({ x, y });
    });

  useEffect(() => {
    if (point === null) return undefined;
    return clock.startTimer(() => setPoint(null), RING_DURATION_MS);
  }, [clock, point]);

  return (
    <GestureDetector gesture={tapGesture}>
      <View style={StyleSheet.absoluteFill}>
        {point !== null && <View style={[styles.ring, { left: point.x, top: point.y }]} />}
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook((colors) => ({
  ring: {
    position: 'absolute',
    width: RING_SIZE,
    height: RING_SIZE,
    margin: -RING_SIZE / 2,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.warning,
  },
}));
