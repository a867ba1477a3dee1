import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { getHandlePoint, type CropHandleId } from '../../core/geometry/crop';
import { formatOutlinePath } from '../../core/geometry/outline-path';
import type { Quadrilateral, Rectangle } from '../../core/geometry/shapes';
import { AnimatedPath } from '../../ui/animated-path';
import { createStylesHook } from '../../ui/create-styles-hook';
import { FLOATING_SHADOW, radii, spacing, useColors } from '../../ui/theme';
import { RotatedPhoto, type Photo } from './rotated-photo';

const LENS_SIZE = 104;
const LENS_MARGIN = spacing.xxl;
const ZOOM_FACTOR = 2.5;

interface MagnifierProps {
  readonly photo: Photo;
  readonly photoRectangle: Rectangle;
  readonly liveCorners: SharedValue<Quadrilateral>;
  readonly activeHandle: SharedValue<CropHandleId | null>;
}

/** Enlarges what the finger covers during a drag, in the top corner on the other side. */
export function Magnifier({
  photo,
  photoRectangle,
  liveCorners,
  activeHandle,
}: MagnifierProps): ReactNode {
  const styles = useStyles();
  const width = photoRectangle.width * ZOOM_FACTOR;
  const height = photoRectangle.height * ZOOM_FACTOR;
  const rightOffset = 2 * photoRectangle.x + photoRectangle.width - LENS_SIZE - 2 * LENS_MARGIN;

  const center = useDerivedValue(() =>
    getHandlePoint(liveCorners.get(), activeHandle.get() ?? { kind: 'corner', index: 0 }),
  );
  const zoomedRectangle = useDerivedValue(() => ({
    x: LENS_SIZE / 2 - center.get().x * width,
    y: LENS_SIZE / 2 - center.get().y * height,
    width,
    height,
  }));
  const lensStyle = useAnimatedStyle(() => ({
    opacity: activeHandle.get() === null ? 0 : 1,
    transform: [{ translateX: center.get().x < 0.45 ? rightOffset : 0 }],
  }));
  const photoStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: zoomedRectangle.get().x }, { translateY: zoomedRectangle.get().y }],
  }));
  const outlineProps = useAnimatedProps(() => ({
    d: formatOutlinePath(liveCorners.get(), zoomedRectangle.get()),
  }));

  return (
    <Animated.View aria-hidden testID="magnifier" style={[styles.lens, lensStyle]}>
      <Animated.View style={[styles.photo, photoStyle]}>
        <RotatedPhoto photo={photo} width={width} height={height} />
      </Animated.View>
      <View style={StyleSheet.absoluteFill}>
        <Svg width={LENS_SIZE} height={LENS_SIZE}>
          <AnimatedPath
            animatedProps={outlineProps}
            fill="none"
            stroke={useColors().pageOutline}
            strokeWidth={1.5}
          />
        </Svg>
      </View>
      <View style={[StyleSheet.absoluteFill, styles.rim]} />
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  lens: {
    position: 'absolute',
    left: LENS_MARGIN,
    top: spacing.lg,
    width: LENS_SIZE,
    height: LENS_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.backdrop,
    boxShadow: FLOATING_SHADOW,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  photo: { position: 'absolute', left: 0, top: 0 },
  rim: { borderRadius: radii.pill, borderWidth: 3, borderColor: colors.paper },
}));
