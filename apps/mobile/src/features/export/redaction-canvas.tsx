import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';
import { fitContainer, ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';

import { BlobImage } from '../../components/blob-image';
import type { ExportPage } from '../../core/export/export-documents';
import { applyTap, createRegion } from '../../core/export/redaction';
import type { Point, Rectangle, Size } from '../../core/geometry/shapes';
import type { OcrWord } from '../../core/ocr/ocr-blob';
import { createStylesHook } from '../../ui/create-styles-hook';
import { radii, spacing } from '../../ui/theme';
import { DragOrTapDetector } from './drag-or-tap-detector';
import { RedactionBoxes } from './redaction-boxes';

// Lengths are in points on screen.
const TAP_RADIUS = 12;
const MIN_BOX_SIDE = 2;
const PAGE_MARGIN = spacing.md;
/** ResumableZoom's long press cannot be disabled, and would cancel a drag that starts after a pause. */
const UNREACHABLE_LONG_PRESS_MS = 3_600_000;
const NO_ZOOM = { scale: 1, translateX: 0, translateY: 0 };
/** The accessibility actions that replace dragging, from the top of the page. */
const BAND_NAMES = ['top', 'middle', 'bottom'] as const;

interface RedactionCanvasProps {
  readonly page: ExportPage;
  readonly words: readonly OcrWord[];
  readonly regions: readonly Rectangle[];
  readonly onChange: (regions: readonly Rectangle[]) => void;
}

/** One finger drags a box or taps a word. Two fingers zoom and move the page. */
export function RedactionCanvas({
  page,
  words,
  regions,
  onChange,
}: RedactionCanvasProps): ReactNode {
  const { t } = useTranslation('export');
  const styles = useStyles();
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const dragStartRef = useRef<Point>({ x: 0, y: 0 });
  const [draggedRegion, setDraggedRegion] = useState<Rectangle | null>(null);
  const [canvasSize, setCanvasSize] = useState<Size>({ width: 0, height: 0 });
  const pageSize = fitContainer(page.width / page.height, {
    width: Math.max(1, canvasSize.width - 2 * PAGE_MARGIN),
    height: Math.max(1, canvasSize.height - 2 * PAGE_MARGIN),
  });

  function getDisplaySize(): Size {
    const { scale } = zoomRef.current?.getState() ?? NO_ZOOM;
    return { width: pageSize.width * scale, height: pageSize.height * scale };
  }

  /** Converts a point on the canvas to fractions of the page. */
  function getPagePoint({ x, y }: Point): Point {
    const { translateX, translateY } = zoomRef.current?.getState() ?? NO_ZOOM;
    const { width, height } = getDisplaySize();
    return {
      x: (x - canvasSize.width / 2 - translateX) / width + 0.5,
      y: (y - canvasSize.height / 2 - translateY) / height + 0.5,
    };
  }

  function getRegionUpTo(end: Point): Rectangle {
    return createRegion(getPagePoint(dragStartRef.current), getPagePoint(end));
  }

  function handleDragEnd(end: Point, isCompleted: boolean): void {
    const region = getRegionUpTo(end);
    const { width, height } = getDisplaySize();
    const isVisible = Math.min(region.width * width, region.height * height) >= MIN_BOX_SIDE;
    setDraggedRegion(null);
    if (isCompleted && isVisible) onChange([...regions, region]);
  }

  function handleTap(point: Point): void {
    const tap = { point: getPagePoint(point), displaySize: getDisplaySize(), radius: TAP_RADIUS };
    const nextRegions = applyTap(regions, words, tap);
    if (nextRegions !== regions) onChange(nextRegions);
  }

  function redactBand({ nativeEvent }: AccessibilityActionEvent): void {
    const bandIndex = BAND_NAMES.findIndex((name) => name === nativeEvent.actionName);
    const height = 1 / BAND_NAMES.length;
    if (bandIndex >= 0) onChange([...regions, { x: 0, y: bandIndex * height, width: 1, height }]);
  }

  return (
    <DragOrTapDetector
      onTouchDown={({ x, y }) => {
        dragStartRef.current = { x, y };
      }}
      onTap={handleTap}
      onDrag={(point) => setDraggedRegion(getRegionUpTo(point))}
      onDragEnd={handleDragEnd}
    >
      <View
        accessible
        collapsable={false}
        role="img"
        aria-label={t('redaction.canvas', { number: page.index + 1, count: regions.length })}
        accessibilityActions={BAND_NAMES.map((name) => ({
          name,
          label: t(`redaction.bands.${name}`),
        }))}
        onAccessibilityAction={redactBand}
        onLayout={({ nativeEvent }) => setCanvasSize(nativeEvent.layout)}
        style={styles.canvas}
      >
        <ResumableZoom
          ref={zoomRef}
          extendGestures
          panEnabled={false}
          tapsEnabled={false}
          scaleMode="clamp"
          longPressDuration={UNREACHABLE_LONG_PRESS_MS}
        >
          <View style={pageSize}>
            <BlobImage
              kind="image"
              hash={page.imageHash}
              contentFit="contain"
              style={styles.image}
            />
            <RedactionBoxes regions={regions} />
            {draggedRegion !== null && <RedactionBoxes regions={[draggedRegion]} isTranslucent />}
          </View>
        </ResumableZoom>
      </View>
    </DragOrTapDetector>
  );
}

const useStyles = createStylesHook((colors) => ({
  canvas: { flex: 1, borderRadius: radii.card, backgroundColor: colors.fill, overflow: 'hidden' },
  // A border would offset the pixels from the boxes.
  image: { flex: 1, borderRadius: 0, borderWidth: 0 },
}));
