import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { INITIAL_OUTLINE_STATE, smoothOutline } from '../../core/capture/outline-smoothing';
import type { FrameAnalysis } from '../../core/edges/analyze-frame';
import { fitRectangle } from '../../core/geometry/fit-rectangle';
import { formatOutlinePath } from '../../core/geometry/outline-path';
import { mapCorners } from '../../core/geometry/quadrilateral';
import { FULL_FRAME_CORNERS, type Quadrilateral } from '../../core/geometry/shapes';
import { usePlatform } from '../../state/platform-context';
import { AnimatedPath } from '../../ui/animated-path';
import { durationsMs, useColors } from '../../ui/theme';
import { FRAME_ANIMATION } from './frame-animation';

export interface LiveOutlineHandle {
  showFrame(analysis: FrameAnalysis): void;
}

/** Reanimated animates flat arrays of numbers. */
function flattenCorners(corners: Quadrilateral): number[] {
  return corners.flatMap(({ x, y }) => [x, y]);
}

function unflattenCorners(values: readonly number[]): Quadrilateral {
  'worklet';
  return mapCorners(FULL_FRAME_CORNERS, (_corner, index) => ({
    x: values[2 * index]!,
    y: values[2 * index + 1]!,
  }));
}

/** The page's outline above the camera view. Frames arrive through `ref`, so they cause no render. */
export function LiveOutline({ ref }: { readonly ref: Ref<LiveOutlineHandle> }): ReactNode {
  const { clock } = usePlatform();
  const { pageOutline } = useColors();
  const outlineRef = useRef(INITIAL_OUTLINE_STATE);
  const viewSizeRef = useRef({ width: 0, height: 0 });
  const frameRectangle = useSharedValue({ x: 0, y: 0, width: 0, height: 0 });
  const coordinates = useSharedValue(flattenCorners(FULL_FRAME_CORNERS));
  const opacity = useSharedValue(0);
  const pathProps = useAnimatedProps(() => ({
    d: formatOutlinePath(unflattenCorners(coordinates.get()), frameRectangle.get()),
  }));

  useImperativeHandle(ref, () => ({
    showFrame({ frameSize, page }) {
      const wasVisible = outlineRef.current.corners !== null;
      outlineRef.current = smoothOutline(
        outlineRef.current,
        page?.corners ?? null,
        clock.getElapsedMs(),
      );
      const { corners } = outlineRef.current;
      opacity.set(withTiming(corners === null ? 0 : 1, { duration: durationsMs.stateChange }));
      if (corners === null) return;
      const values = flattenCorners(corners);
      frameRectangle.set(fitRectangle(frameSize, viewSizeRef.current));
      coordinates.set(wasVisible ? withTiming(values, FRAME_ANIMATION) : values);
    },
  }));

  return (
    <Animated.View
      aria-hidden
      testID="live-outline"
      onLayout={({ nativeEvent }) => {
        viewSizeRef.current = nativeEvent.layout;
      }}
      style={[StyleSheet.absoluteFill, { opacity }]}
    >
      <Svg width="100%" height="100%">
        <AnimatedPath
          animatedProps={pathProps}
          fill={pageOutline}
          fillOpacity={0.18}
          stroke={pageOutline}
          strokeWidth={3}
          strokeLinejoin="round"
        />
      </Svg>
    </Animated.View>
  );
}
