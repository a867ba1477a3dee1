import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import type { CropHandleId } from '../../core/geometry/crop';
import { fitRectangle } from '../../core/geometry/fit-rectangle';
import { formatOutlinePath } from '../../core/geometry/outline-path';
import { CORNER_INDICES } from '../../core/geometry/quadrilateral';
import { FULL_FRAME_CORNERS, type Quadrilateral, type Size } from '../../core/geometry/shapes';
import { AnimatedPath } from '../../ui/animated-path';
import { radii, spacing, useColors } from '../../ui/theme';
import { CropHandle } from './crop-handle';
import { Magnifier } from './magnifier';
import { RotatedPhoto, type Photo } from './rotated-photo';

/** Corners come last, so that they take the touch where handles overlap. */
const HANDLES: readonly CropHandleId[] = (['side', 'corner'] as const).flatMap((kind) =>
  CORNER_INDICES.map((index) => ({ kind, index })),
);

interface CropCanvasProps {
  readonly canvasSize: Size;
  readonly photo: Photo;
  /** The pixel size of the photo after its rotation. */
  readonly imageSize: Size;
  /** In fractions of `imageSize`. A new array replaces the crop on screen. */
  readonly corners: Quadrilateral;
  readonly onChange: (corners: Quadrilateral) => void;
}

export function CropCanvas({
  canvasSize,
  photo,
  imageSize,
  corners,
  onChange,
}: CropCanvasProps): ReactNode {
  const { t } = useTranslation('capture');
  const colors = useColors();
  const photoRectangle = fitRectangle(imageSize, canvasSize, spacing.lg);
  const liveCorners = useSharedValue(corners);
  const activeHandle = useSharedValue<CropHandleId | null>(null);
  const dragProps = { photoRectangle, liveCorners, activeHandle };

  useEffect(() => liveCorners.set(corners), [liveCorners, corners]);

  const outlineProps = useAnimatedProps(() => ({
    d: formatOutlinePath(liveCorners.get(), photoRectangle),
  }));
  const maskProps = useAnimatedProps(() => ({
    d:
      formatOutlinePath(FULL_FRAME_CORNERS, photoRectangle) +
      formatOutlinePath(liveCorners.get(), photoRectangle),
  }));

  return (
    <View style={StyleSheet.absoluteFill}>
      <View style={[styles.backdrop, { backgroundColor: colors.backdrop }]} />
      <View style={{ left: photoRectangle.x, top: photoRectangle.y, width: photoRectangle.width }}>
        <RotatedPhoto
          photo={photo}
          label={t('crop.photo')}
          width={photoRectangle.width}
          height={photoRectangle.height}
        />
      </View>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={canvasSize.width} height={canvasSize.height}>
          <AnimatedPath
            animatedProps={maskProps}
            fill={colors.backdrop}
            fillOpacity={0.5}
            fillRule="evenodd"
          />
          <AnimatedPath
            animatedProps={outlineProps}
            fill="none"
            stroke={colors.pageOutline}
            strokeWidth={2}
          />
        </Svg>
      </View>
      {HANDLES.map((handle) => (
        <CropHandle
          key={`${handle.kind}-${handle.index}`}
          {...dragProps}
          handle={handle}
          imageSize={imageSize}
          onChange={onChange}
        />
      ))}
      <Magnifier {...dragProps} photo={photo} />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: spacing.lg,
    right: spacing.lg,
    borderRadius: radii.card,
  },
});
